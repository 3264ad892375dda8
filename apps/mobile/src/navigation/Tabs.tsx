import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";

import { TabHeader } from "../components";
import { useLayout } from "../hooks/useLayout";
import { useSession } from "../hooks/useSession";
import { AlertsScreen } from "../screens/alerts/AlertsScreen";
import { CalculatorScreen } from "../screens/calculator/CalculatorScreen";
import { JobsScreen } from "../screens/jobs/JobsScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import { ScheduleScreen } from "../screens/schedule/ScheduleScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { TeamScreen } from "../screens/team/TeamScreen";
import { BottomBar } from "./BottomBar";
import { NavySidebar } from "./NavySidebar";
import type { TabRoutes } from "./routes";
import { TabScene } from "./TabScene";
import { TAB_LOOKS, type TabName, tabsFor } from "./tab-list";

const Tab = createBottomTabNavigator<TabRoutes>();

const SCREENS: Record<TabName, ComponentType> = {
  Jobs: JobsScreen,
  Schedule: ScheduleScreen,
  Reports: ReportsScreen,
  Calculator: CalculatorScreen,
  AlertsTab: AlertsScreen,
  TeamTab: TeamScreen,
  SettingsTab: SettingsScreen,
  More: MoreScreen,
};

/** These also open as stack screens, so they leave the header to whichever navigator shows them. */
const WITHOUT_OWN_HEADER: TabName[] = ["AlertsTab", "TeamTab", "SettingsTab"];

export function Tabs(): ReactElement {
  const { isTablet } = useLayout();
  const { user } = useSession();
  return (
    <Tab.Navigator
      tabBar={(props) => (isTablet ? <NavySidebar {...props} /> : <BottomBar {...props} />)}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={({ route }) => ({
        tabBarPosition: isTablet ? "left" : "bottom",
        title: TAB_LOOKS[route.name].label,
        headerShown: WITHOUT_OWN_HEADER.includes(route.name),
        header: () => <TabHeader title={TAB_LOOKS[route.name].label} />,
      })}
    >
      {tabsFor(user.role, isTablet).map((name) => (
        <Tab.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
