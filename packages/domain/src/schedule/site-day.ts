/** What happened on site on one day. */
import { isBusinessDay, type ZonedCalendar } from "./calendar.js";
import type { Day, Instant, Photo } from "../records.js";
import type { JobSummary } from "../views.js";
import type { JobStatus } from "../vocabulary.js";
import { type WorkedSpan, worksOn } from "./working-days.js";
import { dayOf, type When } from "../time/zone.js";

export const SITE_STATES = ["under_way", "not_started", "signed_off", "rained_out"] as const;
export type SiteState = (typeof SITE_STATES)[number];

/** Of one job on one day, the most photos that are sent, and the most defect photos beside them. */
export const SITE_PHOTO_LIMIT = 12;

export interface SiteEvent {
  by: string;
  at: Instant;
}

export interface SiteJob extends JobSummary {
  /** As it stood at the end of the day, or stands now. */
  state: SiteState;
  startAt: Instant;
  assigneeIds: string[];
  /** Null until then, and for a job that was started before starts were recorded. */
  started: SiteEvent | null;
  signedOff: (SiteEvent & { untickedCount: number }) | null;
  /** The latest of those taken on the day, and its latest defect photos. Newest first. */
  photos: Photo[];
  photoCount: number;
  /** Among the day's photos. */
  defectCount: number;
}

/** GET /today?day= */
export interface SiteDay {
  day: Day;
  /** The job with the newest photo comes first. Those with none follow, by planned start. */
  jobs: SiteJob[];
}

/** A live job. */
export interface SiteFacts extends WorkedSpan {
  status: JobStatus;
  lostDays: readonly Day[];
  startedAt: When | null;
  signedAt: When | null;
  /** Taken on the day in question. */
  hasPhotos: boolean;
}

/** Null when the job has no part in that day. */
export function siteState(job: SiteFacts, day: Day, today: Day, calendar: ZonedCalendar): SiteState | null {
  const [startedOn, signedOn] = [job.startedAt, job.signedAt].map((at) => at && dayOf(at, calendar.timeZone));
  if (signedOn && signedOn <= day) return signedOn === day || job.hasPhotos ? "signed_off" : null;
  if (job.lostDays.includes(day) && !worksOn(job, day, calendar)) return "rained_out";
  const runsOver = job.status === "in_progress" && day === today && job.lastDay < day;
  const isOnSite =
    worksOn(job, day, calendar) ||
    job.hasPhotos ||
    startedOn === day ||
    (runsOver && isBusinessDay(day, calendar));
  if (!isOnSite) return null;
  // A start that follows its sign-off is when an old job was entered, and says nothing of the site.
  const startsLater = startedOn && startedOn > day && !(signedOn && signedOn < startedOn);
  return job.status === "scheduled" || startsLater ? "not_started" : "under_way";
}
