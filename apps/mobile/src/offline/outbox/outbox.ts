/** Keeps saved changes on disk until the server has them. It knows nothing of React or the device. */
import { toInstant } from "@concrete/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type Change, isNewPhoto, photoFileOf, type SavedRecord } from "../../api/changes";
import type { ClockReading } from "./device-clock";
import {
  type Flag,
  needsRecordOf,
  OUTBOX_FORMAT,
  type OutboxItem,
  type OutboxStorage,
  type RecordFields,
} from "./outbox-item";

export interface OutboxState {
  items: OutboxItem[];
  /** The item on its way. Progress runs from 0 to 1, and moves only for photos. */
  sending: { id: string; progress: number } | null;
}

export interface OutboxDependencies {
  storage: OutboxStorage;
  removeFile(path: string): Promise<void>;
  newId(): string;
  readClock?: () => ClockReading | null;
}

export type SendResult =
  { outcome: "sent"; savedRecord: SavedRecord } | { outcome: "queued" } | { outcome: "refused"; flag: Flag };

export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Reads the disk again, which a second browser tab shares. */
  load(): Promise<void>;
  /** Resolves once the item is on disk. */
  add(change: Change, jobName: string, record?: RecordFields): Promise<OutboxItem>;
  amend(
    id: string,
    state: Partial<Pick<OutboxItem, "attempts" | "flag" | "change" | "format">>,
  ): Promise<void>;
  /** Forgets items that need not be sent any more. */
  remove(...ids: string[]): Promise<void>;
  /** Forgets an item, and the later ones that are about a record that it would have made. */
  discard(id: string): Promise<void>;
}

export function createOutbox({ storage, removeFile, newId, readClock }: OutboxDependencies): Outbox {
  const store = createStore<OutboxState>(() => ({ items: [], sending: null }));
  const items = (): OutboxItem[] => store.getState().items;
  let lastStep: Promise<unknown> = Promise.resolve();

  /** One disk step at a time, so that memory and disk keep the same order. */
  function runSerially<T>(step: () => Promise<T>): Promise<T> {
    const result = lastStep.then(step);
    lastStep = result.catch(() => undefined);
    return result;
  }

  /** The rows go first: a stray file costs space, while a row without its file could never be sent. */
  async function removeItems(gone: OutboxItem[]): Promise<void> {
    if (gone.length === 0) return;
    await storage.remove(gone.map(({ id }) => id));
    store.setState({ items: items().filter((item) => !gone.includes(item)) });
    for (const { change } of gone)
      if (isNewPhoto(change)) await removeFile(photoFileOf(change.id)).catch(() => undefined);
  }

  function withItem(id: string, step: (item: OutboxItem) => Promise<void>): Promise<void> {
    return runSerially(async () => {
      const item = items().find((other) => other.id === id);
      if (item) await step(item);
    });
  }

  return {
    store,
    load: () =>
      runSerially(async () => {
        const stored = await storage.list();
        if (JSON.stringify(stored) !== JSON.stringify(items())) store.setState({ items: stored });
      }),
    add: (change, jobName, record) =>
      runSerially(async () => {
        const item: OutboxItem = {
          id: newId(),
          format: OUTBOX_FORMAT,
          change,
          jobName,
          record,
          savedAt: toInstant(Date.now()),
          clock: readClock?.(),
          attempts: 0,
          flag: null,
        };
        await storage.append(item);
        store.setState({ items: [...items(), item] });
        return item;
      }),
    amend: (id, state) =>
      withItem(id, async (item) => {
        const amended = { ...item, ...state };
        await storage.replace(amended);
        store.setState({ items: items().map((other) => (other.id === id ? amended : other)) });
      }),
    remove: (...ids) => runSerially(() => removeItems(items().filter(({ id }) => ids.includes(id)))),
    discard: (id) =>
      withItem(id, async (item) => {
        const later = items().slice(items().indexOf(item) + 1);
        const orphans = later.filter(({ change }) => needsRecordOf(change, item.change));
        await removeItems([...orphans, item]);
      }),
  };
}
