import { jobs } from "@concrete/database";
import {
  centsToMoney,
  type Day,
  dayOf,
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
import { sql } from "drizzle-orm";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { type CsvColumns, csvDownload, csvVolume } from "../../common/csv-download.js";
import { LABEL_COLUMNS, toJobLabel } from "../../common/view-reads.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { onSchedule, SCHEDULE_ORDER } from "./planned-jobs.js";

/** The days are never null on a job that was chosen by its days. */
const BOOKED_COLUMNS = {
  status: jobs.status,
  firstDay: sql<Day>`${jobs.firstDay}::text`,
  lastDay: sql<Day>`${jobs.lastDay}::text`,
  priceCents: jobs.priceCents,
  needLitres: jobs.needLitres,
  unmeasured: jobs.unmeasured,
};

const FORECAST_FILE: CsvColumns<ForecastWeek> = {
  "Week start": (week) => week.weekStart,
  Jobs: (week) => week.jobCount,
  "Quoted value": (week) => week.quotedValue,
  "Concrete m3": (week) => csvVolume(week.concreteM3),
  "Unmeasured jobs": (week) => week.unmeasuredCount,
};

@Injectable()
export class ForecastService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async forecast(caller: Caller, from: Day = this.today(caller)): Promise<Forecast> {
    const liveJobs = await this.database.db
      .select(BOOKED_COLUMNS)
      .from(jobs)
      .where(onSchedule(caller.companyId, LIVE_STATUSES, forecastRange(from)));
    return { today: this.today(caller), ...forecastFrom(from, liveJobs) };
  }

  async file(caller: Caller, from: Day = this.today(caller)): Promise<StreamableFile> {
    const { weeks } = await this.forecast(caller, from);
    return csvDownload("forecast", forecastRange(from), FORECAST_FILE, [weeks]);
  }

  async shares(caller: Caller, day: Day = this.today(caller)): Promise<WeekShares> {
    const week = weekOf(day);
    const liveJobs = await this.database.db
      .select({ ...LABEL_COLUMNS, ...BOOKED_COLUMNS })
      .from(jobs)
      .where(onSchedule(caller.companyId, LIVE_STATUSES, week))
      .orderBy(...SCHEDULE_ORDER);
    const shares = shareOut(liveJobs)(week);
    return {
      week: forecastWeek(week.from, shares),
      items: shares.map(({ job, daysInRange, daysInAll, cents, litres }) => ({
        ...toJobLabel(job),
        daysInWeek: daysInRange,
        daysInAll,
        quotedPrice: centsToMoney(job.priceCents),
        value: centsToMoney(cents),
        concreteM3: litresToM3(litres),
        unmeasured: job.unmeasured,
      })),
    };
  }

  private today(caller: Caller): Day {
    return dayOf(this.clock.now(), caller.company.timeZone);
  }
}
