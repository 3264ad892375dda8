import type { Day } from "@concrete/domain";
import type { ReactElement } from "react";

import { SystemPicker } from "../form/SystemPicker";

export interface DayPickerSheetProps {
  visible?: boolean;
  title: string;
  /** The day that the calendar opens on. */
  value: Day;
  /** Called after `onClose`, so it may open another sheet. */
  onPick: (day: Day) => unknown;
  onClose: () => void;
}

export function DayPickerSheet({
  visible = true,
  title,
  value,
  onPick,
  onClose,
}: DayPickerSheetProps): ReactElement | null {
  if (!visible) return null;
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
