import { companies, type JobRow, jobs } from "@concrete/database";
import { type Company, FIGURES_VERSION, type PhotoRequestResult, stagesToBits } from "@concrete/domain";
import { eq, sql } from "drizzle-orm";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";

import { beginZoneChange } from "../src/modules/jobs/core/company-figures.js";
import { refreshJobFigures } from "../src/modules/jobs/core/stored-figures.js";
import { PhotoStore } from "../src/infra/storage/photo-store.js";
import { backUp } from "../src/operator/backup.js";
import { restore } from "../src/operator/restore.js";
import { at, days, enterJob, type JobEntry, slab, TRENCH } from "./support/job-book.js";
import { type Person, TestApi, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("06-01 08:00") });

const ENTRIES: JobEntry[] = [
  { status: "draft" },
  { ...days("01-11", "01-15"), parts: [slab(3)], booked: [4] },
  { startAt: at("04-01 23:00"), endAt: at("04-05 00:00"), status: "in_progress", stages: ["pour"] },
  { ...days("02-01", "02-05"), signedAt: at("02-03 00:30"), parts: [TRENCH] },
  { ...days("03-01"), signedAt: at("02-20 23:30"), stages: ["before", "finish"] },
  { ...days("05-03"), status: "cancelled" },
];

/** Their numbers are spread out, so that they lie at the edges of several batches. */
async function ownerWithJobs(): Promise<Person> {
  const owner = await api.newOwner();
  const numbers = [1, 201, 202, 1000, 1700, 2001];
  for (const entry of ENTRIES) {
    const { id } = await enterJob(owner, entry);
    await api.db.update(jobs).set({ number: numbers.shift() }).where(eq(jobs.id, id));
    await api.db.transaction((tx) => refreshJobFigures(tx, owner.company.timeZone, eq(jobs.id, id)));
  }
  return owner;
}

function rowsOf({ company }: Person, { db } = api): Promise<JobRow[]> {
  return db.select().from(jobs).where(eq(jobs.companyId, company.id)).orderBy(jobs.number);
}

it("gives a new time zone the days that recomputing everything gives, in that company only", async () => {
  const [owner, other] = [await ownerWithJobs(), await ownerWithJobs()];
  const [inSydney, others] = [await rowsOf(owner), await rowsOf(other)];
  for (const timeZone of ["America/Chicago", "Pacific/Auckland", "Australia/Perth"]) {
    await owner.patch("/company", { timeZone });
    const stored = await rowsOf(owner);
    expect(stored).not.toEqual(inSydney);
    await api.db.transaction((tx) => refreshJobFigures(tx, timeZone, eq(jobs.companyId, owner.company.id)));
    expect(await rowsOf(owner)).toEqual(stored);
    expect(await rowsOf(other)).toEqual(others);
  }
  await owner.patch("/company", { timeZone: "Australia/Sydney" });
  expect(await rowsOf(owner)).toEqual(inSydney);
});

async function expectDaysOfItsZone(owner: Person): Promise<void> {
  const stored = await rowsOf(owner);
  const { timeZone } = await owner.get<Company>("/company");
  await api.db.transaction((tx) => refreshJobFigures(tx, timeZone, eq(jobs.companyId, owner.company.id)));
  expect(stored).toEqual(await rowsOf(owner));
}

it("finishes at start a change of time zone that was killed after its first transaction", async () => {
  const owner = await ownerWithJobs();
  const { id } = owner.company;
  await api.db.transaction(async (tx) => {
    await tx.update(companies).set({ timeZone: "America/Chicago" }).where(eq(companies.id, id));
    await beginZoneChange(tx, id);
  });
  const halfDone = await rowsOf(owner);
  await api.restart();
  expect(await rowsOf(owner)).not.toEqual(halfDone);
  await expectDaysOfItsZone(owner);
});

it("leaves every job in the company's last zone when changes overlap", async () => {
  const owner = await ownerWithJobs();
  const zones = ["America/Chicago", "Pacific/Auckland", "Europe/London"];
  await Promise.all(zones.map((timeZone) => owner.patch("/company", { timeZone })));
  await expectDaysOfItsZone(owner);
});

it("follows a change of the QA stages without writing to a job", async () => {
  const owner = await ownerWithJobs();
  const before = await rowsOf(owner);
  await owner.patch("/company", { qaStages: ["before", "pour", "finish"] });
  expect(await rowsOf(owner)).toEqual(before);
  const asked = await owner.post<PhotoRequestResult>(`/jobs/${before[1]?.id}/photo-request`);
  expect(asked.missingStages).toEqual(["before", "pour"]);
});

it.each([1, 2])("recomputes version %i's figures, in a restored backup and at start", async (version) => {
  const owner = await ownerWithJobs();
  await owner.patch("/company", { qaStages: ["before", "finish"] });
  const current = await rowsOf(owner);
  // The first stored only the stages that the company had turned on.
  const on = stagesToBits(["before", "finish"]);
  await api.db
    .update(jobs)
    .set({
      requiredStageBits: on,
      missingStageBits: sql`${jobs.missingStageBits} & ${on}::smallint`,
      searchText: sql`default`,
      clientKey: "ōtaki",
      overrunLitres: 400,
      unmeasured: false,
    })
    .where(eq(jobs.companyId, owner.company.id));
  await api.db.update(companies).set({ figuresVersion: version }).where(eq(companies.id, owner.company.id));
  expect(await rowsOf(owner)).not.toEqual(current);

  const archive = join(api.dataDir, `backup-${version}.tar.gz`);
  await backUp(api.db, api.app.get(PhotoStore), api.dataDir, archive);
  const restored = new TestApi();
  await restored.start();
  onTestFinished(() => restored.stop());
  await restore(restored.db, restored.app.get(PhotoStore), archive);
  await api.restart();

  for (const server of [restored, api]) {
    expect(await rowsOf(owner, server)).toEqual(current);
    const versions = await server.db.selectDistinct({ version: companies.figuresVersion }).from(companies);
    expect(versions).toEqual([{ version: FIGURES_VERSION }]);
  }
});
