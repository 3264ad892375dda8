import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { type Choice, ChoiceSheet } from "../dialogs/ChoiceSheet";
import { FieldButton } from "./FieldButton";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  choices: readonly Choice<string | number>[];
  placeholder?: string;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  rules,
  style,
  choices,
  placeholder = "Choose",
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const [open, setOpen] = useState(false);
  const chosen = choices.find(({ value }) => value === field.value);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <FieldButton
        label={label}
        value={chosen?.label}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          choices={choices}
          selected={chosen?.value}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
