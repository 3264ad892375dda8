import { readdir, readFile } from "node:fs/promises";
import { generateDrizzleJson } from "drizzle-kit/api";
import { describe, expect, it } from "vitest";
import * as schema from "../src/schema.js";

type Snapshot = Record<"tables" | "enums", unknown>;

const MIGRATIONS = new URL("../migrations/", import.meta.url);

async function readJson<T>(name: string): Promise<T> {
  return JSON.parse(await readFile(new URL(name, MIGRATIONS), "utf8")) as T;
}

const { entries } = await readJson<{ entries: { tag: string; when: number }[] }>("meta/_journal.json");

describe("the migrations", () => {
  it("end at the schema (after changing it, run `npx drizzle-kit generate` in packages/database)", async () => {
    const latest = await readJson<Snapshot>(`meta/${entries.at(-1)?.tag.slice(0, 4)}_snapshot.json`);
    const { tables, enums } = JSON.parse(JSON.stringify(generateDrizzleJson(schema))) as Snapshot;
    expect({ tables: latest.tables, enums: latest.enums }).toEqual({ tables, enums });
  });

  it("are all in the journal, in order of date, because the migrator skips one that is dated too early", async () => {
    const files = (await readdir(MIGRATIONS)).filter((name) => name.endsWith(".sql")).sort();
    expect(entries.map(({ tag }) => `${tag}.sql`)).toEqual(files);
    const dates = entries.map(({ when }) => when);
    expect(dates).toEqual([...new Set(dates)].sort((a, b) => a - b));
  });
});
