import { expect, test } from "vitest";

import { openTab, realApp, sees, seriousViolations, SIZES } from "./support/browser.js";
import { addPhoto, button, crewedJob, fill, input, openJob, section, TODAY_7AM } from "./support/jobs.js";

const app = realApp();
const SLAB = { label: "North bay", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1 };
const ORDER = {
  supplier: "Hills Readymix",
  material: "N25",
  quantity: 2,
  unit: "m3",
  deliveryAt: "2027-03-19T07:00:00+11:00",
};

test("the calculator names each bad field, keeps what was typed, and saves to a job", async () => {
  const { crew, job, stored } = await crewedJob(app);
  const page = await app.open(crew);
  await openTab(page, "Calculator");
  await fill(page, { Length: "1,200", Width: "3", Depth: "100" });
  await button(page, "Save to job").click();
  await sees(page, '"1,200" could mean 1.2 or 1200.');
  await sees(page, "Depth must be more than 0 and at most 5 m.");
  expect(await input(page, "Length").inputValue()).toBe("1,200");

  await fill(page, { Length: " 12 ", Depth: "0,1" });
  await button(page, "Save to job").click();
  await page.getByRole("dialog").getByRole("button", { name: job.ref }).click();
  await sees(page, `Saved to ${job.ref}.`);
  expect((await stored()).measurements).toMatchObject([{ label: "Slab", volumeM3: 3.6, orderM3: 4 }]);
});

test("the shortfall is ordered from the last supplier with one tap, and cancelling lists the live orders", async () => {
  const { manager, job, stored } = await crewedJob(app, { measurements: [SLAB], materials: [ORDER] });
  const page = await app.open(manager);
  await openJob(page, job);
  await button(page, "Order 1.4 m³").click();
  await button(page, "Save order").click();
  await sees(page, "Order saved.");
  expect((await stored()).materials).toContainEqual(
    expect.objectContaining({ supplier: "Hills Readymix", quantity: 1.4, isConcrete: true }),
  );

  await button(page, "Cancel job").click();
  await sees(page.getByRole("dialog"), "Hills Readymix: 2.0 m³ N25, Fri 19 Mar, 7:00 am");
  await button(page.getByRole("dialog"), "Cancel job").click();
  await sees(page, "Job cancelled.");
  await button(page, "Edit notes").click();
  await fill(page, { Notes: "Council withdrew the order" });
  await button(page, "Save notes").click();
  await sees(page, "Notes saved.");
  expect(await stored()).toMatchObject({ status: "cancelled", notes: "Council withdrew the order" });
});

test("an edit sends only its own fields, and says whose change it replaced", async () => {
  const { manager, job, stored } = await crewedJob(app);
  const partner = await manager.hire("Priya Nair");
  await manager.patch(`/team/${partner.id}`, { role: "manager" });
  const page = await app.open(manager);
  await openJob(page, job);
  await button(page, "Edit job").click();
  await fill(page, { "Quoted price ($)": "$1,200.50", "Latitude (optional)": "-33.7727, 151.0818" });
  await partner.patch(`/jobs/${job.id}`, { notes: "Gate code 4410", quotedPrice: "900.00" });
  await button(page, "Save job").click();

  await sees(page, /edited by Priya Nair/i);
  expect(await stored()).toMatchObject({
    quotedPrice: "1200.50",
    notes: "Gate code 4410",
    lat: -33.7727,
    lng: 151.0818,
  });
});

test("leaving an edited form asks first, and a draft can be deleted from it", async () => {
  const { manager, job } = await crewedJob(app, { status: "draft" });
  const page = await app.open(manager);
  await openJob(page, job);
  await button(page, "Edit job").click();
  await fill(page, { Notes: "Half a thought" });
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  expect(await input(page, "Notes").inputValue()).toBe("Half a thought");

  await button(page, "Delete draft").click();
  await button(page.getByRole("dialog"), "Delete draft").click();
  await sees(page, "No jobs yet");
  expect((await manager.get("/jobs")).items).toEqual([]);
});

test("Mine narrows the list to jobs with an open task, and opening a job clears its dot", async () => {
  const { manager, crew, job } = await crewedJob(app);
  const other = await manager.addJob({ startAt: TODAY_7AM, assigneeIds: [crew.id] });
  const managerPage = await app.open(manager);
  await openJob(managerPage, job);
  await button(managerPage, "Add task").click();
  await fill(managerPage, { Title: "Cut the joints" });
  await button(managerPage, "Save task").click();
  await sees(managerPage, "Task saved.");

  const page = await app.open(crew, { viewport: SIZES.landscape });
  await sees(page, other.ref);
  await page.getByRole("checkbox", { name: "Mine" }).click();
  await page.getByText(other.ref).waitFor({ state: "detached" });
  const dot = page.getByRole("img", { name: "Unread alert" });
  await dot.waitFor();
  await openJob(page, job);
  await sees(section(page, "Tasks"), "Cut the joints");
  await dot.waitFor({ state: "detached" });
  expect(await seriousViolations(page)).toEqual([]);
});

test("a photo saved after a colleague's sign-off stays on the device until it is discarded", async () => {
  const { manager, crew, job, stored } = await crewedJob(app, {
    status: "in_progress",
    photos: ["before", "finish"],
  });
  const page = await app.open(crew);
  await openJob(page, job);
  await page.context().setOffline(true);
  await manager.post(`/jobs/${job.id}/sign-off`, { checklist: {} });
  await addPhoto(page, "pour");
  await page.context().setOffline(false);

  await button(page, /1 could not be sent/).click();
  const item = page.getByRole("group", { name: "Pour photo" });
  await sees(item, /completed/);
  const retried = page.waitForResponse((response) => response.url().endsWith("/photos"));
  await button(item, "Retry").click();
  expect((await retried).status()).toBe(409);
  await sees(item, "Not sent");

  const download = page.waitForEvent("download");
  await button(item, "Share").click();
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);

  await button(item, "Discard").click();
  await button(page.getByRole("dialog"), "Keep").click();
  await button(item, "Discard").click();
  await button(page.getByRole("dialog"), "Discard").click();
  await sees(page, "Everything is sent");
  expect((await stored()).photos).toHaveLength(2);
});
