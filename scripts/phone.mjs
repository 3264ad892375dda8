// Serves the API to this computer's network, and starts Expo with the app pointed at it.
import { spawn } from "node:child_process";
import { join } from "node:path";

import { prepare, root, serve, shell, toolEnv } from "./prepare.mjs";

prepare();
process.env.HOST ??= "0.0.0.0";
await serve();

console.log("The app will use this computer's server. Its sign-in screen can change that.");
spawn("npx", ["expo", "start", "--go"], {
  cwd: join(root, "apps", "mobile"),
  // Offline, Expo hides its login, which Expo Go on an iPhone needs.
  env: {
    ...toolEnv,
    EXPO_OFFLINE: process.env.EXPO_OFFLINE,
    EXPO_PUBLIC_API_PORT: process.env.PORT ?? "8000",
  },
  stdio: "inherit",
  shell,
}).on("exit", () => process.kill(process.pid, "SIGTERM"));
