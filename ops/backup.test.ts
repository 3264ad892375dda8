import { ARCHIVED_TABLES, UNARCHIVED_TABLES } from "../apps/api/src/operator/archive-format.js";
import { readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";
import { expect, it } from "vitest";

import { Account } from "../scripts/sample/client.js";
import { command, emptyStores, serve } from "./processes.js";
import { fillCompany, RANGE, records } from "./records.js";

const FIXTURE = join(import.meta.dirname, "fixtures/format-1.tar.gz");

it.each([
  ["embedded", "servers"],
  ["servers", "embedded"],
] as const)(
  "backs up a running %s server, and restores the same records on %s stores",
  async (fromKind, toKind) => {
    const [from, to] = [await emptyStores(fromKind), await emptyStores(toKind)];
    const before = await records(await fillCompany((await serve(from)).url));
    const archive = join(from.DATA_DIR, "backup.tar.gz");

    expect(await command(from, "backup", archive)).toEqual({
      code: 0,
      output: expect.stringContaining("2 photos"),
    });
    expect((await stat(archive)).mode & 0o777).toBe(0o600);
    expect(await command(from, "backup", archive)).toEqual({
      code: 1,
      output: expect.stringContaining("already exists"),
    });
    expect(await command(from, "restore", archive)).toEqual({
      code: 1,
      output: expect.stringContaining("already has records"),
    });
    expect(await command(to, "restore", archive)).toEqual({
      code: 0,
      output: expect.stringContaining("Restored"),
    });

    const owner = await Account.signIn((await serve(to)).url, "owner@example.com");
    expect(before.pictures).toHaveLength(4);
    expect(await records(owner)).toEqual(before);
    expect((await owner.addJob()).ref).toBe("J-0003");
  },
);

it("restores nothing from a damaged archive, and all of one in the first format", async () => {
  const env = await emptyStores("embedded");
  const whole = await readFile(FIXTURE);
  const { url } = await serve(env);
  const damaged = join(env.DATA_DIR, "damaged");
  for (const bytes of [whole.subarray(0, whole.length >> 1), whole.subarray(0, -4), Buffer.from("notes")]) {
    await writeFile(damaged, bytes);
    expect(await command(env, "restore", damaged)).toEqual({
      code: 1,
      output: expect.stringContaining("whole backup"),
    });
  }

  expect((await command(env, "restore", FIXTURE)).code).toBe(0);
  const owner = await Account.signIn(url, "owner@example.com");
  expect((await records(owner)).pictures).toHaveLength(4);
  expect((await owner.get(`/reports?${RANGE}`)).totals).toMatchObject({
    quotedValue: "12445.50",
    completedValue: "12345.50",
    pouredM3: 3,
    bookedM3: 3.4,
  });
  const client = encodeURIComponent("Otaki “North”");
  expect(await owner.get(`/reports?${RANGE}&client=${client}`)).toMatchObject({
    totals: { completedCount: 1 },
    overruns: { count: 0 },
  });
  expect((await owner.get("/jobs?q=otaki+footpath")).items).toMatchObject([{ ref: "J-0001" }]);
});

it("accounts for every table", async () => {
  const env = await emptyStores("servers");
  await serve(env);
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  const { rows } = await client
    .query("select tablename from pg_tables where schemaname = 'public'")
    .finally(() => client.end());
  expect(rows.map((row) => row.tablename).sort()).toEqual([...ARCHIVED_TABLES, ...UNARCHIVED_TABLES].sort());
});

it("resets a password through a socket that only the server's owner can open", async () => {
  const env = await emptyStores("embedded");
  const owner = await Account.register((await serve(env)).url, { email: "owner@example.com" });
  expect((await stat(join(env.DATA_DIR, "operator.sock"))).mode & 0o777).toBe(0o600);
  expect(await command(env, "reset-password", "other@example.com")).toEqual({
    code: 1,
    output: expect.stringContaining("Nobody"),
  });

  const { output } = await command(env, "reset-password", " Owner@Example.com");
  await expect(owner.get("/me")).rejects.toThrow("401");
  await expect(Account.signIn(owner.url, owner.email)).rejects.toThrow("401");
  expect((await Account.signIn(owner.url, owner.email, /is (\w+)/.exec(output)[1])).id).toBe(owner.id);
});
