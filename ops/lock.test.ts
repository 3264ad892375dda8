import { once } from "node:events";
import { mkdir, readdir, stat, utimes } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";

import { Account } from "../scripts/sample/client.js";
import { command, emptyStores, serve } from "./processes.js";

const REFUSED = { code: 1, output: expect.stringContaining("Another server") };
const LONG_AGO = new Date("2020-01-01");

async function changeTimes(folder) {
  const names = await readdir(folder, { recursive: true });
  return Promise.all(names.map(async (name) => [name, (await stat(join(folder, name))).mtimeMs]));
}

it("keeps a suspended server's folder from a second, however long it has been", async () => {
  const env = await emptyStores("embedded");
  const first = await serve(env);
  const owner = await Account.register(first.url);
  first.child.kill("SIGSTOP");
  await utimes(join(env.DATA_DIR, "database.lock"), LONG_AGO, LONG_AGO);
  const before = await changeTimes(env.DATA_DIR);

  await expect(serve(env)).rejects.toThrow("Another server");
  expect(await changeTimes(env.DATA_DIR)).toEqual(before);

  first.child.kill("SIGCONT");
  const { id } = await owner.addJob();
  await first.stop("SIGKILL");
  expect((await owner.at((await serve(env)).url).get(`/jobs/${id}`)).ref).toBe("J-0001");
});

it("stays out of a folder that a running 0.1.0 server keeps touching", async () => {
  const env = await emptyStores("embedded");
  const lock = join(env.DATA_DIR, "database.lock");
  await mkdir(lock);
  const touching = setInterval(() => void utimes(lock, new Date(), new Date()), 1000);
  onTestFinished(() => clearInterval(touching));
  expect(await command(env, "serve")).toEqual(REFUSED);
});

it("stays out of a folder whose 0.1.0 server is suspended: its lock has lapsed, but its socket is open", async () => {
  const env = await emptyStores("embedded");
  const lock = join(env.DATA_DIR, "database.lock");
  await mkdir(lock);
  await utimes(lock, LONG_AGO, LONG_AGO);
  const socket = createServer().listen(join(env.DATA_DIR, "operator.sock"));
  onTestFinished(() => void socket.close());
  await once(socket, "listening");
  await expect(serve(env)).rejects.toThrow("Another server");
});
