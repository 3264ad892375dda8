/** What the Schedule and Reports routes both read. */
import { type JobRow, type Queryable, type UserRow, users } from "@concrete/database";
import { numberNamesakes, type JobSummary, jobPlace, jobRef } from "@concrete/domain";
import { eq, sql } from "drizzle-orm";
import type { Caller } from "../../../common/caller.js";

export const SUMMARY_COLUMNS = ["id", "number", "status", "jobType", "client", "suburb", "address"] as const;

export type SummaryRow = Pick<JobRow, (typeof SUMMARY_COLUMNS)[number]>;

/** A job's label with more fields. They are assigned, because a spread followed by fields is slow in Node 20. */
export function labelled<More extends object>(row: SummaryRow, more: More): JobSummary & More {
  const { id, status, jobType, client } = row;
  return Object.assign({ id, ref: jobRef(row.number), status, jobType, client, place: jobPlace(row) }, more);
}

export type RosterEntry = Pick<UserRow, "id" | "name" | "active">;

/** Everyone in the company by name, the deactivated included. Those who share a name have their distinct one. */
export async function readRoster(db: Queryable, companyId: string): Promise<RosterEntry[]> {
  const members = await db
    .select({ id: users.id, name: users.name, active: users.active, createdAt: users.createdAt })
    .from(users)
    .where(eq(users.companyId, companyId))
    .orderBy(sql`lower(${users.name})`, users.createdAt, users.id);
  const names = numberNamesakes(members);
  return members.map(({ id, name, active }) => ({ id, name: names.get(id) ?? name, active }));
}

/** The name to put in a message about what the caller did. */
export async function readMemberName(db: Queryable, caller: Caller): Promise<string> {
  return (await readRoster(db, caller.companyId)).find(({ id }) => id === caller.id)?.name ?? caller.name;
}
