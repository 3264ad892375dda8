import type { Role } from "@concrete/domain";

import type { IconName } from "../components";
import type { TabRoutes } from "./routes";

export type TabName = keyof TabRoutes;

export const TAB_LOOKS: Record<TabName, { label: string; icon: IconName }> = {
  Jobs: { label: "Jobs", icon: "clipboard-list" },
  Schedule: { label: "Schedule", icon: "calendar-days" },
  Reports: { label: "Reports", icon: "chart-column" },
  Calculator: { label: "Calculator", icon: "calculator" },
  AlertsTab: { label: "Alerts", icon: "bell" },
  TeamTab: { label: "Team", icon: "users" },
  SettingsTab: { label: "Settings", icon: "settings" },
  More: { label: "More", icon: "menu" },
};

/** A phone's bar has room for five, so a manager's last three go under More. */
export function tabsFor(role: Role, isTablet: boolean): TabName[] {
  if (role === "crew") return ["Jobs", "Calculator", "AlertsTab", "SettingsTab"];
  const rest: TabName[] = isTablet ? ["AlertsTab", "TeamTab", "SettingsTab"] : ["More"];
  return ["Jobs", "Schedule", "Reports", "Calculator", ...rest];
}
