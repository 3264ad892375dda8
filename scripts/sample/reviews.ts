import {
  addDays,
  dayOf,
  HOUR_MS,
  instantAt,
  type Job,
  PHOTO_STAGES,
  type ReportJobsPage,
} from "@concrete/domain";

import type { Account } from "./client.js";

const LEFT_TO_REVIEW = 5;

/** Adds two cracked jobs and sends the older for rework. Passes the clean jobs, but for the latest few. */
export async function addReviews(
  owner: Account,
  crew: Account[],
  zone: string,
  now = new Date(),
): Promise<void> {
  const today = dayOf(now, zone);
  const addCrackedJob = (daysAgo: number, address: string): Promise<Job> => {
    const at = (hour: number): string => instantAt(addDays(today, -daysAgo), hour * HOUR_MS, zone);
    return owner.addJob({
      ...{ status: "completed", address, suburb: "Epping", quotedPrice: "2800", photos: [...PHOTO_STAGES] },
      ...{
        startAt: at(7),
        endAt: at(15),
        signedAt: at(15),
        assigneeIds: crew.slice(1, 2).map(({ id }) => id),
      },
      measurements: [{ label: "Main area", shape: "slab", lengthM: 12, widthM: 1.5, depthM: 0.1 }],
    });
  };
  const older = await addCrackedJob(14, "80 Sample Street");
  const note = "Cracked across the second bay. Cut it out and pour again.";
  await owner.post(`/jobs/${older.id}/review`, { outcome: "rework", note });
  await addCrackedJob(7, "82 Sample Street");

  const range = `from=${addDays(today, -365)}&to=${today}`;
  const { items } = await owner.get<ReportJobsPage>(`/reports/jobs?${range}&qa=unreviewed&limit=200`);
  for (const { id } of items.filter((job) => !job.hasConcern).slice(0, -LEFT_TO_REVIEW)) {
    await owner.post(`/jobs/${id}/review`, { outcome: "passed" });
  }
}
