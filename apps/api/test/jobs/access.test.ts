import type { Job, MaterialOrder, Measurement, Page, Task } from "@concrete/domain";
import { describe, expect, it } from "vitest";
import type { Client } from "../support/client.js";
import { useTestApi } from "../support/test-api.js";
import { addPhoto, FOOTPATH, photoForm, sheetOf, SLAB, TRUCK, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

type Call = [method: string, path: string, body?: unknown];

/** Fills a job, and gives a well-formed call to each of its routes. */
async function routesOf(job: Job): Promise<Record<"reads" | "crewWrites" | "managerWrites", Call[]>> {
  const { owner, cam } = firm;
  const at = `/jobs/${job.id}`;
  const newTask = { title: "Box up", assigneeId: cam.id, done: true };
  const task = `${at}/tasks/${(await owner.post<Task>(`${at}/tasks`, newTask)).id}`;
  const part = `${at}/measurements/${(await owner.post<Measurement>(`${at}/measurements`, SLAB)).id}`;
  const order = `${at}/materials/${(await owner.post<MaterialOrder>(`${at}/materials`, TRUCK)).id}`;
  const photo = `${at}/photos/${(await addPhoto(owner, job)).id}`;
  return {
    reads: [
      ["GET", at],
      ["GET", `${photo}/file`],
      ["GET", `${photo}/file?size=thumb`],
    ],
    crewWrites: [
      ["POST", `${at}/start`],
      ["POST", `${at}/sign-off`, { checklist: {} }],
      ["POST", `${at}/tasks`, newTask],
      ["PATCH", task, { changes: { done: false } }],
      ["DELETE", task],
      ["POST", `${at}/measurements`, SLAB],
      ["PATCH", part, { changes: { lengthM: 4 } }],
      ["DELETE", part],
      ["POST", `${at}/photos`, photoForm()],
      ["PATCH", photo, { changes: { stage: "defect" } }],
      ["DELETE", photo],
    ],
    managerWrites: [
      ["PATCH", at, { changes: { notes: "Gate code 4", client: "Other" } }],
      ["DELETE", at],
      ["POST", `${at}/schedule`],
      ["POST", `${at}/photo-request`],
      ["POST", `${at}/materials`, TRUCK],
      ["PATCH", order, { changes: { status: "confirmed", quantity: 4 } }],
      ["DELETE", order],
    ],
  };
}

async function expectRefused(who: Client, job: Job, calls: Call[], status: number): Promise<void> {
  const before = await sheetOf(firm.owner, job);
  for (const call of calls) expect((await who.send(...call)).status, `${call[0]} ${call[1]}`).toBe(status);
  expect(await sheetOf(firm.owner, job)).toEqual(before);
}

async function listedIds(who: Client): Promise<string[]> {
  return (await who.get<Page<Job>>("/jobs?limit=200")).items.map((job) => job.id);
}

describe("who sees a job", () => {
  it("hides every route from another company, and from nobody signed in", async () => {
    const [job, stranger] = [await firm.started(), await api.newOwner()];
    const calls: Call[] = [...Object.values(await routesOf(job)).flat(), ["POST", `/jobs/${job.id}/cancel`]];
    await expectRefused(stranger, job, calls, 404);
    await expectRefused(api.nobody, job, calls, 401);
    expect(await listedIds(stranger)).toEqual([]);
    expect((await stranger.send("POST", "/jobs", { ...FOOTPATH, assigneeIds: [firm.cam.id] })).status).toBe(
      400,
    );
  });

  it("hides a job from crew who are not on it", async () => {
    const job = await firm.started();
    const { reads, crewWrites } = await routesOf(job);
    await expectRefused(firm.idle, job, [...reads, ...crewWrites], 404);
    expect(await listedIds(firm.idle)).toEqual([]);
    expect(await listedIds(firm.cam)).toContain(job.id);
  });

  it("keeps a draft hidden from its crew once it is cancelled, but not a scheduled job", async () => {
    const [draft, scheduled] = [await firm.draft(), await firm.scheduled()];
    for (const job of [draft, scheduled]) await firm.owner.post(`/jobs/${job.id}/cancel`);
    expect((await firm.cam.send("GET", `/jobs/${draft.id}`)).status).toBe(404);
    expect((await firm.cam.send("GET", `/jobs/${scheduled.id}`)).status).toBe(200);
  });

  it("hides a draft from its own crew", async () => {
    const job = await firm.draft();
    const { reads, crewWrites } = await routesOf(job);
    await expectRefused(firm.cam, job, [...reads, ...crewWrites], 404);
    expect(await listedIds(firm.cam)).not.toContain(job.id);
  });

  it("does not reach one job's records through another job", async () => {
    const [hidden, own] = [await firm.draft(), await firm.started()];
    const { reads, crewWrites } = await routesOf(hidden);
    const calls = [...reads.slice(1), ...crewWrites.filter(([method]) => method !== "POST")];
    const crossed = calls.map(([method, path, body]): Call => [
      method,
      path.replace(hidden.id, own.id),
      body,
    ]);
    await expectRefused(firm.cam, hidden, crossed, 404);
  });

  it("never sends crew a price", async () => {
    const job = await firm.scheduled({ quotedPrice: "98765.43" });
    const calls: Call[] = [
      ["GET", "/jobs"],
      ["GET", `/jobs/${job.id}`],
      ["POST", `/jobs/${job.id}/start`],
      ["GET", "/alerts"],
    ];
    for (const call of calls) {
      const text = (await firm.cam.send(...call)).bytes.toString();
      expect(text).toContain(job.id);
      expect(text).not.toMatch(/price|98765\.43|9876543/i);
    }
  });
});

describe("who may write", () => {
  it("keeps the managers' routes from crew", async () => {
    const job = await firm.started();
    const others: Call[] = [
      ["POST", "/jobs", FOOTPATH],
      ["POST", `/jobs/${job.id}/cancel`],
      ["GET", "/suggestions"],
    ];
    await expectRefused(firm.cam, job, [...(await routesOf(job)).managerWrites, ...others], 403);
  });

  it.each(["completed", "cancelled"])("takes only a manager's notes on a %s job", async (status) => {
    const job = await firm.started();
    const { crewWrites, managerWrites } = await routesOf(job);
    await (status === "completed" ? firm.finish(job) : firm.owner.post(`/jobs/${job.id}/cancel`));
    await expectRefused(firm.cam, job, crewWrites, 409);
    await expectRefused(firm.owner, job, [...crewWrites, ...managerWrites], 409);
    expect(await firm.owner.patch(`/jobs/${job.id}`, { notes: "Invoiced" })).toMatchObject({
      status,
      notes: "Invoiced",
    });
  });
});
