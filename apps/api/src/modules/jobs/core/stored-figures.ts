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
  type SignOff,
  type TaskFields,
  undoneTaskAssignees,
} from "@concrete/domain";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { updateMany } from "../../../common/bulk-write.js";
import { isAmong } from "../../../common/is-among.js";
import { jsonObject } from "../../../common/json-object.js";
import { instantsOf, querySelected } from "../../../common/query-rows.js";
import { JOB_COLUMNS, selectJobs } from "./select-jobs.js";
import { DIMENSION_COLUMNS, type ItemTable } from "./items.js";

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
  signOff: sql<Pick<SignOff, "signedAt" | "signedBy" | "checklist"> | null>`(
    select ${jsonObject(signOffs, ["signedAt", "signedBy", "checklist"])}
    from ${signOffs} where ${signOffs.jobId} = ${jobs.id})`,
  lastReview: sql<ReviewFacts["lastReview"]>`(
    select json_build_object('outcome', ${reviews.outcome}, 'defectCount', ${reviews.defectCount})
    from ${reviews} where ${reviews.jobId} = ${jobs.id} order by ${reviews.seq} desc limit 1)`,
  measurements: itemsOf<Dimensions & Pick<Measurement, "uncounted">>(measurements, [
    ...DIMENSION_COLUMNS,
    "uncounted",
  ]),
  orders: itemsOf<OrderAmount>(materialOrders, ["isConcrete", "unit", "status", "quantity"]),
  photos: itemsOf<Pick<PhotoFields, "stage">>(photos, ["stage"]),
  tasks: itemsOf<Pick<TaskFields, "assigneeId" | "done">>(tasks, ["assigneeId", "done"]),
};

type Facts = { [Name in keyof typeof FACTS]: (typeof FACTS)[Name]["_"]["type"] };

/** A job's own columns, and then its facts. */
const FACT_CELLS = sql.join(
  [sql.raw(JOB_COLUMNS.map((name) => `"${jobs[name].name}"`).join()), ...Object.values(FACTS)],
  sql`, `,
);
const queryFacts = querySelected<JobRow & Facts>(
  [...JOB_COLUMNS, ...(Object.keys(FACTS) as (keyof Facts)[])],
  instantsOf(jobs),
);

type Derived = Pick<JobRow, "id"> & Partial<JobRow>;

function namesIn(derived: Derived): (keyof JobRow)[] {
  return Object.keys(derived) as (keyof JobRow)[];
}

function unlessStored(derived: Derived, job: Partial<JobRow>): Derived[] {
  return namesIn(derived).every((name) => isDeepStrictEqual(derived[name], job[name])) ? [] : [derived];
}

export async function refreshJobFigures(tx: Tx, zone: string, which: SQL): Promise<void> {
  const rows = await queryFacts(sql`select ${FACT_CELLS} from ${jobs} where ${which}`).run(tx);
  const stale = rows.flatMap((job) => {
    const { signedAt = null, signedBy = null, checklist = null } = job.signOff ?? {};
    const photoStages = job.photos.map((photo) => photo.stage);
    const figures = jobFigures({ signedAt, checklist, photoStages, ...job }, zone);
    const openTaskAssigneeIds = undoneTaskAssignees(job.tasks);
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
