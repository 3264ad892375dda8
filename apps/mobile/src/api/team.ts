import type { Invite, Member, ResetCode } from "@concrete/domain";

import { write } from "./client";

export const TEAM_PATH = "/team";
export const INVITES_PATH = "/invites";

export function createInvite(): Promise<Invite> {
  return write({ method: "POST", path: INVITES_PATH, body: {} });
}

export async function withdrawInvite(code: string): Promise<void> {
  await write({ method: "DELETE", path: `${INVITES_PATH}/${code}` });
}

export function issueResetCode(memberId: string): Promise<ResetCode> {
  return write({ method: "POST", path: `${TEAM_PATH}/${memberId}/reset-code`, body: {} });
}

export function updateMember(id: string, changes: Partial<Pick<Member, "role" | "active">>): Promise<Member> {
  return write({ method: "PATCH", path: `${TEAM_PATH}/${id}`, body: { changes } });
}
