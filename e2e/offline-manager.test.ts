import { HOUR_MS, instantAt } from "@concrete/domain";
import { expect, test } from "vitest";

import { openTab, realApp, sees, signIn, ZONE } from "./support/browser.js";

/** Today is Wednesday 17 March 2027. */
const app = realApp();

const at = (date, hour) => instantAt(`2027-03-${date}`, hour * HOUR_MS, ZONE);
const day = (date) => ({ startAt: at(date, 7), endAt: at(date, 15) });
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const SLAB = { label: "Path", shape: "slab", lengthM: 10, widthM: 5, depthM: 0.1, wastePct: 0 };
const PATIENTLY = { timeout: 60_000 };

/** Signs in, and gives the path of every GET that has been answered in full. */
async function openWatched(account) {
  const page = await app.open();
  const fetched = [];
  page.on("requestfinished", (request) => {
    const { pathname, search } = new URL(request.url());
    if (request.method() === "GET") fetched.push(pathname + search);
  });
  await signIn(page, account);
  const hasFetched = (...paths) =>
    expect
      .poll(() => paths.filter((path) => !fetched.some((seen) => seen.startsWith(path))), PATIENTLY)
      .toEqual([]);
  return { page, fetched, hasFetched };
}

async function goOffline(page) {
  await page.context().setOffline(true);
  await sees(page, /^Offline/);
}

test("after one sign-in, this and next week's jobs and both tabs open offline", async () => {
  const owner = await app.newCompany();
  const crew = await owner.hire("Crew A");
  const plan = { assigneeIds: [crew.id], measurements: [SLAB], quotedPrice: "1200" };
  const jobs = [await owner.addJob({ ...day(18), ...plan }), await owner.addJob({ ...day(28), ...plan })];
  const { page, hasFetched } = await openWatched(owner);
  await hasFetched(...jobs.map(({ id }) => `/jobs/${id}`), "/attention", "/forecast", "/reports?");
  await hasFetched("/schedule?week=2027-03-15", "/schedule?week=2027-03-22");
  await goOffline(page);

  for (const { ref } of jobs) {
    await button(page, new RegExp(ref)).click();
    await button(page, "Start job").waitFor();
    await button(page, "Back").click();
  }
  await openTab(page, "Schedule");
  await button(page, /^Crew A, Thu 18 Mar/).waitFor();
  await button(page, "Next week").click();
  await button(page, /^Crew A, Sun 28 Mar/).waitFor();
  await openTab(page, "Reports");
  await page.getByLabel(/^Completed jobs: 0/).waitFor();
});

test("an order saved offline shows on the job's rows, which offer only what is still short", async () => {
  const owner = await app.newCompany();
  await owner.addJob({ ...day(18), assigneeIds: [owner.id], measurements: [SLAB] });
  const page = await app.open(owner);
  await button(page, /J-0001/).click();
  await button(page, "Start job").waitFor();
  await button(page, "Back").click();
  await openTab(page, "Schedule");
  await button(page, /^Needs attention/).click();
  const orders = button(page, "Order: J-0001");
  await orders.nth(1).waitFor();
  await goOffline(page);

  const order = async (offered, quantity) => {
    await orders.first().click();
    expect(await page.getByLabel("Quantity").inputValue()).toBe(offered);
    await page.getByRole("textbox", { name: "Supplier" }).fill("Sample Readymix");
    await page.getByLabel("Quantity").fill(quantity);
    await button(page, "Save order").click();
    await button(page, "Save order").waitFor({ state: "detached" });
  };
  await order("5", "3");
  await order("2", "2");
  await expect.poll(() => page.getByText("5.0 m³ order not sent yet").count(), PATIENTLY).toBe(2);
  expect(await orders.count()).toBe(0);
});

test("a ticked task fetches its own sheet again, and only those others that changed", async () => {
  const owner = await app.newCompany();
  const crew = await owner.hire("Crew A");
  const plan = { assigneeIds: [crew.id], tasks: [{ title: "Set out", assigneeId: crew.id }] };
  const paths = [];
  for (const date of [18, 19, 22]) paths.push(`/jobs/${(await owner.addJob({ ...day(date), ...plan })).id}`);
  const [ticked, untouched, measured] = paths;
  const { page, fetched, hasFetched } = await openWatched(crew);
  await hasFetched(...paths);
  fetched.length = 0;
  const asked = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));

  await owner.post(`${measured}/measurements`, SLAB);
  await button(page, /J-0001/).click();
  await page.getByRole("checkbox", { name: /Set out/ }).click();
  await hasFetched(ticked, measured);
  expect(asked).not.toContain(untouched);
});
