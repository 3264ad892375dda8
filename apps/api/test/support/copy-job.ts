import { type Db, type JobRow, jobs } from "@concrete/database";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";

/** Makes a long history quickly: one copy of the job's row for each set of changes. */
export async function copyJob(db: Db, id: string, changes: Partial<JobRow>[]): Promise<void> {
  for (const original of await db.select().from(jobs).where(eq(jobs.id, id))) {
    const copies = changes.map((change) => ({ ...original, ...change, id: randomUUID() }));
    while (copies.length > 0) await db.insert(jobs).values(copies.splice(0, 500));
  }
}
