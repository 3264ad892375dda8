import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyReply } from "fastify";

import { Refusal } from "./errors.js";

/** Aborts when the caller hangs up, so that long work for nobody can stop. */
export const DisconnectSignal = createParamDecorator((_: unknown, context: ExecutionContext): AbortSignal => {
  const controller = new AbortController();
  const { raw } = context.switchToHttp().getResponse<FastifyReply>();
  raw.once("close", () => controller.abort(new Refusal(400, "The request was cancelled.")));
  return controller.signal;
});
