import {
  defaultGrouping,
  earlierDay,
  type Grouping,
  JOB_STATUSES,
  periodsOf,
  previousRange,
  type Report,
  type ReportJob,
  type ReportJobsPage,
  type Totals,
} from "@concrete/domain";

import type { Responses, SeenCall } from "../support/stand-in";

/** 8:15 am on Wednesday 17 March in Sydney. */
export const NOW = Date.parse("2027-03-16T21:15:00Z");

const NO_QUANTITIES = { slabM2: 0, kerbM: 0, footingM: 0 };
const NOTHING: Totals = {
  ...NO_QUANTITIES,
  completedCount: 0,
  quotedValue: "0.00",
  completedValue: "0.00",
  pouredM3: 0,
  bookedM3: 0,
  spoilM3: 0,
};
const DONE: Totals = {
  completedCount: 3,
  quotedValue: "9000.00",
  completedValue: "6000.50",
  pouredM3: 9.5,
  bookedM3: 11,
  spoilM3: 2,
  slabM2: 135,
  kerbM: 12.345,
  footingM: 0,
};

export const FIXABLE: ReportJob = {
  ...NO_QUANTITIES,
  id: "job",
  ref: "J-0007",
  status: "in_progress",
  jobType: "Kerb ramp",
  client: "Northside Council",
  clientRef: "",
  address: "4 Kiln Road",
  place: "Eastwood",
  reportDay: "2027-03-18",
  quotedPrice: "2999.50",
  measuredM3: 1.5,
  bookedM3: 0,
  spoilM3: 0,
  overrunM3: 0,
  unmeasured: false,
  missingStages: ["boxing", "finish"],
  defectCount: 0,
  untickedCount: 0,
  hasConcern: false,
  reviewOutcome: null,
};

export function pageOf(
  items: ReportJob[],
  sum?: Partial<ReportJobsPage["sum"]>,
  nextCursor: string | null = null,
): ReportJobsPage {
  return {
    items,
    nextCursor,
    sum: {
      ...NO_QUANTITIES,
      count: items.length,
      value: "0.00",
      completedValue: "0.00",
      measuredM3: 0,
      bookedM3: 0,
      spoilM3: 0,
      overrunM3: 0,
      ...sum,
    },
  };
}

/** Three jobs completed in the first period of whatever range is asked for, and one in progress. */
export function busyReport({ query: { from = "", to = "", groupBy } }: SeenCall): Report {
  const range = { from, to };
  const grouping = (groupBy as Grouping | undefined) ?? defaultGrouping(range);
  const cached = { completed: { count: 3, value: "6000.50" }, in_progress: { count: 1, value: "2999.50" } };
  return {
    ...range,
    today: "2027-03-17",
    groupBy: grouping,
    totals: DONE,
    previous: { ...previousRange(range), ...DONE, completedCount: 5, completedValue: "4000.00" },
    byStatus: JOB_STATUSES.map((status) => ({
      status,
      count: 0,
      value: "0.00",
      ...(status === "completed" || status === "in_progress" ? cached[status] : {}),
    })),
    periods: periodsOf(range, grouping).map((period, n) => ({
      ...period,
      ...(n === 0 ? DONE : NOTHING),
      coveredCount: 0,
    })),
    qa: {
      jobs: 3,
      covered: 2,
      fixable: 1,
      concerns: 0,
      reviewed: 0,
      stages: [{ stage: "boxing", required: 3, present: 2 }],
    },
    overruns: { count: 0, totalM3: 0, largest: [] },
    unmeasuredCount: 0,
    underWay: { day: earlierDay(to, "2027-03-17"), count: 1, quotedValue: "2999.50", workedValue: "1499.75" },
  };
}

export function emptyReport(call: SeenCall): Report {
  const report = busyReport(call);
  return {
    ...report,
    totals: NOTHING,
    underWay: { ...report.underWay, count: 0, quotedValue: "0.00", workedValue: "0.00" },
    previous: { ...report.previous, ...NOTHING },
    byStatus: JOB_STATUSES.map((status) => ({ status, count: 0, value: "0.00" })),
    qa: { jobs: 0, covered: 0, fixable: 0, concerns: 0, reviewed: 0, stages: [] },
  };
}

export const BUSY: Responses = {
  "GET /reports": busyReport,
  "GET /reports/jobs": pageOf([FIXABLE]),
  "GET /suggestions": { clients: ["Ōtaki / Kāpiti Council"], suppliers: [] },
};
