import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";

/** Security headers, caching and compression for every answer. */
export async function shapeReplies(app: NestFastifyApplication): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", "data:", "blob:"],
        // The sign-in screen can name another server, and crash reports go to the owner's Sentry.
        connectSrc: ["*", "data:", "blob:"],
        // A server on the site's own network is reached over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  // A bearer token is the only credential, so another origin gains nothing without one.
  app.enableCors({
    origin: "*",
    methods: ["GET", "POST", "PATCH", "DELETE"],
    exposedHeaders: ["Content-Disposition", "Retry-After"],
    maxAge: 7200,
  });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  app
    .getHttpAdapter()
    .getInstance()
    .addHook("onRequest", (_, reply, done) => {
      reply.header("Cache-Control", "no-store");
      done();
    });
}
