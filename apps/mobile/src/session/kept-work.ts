/** Unsent work that a shared device keeps for people who are not signed in. */
import { showCount } from "@concrete/domain";

import { openDeviceStore } from "../platform/storage/device-store";
import type { OutboxItem } from "../offline/outbox/outbox-item";

export interface KeptWork {
  userId: string;
  /** Null for someone who signed out of a release that kept no names. */
  name: string | null;
  items: OutboxItem[];
}

function nameSetting(userId: string): string {
  return `name ${userId}`;
}

export async function rememberName({ id, name }: { id: string; name: string }): Promise<void> {
  await (await openDeviceStore()).writeSetting(nameSetting(id), name);
}

export async function readKeptWork(): Promise<KeptWork[]> {
  const device = await openDeviceStore();
  const rows = await device.allUnsent();
  return Promise.all(
    [...new Set(rows.map(({ owner }) => owner))].map(async (userId) => ({
      userId,
      name: await device.readSetting<string>(nameSetting(userId)),
      items: rows.filter(({ owner }) => owner === userId).map(({ item }) => item),
    })),
  );
}

/** Counts one job's items, if a job is given. Null when there are none. */
export function describeKeptWork(kept: readonly KeptWork[], jobId?: string): string | null {
  const sentences = kept.flatMap(({ name, items }) => {
    const count = items.filter(({ change }) => !jobId || change.jobId === jobId).length;
    const what = `${showCount(count, "unsent item")}${jobId ? " for this job" : ""}`;
    return count > 0 ? `This device keeps ${what} until ${name ?? "an earlier user"} signs in again.` : [];
  });
  return sentences.join(" ") || null;
}
