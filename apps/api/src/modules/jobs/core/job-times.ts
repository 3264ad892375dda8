import type { Instant } from "@concrete/domain";

/** An instant as a column takes it. Null and absent stay as they are. */
export function toDate<Absent extends null | undefined>(instant: Instant | Absent): Date | Absent {
  return typeof instant === "string" ? new Date(instant) : instant;
}
