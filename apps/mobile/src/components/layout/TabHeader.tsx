import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "../../hooks/useLayout";
import { colors } from "../../theme";
import { AppText } from "../display/AppText";
import { IconAction } from "../buttons/IconAction";

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a small spinner beside the title while old figures are being refreshed. */
  busy?: boolean;
  onBack?: () => void;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, busy, onBack, children }: TabHeaderProps): ReactElement {
  const { gutter, isTablet } = useLayout();
  const { top } = useSafeAreaInsets();
  const padding = isTablet ? 11 : 8;
  return (
    <View
      style={[styles.bar, { paddingHorizontal: gutter, paddingTop: top + padding, paddingBottom: padding }]}
    >
      {onBack && (
        <IconAction icon="arrow-left" label="Back" color={colors.navy} onPress={onBack} style={styles.back} />
      )}
      <View style={styles.words}>
        <View style={styles.titleRow}>
          <AppText
            variant={onBack ? "sheetTitle" : "title"}
            heading={1}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {busy && <ActivityIndicator aria-label="Refreshing" size={16} color={colors.link} />}
        </View>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  back: { marginLeft: -12, marginRight: -4 },
  words: { flex: 1, minHeight: 44, justifyContent: "center" },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
});
