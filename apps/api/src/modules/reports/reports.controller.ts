import type { Report, ReportJobsPage } from "@concrete/domain";
import { Controller, Get, Query, type StreamableFile } from "@nestjs/common";

import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { ReportJobsQuery, ReportQuery } from "./dto/report.dto.js";
import { ReportFilesService } from "./report-files.service.js";
import { ReportsService } from "./reports.service.js";

@Allow("manager")
@Controller("reports")
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly files: ReportFilesService,
  ) {}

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
    return this.files.csv(caller, "jobs", query);
  }

  @Get("summary.csv")
  summaryFile(@CurrentCaller() caller: Caller, @Query() query: ReportQuery): Promise<StreamableFile> {
    return this.files.csv(caller, "summary", query);
  }

  @Get("quantities.csv")
  quantitiesFile(@CurrentCaller() caller: Caller, @Query() query: ReportQuery): Promise<StreamableFile> {
    return this.files.csv(caller, "quantities", query);
  }

  @Get("workbook.xlsx")
  workbook(@CurrentCaller() caller: Caller, @Query() query: ReportQuery): Promise<StreamableFile> {
    return this.files.workbook(caller, query);
  }
}
