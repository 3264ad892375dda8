import { jobs, photos, signOffs, type Tx } from "@concrete/database";
import { jobEventTime, LIMITS, photoTime } from "@concrete/domain";
import { and, eq, lt } from "drizzle-orm";

/** Applies the rules for wrong clocks to times that were stored without them. The queries only narrow the search. */
export async function correctStoredTimes(tx: Tx): Promise<void> {
  const { id, signedAt, receivedAt } = signOffs;
  const earlySignOffs = await tx
    .select({ id, signedAt, receivedAt, createdAt: jobs.createdAt, startAt: jobs.startAt })
    .from(signOffs)
    .innerJoin(jobs, eq(jobs.id, signOffs.jobId))
    .where(and(lt(signedAt, jobs.createdAt), lt(signedAt, jobs.startAt)));
  for (const row of earlySignOffs) {
    const believed = jobEventTime(row.signedAt, row, row.receivedAt);
    if (believed > row.signedAt) await tx.update(signOffs).set({ signedAt: believed }).where(eq(id, row.id));
  }
  const earlyPhotos = await tx
    .select()
    .from(photos)
    .where(lt(photos.takenAt, new Date(LIMITS.firstDay)));
  for (const photo of earlyPhotos) {
    await tx
      .update(photos)
      .set({ takenAt: photoTime(photo.takenAt, photo.createdAt) })
      .where(eq(photos.id, photo.id));
  }
}
