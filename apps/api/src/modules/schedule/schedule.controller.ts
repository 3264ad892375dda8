import type {
  AttentionUpdate,
  Availability,
  DraftsPage,
  Openings,
  PlanResult,
  WeekView,
} from "@concrete/domain";
import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";

import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { HeldBucketsQuery } from "../jobs/core/job-buckets.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { AvailabilityService } from "./availability.service.js";
import { PlanDto } from "./dto/plan.dto.js";
import { AvailabilityQuery, DraftsQuery, OpeningsQuery, WeekQuery } from "./dto/schedule.dto.js";
import { PlanService } from "./plan.service.js";
import { ScheduleService } from "./schedule.service.js";

@Allow("manager")
@Controller()
export class ScheduleController {
  constructor(
    private readonly schedule: ScheduleService,
    private readonly free: AvailabilityService,
    private readonly plans: PlanService,
  ) {}

  @Get("schedule")
  week(@CurrentCaller() caller: Caller, @Query() query: WeekQuery): Promise<WeekView> {
    return this.schedule.week(caller, query.week);
  }

  @Get("schedule/availability")
  availability(@CurrentCaller() caller: Caller, @Query() query: AvailabilityQuery): Promise<Availability> {
    return this.free.availability(caller, query);
  }

  @Get("schedule/openings")
  openings(@CurrentCaller() caller: Caller, @Query() query: OpeningsQuery): Promise<Openings> {
    return this.free.openings(caller, query);
  }

  @Get("schedule/drafts")
  drafts(@CurrentCaller() caller: Caller, @Query() query: DraftsQuery): Promise<DraftsPage> {
    return this.schedule.drafts(caller, query);
  }

  @Post("schedule/changes")
  @HttpCode(200)
  change(@CurrentWriteRequest() request: WriteRequest, @Body() body: PlanDto): Promise<PlanResult> {
    return this.plans.apply(request, body);
  }

  @Get("attention")
  attention(@CurrentCaller() caller: Caller, @Query() query: HeldBucketsQuery): Promise<AttentionUpdate> {
    return this.schedule.attention(caller, query);
  }
}
