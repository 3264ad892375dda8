import type { Attention, AttentionItem, Job, MaterialOrder, Task } from "@concrete/domain";
import { describe, expect, it } from "vitest";
import { at, days } from "../support/job-book.js";
import { useTestApi } from "../support/test-api.js";
import { sheetOf, textsAbout, TRUCK, useFirm, verdict } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

const LOAD = "3.4 m³ N25 from Ready Mix";
const titleOf = (job: Job): string => `${job.ref} Footpath, Newtown`;

function addOrder(job: Job, time: string, fields: object = {}): Promise<MaterialOrder> {
  return firm.owner.post(`/jobs/${job.id}/materials`, { ...TRUCK, deliveryAt: at(time), ...fields });
}

function addTask(job: Job, assigneeId: string, fields: object = {}): Promise<Task> {
  return firm.owner.post(`/jobs/${job.id}/tasks`, { title: "Box up", assigneeId, ...fields });
}

function edit(job: Job, changes: object): Promise<Job> {
  return firm.owner.patch(`/jobs/${job.id}`, changes);
}

async function holders(job: Job): Promise<string[]> {
  return (await sheetOf(firm.owner, job)).tasks.map((task) => task.assigneeId);
}

async function flags(job: Job, kind: string): Promise<AttentionItem[]> {
  const { items } = await firm.owner.get<Attention>("/attention");
  return items.filter((item) => item.jobId === job.id && item.kind === kind);
}

describe("a new start in the editor", () => {
  it("carries deliveries and due dates as Move does, and says so in one alert", async () => {
    const [edited, moved] = [await firm.scheduled(), await firm.scheduled()];
    for (const job of [edited, moved]) {
      await addOrder(job, "01-15 08:00", { status: "confirmed" });
      await addOrder(job, "01-13 08:00", { status: "delivered" });
      await addTask(job, firm.cam.id, { dueAt: at("01-13 12:00") });
    }
    await edit(edited, days("01-22", "01-25"));
    await firm.owner.post("/schedule/changes", { changes: [{ jobId: moved.id, moveTo: "2027-01-22" }] });
    for (const job of [edited, moved]) {
      expect(await sheetOf(firm.owner, job)).toMatchObject({
        materials: [{ deliveryAt: at("01-25 08:00"), status: "ordered" }, { deliveryAt: at("01-13 08:00") }],
        tasks: [{ dueAt: at("01-21 12:00") }],
      });
      expect((await textsAbout(firm.dee, job)).slice(3)).toEqual([
        `${titleOf(job)} now runs from Fri 22 Jan, 7:00 am to Mon 25 Jan, 3:00 pm. Delivery moved: ${LOAD}, Mon 25 Jan, 8:00 am.`,
      ]);
    }
  });

  it("flags a delivery whose day the job no longer has, until it is moved", async () => {
    const job = await firm.scheduled();
    const order = await addOrder(job, "01-15 08:00");
    await addTask(job, firm.cam.id, { dueAt: at("01-15 12:00") });
    await edit(job, days("01-21"));
    expect((await sheetOf(firm.owner, job)).tasks).toMatchObject([{ dueAt: at("01-21 12:00") }]);
    expect((await textsAbout(firm.cam, job)).at(-1)).toBe(
      `${titleOf(job)} is now on Thu 21 Jan, 7:00 am to 3:00 pm. Delivery not moved: ${LOAD}, Fri 15 Jan, 8:00 am. Your task: Box up (due Thu 21 Jan, 12:00 pm).`,
    );
    expect(await flags(job, "delivery_astray")).toMatchObject([
      { delivery: { id: order.id, deliveryAt: at("01-15 08:00") } },
    ]);
    await firm.owner.patch(`/jobs/${job.id}/materials/${order.id}`, { deliveryAt: at("01-21 08:00") });
    expect(await flags(job, "delivery_astray")).toEqual([]);
  });

  it("leaves the orders that the owner unticks", async () => {
    const job = await firm.scheduled();
    const order = await addOrder(job, "01-15 08:00", { status: "confirmed" });
    const body = { changes: { startAt: at("01-13 07:00") }, leaveOrderIds: [order.id] };
    expect((await firm.owner.send("PATCH", `/jobs/${job.id}`, body)).status).toBe(200);
    expect((await sheetOf(firm.owner, job)).materials).toEqual([order]);
  });

  it("flags only concrete that is still awaited, and a weekend in the middle too", async () => {
    const job = await firm.scheduled(days("01-15", "01-18"));
    await addOrder(job, "01-13 08:00", { isConcrete: false });
    await addOrder(job, "01-13 08:00", { status: "cancelled" });
    await addOrder(job, "01-18 08:00");
    await addOrder(job, "01-19 08:00");
    const saturday = await addOrder(job, "01-16 08:00", { status: "confirmed" });
    expect(await flags(job, "delivery_astray")).toMatchObject([{ delivery: { id: saturday.id } }]);
  });
});

