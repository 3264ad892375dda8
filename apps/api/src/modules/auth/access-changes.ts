/** What ends when a member's password or standing changes. */
import { alerts, invites, resetCodes, signIns, type Tx, type UserRow, users } from "@concrete/database";
import { and, eq, isNull, or } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { refuse } from "../../common/errors.js";
import { onlyRow } from "../../common/only-row.js";

/** A withdrawn invite keeps its row, so that its holder is told to ask for another and a repeat succeeds. */
export const WITHDRAWN = { expiresAt: new Date(0) };

export function isActiveManager({ role, active }: UserRow): boolean {
  return active && role === "manager";
}

/** Blocks the caller's demotion until the commit, so that a code made meanwhile cannot outlive it. */
export async function requireStillManager(tx: Tx, { id }: Caller): Promise<void> {
  const caller = onlyRow(await tx.select().from(users).where(eq(users.id, id)).for("share"));
  if (!isActiveManager(caller)) refuse(403, "You are no longer a manager.");
}

export async function endSignIns(tx: Tx, userId: string): Promise<void> {
  await tx.update(users).set({ pushToken: null }).where(eq(users.id, userId));
  await tx.delete(signIns).where(eq(signIns.userId, userId));
}

/** Both the codes for this member, and those that they issued to others. */
export async function endResetCodes(tx: Tx, userId: string): Promise<void> {
  await tx.delete(resetCodes).where(or(eq(resetCodes.userId, userId), eq(resetCodes.createdBy, userId)));
}

/** An invite with no known maker may be this manager's, so it goes too. */
export async function endInvites(tx: Tx, { id, companyId }: UserRow): Promise<void> {
  const theirs = or(eq(invites.createdBy, id), isNull(invites.createdBy));
  await tx
    .update(invites)
    .set(WITHDRAWN)
    .where(and(eq(invites.companyId, companyId), theirs));
}

/** For a manager who is made crew, because a notice may quote a price or a draft. The other editor keeps theirs. */
export async function deleteEditNotices(tx: Tx, userId: string): Promise<void> {
  await tx.delete(alerts).where(and(eq(alerts.userId, userId), eq(alerts.isEditNotice, true)));
}

/** Whoever had the account before keeps no way back into it. */
export async function replacePassword(
  tx: Tx,
  userId: string,
  passwordHash: string,
  now: Date,
): Promise<void> {
  await tx.update(users).set({ passwordHash, passwordChangedAt: now }).where(eq(users.id, userId));
  await endSignIns(tx, userId);
  await endResetCodes(tx, userId);
}
