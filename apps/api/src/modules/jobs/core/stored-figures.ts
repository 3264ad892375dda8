/** Keeps the derived columns of the jobs table in step with each job's items. */
import { isDeepStrictEqual } from "node:util";
import {
  type JobRow,
  jobs,
  materialOrders,
  measurements,
  photos,
  reviews,
  signOffs,
  tasks,
  type Tx,
} from "@concrete/database";
import {
  type Dimensions,
  type Instant,
  jobDays,
  jobFigures,
  type Measurement,
  type OrderAmount,
  type PhotoFields,
  type ReviewFacts,
  type TaskFields,
  undoneTaskAssignees,
} from "@concrete/domain";
import { eq, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { updateMany } from "../../../common/bulk-write.js";
import { isAmong } from "../../../common/is-among.js";
import { jsonObject } from "../../../common/json-object.js";
import { selectJobs } from "./select-jobs.js";
import type { ItemTable } from "./items.js";

/** Some columns of a job's items as one JSON array, so that one query reads all of its facts. */
function itemsOf<Item>(
  table: ItemTable & Record<keyof Item, PgColumn>,
  names: (keyof Item & string)[],
): SQL<Item[]> {
  const item = jsonObject(table, names);
  return sql<
    Item[]
  >`(select coalesce(json_agg(${item}), '[]') from ${table} where ${table.jobId} = ${jobs.id})`;
}

const FACTS = {
  job: jobs,
  signedAt: signOffs.signedAt,
  signedBy: signOffs.signedBy,
  checklist: signOffs.checklist,
  lastReview: sql<ReviewFacts["lastReview"]>`(
    select json_build_object('outcome', ${reviews.outcome}, 'defectCount', ${reviews.defectCount})
    from ${reviews} where ${reviews.jobId} = ${jobs.id} order by ${reviews.seq} desc limit 1)`,
  measurements: itemsOf<Dimensions & Pick<Measurement, "uncounted">>(measurements, [
    "shape",
    "lengthM",
    "widthM",
    "depthM",
    "wastePct",
    "bulking",
    "uncounted",
  ]),
  orders: itemsOf<OrderAmount>(materialOrders, ["isConcrete", "unit", "status", "quantity"]),
  photos: itemsOf<Pick<PhotoFields, "stage">>(photos, ["stage"]),
  tasks: itemsOf<Pick<TaskFields, "assigneeId" | "done">>(tasks, ["assigneeId", "done"]),
};

type Derived = Pick<JobRow, "id"> & Partial<JobRow>;

function namesIn(derived: Derived): (keyof JobRow)[] {
  return Object.keys(derived) as (keyof JobRow)[];
}

function unlessStored(derived: Derived, job: Partial<JobRow>): Derived[] {
  return namesIn(derived).every((name) => isDeepStrictEqual(derived[name], job[name])) ? [] : [derived];
}

export async function refreshJobFigures(tx: Tx, zone: string, which: SQL): Promise<void> {
  const rows = await tx.select(FACTS).from(jobs).leftJoin(signOffs, eq(signOffs.jobId, jobs.id)).where(which);
  const stale = rows.flatMap((facts) => {
    const { job, signedBy, signedAt, orders, checklist, lastReview } = facts;
    const photoStages = facts.photos.map((photo) => photo.stage);
    const figures = jobFigures(
      { signedAt, measurements: facts.measurements, orders, photoStages, checklist, lastReview, ...job },
      zone,
    );
    const openTaskAssigneeIds = undoneTaskAssignees(facts.tasks);
    return unlessStored({ id: job.id, signedBy, openTaskAssigneeIds, ...figures }, job);
  });
  await updateMany(tx, jobs, stale);
}

const readDays = selectJobs([
  ...(["id", "startAt", "endAt", "createdAt"] as const),
  ...(["startDay", "endDay", "firstDay", "lastDay", "reportDay"] as const),
]);

/** The days alone, which need nothing but the job and the sign-off. */
export async function refreshJobDays(tx: Tx, zone: string, which: SQL): Promise<void> {
  const [signed] = await tx
    .select({
      at: sql<Record<string, Instant> | null>`json_object_agg(${signOffs.jobId}, ${signOffs.signedAt})`,
    })
    .from(signOffs)
    .where(isAmong(signOffs.jobId, tx.select({ id: jobs.id }).from(jobs).where(which)));
  const stale = (await readDays(tx, { where: which })).flatMap((job) => {
    const { id, startAt, endAt, createdAt } = job;
    const days = jobDays({ startAt, endAt, createdAt, signedAt: signed?.at?.[id] ?? null }, zone);
    return unlessStored({ id, ...days }, job);
  });
  await updateMany(tx, jobs, stale);
}
