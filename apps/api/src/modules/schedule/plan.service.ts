import type { PlanResult } from "@concrete/domain";
import { Injectable } from "@nestjs/common";

import { requireValid } from "../../common/errors.js";
import { newCrewProblems } from "../jobs/core/access.js";
import { replanJob } from "../jobs/core/replan.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { JobTransactionService } from "../jobs/core/job-transaction.service.js";
import type { WriteContext } from "../jobs/core/write-context.js";
import { type PlanDto, readChanges } from "./dto/plan.dto.js";
import { type JobPlan, planJob } from "./job-plan.js";
import { clashesAfter } from "./plan-clashes.js";

async function savePlans(
  context: WriteContext,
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
    const saved = await replanJob(context, row, { changes, carry, replacements, leaveOrderIds });
    deliveries.push(...saved.deliveries);
    alerted.push(...saved.alertedUserIds);
  }
  return { deliveries, alertedUserIds: [...new Set(alerted)] };
}

@Injectable()
export class PlanService {
  constructor(private readonly transactions: JobTransactionService) {}

  /** All or nothing. A dry run makes the same writes and rolls them back, so its preview is exact. */
  apply(request: WriteRequest, dto: PlanDto): Promise<PlanResult> {
    const changes = readChanges(dto);
    const jobIds = changes.map((change) => change.jobId);
    return this.transactions.withJobs(request, { jobIds, dryRun: dto.dryRun }, async (context, locked) => {
      const { tx, company } = context;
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
        ...(await savePlans(context, plans, dto.leaveOrderIds ?? [])),
      };
    });
  }
}
