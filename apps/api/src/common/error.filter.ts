import { isDatabaseDown } from "@concrete/database";
import { LIMITS, type ErrorBody } from "@concrete/domain";
import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from "@nestjs/common";
import type { FastifyReply, FastifyRequest } from "fastify";
import { PhotoStoreDown } from "../infra/storage/photo-store.js";
import { describeRefusedWrite } from "../infra/store-failures.js";
import { describeFault } from "./describe-fault.js";
import { Refusal } from "./errors.js";

const RETRY_AFTER_SECONDS = 10;

/** Our words for what the framework refuses before any route runs. */
const PLAIN_WORDS: Record<number, string> = {
  404: "There is nothing at this address.",
  413: `That is too large. A photo can be up to ${LIMITS.photoBytes / 1024 ** 2} MB, and anything else up to ${LIMITS.jsonBytes / 1024} KB.`,
  415: "Send JSON, or a multipart form for a photo.",
};

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && "statusCode" in error ? Number(error.statusCode) : 500;
}

export function toErrorBody(error: unknown): ErrorBody {
  if (error instanceof Refusal) return error.body;
  const refusedWrite = describeRefusedWrite(error);
  if (refusedWrite) return { statusCode: 503, message: `${refusedWrite} Try again later.` };
  if (error instanceof PhotoStoreDown) {
    return { statusCode: 503, message: "The server cannot reach its photo store. Try again shortly." };
  }
  const statusCode = statusOf(error);
  if (statusCode >= 400 && statusCode < 500) {
    return { statusCode, message: PLAIN_WORDS[statusCode] ?? "The server could not read that request." };
  }
  return isDatabaseDown(error)
    ? { statusCode: 503, message: "The server cannot reach its database. Try again shortly." }
    : { statusCode: 500, message: "Something went wrong on the server. Try again." };
}

/** Gives every failure the one error shape, and logs the server's own faults without any user content. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger("Request");

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<FastifyRequest>();
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const body = toErrorBody(error);
    if (body.statusCode >= 500) {
      this.logger.error(`${request.method} ${request.routeOptions.url}: ${describeFault(error)}`);
    }
    if (reply.raw.headersSent) {
      // Cut the connection, so that half a download cannot pass for a whole one.
      reply.raw.destroy();
      return;
    }
    if (body.statusCode === 503) reply.header("Retry-After", RETRY_AFTER_SECONDS);
    reply.removeHeader("Content-Disposition").header("Cache-Control", "no-store");
    reply.status(body.statusCode).type("application/json").send(body);
  }
}
