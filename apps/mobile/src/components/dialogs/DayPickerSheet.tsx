import type { Day } from "@concrete/domain";
import type { ReactElement } from "react";

import { SystemPicker } from "../form/SystemPicker";

export interface DayPickerSheetProps {
  title: string;
  /** The day that the calendar opens on. */
  value: Day;
  /** Called after `onClose`, so it may open another sheet. */
  onPick: (day: Day) => unknown;
  onClose: () => void;
}

export function DayPickerSheet({ title, value, onPick, onClose }: DayPickerSheetProps): ReactElement {
  return (
    <SystemPicker
      mode="date"
      title={title}
      value={{ day: value, clockMs: 0 }}
      onPick={({ day }) => onPick(day)}
      onClose={onClose}
    />
  );
}
