import { randomUUID } from "node:crypto";
import type { Job, Page, Patched, SignOff, Suggestions, Task } from "@concrete/domain";
import { describe, expect, it } from "vitest";
import { START_TIME, useTestApi } from "../support/test-api.js";
import { addPhoto, FOOTPATH, sheetOf, storedPictures, TRUCK, useFirm, verdict } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);
const BARE = { jobType: "Kerb ramp", client: "Ōtaki", address: "2 Mill Rd" };

describe("creating a job", () => {
  it("makes a draft with defaults, and keeps text as typed inside its ends", async () => {
    const owner = await api.newOwner();
    const job = await owner.post<Job>("/jobs", { ...BARE, jobType: " =1+1  <b> " });
    expect(job).toMatchObject({ ref: "J-0001", status: "draft", jobType: "=1+1  <b>", quotedPrice: "0.00" });
    expect(job).toMatchObject({ startAt: null, endAt: null, assigneeIds: [], createdBy: owner.id });
    expect(await sheetOf(owner, job)).toEqual({
      ...job,
      tasks: [],
      measurements: [],
      photos: [],
      materials: [],
      signOff: null,
    });
  });

  it("ends a job with no end at the end of its start day, in the company's zone", async () => {
    const job = await firm.draft({ endAt: undefined });
    expect(job.endAt).toBe("2027-01-14T13:00:00.000Z");
  });

  it("gives parallel jobs their own refs, and never gives one again", async () => {
    const owner = await api.newOwner();
    const made = await Promise.all([1, 2, 3, 4].map(() => owner.post<Job>("/jobs", BARE)));
    expect(made.map((job) => job.ref).sort()).toEqual(["J-0001", "J-0002", "J-0003", "J-0004"]);
    for (const job of made) await owner.delete(`/jobs/${job.id}`);
    expect((await owner.post<Job>("/jobs", BARE)).ref).toBe("J-0005");
  });

  it("keeps the largest price to the cent", async () => {
    const job = await firm.draft({ quotedPrice: "999999999.99" });
    expect((await sheetOf(firm.owner, job)).quotedPrice).toBe("999999999.99");
  });

  it.each([
    ["client", { client: "  " }],
    ["address", { address: "x".repeat(501) }],
    ["notes", { notes: "x".repeat(10_001) }],
    ["quotedPrice", { quotedPrice: "-1" }],
    ["quotedPrice", { quotedPrice: "1000000000" }],
    ["quotedPrice", { quotedPrice: "0.001" }],
    ["endAt", { endAt: "2027-01-13T07:00:00+11:00" }],
    ["endAt", { endAt: "2030-01-13T07:00:00+11:00" }],
    ["endAt", { startAt: undefined }],
    ["startAt", { startAt: "1999-01-13T07:00:00Z" }],
    ["lng", { lat: -33.9 }],
    ["assigneeIds", { assigneeIds: [randomUUID()] }],
    ["status", { status: "completed" }],
  ])("names %s when it is wrong (case %#)", async (field, wrong) => {
    expect(verdict(await firm.owner.send("POST", "/jobs", { ...FOOTPATH, ...wrong }))).toEqual([400, field]);
  });
});

