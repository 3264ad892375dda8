import type { WeekView } from "@concrete/domain";

import { usualCrews } from "../../src/screens/schedule/crew/usual-crews";
import { cellLabel } from "../../src/screens/schedule/week/cell-wording";
import { dayNotes } from "../../src/screens/schedule/week/day-summary";
import { columnWidths, layOutWeek } from "../../src/screens/schedule/week/week-layout";
import { job, march, TODAY, weekWith } from "./fixtures";

function anaIn(week: WeekView, row: Partial<WeekView["rows"][number]> = {}, today = TODAY) {
  const ana = layOutWeek({ ...week, rows: [{ ...week.rows[0]!, ...row }] }, today)[0]!;
  return {
    bars: ana.bars.map((bar) => [bar.job?.ref ?? "leave", bar.lane, bar.column, bar.span]),
    words: ana.cells.map((cell) => cellLabel(ana, cell, today).replace(/^.*? Mar: /, "")),
    hidden: ana.cells.map((cell) => cell.hiddenCount),
  };
}

test("jobs that share a day stack, and a later job takes the first lane again", () => {
  expect(anaIn(weekWith([job(3, 19, 19), job(1, 15, 17), job(2, 17, 18)])).bars).toEqual([
    ["J-0001", 0, 0, 3],
    ["J-0002", 1, 2, 2],
    ["J-0003", 0, 4, 1],
  ]);
});

test("15 jobs on one day make three bars and a count of the rest", () => {
  const { bars, hidden } = anaIn(weekWith(Array.from({ length: 15 }, (_, n) => job(n, 18, 18))));
  expect(bars).toHaveLength(3);
  expect(hidden).toEqual([0, 0, 0, 12, 0, 0, 0]);
});

test("only an idle day off gives up its width", () => {
  expect(columnWidths(weekWith([job(1, 19, 20)]), 644)).toEqual([100, 100, 100, 100, 100, 100, 44]);
  expect(columnWidths({ ...weekWith([]), businessDays: [] }, 700)).toEqual(Array(7).fill(100));
});

test("a bar breaks at a rained-out day, which is named", () => {
  const wet = job(1, 17, 19, { workingDays: [march(17), march(19)] });
  const { bars, words } = anaIn({ ...weekWith([wet]), lostDays: [{ ...wet, day: march(18) }] });
  expect(bars).toEqual([
    ["J-0001", 0, 2, 1],
    ["J-0001", 0, 4, 1],
  ]);
  expect(words[3]).toBe("Rained out");
});

test("closed days and leave are named, and only free days read Free", () => {
  const week = {
    ...weekWith([]),
    businessDays: [15, 16, 17, 19].map(march),
    closedDays: [{ id: "show", from: march(18), to: march(18), name: "Show Day" }],
  };
  const leave = [{ id: "away", userId: "ana", from: march(18), to: march(23) }];
  const { bars, words } = anaIn(week, { leave, freeDays: [TODAY] });
  expect(words).toEqual(["No jobs", "No jobs", "Free", "Closed: Show Day", "On leave", "No jobs", "No jobs"]);
  expect(bars).toEqual([["leave", 0, 4, 1]]);
});

test("a week that was fetched yesterday no longer offers yesterday", () => {
  expect(anaIn(weekWith([]), {}, march(18)).words.slice(2, 4)).toEqual(["No jobs", "Free"]);
});

test("someone on an overdue job is drawn on it today, and it is named on their later days", () => {
  const late = job(1, 10, 12, { status: "in_progress" });
  const row = { overdueJobIds: [late.id], freeDays: [march(18)] };
  const week = { ...weekWith([]), overdue: [late] };
  expect(anaIn(week, row).words.slice(2, 4)).toEqual(["J-0001 Footpath, Overdue", "Free"]);
  expect(dayNotes({ ...week, rows: [{ ...week.rows[0]!, ...row }] }, march(18), TODAY)).toEqual([
    "Free: Ana (still on J-0001)",
  ]);
});

test("people who share jobs are side by side, and are offered as a crew", () => {
  const week = weekWith([
    job(1, 15, 17, { assigneeIds: ["cal", "ana"] }),
    job(2, 18, 18, { assigneeIds: ["cal", "ana"] }),
    job(3, 19, 19, { assigneeIds: ["ben", "ana"] }),
  ]);
  expect(layOutWeek(week, TODAY).map(({ name }) => name)).toEqual(["Ana", "Cal", "Ben"]);
  expect(usualCrews(week)).toEqual([
    ["ana", "cal"],
    ["ana", "ben"],
  ]);
});
