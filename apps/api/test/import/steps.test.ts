/** A large import or undo takes several steps. Between them, and after a failure, it is all or nothing. */
import { jobs } from "@concrete/database";
import type { DraftsPage, Forecast, ImportResult, Job, Page, Report, Suggestions } from "@concrete/domain";
import { Logger } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { afterEach, expect, it, vi } from "vitest";
import { DatabaseService } from "../../src/infra/database/database.service.js";
import { type Person, useTestApi } from "../support/test-api.js";
import { csvOf, importForm } from "./files.js";

const api = useTestApi();

const ROWS = 1100;
const FILE = csvOf([
  ["Order", "Type", "Client", "Address", "Cost"],
  ...Array.from({ length: ROWS }, (_, at) => [`${at}`, "Footpath", "Ryde Council", `${at} High St`, "100"]),
]);
const KEY = { "idempotency-key": "once" };
const TYPED = { jobType: "Kerb", client: "Mr Lee", address: "1 Low St" };

afterEach(() => vi.restoreAllMocks());

function beforeEachStep(act: (step: number) => Promise<void> | void): void {
  const database = api.app.get(DatabaseService);
  const { inSteps } = database;
  let count = 0;
  vi.spyOn(database, "inSteps").mockImplementation((work) =>
    inSteps((step) =>
      work(async (change) => {
        await act((count += 1));
        return step(change);
      }),
    ),
  );
}

function failSteps(fails: (step: number) => boolean): void {
  vi.spyOn(Logger.prototype, "error").mockImplementation(() => undefined);
  beforeEachStep((step) => {
    if (fails(step)) throw new Error("Stopped");
  });
}

/** The number of drafts, which every view must agree on. */
async function draftsSeen(owner: Person): Promise<number> {
  const { count } = (await owner.get<DraftsPage>("/schedule/drafts")).sum;
  const { byStatus } = await owner.get<Report>("/reports");
  expect({
    open: (await owner.get<Page<Job>>("/jobs/open")).items.length,
    forecast: (await owner.get<Forecast>("/forecast")).drafts.count,
    report: byStatus.find(({ status }) => status === "draft")?.count,
    isSuggested: (await owner.get<Suggestions>("/suggestions")).clients.length > 0,
    isListed: (await owner.get<Page<unknown>>("/jobs/imports")).items.length > 0,
  }).toEqual({ open: count, forecast: count, report: count, isSuggested: count > 0, isListed: count > 0 });
  return count;
}

const rowsStored = ({ company }: Person): Promise<number> =>
  api.db.$count(jobs, eq(jobs.companyId, company.id));
const bring = (owner: Person): Promise<ImportResult> => owner.post("/jobs/import", importForm(FILE), KEY);

it("shows all of an import or none of it, while it is saved and while it is undone", async () => {
  const owner = await api.newOwner();
  const seen = new Set<number>();
  beforeEachStep(async () => void seen.add(await draftsSeen(owner)));
  const { importId } = await bring(owner);
  expect(await draftsSeen(owner)).toBe(ROWS);
  expect(await owner.post(`/jobs/imports/${importId}/undo`)).toEqual({ removed: ROWS, kept: 0 });
  expect([...seen]).toEqual([0, ROWS]);
  expect(await rowsStored(owner)).toBe(0);
});

it("keeps nothing of an import that fails part way, and takes it again under the same key", async () => {
  const owner = await api.newOwner();
  failSteps((step) => step === 7);
  expect((await owner.send("POST", "/jobs/import", importForm(FILE), KEY)).status).toBe(500);
  expect(await rowsStored(owner)).toBe(0);
  expect(await bring(owner)).toMatchObject({ created: ROWS });
  expect(await draftsSeen(owner)).toBe(ROWS);
});

it.each(["a restart", "the next import"])("hides what a kill leaves, until %s deletes it", async (next) => {
  const owner = await api.newOwner();
  failSteps((step) => step >= 7);
  await owner.send("POST", "/jobs/import", importForm(FILE), KEY);
  vi.restoreAllMocks();
  expect(await draftsSeen(owner)).toBe(0);
  expect(await owner.post("/jobs/import", importForm(FILE, { dryRun: true }))).toMatchObject({
    created: ROWS,
  });
  const left = next === "a restart" ? await api.restart().then(() => 0) : (await bring(owner)).created;
  expect([await rowsStored(owner), await draftsSeen(owner)]).toEqual([left, left]);
});

it("never leaves an undo half done", async () => {
  const owner = await api.newOwner();
  const undo = `/jobs/imports/${(await bring(owner)).importId}/undo`;
  const key = { "idempotency-key": "undo" };
  failSteps((step) => step >= 5);
  expect((await owner.send("POST", undo, {}, key)).status).toBe(500);
  vi.restoreAllMocks();
  expect([0, ROWS]).toContain(await draftsSeen(owner));
  await api.restart();
  expect(await owner.post(undo, {}, key)).toEqual({ removed: ROWS, kept: 0 });
  expect(await rowsStored(owner)).toBe(0);
});

it("does not bring back an undone import when its request is repeated", async () => {
  const owner = await api.newOwner();
  const first = await bring(owner);
  await owner.post(`/jobs/imports/${first.importId}/undo`);
  expect(await bring(owner)).toEqual(first);
  expect(await owner.post("/jobs", TYPED)).toMatchObject({ ref: `J-${ROWS + 1}` });
  expect(await rowsStored(owner)).toBe(1);
});

// On PostgreSQL, a new job and a change of zone wait for the import.
it.skipIf(process.env.TEST_DATABASE_URL)("lets other writes in between its steps", async () => {
  const owner = await api.newOwner();
  beforeEachStep(async (step) => {
    if (step !== 6) return;
    expect(await owner.post("/jobs", TYPED)).toMatchObject({ ref: `J-${ROWS + 1}` });
    await owner.patch("/company", { timeZone: "America/Chicago" });
  });
  await bring(owner);
  expect(await draftsSeen(owner)).toBe(ROWS + 1);
});
