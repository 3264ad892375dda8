import { MOST_BATCHED } from "@concrete/domain";

import { isNewPhoto } from "../../api/changes";
import type { OutboxItem } from "./outbox-item";

export type Batch = [OutboxItem, ...OutboxItem[]];

const LEAST_BATCHED = 5;
/** Keeps a batch under the server's limit on a body, whatever its alphabet. */
const MOST_CHARACTERS = 60_000;

/**
 * The first of the sendable items, or in a backlog as many as can share a request. A photo goes alone. So does an
 * item that has failed before, as a small request may get through where a large one did not.
 */
export function nextBatch(sendable: readonly OutboxItem[]): Batch | undefined {
  const batch: OutboxItem[] = [];
  let characters = 0;
  for (const item of sendable.slice(0, MOST_BATCHED)) {
    characters += JSON.stringify(item.change).length;
    if (isNewPhoto(item.change) || item.attempts > 0 || characters > MOST_CHARACTERS) break;
    batch.push(item);
  }
  const [first, ...rest] = batch.length >= LEAST_BATCHED ? batch : sendable.slice(0, 1);
  return first && [first, ...rest];
}
