/** A small company's week, as the server would send it on Wednesday 17 March 2027 in Sydney. */
import {
  addDays,
  type AttentionItem,
  type AttentionKind,
  type ChangedJob,
  type Day,
  DEFAULT_CALENDAR,
  type DraftJob,
  type DraftsPage,
  eachDay,
  type Forecast,
  HOUR_MS,
  instantAt,
  NO_OWN_DAYS,
  type PlanResult,
  type WeekJob,
  type WeekView,
  workingDays,
} from "@concrete/domain";

export const NOW = "2027-03-16T21:15:00.000Z";
export const TODAY = "2027-03-17";
export const MONDAY = "2027-03-15";
export const NAMES: Record<string, string> = { ana: "Ana", ben: "Ben", cal: "Cal" };

export const march = (date: number): Day => `2027-03-${date}`;
export const at = (date: number, hour: number): string =>
  instantAt(march(date), hour * HOUR_MS, "Australia/Sydney");

export function job(number: number, first: number, last: number, more: Partial<WeekJob> = {}): WeekJob {
  return {
    id: `job${number}`,
    ref: `J-${String(number).padStart(4, "0")}`,
    status: "scheduled",
    jobType: "Footpath",
    client: "Northside Council",
    clientRef: "",
    address: "4 Kiln Road",
    place: "Epping",
    ...NO_OWN_DAYS,
    startAt: at(first, 7),
    endAt: at(last, 15),
    firstDay: march(first),
    lastDay: march(last),
    workingDays: workingDays(
      { firstDay: march(first), lastDay: march(last), ...NO_OWN_DAYS },
      DEFAULT_CALENDAR,
    ),
    assigneeIds: ["ana"],
    needM3: 3.4,
    bookedM3: 3.4,
    toOrderM3: 0,
    unmeasured: false,
    ...more,
  };
}

export function weekWith(jobs: WeekJob[], weekStart = MONDAY): WeekView {
  const businessDays = eachDay(weekStart, addDays(weekStart, 4));
  const isFree = (userId: string, day: Day): boolean =>
    day >= TODAY && !jobs.some((each) => each.assigneeIds.includes(userId) && each.workingDays.includes(day));
  return {
    today: TODAY,
    weekStart,
    days: eachDay(weekStart, addDays(weekStart, 6)),
    businessDays,
    closedDays: [],
    lostDays: [],
    overdue: [],
    jobs,
    rows: Object.entries(NAMES).map(([userId, name]) => ({
      userId,
      name,
      active: true,
      jobIds: jobs.filter(({ assigneeIds }) => assigneeIds.includes(userId)).map(({ id }) => id),
      clashDays: [],
      role: "crew",
      leave: [],
      freeDays: businessDays.filter((day) => isFree(userId, day)),
      overdueJobIds: [],
    })),
    clashes: [],
  };
}

export function forecastOf(jobCount: number): Forecast {
  return {
    today: TODAY,
    weeks: [0, 1, 2, 3, 4].map((n) => ({
      weekStart: addDays(MONDAY, 7 * n),
      jobCount,
      unmeasuredCount: n === 1 ? jobCount : 0,
      quotedValue: `${jobCount * 1000}.00`,
      doneValue: "0.00",
      concreteM3: jobCount * 2,
      freeDays: 0,
    })),
    drafts: { count: 0, value: "0.00" },
    laterCount: 0,
    ahead: {
      from: march(22),
      to: "2027-04-18",
      quotedValue: `${jobCount * 4000}.00`,
      concreteM3: jobCount * 8,
    },
  };
}

export function trouble(kind: AttentionKind, subject: WeekJob, other?: WeekJob): AttentionItem {
  const clash = other && { day: march(18), userIds: ["ana"], otherJobId: other.id, otherRef: other.ref };
  return { kind, jobId: subject.id, ref: subject.ref, job: subject, clash };
}

export function changed(
  was: WeekJob,
  first: number,
  last: number,
  cause: ChangedJob["cause"] = "asked",
): ChangedJob {
  const { startAt, endAt, firstDay, lastDay } = job(0, first, last);
  return { ...was, startAt, endAt, firstDay, lastDay, cause, dayCount: 1, was: { ...was, dayCount: 1 } };
}

export function resultWith(jobs: ChangedJob[], more: Partial<PlanResult> = {}): PlanResult {
  return {
    jobs,
    stayed: [],
    warnings: [],
    tag: "tag",
    clashes: [],
    deliveries: [],
    alertedUserIds: ["ana"],
    ...more,
  };
}

export function draft(number: number): DraftJob {
  return {
    ...job(number, 15, 15),
    status: "draft",
    quotedPrice: "900.00",
    assigneeIds: [],
    firstDay: null,
    dayCount: null,
  };
}

export function draftsPage(items: DraftJob[]): DraftsPage {
  return { items, nextCursor: null, sum: { count: items.length, value: `${900 * items.length}.00` } };
}

export const DELIVERY = {
  id: "order",
  jobId: "job2",
  ref: "J-0002",
  supplier: "Sample Readymix",
  material: "Concrete",
  quantity: 2,
  unit: "m3",
  wasAt: at(18, 8),
  deliveryAt: at(19, 8),
  moves: true,
} as const;
