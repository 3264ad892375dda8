import type { PGlite } from "@electric-sql/pglite";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, beforeAll, expect, it, vi } from "vitest";
import { openDurablePglite } from "../src/durable-pglite.js";
import { tidyChangedTables } from "../src/upkeep.js";

const folder = fs.mkdtempSync(join(tmpdir(), "concrete-db-"));
let client: PGlite;

beforeAll(async () => {
  client = await openDurablePglite(folder);
  await client.exec("create table pours (m3 integer)");
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await client.close();
  fs.rmSync(folder, { recursive: true });
});

/** The inodes that were synced to disk while `statement` ran. */
async function inodesSyncedBy(statement: string): Promise<number[]> {
  const inodes: number[] = [];
  const sync = fs.fsyncSync;
  vi.spyOn(fs, "fsyncSync").mockImplementation((descriptor) => {
    inodes.push(fs.fstatSync(descriptor).ino);
    sync(descriptor);
  });
  await client.exec(statement);
  return inodes;
}

async function inodeOf(pathQuery: string): Promise<number> {
  const { rows } = await client.query<{ path: string }>(`select ${pathQuery} as path`);
  return fs.statSync(join(folder, rows[0]?.path ?? "missing")).ino;
}

it("syncs the write-ahead log before a commit returns", async () => {
  const synced = await inodesSyncedBy("insert into pours values (3)");
  expect(synced).toContain(await inodeOf("'pg_wal/' || pg_walfile_name(pg_current_wal_lsn())"));
});

it("syncs a table's file at a checkpoint, before its log can be dropped", async () => {
  const synced = await inodesSyncedBy("insert into pours values (4); checkpoint");
  expect(synced).toContain(await inodeOf("pg_relation_filepath('pours')"));
});

it("tells the planner when a table has grown, and leaves it alone otherwise", async () => {
  const statistics = async (): Promise<unknown> =>
    (
      await client.query(`
        select reltuples::int as known, analyze_count::int as runs
        from pg_class join pg_stat_user_tables on relid = oid where pg_class.relname = 'loads'`)
    ).rows[0];
  await client.exec("create table loads (m3 integer); insert into loads select generate_series(1, 500)");
  await tidyChangedTables(client);
  expect(await statistics()).toEqual({ known: 500, runs: 1 });
  await tidyChangedTables(client);
  expect(await statistics()).toEqual({ known: 500, runs: 1 });
});
