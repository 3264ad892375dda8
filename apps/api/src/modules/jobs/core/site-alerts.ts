/** Tells the managers what the crews have found and finished. */
import { type JobRow, type PhotoRow, photos, type SignOffRow, users } from "@concrete/database";
import { countUnticked, showCount } from "@concrete/domain";
import { and, eq, type SQL } from "drizzle-orm";
import { alertPeople, alertTime, jobTitle } from "./alerts.js";
import { readMemberName } from "./roster.js";
import type { WriteContext } from "./write-context.js";

export async function alertManagers(
  context: WriteContext,
  job: JobRow,
  text: string,
  only?: SQL,
): Promise<void> {
  const managers = await context.tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.companyId, job.companyId), eq(users.role, "manager"), only));
  const ids = managers.map(({ id }) => id);
  await alertPeople(context, job, "task", text, ids);
}

/** It gives the time, because a phone with no signal may send a sign-off days later. */
export async function alertSignOff(context: WriteContext, job: JobRow, signOff: SignOffRow): Promise<void> {
  const { tx, caller, company, now } = context;
  const unticked = countUnticked(signOff.checklist);
  const concern = unticked > 0 ? ` ${showCount(unticked, "checklist item")} not ticked.` : "";
  const when = alertTime(signOff.signedAt, company.timeZone, now);
  const author = await readMemberName(tx, caller);
  await alertManagers(context, job, `${author} signed off ${jobTitle(job)}, on ${when}.${concern}`);
}

/** Once for each photo, however often it is relabelled. One that arrives late has its alert as late evidence. */
export async function alertDefect(
  context: WriteContext,
  job: JobRow,
  photo: PhotoRow,
  arrivesLate = false,
): Promise<void> {
  if (photo.stage !== "defect" || photo.defectAlerted) return;
  const { tx, caller } = context;
  await tx.update(photos).set({ defectAlerted: true }).where(eq(photos.id, photo.id));
  if (arrivesLate) return;
  const author = await readMemberName(tx, caller);
  const caption = photo.caption ? `: “${photo.caption}”` : ".";
  await alertManagers(context, job, `${author} reports a defect on ${jobTitle(job)}${caption}`);
}
