import NetInfo from "@react-native-community/netinfo";
import { type ErrorEvent, init } from "@sentry/react-native";
import { renderHook } from "@testing-library/react-native";
import * as Picker from "expo-image-picker";
import * as Location from "expo-location";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";

import { readServerUrl } from "../../src/offline/server-address";
import { startCrashReports, withoutUserContent } from "../../src/services/crash-reports";
import { newId as newWebId } from "../../src/services/ids.web";
import { currentPlace } from "../../src/services/location";
import { openInMaps } from "../../src/services/maps";
import { usePhotoSource } from "../../src/services/photo-source";
import { pickPhoto, placeOfPhoto } from "../../src/services/picker";
import { shareCsv } from "../../src/services/sharing";
import { disk } from "../support/device/file-system";
import { AT, deferred, SERVER } from "./fixtures";
import { enterAs, runApp, server, settle } from "./running-app";

const NOWHERE = { lat: null, lng: null };
const REFUSED = { granted: false } as never;

runApp();
beforeEach(() => jest.clearAllMocks());

test("sharing writes the CSV byte for byte, under a safe name, and opens the share sheet", async () => {
  await enterAs("sharer", "manager");
  const bytes = Uint8Array.from([0xef, 0xbb, 0xbf, 0x61]);
  server.replies.set("GET /reports/jobs.csv", bytes);
  for (let times = 0; times < 2; times += 1) await shareCsv("/reports/jobs.csv", "jobs A/B Council.csv");
  const uri = "file:///cache/jobs-A-B-Council.csv";
  expect(disk.get(uri)).toEqual(bytes);
  expect(shareAsync).toHaveBeenLastCalledWith(uri, expect.objectContaining({ mimeType: "text/csv" }));
});

test("a refused export shares nothing, and says why", async () => {
  await enterAs("sharer");
  server.replies.set("GET /reports/jobs.csv", { statusCode: 403, message: "Managers only." });
  await expect(shareCsv("/reports/jobs.csv", "jobs.csv")).rejects.toThrow("Managers only.");
  expect(shareAsync).not.toHaveBeenCalled();
});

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

test("the connection is judged by our own server", async () => {
  await enterAs("prober");
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER}/health` }),
  );
});

test("a camera photo is stamped with now and here", async () => {
  const picked = await pickPhoto("camera");
  expect(picked).toMatchObject({ photo: { takenAt: AT } });
  expect("photo" in picked && (await placeOfPhoto(picked.photo))).toEqual({ lat: -33.87, lng: 151.21 });
});

test("a gallery photo keeps its own time, and never gets today's position", async () => {
  const exif = { DateTimeOriginal: "2027:03:01 09:30:00", OffsetTimeOriginal: "+11:00" };
  const asset = { uri: "file:///cache/old.jpg", width: 1, height: 1, exif };
  jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  const picked = await pickPhoto("gallery");
  expect(picked).toMatchObject({ photo: { takenAt: "2027-02-28T22:30:00.000Z" } });
  expect("photo" in picked && (await placeOfPhoto(picked.photo))).toEqual(NOWHERE);
});

test("with the camera refused, the gallery still works", async () => {
  jest.mocked(Picker.requestCameraPermissionsAsync).mockResolvedValueOnce(REFUSED);
  expect(await pickPhoto("camera")).toEqual({ outcome: "refused" });
  expect(await pickPhoto("gallery")).toMatchObject({ outcome: "picked", photo: { takenAt: AT } });
});

test("a refused or slow location gives no coordinates", async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce(REFUSED);
  expect(await currentPlace()).toEqual(NOWHERE);
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValueOnce(deferred<never>().promise);
  const place = currentPlace();
  await settle(8000);
  expect(await place).toEqual(NOWHERE);
});

test("maps get the pin, or else the address", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const site = { address: "4 Kiln & Co Rd", suburb: "Ryde" };
  await openInMaps({ ...site, lat: 0, lng: 151.2 });
  await openInMaps({ ...site, ...NOWHERE });
  const base = Platform.OS === "ios" ? "https://maps.apple.com/?q=" : "geo:0,0?q=";
  expect(openURL.mock.calls).toEqual([[`${base}0%2C151.2`], [`${base}4%20Kiln%20%26%20Co%20Rd%2C%20Ryde`]]);
});

test("Sentry is off without a DSN, and filtered with one", () => {
  startCrashReports("");
  expect(init).not.toHaveBeenCalled();
  startCrashReports("http://key@127.0.0.1/1");
  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: withoutUserContent, sendDefaultPii: false }),
  );
});

test("a crash report says where it broke, and nothing that a user typed", () => {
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
  const report = JSON.stringify(withoutUserContent(event));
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
