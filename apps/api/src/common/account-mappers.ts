/** Account rows as the API sends them. Fields are named one by one, so that a hash can never slip out. */
import type { UserRow } from "@concrete/database";
import { toInstant, type Company, type Member, type Profile, type Role, type When } from "@concrete/domain";

export type StoredCompany = Omit<Company, "createdAt"> & { createdAt: When };

export function toCompany(row: StoredCompany): Company {
  const { id, name, timeZone, financialYearStartMonth, qaStages, workWeek, closedDays } = row;
  return {
    id,
    name,
    timeZone,
    financialYearStartMonth,
    qaStages,
    workWeek,
    closedDays,
    createdAt: toInstant(row.createdAt),
  };
}

export function toMember({ id, name, role, active, email }: UserRow, seenBy: Role): Member {
  return seenBy === "manager" ? { id, name, role, active, email } : { id, name, role, active };
}

export function toProfile(row: UserRow): Profile {
  const { id, name, role, active, email, companyId, defaultWastePct, pushToken } = row;
  return { id, name, role, active, email, companyId, defaultWastePct, pushToken };
}
