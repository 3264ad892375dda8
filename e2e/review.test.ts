import { expect, test } from "vitest";

import { openTab, realApp, sees, seriousViolations, tapCounter } from "./support/browser.js";
import { button, crewedJob, input, section } from "./support/jobs.js";

const app = realApp();
const STAGES = ["before", "boxing", "pour", "finish"];
const CRACKED = { status: "completed", photos: [...STAGES, "defect"] };
const MARCH = "from=2027-03-01&to=2027-03-31";

const reviewedCount = async (manager) => (await manager.get(`/reports?${MARCH}`)).qa.reviewed;
const heading = (page, ref) => page.getByRole("heading", { name: ref }).filter({ visible: true }).waitFor();

async function cleanJobs(count) {
  const { manager, crew, job } = await crewedJob(app, { status: "completed", photos: STAGES });
  const plan = { status: "completed", photos: STAGES, startAt: job.startAt, assigneeIds: [crew.id] };
  for (let n = 1; n < count; n += 1) await manager.addJob(plan);
  return manager;
}

test("passing five clean jobs takes seven taps", async () => {
  const manager = await cleanJobs(5);
  const page = await app.open(manager);
  const taps = tapCounter();
  await taps.on(page.getByRole("tab", { name: "Reports" }));
  await taps.on(button(page, "Review 5 jobs"));
  for (let n = 1; n <= 5; n += 1) {
    await heading(page, `J-000${n}`);
    if (n === 1) expect(await seriousViolations(page)).toEqual([]);
    await taps.on(button(page, "Passed"));
  }
  await sees(page, "Nothing left to review");
  expect([taps.count, await reviewedCount(manager)]).toEqual([7, 5]);
  await button(page, "Done").click();
  await button(page, "5 of 5 reviewed").waitFor();
});

test("a pass whose reply is lost shows as passed, and one that missed a late defect photo is refused", async () => {
  const savedAt = app.now().toISOString();
  const manager = await cleanJobs(2);
  const page = await app.open(manager);
  await openTab(page, "Reports");
  await button(page, "Review 2 jobs").click();
  await page.route(/\/review$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Passed").click();
  await sees(page, "Passed by Owner");
  await button(page, "Next job").click();

  await heading(page, "J-0002");
  const [second] = (await manager.get(`/reports/jobs?${MARCH}&qa=unreviewed`)).items;
  await page.route(/\/review$/, (route) =>
    manager.addPhoto(second.id, "defect", savedAt).then(() => route.continue()),
  );
  await button(page, "Passed").click();
  await sees(page, "A defect photo has arrived since you opened this job.");
  await button(page, /^Defect photo by/).waitFor();
  expect(await reviewedCount(manager)).toBe(1);
});

test("a concern leads from Needs attention to a rework draft, and each sheet points to the other", async () => {
  const { manager } = await crewedJob(app, CRACKED);
  const page = await app.open(manager);
  await openTab(page, "Reports");
  await button(page, /^QA coverage: 100%.*1 with a concern/).waitFor();
  await button(page, /^J-0001.*1 defect photo/).waitFor();
  expect(await seriousViolations(page)).toEqual([]);

  await openTab(page, "Schedule");
  await button(page, /^Needs attention/).click();
  await button(page, /^Review.*J-0001/).click();
  await button(page, "Needs rework").click();
  await input(page, "What needs fixing (optional)").fill("Bay 2 cracked");
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, "Make rework draft").click();
  await button(page, "Done").click();
  await sees(page, "Nothing needs your attention");

  await openTab(page, "Jobs");
  await button(page, /^J-0002/).click();
  await sees(page, "Rework of J-0001: Bay 2 cracked");
  await button(page, /^This is rework of J-0001/).click();
  await sees(section(page, "Review"), "Sent for rework by Owner");
  await button(page, /^Its rework is J-0002/).waitFor();
  expect(await seriousViolations(page)).toEqual([]);
});

test("a photo opens over the whole screen, zooms, steps on and downloads", async () => {
  const { manager } = await crewedJob(app, CRACKED);
  const page = await app.open(manager);
  await openTab(page, "Reports");
  await button(page, /^J-0001/).click();
  await button(page, /^Defect photo by/).click();
  const viewer = page.getByRole("dialog");
  const width = async () => (await viewer.getByTestId("zoomed-photo").boundingBox()).width;
  await viewer.getByRole("img", { name: "Defect photo" }).waitFor();
  expect([await width(), await seriousViolations(page)]).toEqual([390, []]);
  await button(viewer, "Zoom in").click();
  await expect.poll(width).toBe(3 * 390);

  await button(viewer, "Next photo").click();
  await sees(viewer, "2 of 5");
  await page.mouse.move(300, 500);
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 5 });
  await page.mouse.up();
  await sees(viewer, "3 of 5");
  const download = page.waitForEvent("download");
  await button(viewer, "Share photo").click();
  expect((await download).suggestedFilename()).toMatch(/^J-0001-boxing-\w{8}\.jpg$/);
});
