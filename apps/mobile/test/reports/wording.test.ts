import { runAround } from "../../src/screens/reports/charts/columns";
import {
  abbreviate,
  abbreviateDollars,
  nameColumn,
  nameRange,
  showCoverage,
} from "../../src/screens/reports/wording";

test.each([
  ["2027-02-01", "2027-02-28", "February"],
  ["2026-12-01", "2026-12-31", "December 2026"],
  ["2026-10-01", "2026-12-31", "Oct–Dec 2026"],
  ["2025-07-01", "2026-06-30", "Jul 2025–Jun 2026"],
  ["2027-02-01", "2027-02-27", "1–27 Feb"],
])("%s to %s is called %s", (from, to, name) => {
  expect(nameRange({ from, to }, "2027-03-17")).toBe(name);
});

test("a week across two months names both", () => {
  expect(nameColumn({ from: "2027-03-29", to: "2027-04-04" }, "week")).toEqual(["29–4", "Mar–Apr"]);
});

test("large figures shorten to three digits, carrying into the next unit", () => {
  expect([0, 0.6, 950, 31_349, 999_999, 999_999_999.99].map(abbreviate)).toEqual([
    "0",
    "0.6",
    "950",
    "31.3k",
    "1M",
    "1B",
  ]);
});

test("both charts round dollars to three digits", () => {
  expect([0, 7740, 48_600, 99_800, 113_400].map(abbreviateDollars)).toEqual([
    "$0",
    "$7.74k",
    "$48.6k",
    "$99.8k",
    "$113k",
  ]);
});

test("coverage never rounds up to 100%", () => {
  expect(showCoverage(1999, 2000)).toBe("99%");
});

test.each([1, 7, 53, 240, 1044])(
  "each of %i periods is in a run whose columns are wide enough to see",
  (count) => {
    for (let index = 0; index < count; index++) {
      const { start, size } = runAround(index, count, 214);
      expect(index >= start && index < start + size).toBe(true);
      expect(214 / size).toBeGreaterThan(4);
    }
  },
);
