import {
  type Attention,
  attentionItems,
  type Day,
  type DraftsPage,
  eachDay,
  forecastRange,
  instantAt,
  LIVE_STATUSES,
  OPEN_STATUSES,
  weekOf,
  type WeekView,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { readLeave } from "../calendar/read-leave.js";
import { activeIdsIn, readRoster } from "../jobs/core/roster.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { readDraftsPage } from "./drafts.js";
import type { DraftsQuery } from "./dto/schedule.dto.js";
import { onSchedule, readAwaitedConcrete, readLostDays, readPlannedJobs } from "./planned-jobs.js";
import { onScheduleOrLate, readStaffing } from "./staffing.js";
import { readReviewAttention } from "./review-attention.js";
import { weekView } from "./week-view.js";

@Injectable()
export class ScheduleService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async week({ companyId, company }: Caller, day?: Day): Promise<WeekView> {
    const { db } = this.database;
    const today = this.clock.today(company);
    const week = weekOf(day ?? today);
    const [liveJobs, staffing, lostDays] = await Promise.all([
      readPlannedJobs(db, onScheduleOrLate(companyId, LIVE_STATUSES, week, today)),
      readStaffing(db, company, week, today),
      readLostDays(db, companyId, eachDay(week.from, week.to)),
    ]);
    return { ...weekView(week, liveJobs, staffing), lostDays };
  }

  async attention({ companyId, company }: Caller): Promise<Attention> {
    const { db } = this.database;
    const zone = company.timeZone;
    const today = this.clock.today(company);
    const open = onSchedule(companyId, OPEN_STATUSES);
    const [openJobs, deliveries, roster, leave, toReview] = await Promise.all([
      readPlannedJobs(db, open),
      readAwaitedConcrete(db, open, new Date(instantAt(today, 0, zone))),
      readRoster(db, companyId),
      readLeave(db, companyId, forecastRange(today)),
      readReviewAttention(db, companyId, today),
    ]);
    const facts = { activeUserIds: activeIdsIn(roster), deliveries, leave, today, calendar: company };
    return { today, items: [...attentionItems(openJobs, facts), ...toReview] };
  }

  drafts(caller: Caller, query: DraftsQuery): Promise<DraftsPage> {
    return readDraftsPage(this.database.db, caller, query);
  }
}
