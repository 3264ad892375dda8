import type { Attention, Availability, PlanResult, WeekView } from "@concrete/domain";
import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";

import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { PlanDto } from "./dto/plan.dto.js";
import { AvailabilityQuery, WeekQuery } from "./dto/schedule.dto.js";
import { PlanService } from "./plan.service.js";
import { ScheduleService } from "./schedule.service.js";

@Allow("manager")
@Controller()
export class ScheduleController {
  constructor(
    private readonly schedule: ScheduleService,
    private readonly plans: PlanService,
  ) {}

  @Get("schedule")
  week(@CurrentCaller() caller: Caller, @Query() query: WeekQuery): Promise<WeekView> {
    return this.schedule.week(caller, query.week);
  }

  @Get("schedule/availability")
  availability(@CurrentCaller() caller: Caller, @Query() query: AvailabilityQuery): Promise<Availability> {
    return this.schedule.availability(caller, query.jobId);
  }

  @Post("schedule/changes")
  @HttpCode(200)
  change(@CurrentWriteRequest() request: WriteRequest, @Body() body: PlanDto): Promise<PlanResult> {
    return this.plans.apply(request, body);
  }

  @Get("attention")
  attention(@CurrentCaller() caller: Caller): Promise<Attention> {
    return this.schedule.attention(caller);
  }
}
