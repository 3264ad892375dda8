import { readFile } from "node:fs/promises";

import { beforeAll, expect, test } from "vitest";

import { openTab, realApp, scrollTo, sees, seriousViolations, SIZES, tapCounter } from "./support/browser.js";

const app = realApp();
const ALL_STAGES = ["before", "boxing", "pour", "finish"];
const COUNCIL = "Riverbend Council";
let owner, worker, underWay;

function slab(lengthM) {
  return { label: "Slab", shape: "slab", lengthM, widthM: 2, depthM: 0.1 };
}

beforeAll(async () => {
  owner = await app.newCompany();
  worker = await owner.hire("Crew A");
  const finish = (signedAt, quotedPrice, lengthM, rest = {}) =>
    owner.addJob({
      status: "completed",
      assigneeIds: [worker.id],
      startAt: signedAt,
      signedAt,
      quotedPrice,
      measurements: [slab(lengthM)],
      photos: ALL_STAGES,
      ...rest,
    });
  // In Sydney the first of these is on 1 March, though it is still February in UTC and in Berlin.
  await finish("2027-02-28T20:00:00Z", "1000.00", 10);
  await finish("2027-03-09T03:00:00Z", "12345.50", 15, { client: COUNCIL });
  await finish("2027-03-10T03:00:00Z", "2000.25", 22.5, { photos: ["before", "pour", "finish"] });
  await finish("2027-02-10T03:00:00Z", "700.00", 5, { client: COUNCIL });
  await finish("2027-02-11T03:00:00Z", "400.00", 5);
  underWay = await owner.addJob({
    status: "in_progress",
    jobType: "Kerb ramp",
    assigneeIds: [worker.id],
    startAt: "2027-03-16T20:00:00Z",
    quotedPrice: "5000.00",
    photos: ["before"],
  });
});

function button(page, name) {
  return page.getByRole("button", { name }).filter({ visible: true }).first();
}

async function openReports(options = {}, account = owner) {
  const page = await app.open(account, options);
  await openTab(page, "Reports");
  await button(page, /^Completed jobs:/).waitFor();
  return page;
}

async function chooseRange(page, name) {
  await button(page, /^Range:/).click();
  await button(page, name).click();
}

/** The file's name, and its rows as objects. None of these tests' text needs quoting. */
async function downloadOn(page, tap) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap()]);
  const text = await readFile(await download.path(), "utf8");
  expect(text[0]).toBe("\uFEFF");
  const [header, ...lines] = text
    .slice(1)
    .trimEnd()
    .split("\r\n")
    .map((line) => line.split(","));
  const rows = lines.map((cells) => Object.fromEntries(header.map((name, n) => [name, cells[n]])));
  return { name: download.suggestedFilename(), rows };
}

async function sharedCompletedValues(page) {
  await button(page, "Share").click();
  const { rows } = await downloadOn(page, () => button(page, /^Jobs CSV/).click());
  return rows
    .filter((row) => row.Status === "completed")
    .map((row) => [row["Report date"], row["Completed value"]]);
}

const MARCH_VALUES = [
  ["2027-03-01", "1000.00"],
  ["2027-03-09", "12345.50"],
  ["2027-03-10", "2000.25"],
];

test("acceptance check 10: three jobs completed this month show their count, value and m³, and share as CSV", async () => {
  const page = await openReports();
  await button(page, "Completed jobs: 3. February: 2").waitFor();
  await button(page, "Completed value: $15,345.75. February: $1,100").waitFor();
  await button(page, "Concrete poured: 9.5 m³. February: 2.0 m³").waitFor();
  expect(await sharedCompletedValues(page)).toEqual(MARCH_VALUES);
});

test("the owner asks for a missing boxing photo in at most 2 taps", async () => {
  const page = await openReports();
  const taps = tapCounter();
  await sees(page, /^Missing boxing, pour$/);
  await taps.on(button(page, `Ask for photos: ${underWay.ref}`));
  await sees(page, `Asked Crew A for ${underWay.ref}`);

  const { items } = await worker.get("/alerts");
  expect(items.filter(({ text }) => text.includes("boxing"))).toMatchObject([
    { kind: "task", jobId: underWay.id },
  ]);
  expect(taps.count).toBeLessThanOrEqual(2);
});

test("the owner shares last month's jobs for one council as CSV in at most 6 taps", async () => {
  const page = await openReports();
  const taps = tapCounter();
  for (const name of [/^Range:/, /^Last month/, /^Client:/, COUNCIL, "Share"])
    await taps.on(button(page, name));
  const file = await downloadOn(page, () => taps.on(button(page, /^Jobs CSV/)));

  expect(file.name).toBe("jobs-riverbend-council-2027-02-01-to-2027-02-28.csv");
  expect(file.rows).toMatchObject([{ Client: COUNCIL, "Completed value": "700.00" }]);
  expect(taps.count).toBeLessThanOrEqual(6);
});

