import type { Member, Page } from "@concrete/domain";
import { useMemo } from "react";

import { TEAM_PATH } from "../api/team";
import { type Cached, useCached } from "./useCached";
import { useSession } from "./useSession";

export interface Team extends Cached<Page<Member>> {
  /** Deactivated members included. */
  members: Member[];
  nameOf: (userId: string) => string;
}

export function useTeam(): Team {
  const { user } = useSession();
  const team = useCached<Page<Member>>(TEAM_PATH);
  const people = useMemo(() => {
    const members = team.data?.items ?? [];
    const names = new Map([...members, user].map(({ id, name }) => [id, name]));
    return { members, nameOf: (userId: string) => names.get(userId) ?? "A team member" };
  }, [team.data, user]);
  return { ...team, ...people };
}
