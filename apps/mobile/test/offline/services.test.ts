import { captureException, type ErrorEvent, init } from "@sentry/react-native";
import { renderHook } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { readServerUrl } from "../../src/session/server-address";
import { reportCrash, startCrashReports } from "../../src/platform/crash-reports";
import { newId as newWebId } from "../../src/platform/ids.web";
import { openInMaps } from "../../src/platform/maps";
import { usePhotoSource } from "../../src/hooks/usePhotoSource";
import { SERVER } from "./fixtures";
import { enterAs, runApp } from "./running-app";

const NOWHERE = { lat: null, lng: null };

runApp();
beforeEach(() => jest.clearAllMocks());

test("a photo is shown from the device until it is sent, and then with the token", async () => {
  await enterAs("viewer");
  const { result, unmount } = renderHook(() => [
    usePhotoSource({ id: "p", jobId: "job", storagePath: "" }),
    usePhotoSource({ id: "p", jobId: "job", storagePath: "key" }),
  ]);
  unmount();
  expect(result.current).toEqual([
    { uri: "file:///documents/unsent-photos/p.jpg" },
    { uri: `${SERVER}/jobs/job/photos/p/file?size=thumb`, headers: { Authorization: "Bearer token-viewer" } },
  ]);
});

test("maps get the pin, or else the address", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const site = { address: "4 Kiln & Co Rd", suburb: "Ryde" };
  await openInMaps({ ...site, lat: 0, lng: 151.2 });
  await openInMaps({ ...site, ...NOWHERE });
  const base = Platform.OS === "ios" ? "https://maps.apple.com/?q=" : "geo:0,0?q=";
  expect(openURL.mock.calls).toEqual([[`${base}0%2C151.2`], [`${base}4%20Kiln%20%26%20Co%20Rd%2C%20Ryde`]]);
});

test("Sentry is off without a DSN", () => {
  startCrashReports();
  expect(init).not.toHaveBeenCalled();
});

test("what Sentry sends says where it broke, and nothing that a user typed", () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = "http://key@127.0.0.1/1";
  startCrashReports();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  const crash = new Error("SECRET");
  reportCrash(crash);
  expect(captureException).toHaveBeenCalledWith(crash);
  const { beforeSend, sendDefaultPii } = jest.mocked(init).mock.calls[0]![0];
  expect(sendDefaultPii).toBe(false);
  const frames = [{ filename: "app.js", lineno: 7, vars: { notes: "SECRET" } }];
  const event: ErrorEvent = {
    type: undefined,
    message: "SECRET",
    user: { email: "SECRET" },
    request: { url: "/reports?client=SECRET" },
    extra: { form: "SECRET" },
    breadcrumbs: [{ message: "SECRET" }],
    contexts: { device: { name: "SECRET's phone" } },
    exception: { values: [{ type: "TypeError", value: "SECRET", stacktrace: { frames } }] },
  };
  const report = JSON.stringify(beforeSend!(event, {}));
  expect(report).not.toContain("SECRET");
  expect(report).toMatch(/TypeError.*app\.js/);
});

test("the web build's ids are version 4 UUIDs", () => {
  expect(newWebId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test.each([
  [" 192.168.1.20:8000 ", "http://192.168.1.20:8000"],
  ["Jobs.Example.com/", "https://jobs.example.com"],
  ["HTTP://yard.example.com:8000/app/", "http://yard.example.com:8000"],
  ["", undefined],
  ["ftp://example.com", undefined],
  ["two words", undefined],
])("the server address %j reads as %s", (typed, url) => {
  expect(readServerUrl(typed).value).toBe(url);
});
