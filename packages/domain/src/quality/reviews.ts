/** Concerns about a completed job, and the managers' reviews of it. */
import { addDays } from "../time/days.js";
import type { Day, Instant } from "../records.js";
import type { DayRange } from "../views.js";
import type { JobStatus, PhotoStage } from "../vocabulary.js";

export const REVIEW_OUTCOMES = ["passed", "rework"] as const;
export type ReviewOutcome = (typeof REVIEW_OUTCOMES)[number];

const REMINDER_DAYS = 30;

export interface Review {
  id: string;
  outcome: ReviewOutcome;
  note: string;
  reviewedBy: string;
  reviewedAt: Instant;
  /** How many defect photos the job had then. */
  defectCount: number;
}

/** POST /jobs/:id/review */
export interface ReviewRequest {
  outcome: ReviewOutcome;
  note?: string | null;
  /** How many defect photos the reviewer was shown. A pass is refused if more have arrived since. */
  seenDefectCount?: number;
}

export interface ReviewResult {
  outcome: ReviewOutcome;
  /** Both are null for a pass. */
  reworkJobId: string | null;
  reworkRef: string | null;
}

export interface JobLink {
  id: string;
  ref: string;
  status: JobStatus;
}

/** A job's sheet has each of these only if there is one, and the reader may see it. */
export interface SheetReviews {
  /** Oldest first, and for managers only. */
  reviews?: Review[];
  /** The job that puts this one right. */
  rework?: JobLink;
  /** The job that this one puts right. */
  reworkOf?: JobLink;
}

export interface Concerns {
  defectCount: number;
  /** Checklist items that were recorded as false. */
  untickedCount: number;
}

export interface ReviewState extends Concerns {
  /** It is completed, with a defect photo or an unticked item. A pass does not clear it. */
  hasConcern: boolean;
  /** Null while it is unreviewed. */
  reviewOutcome: ReviewOutcome | null;
}

export interface ReviewFacts {
  photoStages: readonly PhotoStage[];
  /** Only a job that is signed off has one. */
  checklist?: Record<string, boolean> | null;
  lastReview?: Pick<Review, "outcome" | "defectCount"> | null;
}

export function countUnticked(checklist: ReviewFacts["checklist"]): number {
  return Object.values(checklist ?? {}).filter((ticked) => !ticked).length;
}

/** A pass covers only the defect photos that had arrived by then, so a late one makes the job unreviewed again. */
export function reviewState({ photoStages, checklist, lastReview }: ReviewFacts): ReviewState {
  const defectCount = photoStages.filter((stage) => stage === "defect").length;
  const untickedCount = countUnticked(checklist);
  const hasLapsed = lastReview?.outcome === "passed" && defectCount > lastReview.defectCount;
  return {
    defectCount,
    untickedCount,
    hasConcern: Boolean(checklist) && defectCount + untickedCount > 0,
    reviewOutcome: lastReview && !hasLapsed ? lastReview.outcome : null,
  };
}

/** The sign-off days on which an unreviewed concern still needs attention. */
export function reviewReminderRange(today: Day): DayRange {
  return { from: addDays(today, -REMINDER_DAYS), to: today };
}

/** While its rework stands, a job can neither be passed nor get a second draft. */
export function reworkStands<Rework extends { status: JobStatus }>(
  rework: Rework | undefined,
): rework is Rework {
  return rework !== undefined && rework.status !== "cancelled";
}
