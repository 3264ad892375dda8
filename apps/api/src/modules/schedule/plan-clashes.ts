import type { Queryable } from "@concrete/database";
import { earlierDay, findClashes, clashOf, laterDay, OPEN_STATUSES, type PlanResult } from "@concrete/domain";

import type { JobPlan, PlacedJob } from "./job-plan.js";
import { onSchedule, readPlannedJobs } from "./planned-jobs.js";

/** The clashes that the planned jobs would have, with each other and with the rest of the schedule. */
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
  return findClashes([...changed, ...nearby.filter((job) => !earlier.has(job.id))], range)
    .filter(({ jobs }) => jobs.some((job) => earlier.has(job.id)))
    .map(({ jobs: [a, b], userIds, days }) => {
      const known = clashOf(asItWas(a), asItWas(b))?.userIds ?? [];
      return {
        jobs: [
          { id: a.id, ref: a.ref },
          { id: b.id, ref: b.ref },
        ],
        userIds,
        days,
        isNew: userIds.some((id) => !known.includes(id)),
      };
    });
}
