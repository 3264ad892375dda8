import { sql } from "drizzle-orm";
import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { companies, FolderInUse, isDatabaseDown, openDatabase } from "../src/index.js";

const root = mkdtempSync(join(tmpdir(), "concrete-db-"));
const folder = join(root, "database");

beforeAll(async () => {
  // What a first start leaves behind when it is interrupted.
  mkdirSync(`${folder}.new`);
  writeFileSync(join(`${folder}.new`, "PG_VERSION"), "19");
  const first = await openDatabase({ folder });
  await first.db.insert(companies).values({ name: "Ōtaki Concrete", timeZone: "Pacific/Auckland" });
  await first.close();
});
afterAll(() => rmSync(root, { recursive: true }));

it("refuses a second opening, and the first goes on working", async () => {
  const first = await openDatabase({ folder });
  await expect(openDatabase({ folder })).rejects.toThrow(FolderInUse);
  expect(await first.db.select().from(companies)).toMatchObject([{ name: "Ōtaki Concrete" }]);
  await first.close();
});

it("takes over the lock of a 0.1.0 server that was killed", async () => {
  const longAgo = new Date(Date.now() - 60_000);
  rmSync(`${folder}.lock`);
  mkdirSync(`${folder}.lock`);
  utimesSync(`${folder}.lock`, longAgo, longAgo);
  const opened = await openDatabase({ folder });
  expect(await opened.db.$count(companies)).toBe(1);
  await opened.close();
});

it("tells a full disk from a faulty query", async () => {
  const { db, close } = await openDatabase({ folder });
  const failure = (state: string): Promise<unknown> =>
    db.execute(sql.raw(`do $$ begin raise sqlstate '${state}'; end $$`)).catch((error: unknown) => error);
  expect(isDatabaseDown(await failure("53100"))).toBe(true);
  expect(isDatabaseDown(await failure("22012"))).toBe(false);
  await close();
});

it("refuses a database that a newer version has upgraded", async () => {
  const newer = { folder: join(root, "newer") };
  const { db, close } = await openDatabase(newer);
  await db.execute(sql`
    insert into drizzle.__drizzle_migrations (hash, created_at)
    select 'next', max(created_at) + 1 from drizzle.__drizzle_migrations`);
  await close();
  await expect(openDatabase(newer)).rejects.toThrow("A newer version of this app has upgraded the database.");
});
