import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { TickRow } from "./TickRow";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export function TickField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  rules,
  style,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame error={fieldState.error?.message} style={style}>
      <TickRow label={label} detail={hint} checked={Boolean(field.value)} onChange={field.onChange} />
    </FieldFrame>
  );
}
