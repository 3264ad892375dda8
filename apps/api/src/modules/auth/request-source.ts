import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyRequest } from "fastify";

const LOOPBACK = /^(::1|(::ffff:)?127\.[\d.]+)$/;
const FORWARDING_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.+)$/;

export interface RequestSource {
  address: string;
  /** From the server's own machine, and not passed on by a proxy there. */
  isLocal: boolean;
}

export const CurrentSource = createParamDecorator((_: unknown, context: ExecutionContext): RequestSource => {
  const { ip, socket, headers } = context.switchToHttp().getRequest<FastifyRequest>();
  const isForwarded = Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
  return { address: ip, isLocal: LOOPBACK.test(socket.remoteAddress ?? "") && !isForwarded };
});
