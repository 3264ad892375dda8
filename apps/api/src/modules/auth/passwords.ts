import argon2 from "argon2";

const COST = { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 } as const;

/** Two keyboards may spell the same "é" with different code points. */
function canonical(password: string): string {
  return password.normalize("NFKC");
}

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(canonical(password), COST);
}

/** With no hash it does the same work, so that timing does not tell which emails have an account. */
export async function passwordMatches(hash: string | undefined, password: string): Promise<boolean> {
  if (hash !== undefined) return argon2.verify(hash, canonical(password));
  await hashPassword(password);
  return false;
}
