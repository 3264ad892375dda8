import type { Queryable } from "@concrete/database";
import {
  earlierDay,
  findClashes,
  clashOf,
  laterDay,
  LIMITS,
  OPEN_STATUSES,
  type PlanResult,
} from "@concrete/domain";

import type { JobPlan, PlacedJob } from "./job-plan.js";
import { onSchedule, readPlannedJobs } from "./planned-jobs.js";

/** The clashes that the planned jobs would have, with each other and with the rest of the schedule, up to the limit. */
export async function clashesAfter(
  db: Queryable,
  companyId: string,
  plans: readonly JobPlan[],
): Promise<PlanResult["clashes"]> {
  const changed = plans.map((plan) => plan.after);
  const range = {
    from: changed.map((job) => job.firstDay).reduce(earlierDay),
    to: changed.map((job) => job.lastDay).reduce(laterDay),
  };
  const earlier = new Map(plans.map(({ before }) => [before.id, before]));
  const nearby = await readPlannedJobs(db, onSchedule(companyId, OPEN_STATUSES, range));
  const asItWas = (job: PlacedJob): PlacedJob => earlier.get(job.id) ?? job;
  const all = [...changed, ...nearby.filter((job) => !earlier.has(job.id))];
  const clashes: PlanResult["clashes"] = [];
  for (const { jobs, userIds, days } of findClashes(all, range, (job) => earlier.has(job.id))) {
    if (clashes.length === LIMITS.listedClashes) break;
    const [a, b] = jobs;
    const known = clashOf(asItWas(a), asItWas(b))?.userIds ?? [];
    clashes.push({
      jobs: [
        { id: a.id, ref: a.ref },
        { id: b.id, ref: b.ref },
      ],
      userIds,
      days,
      isNew: userIds.some((id) => !known.includes(id)),
    });
  }
  return clashes;
}
