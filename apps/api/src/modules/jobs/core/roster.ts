import { type Queryable, type UserRow, users } from "@concrete/database";
import { numberNamesakes } from "@concrete/domain";
import { eq, sql } from "drizzle-orm";
import type { Caller } from "../../../common/caller.js";
import type { JsonQuery } from "../../../common/json-query.js";
import type { Bound } from "../../../common/prepared-query.js";
import { queryRows } from "../../../common/query-rows.js";

export type RosterEntry = Pick<UserRow, "id" | "name" | "role" | "active">;

const queryMembers = queryRows(users, ["id", "name", "role", "active", "createdAt"]);

/** Everyone in the company by name, the deactivated included. Those who share a name have their distinct one. */
export function queryRoster(companyId: Bound<string>): JsonQuery<RosterEntry[]> {
  return queryMembers({
    where: eq(users.companyId, companyId),
    orderBy: [sql`lower(${users.name})`, users.createdAt, users.id],
  }).map((members) => {
    const names = numberNamesakes(members);
    return members.map(({ id, name, role, active }) => ({ id, name: names.get(id) ?? name, role, active }));
  });
}

export function readRoster(db: Queryable, companyId: string): Promise<RosterEntry[]> {
  return queryRoster(companyId).run(db);
}

export function activeIdsIn(roster: readonly RosterEntry[]): Set<string> {
  return new Set(roster.filter(({ active }) => active).map(({ id }) => id));
}

/** The name to put in a message about what the caller did. */
export async function readMemberName(db: Queryable, caller: Caller): Promise<string> {
  return (await readRoster(db, caller.companyId)).find(({ id }) => id === caller.id)?.name ?? caller.name;
}