describe("someone who leaves a job", () => {
  it("leaves their open tasks to the first of the rest, who is told", async () => {
    const { cam, dee } = firm;
    const job = await firm.scheduled();
    await addTask(job, cam.id);
    const done = await addTask(job, cam.id, { title: "Set out", done: true });
    expect(await edit(job, { assigneeIds: [dee.id] })).toMatchObject({ openTaskAssigneeIds: [dee.id] });
    expect(await holders(job)).toEqual([dee.id, cam.id]);
    expect((await textsAbout(dee, job)).slice(1)).toEqual([
      `You take over from someone who has left ${titleOf(job)}. Your task: Box up.`,
    ]);
    await firm.owner.patch(`/jobs/${job.id}/tasks/${done.id}`, { done: false });
    expect(await holders(job)).toEqual([dee.id, dee.id]);
  });

  it("is replaced in order when several change, and on a draft once it has a crew again", async () => {
    const { owner, cam, dee, idle } = firm;
    const job = await firm.draft();
    await addTask(job, cam.id);
    await addTask(job, dee.id);
    await edit(job, { assigneeIds: [idle.id, owner.id] });
    expect(await holders(job)).toEqual([idle.id, owner.id]);
    await edit(job, { assigneeIds: [] });
    await edit(job, { assigneeIds: [dee.id] });
    expect(await holders(job)).toEqual([dee.id, dee.id]);
  });

  it("is flagged once deactivated, and the job goes ahead without them to sign-off", async () => {
    const { owner, cam } = firm;
    const gone = await api.newCrew(owner, "Gus");
    const job = await firm.started({ assigneeIds: [gone.id, cam.id] });
    const task = await addTask(job, gone.id);
    await owner.patch(`/team/${gone.id}`, { active: false });
    expect(await flags(job, "short_crew")).toMatchObject([{ absentIds: [gone.id] }]);
    const newTask = await owner.send("POST", `/jobs/${job.id}/tasks`, { title: "Saw", assigneeId: gone.id });
    expect(verdict(newTask)).toEqual([400, "assigneeId"]);

    await owner.post("/schedule/changes", { changes: [{ jobId: job.id, drop: gone.id }] });
    expect(await flags(job, "short_crew")).toEqual([]);
    expect(await holders(job)).toEqual([cam.id]);
    const last = await owner.send("POST", "/schedule/changes", {
      changes: [{ jobId: job.id, drop: cam.id }],
    });
    expect(last.body).toMatchObject({ statusCode: 409, message: expect.stringContaining("no crew") });
    await cam.patch(`/jobs/${job.id}/tasks/${task.id}`, { done: true });
    expect(await firm.finish(job)).toMatchObject({ signedBy: cam.id });
  });
});

