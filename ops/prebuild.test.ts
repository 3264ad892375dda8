/** What `expo prebuild` writes for Xcode and Gradle. It only makes text files, so it needs neither. */
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, beforeAll, expect, it } from "vitest";

const root = join(import.meta.dirname, "..");
const copy = mkdtempSync(join(tmpdir(), "prebuild-"));
const read = (path: string): string => readFileSync(join(copy, path), "utf8");
const infoPlist = (): string => read("ios/ConcreteJobs/Info.plist");
const manifest = (): string => read("android/app/src/main/AndroidManifest.xml");

beforeAll(() => {
  cpSync(join(root, "apps/mobile"), copy, {
    recursive: true,
    filter: (path) => !/mobile\/(node_modules|dist|android|ios|\.expo)$/.test(path),
  });
  symlinkSync(join(root, "node_modules"), join(copy, "node_modules"));
  // Expo would take a relative path for the name of a repository.
  const template = join(root, "node_modules/expo/template.tgz");
  execFileSync("npx", ["expo", "prebuild", "--no-install", "--template", template], {
    cwd: copy,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
});
afterAll(() => rmSync(copy, { recursive: true }));

it("adopts scenes, without which a build with Xcode 27 crashes at launch", () => {
  expect(infoPlist()).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  expect(read("ios/ConcreteJobs/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
});

it("asks for no entitlement, so that a free Apple account can sign it", () => {
  expect(read("ios/ConcreteJobs/ConcreteJobs.entitlements")).not.toContain("<key>");
});

it("asks iOS only for what the app uses", () => {
  expect(
    infoPlist()
      .match(/(?<=NS)\w+(?=UsageDescription)/g)
      ?.sort(),
  ).toEqual(["Camera", "LocalNetwork", "LocationWhenInUse", "PhotoLibrary"]);
});

it("asks Android only for what the app uses", () => {
  const asked = (manifest().match(/<uses-permission[^>]*>/g) ?? []).filter(
    (tag) => !tag.includes('"remove"'),
  );
  // Gradle adds the camera and notifications from their libraries. Before Android 10 the camera needs storage.
  expect(asked.map((tag) => /permission\.(\w+)/.exec(tag)?.[1]).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(manifest()).not.toMatch(/(CAMERA|POST_NOTIFICATIONS)"[^>]*"remove"/);
});

it("allows no plain HTTP in a release, except to the local network on iOS", () => {
  expect(manifest()).not.toMatch(/usesCleartextTraffic="true"|networkSecurityConfig/);
  expect(infoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(infoPlist()).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true\/>/);
});

it("stays light when the phone is dark, system dialogs included", () => {
  expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
  expect(read("android/app/src/main/res/values/strings.xml")).toMatch(/user_interface_style"[^>]*>light</);
});
