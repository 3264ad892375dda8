import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";

import { TabHeader } from "../components";
import { useLayout } from "../hooks/useLayout";
import { useSession, useSessionStatus } from "../hooks/useSession";
import { AlertsScreen } from "../screens/alerts/AlertsScreen";
import { CalculatorScreen } from "../screens/calculator/CalculatorScreen";
import { JobsScreen } from "../screens/jobs/JobsScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import { ScheduleScreen } from "../screens/schedule/ScheduleScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { TeamScreen } from "../screens/team/TeamScreen";
import { rememberTab } from "../session/session";
import { BottomBar } from "./BottomBar";
import { NavySidebar } from "./NavySidebar";
import type { TabRoutes } from "./routes";
import { TabScene } from "./TabScene";
import { TAB_LOOKS, type TabName, tabsFor } from "./tab-list";

const Tab = createBottomTabNavigator<TabRoutes>();

/** Functions, so that a screen's code runs only once its tab is opened. */
const SCREENS: Record<TabName, () => ComponentType> = {
  Jobs: () => JobsScreen,
  Schedule: () => ScheduleScreen,
  Reports: () => ReportsScreen,
  Calculator: () => CalculatorScreen,
  AlertsTab: () => AlertsScreen,
  TeamTab: () => TeamScreen,
  SettingsTab: () => SettingsScreen,
  More: () => MoreScreen,
};

/** These also open as stack screens, so they leave the header to whichever navigator shows them. */
const WITHOUT_OWN_HEADER: TabName[] = ["AlertsTab", "TeamTab", "SettingsTab"];

/** An owner opens the app many times a day to read one of these. From any other tab, it reopens on Jobs. */
const REOPENED: TabName[] = ["Schedule", "Reports"];

export function Tabs(): ReactElement {
  const { isTablet } = useLayout();
  const { user } = useSession();
  const tabs = tabsFor(user.role, isTablet);
  const { lastTab } = useSessionStatus();
  return (
    <Tab.Navigator
      initialRouteName={tabs.find((name) => name === lastTab)}
      screenListeners={({ route }) => ({
        focus: () => rememberTab(REOPENED.includes(route.name) ? route.name : null),
      })}
      tabBar={(props) => (isTablet ? <NavySidebar {...props} /> : <BottomBar {...props} />)}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={({ route }) => ({
        tabBarPosition: isTablet ? "left" : "bottom",
        title: TAB_LOOKS[route.name].label,
        headerShown: WITHOUT_OWN_HEADER.includes(route.name),
        header: () => <TabHeader title={TAB_LOOKS[route.name].label} />,
      })}
    >
      {tabs.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
