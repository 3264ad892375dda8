import { execSync } from "node:child_process";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, it } from "vitest";

import { Account } from "../scripts/sample/client.js";
import { command, emptyStores, serve } from "./processes.js";
import { fillCompany, records } from "./records.js";

it("keeps seven snapshots, and the newest brings back a database that no longer opens", async () => {
  const env = await emptyStores("embedded");
  const [database, folder] = [join(env.DATA_DIR, "database"), join(env.DATA_DIR, "snapshots")];
  const old = [1, 2, 3, 4, 5, 6, 7].map((day) => `2020-01-0${day}T000000Z-daily.tar.gz`);
  await mkdir(folder);
  for (const name of [...old, `${old[0]}.1.part`, "notes.txt"]) await writeFile(join(folder, name), "");

  const first = await serve(env);
  const before = await records(await fillCompany(first.url));
  await first.stop();
  expect(await readdir(folder), "an empty database has no snapshot").toHaveLength(9);
  await (await serve(env)).stop();
  const kept = (await readdir(folder)).sort();
  expect(kept).toEqual([...old.slice(1), expect.stringMatching(/Z-daily\.tar\.gz$/), "notes.txt"]);

  let steps;
  for (const damage of [
    () => execSync("truncate -s 0 pg_wal/0*", { cwd: database }),
    () => writeFile(join(database, "global/pg_control"), "damaged"),
    () => rm(join(database, "PG_VERSION")),
  ]) {
    await damage();
    const { code, output } = await command(env, "serve");
    expect([code, output]).toEqual([1, expect.stringContaining("does not open")]);
    steps = output;
  }

  execSync(/mv .*/.exec(steps)[0]);
  const snapshot = /restore "(.*)"/.exec(steps)[1];
  expect(snapshot).toBe(join(folder, kept[6]));
  expect(await command(env, "restore", snapshot)).toEqual({
    code: 0,
    output: expect.not.stringContaining("neither"),
  });
  const owner = await Account.signIn((await serve(env)).url, "owner@example.com");
  expect(await records(owner)).toEqual(before);
  expect((await owner.addJob({ photos: ["before"] })).ref).toBe("J-0003");

  const withoutPhotos = await command(await emptyStores("embedded"), "restore", snapshot);
  expect(withoutPhotos.output.match(/\.jpg/g)).toHaveLength(4);
});
