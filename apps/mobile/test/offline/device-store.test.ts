/* eslint-disable import/no-duplicates -- The linter resolves both platforms' files to the web one. */
import "fake-indexeddb/auto";

import type { OutboxItem } from "../../src/offline/outbox/outbox-item";
import { openDeviceStore as openSqlite } from "../../src/platform/storage/device-store";
import { openDeviceStore as openIndexedDb } from "../../src/platform/storage/device-store.web";
import { AT, newMeasurement } from "./fixtures";

function item(id: string, attempts = 0): OutboxItem {
  return { id, change: newMeasurement(id), jobName: "O'Brien; Ōtaki 🚧", savedAt: AT, attempts, flag: null };
}

describe.each([
  ["SQLite", openSqlite],
  ["IndexedDB", openIndexedDb],
])("%s", (_name, open) => {
  test("keeps each owner's items in the order saved, and never revives one", async () => {
    const store = await open();
    const [ana, ben] = [store.outboxOf("ana"), store.outboxOf("ben")];
    for (const id of ["z", "a", "m"]) await ana.append(item(id));
    await ben.append(item("b"));
    await ana.replace(item("z", 3));
    await ana.remove(["a"]);
    await ana.replace(item("a", 1));
    expect(await ana.list()).toEqual([item("z", 3), item("m")]);
    expect(await ben.list()).toEqual([item("b")]);
  });

  test("clears one owner's cache, and nothing else", async () => {
    const store = await open();
    const response = { path: "/jobs", json: "{}", fetchedAt: AT };
    await store.outboxOf("cal").append(item("kept"));
    for (const owner of ["cal", "cal 2"]) await store.cacheOf(owner).put(response);
    await store.cacheOf("cal").clear();
    expect(await store.cacheOf("cal").list()).toEqual([]);
    expect(await store.cacheOf("cal").get(["/jobs"])).toEqual([]);
    expect(await store.cacheOf("cal 2").list()).toEqual([{ path: "/jobs", size: 2, fetchedAt: AT }]);
    expect(await store.cacheOf("cal 2").get(["/jobs", "/team"])).toMatchObject([response]);
    expect(await store.outboxOf("cal").list()).toHaveLength(1);
  });

  test("remembers settings", async () => {
    const store = await open();
    await store.writeSetting("server", "one");
    await store.writeSetting("server", "two");
    expect([await store.readSetting("server"), await store.readSetting("unknown")]).toEqual(["two", null]);
  });
});
