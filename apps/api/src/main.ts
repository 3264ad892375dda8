import { describeFault } from "./common/describe-fault.js";
import { DatabaseService } from "./infra/database/database.service.js";
import { PhotoStore } from "./infra/storage/photo-store.js";
import { runCommand } from "./operator/commands.js";
import { keepDailySnapshots } from "./operator/snapshots.js";
import { acceptCommands } from "./operator/socket.js";
import { type RunningServer, startServer } from "./server.js";
import { BadSetting, readSettings } from "./settings.js";

// Node's own report would print the error's message, which may quote users' text.
process.on("uncaughtException", (error) => {
  console.error(describeFault(error));
  process.exit(1);
});

async function start(): Promise<RunningServer> {
  const server = await startServer({ env: process.env });
  const { dataDir, databaseUrl } = readSettings(process.env);
  if (databaseUrl) return server;
  const { db } = server.app.get(DatabaseService);
  const photos = server.app.get(PhotoStore);
  await acceptCommands(dataDir, (command) => runCommand({ db, photos, dataDir }, command));
  const stopSnapshots = keepDailySnapshots(db, dataDir);
  return { ...server, close: () => stopSnapshots().then(() => server.close()) };
}

const starting = start().catch((error: unknown) => {
  console.error(error instanceof BadSetting ? `The server did not start. ${error.message}` : error);
  process.exit(1);
});

async function stop(): Promise<void> {
  await (await starting).close();
  process.exit(0);
}

for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => void stop());

console.log(`Ready. Open ${(await starting).url}/app/`);
