import { expect, test } from "vitest";

import { openTab, realApp, sees } from "./support/browser.js";
import {
  addPhoto,
  button,
  choose,
  crewedJob,
  fill,
  input,
  openJob,
  section,
  TODAY_7AM,
} from "./support/jobs.js";

const app = realApp();
/** Room for the app's next poll on a busy machine. */
const PUSH_WAIT_MS = 60_000;

function figure(page, name) {
  return page.getByRole("group", { name, exact: true });
}

async function openMeasurementForm() {
  const { crew, job, stored } = await crewedJob(app);
  const page = await app.open(crew);
  await openJob(page, job);
  await button(page, "Add measurement").click();
  return { page, stored };
}

test("check 2: scheduling a job with no assignee says that a crew member is needed, and it stays a draft", async () => {
  const manager = await app.newCompany();
  await manager.hire("Sam Reid");
  const page = await app.open(manager);
  await button(page, "New job").click();
  await button(page, "Footpath").click();
  await fill(page, {
    "Client or council": "Northside Council",
    "Site address": "4 Ray Road",
    Start: "2027-03-18T07:00",
  });
  await button(page, "Schedule").click();

  await sees(page, "A crew member is needed to schedule this job.");
  expect((await manager.get("/jobs")).items).toMatchObject([{ status: "draft", jobType: "Footpath" }]);
  expect(await input(page, "Site address").inputValue()).toBe("4 Ray Road");

  await page.getByRole("checkbox", { name: "Sam Reid" }).click();
  await button(page, "Schedule").click();
  await sees(page, "Job scheduled.");
  expect((await manager.get("/jobs")).items).toMatchObject([
    { status: "scheduled", startAt: "2027-03-17T20:00:00.000Z" },
  ]);
});

test("check 3: a slab of 10 × 3 × 0.1 m with 10% waste shows 3.0 m³ and an order of 3.4 m³", async () => {
  const { page, stored } = await openMeasurementForm();
  await fill(page, { Label: "North bay", Length: "10", Width: "3", Depth: "0.1" });

  expect(await input(page, "Waste").inputValue()).toBe("10");
  await sees(figure(page, "Volume"), /^3\.0 m³$/);
  await sees(figure(page, "Order"), /^3\.4 m³$/);

  await button(page, "Save measurement").click();
  await sees(page, "Measurement saved.");
  expect((await stored()).measurements).toMatchObject([{ volumeM3: 3, orderM3: 3.4 }]);
});

test("check 4: an excavation of 5 × 1 × 0.5 m with the default bulking shows 3.125 m³", async () => {
  const { page } = await openMeasurementForm();
  await choose(page, "Shape", "Excavation");
  await fill(page, { Length: "5", Width: "1", Depth: "0.5" });

  expect(await input(page, "Bulking factor").inputValue()).toBe("1.25");
  await sees(figure(page, "Volume"), /^3\.125 m³$/);
});

test("check 5: a crew member's list leaves out a job that is not theirs", async () => {
  const { manager, crew, job } = await crewedJob(app);
  const other = await manager.addJob({ startAt: TODAY_7AM, assigneeIds: [manager.id] });
  const [crewPage, managerPage] = [await app.open(crew), await app.open(manager)];

  await sees(managerPage, other.ref);
  await sees(crewPage, job.ref);
  expect(await crewPage.getByText(other.ref).count()).toBe(0);
});

