import { jobCounters, jobs } from "@concrete/database";
import { type SQL, sql } from "drizzle-orm";

import type { Bound } from "../../../common/prepared-query.js";

/** Every read that could meet a draft goes through this, so that nobody sees a part of an import. */
export function jobsOf(companyId: Bound<string>): SQL {
  const hidden = sql`select unnest(${jobCounters.hiddenNumbers}) from ${jobCounters} where ${jobCounters.companyId} = ${companyId}`;
  return sql`(${jobs.companyId} = ${companyId} and ${jobs.number} not in (${hidden}))`;
}
