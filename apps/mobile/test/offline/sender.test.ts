import { randomUUID } from "node:crypto";

import { type Change, recordId, type SavedChange } from "../../src/api/changes";
import { ApiError, NetworkError } from "../../src/api/http";
import { createTransport, type Transport } from "../../src/api/transport";
import { createOutbox, type Outbox } from "../../src/offline/outbox/outbox";
import type { OutboxStorage } from "../../src/offline/outbox/outbox-item";
import { createSender, type Sender } from "../../src/offline/outbox/sender";
import { openDeviceStore } from "../../src/platform/storage/device-store";
import { AT, editLength, newMeasurement, newPhoto, newSignOff, SERVER } from "./fixtures";

const REFUSAL = new ApiError({ statusCode: 409, message: "No." });

interface Rig {
  outbox: Outbox;
  sender: Sender;
  storage: OutboxStorage;
  /** The record of each try, in order. */
  tried: string[];
  /** The size of each batch. */
  batches: number[];
}

async function rig(
  changes: Change[],
  fail: (change: Change) => Error | false,
  isOnline = () => true,
  failBatch: () => Error | false = () => false,
): Promise<Rig> {
  const storage = (await openDeviceStore()).outboxOf(randomUUID());
  const outbox = createOutbox({ storage, removeFile: async () => undefined, newId: randomUUID });
  const tried: string[] = [];
  const batches: number[] = [];
  const receive = ({ change }: SavedChange): { id: string } => {
    tried.push(recordId(change));
    const error = fail(change);
    if (error) throw error;
    return { id: recordId(change) };
  };
  const transport: Transport = {
    send: async (item) => receive(item),
    async sendBatch(items) {
      batches.push(items.length);
      const error = failBatch();
      if (error) throw error;
      return items.map((item) => () => receive(item));
    },
  };
  const listeners = {
    onSent: jest.fn(),
    onServerResponded: jest.fn(),
    onUnauthorised: jest.fn(),
    onError: jest.fn(),
  };
  const sender = createSender({ outbox, transport, isOnline, ...listeners });
  for (const change of changes) await outbox.add(change, "Job");
  await sender.send();
  return { outbox, sender, storage, tried, batches };
}

beforeAll(openDeviceStore);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a refused item holds back its own edits and the job's sign-off, and nothing else", async () => {
  const changes = [
    newMeasurement("bad"),
    editLength("bad", 4),
    newPhoto("photo"),
    newSignOff(),
    newMeasurement("far", "other"),
  ];
  const { tried, storage } = await rig(changes, (change) => recordId(change) === "bad" && REFUSAL);
  expect(tried).toEqual(["bad", "photo", "far"]);
  expect((await storage.list()).map(({ flag }) => flag?.kind)).toEqual(["refused", undefined, undefined]);
});

test("discarding a refused record takes its edits with it, and frees the sign-off", async () => {
  const changes = [newMeasurement("bad"), editLength("bad", 4), newSignOff()];
  const { outbox, sender, tried, storage } = await rig(
    changes,
    (change) => recordId(change) === "bad" && REFUSAL,
  );
  await outbox.discard(outbox.store.getState().items[0]?.id ?? "");
  await sender.send();
  expect([tried, await storage.list()]).toEqual([["bad", "sign-off"], []]);
});

test("failures back off, flag after five retries, and re-arm on reconnection in their old order", async () => {
  let isDown = true;
  const cancel: Change = { entity: "job", op: "command", jobId: "job", command: "cancel" };
  const { sender, tried, storage } = await rig(
    [newMeasurement("m"), cancel],
    () => isDown && new NetworkError(),
  );
  await sender.send();
  expect(tried).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(tried).toEqual(Array(6).fill("m"));
  expect(await storage.list()).toMatchObject([{ flag: { kind: "unsent" } }, { flag: null }]);

  isDown = false;
  await sender.reconnected();
  expect([tried.slice(6), await storage.list()]).toEqual([["m", "job"], []]);
});

