import { ApiError } from "../../src/api/http";
import { saveChange, submitChange } from "../../src/session/writes";
import { setOnline } from "../support/device/netinfo";
import { editLength, newMeasurement, newSignOff } from "./fixtures";
import { enterAs, runApp, server, settle, unsent, writesSeen } from "./running-app";

const CREATE = "POST /jobs/job/measurements";

runApp();

/** Leaves a refused measurement 10 m long in the Outbox, with these behind it. The server takes up to 8 m. */
async function refuse(user: string, ...later: Parameters<typeof saveChange>[0][]): Promise<void> {
  await enterAs(user);
  server.replies.set(CREATE, ({ body }) =>
    Number(body.lengthM) > 8 ? { statusCode: 400, message: "Too long." } : body,
  );
  setOnline(false);
  for (const change of [newMeasurement("m"), ...later]) await saveChange(change);
  setOnline(true);
  await settle();
  expect(unsent()[0]?.flag).toMatchObject({ kind: "refused" });
  server.calls = [];
}

test("editing a refused new record sends it again with the edit, ahead of what waited on it", async () => {
  await refuse("mender", newSignOff());
  expect(await submitChange(editLength("m", 5))).toBe("sent");
  await settle();
  expect(writesSeen()).toMatchObject([
    { route: CREATE, body: { id: "m", lengthM: 5, widthM: 3 } },
    { route: "POST /jobs/job/sign-off" },
  ]);
  expect(unsent()).toEqual([]);
});

test("an earlier edit that waited behind it is kept, but cannot undo the correction", async () => {
  await refuse("twice", {
    entity: "measurement",
    op: "update",
    jobId: "job",
    id: "m",
    changes: { lengthM: 9, widthM: 2 },
  });
  await submitChange(editLength("m", 5));
  await settle();
  expect(writesSeen()).toMatchObject([{ route: CREATE, body: { lengthM: 5, widthM: 2 } }]);
  expect(unsent()).toEqual([]);
});

test("a correction that is refused too leaves the record as it was, with what waits on it", async () => {
  await refuse("stubborn", newSignOff());
  await expect(submitChange(editLength("m", 9))).rejects.toThrow(ApiError);
  expect(unsent()).toMatchObject([
    { change: { op: "create", fields: { lengthM: 10 } }, flag: { message: "Too long." } },
    { change: { entity: "signOff" }, flag: null },
  ]);
});

test("a correction made with no signal is sent on reconnection", async () => {
  await refuse("remote");
  setOnline(false);
  expect(await submitChange(editLength("m", 5))).toBe("queued");
  expect(unsent()).toMatchObject([{ change: { op: "create", fields: { lengthM: 5 } }, flag: null }]);
  setOnline(true);
  await settle();
  expect(unsent()).toEqual([]);
});
