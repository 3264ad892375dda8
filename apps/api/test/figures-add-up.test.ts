/** Whatever the range, every way of reading one company's jobs gives the same figures. */
import {
  addDays,
  centsToMoney,
  CONCRETE_SHAPES,
  type Day,
  type Forecast,
  GROUPINGS,
  JOB_STATUSES,
  QA_STAGES,
  type Report,
  type ReportJob,
  type ReportJobsPage,
  type Totals,
  type WeekShares,
} from "@concrete/domain";
import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";

import { at, days, enterJob, type JobEntry, readCsv, slab, TRENCH } from "./support/job-book.js";
import { CAN_READ_FILES, readPdf, readWorkbook } from "./support/read-files.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("06-01 08:00") });

const SEEDED = { seed: 2027, numRuns: 12 };
const CLIENTS = ["Bayside", "Ōtaki"];
const COLUMNS: Record<keyof Totals, string> = {
  completedCount: "Completed jobs",
  quotedValue: "Quoted value",
  completedValue: "Completed value",
  pouredM3: "Poured m3",
  bookedM3: "Booked m3",
  spoilM3: "Spoil m3",
  slabM2: "Slab m2",
  kerbM: "Kerb m",
  footingM: "Footing m",
};
const FIGURES = Object.keys(COLUMNS) as (keyof Totals)[];
const CLAIMED = ["slabM2", "kerbM", "footingM", "pouredM3", "spoilM3"] as const;

const dayOfYear = (index: number): Day => addDays("2027-01-01", index);
const anyM3 = fc.integer({ min: 1, max: 20_000 }).map((litres) => litres / 1000);

const anyJob: fc.Arbitrary<JobEntry> = fc
  .record({
    first: fc.nat(90),
    length: fc.nat(20),
    signed: fc.nat(110),
    status: fc.constantFrom(...JOB_STATUSES, "completed", "completed"),
    client: fc.constantFrom(...CLIENTS),
    quotedPrice: fc.bigInt(0n, 99_999_999_999n).map(centsToMoney),
    parts: fc.array(
      fc.oneof(
        anyM3.map((m3) => slab(m3, 10)),
        fc.constant(TRENCH),
        fc.record({
          shape: fc.constantFrom(...CONCRETE_SHAPES),
          lengthM: anyM3,
          widthM: anyM3,
          depthM: fc.constant(0.125),
          wastePct: fc.constant(5),
        }),
      ),
      { maxLength: 3 },
    ),
    booked: fc.array(anyM3, { maxLength: 2 }),
    optional: fc.subarray<"boxing" | "pour">(["boxing", "pour"]),
  })
  .map(({ first, length, signed, optional, ...entry }) => ({
    ...entry,
    ...days(dayOfYear(first).slice(5), dayOfYear(first + length).slice(5)),
    signedAt: at(`${dayOfYear(signed).slice(5)} 23:30`),
    stages:
      entry.status === "completed" || entry.status === "in_progress" ? ["before", "finish", ...optional] : [],
  }));

const anyQuery = fc
  .tuple(
    fc.nat(70),
    fc.integer({ min: 20, max: 110 }),
    fc.constantFrom("", ...CLIENTS),
    fc.constantFrom(...GROUPINGS),
  )
  .map(([first, length, client, groupBy]) =>
    new URLSearchParams({
      from: dayOfYear(first),
      to: dayOfYear(first + length),
      client,
      groupBy,
    }).toString(),
  );

type Amount = string | number | undefined;

/** In whole thousandths, which are exact for money and volumes alike. */
function sum(amounts: Amount[]): number {
  return amounts.reduce<number>((total, amount) => total + Math.round(Number(amount) * 1000), 0);
}

function expectToAddUp(parts: Amount[], whole: Amount): void {
  expect(sum(parts)).toBe(sum([whole]));
}

let owner: Person;

async function everyJob(query: string): Promise<{ items: ReportJob[]; sum: ReportJobsPage["sum"] }> {
  const items: ReportJob[] = [];
  for (let cursor = ""; ;) {
    const page = await owner.get<ReportJobsPage>(`/reports/jobs?${query}&limit=4&cursor=${cursor}`);
    items.push(...page.items);
    if (page.nextCursor === null) return { items, sum: page.sum };
    cursor = page.nextCursor;
  }
}

function forEveryReport(
  check: (report: Report, query: string) => Promise<void>,
  numRuns = SEEDED.numRuns,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(anyQuery, async (query) => check(await owner.get<Report>(`/reports?${query}`), query)),
    { ...SEEDED, numRuns },
  );
}

beforeAll(async () => {
  owner = await api.newOwner();
  for (const entry of fc.sample(anyJob, { ...SEEDED, numRuns: 40, unbiased: true }))
    await enterJob(owner, entry);
});

it("periods add up to the totals, and the previous range is a report of its own", () =>
  forEveryReport(async ({ periods, totals, qa, previous: { from, to, ...previous } }, query) => {
    for (const figure of FIGURES)
      expectToAddUp(
        periods.map((period) => period[figure]),
        totals[figure],
      );
    expectToAddUp(
      periods.map((period) => period.coveredCount),
      qa.covered,
    );
    const client = new URLSearchParams(query).get("client");
    expect((await owner.get<Report>(`/reports?from=${from}&to=${to}&client=${client}`)).totals).toEqual(
      previous,
    );
  }));

type Rows = Record<string, string>[];

