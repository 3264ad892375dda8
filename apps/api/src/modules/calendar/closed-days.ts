/** Closed days are kept in the company's row, so every request has its calendar, and one lock guards it. */
import { randomUUID } from "node:crypto";
import { companies, type Tx } from "@concrete/database";
import {
  type ClosedDays,
  type ClosedDaysFields,
  closedDaysProblems,
  LIMITS,
  showCount,
} from "@concrete/domain";
import { eq } from "drizzle-orm";
import { refuse, requireValid } from "../../common/errors.js";

export function isSameDays(a: ClosedDaysFields, b: ClosedDaysFields): boolean {
  return a.from === b.from && a.to === b.to;
}

/** Earliest first. Days that are already on record as the same range keep their record, so a repeat adds nothing. */
export function withClosedDays(
  known: readonly ClosedDays[],
  added: readonly ClosedDaysFields[],
): ClosedDays[] {
  const all = [...known];
  for (const fields of added) {
    requireValid(closedDaysProblems(fields));
    const { from, to, name } = fields;
    if (!all.some((closed) => isSameDays(closed, fields))) all.push({ id: randomUUID(), from, to, name });
    if (all.length > LIMITS.closures) {
      refuse(
        400,
        `The calendar holds at most ${showCount(LIMITS.closures, "closure")}. Delete some old ones.`,
      );
    }
  }
  return all.sort((a, b) => a.from.localeCompare(b.from));
}

/** Call it with the company's row locked. */
export async function saveClosedDays(tx: Tx, companyId: string, closedDays: ClosedDays[]): Promise<void> {
  await tx.update(companies).set({ closedDays }).where(eq(companies.id, companyId));
}
