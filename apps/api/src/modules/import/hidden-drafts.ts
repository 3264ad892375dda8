/**
 * An import's drafts are written, or deleted, a few at a time while they are hidden. One small write then shows
 * or hides them all. Any that are found hidden outside an import or an undo are left over, and are deleted.
 */
import { jobCounters, jobs, type Queryable, type Transact, type Tx } from "@concrete/database";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

/** The embedded database blocks the server during a step, and keeps the memory that its largest statement took. */
export const DRAFTS_PER_STEP = 500;

const { hiddenNumbers } = jobCounters;
const HAS_HIDDEN = sql`${hiddenNumbers} <> '{}'`;

/** Hides the jobs whose numbers a SELECT gives, whether or not they exist yet, and returns their count. */
export async function hideDrafts(tx: Tx, companyId: string, numbers: SQL): Promise<number> {
  const [hidden] = await tx
    .update(jobCounters)
    .set({ hiddenNumbers: sql`array(${numbers})` })
    .where(eq(jobCounters.companyId, companyId))
    .returning({ count: sql<number>`cardinality(${hiddenNumbers})` });
  return hidden?.count ?? 0;
}

export async function showHiddenDrafts(tx: Tx, companyId: string): Promise<void> {
  await tx.update(jobCounters).set({ hiddenNumbers: [] }).where(eq(jobCounters.companyId, companyId));
}

/** Tells whether there were any. */
async function deleteSome(tx: Tx, companyId: string): Promise<boolean> {
  const own = eq(jobCounters.companyId, companyId);
  const [some] = await tx
    .select({ numbers: sql<number[]>`to_json(${hiddenNumbers}[:${DRAFTS_PER_STEP}::int])` })
    .from(jobCounters)
    .where(and(own, HAS_HIDDEN))
    .for("no key update");
  if (!some) return false;
  await tx.delete(jobs).where(and(eq(jobs.companyId, companyId), inArray(jobs.number, some.numbers)));
  await tx
    .update(jobCounters)
    .set({ hiddenNumbers: sql`${hiddenNumbers}[${DRAFTS_PER_STEP + 1}::int:]` })
    .where(own);
  return true;
}

export async function deleteHiddenDrafts(step: Transact, companyId: string): Promise<void> {
  while (await step((tx) => deleteSome(tx, companyId)));
}

export async function companiesWithHiddenDrafts(db: Queryable): Promise<string[]> {
  const rows = await db.select({ id: jobCounters.companyId }).from(jobCounters).where(HAS_HIDDEN);
  return rows.map(({ id }) => id);
}
