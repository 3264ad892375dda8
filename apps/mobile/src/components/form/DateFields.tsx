import { HOUR_MS, instantAt, wallTime } from "@concrete/domain";
import type { ReactElement } from "react";
import { type ControllerFieldState, type FieldValues, useController } from "react-hook-form";

import { useSession } from "../../hooks/useSession";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { isUnfinishedDate, UNFINISHED_DATE } from "./problems";
import { WallTimeInput } from "./WallTimeInput";

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  clearable?: boolean;
}

/** A half-typed date is pointed out once the user has left it, or has tried to save. */
function errorOf(
  value: unknown,
  { error, isTouched }: ControllerFieldState,
  what: string,
): string | undefined {
  return isUnfinishedDate(value) && (error || isTouched)
    ? `Finish the ${what}, or clear it.`
    : error?.message;
}

/** Holds a `Day`, or null. */
export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  rules,
  style,
  clearable = false,
}: DateFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame label={label} hint={hint} error={errorOf(field.value, fieldState, "date")} style={style}>
      <WallTimeInput
        label={label}
        value={field.value ? { day: field.value, clockMs: 0 } : null}
        onChange={(picked) => field.onChange(picked?.day ?? null)}
        onUnfinished={() => field.onChange(UNFINISHED_DATE)}
        onBlur={field.onBlur}
        withTime={false}
        defaultClockMs={0}
        clearable={clearable}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}

/** Holds an `Instant`, or null, and shows it in the company's time zone. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  rules,
  style,
  clearable = false,
  defaultHour = 7,
}: DateFieldProps<Values> & { defaultHour?: number }): ReactElement {
  const zone = useSession().company.timeZone;
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={errorOf(field.value, fieldState, "date and time")}
      style={style}
    >
      <WallTimeInput
        label={label}
        value={field.value ? wallTime(field.value, zone) : null}
        onChange={(picked) => field.onChange(picked && instantAt(picked.day, picked.clockMs, zone))}
        onUnfinished={() => field.onChange(UNFINISHED_DATE)}
        onBlur={field.onBlur}
        withTime
        defaultClockMs={defaultHour * HOUR_MS}
        clearable={clearable}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
