import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { jobs, openDatabase } from "@concrete/database";
import { jobRef, jobSearchText } from "@concrete/domain";
import { expect, onTestFinished, test } from "vitest";

import { startServer } from "../apps/api/dist/server.js";
import { Account, realApp, sees, signIn } from "./support/browser.js";
import { button, fill, TODAY_7AM } from "./support/jobs.js";

const app = realApp();
const JOB_COUNT = 10_000;
const OPEN_COUNT = 300;
const CLOSED_PAGE = 50;
const MAX_ROWS = 80;
const BATCH = 500;

/** The API would take minutes to enter this many, so one real job is copied in the database. */
async function copyTheJob(folder) {
  const database = await openDatabase({ folder: join(folder, "database") });
  const [original] = await database.db.select().from(jobs);
  const copies = Array.from({ length: JOB_COUNT - 1 }, (_, n) => ({
    ...original,
    id: randomUUID(),
    number: n + 2,
    searchText: jobSearchText(jobRef(n + 2), original),
    status: n < OPEN_COUNT - 1 ? "scheduled" : "cancelled",
  }));
  for (let from = 0; from < copies.length; from += BATCH) {
    await database.db.insert(jobs).values(copies.slice(from, from + BATCH));
  }
  await database.close();
}

async function busyCompany() {
  const folder = await mkdtemp(join(tmpdir(), "concrete-"));
  const start = () => startServer({ env: { HOST: "127.0.0.1", PORT: "0", DATA_DIR: folder }, now: app.now });
  let server = await start();
  onTestFinished(async () => {
    await server.close();
    await rm(folder, { recursive: true, force: true });
  });
  const manager = await Account.register(server.url);
  const crew = await manager.hire("Sam Reid");
  await manager.addJob({ startAt: TODAY_7AM, assigneeIds: [crew.id] });
  await server.close();
  await copyTheJob(folder);
  server = await start();
  return { manager, url: server.url };
}

test("with 10,000 jobs, the list fetches the open ones and a page of closed ones, and mounts few rows", async () => {
  const { manager, url } = await busyCompany();
  const page = await app.open();
  const fetched = new Map();
  page.on("response", async (response) => {
    const { pathname } = new URL(response.url());
    if (!pathname.startsWith("/jobs") || pathname === "/jobs/sheet-tags") return;
    const body = await response.json().catch(() => ({ items: [] }));
    for (const job of body.items ?? [body]) fetched.set(job.id, job.status);
  });
  const count = (status) => [...fetched.values()].filter((each) => each === status).length;
  const rows = button(page, /^J-\d+/);
  await page.goto(`${url}/app/`);
  await signIn(page, manager);

  await rows.first().waitFor();
  await expect.poll(() => [count("scheduled"), count("cancelled")]).toEqual([OPEN_COUNT, CLOSED_PAGE]);
  const mounted = [];
  for (let turn = 0; turn < 15; turn += 1) {
    // One step in the page, because the list may unmount a row between finding it and scrolling to it.
    const last = await rows.evaluateAll((all) => (all.at(-1).scrollIntoView(), all.at(-1).textContent));
    await expect.poll(() => rows.last().textContent()).not.toBe(last);
    mounted.push(await rows.count());
  }
  expect(Math.max(...mounted)).toBeLessThan(MAX_ROWS);
  expect(fetched.size).toBe(OPEN_COUNT + CLOSED_PAGE);

  await button(page, "Show older jobs").dispatchEvent("click");
  await expect.poll(() => count("cancelled")).toBe(2 * CLOSED_PAGE);

  await fill(page, { "Search jobs": "j-4321" });
  await sees(page, "J-4321 · Footpath");
  expect(await rows.count()).toBe(1);
});
