import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii } from "../../theme";
import { AppText } from "./AppText";

interface CountBadgeProps {
  count: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, color = colors.badge, style }: CountBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: color }, style]}>
      <AppText variant="label" color={colors.onNavy}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
