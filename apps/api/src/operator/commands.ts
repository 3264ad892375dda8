import { causeChain, type Db } from "@concrete/database";
import { showCount } from "@concrete/domain";
import type { PhotoStore } from "../infra/storage/photo-store.js";
import { OperatorError } from "./archive-format.js";
import { backUp } from "./backup.js";
import { resetPassword } from "./reset-password.js";
import { restore } from "./restore.js";

export const COMMAND_NAMES = ["backup", "restore", "reset-password"] as const;

export interface Command {
  name: (typeof COMMAND_NAMES)[number];
  /** An absolute path, or an email. */
  argument: string;
}

export interface Outcome {
  ok: boolean;
  message: string;
}

/** The stores that a command works on. */
export interface Installation {
  db: Db;
  photos: PhotoStore;
  dataDir: string;
}

function listFiles(heading: string, keys: string[]): string {
  return keys.length === 0 ? "" : ["", heading, ...keys].join("\n");
}

async function perform({ db, photos, dataDir }: Installation, { name, argument }: Command): Promise<string> {
  switch (name) {
    case "backup": {
      const { photoCount, lostKeys } = await backUp(db, photos, dataDir, argument);
      const done = `Wrote ${argument}, with ${showCount(photoCount, "photo")}.`;
      if (lostKeys.length === 0) return done;
      throw new OperatorError(done + listFiles("These files were missing from the photo store:", lostKeys));
    }
    case "restore": {
      const { lostKeys, keptKeys } = await restore(db, photos, argument);
      return (
        `Restored ${argument}. Everyone signs in again, with the password that they had.` +
        listFiles("The photo store had differing copies of some files. They are kept as:", keptKeys) +
        listFiles("These files are in neither the archive nor the photo store:", lostKeys)
      );
    }
    case "reset-password":
      return `The new password is ${await resetPassword(db, argument)}\nIt can be changed in Settings.`;
  }
}

export async function runCommand(installation: Installation, command: Command): Promise<Outcome> {
  try {
    return { ok: true, message: await perform(installation, command) };
  } catch (error) {
    const cause = error instanceof OperatorError ? error : causeChain(error).at(-1);
    const reason = cause?.message ?? String(error);
    return {
      ok: false,
      message: cause instanceof OperatorError ? reason : `The ${command.name} command failed. ${reason}`,
    };
  }
}
