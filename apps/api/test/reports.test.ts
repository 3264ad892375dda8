import type { Report, ReportJobsPage } from "@concrete/domain";
import { describe, expect, it } from "vitest";

import { at, days, enterJob, readCsv, slab, TRENCH } from "./support/job-book.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("03-15 08:00") });

const JANUARY = "from=2027-01-01&to=2027-01-31";
const FEBRUARY = "from=2027-02-01&to=2027-02-28";
const DONE = { ...days("01-12"), signedAt: at("01-12 15:00") };

async function listed(owner: Person, query: string): Promise<[string, string[]][]> {
  const { items } = await owner.get<ReportJobsPage>(`/reports/jobs?${query}`);
  return items.map((job) => [job.ref, job.missingStages]);
}

describe("GET /reports", () => {
  it("gives zeros for every status, period and stage of an empty company", async () => {
    const report = await (await api.newOwner()).get<Report>(`/reports?${JANUARY}`);
    expect(report.totals).toEqual({
      completedCount: 0,
      quotedValue: "0.00",
      completedValue: "0.00",
      pouredM3: 0,
      bookedM3: 0,
      spoilM3: 0,
      slabM2: 0,
      kerbM: 0,
      footingM: 0,
    });
    expect(report.byStatus.map((row) => row.count)).toEqual([0, 0, 0, 0, 0]);
    expect(report.periods.map((period) => period.completedCount)).toEqual([0, 0, 0, 0, 0]);
    expect(report.qa.stages.map((stage) => stage.required)).toEqual([0, 0, 0, 0]);
  });

  it("counts a job once, whatever its crew, photos, orders and measurements", async () => {
    const owner = await api.newOwner();
    const assigneeIds = [owner.id, (await api.newCrew(owner)).id];
    await enterJob(owner, {
      ...DONE,
      assigneeIds,
      quotedPrice: "10000.00",
      stages: ["before", "pour", "finish"],
      parts: [slab(3), slab(1), TRENCH],
      booked: [2.4, 2],
    });
    expect(await owner.get(`/reports?${JANUARY}`)).toMatchObject({
      totals: {
        completedCount: 1,
        quotedValue: "10000.00",
        completedValue: "10000.00",
        pouredM3: 4,
        bookedM3: 4.4,
        spoilM3: 3.125,
      },
      overruns: { count: 1, totalM3: 0.4 },
    });
  });

  it("puts a sign-off in the company's day, the range's last day included", async () => {
    const owner = await api.newOwner();
    await enterJob(owner, { ...DONE, quotedPrice: "1.00", signedAt: at("01-31 23:30") });
    await enterJob(owner, { ...DONE, quotedPrice: "20.00", signedAt: "2027-01-31T20:00:00Z" });
    expect(await owner.get(`/reports?${JANUARY}`)).toMatchObject({ totals: { completedValue: "1.00" } });
    expect(await owner.get(`/reports?${FEBRUARY}`)).toMatchObject({
      totals: { completedValue: "20.00" },
      previous: { from: "2027-01-01", to: "2027-01-31", completedValue: "1.00" },
      unmeasuredCount: 1,
    });
  });

  it("reports any other job on its last day, or on the day it was made, and quotes only live ones", async () => {
    const owner = await api.newOwner();
    await enterJob(owner, { status: "draft", quotedPrice: "1.00" });
    await enterJob(owner, { ...days("02-20", "03-02"), quotedPrice: "20.00", parts: [slab(5)] });
    await enterJob(owner, { ...days("03-03"), quotedPrice: "300.00", status: "in_progress" });
    await enterJob(owner, { ...days("03-03"), quotedPrice: "4000.00", status: "cancelled" });
    await enterJob(owner, { ...days("03-30", "04-01"), quotedPrice: "50000.00" });

    const report = await owner.get<Report>("/reports?from=2027-03-01&to=2027-03-31&groupBy=month");

    expect(report.byStatus.map((row) => row.value)).toEqual(["1.00", "20.00", "300.00", "0.00", "4000.00"]);
    expect(report.periods).toMatchObject([{ quotedValue: "320.00", completedValue: "0.00", pouredM3: 0 }]);
    expect(await listed(owner, "")).toEqual([["J-0001", []]]);
  });

  it("matches a client's whole name, whatever its case and spacing", async () => {
    const owner = await api.newOwner();
    for (const client of ["Ōtaki Council", "ŌTAKI  council", "Ōtaki Council Parks"])
      await enterJob(owner, { ...days("01-12"), client });
    const query = `${JANUARY}&client=${encodeURIComponent(" ōtaki   Council")}`;
    expect((await listed(owner, query)).map(([ref]) => ref)).toEqual(["J-0001", "J-0002"]);
    expect(await listed(owner, `${JANUARY}&client=%25`)).toEqual([]);
  });

  it("names the three largest overruns, of jobs that are both measured and booked", async () => {
    const owner = await api.newOwner();
    for (const m3 of [2.2, 3, 1, 2.4, 3]) await enterJob(owner, { ...DONE, parts: [slab(2)], booked: [m3] });
    await enterJob(owner, { ...DONE, booked: [9] });
    const { overruns } = await owner.get<Report>(`/reports?${JANUARY}`);
    expect(overruns).toMatchObject({
      count: 4,
      totalM3: 2.6,
      largest: [{ ref: "J-0002" }, { ref: "J-0005" }, { ref: "J-0004" }],
    });
  });
});

