import { type Db, users } from "@concrete/database";
import { readEmail } from "@concrete/domain";
import { eq } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { replacePassword } from "../modules/auth/access-changes.js";
import { hashPassword } from "../modules/auth/passwords.js";
import { OperatorError } from "./archive-format.js";

/** Returns a random new password, which keeps passwords out of shell history. Their sign-ins and codes end. */
export async function resetPassword(db: Db, typedEmail: string): Promise<string> {
  const email = readEmail(typedEmail);
  if (email.error !== undefined) throw new OperatorError(email.error);
  const password = randomBytes(8).toString("hex");
  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.email, email.value));
    if (!user) throw new OperatorError(`Nobody has the email ${email.value}.`);
    await replacePassword(tx, user.id, passwordHash, new Date());
  });
  return password;
}
