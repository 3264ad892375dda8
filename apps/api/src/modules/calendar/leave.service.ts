import { leave, users } from "@concrete/database";
import {
  type BookedLeave,
  crewOnLeave,
  type Leave,
  type LeaveFields,
  leaveProblems,
  LIMITS,
  OPEN_STATUSES,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuse, refuseField, requireValid } from "../../common/errors.js";
import { onlyRow } from "../../common/only-row.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { onSchedule, readPlannedJobs } from "../schedule/planned-jobs.js";
import { LEAVE_COLUMNS, readLeave } from "./read-leave.js";

@Injectable()
export class LeaveService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async list({ companyId, company }: Caller): Promise<{ items: Leave[] }> {
    const fromToday = { from: this.clock.today(company), to: LIMITS.lastDay };
    return { items: await readLeave(this.database.db, companyId, fromToday) };
  }

  /** The same leave booked twice is one record. */
  async add({ companyId, company }: Caller, { userId, from, to }: LeaveFields): Promise<BookedLeave> {
    requireValid(leaveProblems({ from, to }));
    const booked = await this.database.transaction(async (tx) => {
      const isMember =
        (await tx.$count(users, and(eq(users.id, userId), eq(users.companyId, companyId)))) > 0;
      if (!isMember) refuseField(404, "userId", "That person is not in your team.");
      const rows = await tx
        .insert(leave)
        .values({ companyId, userId, from, to })
        .onConflictDoUpdate({ target: [leave.userId, leave.from, leave.to], set: { to } })
        .returning(LEAVE_COLUMNS);
      return onlyRow(rows);
    });
    const openJobs = await readPlannedJobs(this.database.db, onSchedule(companyId, OPEN_STATUSES, booked));
    const missed = openJobs.filter((job) => crewOnLeave(job, [booked], company, booked).length > 0);
    return { ...booked, jobRefs: missed.map(({ ref }) => ref) };
  }

  async remove({ companyId }: Caller, id: string): Promise<void> {
    const removed = await this.database.transaction((tx) =>
      tx
        .delete(leave)
        .where(and(eq(leave.id, id), eq(leave.companyId, companyId)))
        .returning(),
    );
    if (removed.length === 0) refuse(404, "That leave was not found. Someone may have deleted it.");
  }
}
