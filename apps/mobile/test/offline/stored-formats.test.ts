import { Image } from "expo-image";
import type * as Sqlite from "expo-sqlite";

import { signOut } from "../../src/session/session";
import { upload } from "../support/device/file-system";
import { pictureIn, putPicture } from "../support/device/images";
import { DATABASE, PHOTO_URI } from "./outbox-format-1";
import { enterAs, runApp, server, unsent, writesSeen } from "./running-app";

beforeAll(async () => {
  const sqlite = jest.requireMock<typeof Sqlite>("expo-sqlite");
  const database = await sqlite.openDatabaseAsync("concrete-jobs.db");
  await database.execAsync(DATABASE);
  jest.spyOn(sqlite, "openDatabaseAsync").mockResolvedValue(database);
  putPicture(PHOTO_URI, "jpeg 1600x1200");
});
runApp();

test("an Outbox in the first format is sent whole, and keeps what was flagged", async () => {
  server.replies.set("POST /jobs/job/start", { id: "job" });
  await enterAs("veteran");
  expect(writesSeen().map(({ route }) => route)).toEqual([
    "POST /jobs/job/start",
    "POST /jobs/job/measurements",
    "POST /jobs/job/photos",
  ]);
  expect(pictureIn(upload.mock.calls[0]?.[2])).toBe("jpeg 1600x1200");
  expect(unsent()).toMatchObject([{ id: "k4", flag: { message: "This job is completed." } }]);
});

test("signing out drops the pictures kept for viewing", async () => {
  const clear = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  await enterAs("viewer");
  await signOut();
  expect(clear).toHaveBeenCalledTimes(1);
});
