/** Two people at odds over one job, in Chromium: what each reads, and what the server ends up with. */
import { expect, test } from "vitest";

import { openTab, realApp, sees, signIn } from "./support/browser.js";
import { addPhoto, button, crewedJob, fill, openJob, section } from "./support/jobs.js";

const app = realApp();
const BAY = { label: "North bay", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1 };

/** The crew member has the job open, and has just lost the signal. */
async function onSite() {
  const scene = await crewedJob(app, {
    status: "in_progress",
    photos: ["before", "finish"],
    measurements: [BAY],
  });
  const page = await app.open(scene.crew);
  await openJob(page, scene.job);
  await page.context().setOffline(true);
  const bayPath = `/jobs/${scene.job.id}/measurements/${(await scene.stored()).measurements[0].id}`;
  return { ...scene, page, bayPath, reconnect: () => page.context().setOffline(false) };
}

async function editLength(page, length) {
  await button(page, "Edit North bay").click();
  await fill(page, { Length: length });
  await button(page, "Save measurement").click();
  await button(page, "Save measurement").waitFor({ state: "detached" });
}

async function signOff(page) {
  await button(page, "Sign off").click();
  await button(page, "Complete sign-off").click();
  await button(page, "Complete sign-off").waitFor({ state: "detached" });
}

async function openFlagged(page, name) {
  await button(page, /1 could not be sent/).click();
  return page.getByRole("group", { name });
}

test("a delete that meets a later edit is flagged, and can be forced", async () => {
  const { manager, page, bayPath, stored, reconnect } = await onSite();
  await button(page, "Delete North bay").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await sees(page, "1 unsent change");
  await manager.patch(bayPath, { lengthM: 12 });
  await reconnect();

  const item = await openFlagged(page, "Delete measurement “North bay”");
  await sees(item, "Not deleted, because it has since been edited by Owner (length 12 m).");
  expect((await stored()).measurements).toMatchObject([{ lengthM: 12 }]);
  await button(item, "Delete anyway").click();
  await sees(page, "Everything is sent");
  expect((await stored()).measurements).toEqual([]);
});

test("a draft's delete takes what its sender saw, but is flagged for a photo that a colleague added since", async () => {
  const owner = await app.newCompany();
  const colleague = await owner.hire("Supervisor");
  await owner.patch(`/team/${colleague.id}`, { role: "manager" });
  const [seen, unseen] = [await owner.addJob(), await owner.addJob()];
  await colleague.addPhoto(seen.id, "before");
  const page = await app.open(owner);
  const confirmDelete = async () => {
    await button(page, "Delete draft").click();
    await button(page.getByRole("dialog"), "Delete draft").click();
  };
  await openJob(page, seen);
  await confirmDelete();
  await sees(page, "Draft deleted");

  await openJob(page, unseen);
  await button(page, "Add photo").waitFor();
  await page.context().setOffline(true);
  await confirmDelete();
  await colleague.addPhoto(unseen.id, "before");
  await page.context().setOffline(false);
  const item = await openFlagged(page, /Delete/);
  await sees(item, "Not deleted, because a colleague has since added 1 photo.");
  expect((await owner.get("/jobs")).items).toMatchObject([{ id: unseen.id }]);
  await button(item, "Delete anyway").click();
  await sees(page, "Everything is sent");
  expect((await owner.get("/jobs")).items).toEqual([]);
});

test("an edit of a deleted measurement holds the sign-off by name, shows what was typed, and is saved as new", async () => {
  const { manager, page, bayPath, stored, reconnect } = await onSite();
  await editLength(page, "14");
  await signOff(page);
  await manager.delete(bayPath);
  await reconnect();

  await sees(page, "Sign-off. Held back by a refused item: Edit measurement “North bay”.");
  await button(page, "Sign off").click();
  await sees(page, "Send or discard these before you sign off");
  expect(await button(page, "Complete sign-off").isDisabled()).toBe(true);
  await button(page, "Open unsent items").filter({ visible: true }).click();
  const item = page.getByRole("group", { name: "Edit measurement “North bay”" });
  await sees(item, "Length: 14 m");
  await button(item, "Save as new").click();
  await sees(page, "Everything is sent");
  expect(await stored()).toMatchObject({
    status: "completed",
    measurements: [{ ...BAY, lengthM: 14, late: false }],
  });
});

test("a sign-off refused for a new task completes once the task is ticked and it is signed again", async () => {
  const { manager, crew, job, page, stored, reconnect } = await onSite();
  await signOff(page);
  await manager.post(`/jobs/${job.id}/tasks`, { title: "Sweep up", assigneeId: crew.id });
  await reconnect();
  await sees(page, "1 could not be sent");
  await section(page, "Tasks")
    .getByRole("checkbox", { name: /Sweep up/ })
    .click();
  await expect.poll(async () => (await stored()).tasks[0].done).toBe(true);
  await signOff(page);
  await expect.poll(async () => (await stored()).status).toBe("completed");
});

test("both people get an edit notice, which outlasts a restart until it is dismissed", async () => {
  const { manager, job, page, reconnect } = await onSite();
  const office = await app.open(manager);
  await openTab(office, "Jobs");
  await openJob(office, job);
  await editLength(office, "12");
  await editLength(page, "14");
  await reconnect();

  const yours = "“North bay” was also edited by Owner. You replaced their length 12 m with 14 m.";
  await sees(page, yours);
  await page.goto(`${app.url}/app/`);
  await openJob(page, job);
  await sees(page, yours);
  await sees(office, "was also edited by Sam Reid. They replaced your length 12 m with 14 m.");
  await button(office, "Dismiss").click();
  await expect.poll(async () => (await manager.get("/alerts")).unreadCount).toBe(0);
  await sees(page, yours);
});

test("a shared phone says whose photo it keeps, and it arrives late at their next sign-in, at another address", async () => {
  const { manager, crew, job, page, stored, reconnect } = await onSite();
  await addPhoto(page, "pour");
  await button(page, /1 unsent change/).click();
  await button(page, "Change the server's address").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await sees(page, "This device keeps 1 unsent item until Sam Reid signs in again.");
  await reconnect();

  await signIn(page, manager);
  await openTab(page, "Jobs");
  await openJob(page, job);
  await sees(page, "This device keeps 1 unsent item for this job until Sam Reid signs in again.");
  await signOff(page);
  await page.goto(`${app.url}/app/`);
  await openTab(page, "More");
  await sees(page, "This device keeps 1 unsent item until Sam Reid signs in again.");
  await button(page, /^Settings/).click();
  await button(page, "Sign out").click();

  await button(page, /^Server: /).click();
  await fill(page, { "Server address": app.url.replace("127.0.0.1", "localhost") });
  await signIn(page, crew);
  await expect
    .poll(async () => (await stored()).photos.filter(({ late }) => late))
    .toMatchObject([{ stage: "pour" }]);
});

test("a phone whose clock says 2010 signs off at the true time, not when the signal returns", async () => {
  const { page, stored, reconnect } = await onSite();
  const trueMs = app.now().getTime();
  const HOUR_MS = 3_600_000;
  await page.context().clock.setSystemTime("2010-01-01T00:00:00Z");
  await signOff(page);
  app.advance(3 * HOUR_MS);
  await page.context().clock.setSystemTime("2010-01-01T03:00:00Z");
  await reconnect();
  await expect.poll(async () => (await stored()).status).toBe("completed");
  expect(Math.abs(Date.parse((await stored()).signOff.signedAt) - trueMs)).toBeLessThan(HOUR_MS);
});
