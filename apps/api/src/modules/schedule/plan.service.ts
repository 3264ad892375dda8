import type { PlanResult } from "@concrete/domain";
import { Injectable } from "@nestjs/common";

import { requireValid } from "../../common/errors.js";
import { newCrewProblems } from "../jobs/core/access.js";
import { replanJob } from "../jobs/core/replan.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { type WriteContext, JobTransactionService } from "../jobs/core/job-transaction.service.js";
import { type PlanDto, readChanges } from "./dto/plan.dto.js";
import { type JobPlan, planJob } from "./job-plan.js";
import { clashesAfter } from "./plan-clashes.js";

async function savePlans(
  write: WriteContext,
  plans: readonly JobPlan[],
  leaveOrderIds: readonly string[],
): Promise<Pick<PlanResult, "deliveries" | "alertedUserIds">> {
  const deliveries: PlanResult["deliveries"] = [];
  const alerted: string[] = [];
  for (const { row, after, carry, replacements } of plans) {
    const changes = {
      startAt: new Date(after.startAt),
      endAt: new Date(after.endAt),
      assigneeIds: after.assigneeIds,
    };
    const saved = await replanJob(write, row, { changes, carry, replacements, leaveOrderIds });
    deliveries.push(...saved.deliveries);
    alerted.push(...saved.alertedUserIds);
  }
  return { deliveries, alertedUserIds: [...new Set(alerted)] };
}

@Injectable()
export class PlanService {
  constructor(private readonly writes: JobTransactionService) {}

  /** All or nothing. A dry run makes the same writes and rolls them back, so its preview is exact. */
  apply(writer: WriteRequest, request: PlanDto): Promise<PlanResult> {
    const changes = readChanges(request);
    const jobIds = changes.map((change) => change.jobId);
    return this.writes.toJobs(writer, { jobIds, dryRun: request.dryRun }, async (write, locked) => {
      const { tx, company } = write;
      const joining = new Set(changes.flatMap((change) => ("swap" in change ? change.swap.to : [])));
      requireValid(await newCrewProblems(tx, company.id, [...joining], "to"));
      const plans = locked
        .toSorted((a, b) => jobIds.indexOf(a.id) - jobIds.indexOf(b.id))
        .map((row) =>
          planJob(
            row,
            changes.filter((change) => change.jobId === row.id),
            company.timeZone,
          ),
        );
      return {
        jobs: plans.map((plan) => plan.after),
        clashes: await clashesAfter(tx, company.id, plans),
        ...(await savePlans(write, plans, request.leaveOrderIds ?? [])),
      };
    });
  }
}
