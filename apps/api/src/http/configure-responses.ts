import { constants } from "node:zlib";

import compress from "@fastify/compress";
import etag from "@fastify/etag";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";

import { Clock } from "../common/clock.js";

/** As quick as gzip, and smaller. The usual window would take megabytes for each response in flight. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 4, [constants.BROTLI_PARAM_LGWIN]: 18 } };
/** Up to this size, compressing takes less of the server's thread than setting up a stream for it. */
const COMPRESSED_AT_ONCE_BYTES = 65_536;

/** Caching and compression for every response. Data is never run as a page, so it needs no page's headers. */
export async function configureResponses(app: NestFastifyApplication): Promise<void> {
  // A bearer token is the only credential, so another origin gains nothing without one.
  app.enableCors({
    origin: "*",
    methods: ["GET", "POST", "PATCH", "DELETE"],
    exposedHeaders: ["Content-Disposition", "Date", "ETag", "Retry-After", "X-File-Size"],
    maxAge: 7200,
  });
  const clock = app.get(Clock);
  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ["br", "gzip"],
    brotliOptions: BROTLI,
    syncThreshold: COMPRESSED_AT_ONCE_BYTES,
    globalDecompression: false,
  });
  app
    .getHttpAdapter()
    .getInstance()
    .addHook("onRequest", (_, reply, done) => {
      reply.headers({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" });
      done();
    })
    .addHook("onSend", (_, reply, payload, done) => {
      // Phones check their clocks against it.
      reply.header("Date", clock.now().toUTCString());
      // Compression drops Content-Length, and a phone needs the size to tell a whole file from a cut one.
      if (reply.hasHeader("Content-Disposition"))
        reply.header("X-File-Size", reply.getHeader("Content-Length"));
      done(null, payload);
    });
}
