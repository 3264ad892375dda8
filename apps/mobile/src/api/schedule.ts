import {
  applyAttentionUpdate,
  type AttentionUpdate,
  type BookedLeave,
  type Day,
  type Instant,
  type LeaveFields,
  type PlanRequest,
  type PlanResult,
} from "@concrete/domain";

import { callApi, get, write } from "./client";
import { ApiError, hasStatus, withQuery } from "./http";

type Plan = Omit<PlanRequest, "dryRun">;

export const ATTENTION_PATH = "/attention";
export const LEAVE_PATH = "/leave";
/** The few drafts that the tab lists by itself. */
export const FIRST_DRAFTS_PATH = draftsPath({ limit: 3 });
const CHANGES_PATH = "/schedule/changes";

/** A job's own times, unless whole days or other times are given. The job itself never makes anyone busy. */
export interface AvailabilityQuery {
  jobId?: string;
  firstDay?: Day;
  dayCount?: number;
  startAt?: Instant;
  endAt?: Instant;
}

/** Fetches only the buckets of the list that differ from the cached ones. */
export async function getAttention(cached: AttentionUpdate | undefined): Promise<AttentionUpdate> {
  if (!cached?.tags) return get(ATTENTION_PATH);
  return applyAttentionUpdate(cached, await get(withQuery(ATTENTION_PATH, { held: cached.tags.join(".") })));
}

export function weekPath(week: Day): string {
  return withQuery("/schedule", { week });
}

export function availabilityPath(query: AvailabilityQuery): string {
  return withQuery("/schedule/availability", query);
}

export function openingsPath(query: {
  jobId: string;
  assigneeIds: string[];
  dayCount: number;
  from: Day;
}): string {
  return withQuery("/schedule/openings", { ...query, assigneeIds: query.assigneeIds.join() });
}

export function draftsPath(query: { q?: string; limit?: number }): string {
  return withQuery("/schedule/drafts", query);
}

export function forecastPath(from?: Day): string {
  return withQuery("/forecast", { from });
}

export function weekSharesPath(week: Day): string {
  return withQuery("/forecast/jobs", { week });
}

export function forecastCsvPath(from?: Day): string {
  return withQuery("/forecast.csv", { from });
}

export function programmePath(from: Day, client: string): string {
  return withQuery("/programme.csv", { from, client });
}

/** Always with its day, so that yesterday's cached response never passes for today's. */
export function siteDayPath(day: Day): string {
  return withQuery("/today", { day });
}

export function previewPlan(plan: Plan, timeoutMs?: number): Promise<PlanResult> {
  return callApi({ method: "POST", path: CHANGES_PATH, body: { ...plan, dryRun: true }, timeoutMs });
}

export function applyPlan(plan: Plan, idempotencyKey: string): Promise<PlanResult> {
  return write({ method: "POST", path: CHANGES_PATH, body: plan, idempotencyKey });
}

/** The server refused a plan because it would no longer do what its preview showed. */
export function isOutdatedPreview(error: unknown): boolean {
  return error instanceof ApiError && error.problems.some(({ field }) => field === "previewTag");
}

export function bookLeave(fields: LeaveFields): Promise<BookedLeave> {
  return write({ method: "POST", path: LEAVE_PATH, body: fields });
}

/** Leave that is already gone, as after a lost reply, counts as removed. */
export async function removeLeave(id: string): Promise<void> {
  await write({ method: "DELETE", path: `${LEAVE_PATH}/${id}` }).catch((error: unknown) => {
    if (!hasStatus(error, 404)) throw error;
  });
}
