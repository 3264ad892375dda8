import { randomUUID } from "node:crypto";
import { type JobRow, jobs } from "@concrete/database";
import {
  bitsToStages,
  type Job,
  type MaterialOrder,
  type Measurement,
  type Patched,
  type Task,
} from "@concrete/domain";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { START_TIME, useTestApi } from "../support/test-api.js";
import {
  addPhoto,
  alertsAbout,
  FOOTPATH,
  photoForm,
  sheetOf,
  SLAB,
  storedPictures,
  TRUCK,
  useFirm,
  verdict,
} from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

function newKey(): Record<string, string> {
  return { "Idempotency-Key": randomUUID() };
}

async function rowOf(job: Job): Promise<JobRow | undefined> {
  return (await api.db.select().from(jobs).where(eq(jobs.id, job.id)))[0];
}

describe("repeats", () => {
  it("keeps one row and sends one alert, however many copies arrive, even after a restart", async () => {
    const [job, key] = [await firm.scheduled(), newKey()];
    const send = (): Promise<MaterialOrder> => firm.owner.post(`/jobs/${job.id}/materials`, TRUCK, key);
    const [first, ...copies] = await Promise.all([send(), send(), send()]);
    await api.restart();
    expect([...copies, await send()]).toEqual([first, first, first]);
    expect((await sheetOf(firm.owner, job)).materials).toEqual([first]);
    expect((await alertsAbout(firm.cam, job)).map((alert) => alert.kind)).toEqual(["assignment", "material"]);
  });

  it("keeps one photo and one pair of files, and still answers once the job is signed off", async () => {
    const [job, key, before] = [await firm.started(), newKey(), await storedPictures(api)];
    const send = (): Promise<unknown> => firm.dee.post(`/jobs/${job.id}/photos`, photoForm(), key);
    const [first, twin] = await Promise.all([send(), send()]);
    expect(await storedPictures(api)).toHaveLength(before.length + 2);
    await firm.finish(job);
    expect([twin, await send()]).toEqual([first, first]);
  });

  it("does not let a repeated edit undo a later one, or a repeated delete fail", async () => {
    const [job, editKey, deleteKey] = [await firm.draft(), newKey(), newKey()];
    const edit = (): Promise<unknown> =>
      firm.owner.send("PATCH", `/jobs/${job.id}`, { changes: { notes: "old" } }, editKey);
    await edit();
    await firm.owner.patch(`/jobs/${job.id}`, { notes: "new" });
    await edit();
    expect((await sheetOf(firm.owner, job)).notes).toBe("new");
    const remove = async (): Promise<number> =>
      (await firm.owner.send("DELETE", `/jobs/${job.id}`, undefined, deleteKey)).status;
    expect([await remove(), await remove()]).toEqual([204, 204]);
  });

  it("keeps a key only on success, for one user and one route", async () => {
    const [job, key] = [await firm.started(), newKey()];
    const path = `/jobs/${job.id}/measurements`;
    expect((await firm.cam.send("POST", path, { ...SLAB, depthM: 6 }, key)).status).toBe(400);
    await firm.cam.post(path, SLAB, key);
    await firm.dee.post(path, SLAB, key);
    expect((await sheetOf(firm.owner, job)).measurements.map((part) => part.createdBy)).toEqual([
      firm.cam.id,
      firm.dee.id,
    ]);
    expect((await firm.cam.send("POST", `/jobs/${job.id}/start`, undefined, key)).status).toBe(409);
  });

  it("refuses an id that any company has used", async () => {
    const [id, stranger] = [randomUUID(), await api.newOwner()];
    const job = await firm.draft({ id });
    await firm.owner.post(`/jobs/${job.id}/measurements`, { ...SLAB, id });
    expect((await stranger.send("POST", "/jobs", { ...FOOTPATH, id })).status).toBe(409);
    const theirs = await stranger.post<Job>("/jobs", FOOTPATH);
    expect(theirs.ref).toBe("J-0001");
    expect((await stranger.send("POST", `/jobs/${theirs.id}/measurements`, { ...SLAB, id })).status).toBe(
      409,
    );
  });
});

describe("edits that clash", () => {
  it("lets the last write win per field, and names who was overwritten", async () => {
    const { cam, dee } = firm;
    const job = await firm.started();
    const seen = await cam.post<Measurement>(`/jobs/${job.id}/measurements`, SLAB);
    const path = `/jobs/${job.id}/measurements/${seen.id}`;
    expect(await dee.patch(path, { lengthM: 20, label: "Dee's" }, seen.updatedAt)).toMatchObject({
      editedBy: null,
    });
    expect(await cam.patch(path, { widthM: 2 }, seen.updatedAt)).toMatchObject({
      lengthM: 20,
      widthM: 2,
      editedBy: null,
    });
    const last = await cam.patch<Patched<Measurement>>(path, { lengthM: 5, widthM: 4 }, seen.updatedAt);
    expect(last).toMatchObject({ label: "Dee's", lengthM: 5, widthM: 4, volumeM3: 2, editedBy: "Dee" });
    expect(await dee.patch(path, { lengthM: 6 }, last.updatedAt)).toMatchObject({ editedBy: null });
    expect(await cam.patch(path, { lengthM: 7 })).toMatchObject({ editedBy: null });
  });

  it("names another manager on a job's price", async () => {
    const other = await api.newCrew(firm.owner, "Max");
    await firm.owner.patch(`/team/${other.id}`, { role: "manager" });
    const job = await firm.draft();
    await other.patch(`/jobs/${job.id}`, { quotedPrice: "5" }, job.updatedAt);
    expect(await firm.owner.patch(`/jobs/${job.id}`, { notes: "Ring first" }, job.updatedAt)).toMatchObject({
      quotedPrice: "5.00",
      editedBy: null,
    });
    expect(await firm.owner.patch(`/jobs/${job.id}`, { quotedPrice: "6" }, job.updatedAt)).toMatchObject({
      quotedPrice: "6.00",
      editedBy: "Max",
    });
  });
});

