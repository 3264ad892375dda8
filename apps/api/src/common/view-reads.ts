/** What the Schedule and Reports routes both read. */
import { type JobRow, jobs, type Queryable, type UserRow, users } from "@concrete/database";
import { type JobLabel, jobPlace, jobRef } from "@concrete/domain";
import { eq, sql } from "drizzle-orm";

export const LABEL_COLUMNS = {
  id: jobs.id,
  number: jobs.number,
  status: jobs.status,
  jobType: jobs.jobType,
  client: jobs.client,
  suburb: jobs.suburb,
  address: jobs.address,
};

export type LabelRow = Pick<JobRow, keyof typeof LABEL_COLUMNS>;

export function toJobLabel(row: LabelRow): JobLabel {
  const { id, status, jobType, client } = row;
  return { id, ref: jobRef(row.number), status, jobType, client, place: jobPlace(row) };
}

export type RosterEntry = Pick<UserRow, "id" | "name" | "active">;

/** Everyone in the company by name, the deactivated included. */
export function readRoster(db: Queryable, companyId: string): Promise<RosterEntry[]> {
  return db
    .select({ id: users.id, name: users.name, active: users.active })
    .from(users)
    .where(eq(users.companyId, companyId))
    .orderBy(sql`lower(${users.name})`, users.id);
}
