import { Module } from "@nestjs/common";
import { JobCoreModule } from "../jobs/core/job-core.module.js";
import { PhotoFiles } from "./photo-files.js";
import { PhotosController } from "./photos.controller.js";
import { PhotosService } from "./photos.service.js";

@Module({
  imports: [JobCoreModule],
  controllers: [PhotosController],
  providers: [PhotosService, PhotoFiles],
  exports: [PhotoFiles],
})
export class PhotosModule {}
