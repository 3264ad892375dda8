import { instantAt, isDay, LIMITS, type WallTime, wallTime } from "@concrete/domain";
import { type CSSProperties, type ReactElement, useState } from "react";
import { View } from "react-native";

import { colors, space } from "../../theme";
import { boxStyles } from "../TextBox";
import { FieldFrame } from "./FieldFrame";
import type { WallTimeInputProps } from "./WallTimeInput";

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: space.target,
  padding: 0,
  border: 0,
  background: "none",
  color: colors.text,
  font: "16px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
};

function readInput(text: string): WallTime | null {
  const [day, clock = "00:00"] = text.split("T");
  return isDay(day) ? wallTime(`${day}T${clock}Z`, "UTC") : null;
}

export function WallTimeInput({
  label,
  value,
  onChange,
  withTime,
  invalid,
}: WallTimeInputProps): ReactElement {
  const shown = value && (withTime ? instantAt(value.day, value.clockMs, "UTC").slice(0, 16) : value.day);
  // A browser reports a half-typed date as empty, so the user is told that it does not count.
  const [halfTyped, setHalfTyped] = useState(false);
  const unfinished =
    halfTyped && !value ? `Finish the date${withTime ? " and time" : ""}, or it is left empty.` : undefined;
  const limit = (day: string, clock: string): string => (withTime ? `${day}T${clock}` : day);
  return (
    <FieldFrame error={unfinished}>
      {" "}
      <View style={[boxStyles.box, invalid && boxStyles.invalid]}>
        <input
          type={withTime ? "datetime-local" : "date"}
          aria-label={label}
          aria-invalid={invalid}
          min={limit(LIMITS.firstDay, "00:00")}
          max={limit(LIMITS.lastDay, "23:59")}
          value={shown ?? ""}
          onChange={({ target }) => onChange(readInput(target.value))}
          onBlur={({ target }) => setHalfTyped(target.validity.badInput)}
          style={INPUT_STYLE}
        />
      </View>
    </FieldFrame>
  );
}
