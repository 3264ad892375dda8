/** Idempotency keys: a repeated write gets its first response and changes nothing. */
import { idempotencyKeys, type Queryable, type Tx } from "@concrete/database";
import { and, eq, type SQL } from "drizzle-orm";
import { refuse } from "../../../common/errors.js";
import type { WriteRequest } from "./write-request.js";

export interface SavedResponse<T> {
  value: T;
}

function rowOf(userId: string, key: string): SQL | undefined {
  return and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));
}

export async function findSavedResponse<T>(
  db: Queryable,
  { caller, key, route, bodyHash }: WriteRequest,
): Promise<SavedResponse<T> | null> {
  if (key === null) return null;
  const [first] = await db.select().from(idempotencyKeys).where(rowOf(caller.id, key));
  if (!first) return null;
  // Responding with another request's record would tell the sender that this one was saved.
  if (first.request !== route || (first.bodyHash ?? bodyHash) !== bodyHash) {
    refuse(409, "That Idempotency-Key was already used for another request.");
  }
  return first.response as SavedResponse<T>;
}

/** Null when the key is new. A concurrent duplicate request makes the insert wait for its outcome. */
export async function claimIdempotencyKey<T>(
  tx: Tx,
  request: WriteRequest,
  now: Date,
): Promise<SavedResponse<T> | null> {
  const { caller, key, route, bodyHash } = request;
  if (key === null) return null;
  const claimed = await tx
    .insert(idempotencyKeys)
    .values({ userId: caller.id, key, request: route, bodyHash, createdAt: now })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key });
  return claimed.length > 0 ? null : findSavedResponse<T>(tx, request);
}

export async function saveResponse(tx: Tx, { caller, key }: WriteRequest, value: unknown): Promise<void> {
  if (key === null) return;
  await tx.update(idempotencyKeys).set({ response: { value } }).where(rowOf(caller.id, key));
}
