import type { Forecast, WeekShares } from "@concrete/domain";
import { Controller, Get, Query, type StreamableFile } from "@nestjs/common";

import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { ForecastQuery, ProgrammeQuery, WeekQuery } from "./dto/schedule.dto.js";
import { ForecastService } from "./forecast.service.js";
import { ProgrammeService } from "./programme.service.js";

@Allow("manager")
@Controller()
export class ForecastController {
  constructor(
    private readonly forecasts: ForecastService,
    private readonly programmes: ProgrammeService,
  ) {}

  @Get("forecast")
  forecast(@CurrentCaller() caller: Caller, @Query() query: ForecastQuery): Promise<Forecast> {
    return this.forecasts.forecast(caller, query.from);
  }

  @Get("forecast.csv")
  file(@CurrentCaller() caller: Caller, @Query() query: ForecastQuery): Promise<StreamableFile> {
    return this.forecasts.file(caller, query.from);
  }

  @Get("programme.csv")
  programme(@CurrentCaller() caller: Caller, @Query() query: ProgrammeQuery): Promise<StreamableFile> {
    return this.programmes.file(caller, query);
  }

  @Get("forecast/jobs")
  shares(@CurrentCaller() caller: Caller, @Query() query: WeekQuery): Promise<WeekShares> {
    return this.forecasts.shares(caller, query.week);
  }
}