describe("editing a job", () => {
  it("checks the merged job, not only the changes", async () => {
    const job = await firm.draft();
    const changes = { startAt: "2027-01-20T07:00:00+11:00" };
    expect(verdict(await firm.owner.send("PATCH", `/jobs/${job.id}`, { changes }))).toEqual([400, "endAt"]);
  });

  it("clears a draft's end with its start", async () => {
    const job = await firm.draft();
    expect(await firm.owner.patch(`/jobs/${job.id}`, { startAt: null })).toMatchObject({
      startAt: null,
      endAt: null,
    });
  });

  it("keeps a start and a crew on a scheduled job", async () => {
    const job = await firm.scheduled();
    const answer = await firm.owner.send("PATCH", `/jobs/${job.id}`, {
      changes: { startAt: null, assigneeIds: [] },
    });
    expect(verdict(answer)).toEqual([409, "startAt", "assigneeIds"]);
  });

  it("lets a deactivated member stay on a crew, but not join one", async () => {
    const gone = await api.newCrew(firm.owner, "Gus");
    const job = await firm.scheduled({ assigneeIds: [gone.id] });
    await firm.owner.patch(`/team/${gone.id}`, { active: false });
    const assigneeIds = [gone.id, firm.cam.id];
    expect(await firm.owner.patch(`/jobs/${job.id}`, { assigneeIds })).toMatchObject({ assigneeIds });
    await expect(firm.draft({ assigneeIds })).rejects.toThrow("Gus is deactivated");
  });

  it("hands undone tasks to the person who replaces their assignee", async () => {
    const { owner, cam, dee, idle } = firm;
    const job = await firm.scheduled();
    await owner.post(`/jobs/${job.id}/tasks`, { title: "Box up", assigneeId: cam.id, done: true });
    await owner.post(`/jobs/${job.id}/tasks`, { title: "Cut joints", assigneeId: cam.id });
    const saved = await owner.patch<Patched<Job>>(`/jobs/${job.id}`, { assigneeIds: [dee.id, idle.id] });
    expect(saved.openTaskAssigneeIds).toEqual([idle.id]);
    expect((await sheetOf(owner, job)).tasks.map((task) => task.assigneeId)).toEqual([cam.id, idle.id]);
  });

  it("deletes a draft with its files, and no other job", async () => {
    const before = await storedPictures(api);
    const [draft, scheduled] = [await firm.draft(), await firm.scheduled()];
    await addPhoto(firm.owner, draft);
    expect((await firm.owner.send("DELETE", `/jobs/${draft.id}`)).status).toBe(204);
    expect((await firm.owner.send("GET", `/jobs/${draft.id}`)).status).toBe(404);
    expect(await storedPictures(api)).toEqual(before);
    expect((await firm.owner.send("DELETE", `/jobs/${scheduled.id}`)).status).toBe(409);
  });
});

describe("status", () => {
  it("keeps a draft that has no crew or start, and says which is missing", async () => {
    const job = await firm.owner.post<Job>("/jobs", BARE);
    const answer = await firm.owner.send("POST", `/jobs/${job.id}/schedule`);
    expect(verdict(answer)).toEqual([409, "startAt", "assigneeIds"]);
    expect(answer.body.message).toContain("A crew member is needed");
    expect((await sheetOf(firm.owner, job)).status).toBe("draft");
  });

  it("lets two workers both tap Start", async () => {
    const job = await firm.scheduled();
    const [first, second] = await Promise.all(
      [firm.cam, firm.dee].map((who) => who.post<Job>(`/jobs/${job.id}/start`)),
    );
    expect(first?.status).toBe("in_progress");
    expect(second).toEqual(first);
  });

  it("refuses a command that the status does not allow", async () => {
    const [draft, scheduled, started] = [await firm.draft(), await firm.scheduled(), await firm.started()];
    const status = async (job: Job, command: string): Promise<number> =>
      (await firm.owner.send("POST", `/jobs/${job.id}/${command}`, {})).status;
    expect([
      await status(draft, "start"),
      await status(scheduled, "sign-off"),
      await status(started, "schedule"),
    ]).toEqual([409, 409, 409]);
    await firm.finish(started);
    expect([await status(started, "cancel"), await status(started, "sign-off")]).toEqual([409, 409]);
    expect([await status(draft, "cancel"), await status(draft, "cancel")]).toEqual([200, 200]);
  });

  it("lists all that sign-off lacks, then completes the job once it is there", async () => {
    const { cam } = firm;
    const job = await firm.started();
    const task = await cam.post<Task>(`/jobs/${job.id}/tasks`, { title: "Cut joints", assigneeId: cam.id });
    const refused = await cam.send("POST", `/jobs/${job.id}/sign-off`, { checklist: {} });
    expect(verdict(refused)).toEqual([409, "tasks", "photos", "photos"]);
    expect(refused.body.problems?.[0]?.message).toContain("Cut joints");
    expect((await sheetOf(cam, job)).status).toBe("in_progress");

    await cam.patch(`/jobs/${job.id}/tasks/${task.id}`, { done: true });
    const sent = {
      id: randomUUID(),
      checklist: { "Joints done": false },
      signedAt: "2027-01-09T00:00:00.000Z",
      lat: -33.9,
      lng: 151.2,
    };
    const signOff: SignOff = await firm.finish(job, sent);
    expect(signOff).toEqual({ ...sent, jobId: job.id, signedBy: cam.id, receivedAt: START_TIME });
    expect(await sheetOf(cam, job)).toMatchObject({ status: "completed", signOff });
  });

  it("takes a sign-off from the future as now", async () => {
    const signOff = await firm.finish(await firm.started(), { signedAt: "2031-01-01T00:00:00Z" });
    expect(signOff.signedAt).toBe(START_TIME);
  });
});

