/** Recomputes the stored figures of all of a company's jobs. */
import { companies, jobs, nextTurn, type Tx } from "@concrete/database";
import { FIGURES_VERSION } from "@concrete/domain";
import { between, eq, lt, max, type SQL, sql } from "drizzle-orm";
import { blankDeletedResponses } from "./deleted-responses.js";
import { refreshJobDays, refreshJobFigures } from "./stored-figures.js";
import type { FigureSettings } from "./write-context.js";
import { onlyRow } from "../../../common/only-row.js";
import { correctStoredTimes } from "./stored-times.js";

const JOBS_PER_BATCH = 200;

async function lastJobNumber(tx: Tx, companyId: string): Promise<number> {
  const rows = await tx
    .select({ last: max(jobs.number) })
    .from(jobs)
    .where(eq(jobs.companyId, companyId));
  return onlyRow(rows).last ?? 0;
}

function batchThrough(last: number, companyId: string): SQL {
  return sql`${eq(jobs.companyId, companyId)} and ${between(jobs.number, last - JOBS_PER_BATCH + 1, last)}`;
}

async function refreshEveryJob(tx: Tx, company: FigureSettings): Promise<void> {
  for (let last = await lastJobNumber(tx, company.id); last > 0; last -= JOBS_PER_BATCH) {
    await refreshJobFigures(tx, company.timeZone, batchThrough(last, company.id));
    // The embedded database runs on this thread, so timers and signals need a turn.
    await nextTurn();
  }
}

/**
 * Moves the newest batch of stale jobs to the company's zone, and tells whether more are left. The lock on the
 * company's row keeps out job writes, and a further change of zone, until the commit.
 */
export async function refreshSomeStaleDays(tx: Tx, companyId: string): Promise<boolean> {
  const own = eq(companies.id, companyId);
  const { timeZone, staleDaysThrough } = onlyRow(
    await tx.select().from(companies).where(own).for("no key update"),
  );
  if (staleDaysThrough === 0) return false;
  await refreshJobDays(tx, timeZone, batchThrough(staleDaysThrough, companyId));
  const left = Math.max(staleDaysThrough - JOBS_PER_BATCH, 0);
  await tx.update(companies).set({ staleDaysThrough: left }).where(own);
  return left > 0;
}

/** Call it in the transaction that changes the zone. The newest jobs move with it, and `ZoneChanges` moves the rest. */
export async function beginZoneChange(tx: Tx, companyId: string): Promise<void> {
  const staleDaysThrough = await lastJobNumber(tx, companyId);
  await tx.update(companies).set({ staleDaysThrough }).where(eq(companies.id, companyId));
  await refreshSomeStaleDays(tx, companyId);
}

/** Brings up to date the data that an earlier release wrote, whether it was found at start or came from a backup. */
export async function refreshOutdatedFigures(tx: Tx): Promise<void> {
  const isOutdated = lt(companies.figuresVersion, FIGURES_VERSION);
  // Even an update of no rows would stop a server on a full disk from starting.
  if ((await tx.$count(companies, isOutdated)) === 0) return;
  const outdated = await tx
    .update(companies)
    .set({ figuresVersion: FIGURES_VERSION })
    .where(isOutdated)
    .returning();
  await correctStoredTimes(tx);
  await blankDeletedResponses(tx);
  for (const company of outdated) await refreshEveryJob(tx, company);
}
