import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { colors, radii, space, tones } from "../../theme";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";

export interface TextBoxProps extends TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare input, for searches and for fields that bring their own label. */
export function TextBox({
  icon,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[boxStyles.box, focused && styles.focused, invalid && boxStyles.invalid]}>
      {icon && <Icon name={icon} color={colors.secondary} />}
      <TextInput
        placeholderTextColor={colors.placeholder}
        aria-invalid={invalid}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.axis,
    borderRadius: radii.control,
  },
  invalid: { borderColor: tones.error.solid, outlineColor: tones.error.solid },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.link, outlineColor: colors.link, outlineStyle: "solid", outlineWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: space.target,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: 10, textAlignVertical: "top" },
});
