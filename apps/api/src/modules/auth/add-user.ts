import { users, type Tx, type UserRow } from "@concrete/database";
import { refuseField } from "../../common/errors.js";

type NewUser = Pick<UserRow, "companyId" | "name" | "email" | "passwordHash" | "role" | "createdAt">;

export async function addUser(tx: Tx, user: NewUser): Promise<UserRow> {
  const [added] = await tx
    .insert(users)
    .values({ ...user, email: user.email.toLowerCase() })
    .onConflictDoNothing({ target: users.email })
    .returning();
  return added ?? refuseField(409, "email", "That email already has an account. Sign in instead.");
}
