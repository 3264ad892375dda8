/** Keeps the derived columns of the jobs table in step with each job's children. */
import { setImmediate as nextTurn } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import {
  type JobRow,
  jobs,
  materialOrders,
  measurements,
  photos,
  signOffs,
  tasks,
  type Tx,
} from "@concrete/database";
import {
  type Company,
  type Dimensions,
  jobFigures,
  type OrderAmount,
  type PhotoFields,
  type TaskFields,
} from "@concrete/domain";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { ItemTable } from "./job-rows.js";

export type FigureSettings = Pick<Company, "id" | "timeZone" | "qaStages">;

const JOBS_PER_BATCH = 200;

/** Some columns of a job's children as one JSON array, so that one query reads all of its facts. */
function childrenOf<Item>(
  table: ItemTable & Record<keyof Item, PgColumn>,
  names: (keyof Item & string)[],
): SQL<Item[]> {
  const pairs = names.map((name) => sql`${sql.raw(`'${name}'`)}, ${table[name]}`);
  const item = sql`json_build_object(${sql.join(pairs, sql`, `)})`;
  return sql<
    Item[]
  >`(select coalesce(json_agg(${item}), '[]') from ${table} where ${table.jobId} = ${jobs.id})`;
}

const FACTS = {
  job: jobs,
  signedAt: signOffs.signedAt,
  signedBy: signOffs.signedBy,
  measurements: childrenOf<Dimensions>(measurements, [
    "shape",
    "lengthM",
    "widthM",
    "depthM",
    "wastePct",
    "bulking",
  ]),
  orders: childrenOf<OrderAmount>(materialOrders, ["isConcrete", "unit", "status", "quantity"]),
  photos: childrenOf<Pick<PhotoFields, "stage">>(photos, ["stage"]),
  tasks: childrenOf<Pick<TaskFields, "assigneeId" | "done">>(tasks, ["assigneeId", "done"]),
};

type Derived = Pick<JobRow, "id"> & Partial<JobRow>;

function namesIn(derived: Derived): (keyof JobRow)[] {
  return Object.keys(derived) as (keyof JobRow)[];
}

/** Writes any number of rows in one statement. */
async function storeDerived(tx: Tx, rows: Derived[]): Promise<void> {
  if (!rows[0]) return;
  const names = namesIn(rows[0]);
  const records = rows.map((row) => Object.fromEntries(names.map((name) => [jobs[name].name, row[name]])));
  const columns = names
    .filter((name) => name !== "id")
    .map((name): [string, SQL] => [name, sql`fresh.${sql.identifier(jobs[name].name)}`]);
  const ids = rows.map((row) => row.id);
  await tx
    .update(jobs)
    .set(Object.fromEntries(columns))
    .from(sql`json_populate_recordset(null::${jobs}, ${JSON.stringify(records)}::text::json) as fresh`)
    .where(and(inArray(jobs.id, ids), eq(jobs.id, sql`fresh.id`)));
}

export async function refreshJobFigures(tx: Tx, company: FigureSettings, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const rows = await tx
    .select(FACTS)
    .from(jobs)
    .leftJoin(signOffs, eq(signOffs.jobId, jobs.id))
    .where(inArray(jobs.id, ids));
  const stale = rows.flatMap((facts): Derived[] => {
    const { job, signedBy, signedAt, orders } = facts;
    const { client, startAt, endAt, createdAt } = job;
    const photoStages = facts.photos.map((photo) => photo.stage);
    const waiting = facts.tasks.filter((task) => !task.done).map((task) => task.assigneeId);
    const derived: Derived = {
      id: job.id,
      signedBy,
      openTaskAssigneeIds: [...new Set(waiting)].sort(),
      ...jobFigures(
        {
          client,
          startAt,
          endAt,
          createdAt,
          signedAt,
          measurements: facts.measurements,
          orders,
          photoStages,
        },
        company,
      ),
    };
    return namesIn(derived).every((name) => isDeepStrictEqual(derived[name], job[name])) ? [] : [derived];
  });
  await storeDerived(tx, stale);
}

/** Call it after updating the company's row: that row's lock keeps job writes out until the commit. */
export async function refreshCompanyFigures(tx: Tx, company: FigureSettings): Promise<void> {
  const rows = await tx.select({ id: jobs.id }).from(jobs).where(eq(jobs.companyId, company.id));
  const ids = rows.map((row) => row.id);
  for (let at = 0; at < ids.length; at += JOBS_PER_BATCH) {
    await refreshJobFigures(tx, company, ids.slice(at, at + JOBS_PER_BATCH));
    // The embedded database runs on this thread, and its folder's lock lapses unless a timer renews it.
    await nextTurn();
  }
}
