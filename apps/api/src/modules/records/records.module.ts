import { Module } from "@nestjs/common";

import { PhotosModule } from "../photos/photos.module.js";
import { RecordsController } from "./records.controller.js";
import { RecordsService } from "./records.service.js";

@Module({ imports: [PhotosModule], controllers: [RecordsController], providers: [RecordsService] })
export class RecordsModule {}
