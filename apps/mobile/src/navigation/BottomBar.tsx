import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, CountBadge, Icon, Tappable } from "../components";
import { isEqualData } from "../offline/cache/structural-sharing";
import { colors, radii } from "../theme";
import { type TabItem, useTabItems } from "./useTabItems";

export function BottomBar(props: BottomTabBarProps): ReactElement {
  const items = useTabItems(props);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(props.insets.bottom, 4) }]}>
      {items.map((item) => (
        <BottomTab key={item.label} {...item} />
      ))}
    </View>
  );
}

const BottomTab = memo(function BottomTab({ label, icon, selected, unread, press }: TabItem): ReactElement {
  const color = selected ? colors.navy : colors.secondary;
  return (
    <Tappable {...press} style={[styles.tab, selected && styles.selected]}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="label" color={color} weight="600" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
      {unread > 0 && <CountBadge count={unread} style={styles.badge} />}
    </Tappable>
  );
}, isEqualData);

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingTop: 4,
    paddingHorizontal: 6,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.selected },
  badge: { position: "absolute", top: 0, left: "54%" },
});
