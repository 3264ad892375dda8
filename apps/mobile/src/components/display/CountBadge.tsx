import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type TextStyle, useWindowDimensions } from "react-native";
import { Badge } from "react-native-paper";

import { colors, textStyles } from "../../theme";

interface CountBadgeProps {
  count: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

export function CountBadge({ count, color = colors.badge, style }: CountBadgeProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Badge size={20 * fontScale} style={[styles.badge, { backgroundColor: color }, style]}>
      {count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { ...textStyles.label, color: colors.onNavy, alignSelf: "auto", paddingHorizontal: 5 },
});
