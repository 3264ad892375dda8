import type { ListedMember, Member, Page } from "@concrete/domain";
import { useMemo } from "react";

import { TEAM_PATH } from "../api/team";
import { type LoadResult, useCachedData } from "./useCached";
import { useSession } from "./useSession";

export interface Team extends LoadResult<Page<Member>> {
  /** Deactivated members included. Those who share a name have their distinct one. */
  members: Member[];
  /** Marks a deactivated member. */
  nameOf: (userId: string) => string;
}

export function useTeam(): Team {
  const { user } = useSession();
  const team = useCachedData<Page<ListedMember>>(TEAM_PATH);
  const people = useMemo(() => {
    const members = (team.data?.items ?? []).map((member) => ({
      ...member,
      name: member.distinctName ?? member.name,
    }));
    const names = new Map(
      [user, ...members].map(({ id, name, active }) => [id, active ? name : `${name} (deactivated)`]),
    );
    return { members, nameOf: (userId: string) => names.get(userId) ?? "A team member" };
  }, [team.data, user]);
  return { ...team, ...people };
}
