/** Two phones save over 1,000 items through every kind of bad signal. Set SIMULATION_SEED to try another run. */
import { randomUUID } from "node:crypto";

import { type Job, JOB_ITEM_LISTS, type JobSheet, type Page } from "@concrete/domain";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import type { Change } from "../apps/mobile/src/api/changes.js";
import { Account } from "../scripts/sample/client.js";
import { type ScratchServer, startScratchServer } from "../scripts/sample/server.js";
import {
  jobFields,
  newMeasurement,
  newOrder,
  newPhoto,
  newSignOff,
  newTask,
  start,
} from "./support/changes.js";
import { FAULTS, SimulatedPhone, unreliableFetch } from "./support/simulated-phone.js";

const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const ENDINGS = ["sign-off", "cancel", "swap"] as const;

let server: ScratchServer;

type Random = (below: number) => number;
/** What the server should end up with: each record's fields by id, worked out with plain assignments. */
type Ledger = Map<string, Record<string, unknown>>;

function seeded(seed: number): Random {
  let state = seed;
  return (below) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

function enter(ledger: Ledger, change: Change): void {
  const id = change.entity === "job" ? change.jobId : change.id;
  const status = { schedule: "scheduled", start: "in_progress", cancel: "cancelled" };
  if (change.op === "create") ledger.set(id, { ...change.fields });
  if (change.op === "update") ledger.set(id, { ...ledger.get(id), ...change.changes });
  if (change.op === "delete") ledger.delete(id);
  if (change.op === "command") ledger.set(id, { ...ledger.get(id), status: status[change.command] });
  if (change.entity === "signOff")
    ledger.set(change.jobId, { ...ledger.get(change.jobId), status: "completed" });
}

/** A few valid changes that belong together, such as a record and then an edit of it. */
function someWork(random: Random, jobId: string, userId: string, isManager: boolean): Change[] {
  const [measurement, task] = [newMeasurement(jobId, 1 + random(90)), newTask(jobId, userId)];
  const [photo, order] = [newPhoto(jobId, "pour"), newOrder(jobId)];
  const ownJobId = randomUUID();
  const job = { entity: "job", jobId: ownJobId } as const;
  const named = { entity: "measurement", jobId, id: measurement.id } as const;
  const anyones: Change[][] = [
    [measurement],
    [measurement, ...[7, 8].map((lengthM): Change => ({ ...named, op: "update", changes: { lengthM } }))],
    [measurement, { ...named, op: "delete" }],
    [task, { entity: "task", op: "update", jobId, id: task.id, changes: { done: true } }],
    [photo],
    [photo, { entity: "photo", op: "delete", jobId, id: photo.id }],
  ];
  const scheduled: Change[] = [
    { ...job, op: "create", fields: jobFields([]) },
    { ...job, op: "update", changes: { assigneeIds: [userId] } },
    { ...job, op: "command", command: "schedule" },
  ];
  const managers: Change[][] = [
    [order, { entity: "material", op: "update", jobId, id: order.id, changes: { status: "confirmed" } }],
    [...scheduled, newMeasurement(ownJobId, 4), { ...job, op: "command", command: "cancel" }],
    [
      ...scheduled,
      start(ownJobId),
      newPhoto(ownJobId, "before"),
      newPhoto(ownJobId, "finish"),
      newSignOff(ownJobId),
    ],
  ];
  const choices = isManager ? [...anyones, ...managers] : anyones;
  return choices[random(choices.length)] ?? [];
}

interface Day {
  owner: Account;
  worker: Account;
  phones: SimulatedPhone[];
  saved: Change[];
  ledger: Ledger;
  /** How each raced job was taken from the worker, and how many of its records came late. */
  races: { ending: string; late: number }[];
}

/** Gives the function that saves some work on the phone, and then lets something happen to the phone. */
function underBadSignal(phone: SimulatedPhone, seed: number, day: Day): (work: Change[]) => Promise<void> {
  const [random, luck] = [seeded(seed), seeded(seed + 1)];
  let outage = 0;
  phone.nextFault = () => (outage-- > 0 ? "503" : (FAULTS[luck(FAULTS.length * 5)] ?? null));
  return async (work) => {
    for (const change of work) {
      await phone.save(change);
      day.saved.push(change);
      enter(day.ledger, change);
    }
    await phone.settle();
    const event = random(40);
    if (event < 2) phone.online = false;
    else if (event < 12) await phone.reconnect();
    else if (event < 14) await phone.restart();
    else if (event < 16) await phone.revokeToken();
    else if (event === 16) outage = 15;
    await phone.settle();
    if (!phone.signedIn) await phone.signIn();
    await phone.settle();
  };
}

function recordsOf(sheet: JobSheet): { id: string }[] {
  const items = JOB_ITEM_LISTS.flatMap((list): { id: string }[] => sheet[list]);
  return [sheet, ...items, ...(sheet.signOff ? [sheet.signOff] : [])];
}

/** The worker saves evidence, and the job is taken away with any part of it still unsent. */
async function race(day: Day, random: Random, work: (changes: Change[]) => Promise<void>): Promise<void> {
  const { owner, worker, ledger, races } = day;
  const plan = jobFields([worker.id]);
  const { id } = await owner.addJob({ ...plan, status: "in_progress", photos: ["before", "finish"] });
  const evidence = Array.from({ length: 1 + random(4) }, () =>
    random(2) ? newPhoto(id, "defect") : newMeasurement(id, 1 + random(90)),
  );
  await work(evidence);
  const ending = ENDINGS[races.length % ENDINGS.length] ?? "swap";
  if (ending === "swap") await owner.patch(`/jobs/${id}`, { assigneeIds: [owner.id] });
  else await owner.post(`/jobs/${id}/${ending}`, ending === "sign-off" ? { checklist: {} } : {});

  const arrived = recordsOf(await owner.get<JobSheet>(`/jobs/${id}`)).map((record) => record.id);
  for (const recordId of arrived) ledger.set(recordId, { ...ledger.get(recordId) });
  for (const change of evidence)
    ledger.set(change.id, { ...ledger.get(change.id), late: !arrived.includes(change.id) });
  races.push({ ending, late: evidence.filter((change) => !arrived.includes(change.id)).length });
}

async function workAllDay(seed: number, itemsEach: number): Promise<Day> {
  const owner = await Account.register(server.url);
  const worker = await owner.hire("Crew A");
  const phones = await Promise.all([SimulatedPhone.of(owner), SimulatedPhone.of(worker)]);
  const day: Day = { owner, worker, phones, saved: [], ledger: new Map(), races: [] };
  const sharedIds: string[] = [];
  for (let n = 0; n < 8; n += 1) {
    const { id } = await owner.addJob(jobFields([owner.id, worker.id]));
    sharedIds.push(id);
    day.ledger.set(id, {});
  }

  const shifts = phones.map(async (phone, n) => {
    const random = seeded(seed + n * 100);
    const work = underBadSignal(phone, seed + n * 100 + 1, day);
    for (let count = 0; count < itemsEach;) {
      const jobId = sharedIds[random(sharedIds.length)] ?? "";
      const changes = someWork(random, jobId, phone.account.id, phone.account === owner);
      await work(changes);
      count += changes.length;
      if (phone.account !== worker || random(14) > 0) continue;
      if (random(4) > 0) phone.online = false;
      await race(day, random, work);
    }
    while (phone.items.length > 0 && !phone.items.some(({ flag }) => flag?.kind === "refused")) {
      if (!phone.signedIn) await phone.signIn();
      await phone.settle();
      await phone.reconnect();
    }
    await phone.switchOff();
  });
  await Promise.all(shifts);
  return day;
}

beforeAll(async () => {
  server = await startScratchServer();
  vi.stubGlobal("fetch", unreliableFetch);
});
afterAll(() => server.close());

test(`every valid item ends on the server exactly once (seed ${SEED})`, { timeout: 400_000 }, async () => {
  const { owner, worker, phones, saved, ledger, races } = await workAllDay(SEED, 520);

  expect(saved.length).toBeGreaterThan(1000);
  expect(phones.flatMap((phone) => phone.items.filter(({ flag }) => flag))).toEqual([]);
  expect(phones.flatMap((phone) => [...phone.items, ...phone.files.keys()])).toEqual([]);
  expect(phones.flatMap(({ log }) => log)).toEqual(expect.arrayContaining([...FAULTS, "401", "batch"]));
  expect(new Set(races.flatMap(({ ending, late }) => (late > 0 ? ending : [])))).toEqual(new Set(ENDINGS));

  const { items: jobs, nextCursor } = await owner.get<Page<Job>>("/jobs?limit=200");
  const sheets = await Promise.all(jobs.map(({ id }) => owner.get<JobSheet>(`/jobs/${id}`)));
  const records = sheets.flatMap(recordsOf);
  expect(nextCursor).toBeNull();
  expect(records.map(({ id }) => id).sort()).toEqual([...ledger.keys()].sort());
  for (const record of records) expect(record).toMatchObject(ledger.get(record.id) ?? {});

  // A write that ran twice would also show in its side effects: a skipped ref, or a second alert.
  expect(Math.max(...jobs.map(({ ref }) => Number(ref.slice(2))))).toBe(jobs.length);
  const alerts = await worker.get<Page<{ kind: string }>>("/alerts?limit=200");
  const orderChanges = saved.filter(({ entity }) => entity === "material");
  expect(alerts.items.filter(({ kind }) => kind === "material")).toHaveLength(orderChanges.length);
});

test("a seed replays the same tries, faults and races", { timeout: 200_000 }, async () => {
  const days = await Promise.all([workAllDay(SEED, 50), workAllDay(SEED, 50)]);
  const [first, second] = days.map(({ phones, races }) => ({ races, logs: phones.map(({ log }) => log) }));
  expect(first?.logs.flat().length).toBeGreaterThan(100);
  expect(second).toEqual(first);
});
