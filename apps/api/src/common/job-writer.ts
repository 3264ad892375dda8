import type { IncomingMessage } from "node:http";
import { LIMITS } from "@concrete/domain";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import { bodyHash } from "./body-hash.js";
import type { Caller } from "./caller.js";
import { refuse } from "./errors.js";
import { isPlainObject } from "./fields.js";
import { requireStorable } from "./read-dto.js";

/** Who is writing, and what marks their request as a repeat. */
export interface Writer {
  caller: Caller;
  /** The Idempotency-Key header. */
  key: string | null;
  /** The method and path. */
  request: string;
  bodyHash: string;
}

export const CurrentWriter = createParamDecorator((_: unknown, context: ExecutionContext): Writer => {
  const { user, headers, method, url, body } = context
    .switchToHttp()
    .getRequest<IncomingMessage & { user: Caller; body?: unknown }>();
  const key = String(headers["idempotency-key"] ?? "");
  if (key.length > LIMITS.textLength) {
    refuse(400, `An Idempotency-Key can have at most ${LIMITS.textLength} characters.`);
  }
  requireStorable(body);
  const request = `${method} ${url?.split("?")[0]}`;
  return { caller: user, key: key || null, request, bodyHash: bodyHash(isPlainObject(body) ? body : {}) };
});
