import { type JobRow, jobs, reviews } from "@concrete/database";
import { type JobLink, jobRef, reviewProblems, type ReviewResult, reworkStands } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { refuse, requireValid } from "../../common/errors.js";
import { onlyRow } from "../../common/only-row.js";
import { activeAmong } from "../jobs/core/alerts.js";
import { JobTransactionService } from "../jobs/core/job-transaction.service.js";
import { BLANK_JOB, newDraftRow, takeJobNumbers } from "../jobs/core/new-drafts.js";
import type { WriteContext } from "../jobs/core/write-context.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import type { ReviewDto } from "./dto/review.dto.js";
import { readSheetReviews, toJobLink } from "./sheet-reviews.js";

/** At $0 and without dates. Deactivated members cannot be put on a job, so they are left off. */
async function addReworkDraft(context: WriteContext, job: JobRow, note: string): Promise<JobLink> {
  const { jobType, client, clientRef, address, suburb, lat, lng } = job;
  const active = await activeAmong(context.tx, job.assigneeIds);
  const draft = newDraftRow(context, await takeJobNumbers(context, 1), {
    ...BLANK_JOB,
    ...{ jobType, client, clientRef, address, suburb, lat, lng },
    assigneeIds: job.assigneeIds.filter((id) => active.includes(id)),
    notes: `Rework of ${jobRef(job.number)}${note ? `: ${note}` : "."}`,
  });
  return toJobLink(onlyRow(await context.tx.insert(jobs).values(draft).returning()));
}

function requirePassable(job: JobRow, rework: JobLink | null, seenDefectCount = job.defectCount): void {
  if (rework) refuse(409, `This job was already sent for rework as ${rework.ref}, so it cannot be passed.`);
  if (seenDefectCount < job.defectCount) {
    refuse(409, "A defect photo has arrived since you opened this job. Look at it, then decide.");
  }
}

/** Records reviews beside a completed job, which itself stays as it was signed off. */
@Injectable()
export class ReviewsService {
  constructor(private readonly transactions: JobTransactionService) {}

  /** The job's lock puts two managers' reviews in order, so the second finds the first one's draft. */
  record(request: WriteRequest, jobId: string, dto: ReviewDto): Promise<ReviewResult> {
    return this.transactions.withJob(request, jobId, async (context, job) => {
      const { tx, caller, now } = context;
      const { outcome } = dto;
      const note = dto.note ?? "";
      requireValid(reviewProblems(dto));
      if (job.status !== "completed") refuse(409, "Only a job that has been signed off can be reviewed.");
      const held = await readSheetReviews(tx, caller, jobId);
      const standing = reworkStands(held.rework) ? held.rework : null;
      if (outcome === "passed") requirePassable(job, standing, dto.seenDefectCount);

      const draft = outcome === "rework" && !standing ? await addReworkDraft(context, job, note) : null;
      const isRepeat =
        !draft && outcome === job.reviewOutcome && ["", held.reviews?.at(-1)?.note].includes(note);
      if (!isRepeat) {
        const stamp = { reviewedBy: caller.id, reviewedAt: now, defectCount: job.defectCount };
        await tx.insert(reviews).values({ ...stamp, jobId, outcome, note, reworkJobId: draft?.id });
      }
      const rework = draft ?? standing;
      return { outcome, reworkJobId: rework?.id ?? null, reworkRef: rework?.ref ?? null };
    });
  }
}