test("losing the signal during a try uses no attempt", async () => {
  let online = true;
  const loseSignal = (): Error => {
    online = false;
    return new NetworkError();
  };
  const { storage } = await rig([newMeasurement("m")], loseSignal, () => online);
  expect(await storage.list()).toMatchObject([{ attempts: 0, flag: null }]);
});

test.each([
  ["is already gone counts as done", [{ field: "id", message: "No such task." }], []],
  ["is on a job that the user has left is flagged", [], [{ flag: { kind: "refused" } }]],
])("deleting what %s", async (_name, problems, left) => {
  const refusal = new ApiError({ statusCode: 404, message: "Not found.", problems });
  const { storage } = await rig([{ entity: "task", op: "delete", jobId: "job", id: "t" }], () => refusal);
  expect(await storage.list()).toMatchObject(left);
});

test("a save that the disk refuses fails, and is not shown as queued", async () => {
  const { outbox, storage } = await rig([], () => false);
  jest.spyOn(storage, "append").mockRejectedValueOnce(new Error("Disk full"));
  await expect(outbox.add(newMeasurement("m"), "Job")).rejects.toThrow("Disk full");
  await outbox.add(newMeasurement("n"), "Job");
  expect(outbox.store.getState().items).toMatchObject([{ change: { id: "n" } }]);
});

test.each([
  [200, "<html>Welcome</html>"],
  [200, '{"id":"someone else"}'],
  [204, ""],
  [401, "<html>Log in to use this Wi-Fi</html>"],
])("a response of %i %s is not the server's", async (status, text) => {
  const transport = createTransport({ serverUrl: SERVER, token: "t" }, async () => ({ status, text }));
  await expect(
    transport.send({ id: "key", change: newPhoto("p"), savedAt: AT }, jest.fn()),
  ).rejects.toBeInstanceOf(NetworkError);
});

describe("a backlog", () => {
  const ids = Array.from({ length: 60 }, (_, n) => `m${n}`);
  const backlog = (): Change[] => ids.map((id) => newMeasurement(id));

  test("goes in batches, in order, and a photo goes alone", async () => {
    const changes = [...backlog(), newPhoto("photo"), newMeasurement("last")];
    const { batches, tried, storage } = await rig(changes, () => false);
    expect([batches, tried, await storage.list()]).toEqual([[50, 10], [...ids, "photo", "last"], []]);
  });

  test("flags only the item that was refused, and holds back only what needs it", async () => {
    const changes = [...backlog().slice(0, 8), editLength("m2", 4), newMeasurement("last")];
    const { tried, storage } = await rig(changes, (change) => recordId(change) === "m2" && REFUSAL);
    expect(tried).toEqual([...ids.slice(0, 8), "last"]);
    expect((await storage.list()).map(({ flag }) => flag?.kind)).toEqual(["refused", undefined]);
  });

  test("is kept whole when a batch gets no reply, and its first item is then tried alone", async () => {
    const failBatch = jest.fn<Error | false, []>(() => false).mockReturnValueOnce(new NetworkError());
    const { batches, tried, storage } = await rig(backlog(), () => false, undefined, failBatch);
    expect(await storage.list()).toHaveLength(60);
    await jest.advanceTimersByTimeAsync(2000);
    expect([batches, tried, await storage.list()]).toEqual([[50, 50, 9], ids, []]);
  });

  test("goes singly, with nothing flagged, if the batch itself is refused", async () => {
    const { batches, tried, storage } = await rig(
      backlog(),
      () => false,
      undefined,
      () => REFUSAL,
    );
    expect([batches, tried, await storage.list()]).toEqual([[50], ids, []]);
  });

  test("of long notes is split to fit the server's limit", async () => {
    const note = (jobId: string): Change => ({
      entity: "job",
      op: "update",
      jobId,
      changes: { notes: "ō".repeat(10_000) },
    });
    expect((await rig(ids.slice(0, 10).map(note), () => false)).batches).toEqual([5, 5]);
  });
});
