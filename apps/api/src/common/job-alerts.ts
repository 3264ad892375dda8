import { alerts, type JobRow, users } from "@concrete/database";
import { type AlertKind, dayOf, jobPlace, jobRef, showDayAndTime, type When } from "@concrete/domain";
import { and, eq, inArray } from "drizzle-orm";
import type { JobWrite } from "./job-writes.js";

/** "J-0012 Footpath, Newtown" */
export function jobTitle(job: Pick<JobRow, "number" | "jobType" | "suburb" | "address">): string {
  return `${jobRef(job.number)} ${job.jobType}, ${jobPlace(job)}`;
}

/** "Thu 18 Mar, 7:30 am" in the company's zone. */
export function alertTime(when: When, zone: string, now: Date): string {
  return showDayAndTime(when, zone, dayOf(now, zone));
}

/**
 * Tells people about a job, by default its crew, and answers with who was told.
 * Nobody hears about a draft or about their own change, and deactivated members hear nothing.
 */
export async function alertPeople(
  { tx, caller, now }: JobWrite,
  job: JobRow,
  kind: AlertKind,
  text: string,
  userIds: readonly string[] = job.assigneeIds,
): Promise<string[]> {
  const others = userIds.filter((id) => id !== caller.id);
  if (job.status === "draft" || others.length === 0) return [];
  const active = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, others), eq(users.active, true)));
  if (active.length === 0) return [];
  await tx
    .insert(alerts)
    .values(active.map(({ id }) => ({ userId: id, jobId: job.id, kind, text, sentAt: now })));
  return active.map(({ id }) => id);
}

export function assignmentText({ company, now }: JobWrite, job: JobRow): string {
  const start = job.startAt ? ` It starts ${alertTime(job.startAt, company.timeZone, now)}.` : "";
  return `You are on ${jobTitle(job)}.${start}`;
}

/** One alert for each person who joined the job, left it, or stays on it through a change of dates. */
export async function alertPlanChange(write: JobWrite, before: JobRow, after: JobRow): Promise<string[]> {
  const tell = (text: string, userIds: string[]): Promise<string[]> =>
    alertPeople(write, after, "assignment", text, userIds);
  const joined = after.assigneeIds.filter((id) => !before.assigneeIds.includes(id));
  const left = before.assigneeIds.filter((id) => !after.assigneeIds.includes(id));
  const told = [
    ...(await tell(assignmentText(write, after), joined)),
    ...(await tell(`You are no longer on ${jobTitle(after)}.`, left)),
  ];
  const { startAt, endAt } = after;
  const moved =
    before.startAt?.getTime() !== startAt?.getTime() || before.endAt?.getTime() !== endAt?.getTime();
  if (!moved || !startAt || !endAt) return told;
  const [from, to] = [startAt, endAt].map((when) => alertTime(when, write.company.timeZone, write.now));
  const stayed = after.assigneeIds.filter((id) => !joined.includes(id));
  return [...told, ...(await tell(`${jobTitle(after)} now runs from ${from} to ${to}.`, stayed))];
}
