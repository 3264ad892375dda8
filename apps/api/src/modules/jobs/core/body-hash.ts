import { createHash } from "node:crypto";
import { isPlainObject } from "../../../common/fields.js";

/** A phone may add these to a resend, or correct them once it has seen the server's clock. */
const SENDER_TIMES = new Set(["savedAt", "takenAt", "signedAt", "startedAt", "updatedAt"]);

function inKeyOrder(_: string, value: unknown): unknown {
  if (!isPlainObject(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The same for two bodies that ask for the same change, however they are spaced or ordered. */
export function bodyHash(body: object): string {
  const fields = Object.entries(body).filter(([field]) => !SENDER_TIMES.has(field));
  return createHash("sha256")
    .update(JSON.stringify(Object.fromEntries(fields), inKeyOrder))
    .digest("base64url");
}
