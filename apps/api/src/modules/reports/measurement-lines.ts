/** The rows of the quantities file, a page of jobs at a time. */
import { type JobRow, measurements, type Queryable } from "@concrete/database";
import {
  type ClaimAmounts,
  type Company,
  measurementAmounts,
  type MeasurementFields,
  type ReportFilter,
} from "@concrete/domain";
import { and, eq, sql } from "drizzle-orm";

import { queryRows } from "../../common/query-rows.js";
import { DIMENSION_COLUMNS } from "../jobs/core/items.js";
import { selectJobs } from "../jobs/core/select-jobs.js";
import { jobPages } from "./job-lines.js";

const JOB_COLUMNS = ["id", "number", "client", "clientRef", "address", "reportDay"] as const;

export interface MeasurementLine {
  job: Pick<JobRow, (typeof JOB_COLUMNS)[number]>;
  measurement: MeasurementFields;
  amounts: ClaimAmounts;
}

const readJobs = selectJobs(JOB_COLUMNS);
const queryMeasurements = queryRows(measurements, ["jobId", "label", ...DIMENSION_COLUMNS]);

export async function* measurementLinePages(
  db: Queryable,
  company: Company,
  filter: ReportFilter,
): AsyncGenerator<MeasurementLine[]> {
  for await (const page of jobPages(db, company, { ...filter, status: "completed" }, readJobs)) {
    const ids = `{${page.map(({ id }) => id).join()}}`;
    const counted = await queryMeasurements({
      where: and(sql`${measurements.jobId} = any(${ids}::uuid[])`, eq(measurements.uncounted, false)),
      orderBy: [measurements.seq],
    }).run(db);
    const byJob = new Map(page.map((job) => [job.id, { job, own: [] as MeasurementFields[] }]));
    for (const measurement of counted) byJob.get(measurement.jobId)?.own.push(measurement);
    yield [...byJob.values()].flatMap(({ job, own }) =>
      own.map((measurement) => ({ job, measurement, amounts: measurementAmounts(measurement) })),
    );
  }
}
