import { act, renderHook } from "@testing-library/react-native";

import { useAlerts } from "../../src/hooks/useAlerts";
import { useCached } from "../../src/hooks/useCached";
import { usePaged } from "../../src/hooks/usePaged";
import { useIsMine, useJobList, useJobSheet } from "../../src/hooks/useJobs";
import { requireAccount } from "../../src/session/state";
import { saveChange, savePhoto } from "../../src/session/writes";
import { upload } from "../support/device/file-system";
import { PICKED_URI, putPicture } from "../support/device/images";
import { setOnline } from "../support/device/netinfo";
import { alert, deferred, editLength, newMeasurement, newPhoto, newSignOff, sheet } from "./fixtures";
import { enterAs, runApp, server, settle, unsent } from "./running-app";

const mounted: (() => void)[] = [];

runApp();

async function mount<T>(hook: () => T): Promise<{ current: T }> {
  const { result, unmount } = renderHook(hook);
  mounted.push(unmount);
  await step();
  return result;
}

async function step(work?: () => unknown): Promise<void> {
  await act(async () => {
    await work?.();
    await settle();
  });
}

function hookTest(name: string, body: () => Promise<void>): void {
  test(name, async () => {
    await enterAs(name, "manager");
    server.replies.set("GET /jobs/job", sheet());
    await body().finally(() => mounted.splice(0).forEach((unmount) => unmount()));
  });
}

hookTest("a screen shows what is cached at once, and fetches it again", async () => {
  server.replies.set("GET /forecast/jobs", { weeks: [] });
  await mount(() => useCached("/forecast/jobs"));

  server.replies.set("GET /forecast/jobs", { weeks: ["new"] });
  const shown: unknown[] = [];
  await mount(() => shown.push(useCached<{ weeks: string[] }>("/forecast/jobs").data?.weeks));
  expect([shown[0], shown.at(-1)]).toEqual([[], ["new"]]);
});

hookTest("a refresh never hides queued work, and a sent record never drops off the sheet", async () => {
  const seen: number[] = [];
  const job = await mount(() => {
    const loaded = useJobSheet("job");
    seen.push(loaded.data?.measurements.length ?? 0);
    return loaded;
  });
  await step(() => setOnline(false));
  await step(() => saveChange(newMeasurement("m")));
  await step(() => saveChange(editLength("m", 20)));
  await step(job.current.refresh);
  expect(job.current.data?.measurements).toMatchObject([{ sync: "queued", volumeM3: 6, orderM3: 6.6 }]);

  seen.length = 0;
  server.replies.set("GET /jobs/job", () => deferred<object>().promise);
  await step(() => setOnline(true));
  expect([unsent(), new Set(seen)]).toEqual([[], new Set([1])]);
  expect(job.current.data?.measurements[0]?.sync).toBeUndefined();
});

hookTest("a job made offline opens and is listed, with its later changes", async () => {
  await step(() => setOnline(false));
  await saveChange({
    entity: "job",
    op: "create",
    jobId: "new",
    fields: { ...sheet({ id: "new" }), quotedPrice: "1.00" },
  });
  await saveChange({ entity: "job", op: "command", jobId: "new", command: "schedule" });
  await saveChange(newMeasurement("m", "new"));
  const shown = await mount(() => ({ job: useJobSheet("new"), list: useJobList("ōtaki") }));
  expect(shown.current.job.data).toMatchObject({
    ref: "New job",
    status: "scheduled",
    measurements: [{ id: "m" }],
  });
  expect(shown.current.list.data).toMatchObject([{ id: "new", sync: "queued" }]);
});

hookTest("a queued sign-off shows as completed, and a refused one does not", async () => {
  const job = await mount(() => useJobSheet("job"));
  await step(() => setOnline(false));
  await step(() => saveChange(newSignOff()));
  expect(job.current.data).toMatchObject({ status: "completed", signOff: { sync: "queued" } });

  server.replies.set("POST /jobs/job/sign-off", { statusCode: 409, message: "A task is not done." });
  await step(() => setOnline(true));
  expect(job.current.data).toMatchObject({
    status: "in_progress",
    signOff: null,
    syncMessage: "A task is not done.",
  });
});

