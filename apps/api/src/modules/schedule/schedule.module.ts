import { Module } from "@nestjs/common";

import { JobCoreModule } from "../jobs/core/job-core.module.js";
import { AvailabilityService } from "./availability.service.js";
import { ForecastController } from "./forecast.controller.js";
import { ForecastService } from "./forecast.service.js";
import { PlanService } from "./plan.service.js";
import { ProgrammeService } from "./programme.service.js";
import { ScheduleController } from "./schedule.controller.js";
import { ScheduleService } from "./schedule.service.js";

@Module({
  imports: [JobCoreModule],
  controllers: [ScheduleController, ForecastController],
  providers: [ScheduleService, AvailabilityService, ForecastService, PlanService, ProgrammeService],
})
export class ScheduleModule {}
