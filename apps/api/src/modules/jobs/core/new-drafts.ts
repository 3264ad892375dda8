/** What every way of making a job shares. */
import { jobCounters, type JobRow, type jobs } from "@concrete/database";
import { type JobFields, jobFigures } from "@concrete/domain";
import { sql } from "drizzle-orm";
import { insertedRow } from "./items.js";
import type { WriteContext } from "./write-context.js";

/** The columns that a person fills in. */
export type JobColumns = Pick<JobRow, Exclude<keyof JobFields, "quotedPrice"> | "priceCents">;

export const BLANK_JOB: JobColumns = {
  jobType: "",
  client: "",
  clientRef: "",
  address: "",
  suburb: "",
  lat: null,
  lng: null,
  startAt: null,
  endAt: null,
  priceCents: 0,
  notes: "",
  assigneeIds: [],
};

const NO_ITEMS = { signedAt: null, measurements: [], orders: [], photoStages: [] };

/** Gives the first of `count` numbers. Anyone else who makes a job in this company waits for the commit. */
export async function takeJobNumbers({ tx, company }: WriteContext, count: number): Promise<number> {
  const counters = await tx
    .insert(jobCounters)
    .values({ companyId: company.id, lastNumber: count })
    .onConflictDoUpdate({
      target: jobCounters.companyId,
      set: { lastNumber: sql`${jobCounters.lastNumber} + ${count}` },
    })
    .returning();
  return insertedRow(counters).lastNumber - count + 1;
}

/** A whole row, with its stored figures. */
export function newDraftRow(
  { caller, company, now }: WriteContext,
  number: number,
  columns: JobColumns,
): typeof jobs.$inferInsert {
  const stamps = { number, companyId: company.id, createdBy: caller.id, createdAt: now, updatedAt: now };
  // An import calls this for every row, and spreads take several times as long.
  const row = Object.assign({ status: "draft" as const }, stamps, columns);
  return Object.assign(row, jobFigures(Object.assign({}, NO_ITEMS, row), company.timeZone));
}