describe("photo QA", () => {
  it("counts coverage by stage, lists gaps and fixable jobs, and follows the company's stages", async () => {
    const owner = await api.newOwner();
    await enterJob(owner, DONE);
    await enterJob(owner, { ...DONE, stages: ["finish", "defect", "before"] });
    await enterJob(owner, { ...DONE, stages: ["before", "finish"], parts: [TRENCH] });
    await enterJob(owner, { ...days("03-15"), status: "in_progress", stages: ["pour"] });
    await enterJob(owner, {
      ...days("03-15"),
      status: "in_progress",
      stages: ["before", "finish"],
      client: "Other",
    });

    expect((await owner.get<Report>(`/reports?${JANUARY}`)).qa).toEqual({
      concerns: 1,
      reviewed: 0,
      jobs: 3,
      covered: 2,
      fixable: 2,
      stages: [
        { stage: "before", required: 3, present: 3 },
        { stage: "boxing", required: 2, present: 1 },
        { stage: "pour", required: 2, present: 1 },
        { stage: "finish", required: 3, present: 3 },
      ],
    });
    expect(await listed(owner, `${JANUARY}&qa=gaps`)).toEqual([["J-0002", ["boxing", "pour"]]]);
    expect(await listed(owner, `${JANUARY}&qa=fixable&client=other`)).toEqual([
      ["J-0005", ["boxing", "pour"]],
    ]);

    await owner.patch("/company", { qaStages: ["before", "finish"] });

    expect((await owner.get<Report>(`/reports?${JANUARY}`)).qa).toMatchObject({
      covered: 3,
      fixable: 1,
      stages: [{ stage: "before" }, { stage: "finish" }],
    });
    expect(await listed(owner, `${JANUARY}&qa=fixable`)).toEqual([["J-0004", ["before"]]]);
    expect(await listed(owner, `${JANUARY}&qa=gaps`)).toEqual([]);
    expect(await listed(owner, `${JANUARY}&stage=pour`)).toEqual([]);

    await owner.patch("/company", { qaStages: ["before", "pour", "finish"] });

    expect(await listed(owner, `${JANUARY}&qa=gaps`)).toEqual([["J-0002", ["pour"]]]);
    const lines = await readCsv(owner, `/reports/jobs.csv?${JANUARY}`);
    expect(lines.find((line) => line.Ref === "J-0002")).toMatchObject({ "Missing photos": "pour" });
  });
});
