import {
  type AttentionUpdate,
  bucketOrder,
  attentionItems,
  type Day,
  type DraftsPage,
  forecastRange,
  instantAt,
  isWithin,
  LIVE_STATUSES,
  OPEN_STATUSES,
  weekOf,
  type WeekView,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { JsonQuery } from "../../common/json-query.js";
import { prepareQuery } from "../../common/prepared-query.js";
import { changedBuckets, type HeldBucketsQuery } from "../jobs/core/job-buckets.js";
import { activeIdsIn } from "../jobs/core/roster.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { readDraftsPage } from "./drafts.js";
import type { DraftsQuery } from "./dto/schedule.dto.js";
import { onSchedule, queryLostDays, queryPlannedJobs, queryAwaitedConcrete } from "./planned-jobs.js";
import { onScheduleOrLate, queryStaff } from "./staffing.js";
import { queryReviewAttention } from "./review-attention.js";
import { weekView } from "./week-view.js";

const readWeek = prepareQuery(["companyId", "today", "from", "to"], ({ companyId, today, ...week }) =>
  JsonQuery.all({
    liveJobs: queryPlannedJobs(onScheduleOrLate(companyId, LIVE_STATUSES, week, today)),
    staff: queryStaff(companyId, week),
    lostDays: queryLostDays(companyId, week),
  }),
);

@Injectable()
export class ScheduleService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async week({ companyId, company }: Caller, day?: Day): Promise<WeekView> {
    const today = this.clock.today(company);
    const week = weekOf(day ?? today);
    const { liveJobs, staff, lostDays } = await readWeek(this.database, { companyId, today, ...week });
    return {
      ...weekView(week, liveJobs, { today, calendar: company, ...staff }),
      lostDays: lostDays.filter((lost) => isWithin(lost.day, week)),
    };
  }

  async attention({ companyId, company }: Caller, query: HeldBucketsQuery): Promise<AttentionUpdate> {
    const zone = company.timeZone;
    const today = this.clock.today(company);
    const open = onSchedule(companyId, OPEN_STATUSES);
    const { openJobs, deliveries, staff, toReview } = await JsonQuery.all({
      openJobs: queryPlannedJobs(open),
      deliveries: queryAwaitedConcrete(open, new Date(instantAt(today, 0, zone))),
      staff: queryStaff(companyId, forecastRange(today)),
      toReview: queryReviewAttention(companyId, today),
    }).run(this.database.db);
    const { roster, leave } = staff;
    const facts = { activeUserIds: activeIdsIn(roster), deliveries, leave, today, calendar: company };
    const items = [...attentionItems(openJobs, facts), ...toReview];
    return { today, order: bucketOrder(items), ...changedBuckets(items, ({ jobId }) => jobId, query) };
  }

  drafts(caller: Caller, query: DraftsQuery): Promise<DraftsPage> {
    return readDraftsPage(this.database.db, caller, query);
  }
}
