import { showCount } from "@concrete/domain";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton, AppText, confirm, Page } from "../../components";
import { useConnection } from "../../hooks/useConnection";
import { useSession } from "../../hooks/useSession";
import { signOut } from "../../session/session";
import { CalendarPanel } from "./CalendarPanel";
import { CompanyPanel, QaStagesPanel } from "./CompanyPanels";
import { ProfilePanel } from "./ProfilePanel";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

export function SettingsScreen(): ReactElement {
  const { user, company, serverUrl } = useSession();
  const { online, unsentCount } = useConnection();
  const { bottom } = useSafeAreaInsets();

  const leave = async (): Promise<void> => {
    const warnings = [
      unsentCount > 0 &&
        `You have ${showCount(unsentCount, "unsent item")}. Unsent work stays on this device, and is sent when you next sign in here.`,
      !online && "Signing in again needs a connection.",
    ].filter(Boolean);
    const question = { title: "Sign out?", message: warnings.join(" "), confirmLabel: "Sign out" };
    if (warnings.length === 0 || (await confirm(question))) await signOut();
  };

  return (
    <>
      <ConnectionStrip offlineNote="Changing a setting needs a connection." />
      <Page narrow>
        <ProfilePanel />
        {user.role === "manager" && (
          <>
            <CompanyPanel />
            <CalendarPanel />
            <QaStagesPanel />
          </>
        )}
        <ActionButton variant="danger" icon="log-out" label="Sign out" onPress={leave} />
        <AppText variant="caption" align="center" style={{ marginBottom: bottom }}>
          {company.name} · {serverUrl}
        </AppText>
      </Page>
    </>
  );
}
