// Serves the API to this computer's network, and starts Expo with the app pointed at it.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { join } from "node:path";

import { prepare, root, serve, shell, toolEnv } from "./prepare.mjs";

const address = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
if (!address) {
  console.error("This computer is on no network. Join the same Wi-Fi as the phone, and try again.");
  process.exit(1);
}

prepare();
process.env.HOST ??= "0.0.0.0";
await serve();

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${address}:${process.env.PORT ?? 8000}`;
console.log(`The app will use ${apiUrl}. Its sign-in screen can change that.`);
spawn("npx", ["expo", "start", "--go"], {
  cwd: join(root, "apps", "mobile"),
  env: { ...toolEnv, EXPO_PUBLIC_API_URL: apiUrl },
  stdio: "inherit",
  shell,
}).on("exit", () => process.kill(process.pid, "SIGTERM"));
