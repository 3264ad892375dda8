import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  addDays,
  defaultGrouping,
  eachDay,
  GROUPINGS,
  periodsOf,
  presetRange,
  previousRange,
  type RangePreset,
  rangeProblems,
} from "../src/index.js";
import { anyDay, SEEDED } from "./support/planned-job.js";

describe("range presets on Sunday 10 January", () => {
  it.each<[RangePreset, number, string, string]>([
    ["this_week", 7, "2027-01-04", "2027-01-10"],
    ["last_week", 7, "2026-12-28", "2027-01-03"],
    ["this_month", 7, "2027-01-01", "2027-01-31"],
    ["last_month", 7, "2026-12-01", "2026-12-31"],
    ["this_quarter", 7, "2027-01-01", "2027-03-31"],
    ["this_quarter", 3, "2026-12-01", "2027-02-28"],
    ["this_financial_year", 7, "2026-07-01", "2027-06-30"],
    ["this_financial_year", 1, "2027-01-01", "2027-12-31"],
    ["last_financial_year", 7, "2025-07-01", "2026-06-30"],
  ])("%s, with a year that starts in month %i", (preset, startMonth, from, to) => {
    expect(presetRange(preset, "2027-01-10", startMonth)).toEqual({ from, to });
  });
});

describe("the previous range", () => {
  it.each([
    ["a whole month", "2027-03-01", "2027-03-31", "2027-02-01", "2027-02-28"],
    ["a whole quarter", "2027-01-01", "2027-03-31", "2026-10-01", "2026-12-31"],
    ["half a month", "2027-03-01", "2027-03-15", "2027-02-14", "2027-02-28"],
    ["one day", "2027-01-01", "2027-01-01", "2026-12-31", "2026-12-31"],
  ])("of %s", (_, from, to, previousFrom, previousTo) => {
    expect(previousRange({ from, to })).toEqual({ from: previousFrom, to: previousTo });
  });
});

describe("periods", () => {
  it("are weeks for up to 92 days, and months beyond", () => {
    expect(defaultGrouping({ from: "2027-07-01", to: "2027-09-30" })).toBe("week");
    expect(defaultGrouping({ from: "2027-07-01", to: "2027-10-01" })).toBe("month");
  });

  it("are cut to the range", () => {
    expect(periodsOf({ from: "2027-01-01", to: "2027-01-12" }, "week")).toEqual([
      { from: "2027-01-01", to: "2027-01-03" },
      { from: "2027-01-04", to: "2027-01-10" },
      { from: "2027-01-11", to: "2027-01-12" },
    ]);
  });

  it("hold every day of the range exactly once", () => {
    fc.assert(
      fc.property(anyDay, fc.nat(200), fc.constantFrom(...GROUPINGS), (from, length, grouping) => {
        const to = addDays(from, length);
        const days = periodsOf({ from, to }, grouping).flatMap((period) => eachDay(period.from, period.to));
        expect(days).toEqual(eachDay(from, to));
      }),
      SEEDED,
    );
  });
});

describe("range problems", () => {
  it.each([
    ["2027-01-01", "2027-01-01", []],
    ["2010-01-01", "2030-01-01", []],
    ["2010-01-01", "2030-01-02", ["to"]],
    ["2027-01-02", "2027-01-01", ["to"]],
    ["2027-02-30", "", ["from", "to"]],
    ["1999-12-31", "2000-01-01", ["from"]],
  ])("%s to %s", (from, to, fields) => {
    expect(rangeProblems({ from, to }).map((problem) => problem.field)).toEqual(fields);
  });
});
