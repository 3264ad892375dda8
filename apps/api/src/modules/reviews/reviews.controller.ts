import type { ReviewResult } from "@concrete/domain";
import { Body, Controller, Post } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { IdParam } from "../../common/id-param.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { ReviewDto } from "./dto/review.dto.js";
import { ReviewsService } from "./reviews.service.js";

@Controller("jobs/:jobId/review")
@Allow("manager")
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Post()
  record(
    @CurrentWriteRequest() request: WriteRequest,
    @IdParam("jobId") jobId: string,
    @Body() dto: ReviewDto,
  ): Promise<ReviewResult> {
    return this.reviews.record(request, jobId, dto);
  }
}
