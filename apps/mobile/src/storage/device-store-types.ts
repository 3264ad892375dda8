import type { OutboxStorage } from "../offline/outbox-item";
import type { CacheStorage } from "../offline/read-cache";

/** What the device keeps between runs. An owner is one user on one server. */
export interface DeviceStore {
  readSetting<T>(name: string): Promise<T | null>;
  writeSetting(name: string, value: unknown): Promise<void>;
  outboxOf(owner: string): OutboxStorage;
  cacheOf(owner: string): CacheStorage;
}
