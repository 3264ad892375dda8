import { nextTurn } from "@concrete/database";
import chunk from "lodash/chunk.js";

const ITEMS_PER_TURN = 1000;

/** For a list so long that working through it at once would hold up other requests. */
export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  change: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const part of chunk(items, ITEMS_PER_TURN)) {
    await nextTurn();
    results.push(...part.map(change));
  }
  return results;
}
