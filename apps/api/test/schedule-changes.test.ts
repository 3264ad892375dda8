import type { AlertPage, Job, JobSheet, PlanRequest, PlanResult, Task, WeekView } from "@concrete/domain";
import { describe, expect, it } from "vitest";

import { addOrder, at, days, enterJob } from "./support/job-book.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi();

function plan(owner: Person, request: PlanRequest, headers?: Record<string, string>): Promise<PlanResult> {
  return owner.post("/schedule/changes", request, headers);
}

function sheet(owner: Person, job: Job): Promise<JobSheet> {
  return owner.get(`/jobs/${job.id}`);
}

async function alertCount(person: Person): Promise<number> {
  return (await person.get<AlertPage>("/alerts")).items.length;
}

async function addTask(
  owner: Person,
  job: Job,
  assigneeId: string,
  dueAt: string,
  done = false,
): Promise<void> {
  const task = await owner.post<Task>(`/jobs/${job.id}/tasks`, {
    title: "Box up",
    assigneeId,
    dueAt: at(dueAt),
  });
  if (done) await owner.patch(`/jobs/${job.id}/tasks/${task.id}`, { done });
}

describe("moving a job", () => {
  it("takes its end, awaited deliveries and undone tasks along, and tells each person once", async () => {
    const owner = await api.newOwner();
    const cam = await api.newCrew(owner);
    const job = await enterJob(owner, { ...days("04-01", "04-02"), assigneeIds: [cam.id] });
    const deliveryAt = at("04-02 08:00");
    const moved = await addOrder(owner, job, { deliveryAt, status: "confirmed" });
    const left = await addOrder(owner, job, { deliveryAt, status: "confirmed" });
    await addOrder(owner, job, { deliveryAt, status: "delivered" });
    await addOrder(owner, job, { deliveryAt, status: "cancelled" });
    await addTask(owner, job, cam.id, "04-01 12:00");
    await addTask(owner, job, cam.id, "04-01 12:00", true);
    const alertsBefore = await alertCount(cam);

    const result = await plan(owner, {
      changes: [{ jobId: job.id, moveTo: "2027-04-09" }],
      leaveOrderIds: [left.id],
    });

    expect(result).toMatchObject({
      jobs: [{ id: job.id, ...days("04-09", "04-12"), lastDay: "2027-04-12" }],
      deliveries: [
        { id: moved.id, wasAt: deliveryAt, deliveryAt: at("04-12 08:00"), moves: true },
        { id: left.id, moves: false },
      ],
      alertedUserIds: [cam.id],
    });
    expect(await sheet(owner, job)).toMatchObject({
      ...days("04-09", "04-12"),
      materials: [
        { deliveryAt: at("04-12 08:00"), status: "ordered" },
        { deliveryAt, status: "confirmed" },
        { deliveryAt, status: "delivered" },
        { deliveryAt, status: "cancelled" },
      ],
      tasks: [{ dueAt: at("04-09 12:00") }, { dueAt: at("04-01 12:00") }],
    });
    expect(await alertCount(cam)).toBe(alertsBefore + 1);
    expect((await owner.get<WeekView>("/schedule?week=2027-04-12")).jobs).toHaveLength(1);
  });

  it("leaves a delivery whose new time has passed", async () => {
    const owner = await api.newOwner();
    const job = await enterJob(owner, days("01-13"));
    await addOrder(owner, job, { deliveryAt: at("01-13 07:00") });
    const { deliveries } = await plan(owner, { changes: [{ jobId: job.id, moveTo: "2027-01-11" }] });
    expect(deliveries).toMatchObject([{ moves: false }]);
    expect((await sheet(owner, job)).materials).toMatchObject([{ deliveryAt: at("01-13 07:00") }]);
  });

  it("previews new and old clashes, saves nothing, and then does just what it showed", async () => {
    const owner = await api.newOwner();
    const cam = await api.newCrew(owner);
    const crewed = (first: string, last?: string): Promise<Job> =>
      enterJob(owner, { ...days(first, last), assigneeIds: [cam.id] });
    const job = await crewed("01-12");
    await crewed("01-11", "01-15");
    await crewed("01-14");
    await addOrder(owner, job, { deliveryAt: at("01-12 08:00") });
    const before = [await sheet(owner, job), await alertCount(cam)];
    const changes = [{ jobId: job.id, moveTo: "2027-01-14" }];

    const preview = await plan(owner, { changes, dryRun: true });

    expect(preview.clashes.map(({ jobs, isNew }) => [jobs.map(({ ref }) => ref).sort(), isNew])).toEqual([
      [["J-0001", "J-0002"], false],
      [["J-0001", "J-0003"], true],
    ]);
    expect([await sheet(owner, job), await alertCount(cam)]).toEqual(before);
    expect(await plan(owner, { changes })).toEqual(preview);
  });

  it("gives an overdue job a new end", async () => {
    const owner = await api.newOwner();
    const job = await enterJob(owner, { ...days("01-05", "01-06"), status: "in_progress" });
    await plan(owner, { changes: [{ jobId: job.id, endOn: "2027-01-12" }] });
    expect(await sheet(owner, job)).toMatchObject(days("01-05", "01-12"));
  });
});

