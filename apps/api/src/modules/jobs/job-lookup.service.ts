import { jobs, materialOrders, measurements, photos, signOffs, tasks } from "@concrete/database";
import {
  CLOSED_STATUSES,
  isClosed,
  type Job,
  JOB_STATUSES,
  type JobSheet,
  type UnclosedJobsUpdate,
  type Page,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, arrayContains, desc, eq, inArray, lt, type SQL } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { findVisibleJob, visibleTo } from "./core/access.js";
import {
  JOB_RECORD_COLUMNS,
  toJobRecord,
  toMeasurementRecord,
  toOrderRecord,
  toPhotoRecord,
  toSignOffRecord,
  toTaskRecord,
} from "./core/mappers.js";
import { selectJobs } from "./core/select-jobs.js";
import { listItems } from "./core/items.js";
import { isCount, readCursor, toPage } from "../../common/paging.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { readSheetReviews } from "../reviews/sheet-reviews.js";
import type { JobListQuery } from "./dto/job.dto.js";
import { matchesSearch } from "./job-search.js";
import { changedBuckets, type HeldBucketsQuery } from "./core/job-buckets.js";

const readRecords = selectJobs(JOB_RECORD_COLUMNS);
/** Listed, because an index cannot find "not closed". */
const UNCLOSED_STATUSES = JOB_STATUSES.filter((status) => !isClosed(status));

/** On these routes, "open" includes drafts. */
function hasStatus(status: NonNullable<JobListQuery["status"]>): SQL {
  if (status === "open") return inArray(jobs.status, UNCLOSED_STATUSES);
  return status === "closed" ? inArray(jobs.status, CLOSED_STATUSES) : eq(jobs.status, status);
}

/** Crew are on all of their jobs, so theirs narrows to those with an undone task of their own. */
function belongsTo(caller: Caller): SQL {
  return arrayContains(caller.role === "manager" ? jobs.assigneeIds : jobs.openTaskAssigneeIds, [caller.id]);
}

/** Reads jobs. */
@Injectable()
export class JobLookupService {
  constructor(private readonly database: DatabaseService) {}

  async list(caller: Caller, { status, q, mine, cursor, limit }: JobListQuery): Promise<Page<Job>> {
    const after = readCursor(cursor, isCount);
    const rows = await readRecords(this.database.db, {
      where: and(
        visibleTo(caller),
        status && hasStatus(status),
        q ? matchesSearch(q) : undefined,
        mine ? belongsTo(caller) : undefined,
        after ? lt(jobs.number, after[0]) : undefined,
      ),
      orderBy: [desc(jobs.number)],
      limit: limit + 1,
    });
    return toPage(
      rows,
      limit,
      (row) => [row.number],
      (row) => toJobRecord(row, caller.role),
    );
  }

  async unclosed(caller: Caller, query: HeldBucketsQuery): Promise<UnclosedJobsUpdate> {
    const where = and(visibleTo(caller), inArray(jobs.status, UNCLOSED_STATUSES));
    const rows = await readRecords(this.database.db, { where, orderBy: [desc(jobs.number)] });
    const records = rows.map((row) => toJobRecord(row, caller.role));
    return changedBuckets(records, ({ id }) => id, query);
  }

  /** One snapshot, so that a sheet never shows a sign-off on a job that is still in progress. */
  sheet(caller: Caller, id: string): Promise<JobSheet> {
    return this.database.db.transaction(
      async (tx) => {
        const job = await findVisibleJob(tx, caller, id);
        const [signOff] = await tx.select().from(signOffs).where(eq(signOffs.jobId, id));
        return {
          ...toJobRecord(job, caller.role),
          tasks: (await listItems(tx, tasks, id)).map(toTaskRecord),
          measurements: (await listItems(tx, measurements, id)).map(toMeasurementRecord),
          photos: (await listItems(tx, photos, id)).map(toPhotoRecord),
          materials: (await listItems(tx, materialOrders, id)).map(toOrderRecord),
          signOff: signOff ? toSignOffRecord(signOff) : null,
          ...(await readSheetReviews(tx, caller, id)),
        };
      },
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
  }
}
