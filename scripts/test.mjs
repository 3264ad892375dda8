import { findChromium } from "./chromium.mjs";
import { prepare, run } from "./prepare.mjs";

const hasBrowser = findChromium() !== undefined;
const advice =
  "Install it (on Debian: apt-get install chromium), or set CHROMIUM_PATH to a Chrome or Chromium.";
if (!hasBrowser && process.env.CI) {
  console.error(`CI runs every suite, and Chromium is missing. ${advice}`);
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
if (!hasBrowser)
  console.warn(`\nLeft out: the browser tests in e2e/, because Chromium is missing. ${advice}`);
