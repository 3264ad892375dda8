import { describe, expect, it } from "vitest";

import {
  bitsToStages,
  commandRefusal,
  companyStageBits,
  HOUR_MS,
  instantAt,
  jobFigures,
  jobProblems,
  measurementProblems,
  missingStages,
  nextCommand,
  orderProblems,
  QA_STAGES,
  requiredStages,
  signOffProblems,
} from "../src/index.js";

const zone = "Australia/Sydney";
const at = (day, hour) => instantAt(day, hour * HOUR_MS, zone);
const size = { lengthM: 5, widthM: 1, depthM: 0.5, wastePct: 10, bulking: null };
const signedAt = at("2027-01-12", 9);
const fields = (problems) => problems.map((problem) => problem.field);
const figures = (facts) =>
  jobFigures(
    {
      number: 1,
      client: "Council",
      startAt: null,
      endAt: null,
      createdAt: at("2027-01-02", 1),
      signedAt: null,
      measurements: [],
      orders: [],
      photoStages: [],
      ...facts,
    },
    zone,
  );

describe("a job's days", () => {
  it("gives an end at midnight to the day before, unless the job starts then too", () => {
    expect(figures({ startAt: at("2027-01-11", 7), endAt: at("2027-01-13", 0) }).lastDay).toBe("2027-01-12");
    expect(figures({ startAt: at("2027-01-13", 0), endAt: at("2027-01-13", 0) }).lastDay).toBe("2027-01-13");
  });

  it("stops at sign-off, even before the start", () => {
    const dates = { startAt: at("2027-01-11", 7), endAt: at("2027-01-15", 15) };
    expect(figures({ ...dates, signedAt: at("2027-01-12", 9) })).toMatchObject({
      firstDay: "2027-01-11",
      lastDay: "2027-01-12",
      endDay: "2027-01-15",
    });
    expect(figures({ ...dates, signedAt: at("2027-01-08", 9) })).toMatchObject({
      firstDay: "2027-01-08",
      lastDay: "2027-01-08",
    });
  });

  it("reports on the company's sign-off day, else the last day, else the day it was made", () => {
    const dates = { startAt: at("2027-01-11", 7), endAt: at("2027-01-15", 15) };
    expect(figures({ ...dates, signedAt: "2027-01-31T20:00Z" }).reportDay).toBe("2027-02-01");
    expect(figures(dates).reportDay).toBe("2027-01-15");
    expect(figures({}).reportDay).toBe("2027-01-02");
  });
});

it("requires the company's stages, but only before and finish of an excavation", () => {
  const missing = (facts, qaStages = [...QA_STAGES]) =>
    bitsToStages(figures({ signedAt, ...facts }).missingStageBits & companyStageBits(qaStages));
  expect(missing({ photoStages: ["defect", "pour"] })).toEqual(["before", "boxing", "finish"]);
  expect(missing({}, ["before", "pour", "finish"])).toEqual(["before", "pour", "finish"]);
  expect(missing({ measurements: [{ shape: "excavation", ...size }] })).toEqual(["before", "finish"]);
});

it("stores stage bits from which any company's required and missing stages can be read", () => {
  const everySet = Array.from({ length: 2 ** QA_STAGES.length }, (_, bits) => bitsToStages(bits));
  for (const shape of ["slab", "excavation"]) {
    for (const photoStages of everySet) {
      const stored = figures({ signedAt, measurements: [{ shape, ...size }], photoStages });
      for (const qaStages of everySet) {
        const required = requiredStages(qaStages, shape === "excavation");
        const read = (bits) => bitsToStages(bits & companyStageBits(qaStages));
        expect(read(stored.requiredStageBits)).toEqual(required);
        expect(read(stored.missingStageBits)).toEqual(missingStages(required, photoStages));
      }
    }
  }
});

it("allows only the listed status moves", () => {
  expect(commandRefusal("start", "scheduled")).toBeNull();
  expect(commandRefusal("start", "draft")).toMatch(/draft/);
  expect(commandRefusal("cancel", "completed")).toMatch(/completed/);
  expect([
    nextCommand("draft", "manager"),
    nextCommand("draft", "crew"),
    nextCommand("in_progress", "crew"),
  ]).toEqual(["schedule", null, "sign-off"]);
});

it("lists all that sign-off lacks", () => {
  const problems = signOffProblems({
    tasks: [
      { title: "Cut joints", done: false },
      { title: "Box", done: true },
    ],
    photos: [{ stage: "before" }],
  });
  expect(problems.map((problem) => problem.message)).toEqual([
    "Task not done: Cut joints",
    "A finish photo is needed.",
  ]);
});

it("names each field that is past a limit", () => {
  expect(
    fields(
      measurementProblems({
        shape: "excavation",
        lengthM: 0,
        widthM: 1000.001,
        depthM: 5.1,
        wastePct: 31,
        bulking: 1.7,
      }),
    ),
  ).toEqual(["lengthM", "widthM", "depthM", "bulking", "wastePct"]);
  expect(
    measurementProblems({
      shape: "excavation",
      lengthM: 1000,
      widthM: 0.001,
      depthM: 5,
      wastePct: 30,
      bulking: 1.6,
    }),
  ).toEqual([]);
  expect(
    fields(
      jobProblems(
        { client: " ", quotedPrice: "-1", startAt: at("2027-01-11", 7), endAt: at("2027-01-11", 6), lat: 1 },
        zone,
      ),
    ),
  ).toEqual(["client", "endAt", "quotedPrice", "lng"]);
  expect(jobProblems({ startAt: at("2027-01-11", 7), endAt: at("2029-01-12", 7) }, zone)[0].message).toMatch(
    /2 years/,
  );
});

it("refuses a past delivery only while its time is being set", () => {
  const order = { deliveryAt: at("2027-01-11", 7) };
  expect(fields(orderProblems(order, at("2027-01-11", 8)))).toEqual(["deliveryAt"]);
  expect(orderProblems(order)).toEqual([]);
});
