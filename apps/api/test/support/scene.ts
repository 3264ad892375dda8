/** One company with a record of every kind, and the people who might ask for them. */
import { jobs, resetCodes } from "@concrete/database";
import type { AlertPage, ClosedDays, Invite, Job, JobSheet, JobStatus, Leave } from "@concrete/domain";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { hashPassword } from "../../src/modules/auth/passwords.js";
import { days, enterJob, slab } from "./job-book.js";
import type { Person, TestApi } from "./test-api.js";

/** In the job's text and the company's name, so that a leak shows in any answer. */
export const PRIVATE_WORD = "Wollondilly";
export const PRIVATE_PRICE = "48213.57";
export const RESET_CODE = "ABCD2345";

/** Hashed once, since a scene is set for every route. */
let resetCodeHash: Promise<string> | undefined;

export interface Cast {
  owner: Person;
  assigned: Person;
  unassigned: Person;
  /** Holds RESET_CODE in a scene, and may be signed out. */
  forgetful: Person;
  /** Once a manager of the same company. */
  deactivated: Person;
  /** The manager of another company. */
  outsider: Person;
  outsiderJob: Job;
}

export interface Scene extends Cast {
  job: JobSheet;
  alertId: string;
  inviteCode: string;
  closedDaysId: string;
  leaveId: string;
}

export async function photoForm(fields: object): Promise<FormData> {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: "grey" } });
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  form.set("file", new Blob([new Uint8Array(await picture.jpeg().toBuffer())]), "site.jpg");
  return form;
}

export async function gatherCast(api: TestApi): Promise<Cast> {
  const owner = await api.newOwner({ name: `${PRIVATE_WORD} Boss`, companyName: `${PRIVATE_WORD} Concrete` });
  const assigned = await api.newCrew(owner);
  const unassigned = await api.newCrew(owner);
  const forgetful = await api.newCrew(owner);
  const deactivated = await api.newCrew(owner);
  await owner.patch(`/team/${deactivated.id}`, { role: "manager", active: false });
  const outsider = await api.newOwner();
  const outsiderJob = await enterJob(outsider, days("01-11"));
  return { owner, assigned, unassigned, forgetful, deactivated, outsider, outsiderJob };
}

/** A fresh job that is ready for sign-off, or has had it, but misses two QA stages. */
export async function setScene(api: TestApi, cast: Cast, status: JobStatus = "in_progress"): Promise<Scene> {
  const { owner, assigned } = cast;
  const { id } = await enterJob(owner, {
    ...days("01-11", "01-12"),
    status: status === "completed" ? "in_progress" : status,
    client: `${PRIVATE_WORD} Shire`,
    address: `1 ${PRIVATE_WORD} Rd`,
    quotedPrice: PRIVATE_PRICE,
    assigneeIds: [assigned.id],
    parts: [slab(3)],
    booked: [1],
  });
  const author = status === "draft" ? owner : assigned;
  for (const stage of ["before", "finish"]) {
    await author.post(
      `/jobs/${id}/photos`,
      await photoForm({ stage, takenAt: api.clock.now().toISOString() }),
    );
  }
  await author.post(`/jobs/${id}/tasks`, { title: "Saw cuts", assigneeId: assigned.id, done: true });
  if (status === "completed") await author.post(`/jobs/${id}/sign-off`, { checklist: {} });
  // As if an import with the same id had made it.
  await api.db.update(jobs).set({ importId: id }).where(eq(jobs.id, id));
  const codeHash = await (resetCodeHash ??= hashPassword(RESET_CODE));
  await api.db
    .insert(resetCodes)
    .values({
      userId: cast.forgetful.id,
      kind: "reset",
      codeHash,
      createdBy: owner.id,
      createdAt: api.clock.now(),
    })
    .onConflictDoUpdate({ target: [resetCodes.userId, resetCodes.kind], set: { codeHash } });
  const alerts = await assigned.get<AlertPage>("/alerts");
  const daysOff = { from: "2027-11-01", to: "2027-11-02" };
  return {
    ...cast,
    closedDaysId: (await owner.post<ClosedDays>("/closed-days", { ...daysOff, name: PRIVATE_WORD })).id,
    leaveId: (await owner.post<Leave>("/leave", { ...daysOff, userId: assigned.id })).id,
    job: await owner.get<JobSheet>(`/jobs/${id}`),
    alertId: alerts.items[0]?.id ?? "",
    inviteCode: (await owner.post<Invite>("/invites")).code,
  };
}
