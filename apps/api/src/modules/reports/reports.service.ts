import { jobs } from "@concrete/database";
import { periodsOf, previousRange, type Report, type ReportJobsPage } from "@concrete/domain";
import { Injectable } from "@nestjs/common";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { requireValid } from "../../common/errors.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { ReportJobsQuery, ReportQuery } from "./dto/report.dto.js";
import { matchingJobs, readFilter, readRange } from "./report-filter.js";
import { readReportJobs } from "./report-jobs.js";
import {
  listSum,
  overrunTotals,
  periodTotals,
  qaCoverage,
  readGroups,
  readStatusGroups,
  statusTotals,
  totalsOf,
  unmeasuredTotal,
} from "./report-sums.js";
import { readUnderWay, underWayFilter } from "./under-way.js";

const LARGEST_OVERRUNS = 3;

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async report(caller: Caller, query: ReportQuery): Promise<Report> {
    const { db } = this.database;
    const today = this.clock.today(caller.company);
    const filter = readFilter(query, today);
    const periods = periodsOf(filter, filter.groupBy);
    const previous = previousRange(filter);
    const [groups, groupsBefore, fixable, largest, underWay] = await Promise.all([
      readGroups(db, caller.company, filter, periods),
      readStatusGroups(db, caller.company, { ...filter, ...previous }),
      db.$count(jobs, matchingJobs(caller.company, { ...filter, qa: "fixable" })),
      readReportJobs(db, caller.company, { ...filter, overrun: true }, { limit: LARGEST_OVERRUNS }),
      readUnderWay(db, caller.company, underWayFilter(filter, today)),
    ]);
    return {
      today,
      from: filter.from,
      to: filter.to,
      groupBy: filter.groupBy,
      totals: totalsOf(groups),
      previous: { ...previous, ...totalsOf(groupsBefore) },
      byStatus: statusTotals(groups),
      periods: periodTotals(groups, periods),
      qa: { ...qaCoverage(groups, caller.company.qaStages), fixable },
      overruns: { ...overrunTotals(groups), largest: largest.items },
      unmeasuredCount: unmeasuredTotal(groups),
      underWay: underWay.total,
    };
  }

  async jobsBehind(caller: Caller, query: ReportJobsQuery): Promise<ReportJobsPage> {
    const { db } = this.database;
    if (query.photo && !query.stage)
      requireValid([{ field: "stage", message: "Say which stage's photo to look for." }]);
    const today = this.clock.today(caller.company);
    const asked = { ...query, ...readRange(query, today) };
    const filter = query.underWay ? underWayFilter(asked, today) : asked;
    const [page, sums] = await Promise.all([
      readReportJobs(db, caller.company, filter, query),
      readStatusGroups(db, caller.company, filter),
    ]);
    if (!filter.underWay) return { ...page, sum: listSum(sums) };
    const { total, shares } = await readUnderWay(db, caller.company, filter);
    return {
      items: page.items.map((job) => ({ ...job, worked: shares.get(job.id) })),
      nextCursor: page.nextCursor,
      sum: { ...listSum(sums), workedValue: total.workedValue },
    };
  }
}
