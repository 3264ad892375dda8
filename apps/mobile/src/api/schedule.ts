import type { Day, PlanRequest, PlanResult } from "@concrete/domain";

import { callApi, write } from "./client";
import { withQuery } from "./http";

type Plan = Omit<PlanRequest, "dryRun">;

export const ATTENTION_PATH = "/attention";
const CHANGES_PATH = "/schedule/changes";

export function weekPath(week: Day): string {
  return withQuery("/schedule", { week });
}

export function availabilityPath(jobId: string): string {
  return withQuery("/schedule/availability", { jobId });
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

export function previewPlan(plan: Plan): Promise<PlanResult> {
  return callApi({ method: "POST", path: CHANGES_PATH, body: { ...plan, dryRun: true } });
}

export function applyPlan(plan: Plan, idempotencyKey: string): Promise<PlanResult> {
  return write({ method: "POST", path: CHANGES_PATH, body: plan, idempotencyKey });
}
