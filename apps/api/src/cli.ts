#!/usr/bin/env node
import { isOneOf } from "@concrete/domain";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { databaseFolder, refuseRootIn } from "./infra/data-folder.js";
import { openStores } from "./infra/stores.js";
import { type Command, COMMAND_NAMES, type Outcome, runCommand } from "./operator/commands.js";
import { snapshotBeforeMigration } from "./operator/snapshots.js";
import { sendCommand } from "./operator/socket.js";
import { BadSetting, readSettings } from "./settings.js";

const USAGE = `Usage: concrete-jobs COMMAND

  serve                  serve the API and the web app
  backup FILE            write the database and the photos into one archive
  restore FILE           load an archive into an empty database
  reset-password EMAIL   give that person a new password, and print it

Each reads the same settings: DATA_DIR, DATABASE_URL and the S3_ ones.`;

async function operate(command: Command): Promise<Outcome> {
  const settings = readSettings(process.env);
  const { dataDir, databaseUrl, s3 } = settings;
  if (!databaseUrl) {
    // Opening would make an empty database.
    if (command.name !== "restore" && !existsSync(databaseFolder(dataDir))) {
      throw new BadSetting(
        `There is no database in ${dataDir}. Use the same DATA_DIR and DATABASE_URL as the server.`,
      );
    }
    const outcome = await sendCommand(dataDir, command);
    if (outcome) return outcome;
  }
  if (command.name === "restore" && !(databaseUrl && s3)) refuseRootIn(dataDir);
  const { database, photos } = await openStores(settings, snapshotBeforeMigration);
  return runCommand({ db: database.db, photos, dataDir }, command).finally(() => database.close());
}

function finish({ ok, message }: Outcome): void {
  (ok ? console.log : console.error)(message);
  process.exitCode = ok ? 0 : 1;
}

const [name, argument, ...extra] = process.argv.slice(2);
if (name === "serve" && argument === undefined) {
  await import("./main.js");
} else if (isOneOf(COMMAND_NAMES, name) && argument && extra.length === 0) {
  const command = { name, argument: name === "reset-password" ? argument : resolve(argument) };
  await operate(command).then(finish, (error: unknown) => {
    if (!(error instanceof BadSetting)) throw error;
    finish({ ok: false, message: error.message });
  });
} else {
  finish({ ok: name === "--help", message: USAGE });
}
