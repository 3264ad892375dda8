/** Drops cached responses whose shape this app might misread. */
import type { DeviceStore } from "../device-store";

type Versions = Record<"records" | "views", number>;

/**
 * Raise one when a screen starts to rely on a field that an earlier release's responses lack. Records (jobs, the team
 * and alerts) have their own, so that a change to Schedule or Reports never costs a worker their job sheets on site.
 */
export const CACHE_VERSIONS: Versions = { records: 1, views: 3 };
/** Release 0.1.0 wrote none. */
const FIRST_VERSIONS: Versions = { records: 1, views: 1 };

const RECORD_PATH = /^\/(jobs|team|alerts)\b/;

export async function dropOutdatedResponses(device: DeviceStore, owner: string): Promise<void> {
  const setting = `cache versions ${owner}`;
  const stored = (await device.readSetting<Versions>(setting)) ?? FIRST_VERSIONS;
  if (stored.records === CACHE_VERSIONS.records && stored.views === CACHE_VERSIONS.views) return;
  const storage = device.cacheOf(owner);
  for (const { path } of await storage.list()) {
    const kind = RECORD_PATH.test(path) ? "records" : "views";
    if (stored[kind] !== CACHE_VERSIONS[kind]) await storage.remove(path);
  }
  await device.writeSetting(setting, CACHE_VERSIONS);
}
