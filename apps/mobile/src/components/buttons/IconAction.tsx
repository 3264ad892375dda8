import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, space } from "../../theme";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { Tappable } from "./Tappable";

interface IconActionProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  outlined?: boolean;
  disabled?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({
  icon,
  label,
  onPress,
  outlined,
  disabled,
  color,
  style,
}: IconActionProps): ReactElement {
  const usual = color ?? (outlined ? colors.navy : colors.secondary);
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.button, outlined && styles.outlined, style]}
    >
      <Icon name={icon} size={20} color={disabled ? colors.axis : usual} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: space.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.card },
});
