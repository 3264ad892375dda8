import { companies, users, type UserRow } from "@concrete/database";
import { numberNamesakes, type ListedMember, type Member, type Page, type Patched } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { toMember } from "../../common/account-mappers.js";
import type { Caller } from "../../common/caller.js";
import { refuse } from "../../common/errors.js";
import { isId } from "../../common/fields.js";
import { readCursor, toPage } from "../../common/paging.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import {
  deleteEditNotices,
  endInvites,
  endResetCodes,
  endSignIns,
  isActiveManager,
} from "../auth/access-changes.js";
import type { MemberChangesDto, TeamQuery } from "./dto/team.dto.js";

/** Sorted here because the two database engines order text differently. */
function byName(a: UserRow, b: UserRow): number {
  return (
    a.name.localeCompare(b.name, "en") ||
    a.createdAt.getTime() - b.createdAt.getTime() ||
    a.id.localeCompare(b.id)
  );
}

@Injectable()
export class TeamService {
  constructor(private readonly database: DatabaseService) {}

  /** Deactivated members are listed too, because old jobs still name them. */
  async list(caller: Caller, { cursor, limit }: TeamQuery): Promise<Page<ListedMember>> {
    const [lastId] = readCursor(cursor, isId) ?? [];
    const team = await this.database.db.select().from(users).where(eq(users.companyId, caller.companyId));
    const names = numberNamesakes(team);
    team.sort(byName);
    return toPage(
      team.slice(team.findIndex(({ id }) => id === lastId) + 1),
      limit,
      ({ id }) => [id],
      (member) => ({ ...toMember(member, caller.role), distinctName: names.get(member.id) }),
    );
  }

  update(caller: Caller, memberId: string, changes: MemberChangesDto): Promise<Patched<Member>> {
    return this.database.transaction(async (tx) => {
      // One change to a team at a time, or two managers could each demote the other.
      await tx.select().from(companies).where(eq(companies.id, caller.companyId)).for("no key update");
      const team = await tx.select().from(users).where(eq(users.companyId, caller.companyId));
      const before =
        team.find(({ id }) => id === memberId) ?? refuse(404, "That person is not in your team.");
      const member = { ...before, ...changes };
      if (!team.some((each) => isActiveManager(each === before ? member : each))) {
        refuse(409, "The company needs at least one active manager. Make someone else a manager first.");
      }
      const { role, active } = member;
      await tx.update(users).set({ role, active }).where(eq(users.id, memberId));
      const stopsManaging = isActiveManager(before) && !isActiveManager(member);
      if (!active) await endSignIns(tx, memberId);
      if (!active || stopsManaging) await endResetCodes(tx, memberId);
      if (stopsManaging) await endInvites(tx, member);
      if (before.role === "manager" && role !== "manager") await deleteEditNotices(tx, memberId);
      return { ...toMember(member, caller.role), editedBy: null };
    });
  }
}
