import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  addDays,
  type BookedJob,
  type Day,
  forecastFrom,
  NO_OWN_DAYS,
  periodsOf,
  shareOut,
} from "../src/index.js";
import { anyDay, closed, SEEDED, WEEKDAYS } from "./support/planned-job.js";

function booked(firstDay: Day, lastDay: Day, priceCents: number, fields: Partial<BookedJob> = {}): BookedJob {
  return {
    status: "scheduled",
    firstDay,
    lastDay,
    priceCents,
    needLitres: 0,
    unmeasured: false,
    ...NO_OWN_DAYS,
    ...fields,
  };
}

function weekValues(day: Day, job: BookedJob, calendar = WEEKDAYS): string[] {
  return forecastFrom(day, [job], calendar, []).weeks.map((week) => week.quotedValue);
}

describe("the forecast", () => {
  it("shares $45,000 on 7–25 June over three weeks", () => {
    expect(weekValues("2027-06-09", booked("2027-06-07", "2027-06-25", 4_500_000))).toEqual([
      "15000.00",
      "15000.00",
      "15000.00",
      "0.00",
      "0.00",
    ]);
  });

  it("gives the weeks of a shutdown nothing", () => {
    const job = booked("2027-12-20", "2028-01-14", 2_000_000);
    const values = weekValues("2027-12-20", job, closed("2027-12-23", "2028-01-09"));
    expect(values).toEqual(["7500.00", "0.00", "0.00", "12500.00", "0.00"]);
  });

  it("puts the remainder on the last working day, and leaves this week out of the headline", () => {
    const { weeks, ahead } = forecastFrom(
      "2027-01-11",
      [booked("2027-01-14", "2027-01-18", 10_000, { needLitres: 3400 })],
      WEEKDAYS,
      [],
    );
    expect(weeks.slice(0, 2)).toMatchObject([
      { weekStart: "2027-01-11", quotedValue: "66.66", concreteM3: 2.266 },
      { weekStart: "2027-01-18", quotedValue: "33.34", concreteM3: 1.134 },
    ]);
    expect(ahead).toEqual({ from: "2027-01-18", to: "2027-02-14", quotedValue: "33.34", concreteM3: 1.134 });
  });

  it("counts completed and unmeasured jobs within their week", () => {
    const { weeks } = forecastFrom(
      "2027-01-11",
      [
        booked("2027-01-11", "2027-01-11", 10_000, { status: "completed" }),
        booked("2027-01-12", "2027-01-12", 20_000, { unmeasured: true }),
      ],
      WEEKDAYS,
      [],
    );
    expect(weeks[0]).toMatchObject({
      jobCount: 2,
      unmeasuredCount: 1,
      quotedValue: "300.00",
      doneValue: "100.00",
    });
  });

  it("gives weekly shares that add up to the job's price and need", () => {
    const amounts = fc.record({
      priceCents: fc.nat(2 ** 31 - 1).map((n) => n * 46 + 1),
      needLitres: fc.nat(),
    });
    fc.assert(
      fc.property(anyDay, fc.nat(120), amounts, (from, length, { priceCents, needLitres }) => {
        const to = addDays(from, length);
        const shares = periodsOf({ from, to }, "week").flatMap(
          shareOut([booked(from, to, priceCents, { needLitres })], WEEKDAYS),
        );
        expect(shares.reduce((sum, share) => sum + share.cents, 0)).toBe(priceCents);
        expect(shares.reduce((sum, share) => sum + share.litres, 0)).toBe(needLitres);
      }),
      SEEDED,
    );
  });
});
