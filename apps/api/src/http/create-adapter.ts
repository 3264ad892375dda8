import { LIMITS } from "@concrete/domain";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import type { FastifyReply } from "fastify";
import { toErrorBody } from "../common/error.filter.js";
import type { Settings } from "../settings.js";

/** Long enough for the largest photo on a weak signal. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export function createAdapter({ trustedProxies }: Settings): FastifyAdapter {
  return new FastifyAdapter({
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: (error: unknown, _: unknown, reply: FastifyReply): void => {
      const body = toErrorBody(error);
      reply.status(body.statusCode).send(body);
    },
  });
}
