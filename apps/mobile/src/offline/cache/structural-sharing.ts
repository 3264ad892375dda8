/** Lets a new response reuse the objects of the last one, so that screens redraw only what changed. */
import { isRecord } from "../../api/http";

function idOf(value: unknown): unknown {
  return isRecord(value) ? value.id : undefined;
}

/** Records are paired by id, since one more at the top moves all the rest. */
function shareInList(cached: unknown[], next: unknown[]): unknown[] {
  const byId = new Map(cached.map((item) => [idOf(item), item]));
  const list = next.map((item, index) => {
    const id = idOf(item);
    return shareEqualValues(id === undefined ? cached[index] : byId.get(id), item);
  });
  return list.length === cached.length && list.every((item, index) => item === cached[index]) ? cached : list;
}

function shareInRecord(cached: Record<string, unknown>, next: Record<string, unknown>): object {
  const names = Object.keys(next);
  const record: Record<string, unknown> = {};
  let isEqual = names.length === Object.keys(cached).length;
  for (const name of names) {
    record[name] = shareEqualValues(cached[name], next[name]);
    isEqual &&= record[name] === cached[name] && name in cached;
  }
  return isEqual ? cached : record;
}

/** A value equal to `next` that is `cached` itself if they are equal, and otherwise shares its equal branches. */
export function shareEqualValues<T>(cached: unknown, next: T): T {
  if (cached === next || !isRecord(cached) || !isRecord(next)) return next;
  if (Array.isArray(cached) !== Array.isArray(next)) return next;
  return (
    Array.isArray(cached) && Array.isArray(next) ? shareInList(cached, next) : shareInRecord(cached, next)
  ) as T;
}

/** Compares plain data in depth, and functions by identity. */
export function isEqualData(a: unknown, b: unknown): boolean {
  return shareEqualValues(a, b) === a;
}
