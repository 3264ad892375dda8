import { jobs } from "@concrete/database";
import {
  type Day,
  dayOf,
  defaultGrouping,
  periodsOf,
  previousRange,
  type Report,
  type ReportFilter,
  type ReportJobsPage,
} from "@concrete/domain";
import { Injectable, type StreamableFile } from "@nestjs/common";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { csvDownload } from "../../common/csv-download.js";
import { requireValid } from "../../common/errors.js";
import { readRoster } from "../jobs/core/roster.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { ReportJobsQuery, ReportQuery } from "./dto/report.dto.js";
import { jobLinePages } from "./job-lines.js";
import { jobsFileColumns, SUMMARY_FILE } from "./report-files.js";
import { matchingJobs, readRange } from "./report-filter.js";
import { readReportJobs } from "./report-jobs.js";
import {
  listSum,
  overrunTotals,
  periodTotals,
  qaCoverage,
  readGroups,
  statusTotals,
  SUM_COLUMNS,
  totalsOf,
  unmeasuredTotal,
} from "./report-sums.js";

const LARGEST_OVERRUNS = 3;

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async report(caller: Caller, query: ReportQuery): Promise<Report> {
    const { db } = this.database;
    const filter = this.filterOf(caller, query);
    const periods = periodsOf(filter, filter.groupBy);
    const previous = previousRange(filter);
    const [bothRanges, fixable, largest] = await Promise.all([
      readGroups(db, caller.company, { ...filter, from: previous.from }, periods),
      db.$count(jobs, matchingJobs(caller.company, { ...filter, qa: "fixable" })),
      readReportJobs(db, caller.company, { ...filter, overrun: true }, { limit: LARGEST_OVERRUNS }),
    ]);
    const groups = bothRanges.filter((group) => group.period >= 0);
    return {
      today: this.today(caller),
      from: filter.from,
      to: filter.to,
      groupBy: filter.groupBy,
      totals: totalsOf(groups),
      previous: { ...previous, ...totalsOf(bothRanges.filter((group) => group.period < 0)) },
      byStatus: statusTotals(groups),
      periods: periodTotals(groups, periods),
      qa: { ...qaCoverage(groups, caller.company.qaStages), fixable },
      overruns: { ...overrunTotals(groups), largest: largest.items },
      unmeasuredCount: unmeasuredTotal(groups),
    };
  }

  async jobsBehind(caller: Caller, query: ReportJobsQuery): Promise<ReportJobsPage> {
    const { db } = this.database;
    if (query.photo && !query.stage)
      requireValid([{ field: "stage", message: "Say which stage's photo to look for." }]);
    const filter = { ...query, ...readRange(query, this.today(caller)) };
    const [page, sums] = await Promise.all([
      readReportJobs(db, caller.company, filter, query),
      db
        .select({ status: jobs.status, ...SUM_COLUMNS })
        .from(jobs)
        .where(matchingJobs(caller.company, filter))
        .groupBy(jobs.status),
    ]);
    return { ...page, sum: listSum(sums) };
  }

  async jobsFile(caller: Caller, query: ReportQuery): Promise<StreamableFile> {
    const { db } = this.database;
    const filter = this.filterOf(caller, query);
    const columns = jobsFileColumns(caller.company, await readRoster(db, caller.companyId));
    return csvDownload("jobs", filter, columns, jobLinePages(db, caller.company, filter));
  }

  async summaryFile(caller: Caller, query: ReportQuery): Promise<StreamableFile> {
    const filter = this.filterOf(caller, query);
    const periods = periodsOf(filter, filter.groupBy);
    const groups = await readGroups(this.database.db, caller.company, filter, periods);
    return csvDownload("summary", filter, SUMMARY_FILE, [periodTotals(groups, periods)]);
  }

  private filterOf(caller: Caller, query: ReportQuery): Required<ReportFilter> {
    const range = readRange(query, this.today(caller));
    return { ...range, client: query.client ?? "", groupBy: query.groupBy ?? defaultGrouping(range) };
  }

  private today(caller: Caller): Day {
    return dayOf(this.clock.now(), caller.company.timeZone);
  }
}
