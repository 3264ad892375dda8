import { Module } from "@nestjs/common";
import { JobCoreModule } from "./core/job-core.module.js";
import { PhotosModule } from "../photos/photos.module.js";
import { JobLookupService } from "./job-lookup.service.js";
import { JobStatusService } from "./job-status.service.js";
import { JobsController } from "./jobs.controller.js";
import { JobsService } from "./jobs.service.js";
import { SheetTagsController } from "./sheet-tags.controller.js";
import { SheetTagsService } from "./sheet-tags.service.js";
import { SuggestionsService } from "./suggestions.service.js";

@Module({
  imports: [JobCoreModule, PhotosModule],
  controllers: [JobsController, SheetTagsController],
  providers: [JobsService, JobLookupService, JobStatusService, SheetTagsService, SuggestionsService],
})
export class JobsModule {}
