import { browserDatabase, FLUSHED } from "./browser-database";
import type { DeviceStore } from "../../offline/device-store";

export async function openDeviceStore(): Promise<DeviceStore> {
  const db = await browserDatabase();
  return {
    readSetting: async <T>(name: string) => ((await db.get("settings", name)) ?? null) as T | null,
    async writeSetting(name, value) {
      await db.put("settings", value, name);
    },
    allUnsent: () => db.getAll("unsent"),
    outboxOf: (owner) => ({
      list: async () => (await db.getAllFromIndex("unsent", "owner", owner)).map(({ item }) => item),
      async append(item) {
        const { store, done } = db.transaction("unsent", "readwrite", FLUSHED);
        await Promise.all([store.add({ owner, item }), done]);
      },
      async replace(item) {
        const { store, done } = db.transaction("unsent", "readwrite");
        const row = await store.index("id").openCursor(item.id);
        await Promise.all([row?.update({ owner, item }), done]);
      },
      async remove(ids) {
        const { store, done } = db.transaction("unsent", "readwrite");
        const removals = ids.map(async (id) => {
          const key = await store.index("id").getKey(id);
          if (key !== undefined) await store.delete(key);
        });
        await Promise.all([...removals, done]);
      },
    }),
    cacheOf: (owner) => ({
      async get(paths) {
        const { store } = db.transaction("answers");
        const responses = await Promise.all(paths.map((path) => store.get([owner, path])));
        return responses.filter((response) => response !== undefined);
      },
      async list() {
        const responses = await db.getAllFromIndex("answers", "owner", owner);
        return responses.map(({ path, json, fetchedAt }) => ({ path, size: json.length, fetchedAt }));
      },
      async put(response) {
        await db.put("answers", { ...response, owner });
      },
      remove: (path) => db.delete("answers", [owner, path]),
      // An array sorts after every string, so this range is all of the owner's paths.
      clear: () => db.delete("answers", IDBKeyRange.bound([owner], [owner, []])),
    }),
  };
}
