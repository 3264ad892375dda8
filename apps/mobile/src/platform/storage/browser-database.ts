/** The web build's IndexedDB database. Web SQLite is not used, because it fails in a second tab. */
import { type DBSchema, type IDBPDatabase, openDB } from "idb";

import type { OutboxItem } from "../../offline/outbox/outbox-item";
import type { StoredResponse } from "../../offline/cache/cache-storage";

interface Schema extends DBSchema {
  settings: { key: string; value: unknown };
  unsent: { key: number; value: { owner: string; item: OutboxItem }; indexes: { owner: string; id: string } };
  answers: { key: [string, string]; value: StoredResponse & { owner: string }; indexes: { owner: string } };
  files: { key: string; value: Blob };
}

/** A write made with this resolves only once the browser has flushed it to disk. */
export const FLUSHED = { durability: "strict" } as const;

/** Release 0.1.0 put the server's address after the user's id. */
const ADDRESS = / http.*/;

/** It runs at every start, because a tab of that release may still have been open during the last one. */
async function dropAddresses(db: IDBPDatabase<Schema>): Promise<IDBPDatabase<Schema>> {
  const transaction = db.transaction(["unsent", "answers"], "readwrite");
  for (let row = await transaction.objectStore("unsent").openCursor(); row; row = await row.continue()) {
    const { owner, item } = row.value;
    if (ADDRESS.test(owner)) await row.update({ owner: owner.replace(ADDRESS, ""), item });
  }
  const answers = transaction.objectStore("answers");
  for (const key of await answers.getAllKeys()) {
    const response = ADDRESS.test(key[0]) && (await answers.get(key));
    if (!response) continue;
    await answers.put({ ...response, owner: response.owner.replace(ADDRESS, "") });
    await answers.delete(key);
  }
  await transaction.done;
  return db;
}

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
  }).then(dropAddresses);
  return opening;
}
