import { execFileSync } from "node:child_process";
import { mkdtempSync, rmdirSync, rmSync, statfsSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

export const IS_ROOT = process.geteuid?.() === 0;

/** A file system of its own, until the test ends. Only root can mount one. */
export function smallDisk(megabytes: number) {
  const path = mkdtempSync(join(tmpdir(), "concrete-disk-"));
  execFileSync("mount", ["-t", "tmpfs", "-o", `size=${megabytes}m`, "tmpfs", path]);
  onTestFinished(() => {
    execFileSync("umount", ["--lazy", path]);
    rmdirSync(path);
  });
  const filler = join(path, "filler");
  return {
    path,
    leaveFree(leftMegabytes: number) {
      const { bavail, bsize } = statfsSync(path);
      writeFileSync(filler, Buffer.alloc(bavail * bsize - leftMegabytes * 1024 ** 2), { flag: "a" });
    },
    empty: () => rmSync(filler),
  };
}
