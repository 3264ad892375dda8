/** Who may see a job, and when it may change. */
import { type JobRow, jobs, type Queryable } from "@concrete/database";
import { isClosed, type Problem, STATUS_LABELS } from "@concrete/domain";
import { and, arrayContains, eq, ne, type SQL, sql } from "drizzle-orm";
import type { Caller } from "../../../common/caller.js";
import { refuse } from "../../../common/errors.js";
import { jobsOf } from "./company-jobs.js";
import { readRoster } from "./roster.js";

export function isHiddenFromCrew(job: JobRow): boolean {
  return job.status === "draft" || job.cancelledAsDraft;
}

/** The company's jobs, whoever is on them. Drafts are for managers only. */
export function companyJobsFor(caller: Caller): SQL {
  const inCompany = jobsOf(caller.companyId);
  if (caller.role === "manager") return inCompany;
  const leftDraft = and(ne(jobs.status, "draft"), eq(jobs.cancelledAsDraft, false));
  return sql`(${inCompany} and ${leftDraft})`;
}

/** Managers see their company's jobs. Anyone else sees only those that they are on, and no drafts. */
export function visibleTo(caller: Caller): SQL {
  if (caller.role === "manager") return companyJobsFor(caller);
  return sql`(${companyJobsFor(caller)} and ${arrayContains(jobs.assigneeIds, [caller.id])})`;
}

/** One response for a missing job and a hidden one, so that ids give nothing away. */
export function refuseUnseenJob(): never {
  return refuse(404, "That job was not found, or you are not on its crew.");
}

export async function findJob(db: Queryable, among: SQL, id: string): Promise<JobRow> {
  const [job] = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, id), among));
  return job ?? refuseUnseenJob();
}

export function findVisibleJob(db: Queryable, caller: Caller, id: string): Promise<JobRow> {
  return findJob(db, visibleTo(caller), id);
}

export function requireEditable(job: JobRow): void {
  if (!isClosed(job.status)) return;
  refuse(409, `This job is ${STATUS_LABELS[job.status].toLowerCase()}, so it can no longer be changed.`);
}

/** People who are being added to a crew must be active members of the company. */
export async function newCrewProblems(
  db: Queryable,
  companyId: string,
  userIds: string[],
  field = "assigneeIds",
): Promise<Problem[]> {
  if (userIds.length === 0) return [];
  const members = (await readRoster(db, companyId)).filter(({ id }) => userIds.includes(id));
  if (members.length < userIds.length) return [{ field, message: "Choose the crew from your own team." }];
  return members
    .filter((member) => !member.active)
    .map(({ name }) => ({ field, message: `${name} is deactivated, so cannot be put on a job.` }));
}
