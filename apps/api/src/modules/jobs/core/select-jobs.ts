import { type JobRow, jobs, type Queryable } from "@concrete/database";
import { getTableColumns } from "drizzle-orm";

import { queryRows, type RowChoice } from "../../../common/query-rows.js";

export type JobSelector<Row> = (db: Queryable, choice: RowChoice) => Promise<Row[]>;

/** Reads these columns of many jobs at once. */
export function selectJobs<Name extends keyof JobRow>(
  names: readonly Name[],
): JobSelector<Pick<JobRow, Name>> {
  const query = queryRows(jobs, names);
  return (db, choice) => query(choice).run(db);
}

export const JOB_COLUMNS = Object.keys(getTableColumns(jobs)) as (keyof JobRow)[];
