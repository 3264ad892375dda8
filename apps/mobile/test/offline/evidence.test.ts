import { getItemAsync } from "expo-secure-store";
import { shareAsync } from "expo-sharing";

import { jobPath } from "../../src/api/jobs";
import { signOut } from "../../src/session/session";
import { POLL_INTERVAL_MS, startApp } from "../../src/session/start";
import { requireAccount, sessionStore } from "../../src/session/state";
import { retryItem, saveChange, savePhoto, shareUnsentPhoto, submitChange } from "../../src/session/writes";
import { disk, upload } from "../support/device/file-system";
import { PICKED_URI, pictureIn, putPicture } from "../support/device/images";
import { setOnline } from "../support/device/netinfo";
import { editLength, newMeasurement, newPhoto, sheet, signedInAs } from "./fixtures";
import { enterAs, runApp, type SeenCall, server, settle, unsent, writesSeen } from "./running-app";

const DAY_MS = 86_400_000;
const CLOSED = { statusCode: 409, message: "This job is completed." };

runApp();
beforeEach(() => upload.mockClear());

function takePhoto(id: string, picture = "jpeg 4032x3024"): Promise<void> {
  return savePhoto(newPhoto(id), putPicture(PICKED_URI, picture));
}

function keptPhoto(id: string): string {
  return `file:///documents/unsent-photos/${id}.jpg`;
}

async function reconnect(): Promise<void> {
  setOnline(true);
  await settle();
}

test("a queued photo uploads after the picker's cache is cleared and the app restarts", async () => {
  await enterAs("cleared");
  setOnline(false);
  await takePhoto("p1");
  for (const uri of disk.keys()) if (uri.startsWith("file:///cache")) disk.delete(uri);
  await startApp();
  expect(unsent()).toMatchObject([{ attempts: 0 }]);

  await reconnect();
  expect(unsent()).toEqual([]);
  expect(disk.has(keptPhoto("p1"))).toBe(false);
  expect(upload.mock.calls[0]?.[1]).toMatchObject({
    uploadType: 1,
    fieldName: "file",
    headers: { Authorization: "Bearer token-cleared", "Idempotency-Key": expect.any(String) },
  });
  expect(writesSeen()[0]?.body).toEqual({
    id: "p1",
    stage: "before",
    takenAt: expect.any(String),
    savedAt: expect.any(String),
    lat: "-33.87",
    lng: "151.21",
  });
});

test("after days offline two photos arrive, and the one that keeps failing is flagged and can be retried", async () => {
  await enterAs("days");
  setOnline(false);
  for (const id of ["a", "b", "c"]) await takePhoto(id);
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  await settle(10 * POLL_INTERVAL_MS);
  expect(unsent().map(({ attempts }) => attempts)).toEqual([0, 0, 0]);

  server.replies.set("POST /jobs/job/photos", ({ body }: SeenCall) =>
    body.id === "b" ? { statusCode: 500, message: "The store is full." } : body,
  );
  await reconnect();
  await settle(120_000);
  expect(
    writesSeen()
      .map(({ body }) => body.id)
      .join(""),
  ).toBe("abbbbbbc");
  expect(unsent()).toMatchObject([
    { change: { id: "b" }, flag: { kind: "unsent", message: "The store is full." } },
  ]);

  server.replies.delete("POST /jobs/job/photos");
  await retryItem(unsent()[0]?.id ?? "");
  expect(unsent()).toEqual([]);
});

test("unsent edits outlast a sign-out, and go only as the user who made them", async () => {
  await enterAs("first");
  setOnline(false);
  await saveChange(newMeasurement("m1"));
  await saveChange(editLength("m1", 12));
  await signOut();
  expect(sessionStore.getState().signOutNotice).toContain("2 unsent items");
  expect(await getItemAsync("sign-in-token")).toBeNull();

  setOnline(true);
  await enterAs("second");
  await settle(POLL_INTERVAL_MS);
  expect([unsent(), writesSeen()]).toEqual([[], []]);
  await signOut();

  await enterAs("first");
  expect(writesSeen().map(({ route, token }) => `${route} ${token}`)).toEqual([
    "POST /jobs/job/measurements token-first",
    "PATCH /jobs/job/measurements/m1 token-first",
  ]);
});

test.each([
  ["heic 3024x4032", "jpeg 1200x1600"],
  ["heic 800x600", "jpeg 800x600"],
])("a %s picture named .jpg is uploaded as %s", async (picked, sent) => {
  await enterAs("heic");
  await takePhoto(picked, picked);
  await settle();
  expect(pictureIn(upload.mock.calls[0]?.[2])).toBe(sent);
});

test("a file that is no picture is refused at once, and queues nothing", async () => {
  await enterAs("unreadable");
  await expect(takePhoto("x", "not a picture")).rejects.toThrow("could not be read");
  expect(unsent()).toEqual([]);
});

test("a refused photo stays, can be shared, and goes when its author deletes it", async () => {
  await enterAs("late");
  server.replies.set("POST /jobs/job/photos", CLOSED);
  await takePhoto("late");
  await settle();
  expect(unsent()).toMatchObject([{ flag: { kind: "refused", message: CLOSED.message } }]);
  for (const item of unsent()) await shareUnsentPhoto(item);
  expect(shareAsync).toHaveBeenLastCalledWith(
    keptPhoto("late"),
    expect.objectContaining({ mimeType: "image/jpeg" }),
  );

  await saveChange({ entity: "photo", op: "delete", jobId: "job", id: "late" });
  expect([unsent(), disk.has(keptPhoto("late")), writesSeen().length]).toEqual([[], false, 1]);
});

test("a form that waits gets the refusal back, and a late refusal is flagged instead", async () => {
  await enterAs("form");
  server.replies.set("POST /jobs/job/measurements", CLOSED);
  await expect(submitChange(newMeasurement("m1"))).rejects.toMatchObject({
    status: 409,
    message: CLOSED.message,
  });
  expect(unsent()).toEqual([]);

  server.replies.set(
    "POST /jobs/job/measurements",
    () => new Promise((resolve) => setTimeout(resolve, 9000, CLOSED)),
  );
  const waiting = submitChange(newMeasurement("m1"));
  await settle(10_000);
  expect(await waiting).toBe("queued");
  expect(unsent()).toMatchObject([{ flag: { kind: "refused" } }]);
});

test("a 401 signs out, clears the cache, and keeps the item unflagged", async () => {
  await enterAs("gone");
  const { cache, outbox } = requireAccount().workspace;
  server.replies.set("POST /jobs/job/measurements", { statusCode: 401, message: "Sign in again." });
  await saveChange(newMeasurement("m1"));
  await settle(POLL_INTERVAL_MS);
  expect(sessionStore.getState().status).toBe("signedOut");
  expect(cache.store.getState().entries).toEqual({});
  expect(outbox.store.getState().items).toMatchObject([{ attempts: 0, flag: null }]);
  expect(writesSeen()).toHaveLength(1);
});

test("a new role clears the cache", async () => {
  await enterAs("demoted", "manager");
  const { cache } = requireAccount().workspace;
  server.replies.set("GET /jobs/job", sheet({ quotedPrice: "900.00" }));
  await cache.refresh(jobPath("job"));
  server.replies.set("GET /me", signedInAs("demoted", "crew").user);
  await settle(POLL_INTERVAL_MS);
  expect(requireAccount().user.role).toBe("crew");
  expect(cache.peek(jobPath("job"))).toBeUndefined();
});
