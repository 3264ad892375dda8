import type { JobSheet, Role } from "@concrete/domain";

import { signedInAs } from "../offline/fixtures";
import { killAndRelaunch, loseSignal, runPhone, shows, signIn, tap } from "../support/phone";
import { JOB, openJob } from "./site";

runPhone();

/** Monday 22 to Tuesday 30 March, in Sydney. */
const LONG_JOB = { ...JOB, startAt: "2027-03-21T20:00:00.000Z", endAt: "2027-03-30T04:00:00.000Z" };
const SIGNED_IN = signedInAs("crew");
const { skippedDays, extraDays, ...OLD_JOB } = LONG_JOB;
const { workWeek, closedDays, ...OLD_COMPANY } = SIGNED_IN.company;

async function openWithNoSignal(job: Partial<JobSheet>, company: object, role: Role = "crew"): Promise<void> {
  await signIn(role, job as JobSheet, {
    "POST /auth/login": { ...signedInAs(role), company },
    "GET /company": company,
  });
  await loseSignal();
  await killAndRelaunch();
  await openJob();
}

test("with no signal, the job sheet lists the days left by rain and by closed days", async () => {
  const closedDays = [{ id: "easter", name: "Easter", from: "2027-03-26", to: "2027-03-29" }];
  await openWithNoSignal({ ...LONG_JOB, skippedDays: ["2027-03-23"] }, { ...SIGNED_IN.company, closedDays });
  expect(shows("Mon 22 Mar, Wed 24 – Thu 25 Mar, Tue 30 Mar")).toBe(true);
});

test("a job and a company that were stored before there was a calendar still open", async () => {
  await openWithNoSignal(OLD_JOB, OLD_COMPANY);
  expect([shows("When"), shows("Working days")]).toEqual([true, false]);
});

test("so do a manager's forms for that job", async () => {
  await openWithNoSignal(OLD_JOB, OLD_COMPANY, "manager");
  await tap("Add order");
  expect(shows("Save order")).toBe(true);
  await killAndRelaunch();
  await openJob();
  await tap("Edit job");
  expect(shows(/^Save/)).toBe(true);
});
