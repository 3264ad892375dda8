/** Corrects the times that a device stamps on its work, when its clock disagrees with the server's. */
import { DAY_MS, epochMs, type Instant, toInstant } from "@concrete/domain";

import type { Change, SavedChange } from "../../api/changes";

/** The last comparison of the two clocks. */
export interface ClockReading {
  /** How far the device is ahead. A difference that a slow response could explain counts as 0. */
  aheadMs: number;
  serverMs: number;
}

export interface DeviceClock {
  /** Records the difference that a response showed. */
  recordOffset: (aheadMs: number) => void;
  last: () => ClockReading | null;
  /** True if the clocks were compared a moment ago, and the device's has not been reset since. */
  isFresh: () => boolean;
}

const TOLERANCE_MS = 2 * 60_000;

/** `keep` stores a reading for the next start. It is called at most once in a couple of minutes. */
export function createDeviceClock(
  stored: ClockReading | null,
  keep: (reading: ClockReading) => void,
): DeviceClock {
  let reading = stored;
  let comparedAtMs = -Infinity;
  return {
    last: () => reading,
    isFresh: () => Math.abs(Date.now() - comparedAtMs) < TOLERANCE_MS / 2,
    recordOffset(measuredMs) {
      comparedAtMs = Date.now();
      const next = { aheadMs: isNear(measuredMs, 0) ? 0 : measuredMs, serverMs: comparedAtMs - measuredMs };
      if (reading && isNear(reading.aheadMs, next.aheadMs) && isNear(reading.serverMs, next.serverMs)) return;
      reading = next;
      keep(next);
    },
  };
}

function isNear(aMs: number, bMs: number): boolean {
  return Math.abs(aMs - bMs) < TOLERANCE_MS;
}

/**
 * The clock may have been reset between the last contact and the save, or between the save and now. So it takes the
 * first of the two readings that puts the save between that contact and now. If neither does, the stamps stand.
 */
function errorAtSave(savedMs: number, before: ClockReading | null, now: ClockReading): number {
  const latestMs = Date.now() - now.aheadMs + TOLERANCE_MS;
  const earliestMs = (before?.serverMs ?? 0) - TOLERANCE_MS;
  const fits = ({ aheadMs }: ClockReading): boolean =>
    savedMs - aheadMs >= earliestMs && savedMs - aheadMs <= latestMs;
  return [before ?? now, now].find(fits)?.aheadMs ?? 0;
}

function withStamps(change: Change, correct: (stamp: Instant) => Instant): Change {
  if (change.op !== "create") return change;
  if (change.entity === "photo")
    return { ...change, fields: { ...change.fields, takenAt: correct(change.fields.takenAt) } };
  if (change.entity === "signOff")
    return { ...change, fields: { ...change.fields, signedAt: correct(change.fields.signedAt) } };
  return change;
}

/** The item as it would have been stamped by the server's clock. */
export function inServerTime(
  item: SavedChange & { clock?: ClockReading | null },
  now: ClockReading | null,
): SavedChange {
  const savedMs = epochMs(item.savedAt);
  const aheadMs = now ? errorAtSave(savedMs, item.clock ?? null, now) : 0;
  if (aheadMs === 0) return item;
  // An older picture from the gallery may date from when the clock was right.
  const correct = (stamp: Instant): Instant =>
    Math.abs(savedMs - epochMs(stamp)) < DAY_MS ? toInstant(epochMs(stamp) - aheadMs) : stamp;
  return { id: item.id, savedAt: correct(item.savedAt), change: withStamps(item.change, correct) };
}
