import { LIMITS, type Page } from "@concrete/domain";
import { refuseField } from "./errors.js";
import { Field, OPTIONAL, TextField } from "./fields.js";

const DEFAULT_PAGE_SIZE = 50;

/** Extend this for a list's other query parameters. */
export class PageQuery {
  @TextField(OPTIONAL) cursor?: string;

  @Field({
    expected: `a whole number from 1 to ${LIMITS.pageSize}`,
    accepts: (value) => Number.isInteger(value) && Number(value) >= 1 && Number(value) <= LIMITS.pageSize,
    read: (value) => (typeof value === "string" ? Number(value) : value),
  })
  limit: number = DEFAULT_PAGE_SIZE;
}

type CursorValue = string | number | boolean | null;

/** Cuts a page from a query that asked for `limit + 1` rows. `keyOf` gives a row's place in the order. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => CursorValue[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString("base64url"),
  };
}

/** For a cursor value that is compared with an integer column. */
export function isCount(value: unknown): value is number {
  return Number.isInteger(value) && Number(value) >= 0 && Number(value) < 2 ** 31;
}

function parseCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    return null;
  }
}

/** The key that `toPage` wrote, or null on the first page: `readCursor(query.cursor, isDay, isId)`. */
export function readCursor<Key extends unknown[]>(
  cursor: string | undefined,
  ...checks: { [Index in keyof Key]: (value: unknown) => value is Key[Index] }
): Key | null {
  if (!cursor) return null;
  const key = parseCursor(cursor);
  if (Array.isArray(key) && key.length === checks.length && checks.every((check, at) => check(key[at]))) {
    return key as Key;
  }
  return refuseField(400, "cursor", "That page is no longer there. Load the list again.");
}
