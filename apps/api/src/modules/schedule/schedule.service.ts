import { jobs } from "@concrete/database";
import {
  type Attention,
  attentionItems,
  type Availability,
  type Day,
  dayOf,
  instantAt,
  LIVE_STATUSES,
  OPEN_STATUSES,
  overlapDays,
  type PlannedJob,
  weekOf,
  type WeekView,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuse } from "../../common/errors.js";
import { readRoster } from "../jobs/core/roster.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { onSchedule, readAwaitedConcrete, readPlannedJobs } from "./planned-jobs.js";
import { weekView } from "./week-view.js";

@Injectable()
export class ScheduleService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async week({ companyId, company }: Caller, day?: Day): Promise<WeekView> {
    const { db } = this.database;
    const today = dayOf(this.clock.now(), company.timeZone);
    const week = weekOf(day ?? today);
    const [liveJobs, roster] = await Promise.all([
      readPlannedJobs(db, onSchedule(companyId, LIVE_STATUSES, week)),
      readRoster(db, companyId),
    ]);
    return { today, ...weekView(week, liveJobs, roster) };
  }

  async attention({ companyId, company }: Caller): Promise<Attention> {
    const { db } = this.database;
    const zone = company.timeZone;
    const today = dayOf(this.clock.now(), zone);
    const open = onSchedule(companyId, OPEN_STATUSES);
    const [openJobs, deliveries, roster] = await Promise.all([
      readPlannedJobs(db, open),
      readAwaitedConcrete(db, open, new Date(instantAt(today, 0, zone))),
      readRoster(db, companyId),
    ]);
    const activeUserIds = new Set(roster.filter((member) => member.active).map((member) => member.id));
    return { today, items: attentionItems(openJobs, { activeUserIds, deliveries, today, zone }) };
  }

  async availability({ companyId }: Caller, jobId: string): Promise<Availability> {
    const [overlapping, roster] = await Promise.all([
      this.openJobsDuring(companyId, jobId),
      readRoster(this.database.db, companyId),
    ]);
    const items = roster
      .filter((member) => member.active)
      .map(({ id: userId, name }) => ({
        userId,
        name,
        busyRefs: overlapping.filter((job) => job.assigneeIds.includes(userId)).map((job) => job.ref),
      }));
    return { items };
  }

  private async openJobsDuring(companyId: string, jobId: string): Promise<PlannedJob[]> {
    const { db } = this.database;
    const thisJob = and(eq(jobs.companyId, companyId), eq(jobs.id, jobId));
    const [job] = await readPlannedJobs(db, thisJob);
    if (!job) return (await db.$count(jobs, thisJob)) > 0 ? [] : refuse(404, "That job was not found.");
    const nearby = await readPlannedJobs(
      db,
      onSchedule(companyId, OPEN_STATUSES, { from: job.firstDay, to: job.lastDay }),
    );
    return nearby.filter((other) => other.id !== jobId && overlapDays(job, other).length > 0);
  }
}