test("the list behind each figure comes to that figure", async () => {
  const page = await openReports();
  for (const [figure, total, rows] of [
    ["Completed value: $15,345.75", "$15,345.75 ex. tax, from 3 jobs", ["$1,000", "$12,345.50", "$2,000.25"]],
    ["Concrete poured: 9.5 m³", "9.5 m³ poured on 3 jobs", ["2.0 m³", "3.0 m³", "4.5 m³"]],
    ["8–14 Mar: 2 jobs, $14,345.75", "$14,345.75 ex. tax, from 2 jobs", ["$12,345.50", "$2,000.25"]],
    ["Still to finish: $5,000", "$5,000 ex. tax, from 1 job", ["$5,000"]],
  ] as const) {
    await button(page, figure).click();
    await page.getByLabel(`Total: ${total}`).waitFor();
    const listed = page.getByRole("button", { name: /^J-\d+/ }).filter({ visible: true });
    expect(await listed.count()).toBe(rows.length);
    for (const amount of rows) expect(await listed.filter({ hasText: amount }).count()).toBe(1);
    await button(page, "Back").click();
  }
});

test("a job with a gap opens on its photos by stage, with who and when", async () => {
  const page = await openReports();
  await button(page, "1 completed with gaps").click();
  await button(page, /^J-0003/).click();
  await button(page, "Pour photo by Owner, Wed 10 Mar, 2:00 pm").locator("img").waitFor();
  expect(await page.getByText("Missing", { exact: true }).count()).toBe(1);
  expect(await seriousViolations(page)).toEqual([]);
});

test("a late response for an earlier range does not replace the current one", async () => {
  const page = await openReports();
  const isFebruary = (url) => url.pathname === "/reports" && url.searchParams.get("from") === "2027-02-01";
  const held = new Promise<{ continue(): Promise<void> }>((resolve) => void page.route(isFebruary, resolve));
  await chooseRange(page, /^Last month/);
  const february = await held;
  expect(await page.getByRole("button", { name: /^Completed jobs:/ }).count()).toBe(0);
  await chooseRange(page, /^This quarter/);
  await button(page, "Completed jobs: 5.").waitFor();

  const [late] = await Promise.all([
    page.waitForResponse((response) => isFebruary(new URL(response.url()))),
    february.continue(),
  ]);
  await late.finished();
  await button(page, "How this is counted: Totals").click();
  await button(page, "Got it").click();
  expect(await button(page, /^Completed value:/).getAttribute("aria-label")).toContain("$16,445.75");
});

test("a custom range refuses a last day before its first, then applies", async () => {
  const page = await openReports();
  await chooseRange(page, /^Custom range/);
  await page.getByLabel("Last day").fill("2027-02-11");
  await button(page, "Show report").click();
  await sees(page, "The last day cannot be before the first day.");
  await page.getByLabel("First day").fill("2027-02-11");
  await button(page, "Show report").click();
  expect(await button(page, "Completed value: $400.").getAttribute("aria-label")).toContain(
    "10 Feb: $700. Down on that",
  );
});

test("a browser in Berlin and in German shows the company's days and the same numbers", async () => {
  const page = await openReports({ timezoneId: "Europe/Berlin", locale: "de-DE" });
  await sees(page, /^1–31 Mar · All clients · updated\s8:\d\d\sam$/);
  await button(page, "1–7 Mar: 1 job, $1,000, 2.0 m³").waitFor();
  await button(page, "Completed value: $15,345.75").waitFor();
  expect(await sharedCompletedValues(page)).toEqual(MARCH_VALUES);
});

test("offline, the figures stay and say when they are from", async () => {
  const page = await openReports();
  await page.context().setOffline(true);
  await sees(page, /^Offline\. Figures are from 8:\d\d am today\.$/);
  expect(await button(page, "Share").isDisabled()).toBe(true);
  await chooseRange(page, /^Last month/);
  await sees(page, "No saved figures for this range");
  await page.context().setOffline(false);
  await button(page, "Completed jobs: 2.").waitFor();
});

test.each(["phone", "landscape"] as const)("axe finds nothing serious at %s size", async (size) => {
  const page = await openReports({ viewport: SIZES[size] });
  await button(page, /^Ask for photos/).waitFor();
  expect(await seriousViolations(page)).toEqual([]);
  await chooseRange(page, /^This financial year/);
  await sees(page, "Completed per month");
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, /^QA coverage/).click();
  await page.getByLabel("Total: 4 jobs").waitFor();
  expect(await seriousViolations(page)).toEqual([]);
});

test("the largest price and a 300-character address stay inside a 320-wide screen", async () => {
  const manager = await app.newCompany();
  const signedAt = "2027-03-09T03:00:00Z";
  await manager.addJob({
    status: "completed",
    assigneeIds: [manager.id],
    startAt: signedAt,
    signedAt,
    quotedPrice: "999999999.99",
    address: "W".repeat(300),
  });
  const page = await openReports({ viewport: SIZES.small }, manager);
  const expectAmountsWhole = async () => {
    const amounts = page.getByText("$999,999,999.99", { exact: true }).filter({ visible: true });
    await expect.poll(() => amounts.count()).toBeGreaterThan(1);
    for (const amount of await amounts.all()) {
      const { x, width, height } = await amount.boundingBox();
      expect(x + width).toBeLessThan(SIZES.small.width);
      expect(height).toBeLessThan(32);
    }
  };
  await scrollTo(page, button(page, /^Spoil dug out/));
  await expectAmountsWhole();
  await button(page, /^Completed value:/).click();
  await page.getByLabel(/^Total:/).waitFor();
  await expectAmountsWhole();
});
