import type { ReactElement, ReactNode } from "react";
import { StyleSheet, TextInput as NativeInput, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { colors, radii, space, tones } from "../../theme";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";

export interface TextBoxProps extends Omit<TextInputProps, "ref" | "label"> {
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: (input: NativeInput | null) => void;
}

/**
 * The bare input, for searches and for fields that bring their own label. It lays out its own line,
 * because Paper's adornments hide a unit until something is typed and make every icon a button.
 */
export function TextBox({
  icon,
  trailing,
  invalid,
  placeholder,
  style,
  ...input
}: TextBoxProps): ReactElement {
  return (
    <TextInput
      {...input}
      mode="outlined"
      error={invalid}
      aria-invalid={invalid}
      activeOutlineColor={colors.link}
      maxFontSizeMultiplier={0}
      style={styles.frame}
      contentStyle={[styles.input, input.multiline && styles.multiline, style]}
      render={(native) => (
        <View style={styles.line}>
          {icon && <Icon name={icon} color={colors.secondary} />}
          <NativeInput {...native} placeholder={placeholder} placeholderTextColor={colors.placeholder} />
          {trailing}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  frame: { height: space.field, backgroundColor: colors.card },
  line: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 12 },
  input: { flex: 1, minWidth: 0, height: "auto", minHeight: space.field, paddingHorizontal: 0 },
  multiline: { minHeight: 96, paddingTop: 10, paddingBottom: 10 },
});

/** The same frame, for a field that opens a picker. */
export const boxStyles = StyleSheet.create({
  box: {
    ...styles.line,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.axis,
    borderRadius: radii.control,
  },
  invalid: { borderColor: tones.error.solid },
});
