/** The open jobs that need the owner, and why. */
import { type LeaveFields, type WorkCalendar, type ZonedCalendar } from "./calendar.js";
import { clashesByDay } from "./clashes.js";
import { addDays } from "../time/days.js";
import { forecastRange } from "./forecast.js";
import { crewOnLeave } from "./free-days.js";
import type { Day } from "../records.js";
import type { Absence, AttentionItem, AwaitedDelivery, PlannedJob } from "./schedule-views.js";
import { isOpen } from "../jobs/status.js";
import type { DayRange } from "../views.js";
import { OPEN_ATTENTION_KINDS } from "../vocabulary.js";
import { type WorkedSpan, worksOn } from "./working-days.js";
import { dayOf } from "../time/zone.js";

const SOON_DAYS = 7;

type FirstClash = NonNullable<AttentionItem["clash"]>;

function firstClashes(
  jobs: readonly PlannedJob[],
  calendar: WorkCalendar,
  ahead: DayRange,
): Map<string, FirstClash> {
  const first = new Map<string, FirstClash>();
  for (const { job, day, other } of clashesByDay(jobs, calendar, ahead)) {
    if (first.has(job.id)) continue;
    const userIds = job.assigneeIds.filter((id) => other.assigneeIds.includes(id));
    first.set(job.id, { day, userIds, otherJobId: other.id, otherRef: other.ref });
  }
  return first;
}

/** For a concrete delivery on this day: it is still to come, and the job is not worked then. */
export function isAstray(deliveryDay: Day, job: WorkedSpan, today: Day, calendar: WorkCalendar): boolean {
  return deliveryDay >= today && !worksOn(job, deliveryDay, calendar);
}

export interface AttentionFacts {
  activeUserIds: ReadonlySet<string>;
  /** The ordered and confirmed concrete of the jobs, earliest first. */
  deliveries: readonly AwaitedDelivery[];
  today: Day;
  leave: readonly LeaveFields[];
  calendar: ZonedCalendar;
}

function firstAstray(jobs: readonly PlannedJob[], facts: AttentionFacts): Map<string, AwaitedDelivery> {
  const byId = new Map(jobs.map((job) => [job.id, job]));
  const astray = facts.deliveries.filter(({ jobId, deliveryAt }) => {
    const job = byId.get(jobId);
    return job && isAstray(dayOf(deliveryAt, facts.calendar.timeZone), job, facts.today, facts.calendar);
  });
  return new Map(astray.reverse().map((delivery) => [delivery.jobId, delivery]));
}

/** One item per job and kind, in the order of the jobs. Side by side, a job's repeats compress to very little. */
export function attentionItems(jobs: readonly PlannedJob[], facts: AttentionFacts): AttentionItem[] {
  const { activeUserIds, today, calendar } = facts;
  const ahead = { from: today, to: forecastRange(today).to };
  const open = jobs.filter((job) => isOpen(job.status));
  const clashes = firstClashes(open, calendar, ahead);
  const astray = firstAstray(open, facts);
  const leave = facts.leave.filter(({ userId }) => activeUserIds.has(userId));
  const away = (job: PlannedJob): Absence[] => crewOnLeave(job, leave, calendar, ahead);
  const absentIds = (job: PlannedJob): string[] => [
    ...job.assigneeIds.filter((id) => !activeUserIds.has(id)),
    ...away(job).map(({ userId }) => userId),
  ];
  const hasCrew = (job: PlannedJob): boolean => job.assigneeIds.some((id) => activeUserIds.has(id));
  const soon = addDays(today, SOON_DAYS);
  const applies: Record<(typeof OPEN_ATTENTION_KINDS)[number], (job: PlannedJob) => boolean> = {
    overdue: (job) => job.lastDay < today,
    not_started: (job) => job.status === "scheduled" && job.firstDay < today && job.lastDay >= today,
    clash: (job) => clashes.has(job.id),
    concrete_short: (job) => job.firstDay <= soon && job.toOrderM3 > 0,
    unmeasured: (job) => job.firstDay <= soon && job.unmeasured,
    no_crew: (job) => !hasCrew(job),
    short_crew: (job) => hasCrew(job) && absentIds(job).length > 0,
    delivery_astray: (job) => astray.has(job.id),
  };
  return open.flatMap((job) =>
    OPEN_ATTENTION_KINDS.filter((kind) => applies[kind](job)).map((kind) => ({
      kind,
      jobId: job.id,
      ref: job.ref,
      job,
      ...(kind === "concrete_short" && { toOrderM3: job.toOrderM3 }),
      ...(kind === "clash" && { clash: clashes.get(job.id) }),
      ...(kind === "short_crew" && { absentIds: absentIds(job), away: away(job) }),
      ...(kind === "delivery_astray" && { delivery: astray.get(job.id) }),
    })),
  );
}
