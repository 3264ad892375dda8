/** Recomputes the stored figures of all of a company's jobs. */
import { setImmediate as nextTurn } from "node:timers/promises";
import { companies, jobs, type Tx } from "@concrete/database";
import { FIGURES_VERSION } from "@concrete/domain";
import { between, eq, lt, max, sql } from "drizzle-orm";
import { blankDeletedResponses } from "./deleted-responses.js";
import { refreshJobDays, refreshJobFigures } from "./stored-figures.js";
import type { FigureSettings } from "./write-context.js";
import { onlyRow } from "../../../common/only-row.js";
import { correctStoredTimes } from "./stored-times.js";

const JOBS_PER_BATCH = 500;

async function refreshEveryJob(
  tx: Tx,
  company: FigureSettings,
  refresh: typeof refreshJobFigures,
): Promise<void> {
  const own = eq(jobs.companyId, company.id);
  const { last } = onlyRow(
    await tx
      .select({ last: max(jobs.number) })
      .from(jobs)
      .where(own),
  );
  for (let first = 1; first <= (last ?? 0); first += JOBS_PER_BATCH) {
    const batch = between(jobs.number, first, first + JOBS_PER_BATCH - 1);
    await refresh(tx, company.timeZone, sql`${own} and ${batch}`);
    // The embedded database runs on this thread, so timers and signals need a turn.
    await nextTurn();
  }
}

/** Call it after updating the company's row: that row's lock keeps job writes out until the commit. */
export function refreshCompanyDays(tx: Tx, company: FigureSettings): Promise<void> {
  return refreshEveryJob(tx, company, refreshJobDays);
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
  for (const company of outdated) await refreshEveryJob(tx, company, refreshJobFigures);
}
