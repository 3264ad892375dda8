import { jobs } from "@concrete/database";
import {
  addYears,
  type Availability,
  type Day,
  dayCountProblems,
  dayOf,
  type DayRange,
  daysOnLeave,
  earlierDay,
  endOfDay,
  findOpenings,
  instantAt,
  isRunningLate,
  jobProblems,
  laterDay,
  layOutDays,
  LIMITS,
  type MemberAvailability,
  NO_OWN_DAYS,
  OPEN_STATUSES,
  type Openings,
  overlapDays,
  type PlannedJob,
  plannedSpan,
  slotOf,
  type TimedJob,
  type When,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuse, refuseField, requireValid } from "../../common/errors.js";
import { JsonQuery } from "../../common/json-query.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { findVisibleJob } from "../jobs/core/access.js";
import type { RosterEntry } from "../jobs/core/roster.js";
import type { AvailabilityQuery, OpeningsQuery } from "./dto/schedule.dto.js";
import { queryLostDays, queryPlannedJobs, readPlannedJobs } from "./planned-jobs.js";
import { onScheduleOrLate, queryStaff, type Staffing } from "./staffing.js";

const OPENINGS_OFFERED = 3;

function timedJob(startAt: When, endAt: When, zone: string): TimedJob {
  requireValid(jobProblems({ startAt, endAt }, zone));
  return { startAt, endAt, ...plannedSpan(startAt, endAt, zone), ...NO_OWN_DAYS };
}

/** The work that the query describes by its days or its times, if it does. */
function describedWork(
  { company }: Caller,
  { firstDay, dayCount = 1, startAt, endAt }: AvailabilityQuery,
): TimedJob | null {
  const zone = company.timeZone;
  requireValid(dayCountProblems(dayCount));
  if (startAt) return timedJob(startAt, endAt ?? endOfDay(dayOf(startAt, zone), zone), zone);
  if (!firstDay) return null;
  const lastDay = layOutDays(firstDay, dayCount, company).at(-1) ?? firstDay;
  return timedJob(instantAt(firstDay, 0, zone), endOfDay(lastDay, zone), zone);
}

function availabilityOf(
  { id: userId, name, role }: RosterEntry,
  { days, overlapping, overdue }: { days: Day[]; overlapping: PlannedJob[]; overdue: PlannedJob[] },
  { leave, today }: Staffing,
): MemberAvailability {
  const refsAmong = (some: PlannedJob[]): string[] =>
    some.filter(({ assigneeIds }) => assigneeIds.includes(userId)).map(({ ref }) => ref);
  const overdueRefs = refsAmong(overdue);
  const busyRefs = [...new Set([...(days.includes(today) ? overdueRefs : []), ...refsAmong(overlapping)])];
  const awayDays = daysOnLeave(userId, days, leave).filter((day) => day >= today);
  const unlessAway = busyRefs.length > 0 ? "busy" : "free";
  return {
    userId,
    name,
    role,
    state: awayDays.length > 0 ? "away" : unlessAway,
    busyRefs,
    awayDays,
    overdueRefs,
  };
}

/** Who is free for some days, and which days are free for some people. */
@Injectable()
export class AvailabilityService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async availability(caller: Caller, query: AvailabilityQuery): Promise<Availability> {
    const { company } = caller;
    const work = describedWork(caller, query) ?? (await this.workOfJob(caller, query.jobId));
    const today = this.clock.today(caller.company);
    const range = { from: work?.firstDay ?? today, to: work?.lastDay ?? today };
    const [others, staffing] = await this.readOthers(caller, range, query.jobId);
    const slot = work && slotOf(work, company);
    const days = [...(slot?.days ?? [])];
    const overlapping = others.filter(
      (job) => slot && overlapDays(slot, slotOf(job, company, range)).length > 0,
    );
    const asked = { days, overlapping, overdue: others.filter((job) => isRunningLate(job, today)) };
    const active = staffing.roster.filter((member) => member.active);
    return { days, items: active.map((member) => availabilityOf(member, asked, staffing)) };
  }

  async openings(
    caller: Caller,
    { assigneeIds, dayCount = 1, from, jobId }: OpeningsQuery,
  ): Promise<Openings> {
    requireValid(dayCountProblems(dayCount));
    const first = laterDay(from ?? LIMITS.firstDay, this.clock.today(caller.company));
    const range = { from: first, to: earlierDay(addYears(first, 1), LIMITS.lastDay) };
    const [others, staffing] = await this.readOthers(caller, range, jobId);
    if (!assigneeIds.every((userId) => staffing.roster.some(({ id }) => id === userId))) {
      refuseField(404, "assigneeIds", "Choose the crew from your own team.");
    }
    const theirs = others.filter((job) => job.assigneeIds.some((id) => assigneeIds.includes(id)));
    const lost = await queryLostDays(caller.companyId, range).run(this.database.db);
    const lostDays = lost.map(({ day }) => day);
    const openings = findOpenings({ assigneeIds, dayCount }, range, { ...staffing, jobs: theirs }, lostDays);
    return { items: openings.slice(0, OPENINGS_OFFERED) };
  }

  /** Null for a draft without dates. */
  private async workOfJob(caller: Caller, jobId?: string): Promise<TimedJob | null> {
    if (!jobId) refuse(400, "Give a jobId, a firstDay or a startAt.");
    const { id } = await findVisibleJob(this.database.db, caller, jobId);
    const [job = null] = await readPlannedJobs(this.database.db, eq(jobs.id, id));
    return job;
  }

  /** The staffing, and the jobs that hold people in the range, without the one that is being planned. */
  private async readOthers(
    caller: Caller,
    range: DayRange,
    jobId?: string,
  ): Promise<[PlannedJob[], Staffing]> {
    const today = this.clock.today(caller.company);
    const { openJobs, staff } = await JsonQuery.all({
      openJobs: queryPlannedJobs(onScheduleOrLate(caller.companyId, OPEN_STATUSES, range, today)),
      staff: queryStaff(caller.companyId, range),
    }).run(this.database.db);
    return [openJobs.filter(({ id }) => id !== jobId), { today, calendar: caller.company, ...staff }];
  }
}
