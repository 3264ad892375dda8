import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { onTestFinished } from "vitest";

import { makeScratchStores } from "../apps/api/test/support/scratch-stores.js";

/** TEST_CLI runs these tests against another build. */
const CLI = process.env.TEST_CLI ?? join(import.meta.dirname, "../apps/api/dist/cli.js");

function launch(env, args, cli = CLI) {
  const child = spawn(process.execPath, [cli, ...args], {
    env,
    cwd: env.DATA_DIR && join(env.DATA_DIR, ".."),
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const ended = once(child, "close").then(([code]) => ({ code, output }));
  const stop = (signal = "SIGTERM") => (child.kill(signal), ended);
  onTestFinished(async () => void (await stop("SIGKILL")));
  return { child, ended, stop, output: () => output };
}

/** Runs the built command to its end. */
export function command(env, ...args) {
  return launch(env, args).ended;
}

/** Runs `serve` as a process of its own, until the test ends. */
export function serve(env, cli?) {
  const server = launch(env, ["serve"], cli);
  const { child, ended, output } = server;
  return new Promise<{ url: string } & typeof server>((resolve, reject) => {
    child.stdout.on("data", () => {
      const url = /(http:\S+)\/app\//.exec(output())?.[1];
      if (url) resolve({ url, ...server });
    });
    void ended.then((end) => reject(new Error(end.output)));
  });
}

/** Settings for empty stores: the embedded pair, or the PostgreSQL and S3 that the TEST_ settings name. */
export async function emptyStores(kind: "embedded" | "servers") {
  const { env, remove } = await makeScratchStores();
  onTestFinished(remove);
  if (kind === "embedded") return { PORT: "0", DATA_DIR: env.DATA_DIR };
  if (!env.DATABASE_URL || !env.S3_ENDPOINT) throw new Error("Run these tests with npm run test:ops.");
  return env;
}
