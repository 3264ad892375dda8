import { createHash } from "node:crypto";
import type { JobRow } from "@concrete/database";
import { dayOf, LIMITS, type PlanChange, type PlanRequest, type PlanResult } from "@concrete/domain";
import { Injectable } from "@nestjs/common";

import { refuseField, requireValid } from "../../common/errors.js";
import { saveClosedDays, withClosedDays } from "../calendar/closed-days.js";
import { readLeave } from "../calendar/read-leave.js";
import { newCrewProblems, refuseUnseenJob } from "../jobs/core/access.js";
import { JobTransactionService, type LockJobs } from "../jobs/core/job-transaction.service.js";
import type { WriteContext } from "../jobs/core/write-context.js";
import { previewReplans, type Replan, saveReplans } from "../jobs/core/replan.js";
import { activeIdsIn, readRoster } from "../jobs/core/roster.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { type PlanDto, readPlanRequest } from "./dto/plan.dto.js";
import type { Calendars, JobPlan } from "./job-plan.js";
import { clashesAfter, toChangedJob, warningsFor } from "./plan-preview.js";
import { planSchedule } from "./schedule-plan.js";

const OUTDATED_PREVIEW =
  "The schedule has changed since this preview, so nothing was saved. Check the new preview.";

/** Whoever a swap or a placing puts on a job must be an active member. A draft may keep the crew that it has. */
async function requireNewCrew(
  { tx, company }: WriteContext,
  changes: PlanChange[],
  rows: JobRow[],
): Promise<void> {
  const joining = changes.flatMap((change) => {
    if ("swap" in change) return change.swap.to;
    const crew = rows.find(({ id }) => id === change.jobId)?.assigneeIds ?? [];
    return "place" in change ? (change.place.assigneeIds ?? []).filter((id) => !crew.includes(id)) : [];
  });
  const field = changes.some((change) => "swap" in change) ? "to" : "assigneeIds";
  requireValid(await newCrewProblems(tx, company.id, [...new Set(joining)], field));
}

/** Those asked for, in the order asked, and then the rest by their old start. */
function inPreviewOrder(plans: Iterable<JobPlan>, askedIds: string[]): JobPlan[] {
  const rank = ({ cause, before }: JobPlan): number =>
    cause === "asked" ? askedIds.indexOf(before.id) : askedIds.length;
  return [...plans].sort((a, b) => rank(a) - rank(b) || a.before.startAt.localeCompare(b.before.startAt));
}

function toReplan({ after, carry, replacements, lostDays, reasons }: JobPlan, row: JobRow): Replan {
  const { status, startAt, endAt, skippedDays, extraDays, assigneeIds } = after;
  const changes = {
    status,
    startAt: new Date(startAt),
    endAt: new Date(endAt),
    skippedDays,
    extraDays,
    assigneeIds,
  };
  return { row, changes, carry, replacements, lostDays, reasons };
}

function tagOf(outcome: Omit<PlanResult, "tag">): string {
  return createHash("sha256").update(JSON.stringify(outcome)).digest("base64url");
}

async function changeSchedule(
  locked: WriteContext,
  lockJobs: LockJobs,
  request: PlanRequest,
): Promise<PlanResult> {
  const { tx, company, now } = locked;
  const { changes = [], close = [] } = request;
  const calendar = { ...company, closedDays: withClosedDays(company.closedDays, close) };
  const calendars: Calendars = { calendar, calendarBefore: company, today: dayOf(now, company.timeZone) };
  const context = { ...locked, company: calendar };

  const askedIds = [...new Set(changes.map(({ jobId }) => jobId))];
  const askedRows = await lockJobs(askedIds);
  await requireNewCrew(context, changes, askedRows);
  const schedule = await planSchedule({ db: tx, companyId: company.id }, request, askedRows, calendars);
  const plans = inPreviewOrder(schedule.changed.values(), askedIds);
  const foundRows = await lockJobs([...schedule.changed.keys()].filter((id) => !askedIds.includes(id)));
  const rows = new Map([...askedRows, ...foundRows].map((row) => [row.id, row]));
  const rowOf = ({ before }: JobPlan): JobRow => rows.get(before.id) ?? refuseUnseenJob();

  const replans = await previewReplans(
    context,
    plans.map((plan) => toReplan(plan, rowOf(plan))),
    request.leaveOrderIds,
  );
  const staff = {
    activeIds: activeIdsIn(await readRoster(tx, company.id)),
    leave: await readLeave(tx, company.id, { from: calendars.today, to: LIMITS.lastDay }),
  };
  const outcome = {
    jobs: plans.map((plan) => toChangedJob(plan, rowOf(plan), calendars)),
    stayed: inPreviewOrder(schedule.stayed.values(), [])
      .filter(({ before }) => !schedule.changed.has(before.id))
      .map((plan) => toChangedJob(plan, plan.before, calendars)),
    clashes: clashesAfter(schedule, calendars),
    deliveries: replans.flatMap(({ deliveries }) => deliveries),
    warnings: plans.flatMap((plan) => warningsFor(plan, staff, calendars)),
    alertedUserIds: [...new Set(replans.flatMap(({ alerts }) => alerts.map(({ userId }) => userId)))],
  };
  const tag = tagOf(outcome);

  if (!request.dryRun) {
    if ((request.previewTag ?? tag) !== tag) refuseField(409, "previewTag", OUTDATED_PREVIEW);
    if (close.length > 0) await saveClosedDays(tx, company.id, calendar.closedDays);
    await saveReplans(context, replans);
  }
  return { ...outcome, tag };
}

@Injectable()
export class PlanService {
  constructor(private readonly transactions: JobTransactionService) {}

  /** All or nothing. The whole outcome is worked out before anything is written, so a dry run only stops short. */
  apply(request: WriteRequest, dto: PlanDto): Promise<PlanResult> {
    const asked = readPlanRequest(dto);
    return this.transactions.withSchedule(request, asked, (context, lockJobs) =>
      changeSchedule(context, lockJobs, asked),
    );
  }
}
