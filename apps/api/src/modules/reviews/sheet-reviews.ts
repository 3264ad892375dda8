/** What a job's sheet shows of its reviews. */
import { type JobRow, jobs, type Queryable, type ReviewRow, reviews } from "@concrete/database";
import { type JobLink, jobRef, type Review, type SheetReviews, toInstant } from "@concrete/domain";
import { and, eq, or } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { visibleTo } from "../jobs/core/access.js";

export function toJobLink({ id, number, status }: Pick<JobRow, "id" | "number" | "status">): JobLink {
  return { id, ref: jobRef(number), status };
}

function toReview({ id, outcome, note, defectCount, reviewedBy, reviewedAt }: ReviewRow): Review {
  return { id, outcome, note, defectCount, reviewedBy, reviewedAt: toInstant(reviewedAt) };
}

/** Crew get no review, and a link only to a job that they may open. */
export async function readSheetReviews(db: Queryable, caller: Caller, jobId: string): Promise<SheetReviews> {
  const rows = await db
    .select()
    .from(reviews)
    .where(or(eq(reviews.jobId, jobId), eq(reviews.reworkJobId, jobId)))
    .orderBy(reviews.seq);
  const own = rows.filter((row) => row.jobId === jobId);
  const reworkId = own.findLast((row) => row.reworkJobId)?.reworkJobId;
  const originalId = rows.find((row) => row.reworkJobId === jobId)?.jobId;
  const linkTo = async (id: string | null | undefined): Promise<JobLink | undefined> => {
    if (!id) return undefined;
    const [job] = await db
      .select({ id: jobs.id, number: jobs.number, status: jobs.status })
      .from(jobs)
      .where(and(eq(jobs.id, id), visibleTo(caller)));
    return job && toJobLink(job);
  };
  return {
    reviews: caller.role === "manager" && own.length > 0 ? own.map(toReview) : undefined,
    rework: await linkTo(reworkId),
    reworkOf: await linkTo(originalId),
  };
}
