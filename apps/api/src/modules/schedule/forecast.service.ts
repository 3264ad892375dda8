import { jobs } from "@concrete/database";
import {
  addDays,
  centsToMoney,
  type Commitments,
  type Day,
  type DayRange,
  type Forecast,
  forecastFrom,
  forecastRange,
  type ForecastWeek,
  forecastWeek,
  freeDaysIn,
  litresToM3,
  LIVE_STATUSES,
  OPEN_STATUSES,
  shareOut,
  weekOf,
  type WeekShares,
} from "@concrete/domain";
import { Injectable, type StreamableFile } from "@nestjs/common";
import { and, sql } from "drizzle-orm";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { csvDownload } from "../../common/csv-download.js";
import { JsonQuery } from "../../common/json-query.js";
import { prepareQuery } from "../../common/prepared-query.js";
import { queryRows } from "../../common/query-rows.js";
import { type Columns, decimalCell, tableOf } from "../../common/table-cells.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { queryDraftTotal } from "./drafts.js";
import { DAY_COLUMNS, endsFrom, isDated, onSchedule, SCHEDULE_ORDER } from "./planned-jobs.js";
import { onScheduleOrLate, queryStaff, type Staffing } from "./staffing.js";

const BOOKED_COLUMNS = [...DAY_COLUMNS, "assigneeIds", "priceCents", "needLitres", "unmeasured"] as const;
const queryBookings = queryRows(jobs, ["status", ...BOOKED_COLUMNS]);
const queryBookingSummaries = queryRows(jobs, [...SUMMARY_COLUMNS, ...BOOKED_COLUMNS]);

const readForecast = prepareQuery(
  ["companyId", "today", "from", "to", "dayAfter"],
  ({ companyId, today, dayAfter, ...range }) =>
    JsonQuery.all({
      rows: queryBookings({ where: onScheduleOrLate(companyId, LIVE_STATUSES, range, today) }),
      staff: queryStaff(companyId, range),
      drafts: queryDraftTotal(companyId),
      laterCount: JsonQuery.of<number>(
        sql`select count(*) from ${jobs} where ${and(onSchedule(companyId, OPEN_STATUSES), endsFrom(dayAfter))}`,
      ),
    }),
);

const FORECAST_FILE: Columns<ForecastWeek> = {
  "Week start": (week) => week.weekStart,
  Jobs: (week) => week.jobCount,
  "Quoted value": (week) => week.quotedValue,
  "Concrete m3": (week) => decimalCell(week.concreteM3),
  "Unmeasured jobs": (week) => week.unmeasuredCount,
  "Free days": (week) => week.freeDays,
};

/** A day for each active member with the Crew role who is free on it. */
function freeCrewDays(range: DayRange, commitments: Staffing & Commitments): Day[] {
  const freeDaysOf = freeDaysIn(range, commitments);
  return commitments.roster.flatMap(({ id, role, active }) =>
    active && role === "crew" ? freeDaysOf(id) : [],
  );
}

@Injectable()
export class ForecastService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async forecast(caller: Caller, from: Day = this.clock.today(caller.company)): Promise<Forecast> {
    const { companyId, company } = caller;
    const range = forecastRange(from);
    const today = this.clock.today(company);
    const asked = { companyId, today, dayAfter: addDays(range.to, 1), ...range };
    const { rows, staff, drafts, laterCount } = await readForecast(this.database, asked);
    const liveJobs = rows.filter(isDated);
    const freeDays = freeCrewDays(range, { jobs: liveJobs, today, calendar: company, ...staff });
    return {
      today,
      ...forecastFrom(from, liveJobs, company, freeDays),
      drafts,
      laterCount,
    };
  }

  async file(caller: Caller, from: Day = this.clock.today(caller.company)): Promise<StreamableFile> {
    const { weeks } = await this.forecast(caller, from);
    return csvDownload("forecast", forecastRange(from), tableOf(FORECAST_FILE, [weeks]));
  }

  async shares(caller: Caller, day: Day = this.clock.today(caller.company)): Promise<WeekShares> {
    const { companyId, company } = caller;
    const week = weekOf(day);
    const today = this.clock.today(company);
    const where = onScheduleOrLate(companyId, LIVE_STATUSES, week, today);
    const { rows, staff } = await JsonQuery.all({
      rows: queryBookingSummaries({ where, orderBy: SCHEDULE_ORDER }),
      staff: queryStaff(companyId, week),
    }).run(this.database.db);
    const liveJobs = rows.filter(isDated);
    const shares = shareOut(liveJobs, company)(week);
    const freeDays = freeCrewDays(week, { jobs: liveJobs, today, calendar: company, ...staff });
    return {
      week: forecastWeek(week.from, shares, freeDays.length),
      items: shares.map(({ job, daysInRange, daysInAll, cents, litres }) =>
        toJobSummary(job, {
          daysInWeek: daysInRange,
          daysInAll,
          quotedPrice: centsToMoney(job.priceCents),
          value: centsToMoney(cents),
          concreteM3: litresToM3(litres),
          unmeasured: job.unmeasured,
        }),
      ),
    };
  }
}
