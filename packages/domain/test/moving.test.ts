import { describe, expect, it } from "vitest";

import {
  endJobOn,
  keepWorkingDays,
  loseDays,
  editTimes,
  placeJob,
  setJobDays,
  moveJob,
  type PlannedJob,
  type Retiming,
  swapCrew,
  workingDays,
} from "../src/index.js";
import { at, closed, dates, jan, plannedJob, shown, WEEKDAYS } from "./support/planned-job.js";

function times({ startAt, endAt }: Retiming): string {
  return `${shown(startAt)} – ${shown(endAt)}`;
}

const worked = (job, calendar = WEEKDAYS) => dates(workingDays(job, calendar));
const carried = ({ carry }, ...whens) => whens.map((time) => shown(carry(at(time), "delivery")));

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
    expect(times(moveJob(plannedJob(start, end), `2027-${to}`, WEEKDAYS))).toBe(expected);
  });

  it.each([
    ["on its second day", "04-09", "04-02 09:15", "Mon 12 Apr, 9:15 am"],
    ["on the day before it", "04-05", "03-31 14:00", "Fri 2 Apr, 2:00 pm"],
    ["after it, going back", "03-25", "04-05 08:00", "Mon 29 Mar, 8:00 am"],
    ["on its first day, into a weekend", "04-10", "04-01 08:00", "Sat 10 Apr, 8:00 am"],
  ])("carries a delivery %s", (_, to, delivery, expected) => {
    const { carry } = moveJob(plannedJob("04-01 07:00", "04-02 15:00"), `2027-${to}`, WEEKDAYS);
    expect(shown(carry(at(delivery), "delivery"))).toBe(expected);
  });

  it("steps over closed days, works the one that it is moved into, and drops its own days", () => {
    const job = plannedJob("01-11 07:00", "01-14 15:00", { skippedDays: [jan(12)] });
    const calendar = closed(jan(26));
    expect(worked(moveJob(job, jan(25), calendar), calendar)).toEqual([25, 27, 28]);
    expect(moveJob(job, jan(26), calendar)).toMatchObject({
      lastDay: jan(28),
      skippedDays: [],
      extraDays: [],
    });
  });
});

describe("losing a day", () => {
  const scheduled = plannedJob("01-14 07:00", "01-15 15:00");
  const started: PlannedJob = { ...scheduled, status: "in_progress" };

  it("moves a scheduled job off its first day", () => {
    expect(times(loseDays(scheduled, ["2027-01-14"], WEEKDAYS))).toBe(
      "Fri 15 Jan, 7:00 am – Mon 18 Jan, 3:00 pm",
    );
  });

  it.each([
    [started, "2027-01-14"],
    [scheduled, "2027-01-15"],
  ])("ends any other job a business day later (%#)", (job, day) => {
    expect(times(loseDays(job, [day], WEEKDAYS))).toBe("Thu 14 Jan, 7:00 am – Mon 18 Jan, 3:00 pm");
  });

  it.each([scheduled, started])("carries only the deliveries on or after it when $status", (job) => {
    const { carry } = loseDays(job, ["2027-01-14"], WEEKDAYS);
    expect(
      ["01-13 23:00", "01-14 08:00", "01-15 08:00"].map((time) => shown(carry(at(time), "delivery"))),
    ).toEqual(["Wed 13 Jan, 11:00 pm", "Fri 15 Jan, 8:00 am", "Mon 18 Jan, 8:00 am"]);
  });

  it("keeps the Saturday of Monday 11 to Saturday 16 when Thursday is lost, and each delivery's place", () => {
    const job = plannedJob("01-11 07:00", "01-16 15:00", { status: "in_progress" });
    const later = loseDays(job, [jan(14)], WEEKDAYS);
    expect(worked(later)).toEqual([11, 12, 13, 15, 16, 18]);
    expect(carried(later, "01-13 08:00", "01-14 08:00", "01-15 08:00", "01-19 08:00")).toEqual([
      "Wed 13 Jan, 8:00 am",
      "Fri 15 Jan, 8:00 am",
      "Sat 16 Jan, 8:00 am",
      "Wed 20 Jan, 8:00 am",
    ]);
  });

  it.each(["scheduled", "in_progress"] as const)("does not send a %s job to Australia Day", (status) => {
    const calendar = closed(jan(26));
    const later = loseDays(plannedJob("01-25 07:00", "01-25 15:00", { status }), [jan(25)], calendar);
    expect(worked(later, calendar)).toEqual([27]);
  });

  it("counts on the new calendar when the days are lost to a closure", () => {
    const calendar = closed(jan(13), jan(19));
    const job = plannedJob("01-11 07:00", "01-15 15:00");
    const whole = { ...job, ...keepWorkingDays(job, WEEKDAYS, calendar) };
    const later = loseDays(whole, [jan(13), jan(14), jan(15)], calendar);
    expect(worked(later, calendar)).toEqual([11, 12, 20, 21, 22]);
    expect(carried(later, "01-14 08:00")).toEqual(["Thu 21 Jan, 8:00 am"]);
  });
});

