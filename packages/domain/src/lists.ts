/** The list under this key, which is made if there is none. */
export function listAt<Key, Item>(lists: Map<Key, Item[]>, key: Key): Item[] {
  const list = lists.get(key) ?? [];
  lists.set(key, list);
  return list;
}

/** Orders instants, days and refs. `localeCompare` is for names: it loads a collator, and is far slower. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
