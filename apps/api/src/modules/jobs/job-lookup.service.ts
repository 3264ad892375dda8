import { jobs, materialOrders, measurements, photos, signOffs, tasks } from "@concrete/database";
import {
  clientKey,
  CLOSED_STATUSES,
  isClosed,
  type Job,
  JOB_STATUSES,
  type JobSheet,
  type OpenJobsUpdate,
  type Page,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, arrayContains, desc, eq, inArray, like, lt, or, type SQL, sql } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { findVisibleJob, visibleTo } from "../../common/job-access.js";
import {
  JOB_RECORD_COLUMNS,
  toJobRecord,
  toMeasurementRecord,
  toOrderRecord,
  toPhotoRecord,
  toSignOffRecord,
  toTaskRecord,
} from "../../common/job-records.js";
import { jobReader } from "../../common/job-reader.js";
import { listItems } from "../../common/job-rows.js";
import { isCount, readCursor, toPage } from "../../common/paging.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { JobListQuery, OpenJobsQuery } from "./dto/job.dto.js";
import { openJobsUpdate } from "./open-jobs-update.js";

const readRecords = jobReader(JOB_RECORD_COLUMNS);
/** Listed, because an index cannot find "not closed". */
const UNCLOSED_STATUSES = JOB_STATUSES.filter((status) => !isClosed(status));

function hasStatus(status: NonNullable<JobListQuery["status"]>): SQL {
  if (status === "open") return inArray(jobs.status, UNCLOSED_STATUSES);
  return status === "closed" ? inArray(jobs.status, CLOSED_STATUSES) : eq(jobs.status, status);
}

/** A LIKE pattern in which the user's own % and _ are plain characters. */
function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

/** Every job may have to be tried, so its texts are lowered in one go, and its ref only if that could match. */
function matches(text: string): SQL | undefined {
  const pattern = containing(text);
  const couldBeRef = /^j?-?\d*$/i.test(text);
  return or(
    like(jobs.clientKey, containing(clientKey(text))),
    sql`lower(${jobs.clientRef} || E'\\n' || ${jobs.address} || E'\\n' || ${jobs.suburb}) like lower(${pattern})`,
    couldBeRef ? sql`'j-' || to_char(${jobs.number}, 'FM9999990000') like lower(${pattern})` : undefined,
  );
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
        q ? matches(q) : undefined,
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

  async open(caller: Caller, { held = "" }: OpenJobsQuery): Promise<OpenJobsUpdate> {
    const where = and(visibleTo(caller), hasStatus("open"));
    const rows = await readRecords(this.database.db, { where, orderBy: [desc(jobs.number)] });
    return openJobsUpdate(
      rows.map((row) => toJobRecord(row, caller.role)),
      held.split("."),
    );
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
        };
      },
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
  }
}
