import { Module } from "@nestjs/common";
import { JobWritesModule } from "../../common/job-writes.module.js";
import { MeasurementsController } from "./measurements.controller.js";
import { MeasurementsService } from "./measurements.service.js";

@Module({
  imports: [JobWritesModule],
  controllers: [MeasurementsController],
  providers: [MeasurementsService],
})
export class MeasurementsModule {}
