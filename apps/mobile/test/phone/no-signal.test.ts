import { shareAsync } from "expo-sharing";

import { disk, upload } from "../support/device/file-system";
import {
  accepted,
  connect,
  killAndRelaunch,
  loseSignal,
  pass,
  runPhone,
  shows,
  signIn,
  tap,
} from "../support/phone";
import { Refusal } from "../support/stand-in";
import { JOB, openJob, PHOTOS, takePhoto } from "./site";

runPhone();

const keptPhotos = (): string[] => [...disk.keys()].filter((uri) => uri.startsWith("file:///documents/"));

test("a refused photo can be shared from Unsent, and sent again", async () => {
  const server = await signIn("crew", JOB, { [PHOTOS]: new Refusal(413, "That photo is too large.") });
  await openJob();
  await takePhoto("Before");
  await tap(/could not be sent/);
  expect(shows("That photo is too large.")).toBe(true);

  await tap("Share");
  expect(shareAsync).toHaveBeenCalledWith(
    keptPhotos()[0],
    expect.objectContaining({ mimeType: "image/jpeg" }),
  );
  server.responses[PHOTOS] = accepted;
  await tap("Retry");
  await pass(1000);
  expect([shows("Everything is sent"), keptPhotos()]).toEqual([true, []]);
});

test("photos outlast a kill mid-upload and a cold start with no signal, and are then sent once each", async () => {
  await signIn("crew", JOB);
  await openJob();
  upload.mockClear().mockImplementationOnce(() => new Promise(() => undefined));
  await takePhoto("Before");
  await loseSignal();
  await takePhoto("Pour");

  await killAndRelaunch();
  await openJob();
  expect([shows(/4 Kiln Road/), shows("Still to take: boxing, finish.")]).toEqual([true, true]);

  const server = await connect("crew", JOB, { [PHOTOS]: accepted });
  await pass(60_000);
  expect(server.callsTo(PHOTOS).map(({ body }) => body)).toMatchObject([
    { stage: "before" },
    { stage: "pour" },
  ]);
  const [cut, repeated] = upload.mock.calls.map(([, { headers }]) => headers?.["Idempotency-Key"]);
  expect([repeated, keptPhotos()]).toEqual([cut, []]);
});
