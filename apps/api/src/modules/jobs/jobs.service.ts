import { alerts, jobCounters, type JobRow, jobs, photos } from "@concrete/database";
import {
  carryForEdit,
  isClosed,
  isOpen,
  type Job,
  jobFigures,
  type Patched,
  replacementsBetween,
  schedulingProblems,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { type DeleteQuery, reportReplacedEdits, requireNoUnseenEdit } from "./core/edit-conflicts.js";
import { refuse, requireValid } from "../../common/errors.js";
import { findVisibleJob, requireEditable } from "./core/access.js";
import { refreshJobFigures } from "./core/stored-figures.js";
import { toJobRecord } from "./core/mappers.js";
import { replanJob } from "./core/replan.js";
import { insertedRow, listItems, saveChanges } from "./core/items.js";
import type { WriteRequest } from "./core/write-request.js";
import { type WriteContext, JobTransactionService } from "./core/job-transaction.service.js";
import { PhotoFiles } from "../photos/photo-files.js";
import type { JobPatchDto, NewJobDto } from "./dto/job.dto.js";
import { BLANK_JOB, mergeJob } from "./job-columns.js";

const NO_CHILDREN = { signedAt: null, measurements: [], orders: [], photoStages: [] };

async function takeJobNumber({ tx, company }: WriteContext): Promise<number> {
  const counters = await tx
    .insert(jobCounters)
    .values({ companyId: company.id, lastNumber: 1 })
    .onConflictDoUpdate({
      target: jobCounters.companyId,
      set: { lastNumber: sql`${jobCounters.lastNumber} + 1` },
    })
    .returning();
  return insertedRow(counters).lastNumber;
}

async function editJob(
  write: WriteContext,
  job: JobRow,
  { changes, leaveOrderIds }: JobPatchDto,
): Promise<JobRow> {
  if (Object.keys(changes).some((field) => field !== "notes")) requireEditable(job);
  const merged = await mergeJob(write, job, changes);
  if (isClosed(job.status)) return saveChanges(write, jobs, job, merged);
  if (isOpen(job.status)) requireValid(schedulingProblems(merged), 409);
  const zone = write.company.timeZone;
  await replanJob(write, job, {
    changes: merged,
    carry: carryForEdit(job, merged, zone),
    replacements: replacementsBetween(job.assigneeIds, merged.assigneeIds),
    leaveOrderIds,
  });
  // The answer says who has open tasks, which is a stored figure.
  await refreshJobFigures(write.tx, zone, eq(jobs.id, job.id));
  return findVisibleJob(write.tx, write.caller, job.id);
}

/** Creates, edits and deletes jobs. */
@Injectable()
export class JobsService {
  constructor(
    private readonly writes: JobTransactionService,
    private readonly files: PhotoFiles,
  ) {}

  create(writer: WriteRequest, { id, ...sent }: NewJobDto): Promise<Job> {
    return this.writes.toJobs(writer, { jobIds: [] }, async (write) => {
      const { tx, caller, company, now } = write;
      const columns = {
        ...(await mergeJob(write, BLANK_JOB, sent)),
        createdAt: now,
        number: await takeJobNumber(write),
      };
      const rows = await tx
        .insert(jobs)
        .values({
          ...columns,
          ...jobFigures({ ...columns, ...NO_CHILDREN }, company.timeZone),
          id,
          companyId: company.id,
          status: "draft",
          createdBy: caller.id,
          updatedAt: now,
        })
        .onConflictDoNothing()
        .returning();
      return toJobRecord(insertedRow(rows), caller.role);
    });
  }

  update(writer: WriteRequest, id: string, patch: JobPatchDto): Promise<Patched<Job>> {
    return this.writes.toJob(writer, id, async (write, job) => {
      const saved = await editJob(write, job, patch);
      const edit = { before: job, after: saved, seenAt: patch.updatedAt };
      return {
        ...toJobRecord(saved, write.caller.role),
        editedBy: await reportReplacedEdits(write, saved, edit),
      };
    });
  }

  async remove(writer: WriteRequest, id: string, seen: DeleteQuery): Promise<void> {
    const storagePaths = await this.writes.toEditableJob(writer, id, async (write, job) => {
      const { tx } = write;
      if (job.status !== "draft") {
        refuse(409, "Only a draft can be deleted. Cancel this job instead, which keeps its records.");
      }
      await requireNoUnseenEdit(write, job, seen.updatedAt);
      const held = await listItems(tx, photos, id);
      // Notices of replaced edits quote its text.
      await tx.delete(alerts).where(eq(alerts.jobId, id));
      await tx.delete(jobs).where(eq(jobs.id, id));
      return held.map((photo) => photo.storagePath);
    });
    for (const path of storagePaths) await this.files.discard(path);
  }
}
