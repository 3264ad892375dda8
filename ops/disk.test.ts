import { execFileSync } from "node:child_process";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, it } from "vitest";

import { Account } from "../scripts/sample/client.js";
import { command, emptyStores, serve } from "./processes.js";
import { addLargePhotos } from "./records.js";
import { IS_ROOT, smallDisk } from "./small-disk.js";

describe.runIf(IS_ROOT)("a full disk", () => {
  it("stops writes but not reads or backups, says so, and recovers", async () => {
    const disk = smallDisk(160);
    const env = { PORT: "0", DATA_DIR: join(disk.path, "data") };
    let server = await serve(env);
    let owner = await Account.register(server.url);
    const job = await owner.addJob({ photos: ["before"] });
    const elsewhere = (await emptyStores("embedded")).DATA_DIR;

    async function expectOnlyReads() {
      await expect(owner.addJob()).rejects.toThrow(/503.*disk is full/);
      await expect(owner.addPhoto(job.id, "finish")).rejects.toThrow(/503.*disk is full/);
      await expect(owner.get("/health/deps")).rejects.toThrow(/503.*disk is full.*"database".*"photos"/);
      const { photos } = await owner.get(`/jobs/${job.id}`);
      expect(await owner.get(`/jobs/${job.id}/photos/${photos[0].id}/file`)).not.toBe("");
      expect((await owner.get("/jobs")).items).toHaveLength(1);
      expect(server.output()).toMatch(/The disk of .* is full/);
    }

    disk.leaveFree(14);
    await expectOnlyReads();
    expect((await server.stop()).code).toBe(0);
    server = await serve(env);
    owner = owner.at(server.url);
    await expectOnlyReads();
    expect(await command(env, "backup", join(disk.path, "backup.tar.gz"))).toEqual({
      code: 1,
      output: expect.stringContaining("is full"),
    });

    disk.leaveFree(0);
    await expectOnlyReads();
    expect((await command(env, "backup", join(elsewhere, "backup.tar.gz"))).code).toBe(0);

    disk.empty();
    expect((await owner.addJob({ photos: ["before"] })).ref).toBe("J-0002");
    expect(await owner.get("/health/deps")).toEqual({ database: "ok", photos: "ok" });
    expect(server.output()).toContain("has room again");

    await server.stop("SIGKILL");
    disk.leaveFree(0);
    // Whether recovery fits depends on what the kill left. Either way the disk is named, and not as damage.
    const { output } = await serve(env).then(
      (started) => started.stop("SIGKILL"),
      (error) => ({ output: error.message }),
    );
    expect(output).toContain("is full");
    expect(output).not.toContain("does not open");
    disk.empty();
    expect((await owner.at((await serve(env)).url).get("/jobs")).items).toHaveLength(2);
  });

  it("ends the process, rather than hanging it, when the engine's log cannot grow", () => {
    const folder = join(smallDisk(48).path, "database");
    const engine = new URL("../packages/database/dist/durable-pglite.js", import.meta.url);
    const script = `
      const client = await (await import("${engine}")).openDurablePglite("${folder}");
      await client.exec("select pg_switch_wal(); create table pours (m3 integer); create table loads (m3 integer)");`;
    expect(() =>
      execFileSync(process.execPath, ["--input-type=module", "-e", script], {
        stdio: "pipe",
        timeout: 120_000,
        killSignal: "SIGKILL",
      }),
    ).toThrow(/The embedded database stopped: .*No space left on device/);
  });

  it("fails only the backup that is written to it", async () => {
    const disk = smallDisk(1);
    const env = await emptyStores("embedded");
    const owner = await Account.register((await serve(env)).url);
    await addLargePhotos(owner, (await owner.addJob()).id, 3);
    expect(await command(env, "backup", join(disk.path, "backup.tar.gz"))).toEqual({
      code: 1,
      output: expect.stringContaining("no space left"),
    });
    expect(await readdir(disk.path)).toEqual([]);
    expect((await owner.addJob()).ref).toBe("J-0002");
  });
});
