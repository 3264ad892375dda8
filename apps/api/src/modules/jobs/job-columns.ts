/** From the fields that a request sends to the columns of a job. */
import { dayOf, endOfDay, jobProblems, moneyToCents, readMoney } from "@concrete/domain";
import { requireValid } from "../../common/errors.js";
import { newCrewProblems } from "./core/access.js";
import { toDate } from "./core/mappers.js";
import type { JobColumns } from "./core/new-drafts.js";
import type { WriteContext } from "./core/write-context.js";
import type { JobChangesDto } from "./dto/job.dto.js";

/** Only the columns that were sent. A price that cannot be read is left for `mergeJob` to refuse. */
function sentColumns({ quotedPrice, startAt, endAt, ...plain }: JobChangesDto): Partial<JobColumns> {
  const price = quotedPrice === undefined ? undefined : readMoney(quotedPrice).value;
  return {
    ...plain,
    ...(price !== undefined && { priceCents: moneyToCents(price) }),
    ...(startAt !== undefined && { startAt: toDate(startAt) }),
    ...(endAt !== undefined && { endAt: toDate(endAt) }),
  };
}

/** Lays the sent fields over a job, and checks the whole result: two valid edits can make an invalid job. */
export async function mergeJob<Current extends JobColumns>(
  { tx, company }: WriteContext,
  current: Current,
  sent: JobChangesDto,
): Promise<Current> {
  const zone = company.timeZone;
  const merged = { ...current, ...sentColumns(sent) };
  if (sent.startAt === null && sent.endAt === undefined) merged.endAt = null;
  const joining = merged.assigneeIds.filter((id) => !current.assigneeIds.includes(id));
  requireValid([
    ...jobProblems({ ...merged, quotedPrice: sent.quotedPrice }, zone),
    ...(await newCrewProblems(tx, company.id, joining)),
  ]);
  if (merged.startAt && !merged.endAt) merged.endAt = new Date(endOfDay(dayOf(merged.startAt, zone), zone));
  return merged;
}
