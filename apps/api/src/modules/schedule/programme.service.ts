import { jobs } from "@concrete/database";
import { forecastRange, jobRef, nameKey, OPEN_STATUSES, workingDayNumbers } from "@concrete/domain";
import { Injectable, type StreamableFile } from "@nestjs/common";
import { and, eq } from "drizzle-orm";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { csvDownload } from "../../common/csv-download.js";
import { type Columns, dayCell, tableOf } from "../../common/table-cells.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { SUMMARY_COLUMNS } from "../jobs/core/mappers.js";
import { selectJobs } from "../jobs/core/select-jobs.js";
import type { ProgrammeQuery } from "./dto/schedule.dto.js";
import { DAY_COLUMNS, isDated, onSchedule, SCHEDULE_ORDER } from "./planned-jobs.js";

/** The file goes to clients, so no price is even read. */
const readJobs = selectJobs([...SUMMARY_COLUMNS, ...DAY_COLUMNS]);

@Injectable()
export class ProgrammeService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async file({ company }: Caller, { from, client }: ProgrammeQuery): Promise<StreamableFile> {
    const range = forecastRange(from ?? this.clock.today(company));
    const where = and(
      onSchedule(company.id, OPEN_STATUSES, range),
      client ? eq(jobs.clientKey, nameKey(client)) : undefined,
    );
    const listed = (await readJobs(this.database.db, { where, orderBy: SCHEDULE_ORDER }))
      .filter(isDated)
      .filter((job) => workingDayNumbers(job, company, range).length > 0);
    const columns: Columns<(typeof listed)[number]> = {
      Ref: (job) => jobRef(job.number),
      Client: (job) => job.client,
      "Client ref": (job) => job.clientRef,
      "Job type": (job) => job.jobType,
      Address: (job) => job.address,
      Suburb: (job) => job.suburb,
      "Start date": (job) => dayCell(job.firstDay),
      "End date": (job) => dayCell(job.lastDay),
      "Working days": (job) => workingDayNumbers(job, company).length,
      Status: (job) => job.status,
    };
    return csvDownload("programme", range, tableOf(columns, [listed]));
  }
}
