import { Module } from "@nestjs/common";
import { JobCoreModule } from "../jobs/core/job-core.module.js";
import { ImportController } from "./import.controller.js";
import { ImportService } from "./import.service.js";
import { ImportStepsService } from "./import-steps.service.js";
import { PastImportsService } from "./past-imports.service.js";

@Module({
  imports: [JobCoreModule],
  controllers: [ImportController],
  providers: [ImportService, ImportStepsService, PastImportsService],
})
export class ImportModule {}
