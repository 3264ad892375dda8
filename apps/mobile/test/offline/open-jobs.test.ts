import { type Job, JOB_BUCKETS } from "@concrete/domain";

import { OPEN_JOBS_PATH, type OpenJobs } from "../../src/api/jobs";
import { prefetch } from "../../src/hooks/useCached";
import { cacheSavedRecord } from "../../src/offline/cache/saved-records";
import { requireAccount } from "../../src/session/state";
import { sheet } from "./fixtures";
import { enterAs, runApp, server, settle } from "./running-app";

const TAGS = Array.from({ length: JOB_BUCKETS }, (_, part) => `t${part}`);
const job = (id: string, notes = ""): Job => sheet({ id, ref: `J-${id}`, notes });
const cache = () => requireAccount().workspace.cache;

runApp();

async function refreshed(held: string[], update: object): Promise<Job[] | undefined> {
  server.replies.set(`GET /jobs/open?held=${held.join(".")}`, update);
  await cache().refresh(OPEN_JOBS_PATH);
  return cache().peek<OpenJobs>(OPEN_JOBS_PATH)?.items;
}

beforeEach(async () => {
  server.replies.set("GET /jobs/open", { tags: TAGS, items: [job("12"), job("11"), job("1")] });
  await enterAs("owner", "manager");
});

test("a refresh sends the tags that it holds, and replaces only the parts that come back", async () => {
  const untouched = cache().peek<OpenJobs>(OPEN_JOBS_PATH)?.items[0];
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
  await cache().edit(OPEN_JOBS_PATH, () => ({ items: [job("5")], nextCursor: null }));
  await cache().refresh(OPEN_JOBS_PATH);
  expect(cache().peek(OPEN_JOBS_PATH)).toMatchObject({
    tags: TAGS,
    items: [{ id: "12" }, { id: "11" }, { id: "1" }],
  });
});

test("a path is fetched ahead once, and again after anything that could outdate it", async () => {
  const fetchesAfterAsking = async (): Promise<number> => {
    prefetch("/ahead");
    await settle();
    return server.calls.filter(({ route }) => route === "GET /ahead").length;
  };
  expect([await fetchesAfterAsking(), await fetchesAfterAsking()]).toEqual([1, 1]);
  cache().invalidate();
  expect(await fetchesAfterAsking()).toBe(2);
});
