/** A device may report a time from long ago, because it was offline. These rules tell that from a wrong clock. */
import { LIMITS } from "../limits.js";
import { epochMs, HOUR_MS, type When } from "./zone.js";

const EARLY_START_MS = 7 * 24 * HOUR_MS;

function believedSince(earliestMs: number, reported: When | null | undefined, arrivedAt: When): Date {
  const ms = epochMs(reported ?? arrivedAt);
  return new Date(ms >= earliestMs && ms <= epochMs(arrivedAt) ? ms : epochMs(arrivedAt));
}

/**
 * When a job was started or signed off. It is the time of arrival if the device reports the future, or a time
 * before both the job's creation and the week before its start. An old job can still be entered, as its start is old too.
 */
export function jobEventTime(
  reported: When | null | undefined,
  job: { createdAt: When; startAt: When | null },
  arrivedAt: When,
): Date {
  const earliestByStart = job.startAt === null ? Infinity : epochMs(job.startAt) - EARLY_START_MS;
  return believedSince(Math.min(epochMs(job.createdAt), earliestByStart), reported, arrivedAt);
}

/** When a photo was taken. One from the gallery may be older than its job, so only the impossible is replaced. */
export function photoTime(reported: When, arrivedAt: When): Date {
  return believedSince(Date.parse(LIMITS.firstDay), reported, arrivedAt);
}
