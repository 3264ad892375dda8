import fc from "fast-check";

import {
  addDays,
  type Day,
  DEFAULT_CALENDAR,
  HOUR_MS,
  type Instant,
  instantAt,
  NO_OWN_DAYS,
  type PlannedJob,
  plannedSpan,
  showDayAndTime,
  type When,
  type ZonedCalendar,
} from "../../src/index.js";

export const SYDNEY = "Australia/Sydney";
export const WEEKDAYS: ZonedCalendar = { ...DEFAULT_CALENDAR, timeZone: SYDNEY };
export const SEEDED = { seed: 2027, numRuns: 300 };

export const anyDay: fc.Arbitrary<Day> = fc
  .integer({ min: 0, max: 1100 })
  .map((n) => addDays("2026-01-01", n));

export const jan = (date: number): Day => `2027-01-${String(date).padStart(2, "0")}`;
export const dates = (days: Day[]): number[] => days.map((day) => Number(day.slice(8)));

export function closed(from: Day, to = from, calendar = WEEKDAYS): ZonedCalendar {
  return { ...calendar, closedDays: [...calendar.closedDays, { id: from, from, to, name: "Closed" }] };
}

/** "01-11 07:00" is that time in Sydney in 2027. */
export function at(time: string): Instant {
  const clockMs = Number(time.slice(6, 8)) * HOUR_MS + Number(time.slice(9)) * 60_000;
  return instantAt(`2027-${time.slice(0, 5)}`, clockMs, SYDNEY);
}

/** "Mon 11 Jan, 7:00 am" */
export function shown(when: When): string {
  return showDayAndTime(when, SYDNEY, "2027-01-01");
}

/** A scheduled, measured and fully booked job for Ann. */
export function plannedJob(start: string, end: string, fields: Partial<PlannedJob> = {}): PlannedJob {
  const [startAt, endAt] = [at(start), at(end)];
  return {
    id: fields.ref ?? "A",
    ref: "A",
    status: "scheduled",
    jobType: "Footpath",
    client: "Inner West Council",
    clientRef: "",
    address: "1 King St",
    place: "Marrickville",
    startAt,
    endAt,
    ...plannedSpan(startAt, endAt, SYDNEY),
    ...NO_OWN_DAYS,
    assigneeIds: ["ann"],
    needM3: 2,
    bookedM3: 2,
    toOrderM3: 0,
    unmeasured: false,
    ...fields,
  };
}
