import "reflect-metadata";
import { NestFactory } from "@nestjs/core";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import type { AddressInfo } from "node:net";
import { AppModule } from "./app.module.js";
import { Clock } from "./common/clock.js";
import { refreshOutdatedFigures } from "./modules/jobs/core/company-figures.js";
import { createAdapter } from "./http/create-adapter.js";
import { configureBodyParsers } from "./http/configure-body-parsers.js";
import { serveWebApp } from "./http/serve-web-app.js";
import { configureResponses } from "./http/configure-responses.js";
import { openStores, type Stores } from "./infra/stores.js";
import { snapshotBeforeMigration } from "./operator/snapshots.js";
import { BadSetting, readSettings, type Environment, type Settings } from "./settings.js";

export interface ServerOptions {
  env: Environment;
  /** The current time. Tests pass their own. */
  now?: () => Date | number;
}

export interface RunningServer {
  url: string;
  app: NestFastifyApplication;
  /** Lets requests in flight finish, then closes the stores. */
  close(): Promise<void>;
}

const DRAIN_MS = 8000;

async function createApp(settings: Settings, stores: Stores, clock: Clock): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.using(stores, clock, settings),
    createAdapter(settings),
    { logger: ["error", "warn"], bodyParser: false, abortOnError: false },
  );
  await configureResponses(app);
  await configureBodyParsers(app);
  await serveWebApp(app, settings.webDir);
  return app.init();
}

async function listen(app: NestFastifyApplication, { port, host }: Settings): Promise<string> {
  try {
    await app.listen(port, host);
  } catch (error) {
    await app.close();
    const { code } = error as NodeJS.ErrnoException;
    if (code === "EADDRINUSE")
      throw new BadSetting(`PORT ${port} is in use by another program. Choose another.`);
    if (code === "EACCES") throw new BadSetting(`PORT ${port} needs more rights. Choose one above 1023.`);
    if (code === "EADDRNOTAVAIL" || code === "ENOTFOUND" || code === "EAI_AGAIN") {
      throw new BadSetting(`HOST ${host} is not an address of this machine.`);
    }
    throw error;
  }
  const bound = app.getHttpServer().address() as AddressInfo;
  const name = host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host;
  return `http://${name.includes(":") ? `[${name}]` : name}:${bound.port}`;
}

/** A kept-alive connection is closed as soon as it falls idle, and a stalled one at the deadline. */
async function drain(app: NestFastifyApplication): Promise<void> {
  const http = app.getHttpServer();
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}

export async function startServer({ env, now = Date.now }: ServerOptions): Promise<RunningServer> {
  const settings = readSettings(env);
  const stores = await openStores(settings, snapshotBeforeMigration);
  try {
    await stores.database.db.transaction(refreshOutdatedFigures);
    const app = await createApp(settings, stores, new Clock(now));
    const url = await listen(app, settings);
    let closing: Promise<void> | undefined;
    return { url, app, close: () => (closing ??= drain(app).finally(() => stores.database.close())) };
  } catch (error) {
    await stores.database.close();
    throw error;
  }
}
