/** Lets a new answer reuse the objects of the last one, so that screens redraw only what changed. */
import { isRecord } from "../../api/http";

function idOf(value: unknown): unknown {
  return isRecord(value) ? value.id : undefined;
}

/** Records are paired by id, since one more at the top moves all the rest. */
function reuseInList(held: unknown[], next: unknown[]): unknown[] {
  const byId = new Map(held.map((item) => [idOf(item), item]));
  const list = next.map((item, index) => {
    const id = idOf(item);
    return reuseEqualParts(id === undefined ? held[index] : byId.get(id), item);
  });
  return list.length === held.length && list.every((item, index) => item === held[index]) ? held : list;
}

function reuseInRecord(held: Record<string, unknown>, next: Record<string, unknown>): object {
  const names = Object.keys(next);
  const record: Record<string, unknown> = {};
  let isEqual = names.length === Object.keys(held).length;
  for (const name of names) {
    record[name] = reuseEqualParts(held[name], next[name]);
    isEqual &&= record[name] === held[name] && name in held;
  }
  return isEqual ? held : record;
}

/** A value equal to `next` that is `held` itself if they are equal, and otherwise shares its equal parts. */
export function reuseEqualParts<T>(held: unknown, next: T): T {
  if (held === next || !isRecord(held) || !isRecord(next)) return next;
  if (Array.isArray(held) !== Array.isArray(next)) return next;
  return (
    Array.isArray(held) && Array.isArray(next) ? reuseInList(held, next) : reuseInRecord(held, next)
  ) as T;
}

/** Compares plain data in depth, and functions by identity. */
export function isEqualData(a: unknown, b: unknown): boolean {
  return reuseEqualParts(a, b) === a;
}