hookTest("a photo shows its upload progress", async () => {
  const finished = deferred<undefined>();
  upload.mockImplementationOnce(async (_url, { onProgress }) => {
    onProgress?.({ bytesSent: 40, totalBytes: 100 });
    await finished.promise;
    return { status: 201, body: '{"id":"p"}', headers: {} };
  });
  const job = await mount(() => useJobSheet("job"));
  await step(() => savePhoto(newPhoto("p"), putPicture(PICKED_URI, "jpeg 10x10")));
  expect(job.current.data?.photos).toMatchObject([{ uploadState: "uploading", progress: 0.4 }]);
  await step(() => finished.resolve(undefined));
});

hookTest("the list fetches every open job, and one page of closed jobs", async () => {
  const closed = "GET /jobs?limit=50&status=closed";
  server.replies.set("GET /jobs/open", { items: [sheet({ id: "1" }), sheet({ id: "2" })], tags: [] });
  server.replies.set(closed, { items: [sheet({ id: "3", status: "completed" })], nextCursor: "more" });
  const list = await mount(() => useJobList());
  expect(list.current).toMatchObject({ data: [{ id: "1" }, { id: "2" }, { id: "3" }], hasMore: true });
  expect(server.calls.filter(({ route }) => route.startsWith(closed))).toHaveLength(1);
});

hookTest("Mine counts tasks that are still in the Outbox", async () => {
  const me = requireAccount().user.id;
  const fields = { title: "Strip the forms", assigneeId: me, dueAt: null };
  const task = { entity: "task", jobId: "job", id: "t" } as const;
  const unseen = sheet({ id: "unseen" });
  const { current: job } = await mount(() => useJobSheet("job").data);
  const isMine = await mount(useIsMine);
  const responses = (): boolean[] => [isMine.current(sheet()), isMine.current(unseen)];
  await step(() => setOnline(false));
  expect([job?.tasks, responses()]).toEqual([[], [false, false]]);

  await step(() => saveChange({ ...task, op: "create", fields }));
  await step(() => saveChange({ ...task, jobId: "unseen", id: "u", op: "create", fields }));
  expect(responses()).toEqual([true, true]);
  await step(() => saveChange({ ...task, op: "update", changes: { done: true } }));
  expect(isMine.current(sheet({ openTaskAssigneeIds: [me] }))).toBe(false);
});

hookTest("later pages survive a failure, and are fetched again with the first", async () => {
  server.replies.set("GET /list", { items: [{ id: "a" }], nextCursor: "2" });
  server.replies.set("GET /list?cursor=2", { statusCode: 500, message: "Busy." });
  const list = await mount(() => usePaged("/list"));
  await step(list.current.loadMore);
  expect(list.current).toMatchObject({
    items: [{ id: "a" }],
    error: "Busy.",
    hasMore: true,
    loadingMore: false,
  });

  server.replies.set("GET /list?cursor=2", { items: [{ id: "a" }, { id: "b" }], nextCursor: null });
  await step(list.current.loadMore);
  expect(list.current).toMatchObject({ items: [{ id: "a" }, { id: "b" }], error: null, hasMore: false });

  server.replies.set("GET /list?cursor=2", { items: [{ id: "c" }], nextCursor: null });
  await step(list.current.refresh);
  await step();
  expect(list.current.items).toEqual([{ id: "a" }, { id: "c" }]);
});

hookTest("a late response for an earlier range is never shown for the current one", async () => {
  const march = deferred<object>();
  server.replies.set("GET /march", () => march.promise).set("GET /april", { month: 4 });
  const { result, rerender, unmount } = renderHook((path: string) => useCached(path), {
    initialProps: "/march",
  });
  mounted.push(unmount);
  await step();
  rerender("/april");
  await step();
  await step(() => march.resolve({ month: 3 }));
  expect(result.current).toMatchObject({ data: { month: 4 }, loading: false });
});

hookTest("opening a job reads its alerts, also those beyond the first page", async () => {
  const items = [alert("recent", { jobId: "other" })];
  server.replies.set("GET /alerts", {
    items,
    nextCursor: "2",
    unreadCount: 2,
    unreadJobIds: ["job", "other"],
  });
  const alerts = await mount(useAlerts);
  await step(() => alerts.current.markJobRead("job"));
  expect(server.calls.filter(({ route }) => route.endsWith("/read"))).toMatchObject([
    { route: "POST /alerts/read", body: { throughId: "recent", jobId: "job" } },
  ]);
});
