import { HOUR_MS, instantAt } from "@concrete/domain";
import { describe, expect, test } from "vitest";

import { openTab, realApp, sees, ZONE } from "./support/browser.js";

/** Today is Wednesday 17 March 2027. */
const app = realApp();

const at = (hour) => instantAt("2027-03-18", hour * HOUR_MS, ZONE);
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

async function middleOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Stops the page's clock, so that a busy machine cannot stretch the gap between two taps. */
async function stopClock(page) {
  await page.clock.install({ time: app.now() });
  await page.clock.pauseAt(app.now().getTime() + 60_000);
}

/** The second tap strays a little, and comes once `next` has appeared. */
async function doubleTap(page, control, next, gapMs) {
  const [x, y] = await middleOf(control);
  await stopClock(page);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(gapMs);
  await next.waitFor();
  await page.touchscreen.tap(x + 6, y - 4);
  await page.clock.resume();
}

/** Every request that would change something. */
function watchWrites(page) {
  const writes = [];
  page.on("request", (request) => request.method() !== "GET" && writes.push(new URL(request.url()).pathname));
  return writes;
}

async function openFromMore(owner, name) {
  const page = await app.open(owner, { hasTouch: true });
  await openTab(page, "More");
  await button(page, new RegExp(`^${name}`)).click();
  return page;
}

describe.each([200, 800])("a double tap, %i ms apart,", (gapMs) => {
  test("only opens a Team row, Time zone or Financial year", async () => {
    const owner = await app.newCompany();
    for (const letter of "ABCDEFG") await owner.hire(`Crew ${letter}`);
    const page = await openFromMore(owner, "Team");
    const writes = watchWrites(page);
    const sheet = page.getByRole("dialog");
    const onlyOpens = async (name) => {
      await doubleTap(page, button(page, name), sheet, gapMs);
      expect(await sheet.count()).toBe(1);
      await button(sheet, "Close").click();
    };

    await onlyOpens(/^Crew G/);
    await button(page, "Back").click();
    await button(page, /^Settings/).click();
    await onlyOpens(/^Time zone/);
    await onlyOpens(/^Financial year/);
    expect(writes).toEqual([]);
  });

  test("schedules a draft without starting it", async () => {
    const owner = await app.newCompany();
    const plan = { startAt: at(7), endAt: at(15), assigneeIds: [owner.id], status: "draft" };
    const job = await owner.addJob(plan);
    const page = await app.open(owner, { hasTouch: true });
    await button(page, /J-0001/).click();
    await doubleTap(page, button(page, "Schedule"), button(page, "Start job"), gapMs);
    await sees(page, "Job scheduled");
    expect(await button(page, "Start job").count()).toBe(1);
    expect(await owner.get(`/jobs/${job.id}`)).toMatchObject({ status: "scheduled" });
  });
});

test("quick taps on Next week all count, and so does a quick tap elsewhere in a new sheet", async () => {
  const owner = await app.newCompany();
  await owner.addJob({ startAt: at(7), endAt: at(15), assigneeIds: [owner.id] });
  const page = await app.open(owner, { hasTouch: true });
  await openTab(page, "Schedule");
  await button(page, "Today 17 March").first().waitFor();
  await button(page, /^Share the forecast/).waitFor();
  const next = await middleOf(button(page, "Next week"));
  for (let taps = 0; taps < 3; taps += 1) await page.touchscreen.tap(...next);
  await button(page, "Mon 5 April").first().waitFor();

  await openTab(page, "Reports");
  const range = await middleOf(button(page, "Range: This month"));
  await stopClock(page);
  await page.touchscreen.tap(...range);
  await page.clock.runFor(100);
  await page.touchscreen.tap(...(await middleOf(button(page, /^Last month/))));
  await button(page, "Range: Last month").waitFor();
});
