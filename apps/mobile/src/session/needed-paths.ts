/** Which responses a launch reads from the disk, and which must open with no signal. */
import {
  addDays,
  compareText,
  type Day,
  dayOf,
  type DayRange,
  endOfDay,
  type Job,
  mondayOf,
  presetRange,
} from "@concrete/domain";

import { ALERTS_PATH } from "../api/alerts";
import {
  closedJobsPath,
  jobPath,
  SUGGESTIONS_PATH,
  UNCLOSED_JOBS_PATH,
  type UnclosedJobs,
} from "../api/jobs";
import { firstJobsPath, QA_GROUPS, reportPath } from "../api/reports";
import { ATTENTION_PATH, FIRST_DRAFTS_PATH, forecastPath, siteDayPath, weekPath } from "../api/schedule";
import { TEAM_PATH } from "../api/team";
import type { ReadCache } from "../offline/cache/read-cache";
import type { Outbox } from "../offline/outbox/outbox";
import type { Account } from "./state";

const MAX_OWN_SHEETS = 60;
const MAX_PLANNED_SHEETS = 150;

function soonestFirst(cache: ReadCache, isWanted: (job: Job) => boolean): Job[] {
  const jobs = cache.peek<UnclosedJobs>(UNCLOSED_JOBS_PATH)?.items ?? [];
  return jobs.filter(isWanted).sort((a, b) => compareText(a.startAt ?? "", b.startAt ?? ""));
}

function todayOf({ company }: Account): Day {
  return dayOf(Date.now(), company.timeZone);
}

function thisMonth(account: Account): DayRange {
  const { from, to } = presetRange("this_month", todayOf(account), account.company.financialYearStartMonth);
  return { from, to };
}

/** The scheduled and in-progress jobs that this user is on, soonest first. */
export function ownJobs(cache: ReadCache, userId: string): Job[] {
  const isOwn = (job: Job): boolean => job.status !== "draft" && job.assigneeIds.includes(userId);
  return soonestFirst(cache, isOwn).slice(0, MAX_OWN_SHEETS);
}

/** A manager also needs every job that has started by the end of next week. Past the limit, drafts go, then the oldest. */
export function prefetchJobs(account: Account): Job[] {
  const { user, company, workspace } = account;
  const own = ownJobs(workspace.cache, user.id);
  if (user.role !== "manager") return own;
  const end = endOfDay(addDays(mondayOf(todayOf(account)), 13), company.timeZone);
  const planned = soonestFirst(workspace.cache, ({ startAt }) => startAt !== null && startAt < end);
  planned.sort((a, b) => Number(b.status === "draft") - Number(a.status === "draft"));
  return [...new Set([...own, ...planned.slice(-MAX_PLANNED_SHEETS)])];
}

/** What Schedule and Reports open on. */
function firstViewPaths(account: Account): string[] {
  const today = todayOf(account);
  return [
    ATTENTION_PATH,
    siteDayPath(today),
    forecastPath(),
    weekPath(mondayOf(today)),
    FIRST_DRAFTS_PATH,
    reportPath(thisMonth(account)),
  ];
}

export function prefetchViewPaths(account: Account): string[] {
  if (account.user.role !== "manager") return [];
  return [...firstViewPaths(account), weekPath(addDays(mondayOf(todayOf(account)), 7)), SUGGESTIONS_PATH];
}

export function prefetchPaths(account: Account): string[] {
  return [...prefetchJobs(account).map(({ id }) => jobPath(id)), ...prefetchViewPaths(account)];
}

export function unsentSheetPaths(outbox: Outbox): string[] {
  return [...new Set(outbox.store.getState().items.map(({ change }) => jobPath(change.jobId)))];
}

/** The Jobs list is by far the largest of these, so a launch to another tab leaves it on the disk. */
export function launchPaths(account: Account, opensOnJobs: boolean): string[] {
  const common = [ALERTS_PATH, TEAM_PATH, ...unsentSheetPaths(account.workspace.outbox)];
  const jobs = [UNCLOSED_JOBS_PATH, closedJobsPath()];
  if (account.user.role !== "manager") return [...common, ...jobs];
  const qaLists = QA_GROUPS.map((group) => firstJobsPath(thisMonth(account), group));
  return [...common, ...(opensOnJobs ? jobs : []), ...firstViewPaths(account), ...qaLists];
}
