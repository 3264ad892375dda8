/** Two phones save over 1,000 items through every kind of bad signal. Set SIMULATION_SEED to try another run. */
import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import type { Job, JobSheet, Page } from "@concrete/domain";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { type Change, PART_LISTS } from "../apps/mobile/src/api/changes.js";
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
import { type Fault, SimulatedPhone, unreliableFetch } from "./support/simulated-phone.js";

const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const ITEMS_EACH = 520;
const FAULTS: Fault[] = ["lost request", "lost reply", "503", "500 after saving", "portal", "crash"];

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

async function workAllDay(
  phone: SimulatedPhone,
  seed: number,
  nextWork: (random: Random) => Change[],
): Promise<Change[]> {
  const [random, luck] = [seeded(seed), seeded(seed + 1)];
  const saved: Change[] = [];
  let outage = 0;
  phone.nextFault = () => (outage-- > 0 ? "503" : (FAULTS[luck(FAULTS.length * 5)] ?? null));
  while (saved.length < ITEMS_EACH) {
    for (const change of nextWork(random)) {
      await phone.save(change);
      saved.push(change);
    }
    await pause(random(30));
    const event = random(40);
    if (event < 2) phone.online = false;
    else if (event < 8) await phone.reconnect();
    else if (event < 10) await phone.restart();
    else if (event === 10) await phone.revokeToken();
    else if (event === 11) outage = 15;
    if (!phone.signedIn) await phone.signIn();
  }
  while (phone.items.length > 0 && !phone.items.some(({ flag }) => flag?.kind === "refused")) {
    await (phone.signedIn ? phone.reconnect() : phone.signIn());
    await pause(5);
  }
  await phone.switchOff();
  return saved;
}

let server: ScratchServer;
beforeAll(async () => {
  server = await startScratchServer();
  vi.stubGlobal("fetch", unreliableFetch);
});
afterAll(() => server.close());

test(`every valid item ends on the server exactly once (seed ${SEED})`, { timeout: 400_000 }, async () => {
  const owner = await Account.register(server.url);
  const worker = await owner.hire("Wiremu");
  const ledger: Ledger = new Map();
  const sharedIds: string[] = [];
  for (let n = 0; n < 8; n += 1) {
    const { id } = await owner.addJob(jobFields([owner.id, worker.id]));
    sharedIds.push(id);
    ledger.set(id, {});
  }
  const phones = await Promise.all([SimulatedPhone.of(owner), SimulatedPhone.of(worker)]);

  const days = phones.map((phone, n) =>
    workAllDay(phone, SEED + n * 100, (random) =>
      someWork(random, sharedIds[random(sharedIds.length)] ?? "", phone.account.id, phone.account === owner),
    ),
  );
  const saved = (await Promise.all(days)).flat();
  for (const change of saved) enter(ledger, change);

  expect(saved.length).toBeGreaterThan(1000);
  expect(phones.flatMap((phone) => phone.items.filter(({ flag }) => flag))).toEqual([]);
  expect(phones.flatMap((phone) => [...phone.items, ...phone.files.keys()])).toEqual([]);
  expect(new Set(phones.flatMap((phone) => [...phone.met.keys()]))).toEqual(new Set([...FAULTS, "401"]));

  const { items: jobs, nextCursor } = await owner.get<Page<Job>>("/jobs?limit=200");
  const sheets = await Promise.all(jobs.map(({ id }) => owner.get<JobSheet>(`/jobs/${id}`)));
  const records = sheets.flatMap((sheet): { id: string }[] => [
    sheet,
    ...Object.values(PART_LISTS).flatMap((list): { id: string }[] => sheet[list]),
    ...(sheet.signOff ? [sheet.signOff] : []),
  ]);
  expect(nextCursor).toBeNull();
  expect(records.map(({ id }) => id).sort()).toEqual([...ledger.keys()].sort());
  for (const record of records) expect(record).toMatchObject(ledger.get(record.id) ?? {});

  // A write that ran twice would also show in its side effects: a skipped ref, or a second alert.
  expect(Math.max(...jobs.map(({ ref }) => Number(ref.slice(2))))).toBe(jobs.length);
  const alerts = await worker.get<Page<{ kind: string }>>("/alerts?limit=200");
  const orderChanges = saved.filter(({ entity }) => entity === "material");
  expect(alerts.items.filter(({ kind }) => kind === "material")).toHaveLength(orderChanges.length);
});
