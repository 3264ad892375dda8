import { companies, jobs, photos, signOffs } from "@concrete/database";
import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { START_TIME, useTestApi } from "../support/test-api.js";
import { photoForm, sheetOf, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);
const ARRIVAL = START_TIME;
const onDay = (day) => ({ startAt: `${day}T00:00:00Z`, endAt: `${day}T05:00:00Z` });

it.each([
  ["in 2010", "2027-01-14", "2010-03-01T00:00:00.000Z", false],
  ["in the year 1", "2027-01-14", "0001-01-01T00:00:00.000Z", false],
  ["7 days before the start", "2027-01-14", "2027-01-07T00:00:00.000Z", true],
  ["a moment earlier than that", "2027-01-14", "2027-01-06T23:59:59.999Z", false],
  ["on the day of an old job", "2019-05-01", "2019-05-01T04:00:00.000Z", true],
])("judges a sign-off %s", async (_, day, signedAt, believed) => {
  const signOff = await firm.finish(await firm.started(onDay(day)), { signedAt });
  expect(signOff.signedAt).toBe(believed ? signedAt : ARRIVAL);
});

it("believes a sign-off long before the start, if the job existed by then", async () => {
  const job = await firm.started(onDay("2027-06-01"));
  api.clock.set("2027-01-20T00:00:00Z");
  const signedAt = "2027-01-12T00:00:00.000Z";
  expect((await firm.finish(job, { signedAt })).signedAt).toBe(signedAt);
});

it.each([
  ["2000-01-01T00:00:00.000Z", "2000-01-01T00:00:00.000Z"],
  ["1970-01-01T00:00:00.000Z", ARRIVAL],
  ["-000001-11-30T00:00:00.000Z", ARRIVAL],
  ["9999-01-01T00:00:00.000Z", ARRIVAL],
])("dates a photo taken at %s as %s", async (takenAt, expected) => {
  const job = await firm.started();
  expect((await firm.cam.post(`/jobs/${job.id}/photos`, photoForm({ takenAt }))).takenAt).toBe(expected);
});

it("brings back into this month's report a job that an earlier version signed off in 2010", async () => {
  const job = await firm.started({ client: "Wrong Clock" });
  await firm.finish(job);
  const old = await firm.started(onDay("2019-05-01"));
  const oldSignOff = await firm.finish(old, { signedAt: "2019-04-30T04:00:00Z" });
  await api.db
    .update(signOffs)
    .set({ signedAt: new Date("2010-03-01") })
    .where(eq(signOffs.jobId, job.id));
  await api.db
    .update(photos)
    .set({ takenAt: new Date(0) })
    .where(eq(photos.jobId, job.id));
  await api.db.update(jobs).set({ reportDay: "2010-03-01" }).where(eq(jobs.id, job.id));
  await api.db.update(companies).set({ figuresVersion: 2 });
  api.clock.set("2027-02-20T00:00:00Z");
  await api.restart();

  const report = await firm.owner.get("/reports?from=2027-01-11&to=2027-01-11&client=Wrong Clock");
  expect(report.totals.completedCount).toBe(1);
  const sheet = await sheetOf(firm.owner, job);
  expect([sheet.signOff.signedAt, ...sheet.photos.map(({ takenAt }) => takenAt)]).toEqual([
    ARRIVAL,
    ARRIVAL,
    ARRIVAL,
  ]);
  expect((await sheetOf(firm.owner, old)).signOff).toEqual(oldSignOff);
});
