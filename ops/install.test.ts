import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, it, onTestFinished } from "vitest";

import { importForm } from "../apps/api/test/import/files.js";
import { Account } from "../scripts/sample/client.js";
import { emptyStores, serve } from "./processes.js";

const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd });

it("serves the API and the web app from the installed tarball", { timeout: 900_000 }, async () => {
  const folder = await mkdtemp(join(tmpdir(), "concrete-install-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const { stdout } = await npm(
    join(import.meta.dirname, ".."),
    "pack",
    "--silent",
    "--ignore-scripts",
    "--pack-destination",
    folder,
  );
  await npm(folder, "install", "--prefix", folder, join(folder, stdout.trim().split("\n").at(-1)));

  const { url } = await serve(await emptyStores("embedded"), join(folder, "node_modules/.bin/concrete-jobs"));
  const owner = await Account.register(url);
  expect((await owner.addPhoto((await owner.addJob()).id, "before")).uploadState).toBe("done");
  const orders = importForm("Type,Client,Address\nFootpath,Council,1 High St");
  expect((await owner.post("/jobs/import", orders)).created).toBe(1);
  const script = /src="([^"]+\.js)"/.exec(await owner.get("/app/"))[1];
  expect(await owner.get(script)).toContain("Schedule");
});