test("check 6: a measurement and a photo added offline are queued, then reach the manager", async () => {
  const { manager, crew, job, stored } = await crewedJob(app);
  const managerPage = await app.open(manager);
  await openJob(managerPage, job);
  const page = await app.open(crew);
  await openJob(page, job);

  await page.context().setOffline(true);
  await sees(page, "Offline.");
  await button(page, "Add measurement").click();
  await fill(page, { Label: "North bay", Length: "10", Width: "3", Depth: "0,1" });
  await button(page, "Save measurement").click();
  await sees(section(page, "Measurements"), "Queued");
  await addPhoto(page, "before");
  await sees(section(page, "Photos"), "Queued");
  expect(await stored()).toMatchObject({ measurements: [], photos: [] });

  await page.context().setOffline(false);
  await expect
    .poll(stored)
    .toMatchObject({ measurements: [{ label: "North bay", depthM: 0.1 }], photos: [{ stage: "before" }] });
  await section(page, "Photos").getByText("Queued").waitFor({ state: "detached" });

  await button(managerPage, "Refresh").click();
  await sees(section(managerPage, "Measurements"), "North bay");
  const picture = section(managerPage, "Photos").locator("img").first();
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test("check 7: an order for tomorrow reaches the crew's device as a notification and an alert", async () => {
  const { manager, crew, job } = await crewedJob(app);
  const crewPage = await app.open(crew);
  await openTab(crewPage, "Alerts");
  await sees(crewPage, job.ref);
  // Headless Chromium has no notification tray, so this stands where the tray would be.
  await crewPage.evaluate(`
    window.notified = [];
    window.Notification = class {
      static permission = "granted";
      constructor(title, { body }) { notified.push(body); }
    };
    undefined`);

  const page = await app.open(manager);
  await openJob(page, job);
  await button(page, "Add order").click();
  await fill(page, {
    Supplier: "Hills Readymix",
    Material: "N25 concrete",
    Quantity: "3.4",
    Delivery: "2027-03-18T09:00",
  });
  await button(page, "Save order").click();
  await sees(page, "Order saved.");

  await expect
    .poll(() => crewPage.evaluate("notified"), { timeout: PUSH_WAIT_MS })
    .toContainEqual(expect.stringContaining("N25 concrete"));
  await button(crewPage, /N25 concrete/).waitFor();
});

test("check 8: signing off with an undone task lists it as missing, and the status is unchanged", async () => {
  const { crew, job, stored } = await crewedJob(app, ({ id }) => ({
    status: "in_progress",
    photos: ["before", "finish"],
    tasks: [{ title: "Cut the joints", assigneeId: id }],
  }));
  const page = await app.open(crew);
  await openJob(page, job);
  await button(page, "Sign off").click();

  await sees(page, "Task not done: Cut the joints");
  expect(await button(page, "Complete sign-off").isDisabled()).toBe(true);
  expect((await stored()).status).toBe("in_progress");
});

test("check 9: with everything done, sign-off completes the job and makes it read-only", async () => {
  const { crew, job, stored } = await crewedJob(app, ({ id }) => ({
    measurements: [{ label: "North bay", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1 }],
    tasks: [{ title: "Cut the joints", assigneeId: id }],
  }));
  const place = { permissions: ["geolocation"], geolocation: { latitude: -33.77, longitude: 151.08 } };
  const page = await app.open(crew, place);
  await openJob(page, job);
  await button(page, "Start job").click();
  await addPhoto(page, "before", "Take photo");
  await addPhoto(page, "finish");
  const task = page.getByRole("checkbox", { name: "Cut the joints" });
  await task.click();
  await button(page, "Sign off").click();
  await sees(page, "No boxing or pour photo");
  await page.getByRole("checkbox", { name: "Joints done" }).click();
  await button(page, "Complete sign-off").click();

  await sees(section(page, "Sign-off"), "Signed off by Sam Reid");
  await sees(page, /^Completed$/);
  expect(await task.isDisabled()).toBe(true);
  expect(await button(page, /^(Add|Edit|Delete|Sign off)/).count()).toBe(0);
  await expect.poll(stored).toMatchObject({
    status: "completed",
    signOff: {
      signedBy: crew.id,
      lat: -33.77,
      checklist: { "Joints done": true, "Site clean and safe": false },
    },
    photos: [
      { stage: "before", lat: -33.77 },
      { stage: "finish", lat: null },
    ],
  });
});
