import { instantAt, isDay, LIMITS, type WallTime, wallTime } from "@concrete/domain";
import { type CSSProperties, type ReactElement, type SyntheticEvent, useState } from "react";
import { View } from "react-native";

import { colors, space } from "../../theme";
import { boxStyles } from "./TextBox";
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
  onUnfinished,
  onBlur,
  withTime,
  invalid,
}: WallTimeInputProps): ReactElement {
  const shown = value && (withTime ? instantAt(value.day, value.clockMs, "UTC").slice(0, 16) : value.day);
  const [unfinishedText, setUnfinishedText] = useState<string>();
  const read = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void => {
    // As the focus leaves, Chromium fills in a half-typed part by itself: a month of 0 becomes January.
    const isGuess = unfinishedText !== undefined && input.value !== "" && document.activeElement !== input;
    const isUnfinished = input.validity.badInput || isGuess;
    setUnfinishedText(isUnfinished ? input.value : undefined);
    if (isUnfinished) onUnfinished();
    else onChange(readInput(input.value));
  };
  // A browser calls a half-typed date empty, so going between the two is not a change to it.
  const readIfEmpty = (event: SyntheticEvent<HTMLInputElement>): void => {
    if (event.currentTarget.value === "") read(event);
  };
  const limit = (day: string, clock: string): string => (withTime ? `${day}T${clock}` : day);
  return (
    <View style={[boxStyles.box, invalid && boxStyles.invalid]}>
      <input
        type={withTime ? "datetime-local" : "date"}
        aria-label={label}
        aria-invalid={invalid}
        min={limit(LIMITS.firstDay, "00:00")}
        max={limit(LIMITS.lastDay, "23:59")}
        value={shown ?? unfinishedText ?? ""}
        onChange={read}
        onKeyUp={readIfEmpty}
        onBlur={(event) => {
          readIfEmpty(event);
          onBlur();
        }}
        style={INPUT_STYLE}
      />
    </View>
  );
}
