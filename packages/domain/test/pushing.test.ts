import { expect, it } from "vitest";

import { endJobOn, loseDays, moveJob, pushLater, workingDays } from "../src/index.js";
import { closed, dates, jan, plannedJob, WEEKDAYS } from "./support/planned-job.js";

const job = (ref, first, last, crew, fields = {}) =>
  plannedJob(`01-${first} 07:00`, `01-${last} 15:00`, { ref, assigneeIds: [...crew], ...fields });

/** The first job is changed. Gives the working days of each job that is pushed, or null where it had to stay. */
function pushed(jobs, retiming, { unticked = [], calendar = WEEKDAYS } = {}) {
  const candidates = jobs.map((before, at) => ({
    before,
    after: at === 0 ? { ...before, ...retiming } : before,
    mustStay: at === 0 || unticked.includes(before.ref),
  }));
  return Object.fromEntries(
    [...pushLater(candidates, calendar)].map(([{ before }, move]) => [
      before.ref,
      move && dates(workingDays(move, calendar)),
    ]),
  );
}

const WEEK = [
  job("J1", 11, 12, "AB", { status: "in_progress" }),
  job("J2", 13, 13, "A"),
  job("J3", 14, 14, "AC"),
  job("J4", 15, 15, "C"),
  job("J5", 20, 20, "C"),
];
const WET_TUESDAY = loseDays(WEEK[0], [jan(12)], WEEKDAYS);

it("keeps each person's jobs in order after rain, and lets slack absorb the delay", () => {
  expect(WET_TUESDAY.lastDay).toBe(jan(13));
  expect(pushed(WEEK, WET_TUESDAY)).toEqual({ J2: [14], J3: [15], J4: [18] });
});

it("stops at an unticked job", () => {
  expect(pushed(WEEK, WET_TUESDAY, { unticked: ["J3"] })).toEqual({ J2: [14], J3: null });
});

it("pushes no job in progress, and none that clashed before", () => {
  const jobs = [WEEK[0], job("started", 13, 13, "A", { status: "in_progress" }), job("clashed", 12, 13, "B")];
  expect(pushed(jobs, WET_TUESDAY)).toEqual({});
});

it("steps over closed days", () => {
  const calendar = closed(jan(26));
  const jobs = [job("J1", 22, 22, "A"), job("J2", 25, 25, "A")];
  expect(pushed(jobs, endJobOn(jobs[0], jan(25), calendar), { calendar })).toEqual({ J2: [27] });
});

it("pushes a job that a later one is moved on top of, but not one that is under way by then", () => {
  const jobs = [job("moved", 20, 21, "AB"), job("same day", 13, 13, "A"), job("earlier", 12, 13, "B")];
  expect(pushed(jobs, moveJob(jobs[0], jan(13), WEEKDAYS))).toEqual({ "same day": [15] });
});

it("lets an afternoon job share a day with a morning's end", () => {
  const jobs = [
    plannedJob("01-11 07:00", "01-11 11:00"),
    plannedJob("01-12 12:00", "01-12 15:00", { ref: "afternoon" }),
  ];
  expect(pushed(jobs, endJobOn(jobs[0], jan(13), WEEKDAYS))).toEqual({ afternoon: [13] });
});
