import { periodsOf, type ReportFilter } from "@concrete/domain";
import { Injectable, type StreamableFile } from "@nestjs/common";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { csvDownload } from "../../common/csv-download.js";
import { type Table, tableOf } from "../../common/table-cells.js";
import { workbookDownload } from "../../common/workbook-download.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { readRoster } from "../jobs/core/roster.js";
import type { ReportQuery } from "./dto/report.dto.js";
import { jobPages, readJobLines } from "./job-lines.js";
import { measurementLinePages } from "./measurement-lines.js";
import { jobsFileColumns, QUANTITIES_FILE, SUMMARY_FILE } from "./report-files.js";
import { readFilter } from "./report-filter.js";
import { periodTotals, readGroups } from "./report-sums.js";

type TableName = "jobs" | "summary" | "quantities";

@Injectable()
export class ReportFilesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async csv(caller: Caller, name: TableName, query: ReportQuery): Promise<StreamableFile> {
    const filter = this.filterOf(caller, query);
    return csvDownload(name, filter, await this.table(caller, name, filter));
  }

  async workbook(caller: Caller, query: ReportQuery): Promise<StreamableFile> {
    const filter = this.filterOf(caller, query);
    return workbookDownload("workbook", filter, {
      Jobs: await this.table(caller, "jobs", filter),
      Summary: await this.table(caller, "summary", filter),
      Quantities: await this.table(caller, "quantities", filter),
    });
  }

  private async table({ company }: Caller, name: TableName, filter: Required<ReportFilter>): Promise<Table> {
    const { db } = this.database;
    switch (name) {
      case "jobs": {
        const columns = jobsFileColumns(company, await readRoster(db, company.id));
        return tableOf(columns, jobPages(db, company, filter, readJobLines));
      }
      case "summary": {
        const periods = periodsOf(filter, filter.groupBy);
        return tableOf(SUMMARY_FILE, [periodTotals(await readGroups(db, company, filter, periods), periods)]);
      }
      case "quantities":
        return tableOf(QUANTITIES_FILE, measurementLinePages(db, company, filter));
    }
  }

  private filterOf({ company }: Caller, query: ReportQuery): Required<ReportFilter> {
    return readFilter(query, this.clock.today(company));
  }
}
