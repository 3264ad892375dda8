/** Reads what one day's view is made from. */
import { jobs, type PhotoRow, photos, type Queryable, type SignOffRow, signOffs } from "@concrete/database";
import { addDays, type Company, type Day, endOfDay, LIVE_STATUSES } from "@concrete/domain";
import { and, type Column, desc, eq, gte, inArray, lt, lte, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";

import { isAmong } from "../../common/is-among.js";
import { SUMMARY_COLUMNS } from "../jobs/core/mappers.js";
import { selectJobs } from "../jobs/core/select-jobs.js";
import { DAY_COLUMNS, hasLostDayIn, onSchedule, SCHEDULE_ORDER } from "../schedule/planned-jobs.js";

const readJobs = selectJobs([
  ...SUMMARY_COLUMNS,
  ...DAY_COLUMNS,
  ...(["lostDays", "startAt", "assigneeIds", "startedAt", "startedBy", "untickedCount"] as const),
]);

export type DayJobRow = Awaited<ReturnType<typeof readJobs>>[number];

export interface DayFacts {
  /** By planned start. `siteState` says which of them have a part in the day. */
  candidates: DayJobRow[];
  /** Newest first. */
  taken: PhotoRow[];
  signed: Pick<SignOffRow, "jobId" | "signedBy" | "signedAt">[];
}

export async function readDayFacts(db: Queryable, company: Company, day: Day): Promise<DayFacts> {
  const midnightAfter = (ended: Day): Date => new Date(endOfDay(ended, company.timeZone));
  const onDay = (time: Column): SQL | undefined =>
    and(gte(time, midnightAfter(addDays(day, -1))), lt(time, midnightAfter(day)));
  const live = onSchedule(company.id, LIVE_STATUSES);
  const idsOf = (which: SQL | undefined) => db.select({ id: jobs.id }).from(jobs).where(and(live, which));

  // Each query has an index of its own, which one condition joined by OR would not use.
  const ids = union(
    idsOf(and(gte(jobs.lastDay, day), lte(jobs.firstDay, day))),
    idsOf(eq(jobs.reportDay, day)),
    idsOf(eq(jobs.status, "in_progress")),
    idsOf(onDay(jobs.startedAt)),
    idsOf(hasLostDayIn({ from: day, to: day })),
    db.select({ id: photos.jobId }).from(photos).where(onDay(photos.takenAt)),
  );
  const candidates = await readJobs(db, { where: and(isAmong(jobs.id, ids), live), orderBy: SCHEDULE_ORDER });
  const jobIds = candidates.map(({ id }) => id);
  const taken = await db
    .select()
    .from(photos)
    .where(and(inArray(photos.jobId, jobIds), onDay(photos.takenAt)))
    .orderBy(desc(photos.takenAt), desc(photos.seq));
  const { jobId, signedBy, signedAt } = signOffs;
  const signed = await db.select({ jobId, signedBy, signedAt }).from(signOffs).where(inArray(jobId, jobIds));
  return { candidates, taken, signed };
}
