import type { ReviewOutcome } from "@concrete/domain";

import { reviewStateOf } from "../../src/screens/review/review-state";
import { AT, sheet } from "../offline/fixtures";
import { JOB, photo, SLAB } from "../phone/site";
import { busyReport, FIXABLE, pageOf } from "../reports/sample";
import { loseSignal, pass, runPhone, shows, signIn, stretchScreen, tap, type, ui } from "../support/phone";
import type { SeenCall } from "../support/stand-in";

const STAGES = ["before", "boxing", "pour", "finish"] as const;
const SIGN_OFF = {
  id: "s",
  checklist: {},
  signedBy: "crew",
  signedAt: AT,
  receivedAt: AT,
  lat: null,
  lng: null,
};

runPhone();

/** A server with five completed jobs, which it keeps the reviews of. */
async function signInWithJobs() {
  const jobs = [1, 2, 3, 4, 5].map((n) =>
    sheet({
      id: `done${n}`,
      ref: `J-010${n}`,
      status: "completed",
      photos: STAGES.map(photo),
      measurements: [SLAB],
      signOff: { ...SIGN_OFF, jobId: `done${n}` },
    }),
  );
  const unreviewed = () => jobs.filter(({ reviews }) => !reviews);
  const jobRoutes = jobs.flatMap((job) => [
    [`GET /jobs/${job.id}`, () => job],
    [
      `POST /jobs/${job.id}/review`,
      (call: SeenCall) => {
        const body = call.body as { outcome: ReviewOutcome };
        job.reviews = [{ id: "r", note: "", reviewedBy: "manager", reviewedAt: AT, defectCount: 0, ...body }];
        return { outcome: body.outcome, reworkRef: "J-0200" };
      },
    ],
  ]);
  const server = await signIn("manager", JOB, {
    ...Object.fromEntries(jobRoutes),
    "GET /reports": (call) => ({
      ...busyReport(call),
      qa: { jobs: 5, covered: 5, fixable: 0, concerns: 0, reviewed: 5 - unreviewed().length, stages: [] },
    }),
    "GET /reports/jobs": () =>
      pageOf(unreviewed().map((job) => ({ ...FIXABLE, ...reviewStateOf(job), id: job.id, ref: job.ref }))),
  });
  const outcomes = () => jobs.map(({ reviews }) => reviews?.[0]?.outcome);
  await stretchScreen();
  await tap(/Reports/, "tab");
  await pass(1000);
  await tap("Review 5 jobs");
  await pass(1000);
  return { server, outcomes };
}

test("five clean jobs are passed in seven taps, and a second tap never passes the next one unseen", async () => {
  const { outcomes } = await signInWithJobs();
  expect(shows("4 more jobs after this one")).toBe(true);
  for (let n = 1; n <= 5; n += 1) {
    expect(shows(new RegExp(`^J-010${n} `))).toBe(true);
    await tap("Passed");
    if (n === 1) await tap("Passed");
    expect(outcomes().filter(Boolean)).toHaveLength(n);
    await pass(1000);
  }
  expect([outcomes(), shows("Nothing left to review")]).toEqual([Array(5).fill("passed"), true]);
  await tap("Done");
  expect(shows("5 of 5 reviewed")).toBe(true);
});

test("a rework note outlives a lost reply, a skipped job can be come back to, and no signal is said", async () => {
  const { server, outcomes } = await signInWithJobs();
  const route = "POST /jobs/done1/review";
  const record = server.responses[route]!;
  server.responses[route] = () => {
    throw new Error("The network connection was lost.");
  };
  await tap("Needs rework");
  await type("What needs fixing (optional)", "Bay 2 cracked");
  await tap("Make rework draft");
  expect(shows("Not confirmed")).toBe(true);
  server.responses[route] = record;
  await tap("Make rework draft");
  expect(server.callsTo(route).at(-1)?.body).toEqual({ outcome: "rework", note: "Bay 2 cracked" });
  expect([outcomes()[0], shows("J-0101 sent for rework as J-0200.")]).toEqual(["rework", true]);

  for (let n = 2; n <= 5; n += 1) await tap("Skip");
  expect(shows("4 jobs skipped")).toBe(true);
  await tap("Review skipped jobs");
  await pass(1000);
  await loseSignal();
  expect([shows(/^J-0102 /), shows("Reviewing needs a connection.")]).toEqual([true, true]);
  expect(ui().screen.queryByRole("button", { name: "Passed", disabled: true })).not.toBeNull();
});
