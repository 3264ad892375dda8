import { type Invite, LIMITS, type LiveInvite, showCode } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { createInvite, withdrawInvite } from "../../api/team";
import {
  ActionButton,
  AppText,
  AttemptNotice,
  ButtonRow,
  confirm,
  ListRow,
  LoadState,
  Panel,
  toast,
} from "../../components";
import { shareCode } from "./share-code";
import { useAttempt } from "../../hooks/useAttempt";
import type { Cached } from "../../hooks/useCached";
import { useSession } from "../../hooks/useSession";
import { useTeam } from "../../hooks/useTeam";
import { CodeCard } from "./CodeCard";
import { useExpiryText } from "./useExpiryText";

export function InvitePanel({ live }: { live: Cached<{ items: LiveInvite[] }> }): ReactElement {
  const { company, serverUrl } = useSession();
  const { nameOf } = useTeam();
  const expiry = useExpiryText();
  const making = useAttempt();
  const withdrawing = useAttempt();
  const [invite, setInvite] = useState<Invite | null>(null);
  const unused = live.data?.items ?? [];

  const make = (): Promise<void> => making.run(async () => setInvite(await createInvite()));
  const share = (made: Invite): Promise<void> =>
    making.run(() =>
      shareCode(
        `Join ${company.name} at ${serverUrl} with the invite code ${showCode(made.code)}. ${expiry(made)}`,
      ),
    );
  const withdraw = async ({ code }: Invite): Promise<void> => {
    const question = {
      title: `Withdraw ${showCode(code)}?`,
      message: "Nobody will be able to join with it.",
      confirmLabel: "Withdraw",
      destructive: true,
    };
    if (!(await confirm(question))) return;
    if (invite?.code === code) setInvite(null);
    await withdrawing.run(
      async () => {
        await withdrawInvite(code);
        toast(`${showCode(code)} is withdrawn.`);
      },
      { request: code },
    );
  };

  return (
    <>
      <Panel title="Invite someone">
        <AppText variant="supporting">
          A code lets one person join as crew, within {LIMITS.inviteDays} days. They enter it under “Join with
          a code”.
        </AppText>
        {invite && <CodeCard code={invite.code} note={expiry(invite)} />}
        <AttemptNotice attempt={making} title="That did not work" />
        <ButtonRow>
          <ActionButton
            variant={invite ? "outline" : "primary"}
            icon="user-plus"
            label={invite ? "New code" : "Create invite code"}
            busy={making.busy}
            onPress={make}
          />
          {invite && <ActionButton icon="share" label="Share code" onPress={() => share(invite)} />}
        </ButtonRow>
      </Panel>
      {!live.data && live.error && <LoadState what="the invites" error={live.error} onRetry={live.refresh} />}
      <AttemptNotice attempt={withdrawing} title="Not withdrawn" />
      {unused.length > 0 && (
        <Panel flush title={`Unused invites (${unused.length})`}>
          {unused.map((each) => (
            <ListRow
              key={each.code}
              title={showCode(each.code)}
              detail={`${each.createdBy ? `Made by ${nameOf(each.createdBy)}. ` : ""}${expiry(each)}`}
              trailing={
                <ActionButton
                  variant="link"
                  label="Withdraw"
                  aria-label={`Withdraw ${showCode(each.code)}`}
                  disabled={withdrawing.busy}
                  onPress={() => withdraw(each)}
                />
              }
            />
          ))}
        </Panel>
      )}
    </>
  );
}
