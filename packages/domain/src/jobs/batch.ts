/** POST /batch: several writes to jobs and their items in one round trip. */
export const BATCH_METHODS = ["POST", "PATCH", "DELETE"] as const;
export const MOST_BATCHED = 50;

export interface BatchedRequest {
  method: (typeof BATCH_METHODS)[number];
  path: string;
  idempotencyKey: string;
  body?: unknown;
}

export interface BatchResult {
  /** In order, up to and including the first that failed. */
  responses: { status: number; body: unknown }[];
}
