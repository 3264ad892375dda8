import { alerts, type JobRow, jobs, photos } from "@concrete/database";
import {
  editTimes,
  isClosed,
  isOpen,
  type Job,
  type Patched,
  replacementsBetween,
  schedulingProblems,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { reportReplacedEdits, requireNoUnseenEdit } from "./core/edit-conflicts.js";
import { type DraftDeleteQuery, requireNoUnseenItem } from "./core/unseen-items.js";
import { refuse, requireValid } from "../../common/errors.js";
import { findVisibleJob, requireEditable } from "./core/access.js";
import { refreshJobFigures } from "./core/stored-figures.js";
import { toJobRecord } from "./core/mappers.js";
import { BLANK_JOB, newDraftRow, takeJobNumbers } from "./core/new-drafts.js";
import { previewReplans, saveReplans } from "./core/replan.js";
import { insertedRow, listItems, saveChanges } from "./core/items.js";
import type { WriteRequest } from "./core/write-request.js";
import { JobTransactionService } from "./core/job-transaction.service.js";
import type { WriteContext } from "./core/write-context.js";
import { PhotoFiles } from "../photos/photo-files.js";
import type { JobPatchDto, NewJobDto } from "./dto/job.dto.js";
import { mergeJob } from "./job-columns.js";

async function editJob(
  context: WriteContext,
  job: JobRow,
  { changes, leaveOrderIds }: JobPatchDto,
): Promise<JobRow> {
  if (Object.keys(changes).some((field) => field !== "notes")) requireEditable(job);
  const merged = await mergeJob(context, job, changes);
  if (isClosed(job.status)) return saveChanges(context, jobs, job, merged);
  if (isOpen(job.status)) requireValid(schedulingProblems(merged), 409);
  const zone = context.company.timeZone;
  const { carry, ...ownDays } = editTimes(job, merged, context.company);
  const replacements = replacementsBetween(job.assigneeIds, merged.assigneeIds);
  const plan = { row: job, changes: { ...merged, ...ownDays }, carry, replacements };
  await saveReplans(context, await previewReplans(context, [plan], leaveOrderIds));
  // The response says who has undone tasks, which is a stored figure.
  await refreshJobFigures(context.tx, zone, eq(jobs.id, job.id));
  return findVisibleJob(context.tx, context.caller, job.id);
}

/** Creates, edits and deletes jobs. */
@Injectable()
export class JobsService {
  constructor(
    private readonly transactions: JobTransactionService,
    private readonly files: PhotoFiles,
  ) {}

  create(request: WriteRequest, { id, ...sent }: NewJobDto): Promise<Job> {
    return this.transactions.withJobs(request, { jobIds: [] }, async (context) => {
      const columns = await mergeJob(context, BLANK_JOB, sent);
      const draft = newDraftRow(context, await takeJobNumbers(context, 1), columns);
      const rows = await context.tx
        .insert(jobs)
        .values({ id, ...draft })
        .onConflictDoNothing()
        .returning();
      return toJobRecord(insertedRow(rows), context.caller.role);
    });
  }

  update(request: WriteRequest, id: string, patch: JobPatchDto): Promise<Patched<Job>> {
    return this.transactions.withJob(request, id, async (context, job) => {
      const saved = await editJob(context, job, patch);
      const edit = { before: job, after: saved, seenAt: patch.updatedAt };
      return {
        ...toJobRecord(saved, context.caller.role),
        editedBy: await reportReplacedEdits(context, saved, edit),
      };
    });
  }

  async remove(request: WriteRequest, id: string, seen: DraftDeleteQuery): Promise<void> {
    const storagePaths = await this.transactions.withEditableJob(request, id, async (context, job) => {
      const { tx } = context;
      if (job.status !== "draft") {
        refuse(409, "Only a draft can be deleted. Cancel this job instead, which keeps its records.");
      }
      await requireNoUnseenEdit(context, job, seen.updatedAt);
      await requireNoUnseenItem(context, id, seen);
      const jobPhotos = await listItems(tx, photos, id);
      // Notices of replaced edits quote its text.
      await tx.delete(alerts).where(eq(alerts.jobId, id));
      await tx.delete(jobs).where(eq(jobs.id, id));
      return jobPhotos.map((photo) => photo.storagePath);
    });
    for (const path of storagePaths) await this.files.discard(path);
  }
}
