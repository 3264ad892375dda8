import { jobs } from "@concrete/database";
import {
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
import { and, gt } from "drizzle-orm";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { csvDownload } from "../../common/csv-download.js";
import { type Columns, decimalCell, tableOf } from "../../common/table-cells.js";
import { selectJobs } from "../jobs/core/select-jobs.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { readDraftTotal } from "./drafts.js";
import { DAY_COLUMNS, isDated, onSchedule, SCHEDULE_ORDER } from "./planned-jobs.js";
import { onScheduleOrLate, readStaffing } from "./staffing.js";

const BOOKED_COLUMNS = [...DAY_COLUMNS, "assigneeIds", "priceCents", "needLitres", "unmeasured"] as const;
const readBookings = selectJobs(["status", ...BOOKED_COLUMNS]);
const readBookingSummaries = selectJobs([...SUMMARY_COLUMNS, ...BOOKED_COLUMNS]);

const FORECAST_FILE: Columns<ForecastWeek> = {
  "Week start": (week) => week.weekStart,
  Jobs: (week) => week.jobCount,
  "Quoted value": (week) => week.quotedValue,
  "Concrete m3": (week) => decimalCell(week.concreteM3),
  "Unmeasured jobs": (week) => week.unmeasuredCount,
  "Free days": (week) => week.freeDays,
};

@Injectable()
export class ForecastService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async forecast(caller: Caller, from: Day = this.clock.today(caller.company)): Promise<Forecast> {
    const { db } = this.database;
    const { companyId, company } = caller;
    const range = forecastRange(from);
    const today = this.clock.today(caller.company);
    const [rows, drafts, laterCount] = await Promise.all([
      readBookings(db, { where: onScheduleOrLate(companyId, LIVE_STATUSES, range, today) }),
      readDraftTotal(db, companyId),
      db.$count(jobs, and(onSchedule(companyId, OPEN_STATUSES), gt(jobs.lastDay, range.to))),
    ]);
    const liveJobs = rows.filter(isDated);
    const freeDays = await this.freeCrewDays(caller, range, liveJobs);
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
    const week = weekOf(day);
    const where = onScheduleOrLate(caller.companyId, LIVE_STATUSES, week, this.clock.today(caller.company));
    const liveJobs = await readBookingSummaries(this.database.db, { where, orderBy: SCHEDULE_ORDER });
    const dated = liveJobs.filter(isDated);
    const shares = shareOut(dated, caller.company)(week);
    const freeDays = await this.freeCrewDays(caller, week, dated);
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

  /** A day for each active member with the Crew role who is free on it. */
  private async freeCrewDays(caller: Caller, range: DayRange, liveJobs: Commitments["jobs"]): Promise<Day[]> {
    const staffing = await readStaffing(
      this.database.db,
      caller.company,
      range,
      this.clock.today(caller.company),
    );
    const freeDaysOf = freeDaysIn(range, { ...staffing, jobs: liveJobs });
    return staffing.roster.flatMap(({ id, role, active }) =>
      active && role === "crew" ? freeDaysOf(id) : [],
    );
  }
}
