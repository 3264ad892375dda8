import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  addWeekdays,
  eachDay,
  isWeekend,
  nextWeekday,
  nextWorkingMorning,
  weekdaysBetween,
  weekOf,
  workingDays,
} from "../src/index.js";
import { anyDay, at, plannedJob, SEEDED, shown, SYDNEY } from "./support/planned-job.js";

describe("working days", () => {
  it.each([
    ["Friday to Monday", "2027-01-08", "2027-01-11", [8, 11]],
    ["Friday to Sunday", "2027-01-08", "2027-01-10", [8, 9, 10]],
    ["Saturday to Monday", "2027-01-09", "2027-01-11", [9, 10, 11]],
    ["a single Sunday", "2027-01-10", "2027-01-10", [10]],
    ["Friday to the Saturday after next", "2027-01-08", "2027-01-16", [8, 11, 12, 13, 14, 15, 16]],
    ["over Australia Day", "2027-01-25", "2027-01-27", [25, 26, 27]],
  ])("%s", (_, first, last, dates) => {
    expect(workingDays(first, last).map((day) => Number(day.slice(8)))).toEqual(dates);
  });

  it("gives the 169-hour week of 29 March seven distinct days", () => {
    const week = weekOf("2027-04-04");
    expect(week).toEqual({ from: "2027-03-29", to: "2027-04-04" });
    expect(new Set(eachDay(week.from, week.to)).size).toBe(7);
  });
});

describe("weekday steps", () => {
  it.each(["2027-01-08", "2027-01-09", "2027-01-10"])("goes on from %s to Monday", (day) => {
    expect(nextWeekday(day)).toBe("2027-01-11");
  });

  it.each(["2027-01-09", "2027-01-10", "2027-01-11"])("goes back from %s to Friday", (day) => {
    expect(addWeekdays(day, -1)).toBe("2027-01-08");
  });

  it("reaches any weekday by the number of weekdays between", () => {
    const anyWeekday = anyDay.filter((day) => !isWeekend(day));
    fc.assert(
      fc.property(anyDay, anyWeekday, (from, to) => {
        expect(addWeekdays(from, weekdaysBetween(from, to))).toBe(to);
      }),
      SEEDED,
    );
  });
});

describe("the next working morning", () => {
  const job = plannedJob("01-14 09:30", "01-18 15:00");

  it.each([
    ["before the job", "01-11 08:00", "Thu 14 Jan, 9:30 am"],
    ["before dawn during the job", "01-15 05:00", "Fri 15 Jan, 7:00 am"],
    ["over its skipped weekend", "01-15 08:00", "Mon 18 Jan, 7:00 am"],
    ["after its last day", "01-22 08:00", "Mon 25 Jan, 7:00 am"],
  ])("%s", (_, now, expected) => {
    expect(shown(nextWorkingMorning(job, at(now), SYDNEY))).toBe(expected);
  });
});
