import type { OutboxItem, OutboxStorage } from "./outbox/outbox-item";
import type { CacheStorage } from "./cache/cache-storage";

/** What the device keeps between runs. An owner is a user's id, which is the same at any address of their server. */
export interface DeviceStore {
  readSetting<T>(name: string): Promise<T | null>;
  writeSetting(name: string, value: unknown): Promise<void>;
  outboxOf(owner: string): OutboxStorage;
  cacheOf(owner: string): CacheStorage;
  /** Everyone's unsent items, in the order saved. */
  allUnsent(): Promise<{ owner: string; item: OutboxItem }[]>;
}
