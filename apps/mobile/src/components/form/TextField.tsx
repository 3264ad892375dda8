import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText } from "../display/AppText";
import { IconAction } from "../buttons/IconAction";
import { TextBox, type TextBoxProps } from "./TextBox";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<TextBoxProps, "style" | "value" | "onChangeText"> {
  /** A unit after the text, such as "m". */
  suffix?: string;
}

/** Holds the text exactly as it was typed. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  rules,
  style,
  suffix,
  secureTextEntry,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const [revealed, setRevealed] = useState(false);
  const reveal = secureTextEntry && (
    <IconAction
      icon={revealed ? "eye-off" : "eye"}
      label={revealed ? "Hide what I typed" : "Show what I typed"}
      onPress={() => setRevealed(!revealed)}
      style={styles.reveal}
    />
  );
  return (
    <FieldFrame label={label} hint={hint} error={error?.message} style={style}>
      <TextBox
        aria-label={label}
        {...input}
        ref={ref}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        trailing={suffix ? <AppText variant="supporting">{suffix}</AppText> : reveal}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ reveal: { marginRight: -12 } });