function expectFilesToAddUp({ totals, byStatus }: Report, jobs: Rows, summary: Rows, quantities: Rows): void {
  expectToAddUp(
    byStatus.map((row) => row.count),
    jobs.length,
  );
  const expectColumn = (rows: Rows, figure: keyof Totals): void =>
    expectToAddUp(
      rows.map((row) => row[COLUMNS[figure]]),
      totals[figure],
    );
  for (const figure of FIGURES) expectColumn(summary, figure);
  for (const figure of FIGURES.filter((name) => name !== "completedCount")) expectColumn(jobs, figure);
  for (const figure of CLAIMED) expectColumn(quantities, figure);
}

it("the columns of the three CSV files add up to the report", () =>
  forEveryReport(async (report, query) => {
    const read = (name: string): Promise<Rows> => readCsv(owner, `/reports/${name}.csv?${query}`);
    expectFilesToAddUp(report, await read("jobs"), await read("summary"), await read("quantities"));
  }));

it.skipIf(!CAN_READ_FILES)("the workbook's sheets add up to the report", () =>
  forEveryReport(async (report, query) => {
    const { sheets } = await readWorkbook(owner, `/reports/workbook.xlsx?${query}`);
    expectFilesToAddUp(report, sheets.Jobs, sheets.Summary, sheets.Quantities);
  }, 4),
);

it.skipIf(!CAN_READ_FILES)(
  "a pack's table, its total and its jobs' own totals each add up to the report",
  () =>
    forEveryReport(async (_, anyClient) => {
      const query = anyClient.replace("client=&", `client=${CLIENTS[0]}&`);
      const { totals } = await owner.get<Report>(`/reports?${query}`);
      const { pages } = await readPdf(owner, `/reports/records.pdf?${query}&prices=true`);
      const figuresIn = (text: string, start: RegExp): string[][] =>
        text
          .split("\n")
          .filter((line) => start.test(line))
          .map((line) =>
            line.replace(start, "").replace(/[$,]/g, "").replaceAll("–", "0").trim().split(/ +/),
          );
      const [table, ...records] = pages;
      const rows = figuresIn(table, /^ *J-\d+ .*? 2027/);
      expect(rows).toHaveLength(totals.completedCount);
      [...CLAIMED, "completedValue" as const].forEach((figure, column) => {
        const tables = [rows, figuresIn(table, /^ *Total/)];
        if (figure !== "completedValue") tables.push(figuresIn(records.join("\n"), /^ *Total/));
        for (const lines of tables)
          expectToAddUp(
            lines.map((cells) => cells[column]),
            totals[figure],
          );
      });
    }, 4),
);

it("the jobs behind each figure add up to it", () =>
  forEveryReport(async ({ totals, byStatus, qa, overruns, underWay }, query) => {
    const poured = { measuredM3: totals.pouredM3, bookedM3: totals.bookedM3, spoilM3: totals.spoilM3 };
    const lists: [string, Partial<ReportJobsPage["sum"]>][] = [
      ...byStatus.map(({ status, count, value }): [string, object] => [`status=${status}`, { count, value }]),
      ...qa.stages.map(({ stage, required }): [string, object] => [`stage=${stage}`, { count: required }]),
      ["status=live", { value: totals.quotedValue }],
      ["status=completed", { count: totals.completedCount, value: totals.completedValue, ...poured }],
      ["shape=slab", { slabM2: totals.slabM2 }],
      ["shape=kerb", { kerbM: totals.kerbM }],
      ["shape=footing", { footingM: totals.footingM }],
      [
        "underWay=true",
        { count: underWay.count, value: underWay.quotedValue, workedValue: underWay.workedValue },
      ],
      ["qa=covered", { count: qa.covered }],
      ["qa=gaps", { count: qa.jobs - qa.covered }],
      ["qa=fixable", { count: qa.fixable }],
      ["overrun=true", { count: overruns.count, overrunM3: overruns.totalM3 }],
    ];
    expect(qa.stages).toHaveLength(QA_STAGES.length);
    for (const [filter, figure] of lists) {
      const list = await everyJob(`${query}&${filter}`);
      expect(list.sum).toMatchObject(figure);
      expect(new Set(list.items.map((job) => job.id)).size).toBe(list.sum.count);
      expectToAddUp(
        list.items.map((job) => job.quotedPrice),
        list.sum.value,
      );
      expectToAddUp(
        list.items.map((job) => job.worked?.value ?? 0),
        list.sum.workedValue ?? 0,
      );
      for (const volume of [
        "measuredM3",
        "bookedM3",
        "spoilM3",
        "overrunM3",
        "slabM2",
        "kerbM",
        "footingM",
      ] as const) {
        expectToAddUp(
          list.items.map((job) => job[volume]),
          list.sum[volume],
        );
      }
    }
  }));

it("the forecast's shares add up to its weeks, and its weeks to the price of every live job", async () => {
  const values: Amount[] = [];
  for (let from = "2026-12-28"; from < "2027-06-01"; from = addDays(from, 35)) {
    for (const week of (await owner.get<Forecast>(`/forecast?from=${from}`)).weeks) {
      const { items } = await owner.get<WeekShares>(`/forecast/jobs?week=${week.weekStart}`);
      expect(items).toHaveLength(week.jobCount);
      expectToAddUp(
        items.map((job) => job.value),
        week.quotedValue,
      );
      expectToAddUp(
        items.map((job) => job.concreteM3),
        week.concreteM3,
      );
      values.push(week.quotedValue);
    }
  }
  const { totals } = await owner.get<Report>("/reports?from=2027-01-01&to=2027-12-31");
  expect(totals.completedCount).toBeGreaterThan(10);
  expectToAddUp(values, totals.quotedValue);
});
