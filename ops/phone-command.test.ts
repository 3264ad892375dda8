import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { expect, it, onTestFinished } from "vitest";

/** Runs the script in an empty project, where npm and npx only print how they were called. */
function runPhoneScript(env: Record<string, string>): string {
  const project = mkdtempSync(join(tmpdir(), "phone-command-"));
  onTestFinished(() => rmSync(project, { recursive: true }));
  const tool =
    '#!/bin/sh\necho "$* offline=$EXPO_OFFLINE url=$EXPO_PUBLIC_API_URL port=$EXPO_PUBLIC_API_PORT"\n';
  const files = { "bin/npm": tool, "bin/npx": tool, "package-lock.json": "", "apps/api/dist/main.js": "" };
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(project, name)), { recursive: true });
    writeFileSync(join(project, name), text, { mode: 0o755 });
  }
  for (const folder of ["node_modules", "apps/mobile"]) mkdirSync(join(project, folder));
  cpSync(join(import.meta.dirname, "../scripts"), join(project, "scripts"), { recursive: true });
  const options = { cwd: project, env: { PATH: join(project, "bin"), ...env }, encoding: "utf8" } as const;
  return spawnSync(process.execPath, ["scripts/phone.mjs"], options).stdout;
}

it("starts Expo with its login, and leaves the server's address for the phone to find", () => {
  expect(runPhoneScript({ PORT: "8123" })).toContain("expo start --go offline= url= port=8123\n");
});

it("still starts Expo offline when asked to", () => {
  expect(runPhoneScript({ EXPO_OFFLINE: "1" })).toContain("expo start --go offline=1 url= port=8000\n");
});
