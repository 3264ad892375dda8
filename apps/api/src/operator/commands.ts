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

async function perform(db: Db, store: PhotoStore, { name, argument }: Command): Promise<string> {
  switch (name) {
    case "backup": {
      const { photoCount, lostKeys } = await backUp(db, store, argument);
      const done = `Wrote ${argument}, with ${showCount(photoCount, "photo")}.`;
      if (lostKeys.length === 0) return done;
      throw new OperatorError(
        `${done} These files were missing from the photo store:\n${lostKeys.join("\n")}`,
      );
    }
    case "restore":
      await restore(db, store, argument);
      return `Restored ${argument}. Everyone signs in again, with the password that they had.`;
    case "reset-password":
      return `The new password is ${await resetPassword(db, argument)}\nIt can be changed in Settings.`;
  }
}

export async function runCommand(db: Db, store: PhotoStore, command: Command): Promise<Outcome> {
  try {
    return { ok: true, message: await perform(db, store, command) };
  } catch (error) {
    const cause = error instanceof OperatorError ? error : causeChain(error).at(-1);
    return { ok: false, message: cause?.message ?? String(error) };
  }
}
