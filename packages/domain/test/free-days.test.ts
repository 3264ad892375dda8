import { expect, it } from "vitest";

import { findOpenings, freeDaysIn, weekOf } from "../src/index.js";
import { closed, dates, jan, plannedJob } from "./support/planned-job.js";

const commitments = (fields) => ({
  jobs: [],
  leave: [],
  today: jan(11),
  calendar: closed(jan(26)),
  ...fields,
});

it("leaves 7 of three people's 12 days in a short week, after two days' leave and a three-day job", () => {
  const freeDaysOf = freeDaysIn(
    weekOf(jan(25)),
    commitments({
      leave: [{ userId: "bob", from: jan(28), to: jan(29) }],
      jobs: [plannedJob("01-25 07:00", "01-28 15:00")],
    }),
  );
  expect(["ann", "bob", "cy"].map((id) => dates(freeDaysOf(id)))).toEqual([[29], [25, 27], [25, 27, 28, 29]]);
});

it.each([
  ["in_progress", [14, 15]],
  ["scheduled", [13, 14, 15]],
  ["completed", [13, 14, 15]],
] as const)("counts from today, which an overdue job takes only if it is in progress: %s", (status, free) => {
  const jobs = [plannedJob("01-07 07:00", "01-08 15:00", { status })];
  expect(dates(freeDaysIn(weekOf(jan(11)), commitments({ jobs, today: jan(13) }))("ann"))).toEqual(free);
});

it("finds the runs of business days on which a whole crew is free", () => {
  const busy = commitments({
    jobs: [plannedJob("01-13 07:00", "01-14 15:00")],
    leave: [{ userId: "bob", from: jan(20), to: jan(21) }],
  });
  expect(
    findOpenings({ assigneeIds: ["ann", "bob"], dayCount: 3 }, { from: jan(1), to: jan(31) }, busy, []),
  ).toEqual([
    { firstDay: jan(15), lastDay: jan(19) },
    { firstDay: jan(22), lastDay: jan(27) },
  ]);
});
