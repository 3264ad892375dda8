import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  addDays,
  canLoseDay,
  endJobOn,
  HOUR_MS,
  instantAt,
  loseDay,
  moveJob,
  type PlannedJob,
  type Retiming,
  swapCrew,
  wallTime,
  workingDays,
} from "../src/index.js";
import { anyDay, at, plannedJob, SEEDED, shown, SYDNEY } from "./support/planned-job.js";

function times({ startAt, endAt }: Retiming): string {
  return `${shown(startAt)} – ${shown(endAt)}`;
}

describe("moving a job", () => {
  it.each([
    [
      "shifts the end with the start",
      "04-01 07:00",
      "04-02 15:00",
      "04-05",
      "Mon 5 Apr, 7:00 am – Tue 6 Apr, 3:00 pm",
    ],
    [
      "skips a weekend, across the clock change",
      "04-01 07:00",
      "04-02 15:00",
      "04-09",
      "Fri 9 Apr, 7:00 am – Mon 12 Apr, 3:00 pm",
    ],
    [
      "closes up a skipped weekend",
      "01-08 07:00",
      "01-11 15:00",
      "01-05",
      "Tue 5 Jan, 7:00 am – Wed 6 Jan, 3:00 pm",
    ],
    [
      "works the weekend it is moved into",
      "01-11 07:00",
      "01-13 15:00",
      "01-16",
      "Sat 16 Jan, 7:00 am – Mon 18 Jan, 3:00 pm",
    ],
    [
      "keeps a night job one night",
      "01-12 22:00",
      "01-13 04:00",
      "01-15",
      "Fri 15 Jan, 10:00 pm – Sat 16 Jan, 4:00 am",
    ],
    [
      "keeps an end at midnight",
      "01-11 07:00",
      "01-13 00:00",
      "01-15",
      "Fri 15 Jan, 7:00 am – Tue 19 Jan, 12:00 am",
    ],
    [
      "never ends before it starts",
      "01-11 02:30",
      "01-11 03:00",
      "10-03",
      "Sun 3 Oct, 3:30 am – Sun 3 Oct, 3:30 am",
    ],
    [
      "changes nothing on its own first day",
      "01-08 07:00",
      "01-10 15:00",
      "01-08",
      "Fri 8 Jan, 7:00 am – Sun 10 Jan, 3:00 pm",
    ],
  ])("%s", (_, start, end, to, expected) => {
    expect(times(moveJob(plannedJob(start, end), `2027-${to}`, SYDNEY))).toBe(expected);
  });

  it.each([
    ["on its second day", "04-09", "04-02 09:15", "Mon 12 Apr, 9:15 am"],
    ["on the day before it", "04-05", "03-31 14:00", "Fri 2 Apr, 2:00 pm"],
    ["after it, going back", "03-25", "04-05 08:00", "Mon 29 Mar, 8:00 am"],
    ["on its first day, into a weekend", "04-10", "04-01 08:00", "Sat 10 Apr, 8:00 am"],
  ])("carries a delivery %s", (_, to, delivery, expected) => {
    const { carry } = moveJob(plannedJob("04-01 07:00", "04-02 15:00"), `2027-${to}`, SYDNEY);
    expect(shown(carry(at(delivery), "delivery"))).toBe(expected);
  });

  it("keeps any job's clock times and number of working days", () => {
    fc.assert(
      fc.property(anyDay, fc.nat(40), anyDay, (firstDay, length, to) => {
        const lastDay = addDays(firstDay, length);
        const [startAt, endAt] = [
          instantAt(firstDay, 7 * HOUR_MS, SYDNEY),
          instantAt(lastDay, 15 * HOUR_MS, SYDNEY),
        ];
        const moved = moveJob({ startAt, endAt, firstDay, lastDay }, to, SYDNEY);
        expect(wallTime(moved.startAt, SYDNEY)).toEqual({ day: to, clockMs: 7 * HOUR_MS });
        expect(wallTime(moved.endAt, SYDNEY).clockMs).toBe(15 * HOUR_MS);
        expect(workingDays(to, moved.lastDay)).toHaveLength(workingDays(firstDay, lastDay).length);
      }),
      SEEDED,
    );
  });
});

describe("losing a day", () => {
  const scheduled = plannedJob("01-14 07:00", "01-15 15:00");
  const started: PlannedJob = { ...scheduled, status: "in_progress" };

  it("moves a scheduled job off its first day", () => {
    expect(times(loseDay(scheduled, "2027-01-14", SYDNEY))).toBe("Fri 15 Jan, 7:00 am – Mon 18 Jan, 3:00 pm");
  });

  it.each([
    [started, "2027-01-14"],
    [scheduled, "2027-01-15"],
  ])("ends any other job a weekday later (%#)", (job, day) => {
    expect(times(loseDay(job, day, SYDNEY))).toBe("Thu 14 Jan, 7:00 am – Mon 18 Jan, 3:00 pm");
  });

  it.each([scheduled, started])("carries only the deliveries on or after it when $status", (job) => {
    const { carry } = loseDay(job, "2027-01-14", SYDNEY);
    expect(
      ["01-13 23:00", "01-14 08:00", "01-15 08:00"].map((time) => shown(carry(at(time), "delivery"))),
    ).toEqual(["Wed 13 Jan, 11:00 pm", "Fri 15 Jan, 8:00 am", "Mon 18 Jan, 8:00 am"]);
  });

  it.each<[string, PlannedJob, boolean]>([
    ["that works the day", started, true],
    ["that does not work the day", plannedJob("01-18 07:00", "01-19 15:00"), false],
    ["that is completed", { ...scheduled, status: "completed" }, false],
    ["that ends on a weekend", plannedJob("01-14 07:00", "01-17 15:00"), false],
    ["that ends on a weekend, but has yet to start", plannedJob("01-15 07:00", "01-17 15:00"), true],
  ])("knows whether a job %s can lose Friday", (_, job, can) => {
    expect(canLoseDay(job, "2027-01-15")).toBe(can);
  });
});

it("gives a job a new end, and leaves its start and deliveries", () => {
  const later = endJobOn(plannedJob("03-29 07:00", "03-30 15:00"), "2027-04-06", SYDNEY);
  expect(times(later)).toBe("Mon 29 Mar, 7:00 am – Tue 6 Apr, 3:00 pm");
  expect(later.carry(at("03-30 08:00"), "delivery")).toBe(at("03-30 08:00"));
});

it("swaps one person and keeps the rest of the crew, each once", () => {
  expect(swapCrew(["a", "b"], "a", "c")).toEqual(["c", "b"]);
  expect(swapCrew(["a", "b"], "a", "b")).toEqual(["b"]);
});