describe("a rained-out day", () => {
  it("moves one job and extends another, once, however often it is sent", async () => {
    const owner = await api.newOwner();
    const waiting = await enterJob(owner, days("01-15"));
    const started = await enterJob(owner, { ...days("01-13", "01-15"), status: "in_progress" });
    for (const time of ["01-14 08:00", "01-15 08:00"])
      await addOrder(owner, started, { deliveryAt: at(time) });
    const request = { changes: [waiting, started].map(({ id }) => ({ jobId: id, loseDay: "2027-01-15" })) };

    const first = await plan(owner, request, { "idempotency-key": "rain" });

    expect(await plan(owner, request, { "idempotency-key": "rain" })).toEqual(first);
    expect(await sheet(owner, waiting)).toMatchObject(days("01-18"));
    expect(await sheet(owner, started)).toMatchObject({
      ...days("01-13", "01-18"),
      materials: [{ deliveryAt: at("01-14 08:00") }, { deliveryAt: at("01-18 08:00") }],
    });
  });
});

describe("changing crew", () => {
  it("swaps one person, hands over their undone tasks, and tells each person once with a move too", async () => {
    const owner = await api.newOwner();
    const crew = [
      await api.newCrew(owner, "Ann"),
      await api.newCrew(owner, "Bob"),
      await api.newCrew(owner, "Cy"),
    ] as const;
    const [ann, bob, cy] = crew;
    const job = await enterJob(owner, { ...days("01-12"), assigneeIds: [ann.id, bob.id] });
    await addTask(owner, job, ann.id, "01-12 12:00");
    await addTask(owner, job, ann.id, "01-12 12:00", true);
    const before = await Promise.all(crew.map(alertCount));

    await plan(owner, {
      changes: [
        { jobId: job.id, swap: { from: ann.id, to: cy.id } },
        { jobId: job.id, moveTo: "2027-01-13" },
      ],
    });

    expect(await sheet(owner, job)).toMatchObject({
      assigneeIds: [cy.id, bob.id],
      tasks: [{ assigneeId: cy.id, dueAt: at("01-13 12:00") }, { assigneeId: ann.id }],
    });
    expect(await Promise.all(crew.map(alertCount))).toEqual(before.map((count) => count + 1));
  });
});

it("changes nothing when any one change is refused, and says why", async () => {
  const owner = await api.newOwner();
  const stranger = await api.newOwner();
  const [idle, gone] = [await api.newCrew(owner), await api.newCrew(owner, "Gus")];
  await owner.patch(`/team/${gone.id}`, { active: false });
  const good = await enterJob(owner, days("01-12"));
  const { id: jobId } = await enterJob(owner, days("01-14", "01-16"));
  const cancelled = await enterJob(owner, { ...days("01-12"), status: "cancelled" });
  const foreign = await enterJob(stranger, days("01-12"));
  const refusals: [object, number, RegExp][] = [
    [{ jobId, days: [] }, 400, /at least one day/],
    [{ jobId, days: ["2027-01-14", "2030-01-14"] }, 400, /J-0002: A job can last at most 2 years/],
    [{ jobId, place: {} }, 409, /J-0002 is no longer a draft/],
    [{ jobId, place: { dayCount: 0 } }, 400, /number of working days/],
    [{ jobId, loseDay: "2027-01-12" }, 409, /does not work on Tue 12 Jan/],
    [{ jobId, endOn: "2027-01-13" }, 400, /J-0002: The end cannot be before the start/],
    [{ jobId, moveTo: "2100-12-31" }, 400, /2000 to 2100/],
    [{ jobId, swap: { from: idle.id, to: owner.id } }, 409, /no longer on J-0002/],
    [{ jobId, swap: { from: owner.id, to: gone.id } }, 400, /Gus is deactivated/],
    [{ jobId, swap: { from: owner.id, to: stranger.id } }, 400, /your own team/],
    [{ jobId, swap: null }, 400, /swap/],
    [{ jobId }, 400, /exactly one/],
    [{ jobId, moveTo: "2027-01-20", endOn: "2027-01-21" }, 400, /exactly one/],
    [{ jobId: cancelled.id, moveTo: "2027-01-20" }, 409, /J-0003 is cancelled/],
    [{ jobId: foreign.id, moveTo: "2027-01-20" }, 404, /not found/],
  ];

  for (const [change, statusCode, message] of refusals) {
    const { body } = await owner.send("POST", "/schedule/changes", {
      changes: [{ jobId: good.id, moveTo: "2027-01-20" }, change],
    });
    expect(body.message).toMatch(message);
    expect(body.statusCode).toBe(statusCode);
  }

  expect((await owner.send("POST", "/schedule/changes", { changes: [] })).status).toBe(400);
  expect(await sheet(owner, good)).toMatchObject(days("01-12"));
});
