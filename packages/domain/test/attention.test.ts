import { describe, expect, it } from "vitest";

import { type AttentionItem, attentionItems, type PlannedJob } from "../src/index.js";
import { closed, jan, plannedJob, WEEKDAYS, at } from "./support/planned-job.js";

const FACTS = {
  activeUserIds: new Set(["ann"]),
  deliveries: [],
  leave: [],
  today: "2027-01-13",
  calendar: WEEKDAYS,
};

function itemsOn13January(...jobs: PlannedJob[]): AttentionItem[] {
  return attentionItems(jobs, FACTS);
}

function dayJob(day: string, fields?: Partial<PlannedJob>): PlannedJob {
  return plannedJob(`${day} 07:00`, `${day} 15:00`, fields);
}

describe("needs attention", () => {
  it.each<[string, PlannedJob, string[]]>([
    ["due today", dayJob("01-13"), []],
    ["due yesterday", dayJob("01-12"), ["overdue"]],
    ["due at midnight last night", plannedJob("01-12 07:00", "01-13 00:00"), ["overdue"]],
    ["completed late", dayJob("01-12", { status: "completed" }), []],
    ["meant to start yesterday", plannedJob("01-12 07:00", "01-13 15:00"), ["not_started"]],
    ["started yesterday", plannedJob("01-12 07:00", "01-13 15:00", { status: "in_progress" }), []],
    ["short, 7 days away", dayJob("01-20", { toOrderM3: 0.2 }), ["concrete_short"]],
    ["short, 8 days away", dayJob("01-21", { toOrderM3: 0.2 }), []],
    ["unmeasured, 7 days away", dayJob("01-20", { unmeasured: true }), ["unmeasured"]],
    ["unmeasured, 8 days away", dayJob("01-21", { unmeasured: true }), []],
    ["whose crew has left", dayJob("06-01", { assigneeIds: ["gone"] }), ["no_crew"]],
    ["with one of its crew left", dayJob("06-01", { assigneeIds: ["gone", "ann"] }), ["short_crew"]],
    [
      "in every sort of trouble",
      dayJob("01-04", { unmeasured: true, assigneeIds: ["gone"] }),
      ["overdue", "unmeasured", "no_crew"],
    ],
  ])("a job %s", (_, job, kinds) => {
    expect(itemsOn13January(job).map((item) => item.kind)).toEqual(kinds);
  });

  it.each([
    ["01-12", 0],
    ["01-13", 2],
    ["02-14", 2],
    ["02-15", 0],
  ])("a clash on %s gives %i clash items", (day, count) => {
    const items = itemsOn13January(dayJob(day), dayJob(day, { ref: "B" }));
    expect(items.filter((item) => item.kind === "clash")).toHaveLength(count);
  });

  it.each([
    ["on one of its days ahead", "2027-01-14", [jan(14)]],
    ["on a day of it that has passed", "2027-01-12", undefined],
    ["on a weekend that it skips", "2027-01-16", undefined],
    ["after the forecast's last week", "2027-02-15", undefined],
  ])("leave %s", (_, day, days) => {
    const job = plannedJob("01-11 07:00", "02-19 15:00", { status: "in_progress" });
    const items = attentionItems([job], { ...FACTS, leave: [{ userId: "ann", from: day, to: day }] });
    expect(items).toMatchObject(
      days ? [{ kind: "short_crew", absentIds: ["ann"], away: [{ userId: "ann", days }] }] : [],
    );
  });

  it("finds a delivery astray once its day is closed", () => {
    const job = plannedJob("01-25 07:00", "01-27 15:00");
    const facts = { ...FACTS, deliveries: [{ jobId: job.id, deliveryAt: at("01-26 08:00") }] };
    expect(attentionItems([job], facts)).toEqual([]);
    expect(attentionItems([job], { ...facts, calendar: closed(jan(26)) })).toMatchObject([
      { kind: "delivery_astray" },
    ]);
  });

  it("lists a job once, with its earliest clash", () => {
    const items = itemsOn13January(
      plannedJob("01-13 07:00", "01-22 15:00"),
      dayJob("01-20", { ref: "B" }),
      dayJob("01-14", { ref: "C" }),
    );
    expect(items.filter((item) => item.ref === "A").map((item) => item.clash)).toEqual([
      { day: "2027-01-14", userIds: ["ann"], otherJobId: "C", otherRef: "C" },
    ]);
  });
});
