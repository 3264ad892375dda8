import fc from "fast-check";
import { expect, it } from "vitest";

import {
  addDays,
  clashOf,
  eachDay,
  endJobOn,
  epochMs,
  HOUR_MS,
  instantAt,
  keepWorkingDays,
  loseDays,
  moveJob,
  periodsOf,
  plannedSpan,
  pushLater,
  setJobDays,
  shareOut,
  wallTime,
  workingDays,
  worksOn,
} from "../src/index.js";
import { SEEDED } from "./support/planned-job.js";

/** These weeks hold a clock change in each zone that has any. */
const anyDay = fc.nat(35).map((n) => addDays("2027-03-08", n));
const ZONES = [
  "Australia/Sydney",
  "Australia/Lord_Howe",
  "America/Santiago",
  "America/Chicago",
  "Europe/London",
  "Asia/Kolkata",
];

const anyClosure = fc
  .tuple(anyDay, fc.nat(9))
  .map(([from, more]) => ({ id: from, name: "Closed", from, to: addDays(from, more) }));
const anyCalendar = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  workWeek: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  closedDays: fc.array(anyClosure, { maxLength: 3 }),
});

const anySketch = fc.record({
  firstDay: anyDay,
  length: fc.oneof(fc.nat(2), fc.nat(12)),
  hours: fc.constantFrom([7, 15], [7, 11], [11, 15], [5, 24], [22, 4]),
  skipped: fc.uniqueArray(fc.nat(12), { maxLength: 2 }),
  extra: fc.uniqueArray(fc.nat(12), { maxLength: 2 }),
  status: fc.constantFrom("scheduled", "scheduled", "in_progress"),
  assigneeIds: fc.subarray(["ann", "bob", "cy"], { minLength: 1 }),
});

function jobOf({ firstDay, length, hours: [start, end], skipped, extra, ...rest }, { timeZone }) {
  const startAt = instantAt(firstDay, start * HOUR_MS, timeZone);
  const endAt = instantAt(addDays(firstDay, length + Number(end < start)), end * HOUR_MS, timeZone);
  const inside = (offsets) => offsets.filter((n) => n > 0 && n < length).map((n) => addDays(firstDay, n));
  const skippedDays = inside(skipped);
  const extraDays = inside(extra).filter((day) => !skippedDays.includes(day));
  return { ...rest, startAt, endAt, ...plannedSpan(startAt, endAt, timeZone), skippedDays, extraDays };
}

const anyJob = fc
  .tuple(anySketch, anyCalendar)
  .map(([sketch, calendar]) => ({ job: jobOf(sketch, calendar), calendar }));
const holds = (...args) => fc.assert(fc.property(...args), SEEDED);
const dayCount = (job, calendar) => workingDays(job, calendar).length;

it("shares a price out to the cent", () => {
  holds(anyJob, fc.nat(), fc.nat(), ({ job, calendar }, priceCents, needLitres) => {
    const weeks = periodsOf({ from: job.firstDay, to: job.lastDay }, "week");
    const shares = weeks.flatMap(shareOut([{ ...job, priceCents, needLitres }], calendar));
    expect(shares.reduce((sum, { cents }) => sum + cents, 0)).toBe(priceCents);
    expect(shares.reduce((sum, { litres }) => sum + litres, 0)).toBe(needLitres);
  });
});

it("keeps a moved job's start time and number of working days, and each delivery's place among them", () => {
  holds(anyJob, anyDay, ({ job, calendar }, to) => {
    const zone = calendar.timeZone;
    const moved = moveJob(job, to, calendar);
    expect(wallTime(moved.startAt, zone)).toEqual({ day: to, clockMs: wallTime(job.startAt, zone).clockMs });
    const deliveries = workingDays(job, calendar).map((day) => instantAt(day, 8 * HOUR_MS, zone));
    expect(deliveries.map((when) => wallTime(moved.carry(when, "delivery"), zone))).toEqual(
      workingDays(moved, calendar).map((day) => ({ day, clockMs: 8 * HOUR_MS })),
    );
  });
});

it("keeps the number of working days when one is lost, and the others unless the job had yet to start", () => {
  holds(anyJob, fc.nat(), ({ job, calendar }, pick) => {
    const before = workingDays(job, calendar);
    const lost = before[pick % before.length];
    const after = workingDays(loseDays(job, [lost], calendar), calendar);
    expect(after).toHaveLength(before.length);
    expect(after).not.toContain(lost);
    if (job.status === "scheduled" && lost === job.firstDay) return;
    expect(after.slice(0, -1)).toEqual(before.filter((day) => day !== lost));
  });
});

it("keeps the number of working days when days are closed", () => {
  holds(anyJob, anyClosure, ({ job, calendar }, closure) => {
    const next = { ...calendar, closedDays: [...calendar.closedDays, closure] };
    const lost = workingDays(job, calendar, closure);
    fc.pre(lost.length > 0);
    const later = loseDays({ ...job, ...keepWorkingDays(job, calendar, next) }, lost, next);
    expect(dayCount(later, next)).toBe(dayCount(job, calendar));
    expect(workingDays(later, next, closure)).toEqual([]);
  });
});

it("works exactly the days that are chosen, and keeps its days up to a new end", () => {
  holds(anyJob, fc.uniqueArray(anyDay, { minLength: 1 }), fc.nat(20), ({ job, calendar }, days, length) => {
    expect(workingDays(setJobDays(job, days, calendar), calendar)).toEqual(days.toSorted());
    const lastDay = addDays(job.firstDay, length);
    const kept = eachDay(job.firstDay, lastDay).filter(
      (day) => day === lastDay || worksOn(job, day, calendar),
    );
    expect(workingDays(endJobOn(job, lastDay, calendar), calendar)).toEqual(expect.arrayContaining(kept));
  });
});

it("pushes whole jobs, and leaves no new clash but with a job that had to stay or that started earlier", () => {
  const anyEntry = fc.record({ sketch: anySketch, isUnticked: fc.nat(9).map((n) => n === 0) });
  let pushes = 0;
  holds(
    fc.array(anyEntry, { minLength: 6, maxLength: 16 }),
    anyCalendar,
    anyDay,
    anyDay,
    (entries, calendar, wetDay, to) => {
      const jobs = entries.map(({ sketch, isUnticked }, at) => {
        const before = jobOf(sketch, calendar);
        const isMoved = at === 0;
        const isWet = !isUnticked && worksOn(before, wetDay, calendar);
        const change = isMoved
          ? moveJob(before, to, calendar)
          : isWet && loseDays(before, [wetDay], calendar);
        return { before, after: change ? { ...before, ...change } : before, mustStay: isMoved || isUnticked };
      });
      const moves = new Map(pushLater(jobs, calendar));
      const ends = jobs.map((job) => ({
        ...job,
        after: moves.get(job) ? { ...job.after, ...moves.get(job) } : job.after,
      }));
      pushes += [...moves.values()].filter(Boolean).length;

      const since = ({ before, after }) => Math.min(epochMs(before.startAt), epochMs(after.startAt));
      const shouldYield = (job, other) =>
        !job.mustStay &&
        job.before.status === "scheduled" &&
        other.after !== other.before &&
        since(other) < since(job);
      for (const job of ends) {
        expect(dayCount(job.after, calendar)).toBe(dayCount(job.before, calendar));
        const isNewClash = (other) =>
          clashOf(job.after, other.after, calendar) && !clashOf(job.before, other.before, calendar);
        expect(ends.filter((other) => shouldYield(job, other) && isNewClash(other))).toEqual([]);
      }
    },
  );
  expect(pushes).toBeGreaterThan(100);
});
