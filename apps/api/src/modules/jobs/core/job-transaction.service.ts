import { companies, type JobRow, jobs, type Tx } from "@concrete/database";
import type { Instant } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { DatabaseService } from "../../../infra/database/database.service.js";
import type { Caller } from "../../../common/caller.js";
import { Clock } from "../../../common/clock.js";
import { blankDeletedResponses } from "./deleted-responses.js";
import { companyJobsFor, refuseUnseenJob, requireEditable, visibleTo } from "./access.js";
import { refreshJobFigures } from "./stored-figures.js";
import { claimIdempotencyKey, saveResponse } from "./idempotency.js";
import type { FigureSettings, WriteContext } from "./write-context.js";
import type { WriteRequest } from "./write-request.js";
import { admitEvidence, alertLateEvidence, type EvidenceKind, recordDepartures } from "./late-evidence.js";

interface WriteTarget {
  jobIds: readonly string[];
  dryRun?: boolean;
  /** The jobs that the caller may reach; by default, those that they see. */
  among?: SQL;
}

class DryRunEnd<T> extends Error {
  constructor(readonly response: T) {
    super("A dry run is rolled back.");
  }
}

/** A shared lock, so that a change of settings and a job write cannot store figures from different settings. */
async function lockSettings(tx: Tx, caller: Caller): Promise<FigureSettings> {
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
 * The one path for every write to a job or its items. In one transaction it claims the idempotency
 * key, locks the jobs, checks access, makes the change and refreshes the stored figures.
 * A change returns plain JSON, which is saved for repeats.
 */
@Injectable()
export class JobTransactionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Several jobs, all or nothing. A dry run gives the same response and saves nothing, not even its key. */
  async withJobs<T>(
    request: WriteRequest,
    { jobIds, dryRun = false, among = visibleTo(request.caller) }: WriteTarget,
    change: (context: WriteContext, locked: JobRow[]) => Promise<T>,
  ): Promise<T> {
    const { caller } = request;
    const ids = [...new Set(jobIds)];
    try {
      return await this.database.transaction(async (tx) => {
        const saved = dryRun ? null : await claimIdempotencyKey<T>(tx, request, this.clock.now());
        if (saved) return saved.value;
        const company = await lockSettings(tx, caller);
        const locked = await lockJobs(tx, among, ids);
        const context = { tx, caller, company, now: this.clock.now() };
        const response = await change(context, locked);
        if (dryRun) throw new DryRunEnd(response);
        await recordDepartures(context, locked);
        if (ids.length > 0) await refreshJobFigures(tx, company.timeZone, inArray(jobs.id, ids));
        if (request.route.startsWith("DELETE ")) await blankDeletedResponses(tx, ids);
        await saveResponse(tx, request, response);
        return response;
      });
    } catch (error) {
      if (error instanceof DryRunEnd) return error.response as T;
      throw error;
    }
  }

  /** One job in any status. The change decides what that status allows. */
  withJob<T>(
    request: WriteRequest,
    jobId: string,
    change: (context: WriteContext, job: JobRow) => Promise<T>,
  ): Promise<T> {
    return this.withJobs(request, { jobIds: [jobId] }, (context, [job]) =>
      change(context, job ?? refuseUnseenJob()),
    );
  }

  /** A new photo or measurement. One that was saved in time is taken even after a sign-off or a change of crew. */
  addEvidence<T>(
    request: WriteRequest,
    jobId: string,
    { kind, savedAt }: { kind: EvidenceKind; savedAt: Instant | undefined },
    add: (context: WriteContext, job: JobRow, late: boolean) => Promise<T>,
  ): Promise<T> {
    const target = { jobIds: [jobId], among: companyJobsFor(request.caller) };
    return this.withJobs(request, target, async (context, [job = refuseUnseenJob()]) => {
      const late = await admitEvidence(context.tx, context.caller, job, { savedAt, now: context.now });
      if (late) await alertLateEvidence(context, job, kind);
      return add(context, job, late);
    });
  }

  /** One job that is neither completed nor cancelled. */
  withEditableJob<T>(
    request: WriteRequest,
    jobId: string,
    change: (context: WriteContext, job: JobRow) => Promise<T>,
  ): Promise<T> {
    return this.withJob(request, jobId, (context, job) => {
      requireEditable(job);
      return change(context, job);
    });
  }
}
