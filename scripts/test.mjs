import { findChromium } from "./chromium.mjs";
import { hasFileReaders } from "./file-readers.mjs";
import { prepare, run } from "./prepare.mjs";

const hasBrowser = findChromium() !== undefined;
const missing = [
  !hasBrowser &&
    "the browser tests in e2e/, because Chromium is missing. Install it (on Debian: apt-get install chromium), or set CHROMIUM_PATH to a Chrome or Chromium.",
  !hasFileReaders() &&
    "the tests that read PDFs and workbooks back, because pdftotext or ssconvert is missing. Install them (on Debian: apt-get install poppler-utils gnumeric).",
].filter(Boolean);
if (missing.length > 0 && process.env.CI) {
  for (const what of missing) console.error(`CI runs every suite, and cannot run ${what}`);
  process.exit(1);
}

prepare();
run("npm", ["test", "--workspaces", "--if-present"]);
run("npx", [
  "vitest",
  "run",
  "--config",
  "e2e/vitest.config.ts",
  ...(hasBrowser ? [] : ["outbox-simulation", "outbox-races"]),
]);
for (const what of missing) console.warn(`\nLeft out: ${what}`);
