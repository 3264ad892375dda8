import { nextTurn } from "@concrete/database";
import type { BatchResult } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyAdapter } from "@nestjs/platform-fastify";
import type { BatchDto } from "./dto/batch.dto.js";

/** Puts each request through its own route, so that it meets the same guards and has its own transaction. */
@Injectable()
export class BatchService {
  constructor(private readonly host: HttpAdapterHost<FastifyAdapter>) {}

  async run(authorization: string, { requests }: BatchDto): Promise<BatchResult> {
    const responses: BatchResult["responses"] = [];
    for (const { method, path, idempotencyKey, body } of requests) {
      await nextTurn();
      const headers = { authorization, "idempotency-key": idempotencyKey };
      const response = await this.host.httpAdapter.inject({ method, url: path, headers, payload: body });
      responses.push({ status: response.statusCode, body: response.body ? response.json() : null });
      // The later ones may depend on it.
      if (response.statusCode >= 300) break;
    }
    return { responses };
  }
}
