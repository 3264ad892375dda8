import { Module } from "@nestjs/common";
import { JobWritesModule } from "../../common/job-writes.module.js";
import { PhotosModule } from "../photos/photos.module.js";
import { JobLookupService } from "./job-lookup.service.js";
import { JobStatusService } from "./job-status.service.js";
import { JobsController } from "./jobs.controller.js";
import { JobsService } from "./jobs.service.js";
import { SuggestionsService } from "./suggestions.service.js";

@Module({
  imports: [JobWritesModule, PhotosModule],
  controllers: [JobsController],
  providers: [JobsService, JobLookupService, JobStatusService, SuggestionsService],
})
export class JobsModule {}