describe("lists", () => {
  it("filters by status, searches, and pages newest first", async () => {
    const owner = await api.newOwner();
    const refs = async (query: string): Promise<string[]> =>
      (await owner.get<Page<Job>>(`/jobs?${query}`)).items.map((job) => job.ref);
    await owner.post("/jobs", { ...BARE, clientRef: "PO_7" });
    await owner.post("/jobs", { ...FOOTPATH, clientRef: "POX7", assigneeIds: [owner.id] });
    const third = await owner.post<Job>("/jobs", { ...FOOTPATH, address: "100% Lane", suburb: "" });
    await owner.post(`/jobs/${third.id}/cancel`);

    expect(await refs("status=open")).toEqual(["J-0002", "J-0001"]);
    expect(await refs("status=closed")).toEqual(["J-0003"]);
    expect(await refs("status=scheduled")).toEqual([]);
    expect(await refs("mine=true")).toEqual(["J-0002"]);
    const found = { "j-0002": "J-0002", ōTAKI: "J-0001", po_7: "J-0001", "%": "J-0003", NEWT: "J-0002" };
    for (const [q, ref] of Object.entries(found))
      expect(await refs(`q=${encodeURIComponent(q)}`)).toEqual([ref]);

    const { nextCursor } = await owner.get<Page<Job>>("/jobs?limit=2");
    expect(await owner.get(`/jobs?limit=2&cursor=${nextCursor}`)).toMatchObject({
      items: [{ ref: "J-0001" }],
      nextCursor: null,
    });
  });

  it("narrows a crew member's Mine to jobs with an undone task of their own", async () => {
    const worker = await api.newCrew(firm.owner);
    const [job] = [
      await firm.scheduled({ assigneeIds: [worker.id] }),
      await firm.scheduled({ assigneeIds: [worker.id] }),
    ];
    const task = await worker.post<Task>(`/jobs/${job.id}/tasks`, { title: "Box up", assigneeId: worker.id });
    expect((await worker.get<Page<Job>>("/jobs?mine=true")).items).toMatchObject([{ id: job.id }]);
    await worker.patch(`/jobs/${job.id}/tasks/${task.id}`, { done: true });
    expect((await worker.get<Page<Job>>("/jobs?mine=true")).items).toEqual([]);
  });

  it("suggests each of the company's own clients and suppliers once, latest first", async () => {
    const owner = await api.newOwner();
    for (const [client, supplier] of [
      ["ward  2", "boral"],
      ["Ōtaki", "Holcim"],
      ["Ward 2", "Boral"],
    ]) {
      const job = await owner.post<Job>("/jobs", { ...BARE, client });
      await owner.post(`/jobs/${job.id}/materials`, { ...TRUCK, supplier });
    }
    expect(await owner.get<Suggestions>("/suggestions")).toEqual({
      clients: ["Ward 2", "Ōtaki"],
      suppliers: ["Boral", "Holcim"],
    });
  });
});
