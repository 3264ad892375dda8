import { type AlertPage, HOUR_MS, type Job, type MaterialOrder, type Task } from "@concrete/domain";
import { describe, expect, it } from "vitest";
import { DeliveryReminders } from "../../src/modules/materials/delivery-reminders.js";
import type { Client } from "../support/client.js";
import { useTestApi } from "../support/test-api.js";
import { addPhoto, alertsAbout, sheetOf, textsAbout, TRUCK, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

const titleOf = (job: Job): string => `${job.ref} Footpath, Newtown`;

function addOrder(job: Job, fields: object = {}): Promise<MaterialOrder> {
  return firm.owner.post(`/jobs/${job.id}/materials`, { ...TRUCK, ...fields });
}

describe("alerts", () => {
  it("say nothing of a draft, even a cancelled one", async () => {
    const job = await firm.draft();
    await addOrder(job);
    await firm.owner.post(`/jobs/${job.id}/tasks`, { title: "Box up", assigneeId: firm.cam.id });
    await firm.owner.patch(`/jobs/${job.id}`, { assigneeIds: [firm.cam.id] });
    await firm.owner.post(`/jobs/${job.id}/cancel`);
    expect([...(await alertsAbout(firm.cam, job)), ...(await alertsAbout(firm.dee, job))]).toEqual([]);
  });

  it("tell each person once about joining, moving, leaving and cancelling", async () => {
    const { owner, cam, dee, idle } = firm;
    const job = await firm.scheduled({ assigneeIds: [owner.id, cam.id, dee.id] });
    const title = titleOf(job);
    await owner.post(`/jobs/${job.id}/schedule`);
    await owner.patch(`/jobs/${job.id}`, { notes: "Gate code 4" });
    await owner.patch(`/jobs/${job.id}`, {
      assigneeIds: [owner.id, dee.id, idle.id],
      startAt: "2027-01-15T07:00:00+11:00",
    });
    await owner.post(`/jobs/${job.id}/cancel`);
    const assigned = `You are on ${title}. It starts Thu 14 Jan, 7:00 am.`;
    expect(await textsAbout(cam, job)).toEqual([assigned, `You are no longer on ${title}.`]);
    expect(await textsAbout(dee, job)).toEqual([
      assigned,
      `${title} is now on Fri 15 Jan, 7:00 am to 3:00 pm.`,
      `${title} is cancelled.`,
    ]);
    expect(await textsAbout(idle, job)).toEqual([
      `You are on ${title}. It starts Fri 15 Jan, 7:00 am.`,
      `${title} is cancelled.`,
    ]);
    expect(await textsAbout(owner, job)).toEqual([]);
  });

  it("tell a task's assignee, and the next one", async () => {
    const job = await firm.scheduled();
    const task = await firm.owner.post<Task>(`/jobs/${job.id}/tasks`, {
      title: "Box up",
      assigneeId: firm.cam.id,
      dueAt: TRUCK.deliveryAt,
    });
    expect(await alertsAbout(firm.dee, job)).toHaveLength(1);
    await firm.owner.patch(`/jobs/${job.id}/tasks/${task.id}`, { assigneeId: firm.dee.id });
    const told = [{ kind: "task", text: `Your task on ${titleOf(job)}: Box up (due Thu 14 Jan, 8:00 am)` }];
    for (const who of [firm.cam, firm.dee])
      expect((await alertsAbout(who, job)).slice(1)).toMatchObject(told);
  });

  it("tell the crew when an order is saved, changes or goes", async () => {
    const job = await firm.scheduled();
    const path = `/jobs/${job.id}/materials/${(await addOrder(job)).id}`;
    for (const changes of [{ status: "confirmed" }, { status: "confirmed" }, { quantity: 4 }])
      await firm.owner.patch(path, changes);
    await firm.owner.delete(path);
    const rest = `m³ N25 from Ready Mix, Thu 14 Jan, 8:00 am, for ${titleOf(job)}.`;
    const news = ["Ordered: 3.4", "Confirmed: 3.4", "Order changed: 4.0", "Order removed: 4.0"];
    expect((await textsAbout(firm.dee, job)).slice(1)).toEqual(news.map((start) => `${start} ${rest}`));
  });

  it("ask for the missing photos without making a task", async () => {
    const job = await firm.started();
    const path = `/jobs/${job.id}/photo-request`;
    await addPhoto(firm.cam, job, "before");
    await addPhoto(firm.cam, job, "pour");
    const result = await firm.owner.post<{ alertedUserIds: string[] }>(path);
    expect(result).toMatchObject({ id: job.id, missingStages: ["boxing"] });
    expect(result.alertedUserIds.sort()).toEqual([firm.cam.id, firm.dee.id].sort());
    expect((await alertsAbout(firm.dee, job)).at(-1)).toMatchObject({
      kind: "task",
      text: `Olive Owner asks for photos of ${titleOf(job)}: boxing.`,
    });
    expect((await sheetOf(firm.owner, job)).tasks).toEqual([]);
    await addPhoto(firm.cam, job, "boxing");
    expect((await firm.owner.send("POST", path)).status).toBe(409);
  });

  it("are paged newest first, count what is unread, and are read by their owner only", async () => {
    const worker = await api.newCrew(firm.owner);
    const [older, newer] = [
      await firm.scheduled({ assigneeIds: [worker.id] }),
      await firm.scheduled({ assigneeIds: [worker.id] }),
    ];
    const page = await worker.get<AlertPage>("/alerts?limit=1");
    expect(page).toMatchObject({ items: [{ jobId: newer.id, read: false }], unreadCount: 2 });
    const path = `/alerts/${page.items[0]?.id}/read`;
    expect((await firm.owner.send("POST", path)).status).toBe(404);
    expect(await worker.post(path)).toMatchObject({ read: true });
    expect(await worker.get(`/alerts?limit=1&cursor=${page.nextCursor}`)).toMatchObject({
      items: [{ jobId: older.id }],
      nextCursor: null,
      unreadCount: 1,
      unreadJobIds: [older.id],
    });
  });
});

describe("the 24-hour reminder", () => {
  function setHoursBefore(hours: number): void {
    api.clock.set(new Date(Date.parse(TRUCK.deliveryAt) - hours * HOUR_MS).toISOString());
  }

  async function sweepAt(hoursBefore: number): Promise<void> {
    setHoursBefore(hoursBefore);
    await api.app.get(DeliveryReminders).sendDue();
  }

  async function reminded(who: Client, job: Job): Promise<string[]> {
    return (await alertsAbout(who, job)).flatMap((alert) => alert.reminderForOrderId ?? []);
  }

  it("comes by itself when the time arrives", async () => {
    api.hasReminderTimer = true;
    await api.restart();
    api.hasReminderTimer = false;
    const job = await firm.scheduled();
    const order = await addOrder(job);
    await sweepAt(24.01);
    expect(await reminded(firm.cam, job)).toEqual([]);
    setHoursBefore(24);
    await expect.poll(() => reminded(firm.cam, job), { timeout: 30_000, interval: 250 }).toEqual([order.id]);
  });

  it("comes once per person across restarts, and reaches someone who joins late", async () => {
    const job = await firm.scheduled();
    const order = await addOrder(job);
    setHoursBefore(23);
    await api.restart();
    expect(await reminded(firm.cam, job)).toEqual([order.id]);
    await firm.owner.patch(`/jobs/${job.id}`, { assigneeIds: [...job.assigneeIds, firm.idle.id] });
    await api.restart();
    await Promise.all([sweepAt(22), sweepAt(22)]);
    for (const who of [firm.cam, firm.dee, firm.idle]) expect(await reminded(who, job)).toEqual([order.id]);
  });

  it("follows a changed delivery time", async () => {
    const job = await firm.scheduled();
    const [early, late] = [await addOrder(job), await addOrder(job)];
    const nextDay = { deliveryAt: "2027-01-15T08:00:00+11:00" };
    await firm.owner.patch(`/jobs/${job.id}/materials/${early.id}`, nextDay);
    await sweepAt(20);
    expect(await reminded(firm.cam, job)).toEqual([late.id]);
    await firm.owner.patch(`/jobs/${job.id}/materials/${late.id}`, nextDay);
    await sweepAt(-1);
    expect((await reminded(firm.cam, job)).sort()).toEqual([early.id, late.id, late.id].sort());
  });

  it("does not come at short notice, or for a truck or job that is off", async () => {
    const [job, draft, cancelled] = [await firm.scheduled(), await firm.draft(), await firm.scheduled()];
    await Promise.all([
      addOrder(draft),
      addOrder(cancelled),
      addOrder(job, { status: "cancelled" }),
      addOrder(job, { status: "delivered" }),
    ]);
    const broughtForward = await addOrder(job, { deliveryAt: "2027-02-01T08:00:00+11:00" });
    await firm.owner.post(`/jobs/${cancelled.id}/cancel`);
    setHoursBefore(23);
    await addOrder(job);
    await firm.owner.patch(`/jobs/${job.id}/materials/${broughtForward.id}`, {
      deliveryAt: TRUCK.deliveryAt,
    });
    await sweepAt(22);
    for (const each of [job, draft, cancelled]) expect(await reminded(firm.cam, each)).toEqual([]);
  });
});
