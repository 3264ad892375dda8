import { toInstant } from "@concrete/domain";

import { type ClockReading, createDeviceClock, inServerTime } from "../../src/offline/outbox/device-clock";
import { AT, newPhoto } from "./fixtures";

const HOUR_MS = 3_600_000;
const YEARS_MS = 17 * 365 * 24 * HOUR_MS;
const SAVED_MS = Date.parse(AT);

function reading(aheadMs: number, hoursAfterSave: number): ClockReading {
  return { aheadMs, serverMs: SAVED_MS + hoursAfterSave * HOUR_MS };
}

/** A photo saved an hour after the last contact, and sent three hours later. Gives its two stamps as sent. */
function stamps(
  before: number,
  atSave: number,
  now: number,
  takenAt = toInstant(SAVED_MS + atSave),
): unknown[] {
  jest.useFakeTimers({ now: SAVED_MS + 3 * HOUR_MS + now });
  const photo = newPhoto("p");
  const change = { ...photo, fields: { ...photo.fields, takenAt } };
  const item = { id: "key", change, savedAt: toInstant(SAVED_MS + atSave), clock: reading(before, -1) };
  const sent = inServerTime(item, reading(now, 3));
  return [sent.savedAt, (sent.change as typeof photo).fields.takenAt];
}

afterEach(() => jest.useRealTimers());

test.each([
  ["is right", 0, 0, 0],
  ["is always an hour fast", HOUR_MS, HOUR_MS, HOUR_MS],
  ["fell back years before the save", 0, -YEARS_MS, -YEARS_MS],
  ["fell back years after the save", 0, 0, -YEARS_MS],
  ["was put right after the save", -YEARS_MS, -YEARS_MS, 0],
  ["was put right before the save", -YEARS_MS, 0, 0],
])("a clock that %s gives the true time", (_name, before, atSave, now) => {
  expect(stamps(before, atSave, now)).toEqual([AT, AT]);
});

test("a gallery picture from when the clock was right keeps its time", () => {
  const lastWeek = toInstant(SAVED_MS - 7 * 24 * HOUR_MS);
  expect(stamps(0, -YEARS_MS, -YEARS_MS, lastWeek)).toEqual([AT, lastWeek]);
});

test("a slow response is not a wrong clock, and a reset makes the reading stale", () => {
  jest.useFakeTimers({ now: SAVED_MS });
  const clock = createDeviceClock(null, jest.fn());
  clock.recordOffset(25_000);
  expect([clock.last()?.aheadMs, clock.isFresh()]).toEqual([0, true]);
  jest.setSystemTime(SAVED_MS - HOUR_MS);
  expect(clock.isFresh()).toBe(false);
});
