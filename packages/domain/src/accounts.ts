/** The codes that let someone in, and the names that members are shown by. */
import type { CompanySettings, Instant, Invite, Member } from "./records.js";
import { nameKey } from "./text/search.js";
import { bareCode, INVITE_CODE_LENGTH, type Reading } from "./text/typed-input.js";
import type { QaStage } from "./vocabulary.js";

/** A manager issues a reset code to a colleague, and keeps a recovery code for themselves. */
export const RESET_CODE_KINDS = ["reset", "recovery"] as const;
export type ResetCodeKind = (typeof RESET_CODE_KINDS)[number];

/** A recovery code never expires, so it is longer. */
export const RESET_CODE_LENGTHS: Record<ResetCodeKind, number> = { reset: INVITE_CODE_LENGTH, recovery: 16 };

export interface ResetCode {
  code: string;
  expiresAt: Instant;
}

export interface RecoveryCode {
  code: string;
}

export interface RecoveryCodeStatus {
  /** Null when the manager has no code. */
  createdAt: Instant | null;
}

export interface LiveInvite extends Invite {
  /** Null for an invite from before makers were recorded. */
  createdBy: string | null;
}

export interface ListedMember extends Member {
  /** The name with a number after it. Sent only when another member has the same name. */
  distinctName?: string;
}

/** Adding and removing leave the other stages as the server has them, whatever the sender last saw. */
export interface CompanyChanges extends Partial<CompanySettings> {
  addQaStages?: QaStage[];
  removeQaStages?: QaStage[];
}

/** In groups of four, for reading aloud. */
export function showCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, "$&-");
}

export function readResetCode(typed: string): Reading<{ code: string; kind: ResetCodeKind }> {
  const code = bareCode(typed);
  const kind = RESET_CODE_KINDS.find((each) => RESET_CODE_LENGTHS[each] === code.length);
  const { reset, recovery } = RESET_CODE_LENGTHS;
  return kind
    ? { value: { code, kind } }
    : { error: `A reset code has ${reset} letters and digits, and a recovery code has ${recovery}.` };
}

/**
 * New names, by id, for members who share one: "Sam Lee (1)" and "Sam Lee (2)", in the order that they joined.
 * Give the whole company, the deactivated included, so that a number stays with its person.
 */
export function numberNamesakes(
  members: readonly { id: string; name: string; createdAt: Date }[],
): Map<string, string> {
  const nameCounts = new Map<string, number>();
  for (const { name } of members) nameCounts.set(nameKey(name), (nameCounts.get(nameKey(name)) ?? 0) + 1);
  const namesakes = members
    .filter(({ name }) => nameCounts.get(nameKey(name)) !== 1)
    .sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime() || a.id.localeCompare(b.id));
  const taken = new Set(nameCounts.keys());
  const names = new Map<string, string>();
  for (const { id, name } of namesakes) {
    let number = 1;
    while (taken.has(nameKey(`${name} (${number})`))) number += 1;
    taken.add(nameKey(`${name} (${number})`));
    names.set(id, `${name} (${number})`);
  }
  return names;
}
