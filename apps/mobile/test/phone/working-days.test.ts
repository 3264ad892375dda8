import type { JobSheet } from "@concrete/domain";

import { signedInAs } from "../offline/fixtures";
import { killAndRelaunch, loseSignal, runPhone, shows, signIn } from "../support/phone";
import { JOB, openJob } from "./site";

runPhone();

/** Monday 22 to Tuesday 30 March, in Sydney. */
const LONG_JOB = { ...JOB, startAt: "2027-03-21T20:00:00.000Z", endAt: "2027-03-30T04:00:00.000Z" };
const SIGNED_IN = signedInAs("crew");

async function openWithNoSignal(job: Partial<JobSheet>, company: object): Promise<void> {
  await signIn("crew", job as JobSheet, {
    "POST /auth/login": { ...SIGNED_IN, company },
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
  const { skippedDays, extraDays, ...job } = LONG_JOB;
  const { workWeek, closedDays, ...company } = SIGNED_IN.company;
  await openWithNoSignal(job, company);
  expect([shows("When"), shows("Working days")]).toEqual([true, false]);
});
