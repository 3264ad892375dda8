import { randomUUID } from "node:crypto";

import { ApiError, NetworkError } from "../../src/api/http";
import { type CacheStorage, createReadCache, type ReadCache } from "../../src/offline/cache/read-cache";
import { openDeviceStore } from "../../src/platform/storage/device-store";
import { deferred } from "./fixtures";

const read = jest.fn<Promise<unknown>, [string]>();
let storage: CacheStorage;
let cache: ReadCache;

function open(): ReadCache {
  const bounds = { entries: 3, size: 100 };
  return createReadCache({ storage, read, bounds, keptPaths: () => ["/kept"], onError: jest.fn() });
}

async function storedPaths(): Promise<string[]> {
  return (await storage.list()).map(({ path }) => path).sort();
}

beforeEach(async () => {
  storage = (await openDeviceStore()).cacheOf(randomUUID());
  read.mockReset().mockResolvedValue("answer");
  cache = open();
});

test.each<[string, () => Promise<void>, unknown]>([
  [
    "a newer answer",
    () => {
      cache.invalidate();
      return cache.refresh("/a");
    },
    "answer",
  ],
  ["a write's receipt", () => cache.edit("/a", () => "receipt"), "receipt"],
  ["a sign-out", () => cache.clear(), undefined],
])("a late response never undoes %s", async (_name, overtake, expected) => {
  const slow = deferred<string>();
  read.mockReturnValueOnce(slow.promise);
  const late = cache.refresh("/a");
  await overtake();
  slow.resolve("late");
  await late;
  const restarted = open();
  await restarted.load();
  expect([cache.peek("/a"), restarted.peek("/a")]).toEqual([expected, expected]);
});

test("screens that ask together share one call", async () => {
  await Promise.all([cache.refresh("/a"), cache.refresh("/a")]);
  expect(read).toHaveBeenCalledTimes(1);
});

test("a failed load keeps the older response, unless the record is no longer ours to see", async () => {
  await cache.refresh("/a");
  read.mockRejectedValueOnce(new NetworkError("No signal."));
  await cache.refresh("/a");
  expect(cache.store.getState().entries["/a"]).toMatchObject({
    data: "answer",
    error: "No signal.",
    loading: false,
  });

  read.mockRejectedValueOnce(new ApiError({ statusCode: 404, message: "No such job." }));
  await cache.refresh("/a");
  expect([cache.peek("/a"), await storedPaths()]).toEqual([undefined, []]);
});

test("the oldest responses go first, but not those that are kept or on screen", async () => {
  cache.watch("/watched");
  for (const path of ["/kept", "/watched", "/1", "/2", "/3"]) await cache.refresh(path);
  expect(await storedPaths()).toEqual(["/3", "/kept", "/watched"]);
  expect(Object.keys(cache.store.getState().entries)).toHaveLength(3);
});

test("size is bounded as well as count", async () => {
  read.mockResolvedValue("x".repeat(60));
  for (const path of ["/1", "/2"]) await cache.refresh(path);
  expect(await storedPaths()).toEqual(["/2"]);
});
