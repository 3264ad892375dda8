import argon2 from "argon2";
import { KeyedQueue } from "./keyed-queue.js";

/** Over 32 MiB, so that glibc gives the block back. It would keep a smaller one for each thread that had hashed. */
const COST = { type: argon2.argon2id, memoryCost: 33 * 1024, timeCost: 2, parallelism: 1 } as const;

const queue = new KeyedQueue();

/** One hash at a time, so that a rush of sign-ins takes neither the memory nor the threads of other requests. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  return queue.run("hash", work);
}

/** Two keyboards may spell the same "é" with different code points. */
function canonical(password: string): string {
  return password.normalize("NFKC");
}

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => argon2.hash(canonical(password), COST));
}

/** With no hash it does the same work, so that timing does not tell which emails have an account. */
export async function passwordMatches(hash: string | undefined, password: string): Promise<boolean> {
  if (hash !== undefined) return inTurn(() => argon2.verify(hash, canonical(password)));
  await hashPassword(password);
  return false;
}
