import { Module } from "@nestjs/common";
import { JobWritesModule } from "../../common/job-writes.module.js";
import { PhotoFiles } from "./photo-files.js";
import { PhotosController } from "./photos.controller.js";
import { PhotosService } from "./photos.service.js";

@Module({
  imports: [JobWritesModule],
  controllers: [PhotosController],
  providers: [PhotosService, PhotoFiles],
  exports: [PhotoFiles],
})
export class PhotosModule {}
