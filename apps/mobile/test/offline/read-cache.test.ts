import { randomUUID } from "node:crypto";

import { ApiError, NetworkError } from "../../src/api/http";
import type { CacheStorage } from "../../src/offline/cache/cache-storage";
import { createReadCache, type ReadCache } from "../../src/offline/cache/read-cache";
import { openDeviceStore } from "../../src/platform/storage/device-store";
import { deferred } from "./fixtures";

const read = jest.fn<Promise<unknown>, [string]>();
let storage: CacheStorage;
let cache: ReadCache;

function open(): ReadCache {
  const bounds = { entries: 3, size: 100 };
  return createReadCache({ storage, read, bounds, keptPaths: async () => ["/kept"], onError: jest.fn() });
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
  await cache.load(["/a"]);
  await overtake();
  slow.resolve("late");
  await late;
  const restarted = open();
  await restarted.load(["/a"]);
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

describe("after a restart", () => {
  beforeEach(async () => {
    for (const path of ["/1", "/2", "/3"]) await cache.edit(path, () => `old ${path}`);
    cache = open();
  });

  test("only the paths that are asked for are read from the disk", async () => {
    await cache.load(["/2", "/absent"]);
    expect(["/1", "/2", "/3", "/absent"].map(cache.peek)).toEqual([
      undefined,
      "old /2",
      undefined,
      undefined,
    ]);
  });

  test("a refresh with no signal shows the stored copy, which the request can use", async () => {
    let heldDuringRequest;
    read.mockImplementationOnce((path) => {
      heldDuringRequest = cache.peek(path);
      return Promise.reject(new NetworkError("No signal."));
    });
    await cache.refresh("/1");
    expect([heldDuringRequest, cache.peek("/1")]).toEqual(["old /1", "old /1"]);
  });

  test("edits build on the stored copy, in order", async () => {
    await Promise.all(["a", "b"].map((mark) => cache.edit("/1", (cached) => `${cached} ${mark}`)));
    expect(cache.peek("/1")).toBe("old /1 a b");
  });

  test.each<[string, () => Promise<void>]>([
    ["a sign-out", () => cache.clear()],
    ["a delete", () => cache.drop("/1")],
  ])("a slow disk never undoes %s", async (_name, overtake) => {
    await Promise.all([cache.load(["/1"]), overtake()]);
    expect(cache.peek("/1")).toBeUndefined();
  });

  test("responses that were never read still count against the bounds", async () => {
    await cache.refresh("/4");
    expect(await storedPaths()).toEqual(["/2", "/3", "/4"]);
  });

  test("a damaged response costs only itself", async () => {
    await storage.put({ path: "/1", json: "{", fetchedAt: new Date().toISOString() });
    await cache.load(["/1", "/2"]);
    expect(["/1", "/2"].map(cache.peek)).toEqual([undefined, "old /2"]);
  });
});
