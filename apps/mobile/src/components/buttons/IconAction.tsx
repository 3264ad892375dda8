import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { IconButton } from "react-native-paper";

import { colors, radii, space } from "../../theme";
import type { IconName } from "../display/icon-set";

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
  label,
  onPress,
  outlined,
  color,
  style,
  ...rest
}: IconActionProps): ReactElement {
  return (
    <IconButton
      {...rest}
      accessibilityLabel={label}
      size={20}
      hitSlop={0}
      iconColor={color ?? (outlined ? colors.navy : colors.secondary)}
      onPress={() => void onPress()}
      style={[styles.button, style]}
      contentStyle={outlined && styles.outlined}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: space.target, height: space.target, margin: 0, borderRadius: radii.control },
  outlined: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
