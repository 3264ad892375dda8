import { companies, type JobRow, jobs, type Tx } from "@concrete/database";
import type { Instant } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { DatabaseService } from "../../../infra/database/database.service.js";
import type { Caller } from "../../../common/caller.js";
import { Clock } from "../../../common/clock.js";
import { blankDeletedResponses } from "./deleted-responses.js";
import { companyJobsFor, refuseUnseenJob, requireEditable, visibleTo } from "./access.js";
import { type FigureSettings, refreshJobFigures } from "./stored-figures.js";
import { claimIdempotencyKey, saveResponse } from "./idempotency.js";
import type { WriteRequest } from "./write-request.js";
import { admitEvidence, alertLateEvidence, type EvidenceKind, recordDepartures } from "./late-evidence.js";

/** What a change works with, inside its transaction. */
export interface WriteContext {
  tx: Tx;
  caller: Caller;
  /** As they stand under the lock, which may be newer than `caller.company`. */
  company: FigureSettings;
  now: Date;
}

interface WriteTarget {
  jobIds: readonly string[];
  dryRun?: boolean;
  /** The jobs that the caller may reach; by default, those that they see. */
  among?: SQL;
}

class DryRunEnd<T> extends Error {
  constructor(readonly answer: T) {
    super("A dry run is rolled back.");
  }
}

/** A shared lock, so that a change of settings and a job write cannot store figures from different settings. */
async function holdSettings(tx: Tx, caller: Caller): Promise<FigureSettings> {
  const [settings] = await tx
    .select({ id: companies.id, timeZone: companies.timeZone })
    .from(companies)
    .where(eq(companies.id, caller.companyId))
    .for("share");
  return settings ?? caller.company;
}

/** In id order, so that two writes to overlapping sets of jobs cannot deadlock. */
async function lockJobs(tx: Tx, among: SQL, ids: string[]): Promise<JobRow[]> {
  if (ids.length === 0) return [];
  const rows = await tx
    .select()
    .from(jobs)
    .where(and(inArray(jobs.id, ids), among))
    .orderBy(jobs.id)
    .for("no key update");
  return rows.length === ids.length ? rows : refuseUnseenJob();
}

/**
 * The one path for every write to a job or its children. In one transaction it claims the idempotency
 * key, locks the jobs, checks access, makes the change and refreshes the stored figures.
 * A change answers with plain JSON, which is kept for repeats.
 */
@Injectable()
export class JobTransactionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Several jobs, all or nothing. A dry run answers the same and keeps nothing, not even its key. */
  async toJobs<T>(
    writer: WriteRequest,
    { jobIds, dryRun = false, among = visibleTo(writer.caller) }: WriteTarget,
    change: (write: WriteContext, locked: JobRow[]) => Promise<T>,
  ): Promise<T> {
    const { caller } = writer;
    const ids = [...new Set(jobIds)];
    try {
      return await this.database.transaction(async (tx) => {
        const first = dryRun ? null : await claimIdempotencyKey<T>(tx, writer, this.clock.now());
        if (first) return first.value;
        const company = await holdSettings(tx, caller);
        const locked = await lockJobs(tx, among, ids);
        const write = { tx, caller, company, now: this.clock.now() };
        const answer = await change(write, locked);
        if (dryRun) throw new DryRunEnd(answer);
        await recordDepartures(write, locked);
        if (ids.length > 0) await refreshJobFigures(tx, company.timeZone, inArray(jobs.id, ids));
        if (writer.request.startsWith("DELETE ")) await blankDeletedResponses(tx, ids);
        await saveResponse(tx, writer, answer);
        return answer;
      });
    } catch (error) {
      if (error instanceof DryRunEnd) return error.answer as T;
      throw error;
    }
  }

  /** One job in any status. The change decides what that status allows. */
  toJob<T>(
    writer: WriteRequest,
    jobId: string,
    change: (write: WriteContext, job: JobRow) => Promise<T>,
  ): Promise<T> {
    return this.toJobs(writer, { jobIds: [jobId] }, (write, [job]) =>
      change(write, job ?? refuseUnseenJob()),
    );
  }

  /** A new photo or measurement. One that was saved in time is taken even after a sign-off or a change of crew. */
  addEvidence<T>(
    writer: WriteRequest,
    jobId: string,
    { what, savedAt }: { what: EvidenceKind; savedAt: Instant | undefined },
    add: (write: WriteContext, job: JobRow, late: boolean) => Promise<T>,
  ): Promise<T> {
    const target = { jobIds: [jobId], among: companyJobsFor(writer.caller) };
    return this.toJobs(writer, target, async (write, [job = refuseUnseenJob()]) => {
      const late = await admitEvidence(write.tx, write.caller, job, { savedAt, now: write.now });
      if (late) await alertLateEvidence(write, job, what);
      return add(write, job, late);
    });
  }

  /** One job that is neither completed nor cancelled. */
  toEditableJob<T>(
    writer: WriteRequest,
    jobId: string,
    change: (write: WriteContext, job: JobRow) => Promise<T>,
  ): Promise<T> {
    return this.toJob(writer, jobId, (write, job) => {
      requireEditable(job);
      return change(write, job);
    });
  }
}
