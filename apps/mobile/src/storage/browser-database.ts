/** The web build's IndexedDB database. Web SQLite is not used, because it fails in a second tab. */
import { type DBSchema, type IDBPDatabase, openDB } from "idb";

import type { OutboxItem } from "../offline/outbox-item";
import type { StoredAnswer } from "../offline/read-cache";

interface Schema extends DBSchema {
  settings: { key: string; value: unknown };
  unsent: { key: number; value: { owner: string; item: OutboxItem }; indexes: { owner: string; id: string } };
  answers: { key: [string, string]; value: StoredAnswer & { owner: string }; indexes: { owner: string } };
  files: { key: string; value: Blob };
}

/** A write made with this resolves only once the browser has flushed it to disk. */
export const FLUSHED = { durability: "strict" } as const;

let opening: Promise<IDBPDatabase<Schema>> | undefined;

export function browserDatabase(): Promise<IDBPDatabase<Schema>> {
  opening ??= openDB<Schema>("concrete-jobs", 1, {
    upgrade(db) {
      db.createObjectStore("settings");
      db.createObjectStore("files");
      db.createObjectStore("answers", { keyPath: ["owner", "path"] }).createIndex("owner", "owner");
      const unsent = db.createObjectStore("unsent", { autoIncrement: true });
      unsent.createIndex("owner", "owner");
      unsent.createIndex("id", "item.id", { unique: true });
    },
  });
  return opening;
}
