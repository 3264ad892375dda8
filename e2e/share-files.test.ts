import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";

import { beforeAll, expect, test } from "vitest";

import { hasFileReaders } from "../scripts/file-readers.mjs";
import { openTab, realApp, sees, seriousViolations, tapCounter } from "./support/browser.js";
import { button } from "./support/jobs.js";

const app = realApp();
const COUNCIL = "Ōtaki Council";
const PATH = { label: "Path", shape: "slab", lengthM: 90, widthM: 1.5, depthM: 0.1 };
const KERB = { label: "Kerb", shape: "kerb", lengthM: 12.5, widthM: 0.3, depthM: 0.2 };
let owner;

beforeAll(async () => {
  owner = await app.newCompany();
  const finish = (signedAt, rest) =>
    owner.addJob({ status: "completed", assigneeIds: [owner.id], startAt: signedAt, signedAt, ...rest });
  await finish("2027-02-10T03:00:00Z", {
    client: COUNCIL,
    quotedPrice: "700.00",
    measurements: [PATH, KERB],
  });
  await finish("2027-02-11T03:00:00Z", { client: "Harbour Homes", measurements: [KERB] });
  await finish("2027-03-05T03:00:00Z", {
    startAt: "2027-02-21T20:00:00Z",
    endAt: "2027-03-05T03:00:00Z",
    quotedPrice: "10000.00",
  });
});

async function openLastMonth(taps = tapCounter()) {
  const page = await app.open(owner);
  await taps.on(page.getByRole("tab", { name: "Reports" }));
  for (const name of [/^Range:/, /^Last month/]) await taps.on(button(page, name));
  return page;
}

async function downloadOn(page, tap) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

const textOf = ({ path }) => execFileSync("pdftotext", ["-raw", path, "-"], { encoding: "utf8" });

test.skipIf(!hasFileReaders())("the owner sends a council last month's PDF in at most 6 taps", async () => {
  const taps = tapCounter();
  const page = await openLastMonth(taps);
  await taps.on(button(page, "Share"));
  expect(await seriousViolations(page)).toEqual([]);
  await taps.on(button(page, /^Job records PDF/));
  const file = await downloadOn(page, () => taps.on(button(page, COUNCIL)));

  expect(taps.count).toBeLessThanOrEqual(6);
  expect(file.name).toBe("records-otaki-council-2027-02-01-to-2027-02-28.pdf");
  expect(textOf(file)).toContain("Total 135.00 12.500 – 14.250 –");
  expect(textOf(file)).not.toMatch(/Harbour|\$/);
});

test.skipIf(!hasFileReaders())(
  "a quantity opens its jobs, whose sheets show it and share their record",
  async () => {
    const page = await openLastMonth();
    await button(page, "Slab area: 135 m²").click();
    await page.getByLabel("Total: 135 m² of slab on 1 job").waitFor();
    await button(page, /^J-0001/).click();
    await page.getByRole("group", { name: "Kerb length: 12.5 m" }).waitFor();
    await button(page, "Share record").click();
    await page.getByRole("checkbox", { name: "Show the price" }).click();
    expect(await seriousViolations(page)).toEqual([]);
    expect(textOf(await downloadOn(page, () => button(page, "Share PDF").click()))).toContain(
      "$700.00 ex. tax",
    );
  },
);

test("work under way opens its jobs, with the days that they had worked", async () => {
  const page = await openLastMonth();
  await button(page, "Under way on Sun 28 Feb: 1 job quoted at $10,000. $5,000 worked").click();
  await page.getByLabel("Total: $5,000 worked, of $10,000 quoted for 1 job, ex. tax").waitFor();
  await sees(page, "5 of 10 working days · quoted $10,000");
});

test("a download can be cancelled, and the next one still arrives", async () => {
  const page = await app.open(owner);
  await openTab(page, "Reports");
  await page.route(/workbook\.xlsx/, () => undefined, { times: 1 });
  const askForWorkbook = async () => {
    await button(page, "Share").click();
    await button(page, /^Excel workbook/).click();
  };
  await askForWorkbook();
  await sees(page, "Making the file…");
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, "Cancel sharing").click();
  const { name, path } = await downloadOn(page, askForWorkbook);
  expect(name).toBe("workbook-2027-03-01-to-2027-03-31.xlsx");
  expect((await readFile(path)).toString("latin1", 0, 2)).toBe("PK");
});
