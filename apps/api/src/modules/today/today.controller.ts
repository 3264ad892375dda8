import type { SiteDay } from "@concrete/domain";
import { Controller, Get, Query } from "@nestjs/common";

import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { TodayQuery } from "./dto/today.dto.js";
import { TodayService } from "./today.service.js";

@Allow("manager")
@Controller()
export class TodayController {
  constructor(private readonly days: TodayService) {}

  @Get("today")
  day(@CurrentCaller() caller: Caller, @Query() query: TodayQuery): Promise<SiteDay> {
    return this.days.read(caller, query.day);
  }
}
