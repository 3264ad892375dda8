import { companies, jobs } from "@concrete/database";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { csvOf, importForm } from "./import/files.js";
import { at, days, enterJob, readCsv } from "./support/job-book.js";
import { photoForm } from "./support/scene.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("02-02 08:00") });

const JANUARY = "from=2027-01-01&to=2027-01-31";
const CLEAN = ["before", "finish"] as const;
const CRACKED = [...CLEAN, "defect"] as const;

async function signOff(owner, { day = "01-12", checklist = {}, ...entry } = {}) {
  const job = await enterJob(owner, { ...days(day), status: "in_progress", stages: CLEAN, ...entry });
  await owner.post(`/jobs/${job.id}/sign-off`, { checklist, signedAt: at(`${day} 15:00`) });
  return job;
}

const review = (who, job, body, headers?) => who.post(`/jobs/${job.id}/review`, body, headers);
const tryReview = (who, job, body) => who.send("POST", `/jobs/${job.id}/review`, body);
const sheet = (who, id) => who.get(`/jobs/${id}`);
const drafts = async (owner) => (await owner.get("/jobs?status=draft")).items;
const qaOf = async (owner) => (await owner.get(`/reports?${JANUARY}`)).qa;
const toReview = async (owner) =>
  (await owner.get("/attention")).items.filter(({ kind }) => kind === "to_review").map(({ ref }) => ref);

/** Two to a page, so that the order holds across pages too. */
async function refs(owner, qa) {
  const found = [];
  let page;
  do {
    page = await owner.get(`/reports/jobs?${JANUARY}&qa=${qa}&limit=2&cursor=${page?.nextCursor ?? ""}`);
    found.push(...page.items.map(({ ref }) => ref));
  } while (page.nextCursor);
  expect(page.sum.count).toBe(found.length);
  return found;
}

describe("concerns", () => {
  it("counts them and the reviews, opens exactly those jobs, and writes both in the jobs file", async () => {
    const owner = await api.newOwner();
    await signOff(owner, { day: "01-11", checklist: { "Joints done": true } });
    const passed = await signOff(owner);
    await signOff(owner, { day: "01-13", stages: [...CRACKED, "defect"] });
    await signOff(owner, { day: "01-14", checklist: { "Joints done": false } });
    const failed = await signOff(owner, { day: "01-15", stages: CRACKED });
    await signOff(owner, { day: "01-18" });
    await enterJob(owner, { ...days("01-19"), status: "in_progress", stages: CRACKED });
    await review(owner, passed, { outcome: "passed" });
    await review(owner, failed, { outcome: "rework" });

    expect(await qaOf(owner)).toMatchObject({ jobs: 6, concerns: 3, reviewed: 2 });
    expect(await refs(owner, "concerns")).toEqual(["J-0003", "J-0004", "J-0005"]);
    expect(await refs(owner, "reviewed")).toEqual(["J-0002", "J-0005"]);
    expect(await refs(owner, "unreviewed")).toEqual(["J-0003", "J-0004", "J-0001", "J-0006"]);
    const rows = await readCsv(owner, `/reports/jobs.csv?${JANUARY}`);
    expect(Object.keys(rows[0]).slice(-2)).toEqual(["Defect photos", "Review"]);
    expect(rows.map((row) => `${row["Defect photos"]} ${row.Review}`.trim())).toEqual([
      "0",
      "0 passed",
      "2",
      "0",
      "1 rework",
      "0",
      "1",
    ]);
  });

  it("needs attention for 30 days after sign-off, until it is reviewed", async () => {
    const owner = await api.newOwner();
    await signOff(owner, { day: "01-02", stages: CRACKED });
    const recent = await signOff(owner, { day: "01-03", stages: CRACKED });
    await signOff(owner);
    expect((await owner.get("/attention")).items).toMatchObject([
      {
        kind: "to_review",
        jobId: recent.id,
        concerns: { defectCount: 1, untickedCount: 0 },
        signedDay: "2027-01-03",
      },
    ]);
    await review(owner, recent, { outcome: "passed" });
    expect(await toReview(owner)).toEqual([]);
  });

  it("asks for another review when a late defect photo arrives after a pass, and refuses a pass that did not see it", async () => {
    const owner = await api.newOwner();
    const job = await signOff(owner);
    await review(owner, job, { outcome: "passed" });
    const sendLate = async (stage) =>
      owner.post(`/jobs/${job.id}/photos`, await photoForm({ stage, takenAt: at("01-12 14:00") }));
    await sendLate("pour");
    expect(await qaOf(owner)).toMatchObject({ concerns: 0, reviewed: 1 });
    await sendLate("defect");
    expect(await qaOf(owner)).toMatchObject({ concerns: 1, reviewed: 0 });
    expect(await toReview(owner)).toEqual([job.ref]);

    const unseen = await tryReview(owner, job, { outcome: "passed", seenDefectCount: 0 });
    expect([unseen.status, unseen.body.message]).toEqual([409, expect.stringContaining("defect photo")]);
    await review(owner, job, { outcome: "passed", seenDefectCount: 1 });
    expect(await qaOf(owner)).toMatchObject({ concerns: 1, reviewed: 1 });
    expect((await sheet(owner, job.id)).reviews).toHaveLength(2);
  });

  it("finds them in jobs that an earlier release stored", async () => {
    const owner = await api.newOwner();
    const { id } = await signOff(owner, { stages: CRACKED });
    await api.db.update(jobs).set({ hasConcern: false, defectCount: 0 }).where(eq(jobs.id, id));
    await api.db.update(companies).set({ figuresVersion: 3 }).where(eq(companies.id, owner.company.id));
    await api.restart();
    expect(await qaOf(owner)).toMatchObject({ concerns: 1 });
  });
});

