import { instantAt, type WallTime, wallTime } from "@concrete/domain";

export interface SystemPickerProps {
  mode: "date" | "time";
  title: string;
  value: WallTime;
  onPick: (value: WallTime) => unknown;
  onClose: () => void;
}

/** The picker runs in UTC and is handed wall-clock times, so the phone's own zone never shifts them. */
export const PICKER_ZONE = "UTC";

export function toPickerDate({ day, clockMs }: WallTime): Date {
  return new Date(instantAt(day, clockMs, PICKER_ZONE));
}

/** Takes only the part that this mode edits. */
export function fromPickerDate(date: Date, { mode, value }: SystemPickerProps): WallTime {
  const picked = wallTime(date, PICKER_ZONE);
  return mode === "date" ? { ...value, day: picked.day } : { ...value, clockMs: picked.clockMs };
}
