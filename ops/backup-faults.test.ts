import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { expect, it } from "vitest";

import { Account } from "../scripts/sample/client.js";
import { command, emptyStores, serve } from "./processes.js";
import { addLargePhotos, fillCompany, records } from "./records.js";
import { IS_ROOT } from "./small-disk.js";

const refusal = (words) => ({ code: 1, output: expect.stringContaining(words) });

it("refuses a backup of no records or to a mistyped folder, and the server goes on", async () => {
  const env = await emptyStores("embedded");
  const { url } = await serve(env);
  const empty = await command(env, "backup", join(env.DATA_DIR, "backup.tar.gz"));
  const owner = await fillCompany(url);
  const mistyped = await command(env, "backup", join(env.DATA_DIR, "bakcups/backup.tar.gz"));
  expect((await owner.addJob()).ref).toBe("J-0003");
  expect([empty, mistyped]).toEqual([refusal("no records"), refusal("no folder")]);
});

it("refuses a backup without the install's DATABASE_URL, and makes no database", async () => {
  const { DATA_DIR, DATABASE_URL } = await emptyStores("servers");
  await Account.register((await serve({ PORT: "0", DATA_DIR, DATABASE_URL })).url);
  expect(await command({ DATA_DIR }, "backup", join(DATA_DIR, "backup.tar.gz"))).toEqual(
    refusal("DATABASE_URL"),
  );
  expect(await readdir(DATA_DIR)).toEqual(["photos"]);
});

it.runIf(IS_ROOT)("refuses root in another user's stopped database, and leaves no file there", async () => {
  const env = await emptyStores("embedded");
  const server = await serve(env);
  await Account.register(server.url);
  await server.stop();
  execFileSync("chown", ["-R", "65534", env.DATA_DIR]);
  const archive = join(env.DATA_DIR, "backup.tar.gz");
  for (const args of [
    ["backup", archive],
    ["restore", archive],
    ["reset-password", "a@example.com"],
    ["serve"],
  ]) {
    expect(await command(env, ...args)).toEqual(refusal("belongs to user 65534"));
  }
  expect(execFileSync("find", [env.DATA_DIR, "-user", "root"]).toString()).toBe("");
});

it.each(["embedded", "servers"] as const)(
  "finishes a whole backup of %s stores while photos come and go",
  async (kind) => {
    const [from, to] = [await emptyStores(kind), await emptyStores("embedded")];
    const owner = await Account.register((await serve(from)).url);
    const job = await owner.addJob();
    const add = async () => (await owner.addPhoto(job.id, "before")).id;
    const ids = await addLargePhotos(owner, job.id, 12);

    let isDone = false;
    const archive = join(from.DATA_DIR, "backup.tar.gz");
    const backingUp = command(from, "backup", archive).finally(() => (isDone = true));
    const churn = async () => {
      // Each is deleted only once the next is there, so at every moment some photo is about to go.
      for (let doomed = await add(); !isDone;) {
        const next = await add();
        await owner.delete(`/jobs/${job.id}/photos/${doomed}`);
        doomed = next;
      }
    };
    await Promise.all([churn(), churn()]);
    expect(await backingUp).toEqual({ code: 0, output: expect.stringContaining("Wrote") });

    const { url } = await serve(to);
    expect(await command(to, "restore", archive)).toEqual({
      code: 0,
      output: expect.not.stringContaining("neither"),
    });
    const { sheets, pictures } = await records(await Account.signIn(url, owner.email));
    expect(sheets[0].photos.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
    const files = await readdir(join(to.DATA_DIR, "photos", owner.companyId));
    expect(files).toHaveLength(pictures.length);
  },
);

it("takes nothing from an archive with a flipped bit, and mends a damaged photo from a good one", async () => {
  const [from, to] = [await emptyStores("embedded"), await emptyStores("embedded")];
  const owner = await fillCompany((await serve(from)).url);
  const [good, bad] = [join(from.DATA_DIR, "good.tar.gz"), join(from.DATA_DIR, "bad.tar.gz")];
  await command(from, "backup", good);
  // Stored without compression, the bit changes one photo and nothing else.
  const bytes = gzipSync(gunzipSync(await readFile(good)), { level: 0 });
  bytes[bytes.indexOf(Buffer.from([0xff, 0xd8, 0xff])) + 100] ^= 1;
  await writeFile(bad, bytes);

  const { url } = await serve(to);
  const photos = join(to.DATA_DIR, "photos", owner.companyId);
  expect(await command(to, "restore", bad)).toEqual(refusal("whole backup"));
  expect(existsSync(photos)).toBe(false);

  execFileSync("cp", ["-r", join(from.DATA_DIR, "photos", owner.companyId), photos]);
  await writeFile(join(photos, (await readdir(photos))[0]), "damaged");
  const { code, output } = await command(to, "restore", good);
  expect(code).toBe(0);
  expect(await records(await Account.signIn(url, owner.email))).toEqual(await records(owner));
  expect(await readFile(join(to.DATA_DIR, "photos", output.trim().split("\n").at(-1)), "utf8")).toBe(
    "damaged",
  );
});
