import { type Day, type DayRange, laterDay, showDay } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DayPickerSheet, FieldFrame, PickerButton } from "../../../components";
import { useToday } from "../../../hooks/useSession";

interface DayButtonProps {
  label: string;
  day: Day;
  onPick: (day: Day) => void;
}

/** Shows a day, and opens the calendar on it. */
export function DayButton({ label, day, onPick }: DayButtonProps): ReactElement {
  const shown = showDay(day, useToday());
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerButton
        icon="calendar"
        label={shown}
        aria-label={`${label}: ${shown}. Choose another day`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DayPickerSheet title={label} value={day} onPick={onPick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

interface DayRangeButtonsProps {
  range: DayRange;
  error: string | undefined;
  onChange: (range: DayRange) => void;
}

/** A range of one day stays one day when its first day is changed. */
export function DayRangeButtons({
  range: { from, to },
  error,
  onChange,
}: DayRangeButtonsProps): ReactElement {
  const pickFirst = (day: Day): void => onChange({ from: day, to: from === to ? day : laterDay(day, to) });
  return (
    <View style={styles.pair}>
      <FieldFrame label="First day" style={styles.half}>
        <DayButton label="First day" day={from} onPick={pickFirst} />
      </FieldFrame>
      <FieldFrame label="Last day" error={error} style={styles.half}>
        <DayButton label="Last day" day={to} onPick={(day) => onChange({ from, to: day })} />
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  half: { flexGrow: 1, flexBasis: 160 },
});
