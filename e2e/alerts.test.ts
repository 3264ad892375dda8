import { HOUR_MS, instantAt } from "@concrete/domain";
import { expect, test } from "vitest";

import { openTab, realApp, sees, ZONE } from "./support/browser.js";

const app = realApp();

const at = (hour) => instantAt("2027-03-18", hour * HOUR_MS, ZONE);
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

async function crewOnJob(taskCount = 0) {
  const owner = await app.newCompany();
  const crew = await owner.hire("Crew A");
  const job = await owner.addJob({ startAt: at(7), endAt: at(15), assigneeIds: [crew.id] });
  for (let n = 0; n < taskCount; n += 1)
    await owner.post(`/jobs/${job.id}/tasks`, { title: `Task ${n}`, assigneeId: crew.id });
  return { owner, crew, job };
}

async function openAlerts(account) {
  const page = await app.open(account);
  await openTab(page, /^Alerts/);
  return page;
}

const unreadOf = (account) =>
  expect.poll(async () => (await account.get("/alerts")).unreadCount, { timeout: 30_000 });

test("an alert about a job that one has left opens a plain message", async () => {
  const { owner, crew, job } = await crewOnJob();
  await owner.patch(`/jobs/${job.id}`, { assigneeIds: [owner.id] });
  const page = await openAlerts(crew);
  await button(page, /^You are no longer on J-0001/).click();
  await sees(page, "You are not on this job");
  expect(await button(page, "Retry").count()).toBe(0);
});

test("one tap reads 61 alerts", async () => {
  const { crew } = await crewOnJob(60);
  const page = await openAlerts(crew);
  await sees(page, "61 unread");
  await button(page, /^Mark .* read$/).click();
  await unreadOf(crew).toBe(0);
  await page.getByRole("tab", { name: "Alerts", exact: true }).waitFor();
});

test("alerts read offline clear at once, and on the server later, but not one that came meanwhile", async () => {
  const { owner, crew, job } = await crewOnJob(2);
  const page = await openAlerts(crew);
  await sees(page, "3 unread");
  await page.context().setOffline(true);
  await button(page, /^Mark .* read$/).click();
  await page.getByRole("tab", { name: "Alerts", exact: true }).waitFor();

  await owner.post(`/jobs/${job.id}/tasks`, { title: "Strip forms", assigneeId: crew.id });
  await page.context().setOffline(false);
  await unreadOf(crew).toBe(1);
  await sees(page, "1 unread");
});
