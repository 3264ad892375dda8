import { Platform } from "react-native";

import { AT } from "../offline/fixtures";
import { upload } from "../support/device/file-system";
import { pictureIn } from "../support/device/images";
import { gps, ON_SITE } from "../support/device/location";
import { picker } from "../support/device/picker";
import { accepted, killAndRelaunch, runPhone, shows, signIn, tap, type, ui } from "../support/phone";
import type { StandIn } from "../support/stand-in";
import { chooseStage, JOB, openJob, PHOTOS } from "./site";

const HERE = { lat: String(ON_SITE.latitude), lng: String(ON_SITE.longitude) };
const androidTest = Platform.OS === "android" ? test : test.skip;
let server: StandIn;

runPhone();
beforeEach(async () => {
  server = await signIn("crew", JOB, { [PHOTOS]: accepted });
  await openJob();
  await tap("Add photo");
});

const photosSent = (): unknown[] => server.callsTo(PHOTOS).map(({ body }) => body);

test("a camera photo reaches the server shrunk, with its stage, caption and place", async () => {
  await chooseStage("Boxing");
  await tap("Take photo");
  await type("Caption (optional)", "North edge");
  await tap("Save photo");
  expect(photosSent()).toMatchObject([{ stage: "boxing", caption: "North edge", ...HERE }]);
  expect(pictureIn(upload.mock.lastCall?.[2])).toBe("jpeg 1600x1200");
});

test("with the camera refused, a gallery photo goes with its own time and no place", async () => {
  picker.cameraAllowed = false;
  picker.exif = { DateTimeOriginal: "2027:03:15 09:30:00" };
  await tap("Take photo");
  expect(shows("The camera is not allowed")).toBe(true);
  await tap("From gallery");
  await tap("Save photo");
  expect(photosSent()).toMatchObject([{ takenAt: new Date(2027, 2, 15, 9, 30).toISOString() }]);
  expect(photosSent()[0]).not.toHaveProperty("lat");
});

test("with location refused, the photo still goes", async () => {
  gps.allowed = false;
  await tap("Take photo");
  await tap("Save photo");
  expect(photosSent()).toMatchObject([{ stage: "before" }]);
  expect(photosSent()[0]).not.toHaveProperty("lat");
});

test("backing out of the camera saves nothing, and says what is needed", async () => {
  picker.outcome = "cancel";
  await tap("Take photo");
  await tap("Save photo");
  expect([shows("Take a photo or choose one first."), photosSent()]).toEqual([true, []]);
});

androidTest(
  "a photo comes back to its job and stage when Android ends the app behind the camera",
  async () => {
    picker.outcome = "endApp";
    await chooseStage("Pour");
    await type("Caption (optional)", "Second truck");
    await tap("Take photo");
    await killAndRelaunch();

    expect(ui().screen.getByLabelText("The photo to save")).toBeTruthy();
    await tap("Save photo");
    const thatMinute = expect.stringContaining(AT.slice(0, 16)) as string;
    expect(photosSent()).toMatchObject([
      { stage: "pour", caption: "Second truck", takenAt: thatMinute, ...HERE },
    ]);
    expect(shows("Sign off")).toBe(true);
  },
);
