import { ON_SITE } from "../support/device/location";
import { accepted, connect, loseSignal, pass, runPhone, shows, signIn, tap, type } from "../support/phone";
import type { SeenCall } from "../support/stand-in";
import { turnPicker } from "../support/system-picker";
import { JOB, openJob, photo, PHOTOS, SLAB, takePhoto } from "./site";

runPhone();

test("the editor's date and time pickers work in the company's zone, across a clock change", async () => {
  const server = await signIn("manager", JOB, { "POST /jobs": (call) => ({ ...JOB, ...accepted(call) }) });
  await tap("New job");
  await type("Job type", "Driveway");
  await type("Client or council", "Harbour Homes");
  await type("Site address", "9 Mill Lane");
  await tap(/^Start: /);
  expect(await turnPicker("2027-04-06T07:00")).toBe("2027-03-17T07:00");
  await tap(/^Start time: /);
  await turnPicker("2027-04-06T06:30");
  await tap(/^Start: /);
  expect(await turnPicker(null)).toBe("2027-04-06T06:30");
  await tap("Save draft");
  expect(server.callsTo("POST /jobs").map(({ body }) => body)).toMatchObject([
    { jobType: "Driveway", address: "9 Mill Lane", startAt: "2027-04-05T20:30:00.000Z" },
  ]);
});

test("a job is finished from its sheet with no signal, and the sign-off follows its photo", async () => {
  const job = { ...JOB, photos: [photo("before")], measurements: [SLAB] };
  await signIn("crew", job);
  await loseSignal();
  await openJob();
  await tap("Sign off");
  expect(shows("Still missing")).toBe(true);
  await takePhoto("Finish");
  await tap("Complete sign-off");
  expect(shows("Completed")).toBe(true);

  const arrived: string[] = [];
  const accept = (call: SeenCall): object => {
    arrived.push(call.path);
    return accepted(call);
  };
  const server = await connect("crew", job, { [PHOTOS]: accept, "POST /jobs/job/sign-off": accept });
  await pass(60_000);
  expect(arrived).toEqual(["/jobs/job/photos", "/jobs/job/sign-off"]);
  expect(server.callsTo("POST /jobs/job/sign-off")[0]?.body).toMatchObject({
    lat: ON_SITE.latitude,
    lng: ON_SITE.longitude,
  });
});
