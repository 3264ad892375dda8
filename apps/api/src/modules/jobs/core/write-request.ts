import type { IncomingMessage } from "node:http";
import { LIMITS } from "@concrete/domain";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import { bodyHash } from "./body-hash.js";
import type { Caller } from "../../../common/caller.js";
import { refuse } from "../../../common/errors.js";
import { isPlainObject } from "../../../common/fields.js";
import { requireStorable } from "../../../common/read-dto.js";

/** Who is writing, and what marks their request as a repeat. */
export interface WriteRequest {
  caller: Caller;
  /** The Idempotency-Key header. */
  key: string | null;
  /** The method and path. */
  route: string;
  bodyHash: string;
}

export const CurrentWriteRequest = createParamDecorator(
  (_: unknown, context: ExecutionContext): WriteRequest => {
    const { user, headers, method, url, body } = context
      .switchToHttp()
      .getRequest<IncomingMessage & { user: Caller; body?: unknown }>();
    const key = String(headers["idempotency-key"] ?? "");
    if (key.length > LIMITS.textLength) {
      refuse(400, `An Idempotency-Key can have at most ${LIMITS.textLength} characters.`);
    }
    requireStorable(body);
    const route = `${method} ${url?.split("?")[0]}`;
    return { caller: user, key: key || null, route, bodyHash: bodyHash(isPlainObject(body) ? body : {}) };
  },
);
