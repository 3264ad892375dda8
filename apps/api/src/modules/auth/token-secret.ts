import { serverSecrets } from "@concrete/database";
import { eq } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { onlyRow } from "../../common/only-row.js";
import type { DatabaseService } from "../../infra/database/database.service.js";

const NAME = "token-signing";

export const TOKEN_ALGORITHM = "HS256";

/** Made at the first start and kept in the database, so that every server on it agrees. */
export async function loadTokenSecret({ db }: DatabaseService): Promise<string> {
  const read = (): Promise<{ value: string }[]> =>
    db.select().from(serverSecrets).where(eq(serverSecrets.name, NAME));
  // Read first, because a server must start on a database that cannot be written to.
  const [stored] = await read();
  if (stored) return stored.value;
  await db
    .insert(serverSecrets)
    .values({ name: NAME, value: randomBytes(48).toString("base64url") })
    .onConflictDoNothing();
  return onlyRow(await read()).value;
}