describe("a review", () => {
  it("records who, when and the note, once, and leaves the job as it was signed off", async () => {
    const owner = await api.newOwner();
    const job = await signOff(owner);
    const before = await sheet(owner, job.id);
    expect(await review(owner, job, { outcome: "passed", note: " Tidy " })).toEqual({
      outcome: "passed",
      reworkJobId: null,
      reworkRef: null,
    });
    await review(owner, job, { outcome: "passed" });
    const { reviews, ...after } = await sheet(owner, job.id);
    expect(reviews).toMatchObject([
      { outcome: "passed", note: "Tidy", reviewedBy: owner.id, reviewedAt: api.clock.now().toISOString() },
    ]);
    expect(after).toEqual(before);
  });

  it("is refused before sign-off, and with too long a note", async () => {
    const owner = await api.newOwner();
    for (const status of ["draft", "in_progress", "cancelled"] as const) {
      const job = await enterJob(owner, { ...days("01-12"), status });
      expect((await tryReview(owner, job, { outcome: "rework" })).status).toBe(409);
    }
    const long = await tryReview(owner, await signOff(owner), { outcome: "rework", note: "x".repeat(501) });
    expect([long.status, long.body.problems[0].field]).toEqual([400, "note"]);
    expect(await drafts(owner)).toHaveLength(1);
  });

  it("sends a passed job for rework months later, as a draft at $0 with its client, site and active crew", async () => {
    const owner = await api.newOwner();
    const [stays, left] = [await api.newCrew(owner), await api.newCrew(owner)];
    const site = {
      client: "Ōtaki",
      clientRef: "004512",
      address: "9 Mill Rd",
      suburb: "Picton",
      lat: -34,
      lng: 151,
    };
    const job = await signOff(owner, {
      ...site,
      quotedPrice: "900",
      notes: "Gate 1",
      assigneeIds: [left.id, stays.id],
    });
    await review(owner, job, { outcome: "passed" });
    await owner.patch(`/team/${left.id}`, { active: false });
    api.clock.set(at("04-20 08:00"));

    const manager = await api.signIn(owner.user.email);
    const { reworkJobId, reworkRef } = await review(manager, job, {
      outcome: "rework",
      note: "Bay 2 cracked",
    });
    expect(await sheet(manager, reworkJobId)).toMatchObject({
      ...site,
      ...{ ref: reworkRef, status: "draft", quotedPrice: "0.00", startAt: null, assigneeIds: [stays.id] },
      notes: "Rework of J-0001: Bay 2 cracked",
      reworkOf: { id: job.id, ref: "J-0001", status: "completed" },
    });
    expect(await sheet(manager, job.id)).toMatchObject({
      status: "completed",
      reviews: [{ outcome: "passed" }, { outcome: "rework" }],
      rework: { id: reworkJobId, ref: "J-0002", status: "draft" },
    });
  });

  it("makes one draft for a lost reply, a second tap and two managers at once, and keeps both notes", async () => {
    const owner = await api.newOwner();
    const partner = await api.newCrew(owner);
    await owner.patch(`/team/${partner.id}`, { role: "manager" });
    const job = await signOff(owner);
    const key = { "Idempotency-Key": "first" };
    const results = await Promise.all([
      review(owner, job, { outcome: "rework", note: "Crack" }, key),
      review(owner, job, { outcome: "rework", note: "Crack" }, key),
      review(partner, job, { outcome: "rework", note: "Ponding" }),
    ]);
    results.push(await review(owner, job, { outcome: "rework" }));
    const [draft, ...others] = await drafts(owner);
    expect([others, results.map(({ reworkJobId }) => reworkJobId)]).toEqual([[], Array(4).fill(draft.id)]);
    expect((await sheet(owner, job.id)).reviews.map(({ note }) => note).sort()).toEqual(["Crack", "Ponding"]);
    const pass = await tryReview(partner, job, { outcome: "passed" });
    expect([pass.status, pass.body.message]).toEqual([409, expect.stringContaining(draft.ref)]);
  });

  it("can be decided again once the rework is deleted or cancelled", async () => {
    const owner = await api.newOwner();
    const job = await signOff(owner);
    const first = await review(owner, job, { outcome: "rework" });
    await owner.delete(`/jobs/${first.reworkJobId}`);
    expect(await sheet(owner, job.id)).not.toHaveProperty("rework");
    const second = await review(owner, job, { outcome: "rework" });
    expect(second.reworkRef).toBe("J-0003");
    await owner.post(`/jobs/${second.reworkJobId}/cancel`);
    expect(await review(owner, job, { outcome: "passed" })).toMatchObject({ reworkJobId: null });
    expect(await owner.get(`/reports/jobs?${JANUARY}`)).toMatchObject({
      items: [{ reviewOutcome: "passed" }],
    });
  });

  it("is hidden from crew, who get a link only to a job that they may open", async () => {
    const owner = await api.newOwner();
    const [old, both, fresh] = [await api.newCrew(owner), await api.newCrew(owner), await api.newCrew(owner)];
    const job = await signOff(owner, { assigneeIds: [old.id, both.id] });
    const before = await sheet(old, job.id);
    const { reworkJobId } = await review(owner, job, { outcome: "rework", note: "Poor finish" });
    expect(await sheet(both, job.id)).toEqual(before);

    await owner.patch(`/jobs/${reworkJobId}`, { ...days("02-08"), assigneeIds: [both.id, fresh.id] });
    await owner.post(`/jobs/${reworkJobId}/schedule`);
    expect(await sheet(old, job.id)).toEqual(before);
    expect(await sheet(both, job.id)).toEqual({
      ...before,
      rework: { id: reworkJobId, ref: "J-0002", status: "scheduled" },
    });
    expect(await sheet(both, reworkJobId)).toMatchObject({ reworkOf: { id: job.id } });
    expect(await sheet(fresh, reworkJobId)).not.toHaveProperty("reworkOf");
  });
});

it("imports a new site under a client ref that a rework draft shares", async () => {
  const owner = await api.newOwner();
  const first = { client: "Shire", clientRef: "WO-7", jobType: "Footpath", address: "1 King St" };
  await review(owner, await signOff(owner, { ...first, quotedPrice: "100" }), { outcome: "rework" });
  const file = csvOf([
    ["Client", "Client ref", "Job type", "Address", "Price"],
    ["Shire", "WO-7", "Footpath", "1 King St", "100"],
    ["Shire", "WO-7", "Footpath", "9 Queen St", "250"],
  ]);
  const send = () => owner.post("/jobs/import", importForm(file));

  expect(await send()).toMatchObject({ created: 1, skipped: 1, totalValue: "250.00" });
  expect(await send()).toMatchObject({ created: 0, skipped: 2 });
});
