import { readFile } from "node:fs/promises";

import { expect, test } from "vitest";

import { openTab, realApp, sees, seriousViolations, tapCounter } from "./support/browser.js";
import { button } from "./support/jobs.js";

const app = realApp();
const onDay = (day) => ({ startAt: `2027-${day}T07:00:00+11:00`, endAt: `2027-${day}T15:00:00+11:00` });

test("the owner sees work arrive, reaches the latest photo in two taps, and keeps the day offline", async () => {
  const owner = await app.newCompany();
  const worker = await owner.hire("Crew A");
  const job = await owner.addJob({ ...onDay("03-17"), assigneeIds: [worker.id] });
  const page = await app.open(owner);
  await openTab(page, "Schedule");
  await sees(page, "1 not started");

  await worker.post(`/jobs/${job.id}/start`, { startedAt: "2027-03-17T06:55:00+11:00" });
  await worker.addPhoto(job.id, "before", "2027-03-17T07:05:00+11:00");
  await worker.addPhoto(job.id, "boxing", "2027-03-17T08:10:00+11:00");
  await sees(page, "1 under way");

  const taps = tapCounter();
  await taps.on(button(page, /^Today.*under way/));
  await sees(page, "Started by Crew A, 6:55 am");
  await sees(page, "2 photos");
  expect(await seriousViolations(page)).toEqual([]);
  await taps.on(button(page, /(Before|Boxing) \d:\d\d am$/).first());
  await sees(page.getByRole("dialog"), "1 of 2");
  await sees(page.getByRole("dialog"), /8:10 am/);
  expect(taps.count).toBe(2);
  await button(page, "Close").click();

  await page.route(/\/today\?/, (route) => route.abort());
  await page.reload();
  await openTab(page, "Schedule");
  await button(page, /^Today.*under way/).click();
  await sees(page, /^As it stood on/);
  await sees(page, "Started by Crew A, 6:55 am");
});

test("a start that was tapped with no signal keeps the time of the tap", async () => {
  const owner = await app.newCompany();
  const worker = await owner.hire("Crew A");
  await owner.addJob({ ...onDay("03-17"), assigneeIds: [worker.id] });
  const page = await app.open(worker);
  await button(page, /J-0001/).click();
  await button(page, "Start job").waitFor();
  await page.context().setOffline(true);
  await button(page, "Start job").click();
  await button(page, "Sign off").waitFor();
  const tappedBy = app.now().getTime();

  app.advance(3 * 3_600_000);
  await page.clock.setSystemTime(app.now());
  await page.context().setOffline(false);
  const started = async () => (await owner.get("/today")).jobs[0].started;
  await expect.poll(started, { timeout: 30_000 }).toMatchObject({ by: worker.id });
  expect(Math.abs(Date.parse((await started()).at) - tappedBy)).toBeLessThan(10 * 60_000);
});

test("Settings adds a state's holidays and moves the work off them, and the programme follows", async () => {
  const owner = await app.newCompany();
  const worker = await owner.hire("Crew A");
  await owner.addJob({ ...onDay("03-26"), assigneeIds: [worker.id], quotedPrice: "48213.57" });
  await owner.addJob({ ...onDay("03-19"), assigneeIds: [worker.id], client: "Ridgeline Homes" });
  await owner.post("/closed-days", { from: "2027-03-19", to: "2027-03-19", name: "Show day" });
  const page = await app.open(owner);
  await openTab(page, "More");
  await button(page, /^Settings/).click();
  await sees(page, "Still booked then: J-0002");
  await button(page, /^Move work/).click();
  await button(page, "Move 1 job").click();
  await page.getByText("Still booked then").waitFor({ state: "hidden" });

  await button(page, /^Add public holidays/).click();
  await button(page, /^State or region/).click();
  await button(page, "New South Wales").click();
  await button(page, "State or region: New South Wales").waitFor();
  await sees(page, "1 job is held up");
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, "Add and move 1 job").click();
  await button(page, /^Remove Good Friday, Fri 26 Mar/).waitFor();
  expect(await seriousViolations(page)).toEqual([]);

  await page.goto(`${app.url}/app/`);
  await openTab(page, "Schedule");
  await button(page, /^Share the forecast/).click();
  await button(page, /^Client's programme/).click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Northside Council").click(),
  ]);
  const [, ...rows] = (await readFile(await download.path(), "utf8")).trim().split("\r\n");
  expect(rows).toEqual([
    "J-0001,Northside Council,,Footpath,1 Sample Street,,2027-03-30,2027-03-30,1,scheduled",
  ]);
});
