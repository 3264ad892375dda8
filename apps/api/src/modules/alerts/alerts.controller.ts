import type { Alert, AlertPage } from "@concrete/domain";
import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { IdParam } from "../../common/id-param.js";
import { PageQuery } from "../../common/paging.js";
import { AlertsService } from "./alerts.service.js";
import { ReadAlertsDto } from "./dto/read-alerts.dto.js";

@Controller("alerts")
@Allow("member")
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  list(@CurrentCaller() caller: Caller, @Query() query: PageQuery): Promise<AlertPage> {
    return this.alerts.list(caller, query);
  }

  @Post("read")
  @HttpCode(204)
  markReadThrough(@CurrentCaller() caller: Caller, @Body() dto: ReadAlertsDto): Promise<void> {
    return this.alerts.markReadThrough(caller, dto);
  }

  @Post(":id/read")
  @HttpCode(200)
  markRead(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Alert> {
    return this.alerts.markRead(caller, id);
  }
}
