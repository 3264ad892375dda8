import { Controller, Get, Query, type StreamableFile } from "@nestjs/common";

import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { DisconnectSignal } from "../../common/disconnect-signal.js";
import { IdParam } from "../../common/id-param.js";
import { PackQuery, RecordQuery } from "./dto/record.dto.js";
import { RecordsService } from "./records.service.js";

@Allow("manager")
@Controller()
export class RecordsController {
  constructor(private readonly records: RecordsService) {}

  @Get("jobs/:id/record.pdf")
  jobRecord(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query() query: RecordQuery,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<StreamableFile> {
    return this.records.jobRecord(caller, id, query, signal);
  }

  @Get("reports/records.pdf")
  clientPack(
    @CurrentCaller() caller: Caller,
    @Query() query: PackQuery,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<StreamableFile> {
    return this.records.clientPack(caller, query, signal);
  }
}
