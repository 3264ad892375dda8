import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { clashOf, type Day, findClashes, type JobClash, type PlannedJob } from "../src/index.js";
import { plannedJob } from "./support/planned-job.js";

function clashDays(...jobs: PlannedJob[]): Day[] {
  return findClashes(jobs, { from: "2027-01-01", to: "2027-01-31" }).flatMap((clash) => clash.days);
}

describe("clashes", () => {
  const morning = plannedJob("01-11 07:00", "01-11 11:00");

  it("names the people who are on both jobs", () => {
    const first = { ...morning, assigneeIds: ["ann", "bob"] };
    const second = plannedJob("01-11 10:00", "01-12 15:00", { assigneeIds: ["bob", "cy"] });
    expect(findClashes([second, first], { from: "2027-01-11", to: "2027-01-17" })).toEqual([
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

  it("finds what comparing every pair finds, each pair once", () => {
    const anyJob = fc
      .tuple(fc.integer({ min: 10, max: 20 }), fc.nat(5), fc.subarray(["ann", "bob", "cy"]), fc.boolean())
      .map(([day, length, assigneeIds, early]) =>
        plannedJob(`01-${day} ${early ? "07" : "11"}:00`, `01-${day + length} 11:00`, { assigneeIds }),
      );
    fc.assert(
      fc.property(fc.array(anyJob, { maxLength: 12 }), (jobs) => {
        const told = ({ jobs: pair, userIds, days }: JobClash<PlannedJob>) =>
          JSON.stringify([pair.map((job) => jobs.indexOf(job)).sort(), userIds, days]);
        const everyPair = jobs.flatMap((a, at) => jobs.slice(at + 1).flatMap((b) => clashOf(a, b) ?? []));
        const found = findClashes(jobs, { from: "2027-01-01", to: "2027-01-31" });
        expect(found.map(told).sort()).toEqual(everyPair.map(told).sort());
      }),
      { seed: 11, numRuns: 200 },
    );
  });
});
