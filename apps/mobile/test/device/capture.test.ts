import { Platform } from "react-native";

import { currentPlace } from "../../src/platform/location";
import { type PhotoOrigin, type PickedPhoto, pickPhoto, placeOfPhoto } from "../../src/platform/picker";
import { AT, deferred } from "../offline/fixtures";
import { gps, ON_SITE } from "../support/device/location";
import { picker } from "../support/device/picker";

const HERE = { lat: ON_SITE.latitude, lng: ON_SITE.longitude };
const NOWHERE = { lat: null, lng: null };
const ELSEWHERE = { latitude: -33.85, longitude: 151.18 };

beforeEach(() => void jest.useFakeTimers({ now: new Date(AT) }));
afterEach(() => void jest.useRealTimers());

async function pick(source: PhotoOrigin): Promise<PickedPhoto> {
  const result = await pickPhoto(source);
  if (result.outcome !== "picked") throw new Error(result.outcome);
  return result.photo;
}

test("a camera photo is stamped with now and here", async () => {
  const photo = await pick("camera");
  expect([photo.takenAt, await placeOfPhoto(photo)]).toEqual([AT, HERE]);
});

test("a gallery photo keeps its own time, and never gets today's position", async () => {
  picker.exif = { DateTimeOriginal: "2027:03:01 09:30:00", OffsetTimeOriginal: "+11:00" };
  const photo = await pick("gallery");
  const inPhonesZone = new Date(2027, 2, 1, 9, 30).toISOString();
  expect(photo.takenAt).toBe(Platform.OS === "ios" ? "2027-02-28T22:30:00.000Z" : inPhonesZone);
  expect(await placeOfPhoto(photo)).toEqual(NOWHERE);
});

test.each(["0000:00:00 00:00:00", "    :  :     :  :  ", "2027:02:31 09:30:00"])(
  "the EXIF date %j counts as none",
  async (DateTimeOriginal) => {
    // Node rejects a month or day of 0. Hermes counts back from it.
    const parse = Date.parse;
    jest
      .spyOn(Date, "parse")
      .mockImplementation((text) => (text.startsWith("0000-00-00") ? Date.UTC(-1, 10, 30) : parse(text)));
    picker.exif = { DateTimeOriginal };
    expect((await pick("gallery")).takenAt).toBe(AT);
  },
);

test("with the camera refused, the gallery still works", async () => {
  picker.cameraAllowed = false;
  expect(await pickPhoto("camera")).toEqual({ outcome: "refused" });
  expect((await pick("gallery")).takenAt).toBe(AT);
});

test("a refused or slow location gives no coordinates", async () => {
  gps.allowed = false;
  expect(await currentPlace()).toEqual(NOWHERE);
  Object.assign(gps, { allowed: true, current: deferred().promise });
  const place = currentPlace();
  await jest.advanceTimersByTimeAsync(8000);
  expect(await place).toEqual(NOWHERE);
});

test("the time spent reading the permission prompt is not counted against the fix", async () => {
  const response = deferred<boolean>();
  gps.allowed = response.promise;
  const place = currentPlace();
  await jest.advanceTimersByTimeAsync(20_000);
  response.resolve(true);
  expect(await place).toEqual(HERE);
});

test("an approximate location is not stored", async () => {
  gps.current = { ...ELSEWHERE, accuracy: 3000 };
  expect(await currentPlace()).toEqual(NOWHERE);
});

test.each([
  ["from a phone tower", { accuracy: 1500, ageMs: 1000 }],
  ["from the drive here", { accuracy: 5, ageMs: 50_000 }],
])("a last known fix %s gives way to a new one", async (_name, quality) => {
  gps.lastKnown = { ...ELSEWHERE, ...quality };
  expect(await currentPlace()).toEqual(HERE);
});