describe("a job's records", () => {
  it("measures with the caller's waste, and bulks only excavation", async () => {
    const worker = await api.newCrew(firm.owner);
    await worker.patch("/me", { defaultWastePct: 0 });
    const path = `/jobs/${(await firm.started({ assigneeIds: [worker.id] })).id}/measurements`;
    expect(await firm.owner.post(path, SLAB)).toMatchObject({
      wastePct: 10,
      bulking: null,
      volumeM3: 3,
      orderM3: 3.4,
    });
    expect(await worker.post(path, SLAB)).toMatchObject({ wastePct: 0, orderM3: 3 });
    const dig = await worker.post<Measurement>(path, {
      label: "Dig",
      shape: "excavation",
      lengthM: 5,
      widthM: 1,
      depthM: 0.5,
    });
    expect(dig).toMatchObject({ bulking: 1.25, volumeM3: 3.125 });
    expect(await worker.patch(`${path}/${dig.id}`, { shape: "footing" })).toMatchObject({
      bulking: null,
      volumeM3: 2.5,
    });
    const wrong = { ...SLAB, lengthM: 0, widthM: 1.0005, depthM: 5.1, bulking: 1.2, wastePct: 31 };
    expect(verdict(await worker.send("POST", path, wrong))).toEqual([
      400,
      "lengthM",
      "widthM",
      "depthM",
      "bulking",
      "wastePct",
    ]);
  });

  it("gives tasks to the job's crew only, and stamps when they are done", async () => {
    const path = `/jobs/${(await firm.started()).id}/tasks`;
    expect(
      verdict(await firm.owner.send("POST", path, { title: "Box up", assigneeId: firm.idle.id })),
    ).toEqual([400, "assigneeId"]);
    const task = await firm.owner.post<Task>(path, { title: "Box up", assigneeId: firm.cam.id });
    expect(task).toMatchObject({ done: false, doneAt: null, dueAt: null });
    expect(await firm.dee.patch(`${path}/${task.id}`, { done: true })).toMatchObject({ doneAt: START_TIME });
    api.clock.advance(60_000);
    expect(await firm.cam.patch(`${path}/${task.id}`, { done: true })).toMatchObject({ doneAt: START_TIME });
    expect(await firm.cam.patch(`${path}/${task.id}`, { done: false })).toMatchObject({ doneAt: null });
  });

  it("refuses a past delivery time only while it is being set", async () => {
    const path = `/jobs/${(await firm.started()).id}/materials`;
    const order = await firm.owner.post<MaterialOrder>(path, TRUCK);
    expect(order).toMatchObject({ status: "ordered", isConcrete: true });
    expect(await firm.owner.post(path, { ...TRUCK, unit: "bags" })).toMatchObject({ isConcrete: false });
    api.clock.set("2027-01-15T00:00:00Z");
    expect(verdict(await firm.owner.send("POST", path, TRUCK))).toEqual([400, "deliveryAt"]);
    const changes = { deliveryAt: "2027-01-14T09:00:00+11:00" };
    expect(verdict(await firm.owner.send("PATCH", `${path}/${order.id}`, { changes }))).toEqual([
      400,
      "deliveryAt",
    ]);
    expect(
      await firm.owner.patch(`${path}/${order.id}`, { status: "delivered", deliveryAt: TRUCK.deliveryAt }),
    ).toMatchObject({ status: "delivered" });
  });
});

describe("stored figures", () => {
  it("follow every write, and count each record once", async () => {
    const { owner, cam } = firm;
    const job = await firm.started();
    const at = `/jobs/${job.id}`;
    expect(await rowOf(job)).toMatchObject({
      unmeasured: true,
      firstDay: "2027-01-14",
      reportDay: "2027-01-15",
    });
    const parts = await Promise.all([1, 2, 3].map(() => cam.post<Measurement>(`${at}/measurements`, SLAB)));
    const order = await owner.post<MaterialOrder>(`${at}/materials`, TRUCK);
    await owner.post(`${at}/materials`, { ...TRUCK, material: "Sand", isConcrete: false });
    expect(await rowOf(job)).toMatchObject({
      unmeasured: false,
      measuredLitres: 9000,
      needLitres: 10_000,
      bookedLitres: 3400,
      toOrderLitres: 6600,
    });

    await cam.delete(`${at}/measurements/${parts[0]?.id}`);
    await owner.patch(`${at}/materials/${order.id}`, { status: "cancelled" });
    await owner.patch(at, { client: "Ward  2" });
    await addPhoto(cam, job, "pour");
    await firm.finish(job);
    const row = await rowOf(job);
    expect(row).toMatchObject({
      measuredLitres: 6000,
      bookedLitres: 0,
      clientKey: "ward 2",
      signedBy: cam.id,
    });
    expect(row).toMatchObject({ startDay: "2027-01-14", lastDay: "2027-01-11", reportDay: "2027-01-11" });
    expect(bitsToStages(row?.missingStageBits ?? 0)).toEqual(["boxing"]);
  });
});
