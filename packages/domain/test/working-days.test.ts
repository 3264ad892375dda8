import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  addBusinessDays,
  businessDaysBetween,
  eachDay,
  isBusinessDay,
  nextWorkingMorning,
  NO_OWN_DAYS,
  showUnevenDays,
  weekOf,
  workingDays,
  worksOn,
} from "../src/index.js";
import {
  anyDay,
  at,
  closed,
  dates,
  jan,
  plannedJob,
  SEEDED,
  shown,
  WEEKDAYS,
} from "./support/planned-job.js";

const span = (first, last, own = {}) => ({
  firstDay: jan(first),
  lastDay: jan(last),
  ...NO_OWN_DAYS,
  ...own,
});
const withWeek = (...workWeek) => ({ ...WEEKDAYS, workWeek });

describe("working days", () => {
  it.each([
    ["Friday to Monday", span(15, 18), WEEKDAYS, [15, 18]],
    ["Friday to Sunday", span(15, 17), WEEKDAYS, [15, 16, 17]],
    ["Saturday to Monday", span(16, 18), WEEKDAYS, [16, 17, 18]],
    ["a single Sunday", span(10, 10), WEEKDAYS, [10]],
    ["Friday to the Saturday after next", span(8, 16), WEEKDAYS, [8, 11, 12, 13, 14, 15, 16]],
    ["Friday to Monday in a six-day week", span(15, 18), withWeek(1, 2, 3, 4, 5, 6), [15, 16, 18]],
    ["from the start of a three-day weekend", span(15, 19), withWeek(1, 2, 3, 4), [15, 16, 17, 18, 19]],
    ["over an Australia Day that is not closed", span(25, 27), WEEKDAYS, [25, 26, 27]],
    ["over a closed day", span(25, 27), closed(jan(26)), [25, 27]],
    ["ending on a closed day", span(21, 25), closed(jan(25)), [21, 22, 25]],
    ["starting in a weekend whose Sunday is closed", span(16, 18), closed(jan(17)), [16, 18]],
    [
      "with days of its own",
      span(14, 19, { skippedDays: [jan(14)], extraDays: [jan(16)] }),
      closed(jan(16)),
      [15, 16, 18, 19],
    ],
    ["with every day skipped", span(14, 15, { skippedDays: [jan(14), jan(15)] }), WEEKDAYS, [15]],
  ])("%s", (_, job, calendar, expected) => {
    expect(dates(workingDays(job, calendar))).toEqual(expected);
    expect(dates(eachDay(jan(1), jan(31)).filter((day) => worksOn(job, day, calendar)))).toEqual(expected);
  });

  it.each([
    [span(14, 19), WEEKDAYS, null],
    [span(22, 27), closed(jan(26)), "Fri 22 Jan, Mon 25 Jan, Wed 27 Jan"],
    [
      span(11, 18, { skippedDays: [jan(14)], extraDays: [jan(16)] }),
      WEEKDAYS,
      "Mon 11 – Wed 13 Jan, Fri 15 – Sat 16 Jan, Mon 18 Jan",
    ],
  ])("are spelt out only where the dates do not tell them (%#)", (job, calendar, text) => {
    expect(showUnevenDays(job, calendar, jan(1))).toBe(text);
  });

  it("gives the 169-hour week of 29 March seven distinct days", () => {
    const week = weekOf("2027-04-04");
    expect(week).toEqual({ from: "2027-03-29", to: "2027-04-04" });
    expect(new Set(eachDay(week.from, week.to)).size).toBe(7);
  });
});

describe("business day steps", () => {
  it.each(["2027-01-08", "2027-01-09", "2027-01-10"])("goes on from %s to Monday", (day) => {
    expect(addBusinessDays(day, 1, WEEKDAYS)).toBe("2027-01-11");
  });

  it.each(["2027-01-09", "2027-01-10", "2027-01-11"])("goes back from %s to Friday", (day) => {
    expect(addBusinessDays(day, -1, WEEKDAYS)).toBe("2027-01-08");
  });

  it("reaches any business day by the number of them between", () => {
    const calendar = closed("2026-12-23", "2027-01-10");
    const anyBusinessDay = anyDay.filter((day) => isBusinessDay(day, calendar));
    fc.assert(
      fc.property(anyDay, anyBusinessDay, (from, to) => {
        expect(addBusinessDays(from, businessDaysBetween(from, to, calendar), calendar)).toBe(to);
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
    expect(shown(nextWorkingMorning(job, at(now), WEEKDAYS))).toBe(expected);
  });
});
