/** A long page keeps its place and all its rows across changes of week, tab and screen. */
import { beforeAll, expect, test } from "vitest";

import { openTab, realApp, scrollTo, sees, SIZES } from "./support/browser.js";
import { button, TODAY_7AM } from "./support/jobs.js";

const app = realApp();
const SLAB = { label: "Path", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1, wastePct: 10 };
const NEXT_WEEK = "2027-03-24T07:00:00+11:00";
let owner;

beforeAll(async () => {
  owner = await app.newCompany();
  for (let n = 10; n < 26; n += 1) {
    const { id } = await owner.hire(`Crew ${n}`);
    const plan = { assigneeIds: [id], measurements: [SLAB], quotedPrice: "156026.26" };
    await owner.addJob({ ...plan, startAt: TODAY_7AM });
    await owner.addJob({ ...plan, startAt: NEXT_WEEK, jobType: "Driveway" });
  }
});

async function openSchedule() {
  const page = await app.open(owner);
  await openTab(page, "Schedule");
  await button(page, /^Crew 10, Wed 17 Mar/).waitFor();
  return page;
}

const topOf = async (locator) => (await locator.boundingBox()).y;
const isFocusable = (element) => (element.focus(), document.activeElement === element);

test("another week leaves the page where it is, and reaches the last row", async () => {
  const page = await openSchedule();
  const next = button(page, "Next week");
  await next.evaluate((element) => element.scrollIntoView({ block: "start" }));
  const top = await topOf(next);
  await next.click();
  await button(page, /^Crew 25, Wed 24 Mar: J-0032 Driveway/).waitFor();
  await sees(page, "Concrete, 22–28 Mar");
  expect(await button(page, /^Crew \d+, Wed 17 Mar/).count()).toBe(0);
  expect(await topOf(next)).toBe(top);
});

test("a week that was fetched ahead is refreshed when it is turned to", async () => {
  const page = await openSchedule();
  const fetchedAhead = page.waitForResponse(/schedule\?week=2027-03-22/);
  await page.reload();
  await openTab(page, "Schedule");
  await fetchedAhead;
  expect(await button(page, /^Crew \d+, Wed 24 Mar/).count()).toBe(0);

  const { items } = await owner.get("/jobs?q=J-0002");
  await owner.patch(`/jobs/${items[0].id}`, { jobType: "Ramp" });
  await button(page, "Refresh").click();
  await button(page, "Next week").click();
  await button(page, /^Crew 10, Wed 24 Mar: J-0002 Ramp/).waitFor();
  await expect.poll(() => button(page, /^Crew \d+, Wed 24 Mar/).count()).toBe(16);
});

test("the page is still scrolled to its end after another tab, and after a job sheet", async () => {
  const page = await openSchedule();
  const line = button(page, /^J-0003 Footpath/);
  await scrollTo(page, line);
  await button(page, "Refresh").scrollIntoViewIfNeeded();
  const top = await topOf(line);

  await openTab(page, "Reports");
  await sees(page, "QA coverage");
  expect(await line.count()).toBe(0);
  await openTab(page, "Schedule");
  expect(await topOf(line)).toBe(top);

  await line.click();
  await sees(page, "Sign-off");
  await button(page, "Back").click();
  expect(await topOf(line)).toBe(top);
});

test("a tab behind the open one is out of the keyboard's reach", async () => {
  const page = await openSchedule();
  await openTab(page, "Reports");
  await sees(page, "QA coverage");
  expect(await page.locator('[aria-label="Next week"]').evaluate(isFocusable)).toBe(false);
});

test("large values stay on their status's line on a tablet", async () => {
  const page = await app.open(owner, { viewport: SIZES.landscape });
  await openTab(page, "Reports");
  const heightOf = async (status) =>
    (await button(page, new RegExp(`^Jobs with status ${status}`)).boundingBox()).height;
  await expect.poll(async () => (await heightOf("Scheduled")) - (await heightOf("Draft"))).toBe(0);
  expect(await button(page, /^Jobs with status Scheduled/).textContent()).toContain("$4,992,840.32");
});

test("Reports mounts a card as it nears the screen, and the card then keeps its state", async () => {
  const { ref } = await owner.addJob({ assigneeIds: [owner.id], startAt: TODAY_7AM, status: "completed" });
  const page = await app.open(owner, { viewport: SIZES.small });
  await openTab(page, "Reports");
  await sees(page, "Completed per week");
  expect(await button(page, /^Slab area/).count()).toBe(0);

  const gaps = button(page, "1 completed with gaps");
  await scrollTo(page, gaps);
  await gaps.click();
  await scrollTo(page, button(page, /^Spoil dug out/));
  await scrollTo(page, button(page, /^Range: /));
  await scrollTo(page, button(page, new RegExp(`^${ref} .*Missing`)));
  expect(await gaps.getAttribute("aria-expanded")).toBe("true");
});
