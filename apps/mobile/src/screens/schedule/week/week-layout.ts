/** Works out where each job's bar sits in the grid, and what each cell holds. */
import {
  type Day,
  isOpen,
  isWeekend,
  mondayOf,
  type WeekJob,
  type WeekRow,
  type WeekView,
} from "@concrete/domain";

/** A row grows to this many stacked bars. Beyond it, a cell counts the rest. */
export const MOST_LANES = 3;

export interface PlacedBar {
  job: WeekJob;
  lane: number;
  /** Monday is 0. */
  column: number;
  span: number;
  clashDays: Day[];
  overdue: boolean;
}

export interface WeekCell {
  day: Day;
  jobs: WeekJob[];
  /** Jobs of this day that have no bar, because the row is full. */
  hiddenCount: number;
  clash: boolean;
}

export interface LaidOutRow extends Pick<WeekRow, "userId" | "name" | "active"> {
  bars: PlacedBar[];
  cells: WeekCell[];
  laneCount: number;
}

export function isOverdue(job: Pick<WeekJob, "status" | "lastDay">, today: Day): boolean {
  return isOpen(job.status) && job.lastDay < today;
}

/** The day that is selected on turning to a week. */
export function openingDay(monday: Day, today: Day): Day {
  return monday === mondayOf(today) ? today : monday;
}

function byStart(a: WeekJob, b: WeekJob): number {
  return a.startAt.localeCompare(b.startAt) || a.ref.localeCompare(b.ref);
}

function layOutRow(
  row: WeekRow,
  jobs: WeekJob[],
  week: WeekView,
  clashDays: Map<string, Day[]>,
  today: Day,
): LaidOutRow {
  const laneEnds: number[] = [];
  const placed = jobs
    .map((job) => ({ job, column: week.days.findIndex((day) => job.workingDays.includes(day)) }))
    .sort((a, b) => a.column - b.column || byStart(a.job, b.job))
    .map(({ job, column }): PlacedBar => {
      const vacant = laneEnds.findIndex((end) => end <= column);
      const lane = vacant < 0 ? laneEnds.length : vacant;
      const span = job.workingDays.length;
      laneEnds[lane] = column + span;
      return {
        job,
        lane,
        column,
        span,
        clashDays: clashDays.get(`${row.userId} ${job.id}`) ?? [],
        overdue: isOverdue(job, today),
      };
    });
  return {
    userId: row.userId,
    name: row.name,
    active: row.active,
    bars: placed.filter((bar) => bar.lane < MOST_LANES),
    laneCount: Math.min(MOST_LANES, Math.max(1, laneEnds.length)),
    cells: week.days.map((day) => {
      const here = placed.filter((bar) => bar.job.workingDays.includes(day));
      return {
        day,
        jobs: here.map((bar) => bar.job),
        hiddenCount: here.filter((bar) => bar.lane >= MOST_LANES).length,
        clash: row.clashDays.includes(day),
      };
    }),
  };
}

export function layOutWeek(week: WeekView, today: Day): LaidOutRow[] {
  const jobs = new Map(week.jobs.map((job) => [job.id, job]));
  const clashDays = new Map(week.clashes.map((clash) => [`${clash.userId} ${clash.jobId}`, clash.days]));
  return week.rows.map((row) =>
    layOutRow(
      row,
      row.jobIds.flatMap((id) => jobs.get(id) ?? []),
      week,
      clashDays,
      today,
    ),
  );
}

/** Each day's width. Where there is room to keep it tappable, an idle weekend day gives some of its width away. */
export function columnWidths(week: WeekView, totalWidth: number): number[] {
  const idleWidth = Math.min(44, totalWidth / 7);
  const idle = week.days.map(
    (day) => isWeekend(day) && !week.jobs.some((job) => job.workingDays.includes(day)),
  );
  const idleCount = idle.filter(Boolean).length;
  return idle.map((isIdle) => (isIdle ? idleWidth : (totalWidth - idleCount * idleWidth) / (7 - idleCount)));
}

export interface DayJob {
  job: WeekJob;
  clash: boolean;
}

/** A day's jobs, for everyone or for one person: clashes first, finished work last. */
export function jobsOfDay(week: WeekView, day: Day, personId?: string): DayJob[] {
  const clashing = new Set(
    week.clashes
      .filter((clash) => clash.days.includes(day) && (!personId || clash.userId === personId))
      .map((clash) => clash.jobId),
  );
  const rank = ({ job, clash }: DayJob): number => (clash ? 0 : isOpen(job.status) ? 1 : 2);
  return week.jobs
    .filter((job) => job.workingDays.includes(day) && (!personId || job.assigneeIds.includes(personId)))
    .map((job) => ({ job, clash: clashing.has(job.id) }))
    .sort((a, b) => rank(a) - rank(b) || byStart(a.job, b.job));
}

/** The jobs that rain on this day would hold up. */
export function openJobsOfDay(week: WeekView, day: Day): WeekJob[] {
  return week.jobs
    .filter((job) => isOpen(job.status) && job.workingDays.includes(day))
    .sort((a, b) => a.ref.localeCompare(b.ref));
}

export function freePeople(week: WeekView, day: Day): WeekRow[] {
  const busy = new Set(jobsOfDay(week, day).flatMap(({ job }) => job.assigneeIds));
  return week.rows.filter((row) => row.active && !busy.has(row.userId));
}
