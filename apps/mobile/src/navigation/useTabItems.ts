import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useMemo } from "react";

import type { IconName } from "../components";
import type { TappableProps } from "../components/buttons/Tappable";
import { useAlerts } from "../hooks/useAlerts";
import { TAB_LOOKS, type TabName } from "./tab-list";

export interface TabItem {
  label: string;
  icon: IconName;
  selected: boolean;
  unread: number;
  press: Pick<TappableProps, "role" | "aria-label" | "aria-selected" | "onPress">;
}

/** What the bottom bar and the sidebar both draw. An item stays equal until its tab looks different. */
export function useTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  const { unreadCount } = useAlerts();
  const { routes } = state;
  const openers = useMemo(
    () =>
      routes.map(({ key, name }) => (): void => {
        const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
        if (!event.defaultPrevented) navigation.navigate(name);
      }),
    [navigation, routes],
  );
  return routes.map((route, index) => {
    const name = route.name as TabName;
    const { label, icon } = TAB_LOOKS[name];
    const selected = index === state.index;
    const unread = name === "AlertsTab" || name === "More" ? unreadCount : 0;
    const spoken = unread > 0 ? `${label}, ${unread} unread` : label;
    return {
      label,
      icon,
      selected,
      unread,
      press: { role: "tab", "aria-label": spoken, "aria-selected": selected, onPress: openers[index] },
    };
  });
}
