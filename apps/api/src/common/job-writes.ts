import { companies, type JobRow, jobs, type Tx } from "@concrete/database";
import { Injectable } from "@nestjs/common";
import { and, eq, inArray } from "drizzle-orm";
import { DatabaseService } from "../infra/database/database.service.js";
import type { Caller } from "./caller.js";
import { Clock } from "./clock.js";
import { refuseUnseenJob, requireEditable, visibleTo } from "./job-access.js";
import { type FigureSettings, refreshJobFigures } from "./job-figures.js";
import { claimKey, keepAnswer } from "./job-repeats.js";
import type { Writer } from "./job-writer.js";

/** What a change works with, inside its transaction. */
export interface JobWrite {
  tx: Tx;
  caller: Caller;
  /** As they stand under the lock, which may be newer than `caller.company`. */
  company: FigureSettings;
  now: Date;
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
async function lockJobs(tx: Tx, caller: Caller, ids: string[]): Promise<JobRow[]> {
  if (ids.length === 0) return [];
  const rows = await tx
    .select()
    .from(jobs)
    .where(and(inArray(jobs.id, ids), visibleTo(caller)))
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
export class JobWrites {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Several jobs, all or nothing. A dry run answers the same and keeps nothing, not even its key. */
  async toJobs<T>(
    writer: Writer,
    { jobIds, dryRun = false }: { jobIds: readonly string[]; dryRun?: boolean },
    change: (write: JobWrite, locked: JobRow[]) => Promise<T>,
  ): Promise<T> {
    const { caller } = writer;
    const ids = [...new Set(jobIds)];
    try {
      return await this.database.transaction(async (tx) => {
        const first = dryRun ? null : await claimKey<T>(tx, writer, this.clock.now());
        if (first) return first.value;
        const company = await holdSettings(tx, caller);
        const locked = await lockJobs(tx, caller, ids);
        const answer = await change({ tx, caller, company, now: this.clock.now() }, locked);
        if (dryRun) throw new DryRunEnd(answer);
        if (ids.length > 0) await refreshJobFigures(tx, company.timeZone, inArray(jobs.id, ids));
        await keepAnswer(tx, writer, answer);
        return answer;
      });
    } catch (error) {
      if (error instanceof DryRunEnd) return error.answer as T;
      throw error;
    }
  }

  /** One job in any status. The change decides what that status allows. */
  toJob<T>(writer: Writer, jobId: string, change: (write: JobWrite, job: JobRow) => Promise<T>): Promise<T> {
    return this.toJobs(writer, { jobIds: [jobId] }, (write, [job]) =>
      change(write, job ?? refuseUnseenJob()),
    );
  }

  /** One job that is neither completed nor cancelled. */
  toEditableJob<T>(
    writer: Writer,
    jobId: string,
    change: (write: JobWrite, job: JobRow) => Promise<T>,
  ): Promise<T> {
    return this.toJob(writer, jobId, (write, job) => {
      requireEditable(job);
      return change(write, job);
    });
  }
}
