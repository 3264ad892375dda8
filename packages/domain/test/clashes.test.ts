import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  clashesByDay,
  clashOf,
  type Day,
  findClashes,
  type JobClash,
  type PlannedJob,
} from "../src/index.js";
import { closed, jan, plannedJob, WEEKDAYS } from "./support/planned-job.js";

const allClashes = (jobs, range) => [...findClashes(jobs, WEEKDAYS, range, () => true)];

function clashDays(...jobs: PlannedJob[]): Day[] {
  return allClashes(jobs, { from: "2027-01-01", to: "2027-01-31" }).flatMap((clash) => clash.days);
}

describe("clashes", () => {
  const morning = plannedJob("01-11 07:00", "01-11 11:00");

  it("names the people who are on both jobs", () => {
    const first = { ...morning, assigneeIds: ["ann", "bob"] };
    const second = plannedJob("01-11 10:00", "01-12 15:00", { assigneeIds: ["bob", "cy"] });
    expect(allClashes([second, first], { from: "2027-01-11", to: "2027-01-17" })).toEqual([
      { jobs: [first, second], userIds: ["bob"], days: ["2027-01-11"] },
    ]);
  });

  it.each([
    ["one that starts as it ends", plannedJob("01-11 11:00", "01-11 15:00")],
    ["one whose start equals its end", plannedJob("01-11 09:00", "01-11 09:00")],
    ["someone else's", { ...morning, assigneeIds: ["bob"] }],
    ["a completed one", { ...morning, status: "completed" as const }],
    ["a draft", { ...morning, status: "draft" as const }],
  ])("finds none between a job and %s", (_, other) => {
    expect(clashDays(morning, other)).toEqual([]);
  });

  it("finds none on a weekend that one of the jobs skips", () => {
    expect(
      clashDays(plannedJob("01-08 07:00", "01-11 15:00"), plannedJob("01-09 07:00", "01-10 15:00")),
    ).toEqual([]);
  });

  it("finds none on a day that one of the jobs skips, or that is closed", () => {
    const [long, short] = [
      plannedJob("01-11 07:00", "01-13 15:00"),
      plannedJob("01-12 07:00", "01-12 15:00"),
    ];
    expect(clashOf(long, short, WEEKDAYS)?.days).toEqual([jan(12)]);
    expect(clashOf({ ...long, skippedDays: [jan(12)] }, short, WEEKDAYS)).toBeNull();
    expect(clashOf(long, short, closed(jan(12)))).toBeNull();
  });

  it("does not touch the day after an overlap that ends at midnight", () => {
    expect(
      clashDays(plannedJob("01-11 07:00", "01-13 00:00"), plannedJob("01-11 07:00", "01-15 15:00")),
    ).toEqual(["2027-01-11", "2027-01-12"]);
  });

  it("finds a long job's clash with each short one", () => {
    const long = plannedJob("01-04 07:00", "01-29 15:00");
    expect(clashDays(long, morning, plannedJob("01-20 07:00", "01-20 11:00"))).toEqual([
      "2027-01-11",
      "2027-01-20",
    ]);
  });

  const anyJob = fc
    .tuple(fc.integer({ min: 10, max: 20 }), fc.nat(5), fc.subarray(["ann", "bob", "cy"]), fc.boolean())
    .map(([day, length, assigneeIds, early]) =>
      plannedJob(`01-${day} ${early ? "07" : "11"}:00`, `01-${day + length} 11:00`, { assigneeIds }),
    );

  it("finds what comparing every pair finds, each pair once", () => {
    fc.assert(
      fc.property(fc.array(anyJob, { maxLength: 12 }), (jobs) => {
        const told = ({ jobs: pair, userIds, days }: JobClash<PlannedJob>) =>
          JSON.stringify([pair.map((job) => jobs.indexOf(job)).sort(), userIds, days]);
        const everyPair = jobs.flatMap((a, at) =>
          jobs.slice(at + 1).flatMap((b) => clashOf(a, b, WEEKDAYS) ?? []),
        );
        const found = allClashes(jobs, { from: "2027-01-01", to: "2027-01-31" });
        expect(found.map(told).sort()).toEqual(everyPair.map(told).sort());
      }),
      { seed: 11, numRuns: 200 },
    );
  });

  it("finds the same for the jobs of interest, and the same by person and day", () => {
    const range = { from: "2027-01-12", to: "2027-01-18" };
    fc.assert(
      fc.property(fc.array(anyJob, { maxLength: 12 }), (jobs) => {
        const pairs = allClashes(jobs, range);
        const isOfInterest = (job) => jobs.indexOf(job) % 3 === 0;
        expect([...findClashes(jobs, WEEKDAYS, range, isOfInterest)]).toEqual(
          pairs.filter((pair) => pair.jobs.some(isOfInterest)),
        );

        const told = (job, userId, day) => `${jobs.indexOf(job)} ${userId} ${day}`;
        const expected = pairs.flatMap(({ jobs: pair, userIds, days }) =>
          pair.flatMap((job) => userIds.flatMap((userId) => days.map((day) => told(job, userId, day)))),
        );
        const found = [...clashesByDay(jobs, WEEKDAYS, range)];
        expect(found.map(({ job, userId, day }) => told(job, userId, day)).sort()).toEqual(
          [...new Set(expected)].sort(),
        );
        for (const { job, other, day } of found) {
          expect(other).not.toBe(job);
          expect(clashOf(job, other, WEEKDAYS)?.days).toContain(day);
        }
      }),
      { seed: 12, numRuns: 200 },
    );
  });
});
