import type { Invite, Member } from "@concrete/domain";

import { ask, write } from "./client";

export const TEAM_PATH = "/team";

export function createInvite(): Promise<Invite> {
  return ask({ method: "POST", path: "/invites", body: {} });
}

export function updateMember(id: string, changes: Partial<Pick<Member, "role" | "active">>): Promise<Member> {
  return write({ method: "PATCH", path: `${TEAM_PATH}/${id}`, body: { changes } });
}
