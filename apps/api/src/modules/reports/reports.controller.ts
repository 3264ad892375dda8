import type { Report, ReportJobsPage } from "@concrete/domain";
import { Controller, Get, Query, type StreamableFile } from "@nestjs/common";

import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { ReportJobsQuery, ReportQuery } from "./dto/report.dto.js";
import { ReportsService } from "./reports.service.js";

@Allow("manager")
@Controller("reports")
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get()
  report(@CurrentCaller() caller: Caller, @Query() query: ReportQuery): Promise<Report> {
    return this.reports.report(caller, query);
  }

  @Get("jobs")
  jobsBehind(@CurrentCaller() caller: Caller, @Query() query: ReportJobsQuery): Promise<ReportJobsPage> {
    return this.reports.jobsBehind(caller, query);
  }

  @Get("jobs.csv")
  jobsFile(@CurrentCaller() caller: Caller, @Query() query: ReportQuery): Promise<StreamableFile> {
    return this.reports.jobsFile(caller, query);
  }

  @Get("summary.csv")
  summaryFile(@CurrentCaller() caller: Caller, @Query() query: ReportQuery): Promise<StreamableFile> {
    return this.reports.summaryFile(caller, query);
  }
}
