/** Photos and measurements that were saved in time, but arrive after their author could no longer add them. */
import { alerts, type JobRow, type Queryable, users } from "@concrete/database";
import { epochMs, type Instant, isClosed, LIMITS } from "@concrete/domain";
import { and, eq, like, max, notExists } from "drizzle-orm";
import type { Caller } from "../../../common/caller.js";
import { refuse } from "../../../common/errors.js";
import { refuseUnseenJob, requireEditable } from "./access.js";
import { jobTitle } from "./alerts.js";
import { editsOf } from "./items.js";
import { readMemberName } from "./roster.js";
import { alertManagers } from "./site-alerts.js";
import type { WriteContext } from "./write-context.js";

export type EvidenceKind = "photo" | "defect photo" | "measurement";

const WINDOW_MS = LIMITS.lateEvidenceDays * 24 * 3_600_000;

/** The job's `leftCrewAt` once it has this crew. A draft's crew never saw it. */
export function departuresFrom(job: JobRow, crew: readonly string[], now: Date): JobRow["leftCrewAt"] {
  const left = job.status === "draft" ? [] : job.assigneeIds.filter((userId) => !crew.includes(userId));
  return { ...job.leftCrewAt, ...Object.fromEntries(left.map((userId) => [userId, now.toISOString()])) };
}

/** Null for someone who was never on the crew. A removal from before `leftCrewAt` was kept is known by its alert. */
async function leftCrewMs(db: Queryable, job: JobRow, userId: string): Promise<number | null> {
  const recorded = job.leftCrewAt[userId];
  if (recorded) return epochMs(recorded);
  const [alert] = await db
    .select({ at: max(alerts.sentAt) })
    .from(alerts)
    .where(
      and(eq(alerts.jobId, job.id), eq(alerts.userId, userId), like(alerts.text, "You are no longer on %")),
    );
  return alert?.at?.getTime() ?? null;
}

/** A closed job's status never changes again, so its last edit is when the server closed it. */
function closedMs(job: JobRow): number {
  return editsOf(job, ["status"])[0]?.atMs ?? job.updatedAt.getTime();
}

/** Returns whether a new record is late, and refuses one that cannot be taken. `job` is among `companyJobsFor`. */
export async function admitEvidence(
  db: Queryable,
  caller: Caller,
  job: JobRow,
  { savedAt, now }: { savedAt: Instant | undefined; now: Date },
): Promise<boolean> {
  const isRemoved = caller.role !== "manager" && !job.assigneeIds.includes(caller.id);
  if (!isRemoved && !isClosed(job.status)) return false;
  const nowMs = now.getTime();
  const shutOutMs = Math.min(
    nowMs,
    isClosed(job.status) ? closedMs(job) : nowMs,
    isRemoved ? ((await leftCrewMs(db, job, caller.id)) ?? refuseUnseenJob()) : nowMs,
  );
  const savedInTime = savedAt !== undefined && epochMs(savedAt) < shutOutMs;
  if (savedInTime && nowMs - shutOutMs <= WINDOW_MS) return true;
  if (isRemoved) refuseUnseenJob();
  if (!savedInTime) requireEditable(job);
  return refuse(
    409,
    `This job was closed over ${LIMITS.lateEvidenceDays} days ago, so nothing more can be added.`,
  );
}

function lateCause(job: JobRow): string {
  if (job.status === "completed") return "after sign-off";
  return job.status === "cancelled" ? "after the job was cancelled" : "after they left the crew";
}

/** A phone sends its photos one by one, so a manager who has yet to read the same alert gets no second one. */
export async function alertLateEvidence(
  context: WriteContext,
  job: JobRow,
  kind: EvidenceKind,
): Promise<void> {
  const { tx, caller } = context;
  const uncounted =
    kind === "measurement" && isClosed(job.status) ? " It is not counted in the job's figures." : "";
  const author = await readMemberName(tx, caller);
  const text = `Late ${kind} on ${jobTitle(job)}: it arrived from ${author} ${lateCause(job)}.${uncounted}`;
  const sameUnread = and(
    eq(alerts.userId, users.id),
    eq(alerts.jobId, job.id),
    eq(alerts.read, false),
    eq(alerts.text, text),
  );
  await alertManagers(
    context,
    job,
    text,
    notExists(tx.select({ id: alerts.id }).from(alerts).where(sameUnread)),
  );
}
