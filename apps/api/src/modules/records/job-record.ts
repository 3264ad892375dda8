/** What a record may show of a job. Notes, orders, overruns and reviews are never read, so they cannot be printed. */
import {
  type JobRow,
  type MeasurementRow,
  measurements,
  type PhotoRow,
  photos,
  type Queryable,
  type SignOffRow,
  signOffs,
} from "@concrete/database";
import { PHOTO_STAGES } from "@concrete/domain";
import { eq } from "drizzle-orm";

import { listItems } from "../jobs/core/items.js";
import { selectJobs } from "../jobs/core/select-jobs.js";

const RECORD_COLUMNS = [
  ...(["id", "number", "status", "jobType", "client", "clientRef", "address", "suburb"] as const),
  ...(["startAt", "endAt", "reportDay", "priceCents", "unmeasured"] as const),
  ...(["slabDm2", "kerbMm", "footingMm", "measuredLitres", "spoilLitres"] as const),
];

export type RecordedJob = Pick<JobRow, (typeof RECORD_COLUMNS)[number]>;

export const readRecordedJobs = selectJobs(RECORD_COLUMNS);

export interface JobRecord {
  job: RecordedJob;
  measurements: MeasurementRow[];
  signOff: SignOffRow | undefined;
  /** By stage, then by when they were taken. */
  photos: PhotoRow[];
}

/** How the whole document is to be written. */
export interface RecordOptions {
  prices: boolean;
  timeZone: string;
  nameOf: (userId: string) => string;
}

function inRecordOrder(a: PhotoRow, b: PhotoRow): number {
  return (
    PHOTO_STAGES.indexOf(a.stage) - PHOTO_STAGES.indexOf(b.stage) || a.takenAt.getTime() - b.takenAt.getTime()
  );
}

export async function readJobRecord(db: Queryable, job: RecordedJob): Promise<JobRecord> {
  const [signOff] = await db.select().from(signOffs).where(eq(signOffs.jobId, job.id));
  return {
    job,
    signOff,
    measurements: await listItems(db, measurements, job.id),
    photos: (await listItems(db, photos, job.id)).sort(inRecordOrder),
  };
}
