import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";

import type { IconName } from "../components";
import type { TappableProps } from "../components/Tappable";
import { useAlerts } from "../hooks/useAlerts";
import { TAB_LOOKS, type TabName } from "./tab-list";

export interface TabItem {
  label: string;
  icon: IconName;
  selected: boolean;
  unread: number;
  press: Pick<TappableProps, "role" | "aria-label" | "aria-selected" | "onPress">;
}

/** What the bottom bar and the sidebar both draw. */
export function useTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  const { unreadCount } = useAlerts();
  return state.routes.map((route, index) => {
    const name = route.name as TabName;
    const { label, icon } = TAB_LOOKS[name];
    const selected = index === state.index;
    const unread = name === "AlertsTab" || name === "More" ? unreadCount : 0;
    const onPress = (): void => {
      const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      if (!event.defaultPrevented) navigation.navigate(name);
    };
    const spoken = unread > 0 ? `${label}, ${unread} unread` : label;
    return {
      label,
      icon,
      selected,
      unread,
      press: { role: "tab", "aria-label": spoken, "aria-selected": selected, onPress },
    };
  });
}
