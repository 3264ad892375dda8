import type { BatchResult } from "@concrete/domain";
import { Body, Controller, Headers, HttpCode, Post } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { BatchService } from "./batch.service.js";
import { BatchDto } from "./dto/batch.dto.js";

@Controller()
export class BatchController {
  constructor(private readonly batches: BatchService) {}

  @Post("batch")
  @HttpCode(200)
  @Allow("member")
  run(@Headers("authorization") authorization: string, @Body() body: BatchDto): Promise<BatchResult> {
    return this.batches.run(authorization, body);
  }
}
