import { LIMITS, type Report, type ReportJobsPage } from "@concrete/domain";
import { beforeAll, expect, it } from "vitest";

import { tableOf } from "../src/common/table-cells.js";
import { workbookDownload } from "../src/common/workbook-download.js";
import { at, days, enterJob, readCsv, slab, TRENCH } from "./support/job-book.js";
import { CAN_READ_FILES, readWorkbook } from "./support/read-files.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("02-03 08:00") });
const JANUARY = "from=2027-01-01&to=2027-01-31";
const PATH = { shape: "slab", lengthM: 90, widthM: 1.5, depthM: 0.1, wastePct: 10 } as const;
const KERB = { shape: "kerb", lengthM: 12.345, widthM: 0.3, depthM: 0.2, wastePct: 10 } as const;
const FOOTING = { shape: "footing", lengthM: 6, widthM: 0.3, depthM: 0.5, wastePct: 5 } as const;

let owner: Person;

beforeAll(async () => {
  owner = await api.newOwner();
  const job = await enterJob(owner, {
    ...days("01-11"),
    client: "=1+1",
    clientRef: "004512",
    quotedPrice: "12345.50",
    parts: [PATH, KERB, TRENCH],
    signedAt: at("01-13 12:00"),
  });
  await owner.post(`/jobs/${job.id}/measurements`, { ...KERB, label: "Late", savedAt: at("01-12 10:00") });
  await enterJob(owner, { ...days("01-11"), parts: [FOOTING], signedAt: at("01-12 12:00") });
  await enterJob(owner, { ...days("01-20"), parts: [slab(9)], status: "in_progress" });
});

it("counts the completed jobs' measurements, and each figure lists only the jobs that have it", async () => {
  const { totals } = await owner.get<Report>(`/reports?${JANUARY}`);
  expect(totals).toMatchObject({ slabM2: 135, kerbM: 12.345, footingM: 6 });
  for (const [shape, ref, figure] of [
    ["slab", "J-0001", { slabM2: 135 }],
    ["kerb", "J-0001", { kerbM: 12.345 }],
    ["footing", "J-0002", { footingM: 6 }],
  ] as const) {
    expect(await owner.get<ReportJobsPage>(`/reports/jobs?${JANUARY}&shape=${shape}`)).toMatchObject({
      items: [{ ref, ...figure }],
      sum: figure,
    });
  }
});

it("writes the quantities file byte for byte", async () => {
  const { bytes } = await owner.send("GET", `/reports/quantities.csv?${JANUARY}`);
  const job = "J-0001,'=1+1,004512,1 King St,2027-01-13,Bay";
  expect(bytes.toString().split("\r\n")).toEqual([
    "\uFEFFRef,Client,Client ref,Address,Report date,Label,Shape,Length m,Width m,Depth m,Slab m2,Kerb m,Footing m,Poured m3,Spoil m3",
    "J-0002,Inner West Council,,1 King St,2027-01-12,Bay,footing,6.000,0.300,0.500,,,6.000,0.900,",
    `${job},slab,90.000,1.500,0.100,135.00,,,13.500,`,
    `${job},kerb,12.345,0.300,0.200,,12.345,,0.741,`,
    `${job},excavation,5.000,1.000,0.500,,,,,3.125`,
    "",
  ]);
});

it.skipIf(!CAN_READ_FILES)("the workbook keeps text as text, and money and days as numbers", async () => {
  const { sheets, xml } = await readWorkbook(owner, `/reports/workbook.xlsx?${JANUARY}`);
  for (const [name, rows] of Object.entries(sheets)) {
    const [first] = await readCsv(owner, `/reports/${name.toLowerCase()}.csv?${JANUARY}`);
    expect(Object.keys(rows[0])).toEqual(Object.keys(first));
  }
  const [TEXT, NUMBER] = [60, 40];
  const thirteenthOfJanuary = 46400;
  for (const [type, value] of [
    [TEXT, "004512"],
    [TEXT, "=1\\+1"],
    [NUMBER, "12345\\.5"],
    [NUMBER, thirteenthOfJanuary],
  ])
    expect(xml).toMatch(new RegExp(`ValueType="${type}"[^>]*>${value}<`));
  expect(xml).not.toMatch(/<gnm:Cell (?![^>]*ValueType)/);
});

it("refuses a workbook that is too long, and points to the CSV files", async () => {
  const table = tableOf({ Count: (row: number) => row }, [Array(LIMITS.workbookRows).fill(1), [1]]);
  const made = workbookDownload("long", { from: "2027-01-01", to: "2027-01-31" }, { Rows: table });
  await expect(made).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining("the CSV files"),
  });
});
