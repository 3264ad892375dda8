import { jobs } from "@concrete/database";
import { type ImportedJob, moneyToCents } from "@concrete/domain";
import { sql } from "drizzle-orm";
import chunk from "lodash/chunk.js";
import { insertMany } from "../../common/bulk-write.js";
import type { WriteSteps } from "../jobs/core/job-transaction.service.js";
import { toDate } from "../jobs/core/mappers.js";
import { BLANK_JOB, newDraftRow, takeJobNumbers } from "../jobs/core/new-drafts.js";
import { DRAFTS_PER_STEP, hideDrafts } from "./hidden-drafts.js";

/** Leaves them hidden. */
export async function insertDrafts(steps: WriteSteps, importId: string, fresh: ImportedJob[]): Promise<void> {
  let number = await steps.unseen(async (context) => {
    const first = await takeJobNumbers(context, fresh.length);
    const numbers = sql`select generate_series(${first}::int, ${first + fresh.length - 1}::int)`;
    await hideDrafts(context.tx, context.company.id, numbers);
    return first;
  });
  for (const part of chunk(fresh, DRAFTS_PER_STEP)) {
    await steps.unseen((context) => {
      const rows = part.map(({ quotedPrice, startAt, endAt, ...text }) => {
        const read = {
          importId,
          priceCents: moneyToCents(quotedPrice),
          startAt: toDate(startAt),
          endAt: toDate(endAt),
        };
        return newDraftRow(context, number++, Object.assign({}, BLANK_JOB, text, read));
      });
      return insertMany(context.tx, jobs, rows);
    });
  }
}
