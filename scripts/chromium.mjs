import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** @returns {string | undefined} The browser named by CHROMIUM_PATH, or else the first on PATH. */
export function findChromium() {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const names = ["chromium", "chromium-browser", "google-chrome"];
  return (
    process.env.CHROMIUM_PATH ??
    names.flatMap((name) => folders.map((folder) => join(folder, name))).find((path) => existsSync(path))
  );
}
