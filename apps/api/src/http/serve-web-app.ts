import helmet, { type FastifyHelmetOptions } from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { existsSync } from "node:fs";
import { extname, join } from "node:path";
import { refuse } from "../common/errors.js";

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const PAGE_SECURITY: FastifyHelmetOptions = {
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
};

/** The web build at /app/. An address without a file ending is one of the app's own screens. */
export async function serveWebApp(app: NestFastifyApplication, webDir: string): Promise<void> {
  await app.register(helmet, { global: false });
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    cacheControl: false,
    suppressWarning: true,
  });
  const fastify = app.getHttpAdapter().getInstance();
  for (const path of ["/", "/app"]) fastify.get(path, (_, reply) => reply.redirect("/app/"));
  fastify.get<{ Params: { "*": string } }>("/app/*", { helmet: PAGE_SECURITY }, (request, reply) => {
    if (!existsSync(join(webDir, "index.html"))) {
      refuse(404, "The web app has not been built. Start the server with npm start, which builds it.");
    }
    const file = extname(request.params["*"]) === "" ? "index.html" : request.params["*"];
    const caching = HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache";
    return reply.header("Cache-Control", caching).sendFile(file);
  });
}
