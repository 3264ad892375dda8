import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, space } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { Tappable } from "../buttons/Tappable";
import { boxStyles } from "./TextBox";

interface FieldButtonProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like an input, and opens a picker. */
export function FieldButton({
  label,
  value,
  placeholder,
  icon,
  invalid,
  onPress,
  style,
}: FieldButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[boxStyles.box, styles.button, invalid && boxStyles.invalid, style]}
    >
      <AppText color={value === undefined ? colors.placeholder : colors.text} style={styles.value}>
        {value ?? placeholder}
      </AppText>
      <Icon name={icon} color={colors.secondary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: space.field },
  value: { flex: 1, fontSize: 16, paddingVertical: 6 },
});
