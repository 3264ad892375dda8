import { type Db, signIns, users } from "@concrete/database";
import { readEmail } from "@concrete/domain";
import { eq } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { hashPassword } from "../modules/auth/passwords.js";
import { OperatorError } from "./archive-format.js";

/** Answers with a random new password, which keeps passwords out of shell history. All their sign-ins end. */
export async function resetPassword(db: Db, typedEmail: string): Promise<string> {
  const email = readEmail(typedEmail);
  if (email.error !== undefined) throw new OperatorError(email.error);
  const password = randomBytes(8).toString("hex");
  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ passwordHash })
      .where(eq(users.email, email.value))
      .returning();
    if (!user) throw new OperatorError(`Nobody has the email ${email.value}.`);
    await tx.delete(signIns).where(eq(signIns.userId, user.id));
  });
  return password;
}
