/** What one caller can make a real server hold in memory. The peak comes from Linux's /proc. */
import { readFile, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "vitest";

import { FOOTPATH, photoForm } from "../apps/api/test/jobs/fixtures.js";
import { Client } from "../apps/api/test/support/client.js";
import { copyJob } from "../apps/api/test/support/copy-job.js";
import { PASSWORD, TestApi } from "../apps/api/test/support/test-api.js";
import { emptyStores, serve } from "./processes.js";

const MOST_GROWTH_MB = 300;
const SLOW = { timeout: 240_000 };

/** A server process with `count` jobs that all have its owner on them, on the same days. */
async function serverWithJobs(count) {
  const env = await emptyStores("embedded");
  const seeder = new TestApi();
  await seeder.start({ env, remove: async () => undefined });
  const maker = await seeder.newOwner();
  const startAt = new Date(Date.now() + 86_400_000).toISOString();
  const endAt = new Date(Date.now() + 4 * 86_400_000).toISOString();
  const job = await maker.post("/jobs", { ...FOOTPATH, startAt, endAt, assigneeIds: [maker.id] });
  await maker.post(`/jobs/${job.id}/schedule`);
  await copyJob(
    seeder.db,
    job.id,
    Array.from({ length: count - 1 }, (_, at) => ({ number: at + 2 })),
  );
  await seeder.stop();

  const server = await serve(env);
  const { token } = await new Client(server).post("/auth/login", {
    email: maker.user.email,
    password: PASSWORD,
  });
  return { owner: new Client(server, token), job, pid: server.child.pid };
}

async function peakMb(pid) {
  return Number(/VmHWM:\s*(\d+)/.exec(await readFile(`/proc/${pid}/status`, "utf8"))[1]) / 1024;
}

async function expectBounded(pid, work) {
  // Sets the recorded peak back to what the process holds now.
  await writeFile(`/proc/${pid}/clear_refs`, "5");
  const before = await peakMb(pid);
  await work();
  const growth = (await peakMb(pid)) - before;
  expect(growth).toBeLessThan(MOST_GROWTH_MB);
}

const picture = (width, height, channels = 3) =>
  sharp({ create: { width, height, channels, background: "grey" } });
const deepPng = (width, height, progressive) =>
  picture(width, height, 4).toColourspace("rgb16").png({ progressive, compressionLevel: 3 }).toBuffer();

test("photos take under 300 MB, whatever arrives at once", SLOW, async () => {
  const { owner, job, pid } = await serverWithJobs(1);
  const turned = await picture(8064, 6048).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const heaviest = Buffer.concat([await picture(8, 8).jpeg().toBuffer()], 25 * 2 ** 20);
  const uploads = [
    ...Array(3).fill([await deepPng(10_000, 10_000, true), 413]),
    [await deepPng(60_000, 400, false), 413],
    ...Array(3).fill([turned, 201]),
    ...Array(16).fill([heaviest, 201]),
  ];
  await expectBounded(pid, async () => {
    const answers = await Promise.all(
      uploads.map(([bytes]) => owner.send("POST", `/jobs/${job.id}/photos`, photoForm({}, bytes))),
    );
    expect(answers.map(({ status }) => status)).toEqual(uploads.map(([, status]) => status));
  });
});

test("2,000 overlapping jobs take under 300 MB in every view of clashes", SLOW, async () => {
  const { owner, job, pid } = await serverWithJobs(2000);
  const moveTo = new Date(Date.parse(job.startAt) + 86_400_000).toISOString().slice(0, 10);
  const preview = (ids) =>
    owner.post("/schedule/changes", { dryRun: true, changes: ids.map((jobId) => ({ jobId, moveTo })) });
  await expectBounded(pid, async () => {
    const { items } = await owner.get("/attention");
    const clashing = items.filter(({ kind }) => kind === "clash");
    expect(clashing).toHaveLength(2000);
    expect((await owner.get(`/schedule?week=${clashing[0].clash.day}`)).clashes).toHaveLength(2000);
    expect((await owner.get(`/schedule/availability?jobId=${job.id}`)).items[0].busyRefs).toHaveLength(1999);
    expect((await preview([job.id])).clashes).toHaveLength(1999);
    expect((await preview(clashing.slice(0, 200).map(({ jobId }) => jobId))).clashes).toHaveLength(5000);
  });
});