describe("the crew are told", () => {
  it("of an end at midnight as the day before", async () => {
    const job = await firm.scheduled();
    await edit(job, { startAt: at("01-13 07:00"), endAt: null });
    await firm.owner.post("/schedule/changes", { changes: [{ jobId: job.id, endOn: "2027-01-14" }] });
    expect((await textsAbout(firm.cam, job)).slice(1)).toEqual([
      `${titleOf(job)} is now on Wed 13 Jan, 7:00 am.`,
      `${titleOf(job)} now runs from Wed 13 Jan, 7:00 am to Thu 14 Jan.`,
    ]);
  });

  it("of a new address or pin", async () => {
    const job = await firm.scheduled({ lat: -33.9, lng: 151.18 });
    await edit(job, { address: "8 Church St", suburb: "Ryde", lat: null, lng: null });
    await edit(job, { lat: -33.8, lng: 151.1 });
    expect((await textsAbout(firm.cam, job)).slice(1)).toEqual([
      `${titleOf(job)} is now at 8 Church St, Ryde.`,
      `${job.ref} Footpath, Ryde has a new map pin.`,
    ]);
  });

  it("of a draft's order and task when it is scheduled, as is someone who joins later", async () => {
    const { owner, cam, dee, idle } = firm;
    const job = await firm.draft();
    await addOrder(job, "01-14 08:00");
    await addOrder(job, "01-14 09:00", { status: "cancelled" });
    await addTask(job, cam.id, { dueAt: at("01-14 07:30") });
    await owner.post(`/jobs/${job.id}/schedule`);
    const news = `You are on ${titleOf(job)}. It starts Thu 14 Jan, 7:00 am. Delivery: ${LOAD}, Thu 14 Jan, 8:00 am.`;
    const withTask = `${news} Your task: Box up (due Thu 14 Jan, 7:30 am).`;
    expect(await textsAbout(cam, job)).toEqual([withTask]);
    await edit(job, { assigneeIds: [dee.id, idle.id] });
    expect(await textsAbout(idle, job)).toEqual([withTask]);
    expect(await textsAbout(dee, job)).toEqual([news]);
  });

  it("of a task that is brought forward or reopened, but not of a tick", async () => {
    const job = await firm.scheduled();
    const task = await addTask(job, firm.cam.id, { dueAt: at("01-14 15:00") });
    const dueAt = at("01-14 08:00");
    for (const changes of [{ dueAt }, { dueAt }, { done: true }, { done: false }])
      await firm.owner.patch(`/jobs/${job.id}/tasks/${task.id}`, changes);
    expect((await textsAbout(firm.cam, job)).slice(2)).toEqual(
      ["changed", "reopened"].map(
        (news) => `Task ${news} on ${titleOf(job)}: Box up (due Thu 14 Jan, 8:00 am)`,
      ),
    );
  });
});

it("lets a manager set the status, and nothing else, of a cancelled job's order", async () => {
  const { owner, cam } = firm;
  const [job, draft, completed] = [await firm.scheduled(), await firm.draft(), await firm.started()];
  const pathOf = async (of: Job): Promise<string> =>
    `/jobs/${of.id}/materials/${(await addOrder(of, "01-14 08:00")).id}`;
  const [path, draftPath, completedPath] = [await pathOf(job), await pathOf(draft), await pathOf(completed)];
  for (const { id } of [job, draft]) await owner.post(`/jobs/${id}/cancel`);
  await firm.finish(completed);
  const changes = { status: "cancelled" };

  expect((await cam.send("PATCH", path, { changes })).status).toBe(403);
  expect((await owner.send("PATCH", path, { changes: { ...changes, quantity: 1 } })).status).toBe(409);
  expect((await owner.send("PATCH", completedPath, { changes })).status).toBe(409);
  expect(await owner.patch(path, changes)).toMatchObject(changes);
  expect(await owner.patch(draftPath, changes)).toMatchObject(changes);
  expect(await textsAbout(cam, draft)).toEqual([]);
});
