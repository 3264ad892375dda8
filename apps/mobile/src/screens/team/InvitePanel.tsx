import { type Invite, LIMITS, showDayAndTime } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { createInvite } from "../../api/team";
import { ActionButton, AppText, ButtonRow, Notice, Panel } from "../../components";
import { shareText } from "../../components/share-text";
import { useAttempt } from "../../hooks/useAttempt";
import { useSession, useToday } from "../../hooks/useSession";
import { colors, radii, space } from "../../theme";

export function InvitePanel(): ReactElement {
  const { company, serverUrl } = useSession();
  const today = useToday();
  const { busy, failure, run } = useAttempt();
  const [invite, setInvite] = useState<Invite | null>(null);
  const make = (): Promise<void> => run(async () => setInvite(await createInvite()));
  const code = invite && `${invite.code.slice(0, 4)}-${invite.code.slice(4)}`;
  const expiry = invite && `Expires ${showDayAndTime(invite.expiresAt, company.timeZone, today)}.`;
  const share = (): Promise<void> =>
    run(() => shareText(`Join ${company.name} at ${serverUrl} with the invite code ${code}. ${expiry}`));

  return (
    <Panel title="Invite someone">
      <AppText variant="supporting">
        A code lets one person join as crew, within {LIMITS.inviteDays} days. They enter it under “Join with a
        code”.
      </AppText>
      {invite && (
        <View aria-live="polite" style={styles.ticket}>
          <AppText selectable variant="figure" style={styles.code}>
            {code}
          </AppText>
          <AppText variant="supporting">{expiry}</AppText>
        </View>
      )}
      {failure ? <Notice tone="error" title={failure} /> : null}
      <ButtonRow>
        <ActionButton
          variant={invite ? "outline" : "primary"}
          icon="user-plus"
          label={invite ? "New code" : "Create invite code"}
          busy={busy}
          onPress={make}
        />
        {invite && <ActionButton icon="share" label="Share code" onPress={share} />}
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  ticket: {
    alignItems: "center",
    gap: 4,
    padding: space.card,
    borderRadius: radii.control,
    backgroundColor: colors.selected,
  },
  code: { fontSize: 28, letterSpacing: 3 },
});
