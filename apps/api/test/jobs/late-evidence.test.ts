import { jobs } from "@concrete/database";
import { describe, expect, it } from "vitest";
import { useTestApi } from "../support/test-api.js";
import { addPhoto, photoForm, sheetOf, SLAB, textsAbout, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);
const HOUR = 3_600_000;

/** Answers with the time an hour before the clock's new one. */
function anHourPasses() {
  const before = api.clock.now().toISOString();
  api.clock.advance(HOUR);
  return before;
}

const sendPhoto = (who, job, fields, headers) =>
  who.send("POST", `/jobs/${job.id}/photos`, photoForm({ stage: "pour", ...fields }), headers);
const sendSlab = (who, job, fields) =>
  who.send("POST", `/jobs/${job.id}/measurements`, { ...SLAB, ...fields });
const lateAlerts = async (job) =>
  (await textsAbout(firm.owner, job)).filter((text) => text.startsWith("Late"));
const removeDee = (job) => firm.owner.patch(`/jobs/${job.id}`, { assigneeIds: [firm.cam.id] });

const SHUT_OUTS = {
  "a sign-off": { shutOut: (job) => firm.finish(job), refusal: 409 },
  "a cancellation": { shutOut: (job) => firm.owner.post(`/jobs/${job.id}/cancel`), refusal: 409 },
  "a removal in the editor": { shutOut: removeDee, refusal: 404 },
  "a swap in Schedule": {
    shutOut: (job) =>
      firm.owner.post("/schedule/changes", {
        changes: [{ jobId: job.id, swap: { from: firm.dee.id, to: firm.idle.id } }],
      }),
    refusal: 404,
  },
};

describe.each(Object.entries(SHUT_OUTS))("after %s", (_, { shutOut, refusal }) => {
  async function shutOutJob() {
    const job = await firm.started();
    const savedAt = anHourPasses();
    await shutOut(job);
    anHourPasses();
    return { job, savedAt };
  }

  it("takes what was saved before it, marks it late and tells the managers", async () => {
    const { job, savedAt } = await shutOutJob();
    const key = { "idempotency-key": job.id };
    const photo = await sendPhoto(firm.dee, job, { takenAt: savedAt }, key);
    const slab = await sendSlab(firm.dee, job, { savedAt });
    expect([photo.status, photo.body.late, slab.status, slab.body.late]).toEqual([201, true, 201, true]);
    expect((await sendPhoto(firm.dee, job, { takenAt: savedAt }, key)).body).toEqual(photo.body);
    const second = await sendPhoto(firm.dee, job, { savedAt });

    const sheet = await sheetOf(firm.owner, job);
    expect(sheet.photos.filter(({ late }) => late)).toEqual([photo.body, second.body]);
    expect(sheet.measurements).toEqual([slab.body]);
    expect(await lateAlerts(job)).toEqual([
      expect.stringMatching(/^Late photo on J-\d+ Footpath, Newtown: it arrived from Dee after/),
      expect.stringMatching(/^Late measurement on/),
    ]);
  });

  it("refuses what was saved after it, and any edit or delete", async () => {
    const { job, savedAt } = await shutOutJob();
    const afterwards = anHourPasses();
    const path = `/jobs/${job.id}/measurements/${(await sendSlab(firm.dee, job, { savedAt })).body.id}`;
    const answers = [
      await sendPhoto(firm.dee, job, { takenAt: afterwards }),
      await sendPhoto(firm.dee, job, { takenAt: savedAt, savedAt: afterwards }),
      await sendSlab(firm.dee, job, { savedAt: afterwards }),
      await sendSlab(firm.dee, job, {}),
      await firm.dee.send("PATCH", path, { changes: { lengthM: 1 } }),
      await firm.dee.send("DELETE", path),
    ];
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => refusal));
  });

  it("waits 30 days, and a later edit of the notes does not add to them", async () => {
    const { job, savedAt } = await shutOutJob();
    api.clock.advance(30 * 24 * HOUR - 2 * HOUR);
    await firm.owner.patch(`/jobs/${job.id}`, { notes: "Invoiced" });
    expect((await sendSlab(firm.dee, job, { savedAt })).status).toBe(201);
    api.clock.advance(2 * HOUR);
    expect((await sendSlab(firm.dee, job, { savedAt })).status).toBe(refusal);
    expect((await sendPhoto(firm.dee, job, { savedAt })).status).toBe(refusal);
  });
});

it("counts a late photo for QA, and a measurement only if it arrived before sign-off", async () => {
  const job = await firm.started({ client: "Late Homes" });
  await addPhoto(firm.cam, job, "boxing");
  const savedAt = anHourPasses();
  await removeDee(job);
  expect((await sendSlab(firm.dee, job, { savedAt })).body).toMatchObject({ late: true, uncounted: false });
  await firm.finish(job);
  expect((await sendSlab(firm.cam, job, { savedAt })).body).toMatchObject({ late: true, uncounted: true });
  await sendPhoto(firm.dee, job, { savedAt });
  const { totals, qa } = await firm.owner.get("/reports?client=Late Homes");
  expect([totals.pouredM3, qa.jobs, qa.covered]).toEqual([3, 1, 1]);
});

it("shows a removed worker nothing of the job, not even their own late photo", async () => {
  const job = await firm.started();
  const savedAt = anHourPasses();
  await removeDee(job);
  const { status, body } = await sendPhoto(firm.dee, job, { savedAt });
  expect(status).toBe(201);
  expect((await firm.dee.send("GET", `/jobs/${job.id}`)).status).toBe(404);
  expect((await firm.dee.send("GET", `/jobs/${job.id}/photos/${body.id}/file`)).status).toBe(404);
});

it("takes nothing from someone who never saw the job", async () => {
  const job = await firm.draft();
  const savedAt = anHourPasses();
  expect((await sendSlab(firm.dee, job, { savedAt })).status).toBe(404);
  await removeDee(job);
  await firm.owner.post(`/jobs/${job.id}/schedule`);
  for (const who of [firm.dee, firm.idle, await api.newOwner()]) {
    expect((await sendSlab(who, job, { savedAt })).status).toBe(404);
    expect((await sendPhoto(who, job, { savedAt })).status).toBe(404);
  }
});

it("dates a removal that the job does not record by the alert that it sent", async () => {
  const job = await firm.started();
  const savedAt = anHourPasses();
  await removeDee(job);
  await api.db.update(jobs).set({ leftCrewAt: {} });
  expect((await sendSlab(firm.dee, job, { savedAt: anHourPasses() })).status).toBe(404);
  expect((await sendSlab(firm.dee, job, { savedAt })).body.late).toBe(true);
});

it("marks nothing that arrives in time", async () => {
  const job = await firm.started();
  const savedAt = anHourPasses();
  expect((await sendSlab(firm.dee, job, { savedAt })).body.late).toBe(false);
  expect((await sendPhoto(firm.dee, job, { savedAt })).body.late).toBe(false);
  expect(await lateAlerts(job)).toEqual([]);
});
