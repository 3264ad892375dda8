import {
  centsToMoney,
  type Day,
  dayOf,
  type DaySpan,
  type Forecast,
  forecastFrom,
  forecastRange,
  type ForecastWeek,
  forecastWeek,
  litresToM3,
  LIVE_STATUSES,
  shareOut,
  weekOf,
  type WeekShares,
} from "@concrete/domain";
import { Injectable, type StreamableFile } from "@nestjs/common";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { csvDownload } from "../../common/csv-download.js";
import { type Columns, decimalCell, tableOf } from "../../common/table-cells.js";
import { selectJobs } from "../jobs/core/select-jobs.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { onSchedule, SCHEDULE_ORDER } from "./planned-jobs.js";

const BOOKED_COLUMNS = ["firstDay", "lastDay", "priceCents", "needLitres", "unmeasured"] as const;
const readBookings = selectJobs(["status", ...BOOKED_COLUMNS]);
const readBookingSummaries = selectJobs([...SUMMARY_COLUMNS, ...BOOKED_COLUMNS]);

function isDated<Row extends Record<keyof DaySpan, Day | null>>(row: Row): row is Row & DaySpan {
  return row.firstDay !== null && row.lastDay !== null;
}

const FORECAST_FILE: Columns<ForecastWeek> = {
  "Week start": (week) => week.weekStart,
  Jobs: (week) => week.jobCount,
  "Quoted value": (week) => week.quotedValue,
  "Concrete m3": (week) => decimalCell(week.concreteM3),
  "Unmeasured jobs": (week) => week.unmeasuredCount,
};

@Injectable()
export class ForecastService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async forecast(caller: Caller, from: Day = this.today(caller)): Promise<Forecast> {
    const where = onSchedule(caller.companyId, LIVE_STATUSES, forecastRange(from));
    const liveJobs = await readBookings(this.database.db, { where });
    return { today: this.today(caller), ...forecastFrom(from, liveJobs.filter(isDated)) };
  }

  async file(caller: Caller, from: Day = this.today(caller)): Promise<StreamableFile> {
    const { weeks } = await this.forecast(caller, from);
    return csvDownload("forecast", forecastRange(from), tableOf(FORECAST_FILE, [weeks]));
  }

  async shares(caller: Caller, day: Day = this.today(caller)): Promise<WeekShares> {
    const week = weekOf(day);
    const where = onSchedule(caller.companyId, LIVE_STATUSES, week);
    const liveJobs = await readBookingSummaries(this.database.db, { where, orderBy: SCHEDULE_ORDER });
    const shares = shareOut(liveJobs.filter(isDated))(week);
    return {
      week: forecastWeek(week.from, shares),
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

  private today(caller: Caller): Day {
    return dayOf(this.clock.now(), caller.company.timeZone);
  }
}
