import { Module } from "@nestjs/common";
import { JobCoreModule } from "../jobs/core/job-core.module.js";
import { ReviewsController } from "./reviews.controller.js";
import { ReviewsService } from "./reviews.service.js";

@Module({ imports: [JobCoreModule], controllers: [ReviewsController], providers: [ReviewsService] })
export class ReviewsModule {}
