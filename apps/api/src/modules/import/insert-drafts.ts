import { type JobRow, jobs } from "@concrete/database";
import { type ImportedJob, moneyToCents } from "@concrete/domain";
import { sql } from "drizzle-orm";
import chunk from "lodash/chunk.js";
import { toDate } from "../jobs/core/mappers.js";
import type { WriteContext } from "../jobs/core/write-context.js";
import { BLANK_JOB, newDraftRow, takeJobNumbers } from "../jobs/core/new-drafts.js";

/** The embedded database blocks the server during a statement, and keeps the memory that its largest one took. */
const ROWS_PER_STATEMENT = 1000;

/** The rows travel as one JSON value, which is many times quicker than a parameter for each cell. */
async function insertRows({ tx }: WriteContext, rows: Partial<JobRow>[]): Promise<void> {
  const names = Object.keys(rows[0] ?? {}) as (keyof JobRow)[];
  const columns = sql.raw(names.map((name) => `"${jobs[name].name}"`).join());
  const shape = sql.raw(names.map((name) => `"${name}" ${jobs[name].getSQLType()}`).join());
  await tx.execute(
    sql`insert into ${jobs} (${columns}) select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as fresh (${shape})`,
  );
}

export async function insertDrafts(
  context: WriteContext,
  importId: string,
  fresh: ImportedJob[],
): Promise<void> {
  let number = await takeJobNumbers(context, fresh.length);
  for (const part of chunk(fresh, ROWS_PER_STATEMENT)) {
    const rows = part.map(({ quotedPrice, startAt, endAt, ...text }) => {
      const read = {
        importId,
        priceCents: moneyToCents(quotedPrice),
        startAt: toDate(startAt),
        endAt: toDate(endAt),
      };
      return newDraftRow(context, number++, Object.assign({}, BLANK_JOB, text, read));
    });
    await insertRows(context, rows);
  }
}
