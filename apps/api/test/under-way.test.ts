import type { Report, ReportJobsPage } from "@concrete/domain";
import { beforeAll, expect, it } from "vitest";

import { at, days, enterJob } from "./support/job-book.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("01-20 08:00") });
const DECEMBER = "from=2026-12-01&to=2026-12-31";
const LONG_JOB = { startAt: "2026-12-07T07:00:00+11:00", endAt: at("01-15 15:00"), quotedPrice: "90000.00" };

let owner: Person;

async function underWay(query: string): Promise<Report["underWay"]> {
  return (await owner.get<Report>(`/reports?${query}`)).underWay;
}

beforeAll(async () => {
  owner = await api.newOwner();
  await enterJob(owner, { ...LONG_JOB, client: "Bayside", signedAt: at("01-15 15:00") });
  await enterJob(owner, { ...LONG_JOB, status: "scheduled" });
  await enterJob(owner, { ...LONG_JOB, status: "cancelled" });
  await enterJob(owner, { ...LONG_JOB, quotedPrice: "7.00", signedAt: "2026-12-31T23:30:00+11:00" });
  await enterJob(owner, { ...days("01-18", "01-22"), quotedPrice: "500.03", status: "in_progress" });
  await enterJob(owner, { ...days("01-25"), quotedPrice: "9.00", status: "in_progress" });
});

it("$90,000 from 7 December to 15 January has worked $57,000 by 31 December, and adds to nothing else", async () => {
  const report = await owner.get<Report>(`/reports?${DECEMBER}`);
  expect(report.underWay).toEqual({
    day: "2026-12-31",
    count: 1,
    quotedValue: "90000.00",
    workedValue: "57000.00",
  });
  expect(report.totals).toMatchObject({ quotedValue: "7.00", completedValue: "7.00" });
  expect(await owner.get<ReportJobsPage>(`/reports/jobs?${DECEMBER}&underWay=true`)).toMatchObject({
    items: [{ ref: "J-0001", worked: { value: "57000.00", days: 19, daysInAll: 30 } }],
    sum: { count: 1, value: "90000.00", workedValue: "57000.00" },
  });
  expect((await underWay(`${DECEMBER}&client=Inner West Council`)).count).toBe(0);
});

it("stops at today while the range is not over", async () => {
  const january = "from=2027-01-01&to=2027-01-31";
  expect(await underWay(january)).toEqual({
    day: "2027-01-20",
    count: 1,
    quotedValue: "500.03",
    workedValue: "300.00",
  });
  expect((await owner.get<ReportJobsPage>(`/reports/jobs?${january}&underWay=true`)).items).toHaveLength(1);
});

it("follows the company's calendar", async () => {
  await owner.post("/closed-days", { from: "2026-12-21", to: "2027-01-01", name: "Shutdown" });
  expect((await underWay(DECEMBER)).workedValue).toBe("45000.00");
});
