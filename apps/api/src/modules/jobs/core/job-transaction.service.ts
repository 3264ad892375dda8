import { companies, type JobRow, jobs, type Transact, type Tx } from "@concrete/database";
import type { Instant } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { DatabaseService } from "../../../infra/database/database.service.js";
import type { Caller } from "../../../common/caller.js";
import { Clock } from "../../../common/clock.js";
import { blankDeletedResponses } from "./deleted-responses.js";
import { companyJobsFor, refuseUnseenJob, requireEditable, visibleTo } from "./access.js";
import { JOB_COLUMNS, selectJobs } from "./select-jobs.js";
import { refreshJobFigures } from "./stored-figures.js";
import { claimIdempotencyKey, saveResponse } from "./idempotency.js";
import type { WriteContext } from "./write-context.js";
import type { WriteRequest } from "./write-request.js";
import { admitEvidence, alertLateEvidence, type EvidenceKind } from "./late-evidence.js";

/** Locks these jobs for the rest of the write, and has their stored figures refreshed at its end. */
export type LockJobs = (ids: readonly string[]) => Promise<JobRow[]>;

interface WriteOptions {
  dryRun?: boolean;
  /** The jobs that the caller may reach; by default, those that they see. */
  among?: SQL;
  /** Keeps the company's other job writes out. */
  isExclusive?: boolean;
  /** By default, a transaction of its own. */
  transact?: Transact;
}

type Step = <T>(change: (context: WriteContext) => Promise<T>) => Promise<T>;

/** The parts of a write that is too long for one transaction of the embedded database. */
export interface WriteSteps {
  /** May be committed by itself, so it must change nothing that anyone can see. All of these share one `now`. */
  unseen: Step;
  /** The one step in which the write takes effect, with its idempotency key. */
  decisive: Step;
}

class DryRunEnd<T> extends Error {
  constructor(readonly response: T) {
    super("A dry run is rolled back.");
  }
}

/** At least a shared lock, so that a change of settings and a job write cannot work from different settings. */
async function lockSettings(tx: Tx, caller: Caller, isExclusive: boolean): Promise<WriteContext["company"]> {
  const { id, timeZone, workWeek, closedDays } = companies;
  const [settings] = await tx
    .select({ id, timeZone, workWeek, closedDays })
    .from(companies)
    .where(eq(companies.id, caller.companyId))
    .for(isExclusive ? "no key update" : "share");
  return settings ?? caller.company;
}

const readWholeJobs = selectJobs(JOB_COLUMNS);

/** In id order, so that two writes to overlapping sets of jobs cannot deadlock. */
async function lockJobs(tx: Tx, among: SQL, ids: string[]): Promise<JobRow[]> {
  if (ids.length === 0) return [];
  const where = and(inArray(jobs.id, ids), among);
  const rows = await readWholeJobs(tx, { where, orderBy: [jobs.id], lock: "no key update" });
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
  withJobs<T>(
    request: WriteRequest,
    { jobIds, ...options }: WriteOptions & { jobIds: readonly string[] },
    change: (context: WriteContext, locked: JobRow[]) => Promise<T>,
  ): Promise<T> {
    return this.run(request, options, async (context, lock) => change(context, await lock(jobIds)));
  }

  /** For a change that finds its jobs as it goes. No other job of the company changes while it runs. */
  withSchedule<T>(
    request: WriteRequest,
    { dryRun }: Pick<WriteOptions, "dryRun">,
    change: (context: WriteContext, lock: LockJobs) => Promise<T>,
  ): Promise<T> {
    return this.run(request, { dryRun, isExclusive: true }, change);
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

  /** For use within `DatabaseService.inSteps`. */
  stepsOf(request: WriteRequest, transact: Transact): WriteSteps {
    const { caller } = request;
    const now = this.clock.now();
    return {
      unseen: (change) =>
        transact(async (tx) => change({ tx, caller, now, company: await lockSettings(tx, caller, false) })),
      decisive: (change) => this.run(request, { transact }, change),
    };
  }

  private async run<T>(
    request: WriteRequest,
    {
      dryRun = false,
      among = visibleTo(request.caller),
      isExclusive = false,
      transact = (work) => this.database.transaction(work),
    }: WriteOptions,
    change: (context: WriteContext, lock: LockJobs) => Promise<T>,
  ): Promise<T> {
    const { caller } = request;
    try {
      return await transact(async (tx) => {
        const saved = dryRun ? null : await claimIdempotencyKey<T>(tx, request, this.clock.now());
        if (saved) return saved.value;
        const company = await lockSettings(tx, caller, isExclusive);
        const ids: string[] = [];
        const lock: LockJobs = async (jobIds) => {
          const rows = await lockJobs(tx, among, [...new Set(jobIds)]);
          ids.push(...rows.map(({ id }) => id));
          return rows;
        };
        const context = { tx, caller, company, now: this.clock.now() };
        const response = await change(context, lock);
        if (dryRun) throw new DryRunEnd(response);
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
}
