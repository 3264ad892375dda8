/** What has lately happened to the sample company: rain, leave, a closed day and this morning's work. */
import type { Day, Job, JobSheet, PhotoStage } from "@concrete/domain";

import type { Account } from "./client.js";

export interface SampleDays {
  /** The day that is this many weekdays from today. */
  day: (offset: number) => Day;
  /** An hour from 7 to 12 today. Before noon, those hours are squeezed into the time that has passed. */
  earlierToday: (hour: number) => string;
}

export async function loseLastWeekday(owner: Account, wet: Job, { day }: SampleDays): Promise<void> {
  const { materials } = await owner.get<JobSheet>(`/jobs/${wet.id}`);
  await owner.post("/schedule/changes", {
    changes: [{ jobId: wet.id, loseDay: day(-1) }],
    leaveOrderIds: materials.map(({ id }) => id),
  });
}

export async function addTimeOff(owner: Account, away: Account, { day }: SampleDays): Promise<void> {
  await owner.post("/leave", { userId: away.id, from: day(2), to: day(3) });
  await owner.post("/closed-days", { from: day(7), to: day(7), name: "Safety training" });
}

export interface Shift {
  /** Hours of today. */
  start?: number;
  photos: [PhotoStage, hour: number][];
  signOff?: number;
}

export async function workShift(
  worker: Account,
  job: Job,
  shift: Shift,
  { earlierToday }: SampleDays,
): Promise<void> {
  const path = `/jobs/${job.id}`;
  if (shift.start) await worker.post(`${path}/start`, { startedAt: earlierToday(shift.start) });
  for (const [stage, hour] of shift.photos) await worker.addPhoto(job.id, stage, earlierToday(hour));
  if (shift.signOff) await worker.post(`${path}/sign-off`, { signedAt: earlierToday(shift.signOff) });
}
