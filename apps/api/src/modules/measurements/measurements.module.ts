import { Module } from "@nestjs/common";
import { JobCoreModule } from "../jobs/core/job-core.module.js";
import { MeasurementsController } from "./measurements.controller.js";
import { MeasurementsService } from "./measurements.service.js";

@Module({
  imports: [JobCoreModule],
  controllers: [MeasurementsController],
  providers: [MeasurementsService],
})
export class MeasurementsModule {}
