import { Module } from "@nestjs/common";
import { JobCoreModule } from "../jobs/core/job-core.module.js";
import { ImportController } from "./import.controller.js";
import { ImportService } from "./import.service.js";
import { PastImportsService } from "./past-imports.service.js";

@Module({
  imports: [JobCoreModule],
  controllers: [ImportController],
  providers: [ImportService, PastImportsService],
})
export class ImportModule {}
