import type { PhotoRequestResult, Report, ReportJobsPage } from "@concrete/domain";
import { expect, it } from "vitest";

import { at, days, enterJob, readCsv, slab, TRENCH } from "./support/job-book.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("02-02 08:00") });

const JANUARY = "from=2027-01-01&to=2027-01-31";
const DONE = { ...days("01-12"), signedAt: at("01-12 15:00") };

async function refs(owner: Person, filter: string): Promise<string[]> {
  const { items, sum } = await owner.get<ReportJobsPage>(`/reports/jobs?${JANUARY}&${filter}`);
  expect(sum.count).toBe(items.length);
  return items.map((job) => job.ref);
}

it("finds no overrun on a job that ordered what was recommended", async () => {
  const owner = await api.newOwner();
  for (const m3 of [3.4, 5]) await enterJob(owner, { ...DONE, parts: [slab(3, 10)], booked: [m3] });
  expect((await owner.get<Report>(`/reports?${JANUARY}`)).overruns).toMatchObject({
    count: 1,
    totalM3: 1.6,
    largest: [{ ref: "J-0002", overrunM3: 1.6 }],
  });
});

it("takes a dig with concrete booked as unmeasured, and requires boxing and pour of it", async () => {
  const owner = await api.newOwner();
  await enterJob(owner, { ...DONE, parts: [TRENCH], booked: [5], stages: ["before", "finish"] });
  expect(await owner.get(`/reports?${JANUARY}`)).toMatchObject({ unmeasuredCount: 1, qa: { covered: 0 } });
  expect(await owner.get(`/reports/jobs?${JANUARY}&qa=gaps`)).toMatchObject({
    items: [{ unmeasured: true, missingStages: ["boxing", "pour"] }],
  });
});

it("lists only the completed jobs that are unmeasured, and leaves their volumes empty in the file", async () => {
  const owner = await api.newOwner();
  await enterJob(owner, DONE);
  await enterJob(owner, { ...DONE, parts: [TRENCH], booked: [5] });
  await enterJob(owner, { ...DONE, parts: [TRENCH] });
  await enterJob(owner, { ...DONE, parts: [slab(3)] });
  await enterJob(owner, days("01-20"));
  const lines = await readCsv(owner, `/reports/jobs.csv?${JANUARY}`);
  expect(lines.map((line) => [line["Poured m3"], line["Booked m3"], line["Spoil m3"]])).toEqual([
    ["", "0.000", ""],
    ["", "5.000", "3.125"],
    ["0.000", "0.000", "3.125"],
    ["3.000", "0.000", "0.000"],
    ["", "", ""],
  ]);
  expect(await refs(owner, "unmeasured=true")).toEqual(["J-0001", "J-0002"]);
});

it("lists the jobs that have a stage's photo apart from those that lack it", async () => {
  const owner = await api.newOwner();
  await enterJob(owner, { ...DONE, stages: ["before", "pour", "finish"] });
  await enterJob(owner, { ...DONE, stages: ["before", "boxing", "finish"] });
  await enterJob(owner, { ...DONE, parts: [TRENCH] });
  expect(await refs(owner, "stage=pour&photo=present")).toEqual(["J-0001"]);
  expect(await refs(owner, "stage=pour&photo=missing")).toEqual(["J-0002"]);
  expect(await refs(owner, "stage=pour")).toEqual(["J-0001", "J-0002"]);
  expect((await owner.send("GET", `/reports/jobs?${JANUARY}&photo=missing`)).status).toBe(400);
});

it("asks for no finish photo of a job in progress", async () => {
  const owner = await api.newOwner();
  const running = { ...days("02-01", "03-05"), status: "in_progress" } as const;
  const upToDate = await enterJob(owner, { ...running, stages: ["before", "boxing", "pour"] });
  const behind = await enterJob(owner, { ...running, stages: ["before", "pour"] });
  expect(await refs(owner, "qa=fixable")).toEqual([behind.ref]);
  const asked = await owner.post<PhotoRequestResult>(`/jobs/${behind.id}/photo-request`);
  expect(asked.missingStages).toEqual(["boxing"]);
  expect((await owner.send("POST", `/jobs/${upToDate.id}/photo-request`)).status).toBe(409);
});
