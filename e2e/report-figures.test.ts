import { expect, test } from "vitest";

import { openTab, realApp, scrollTo, sees } from "./support/browser.js";

const app = realApp();
const SLAB = { label: "Slab", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1 };
const DIG = { ...SLAB, label: "Dig", shape: "excavation" };
const ALL_STAGES = ["before", "boxing", "pour", "finish"];

function concrete(quantity) {
  const deliveryAt = "2027-03-20T00:00:00Z";
  return [{ supplier: "Readymix", material: "N32", isConcrete: true, unit: "m3", quantity, deliveryAt }];
}

/** A company in which every figure has jobs, and few figures are alike. */
async function busyCompany() {
  const owner = await app.newCompany();
  const add = (day, quotedPrice, rest) =>
    owner.addJob({ assigneeIds: [owner.id], startAt: `2027-${day}T01:00:00Z`, quotedPrice, ...rest });
  const finish = (day, quotedPrice, rest) =>
    add(day, quotedPrice, { status: "completed", signedAt: `2027-${day}T03:00:00Z`, ...rest });
  await finish("02-10", "700.00", { measurements: [SLAB], client: "O’Brien Homes", suburb: "Ryde" });
  await finish("03-02", "1000.00", { measurements: [SLAB], materials: concrete(3.4), photos: ALL_STAGES });
  await finish("03-09", "2000.25", { measurements: [SLAB], materials: concrete(5) });
  await finish("03-10", "400.00", { measurements: [DIG], materials: concrete(5) });
  await finish("03-15", "30.00", { measurements: [DIG] });
  await add("03-18", "80.00", { client: "O'Brien Homes", suburb: "Ryde" });
  await add("03-19", "9.00", { status: "cancelled" });
  const running = await add("03-16", "5000.00", { status: "in_progress", photos: ["before", "finish"] });
  return { owner, signOff: () => owner.post(`/jobs/${running.id}/sign-off`, { checklist: {} }) };
}

function button(page, name) {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true });
}

/** The buttons with a number that open no list of jobs. */
const NOT_A_FIGURE = /J-\d|^Review \d|^\d+ (in progress|completed with gaps)/;
/** Where a button's name holds the figure that it stands for. The first that fits counts. */
const FIGURE_IN_NAME = [
  /^QA coverage: \S+ (\d+) of/,
  /^Largest overruns.*, (.+) over$/,
  /^Under way.*\. (\S+) worked$/,
  /In full, [^$]*(\$[\d,.]*\d)/,
  /^(?:[^:]*: |of )?(\$?[\d,.]*\d(?: m³)?)/,
];

/** Taps every figure on the tab, and returns their names. */
async function expectEveryListToMatch(page) {
  await scrollTo(page, button(page, /^Largest overruns/));
  const tree = await page.locator("body").ariaSnapshot();
  const names = [...tree.matchAll(/- '?button "([^"]*\d[^"]*)"/g)]
    .map(([, name]) => name)
    .filter((name) => !NOT_A_FIGURE.test(name));
  for (const name of names) {
    const figure = FIGURE_IN_NAME.map((pattern) => pattern.exec(name)?.[1]).find(Boolean);
    await button(page, name).click();
    const total = page.getByLabel(/^Total: /);
    await expect
      .poll(() => total.getAttribute("aria-label"), { message: name, timeout: 30_000 })
      .toContain(`Total: ${figure} `);
    await button(page, /Back/i).click();
    await total.waitFor({ state: "detached" });
  }
  return names;
}

test("every figure opens a list whose total is that figure, also after a sign-off and a refresh", async () => {
  const { owner, signOff } = await busyCompany();
  const page = await app.open(owner);
  await openTab(page, "Reports");
  expect(await expectEveryListToMatch(page)).toEqual(
    expect.arrayContaining([
      "Completed value in February: $700",
      "Not measured, so not in poured: 1 job",
      "Pour: 1 of 3 photographed",
      "Pour: 2 missing",
      "of $8,510.25 quoted",
    ]),
  );
  await sees(page, "5.0 m³ booked, 3.4 needed, 47% over");

  await button(page, "2 completed with gaps").click();
  await sees(page, "J-0004 Footpath");
  await signOff();
  await button(page, /^Refresh/).click();
  await button(page, "3 completed with gaps").waitFor();
  await button(page, /^J-0008/).waitFor();
  expect(await expectEveryListToMatch(page)).toContain("Pour: 3 missing");
}, 300_000);

test("a QA list that is refreshed after a sign-off shows no old count", async () => {
  const { owner, signOff } = await busyCompany();
  const page = await app.open(owner);
  await openTab(page, "Reports");
  await button(page, /^QA coverage/).click();
  await page.getByLabel(/^Total: /).waitFor();
  await owner.patch("/company", { qaStages: ["before", "finish"] });
  await signOff();
  await button(page, /^Refresh/).click();
  await page.getByLabel("Total: 5 jobs").waitFor();
  expect(
    await page
      .getByText(/\d of \d/)
      .filter({ visible: true })
      .count(),
  ).toBe(0);
});

test("search finds open jobs on the phone and closed ones on the server by one rule", async () => {
  const { owner } = await busyCompany();
  const page = await app.open(owner);
  const cards = page.getByText(/^J-\d{4}/).filter({ visible: true });
  const refs = async () => (await cards.allTextContents()).map((text) => text.slice(0, 6)).sort();
  for (const [typed, found] of [
    ["footpath  o'brien, Ryde", ["J-0001", "J-0006"]],
    ["j1", ["J-0001"]],
    ["j6", ["J-0006"]],
  ]) {
    await page.getByLabel("Search jobs").fill(typed);
    await expect.poll(refs, { timeout: 30_000 }).toEqual(found);
  }
});
