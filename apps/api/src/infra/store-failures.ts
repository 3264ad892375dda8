import { causeChain, DiskFull, isReadOnly } from "@concrete/database";

/** What to tell a caller when a store responds but takes no writes. Null for any other failure. */
export function describeRefusedWrite(error: unknown): string | null {
  if (causeChain(error).some((cause) => cause instanceof DiskFull)) {
    return "The server cannot save photos, because its disk is full.";
  }
  return isReadOnly(error)
    ? "The server cannot save changes, because its disk is full or its database is read-only."
    : null;
}
