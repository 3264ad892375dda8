/** What happens when the job changes on the server while a phone's work on it is still unsent. */
import type { Job, JobSheet } from "@concrete/domain";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { type Change, photoFileOf } from "../apps/mobile/src/api/changes.js";
import { Account, type JobPlan } from "../scripts/sample/client.js";
import { type ScratchServer, startScratchServer } from "../scripts/sample/server.js";
import { jobFields, newMeasurement, newPhoto, newSignOff, start } from "./support/changes.js";
import { type Fault, SimulatedPhone, unreliableFetch } from "./support/simulated-phone.js";

let server: ScratchServer;
let owner: Account, ana: Account, ben: Account;

beforeAll(async () => {
  server = await startScratchServer();
  vi.stubGlobal("fetch", unreliableFetch);
  owner = await Account.register(server.url);
  [ana, ben] = [await owner.hire("Ana"), await owner.hire("Ben")];
});
afterAll(() => server.close());

function sharedJob(plan: JobPlan = {}): Promise<Job> {
  return owner.addJob({ ...jobFields([ana.id, ben.id]), ...plan });
}

function sheetOf({ id }: Job): Promise<JobSheet> {
  return owner.get(`/jobs/${id}`);
}

async function savedOffline(account: Account, ...changes: Change[]): Promise<SimulatedPhone> {
  const phone = await SimulatedPhone.of(account);
  phone.online = false;
  for (const change of changes) await phone.save(change);
  return phone;
}

/** Reconnects, waits until the phone holds just these refusals, and checks that a restart keeps them. */
async function expectRefusals(phone: SimulatedPhone, ...reasons: (RegExp | null)[]): Promise<void> {
  const flags = (): unknown[] => phone.items.map(({ flag }) => flag && [flag.kind, flag.message]);
  const expected = reasons.map((reason) => reason && ["refused", expect.stringMatching(reason)]);
  await phone.reconnect();
  await expect.poll(flags).toEqual(expected);
  await phone.restart();
  expect(flags()).toEqual(expected);
}

test("retries make no copies when the server saves and the reply is lost", async () => {
  const job = await sharedJob();
  const phone = await savedOffline(ana, newMeasurement(job.id), newPhoto(job.id, "before"));
  const faults: (Fault | null)[] = ["lost reply", "lost reply", null, "lost reply", "500 after saving"];
  phone.nextFault = () => faults.shift() ?? null;
  await expectRefusals(phone);
  expect(faults).toEqual([]);
  expect(await sheetOf(job)).toMatchObject({
    measurements: [{ volumeM3: 3 }],
    photos: [{ stage: "before" }],
  });
});

test("both tap Start, and neither is flagged", async () => {
  const job = await sharedJob();
  const phones = await Promise.all([ana, ben].map((worker) => savedOffline(worker, start(job.id))));
  await Promise.all(phones.map((phone) => expectRefusals(phone)));
  expect((await sheetOf(job)).status).toBe("in_progress");
});

test("a colleague signs off first: the photo arrives late, and only the second sign-off is flagged", async () => {
  const job = await sharedJob({ status: "in_progress", photos: ["before", "finish"] });
  const photo = newPhoto(job.id, "defect");
  const phone = await savedOffline(ana, photo, newSignOff(job.id));
  await expectRefusals(await savedOffline(ben, newSignOff(job.id)));
  await expectRefusals(phone, /completed/i);
  const { signOff, photos } = await sheetOf(job);
  expect(signOff?.signedBy).toBe(ben.id);
  expect(photos.filter(({ late }) => late)).toMatchObject([{ id: photo.id }]);
});

test("the owner cancels: Start is flagged, and the measurements of both jobs arrive", async () => {
  const [job, other] = [await sharedJob(), await sharedJob()];
  const phone = await savedOffline(ana, start(job.id), newMeasurement(job.id), newMeasurement(other.id));
  await owner.post(`/jobs/${job.id}/cancel`);
  await expectRefusals(phone, /cancelled/i);
  expect((await sheetOf(other)).measurements).toMatchObject([{ late: false }]);
  expect((await sheetOf(job)).measurements).toMatchObject([{ late: true }]);
});

test("the owner swaps the crew: what was saved before arrives, and a photo saved after is flagged and kept", async () => {
  const job = await sharedJob({ status: "in_progress" });
  const phone = await savedOffline(ana, newMeasurement(job.id), newPhoto(job.id, "pour"));
  await owner.patch(`/jobs/${job.id}`, { assigneeIds: [ben.id] });
  const afterwards = newPhoto(job.id, "finish");
  await phone.save(afterwards);
  await expectRefusals(phone, /not on its crew/i);
  expect(phone.files.has(photoFileOf(afterwards.id))).toBe(true);
  expect(await sheetOf(job)).toMatchObject({
    measurements: [{ late: true }],
    photos: [{ stage: "pour", late: true }],
  });
});

test("two edits of one record: the later wins per field, and is told who else edited it", async () => {
  const job = await sharedJob({
    measurements: [{ label: "Bay", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1 }],
  });
  const [{ id, updatedAt } = { id: "", updatedAt: "" }] = (await sheetOf(job)).measurements;
  const edit = { entity: "measurement", op: "update", jobId: job.id, id, updatedAt } as const;
  const first = await savedOffline(ana, { ...edit, changes: { lengthM: 11, widthM: 4 } });
  const second = await savedOffline(ben, { ...edit, changes: { lengthM: 12 } });
  await expectRefusals(first);
  await expectRefusals(second);
  expect((await sheetOf(job)).measurements).toMatchObject([{ lengthM: 12, widthM: 4 }]);
  expect([first.editedBy, second.editedBy]).toEqual([[], ["Ana"]]);
});
