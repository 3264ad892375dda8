import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "../../theme";
import { type IconName, ICONS } from "./icon-set";

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 18,
  color = colors.navy,
  strokeWidth,
}: IconProps): ReactElement {
  const Drawing = ICONS[name];
  return <Drawing aria-hidden size={size} color={color} strokeWidth={strokeWidth} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
