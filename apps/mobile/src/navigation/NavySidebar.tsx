import { capitalise } from "@concrete/domain";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText, CountBadge, Icon, Tappable } from "../components";
import { Wordmark } from "../components/display/Wordmark";
import { useLayout } from "../hooks/useLayout";
import { useSession } from "../hooks/useSession";
import { isEqualData } from "../offline/cache/structural-sharing";
import { colors, radii, space } from "../theme";
import { type TabItem, useTabItems } from "./useTabItems";

function initials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([first = ""]) => first.toUpperCase())
    .join("");
}

/** A tablet's tabs: the full sidebar in landscape, and an icon rail in portrait. */
export function NavySidebar(props: BottomTabBarProps): ReactElement {
  const items = useTabItems(props);
  const { isWide } = useLayout();
  const { top, bottom } = props.insets;
  return (
    <View style={[styles.side, { borderTopWidth: top, paddingBottom: bottom }, !isWide && styles.rail]}>
      {isWide && (
        <View style={styles.brand}>
          <Wordmark />
        </View>
      )}
      <ScrollView role="tablist" aria-orientation="vertical" contentContainerStyle={styles.tabs}>
        {items.map((item) => (
          <SideTab key={item.label} item={item} isWide={isWide} />
        ))}
      </ScrollView>
      <SignedInAs isWide={isWide} />
    </View>
  );
}

const SignedInAs = memo(function SignedInAs({ isWide }: { isWide: boolean }): ReactElement {
  const { user, company } = useSession();
  return (
    <View style={styles.account}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="label" color={colors.onNavy}>
          {initials(company.name)}
        </AppText>
      </View>
      {isWide && (
        <View style={styles.words}>
          <AppText variant="row" color={colors.onNavy} numberOfLines={2}>
            {company.name}
          </AppText>
          <AppText variant="caption" color={colors.onNavyMuted} numberOfLines={1}>
            {capitalise(user.role)}
          </AppText>
        </View>
      )}
    </View>
  );
});

const SideTab = memo(function SideTab({ item, isWide }: { item: TabItem; isWide: boolean }): ReactElement {
  const { label, icon, selected, unread, press } = item;
  const color = selected ? colors.onNavy : colors.onNavyMuted;
  return (
    <Tappable {...press} style={[isWide ? styles.wideTab : styles.railTab, selected && styles.selected]}>
      {selected && <View style={styles.marker} />}
      <Icon name={icon} size={isWide ? 20 : 22} color={color} />
      <AppText
        variant={isWide ? "body" : "caption"}
        color={color}
        weight={selected ? "700" : "500"}
        maxFontSizeMultiplier={isWide ? undefined : 1.15}
        style={isWide && styles.words}
      >
        {label}
      </AppText>
      {unread > 0 && <CountBadge count={unread} style={!isWide && styles.railBadge} />}
    </Tappable>
  );
}, isEqualData);

const styles = StyleSheet.create({
  // The top border is the status bar's strip, kept white so that its dark clock can be read.
  side: {
    width: space.sidebar,
    paddingTop: 12,
    paddingHorizontal: 12,
    borderTopColor: colors.card,
    backgroundColor: colors.navy,
  },
  rail: { width: space.rail, paddingHorizontal: 6 },
  brand: { paddingHorizontal: 12, paddingTop: 14, paddingBottom: 26 },
  tabs: { gap: 4 },
  wideTab: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14 },
  railTab: { minHeight: 62, alignItems: "center", justifyContent: "center", gap: 4 },
  selected: { backgroundColor: colors.onNavySelected, borderRadius: radii.card },
  marker: {
    position: "absolute",
    left: 0,
    top: 12,
    bottom: 12,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.onNavy,
  },
  railBadge: { position: "absolute", top: 4, left: "54%" },
  account: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 16,
    borderTopWidth: 1,
    borderTopColor: colors.onNavySelected,
  },
  avatar: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onNavySelected,
  },
  words: { flex: 1 },
});
