import { expect, test } from "vitest";

import { openTab, realApp, sees, seriousViolations } from "./support/browser.js";
import { button, choose, crewedJob, fill, input, openJob, section } from "./support/jobs.js";

const app = realApp();
const at = (date, time) => new Date(`2027-03-${date}T${time}:00+11:00`).toISOString();
const truck = (date) => ({
  supplier: "Hills Readymix",
  material: "N25",
  quantity: 2,
  unit: "m3",
  status: "confirmed",
  deliveryAt: at(date, "08:00"),
});
const THURSDAY = { status: "scheduled", startAt: at(18, "07:00") };

async function openEditor(manager, job) {
  const page = await app.open(manager);
  await openJob(page, job);
  await button(page, "Edit job").click();
  return page;
}

/** A job of two, on which the first has a task. */
async function sharedJob() {
  const setup = await crewedJob(app, { ...THURSDAY, materials: [truck(18)] });
  const { manager, crew, job } = setup;
  const mate = await manager.hire("Crew B");
  await manager.patch(`/jobs/${job.id}`, { assigneeIds: [crew.id, mate.id] });
  await manager.post(`/jobs/${job.id}/tasks`, {
    title: "Box up",
    assigneeId: crew.id,
    dueAt: at(18, "07:30"),
  });
  return { ...setup, mate };
}

test("the editor says what a new start and a smaller crew take along, and then does it", async () => {
  const { manager, crew, mate, job, stored } = await sharedJob();
  const page = await openEditor(manager, job);
  await fill(page, { Start: "2027-03-22T07:00" });
  await sees(page, "Thu 18 Mar, 8:00 am → Mon 22 Mar, 8:00 am");
  await sees(page, "Box up: due Mon 22 Mar, 7:30 am");
  await page.getByRole("checkbox", { name: crew.name }).click();
  await sees(page, `Box up: from ${crew.name} to Crew B`);
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, "Save job").click();
  await sees(page, "Job saved.");
  expect(await stored()).toMatchObject({
    materials: [{ deliveryAt: at(22, "08:00"), status: "ordered" }],
    tasks: [{ assigneeId: mate.id, dueAt: at(22, "07:30") }],
  });
});

test("a delivery that is left behind needs attention until it is moved", async () => {
  const { manager, job, stored } = await crewedJob(app, { ...THURSDAY, materials: [truck(18)] });
  const page = await openEditor(manager, job);
  await fill(page, { Start: "2027-03-22T07:00" });
  await page.getByRole("checkbox", { name: /N25/ }).click();
  await sees(page, "Concrete would come on a day with no work");
  await button(page, "Save job").click();
  await sees(page, "Job saved.");
  await button(page, "Back").click();

  await openTab(page, "Schedule");
  await button(page, /^Needs attention/).click();
  await sees(page, "Concrete comes tomorrow, but the job works 22 Mar");
  await button(page, `Move delivery: ${job.ref}`).click();
  await sees(page, "It was Thu 18 Mar, 8:00 am.");
  await button(page, "Save order").click();
  await page.getByText("Wrong-day delivery").first().waitFor({ state: "detached" });
  expect((await stored()).materials).toMatchObject([{ deliveryAt: at(22, "07:00"), status: "ordered" }]);
});

test("a job goes ahead without a deactivated member", async () => {
  const { manager, crew, mate, job, stored } = await sharedJob();
  await manager.patch(`/team/${crew.id}`, { active: false });
  const page = await app.open(manager);
  await openTab(page, "Schedule");
  await button(page, /^Needs attention/).click();
  await button(page, `Change crew: ${job.ref}`).waitFor();
  await button(page, `Go ahead without: ${job.ref}`).click();
  await button(page.getByRole("dialog"), "Go ahead").click();
  await sees(page, `${job.ref} goes ahead without`);
  expect(await stored()).toMatchObject({ assigneeIds: [mate.id], tasks: [{ assigneeId: mate.id }] });
});

test("an end at midnight is shown as the day before, and is saved as it was", async () => {
  const endAt = at(20, "00:00");
  const { manager, crew, job, stored } = await crewedJob(app, { ...THURSDAY, endAt });
  const page = await app.open(manager);
  await openTab(page, "Schedule");
  await button(page, new RegExp(`^${crew.name}, Thu 18 Mar`)).click();
  await page.getByRole("dialog").getByRole("button", { name: /^Move/ }).click();
  await sees(page, /^Ends Fri 19 Mar → Mon 22 Mar$/);

  const editor = await openEditor(manager, job);
  expect(await input(editor, "End").inputValue()).toBe("2027-03-19T23:59");
  await fill(editor, { Notes: "Gate code 4" });
  await button(editor, "Save job").click();
  await sees(editor, "Job saved.");
  expect(await stored()).toMatchObject({ endAt, notes: "Gate code 4" });
});

test.each([
  ["Remove the pin", null],
  ["Keep the pin", -33.77],
])("a new address on a pinned job is not saved without a response: %s", async (answer, lat) => {
  const { manager, job, stored } = await crewedJob(app, { ...THURSDAY, lat: -33.77, lng: 151.08 });
  const page = await openEditor(manager, job);
  await fill(page, { "Site address": "8 Church St" });
  await button(page, "Save job").click();
  await sees(page, "Choose whether the pin is still right.");
  await choose(page, "Map pin", answer);
  await button(page, "Save job").click();
  await sees(page, "Job saved.");
  expect(await stored()).toMatchObject({ address: "8 Church St", lat });
});

test("a cancelled job's order is marked cancelled", async () => {
  const { manager, job, stored } = await crewedJob(app, { ...THURSDAY, materials: [truck(18)] });
  const page = await app.open(manager);
  await openJob(page, job);
  await button(page, "Cancel job").click();
  await button(page.getByRole("dialog"), "Cancel job").click();
  await button(section(page, "Materials"), /^Mark cancelled/).click();
  await sees(page, "Order cancelled.");
  expect((await stored()).materials).toMatchObject([{ status: "cancelled" }]);
});

test("a blank price reads No price, and stays blank in the editor", async () => {
  const { manager, job } = await crewedJob(app, { ...THURSDAY, quotedPrice: "0" });
  const page = await app.open(manager);
  await openJob(page, job);
  await sees(page, "No price");
  await button(page, "Edit job").click();
  expect(await input(page, "Quoted price ($)").inputValue()).toBe("");
});

test("a date that the browser would finish by guessing is refused", async () => {
  const { manager, job, stored } = await crewedJob(app, THURSDAY);
  const page = await openEditor(manager, job);
  await input(page, "Start").pressSequentially("0");
  await button(page, "Save job").click();
  await sees(page, "Finish the date and time, or clear it.");
  expect(await stored()).toMatchObject({ startAt: THURSDAY.startAt });

  await fill(page, { Start: "2027-03-22T07:00" });
  await button(page, "Save job").click();
  await sees(page, "Job saved.");
  expect(await stored()).toMatchObject({ startAt: at(22, "07:00") });
});
