/** Works out where each bar sits in the grid, and what each cell holds. */
import {
  compareText,
  closedOn,
  type Day,
  isOpen,
  isWithin,
  type Leave,
  type PlannedJob,
  type WeekJob,
  type WeekRow,
  type WeekView,
} from "@concrete/domain";

import { crewsTogether } from "./row-order";

/** A row grows to this many stacked bars. Beyond it, a cell counts the rest. */
export const MOST_LANES = 3;

/** Days in a row, of a job or of leave. */
export interface PlacedBar {
  /** Absent for leave. */
  job?: PlannedJob;
  lane: number;
  /** Monday is 0. */
  column: number;
  span: number;
  clashDays: Day[];
}

export interface WeekCell {
  day: Day;
  jobs: PlannedJob[];
  /** Jobs of this day that have no bar, because the row is full. */
  hiddenCount: number;
  clash: boolean;
  leave: Leave | undefined;
  closedFor: string | undefined;
  isBusinessDay: boolean;
  rainedOut: boolean;
  free: boolean;
}

export interface LaidOutRow extends Pick<WeekRow, "userId" | "name" | "active"> {
  bars: PlacedBar[];
  cells: WeekCell[];
  laneCount: number;
  /** Their jobs in progress that should have ended. */
  overdueRefs: string[];
}

export function isOverdue(job: Pick<PlannedJob, "status" | "lastDay">, today: Day): boolean {
  return isOpen(job.status) && job.lastDay < today;
}

export function byStart(a: PlannedJob, b: PlannedJob): number {
  return compareText(a.startAt, b.startAt) || compareText(a.ref, b.ref);
}

export function leaveOn(day: Day, row: WeekRow): Leave | undefined {
  return row.leave.find((leave) => isWithin(day, leave));
}

export function overdueJobsOf(row: WeekRow, week: WeekView): PlannedJob[] {
  return week.overdue.filter(({ id }) => row.overdueJobIds.includes(id));
}

/** Each unbroken stretch of the columns that pass the test. */
function runsOf(cells: WeekCell[], test: (cell: WeekCell) => boolean): Pick<PlacedBar, "column" | "span">[] {
  const runs: { column: number; span: number }[] = [];
  cells.forEach((cell, column) => {
    if (!test(cell)) return;
    const last = runs.at(-1);
    if (last && last.column + last.span === column) last.span += 1;
    else runs.push({ column, span: 1 });
  });
  return runs;
}

function cellsOf(row: WeekRow, jobs: WeekJob[], week: WeekView, today: Day): WeekCell[] {
  return week.days.map((day) => {
    const planned = jobs.filter((job) => job.workingDays.includes(day));
    const isBusinessDay = week.businessDays.includes(day);
    const leave = isBusinessDay || planned.length > 0 ? leaveOn(day, row) : undefined;
    const isStillOnSite = day === today && isBusinessDay && planned.length === 0 && !leave;
    return {
      day,
      jobs: isStillOnSite ? overdueJobsOf(row, week) : planned,
      hiddenCount: 0,
      clash: row.clashDays.includes(day),
      leave,
      closedFor: closedOn(day, week)?.name,
      isBusinessDay,
      rainedOut: week.lostDays.some((lost) => lost.day === day && lost.assigneeIds.includes(row.userId)),
      // A week that was fetched on an earlier day still counts that day as ahead.
      free: day >= today && row.freeDays.includes(day),
    };
  });
}

function barsOf(cells: WeekCell[], clashDaysOf: (job: PlannedJob) => Day[]): PlacedBar[] {
  const jobs = new Map(cells.flatMap((cell) => cell.jobs.map((job) => [job.id, job])));
  const leave = runsOf(cells, (cell) => cell.leave !== undefined).map((run) => ({ ...run, clashDays: [] }));
  const work = [...jobs.values()].flatMap((job) =>
    runsOf(cells, (cell) => cell.jobs.some(({ id }) => id === job.id)).map((run) => {
      const days = cells.slice(run.column, run.column + run.span).map(({ day }) => day);
      return { ...run, job, clashDays: clashDaysOf(job).filter((day) => days.includes(day)) };
    }),
  );
  const laneEnds: number[] = [];
  return [...leave, ...work]
    .sort((a, b) => a.column - b.column)
    .map((bar) => {
      const vacant = laneEnds.findIndex((end) => end <= bar.column);
      const lane = vacant < 0 ? laneEnds.length : vacant;
      laneEnds[lane] = bar.column + bar.span;
      return { ...bar, lane };
    });
}

export function layOutWeek(week: WeekView, today: Day): LaidOutRow[] {
  const jobsById = new Map(week.jobs.map((job) => [job.id, job]));
  const clashDays = new Map(week.clashes.map((clash) => [`${clash.userId} ${clash.jobId}`, clash.days]));
  return crewsTogether(week.rows).map((row) => {
    const { userId, name, active } = row;
    const jobs = row.jobIds.flatMap((id) => jobsById.get(id) ?? []).sort(byStart);
    const cells = cellsOf(row, jobs, week, today);
    const all = barsOf(cells, (job) => clashDays.get(`${userId} ${job.id}`) ?? []);
    const bars = all.filter((bar) => bar.lane < MOST_LANES);
    for (const { job, column, span, lane } of all)
      if (job && lane >= MOST_LANES) cells.slice(column, column + span).forEach((cell) => cell.hiddenCount++);
    return {
      userId,
      name,
      active,
      bars,
      cells,
      laneCount: Math.max(0, ...bars.map(({ lane }) => lane)) + 1,
      overdueRefs: overdueJobsOf(row, week).map(({ ref }) => ref),
    };
  });
}

/** Each day's width. Where there is room to keep it tappable, an idle day off gives some of its width away. */
export function columnWidths(week: WeekView, totalWidth: number): number[] {
  const idle = week.days.map(
    (day) => !week.businessDays.includes(day) && !week.jobs.some((job) => job.workingDays.includes(day)),
  );
  const idleCount = idle.filter(Boolean).length;
  const idleWidth = idleCount === 7 ? totalWidth / 7 : Math.min(44, totalWidth / 7);
  return idle.map((isIdle) => (isIdle ? idleWidth : (totalWidth - idleCount * idleWidth) / (7 - idleCount)));
}
