import type { Instant } from "@concrete/domain";

/** An instant as a column takes it. Null and absent stay as they are. */
export function toDate<Absent extends null | undefined>(instant: Instant | Absent): Date | Absent {
  return typeof instant === "string" ? new Date(instant) : instant;
}

/** A phone may report a time from long ago, because it was offline, but never one from the future. */
export function deviceTime(reported: Instant | null | undefined, now: Date): Date {
  const time = toDate(reported) ?? now;
  return time < now ? time : now;
}
