import { alerts, type JobRow, type Queryable, type TaskRow, users } from "@concrete/database";
import { type AlertKind, dayOf, jobPlace, jobRef, showDayAndTime, type When } from "@concrete/domain";
import { and, eq, inArray } from "drizzle-orm";
import { isHiddenFromCrew } from "./access.js";
import type { WriteContext } from "./write-context.js";

/** "J-0012 Footpath, Newtown" */
export function jobTitle(job: Pick<JobRow, "number" | "jobType" | "suburb" | "address">): string {
  return `${jobRef(job.number)} ${job.jobType}, ${jobPlace(job)}`;
}

/** "Thu 18 Mar, 7:30 am" in the company's zone. */
export function alertTime(when: When, zone: string, now: Date): string {
  return showDayAndTime(when, zone, dayOf(now, zone));
}

/** "Box up (due Thu 18 Mar, 7:30 am)" */
export function taskText({ company, now }: WriteContext, { title, dueAt }: TaskRow): string {
  return dueAt ? `${title} (due ${alertTime(dueAt, company.timeZone, now)})` : title;
}

export async function activeAmong(db: Queryable, userIds: string[]): Promise<string[]> {
  const active = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), eq(users.active, true)));
  return active.map(({ id }) => id);
}

/** Nobody is alerted to a draft or to their own change. */
export function mayBeAlerted({ caller }: WriteContext, job: JobRow, userId: string): boolean {
  return userId !== caller.id && !isHiddenFromCrew(job);
}

/** Alerts people about a job, by default its crew, and returns their ids. Deactivated members get no alerts. */
export async function alertPeople(
  context: WriteContext,
  job: JobRow,
  kind: AlertKind,
  text: string,
  userIds: readonly string[] = job.assigneeIds,
): Promise<string[]> {
  const { tx, now } = context;
  const others = userIds.filter((id) => mayBeAlerted(context, job, id));
  if (others.length === 0) return [];
  const active = await activeAmong(tx, others);
  if (active.length === 0) return [];
  await tx
    .insert(alerts)
    .values(active.map((userId) => ({ userId, jobId: job.id, kind, text, sentAt: now })));
  return active;
}
