import { constants } from "node:zlib";

import compress from "@fastify/compress";
import etag from "@fastify/etag";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";

/** As quick as gzip, and smaller. The usual window would take megabytes for each answer in flight. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 4, [constants.BROTLI_PARAM_LGWIN]: 18 } };

/** Caching and compression for every answer. Data is never run as a page, so it needs no page's headers. */
export async function shapeReplies(app: NestFastifyApplication): Promise<void> {
  // A bearer token is the only credential, so another origin gains nothing without one.
  app.enableCors({
    origin: "*",
    methods: ["GET", "POST", "PATCH", "DELETE"],
    exposedHeaders: ["Content-Disposition", "ETag", "Retry-After"],
    maxAge: 7200,
  });
  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ["br", "gzip"],
    brotliOptions: BROTLI,
    globalDecompression: false,
  });
  app
    .getHttpAdapter()
    .getInstance()
    .addHook("onRequest", (_, reply, done) => {
      reply.headers({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" });
      done();
    });
}
