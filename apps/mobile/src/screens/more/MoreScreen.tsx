import { showCount } from "@concrete/domain";
import type { ReactElement } from "react";

import { CountBadge, ListRow, Page, Panel, TabHeader } from "../../components";
import { useAlerts } from "../../hooks/useAlerts";
import { useConnection } from "../../hooks/useConnection";
import { useSession, useWorkspace } from "../../hooks/useSession";
import { useAppNavigation } from "../../navigation/routes";
import { describeKeptWork } from "../../session/kept-work";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { user, company } = useSession();
  const { unreadCount } = useAlerts();
  const { unsentCount } = useConnection();
  const keptForOthers = describeKeptWork(useWorkspace().keptForOthers);
  return (
    <>
      <TabHeader title="More" subtitle={`${user.name} · ${company.name}`} />
      <ConnectionStrip />
      <Page narrow>
        <Panel flush>
          <ListRow
            icon="bell"
            title="Alerts"
            detail={unreadCount > 0 ? `${unreadCount} unread` : "Nothing unread"}
            trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
            onPress={() => navigation.navigate("Alerts")}
          />
          <ListRow
            icon="users"
            title="Team"
            detail="Invites, roles and access"
            onPress={() => navigation.navigate("Team")}
          />
          <ListRow
            icon="settings"
            title="Settings"
            detail="Your profile and the company's rules"
            onPress={() => navigation.navigate("Settings")}
          />
          <ListRow
            icon="cloud-upload"
            title="Unsent items"
            detail={
              unsentCount > 0
                ? `${showCount(unsentCount, "change")} on this device only`
                : (keptForOthers ?? "Everything is sent")
            }
            onPress={() => navigation.navigate("Unsent")}
          />
        </Panel>
      </Page>
    </>
  );
}