describe("choosing a job's days", () => {
  const job = plannedJob("01-13 07:00", "01-18 15:00");

  it("moves everything along when one day is traded for a later one", () => {
    const later = setJobDays(job, [13, 15, 18, 19].map(jan), WEEKDAYS);
    expect(later).toMatchObject({ endAt: at("01-19 15:00"), skippedDays: [jan(14)], extraDays: [] });
    expect(carried(later, "01-15 08:00")).toEqual(["Mon 18 Jan, 8:00 am"]);
  });

  it("moves nothing when a Saturday is added", () => {
    const longer = setJobDays(job, [16, 13, 14, 15, 18].map(jan), WEEKDAYS);
    expect(longer).toMatchObject({ skippedDays: [], extraDays: [jan(16)] });
    expect(carried(longer, "01-18 08:00")).toEqual(["Mon 18 Jan, 8:00 am"]);
  });

  it("moves only what was on a day that is dropped", () => {
    const shorter = setJobDays(job, [13, 15, 18].map(jan), WEEKDAYS);
    expect(carried(shorter, "01-14 08:00", "01-15 08:00")).toEqual([
      "Fri 15 Jan, 8:00 am",
      "Fri 15 Jan, 8:00 am",
    ]);
  });

  it("keeps the start of a job that has started, and of no other", () => {
    const days = [14, 15].map(jan);
    expect(setJobDays(job, days, WEEKDAYS)).toMatchObject({ firstDay: jan(14), skippedDays: [] });
    expect(setJobDays({ ...job, status: "in_progress" }, days, WEEKDAYS)).toMatchObject({
      startAt: job.startAt,
      skippedDays: [jan(13)],
    });
  });

  it("ends a night job that is cut to one day at midnight", () => {
    const cut = setJobDays(plannedJob("01-12 22:00", "01-13 04:00"), [jan(12)], WEEKDAYS);
    expect(cut).toMatchObject({ endAt: at("01-13 00:00"), lastDay: jan(12) });
  });
});

it("places a draft at the usual hours, or at its own", () => {
  const placing = { firstDay: jan(22), dayCount: 3 };
  expect(times(placeJob(null, placing, closed(jan(26))))).toBe("Fri 22 Jan, 7:00 am – Wed 27 Jan, 3:00 pm");
  expect(times(placeJob(plannedJob("01-11 06:00", "01-11 12:00"), placing, WEEKDAYS))).toBe(
    "Fri 22 Jan, 6:00 am – Tue 26 Jan, 12:00 pm",
  );
});

it("keeps the days that a job worked or planned when it gets a new end", () => {
  const job = plannedJob("01-11 07:00", "01-16 15:00", { skippedDays: [jan(13)] });
  expect(worked(endJobOn(job, jan(19), WEEKDAYS))).toEqual([11, 12, 14, 15, 16, 18, 19]);
  expect(worked(endJobOn(job, jan(13), WEEKDAYS))).toEqual([11, 12, 13]);
});

it("keeps a job's own days when its end is edited, and drops them with a new first day", () => {
  const job = plannedJob("01-11 07:00", "01-19 15:00", { skippedDays: [jan(13)], extraDays: [jan(16)] });
  const edited = (start, end) => editTimes(job, { startAt: at(start), endAt: at(end) }, WEEKDAYS);
  expect(edited("01-11 06:00", "01-20 15:00")).toMatchObject({
    skippedDays: [jan(13)],
    extraDays: [jan(16)],
  });
  expect(edited("01-11 07:00", "01-13 15:00")).toMatchObject({ skippedDays: [], extraDays: [] });
  expect(edited("01-12 07:00", "01-20 15:00")).toMatchObject({ skippedDays: [], extraDays: [] });
  expect(carried(edited("01-18 07:00", "01-26 15:00"), "01-14 08:00")).toEqual(["Wed 20 Jan, 8:00 am"]);
});

it("gives a job a new end, and leaves its start and deliveries", () => {
  const later = endJobOn(plannedJob("03-29 07:00", "03-30 15:00"), "2027-04-06", WEEKDAYS);
  expect(times(later)).toBe("Mon 29 Mar, 7:00 am – Tue 6 Apr, 3:00 pm");
  expect(later.carry(at("03-30 08:00"), "delivery")).toBe(at("03-30 08:00"));
});

it("swaps one person and keeps the rest of the crew, each once", () => {
  expect(swapCrew(["a", "b"], "a", "c")).toEqual(["c", "b"]);
  expect(swapCrew(["a", "b"], "a", "b")).toEqual(["b"]);
});
