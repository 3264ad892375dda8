import { companies, type Db, type Tx } from "@concrete/database";
import { isOneOf } from "@concrete/domain";
import { sql } from "drizzle-orm";
import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";
import { createGunzip } from "node:zlib";
import tar from "tar-stream";
import { refreshOutdatedFigures } from "../common/company-figures.js";
import type { PhotoStore } from "../infra/storage/photo-store.js";
import { ARCHIVE_FORMAT, ARCHIVED_TABLES, MANIFEST, OperatorError } from "./archive-format.js";

interface Entry {
  name: string;
  content: Buffer;
}

/** Ends only after gzip's checksum has passed, so a damaged or shortened file always throws. */
async function* readEntries(path: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  // A failure anywhere in the pipeline destroys `extract`, which throws in the loop.
  pipeline(createReadStream(path), createGunzip(), extract, () => undefined);
  try {
    for await (const entry of extract) yield { name: entry.header.name, content: await buffer(entry) };
  } catch (cause) {
    throw new OperatorError(`${path} cannot be read as a whole backup: ${(cause as Error).message}`, {
      cause,
    });
  }
}

function checkManifest(entry: Entry | undefined): void {
  if (entry?.name !== MANIFEST) throw new OperatorError("That file is not a backup made by this program.");
  const { format } = JSON.parse(entry.content.toString()) as { format: number };
  if (format > ARCHIVE_FORMAT)
    throw new OperatorError("A newer version made that backup. Upgrade, then restore it.");
}

/** Names the archive's own columns, so that a column added since then takes its default. */
async function insertRows(tx: Tx, table: string, json: string): Promise<void> {
  const [first = {}] = JSON.parse(json) as object[];
  const columns = sql.join(
    Object.keys(first).map((name) => sql.identifier(name)),
    sql`, `,
  );
  const target = sql.identifier(table);
  await tx.execute(sql`insert into ${target} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${target}, ${json}::text::json)`);
}

async function resumeSequences(tx: Tx): Promise<void> {
  const { rows } = await tx.execute<{ name: string; field: string }>(sql`
    select table_name as name, column_name as field from information_schema.columns
    where table_schema = current_schema() and is_identity = 'YES'`);
  for (const { name, field } of rows) {
    await tx.execute(sql`select setval(pg_get_serial_sequence(${name}, ${field}), max(${sql.identifier(field)}))
      from ${sql.identifier(name)}`);
  }
}

async function putPhoto(store: PhotoStore, key: string, content: Buffer): Promise<void> {
  const there = await store.get(key);
  if (!there) await store.put(key, content);
  else if (!there.equals(content))
    throw new OperatorError(`The photo store already has another file at ${key}.`);
}

/** The rows commit together, and only after every photo is stored. */
export async function restore(db: Db, store: PhotoStore, path: string): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${companies}`);
    if (await tx.$count(companies)) {
      throw new OperatorError("This database already has records. Restore only into an empty one.");
    }
    const entries = readEntries(path);
    const first = await entries.next();
    checkManifest(first.done ? undefined : first.value);
    for await (const { name, content } of entries) {
      const [folder, ...rest] = name.split("/");
      if (folder === "photos") await putPhoto(store, rest.join("/"), content);
      else if (isOneOf(ARCHIVED_TABLES, rest[0])) await insertRows(tx, rest[0], content.toString());
      else
        throw new OperatorError(`The backup holds ${name}, which this version does not know. Upgrade first.`);
    }
    await resumeSequences(tx);
    await refreshOutdatedFigures(tx);
  });
  await db.execute(sql`analyze`);
}
