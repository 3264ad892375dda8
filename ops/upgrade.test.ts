/** The fixtures are one company, as version 0.1.0 stored it: jobs of every status, and every kind of record. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { expect, it } from "vitest";

import { readArchive } from "../apps/api/src/operator/archive-file.js";
import { Account } from "../scripts/sample/client.js";
import { command, emptyStores, serve } from "./processes.js";
import { RANGE, records } from "./records.js";

const BACKUP = join(import.meta.dirname, "fixtures/0.1.0/backup.tar.gz");
const DATA_FOLDER = join(import.meta.dirname, "fixtures/0.1.0/data.tar.br");

/** What nobody typed, and an upgrade may work out afresh. */
const DERIVED = /_(litres|day|bits|version)$|^(client_key|unmeasured|answer|request)$/;

async function releasedFolder() {
  const env = await emptyStores("embedded");
  const input = brotliDecompressSync(readFileSync(DATA_FOLDER));
  execFileSync("tar", ["-x", "--no-same-owner", "-C", env.DATA_DIR], { input });
  return env;
}

/** Each table's rows, in a fixed order, and each photo's bytes. */
async function contentsOf(archive) {
  const [tables, photos] = [{}, {}];
  for await (const { name, content } of readArchive(archive)) {
    const [folder, table] = name.split("/");
    if (folder === "photos") photos[name] = content.toString("base64");
    if (folder === "tables") (tables[table] ??= []).push(...JSON.parse(content.toString(), inUtc));
  }
  const keyOf = (row) => String(row.id ?? row.code ?? row.key ?? JSON.stringify(row));
  for (const rows of Object.values(tables)) rows.sort((a, b) => keyOf(a).localeCompare(keyOf(b)));
  return { tables, photos };
}

function inUtc(column, value) {
  return column.endsWith("_at") && typeof value === "string" ? new Date(value).toISOString() : value;
}

/** Checks that the server holds all that the fixture did, and answers with its rows. */
async function expectWhole(env, url) {
  const archive = join((await emptyStores("embedded")).DATA_DIR, "now.tar.gz");
  expect((await command(env, "backup", archive)).code).toBe(0);
  const [was, now] = [await contentsOf(BACKUP), await contentsOf(archive)];
  expect(now.photos).toEqual(was.photos);
  for (const [table, rows] of Object.entries(was.tables)) {
    const typed = rows.map((row) =>
      Object.fromEntries(Object.entries(row).filter(([name]) => !DERIVED.test(name))),
    );
    expect(now.tables[table], table).toMatchObject(typed);
  }

  const owner = await Account.signIn(url, "owner@example.com");
  const { sheets, pictures } = await records(owner);
  expect(new Set(sheets.map(({ status }) => status))).toEqual(
    new Set(["draft", "scheduled", "in_progress", "completed", "cancelled"]),
  );
  expect(pictures).toHaveLength(10);
  expect((await owner.get(`/reports?${RANGE}`)).totals).toMatchObject({
    completedValue: "12345.50",
    pouredM3: 3,
  });
  const crew = await Account.signIn(url, "crew-a@example.com");
  expect((await crew.get("/alerts")).items).not.toHaveLength(0);
  await expect(Account.signIn(url, "crew-b@example.com")).rejects.toThrow(/40[13]/);

  const repeat = await fetch(`${url}/jobs`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${owner.token}`,
      "content-type": "application/json",
      "idempotency-key": "saved-once",
    },
    body: JSON.stringify({ jobType: "Driveway", client: "Northside Council", address: "2 Sample Street" }),
  });
  expect(await repeat.json()).toMatchObject({ ref: "J-0007" });
  expect((await owner.addJob()).ref).toBe("J-0008");
  return now.tables;
}

it("opens a 0.1.0 data folder whole, and restores its snapshot and its backup to the same rows", async () => {
  const env = await releasedFolder();
  const server = await serve(env);
  const upgraded = await expectWhole(env, server.url);
  await server.stop();

  const snapshot = join(
    env.DATA_DIR,
    "snapshots",
    readdirSync(join(env.DATA_DIR, "snapshots")).find((name) => name.includes("before-upgrade")),
  );
  expect((await contentsOf(snapshot)).tables).toEqual((await contentsOf(BACKUP)).tables);
  rmSync(join(env.DATA_DIR, "database"), { recursive: true });

  for (const [stores, archive] of [
    [env, snapshot],
    [await emptyStores("servers"), BACKUP],
  ]) {
    const { url } = await serve(stores);
    expect(await command(stores, "restore", archive)).toEqual({
      code: 0,
      output: expect.not.stringContaining("neither"),
    });
    expect(await expectWhole(stores, url)).toEqual(upgraded);
  }
});

it("does not upgrade a database whose snapshot cannot be written", async () => {
  const env = await releasedFolder();
  writeFileSync(join(env.DATA_DIR, "snapshots"), "in the way");
  await expect(serve(env)).rejects.toThrow("It was not upgraded");
});
