import { overlaySheet } from "../../src/offline/outbox/overlay";
import { signOut } from "../../src/session/session";
import { startApp } from "../../src/session/start";
import { sessionStore } from "../../src/session/state";
import { saveChange, submitChange } from "../../src/session/writes";
import { setOnline } from "../support/device/netinfo";
import { editLength, newMeasurement, newSignOff, sheet } from "./fixtures";
import { enterAs, runApp, server, settle, unsent, writesSeen } from "./running-app";

const EDIT = "PATCH /jobs/job/measurements/m";
const SIGN = "POST /jobs/job/sign-off";

runApp();

/** The server takes lengths up to 8 m. */
async function saveOffline(user: string, ...changes: Parameters<typeof saveChange>[0][]): Promise<void> {
  await enterAs(user);
  server.replies.set(EDIT, ({ body }) =>
    (body.changes as { lengthM: number }).lengthM > 8
      ? { statusCode: 400, message: "Too long." }
      : { id: "m" },
  );
  setOnline(false);
  for (const change of changes) await saveChange(change);
  setOnline(true);
  await settle();
}

test("a second sign-off replaces a refused one, and completes the job", async () => {
  server.replies.set(SIGN, { statusCode: 409, message: "A task is not done." });
  await saveOffline("signer", newSignOff());
  expect(unsent()).toMatchObject([{ flag: { kind: "refused" } }]);
  server.replies.delete(SIGN);
  expect(await submitChange({ ...newSignOff(), id: "second" })).toBe("sent");
  expect(unsent()).toEqual([]);
});

test("typing a refused edit again sends it, and keeps the refused fields that were not typed again", async () => {
  await saveOffline("typist", { ...editLength("m", 9), changes: { lengthM: 9, label: "North" } } as never);
  expect(await submitChange(editLength("m", 5))).toBe("sent");
  expect(unsent().map(({ change }) => change)).toEqual([
    { ...editLength("m", 9), changes: { label: "North" } },
  ]);
});

test("a correction that was already waiting goes when the edit before it is refused", async () => {
  await saveOffline("ahead", editLength("m", 9), editLength("m", 5), newSignOff());
  expect(writesSeen().map(({ route, status }) => [route, status])).toEqual([
    [EDIT, 400],
    [EDIT, 200],
    [SIGN, 200],
  ]);
  expect(unsent()).toEqual([]);
});

test("a sign-off behind a refused edit names what holds it, and the job does not look completed", async () => {
  await saveOffline("held", editLength("m", 9));
  expect(await submitChange(newSignOff())).toMatchObject({ blockedBy: { flag: { message: "Too long." } } });
  expect(overlaySheet(sheet(), unsent(), "held")).toMatchObject({
    status: "in_progress",
    signOff: null,
    syncMessage: "Held back by a refused item: Edit measurement.",
  });
});

test("a busy server's 429 is tried again, not flagged", async () => {
  server.replies.set("POST /jobs/job/measurements", { statusCode: 429, message: "Busy." });
  await saveOffline("patient", newMeasurement("m"));
  server.replies.clear();
  await settle(2000);
  expect(unsent()).toEqual([]);
});

test("the sign-in screen names whose work the device keeps, after someone else's turn and a restart", async () => {
  await enterAs("Ana");
  setOnline(false);
  await saveChange(newMeasurement("m"));
  await signOut();
  await enterAs("Ben");
  await signOut();
  const words = "This device keeps 1 unsent item until Ana signs in again.";
  expect(sessionStore.getState().signOutNotice).toContain(words);
  sessionStore.setState({ signOutNotice: null });
  await startApp();
  expect(sessionStore.getState().signOutNotice).toContain(words);
});
