/** The rows that release 0.1.0 stored, in a phone's SQLite. Never edit the file: every later version must open it. */
import type * as Sqlite from "expo-sqlite";

import { startApp } from "../../src/session/start";
import { requireAccount } from "../../src/session/state";
import released from "./device-0.1.0.json";
import { AT, newMeasurement } from "./fixtures";
import { enterAs, runApp, server, settle, unsent, writesSeen } from "./running-app";

const TABLES = `
CREATE TABLE unsent (position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, owner TEXT NOT NULL, json TEXT NOT NULL);
CREATE TABLE answers (owner TEXT NOT NULL, path TEXT NOT NULL, json TEXT NOT NULL, fetchedAt TEXT NOT NULL, PRIMARY KEY (owner, path));`;
const CLOSED = { statusCode: 409, message: "This job is completed, so it can no longer be changed." };
const flag = { kind: "refused", status: 409, message: CLOSED.message, problems: [] };
const REFUSED = {
  owner: "late https://old.example.com",
  item: { id: "k", change: newMeasurement("m"), jobName: "J-0001", savedAt: AT, attempts: 1, flag },
};

beforeAll(async () => {
  const sqlite = jest.requireMock<typeof Sqlite>("expo-sqlite");
  const database = await sqlite.openDatabaseAsync("concrete-jobs.db");
  await database.execAsync(TABLES);
  for (const { owner, item } of [...released.unsent, REFUSED])
    await database.runAsync("INSERT INTO unsent VALUES (NULL, ?, ?, ?)", [
      item.id,
      owner,
      JSON.stringify(item),
    ]);
  for (const { owner, path, json, fetchedAt } of released.answers)
    await database.runAsync("INSERT INTO answers VALUES (?, ?, ?, ?)", [owner, path, json, fetchedAt]);
  jest.spyOn(sqlite, "openDatabaseAsync").mockResolvedValue(database);
});
runApp();

test("at another address the job sheet opens and the edit is sent, and the old figures are gone", async () => {
  const { jobId, id } = released.unsent[0]?.item.change ?? {};
  const edit = `PATCH /jobs/${jobId}/measurements/${id}`;
  server.replies.set(edit, () => new Promise(() => undefined));
  await enterAs(released.settings.identity.user.id);
  const { cache } = requireAccount().workspace;
  const figures = released.answers.filter(({ path }) => /^\/(reports|schedule)/.test(path));
  expect(figures).not.toEqual([]);
  expect(figures.flatMap(({ path }) => cache.peek(path) ?? [])).toEqual([]);
  expect(cache.peek(`/jobs/${jobId}`)).toMatchObject({ measurements: [{ label: "North bay" }] });
  expect(writesSeen()).toMatchObject([{ route: edit, body: { changes: { lengthM: 12 } } }]);
});

test("evidence that was refused as late is sent once more, with when it was saved", async () => {
  server.replies.set("POST /jobs/job/measurements", CLOSED);
  await enterAs("late");
  await startApp();
  await settle();
  expect(writesSeen()).toMatchObject([{ body: { id: "m", savedAt: AT } }]);
  expect(unsent()).toMatchObject([{ flag: { kind: "refused" } }]);
});
