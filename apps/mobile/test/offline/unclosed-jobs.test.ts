import { type Job, JOB_BUCKETS } from "@concrete/domain";

import { UNCLOSED_JOBS_PATH, type UnclosedJobs } from "../../src/api/jobs";
import { prefetch } from "../../src/hooks/useCached";
import { cacheSavedRecord } from "../../src/offline/cache/saved-records";
import { requireAccount } from "../../src/session/state";
import { sheet } from "./fixtures";
import { enterAs, runApp, server, settle } from "./running-app";

const TAGS = Array.from({ length: JOB_BUCKETS }, (_, bucket) => `t${bucket}`);
const job = (id: string, notes = ""): Job => sheet({ id, ref: `J-${id}`, notes });
const cache = () => requireAccount().workspace.cache;

runApp();

async function refreshed(cached: string[], update: object): Promise<Job[] | undefined> {
  server.replies.set(`GET /jobs/open?held=${cached.join(".")}`, update);
  await cache().refresh(UNCLOSED_JOBS_PATH);
  return cache().peek<UnclosedJobs>(UNCLOSED_JOBS_PATH)?.items;
}

beforeEach(async () => {
  server.replies.set("GET /jobs/open", { tags: TAGS, items: [job("12"), job("11"), job("1")] });
  await enterAs("owner", "manager");
});

test("a refresh sends the tags that it holds, and replaces only the parts that come back", async () => {
  const untouched = cache().peek<UnclosedJobs>(UNCLOSED_JOBS_PATH)?.items[0];
  const items = await refreshed(TAGS, { tags: TAGS.with(1, "new"), items: [job("11", "Changed")] });
  expect(items).toMatchObject([{ id: "12" }, { id: "11", notes: "Changed" }]);
  expect(items?.[0]).toBe(untouched);
});

test("a job made here and then deleted by someone else does not linger", async () => {
  await cacheSavedRecord(
    cache(),
    { entity: "job", op: "create", jobId: "13", fields: { ...job("13"), quotedPrice: "0.00" } },
    job("13"),
  );
  const items = await refreshed(TAGS.with(3, ""), { tags: TAGS, items: [] });
  expect(items?.map(({ id }) => id)).toEqual(["12", "11", "1"]);
});

test("a list that was saved without tags is fetched whole", async () => {
  await cache().edit(UNCLOSED_JOBS_PATH, () => ({ items: [job("5")], nextCursor: null }));
  await cache().refresh(UNCLOSED_JOBS_PATH);
  expect(cache().peek(UNCLOSED_JOBS_PATH)).toMatchObject({
    tags: TAGS,
    items: [{ id: "12" }, { id: "11" }, { id: "1" }],
  });
});

test("a path is fetched ahead once, and again after anything that could outdate it", async () => {
  const fetchesAfterRefresh = async (): Promise<number> => {
    prefetch("/ahead");
    await settle();
    return server.calls.filter(({ route }) => route === "GET /ahead").length;
  };
  expect([await fetchesAfterRefresh(), await fetchesAfterRefresh()]).toEqual([1, 1]);
  cache().invalidate();
  expect(await fetchesAfterRefresh()).toBe(2);
});
