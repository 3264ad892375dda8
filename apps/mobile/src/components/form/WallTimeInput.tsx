import { showClock, showDay, type WallTime } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useToday } from "../../hooks/useSession";
import { IconAction } from "../buttons/IconAction";
import { SystemPicker } from "./SystemPicker";
import { FieldButton } from "./FieldButton";

export interface WallTimeInputProps {
  label: string;
  value: WallTime | null;
  onChange: (value: WallTime | null) => void;
  /** Only a browser lets a date be typed, and so be left half typed. */
  onUnfinished: () => void;
  onBlur: () => void;
  withTime: boolean;
  /** The time of day that a newly picked date starts with. */
  defaultClockMs: number;
  clearable: boolean;
  invalid: boolean;
}

export function WallTimeInput({
  label,
  value,
  onChange,
  withTime,
  defaultClockMs,
  clearable,
  invalid,
}: WallTimeInputProps): ReactElement {
  const today = useToday();
  const [mode, setMode] = useState<"date" | "time" | null>(null);
  return (
    <View style={styles.row}>
      <FieldButton
        label={label}
        value={value ? showDay(value.day, today) : undefined}
        placeholder="Choose a date"
        icon="calendar"
        invalid={invalid}
        onPress={() => setMode("date")}
        style={styles.day}
      />
      {withTime && value && (
        <FieldButton
          label={`${label} time`}
          value={showClock(value.clockMs)}
          placeholder="Time"
          icon="clock"
          invalid={invalid}
          onPress={() => setMode("time")}
          style={styles.time}
        />
      )}
      {clearable && value && <IconAction icon="x" label={`Clear ${label}`} onPress={() => onChange(null)} />}
      {mode && (
        <SystemPicker
          mode={mode}
          title={label}
          value={value ?? { day: today, clockMs: defaultClockMs }}
          onPick={onChange}
          onClose={() => setMode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  day: { flex: 6 },
  time: { flex: 5 },
});
