import { expect, it } from "vitest";

import { hasTwoMeanings, HOUR_MS, readDate, settledDateOrder } from "../src/index.js";

const read = (text) => readDate(text).value;

it.each([
  "2027-03-04",
  "2027/3/4",
  "20270304",
  "4 Mar 2027",
  "04-MAR-27",
  "Thursday, 4th March 2027",
  "March 4, 2027",
  "Thu Mar. 4 2027",
  "46450",
])("reads %j as 4 March 2027", (text) => {
  expect(read(text)).toEqual({
    days: { dmy: "2027-03-04", mdy: "2027-03-04" },
    clockMs: null,
    offsetMs: null,
  });
});

it.each([
  ["2027-03-04 14:30", 14.5, null],
  ["4/3/27 2:30:00 PM", 14.5, null],
  ["4 March 2027, 7am", 7, null],
  ["4 March 2027 at 12:15 a.m.", 0.25, null],
  ["46450.3125", 7.5, null],
  ["2027-03-04T07:00:00.000Z", 7, 0],
  ["2027-03-04T07:00-03:30", 7, -3.5 * HOUR_MS],
])("reads the time in %j", (text, hours, offsetMs) => {
  expect(read(text)).toMatchObject({ days: { dmy: "2027-03-04" }, clockMs: hours * HOUR_MS, offsetMs });
});

it.each([
  "",
  "TBC",
  "4 March",
  "Mar-27",
  "2027",
  "31/02/2027",
  "4 Mars 2027",
  "2027-03-04 24:30",
  "4/3/27 13pm",
  "7:30",
])("does not take %j for a date", (text) => expect(readDate(text).error).toMatch(/with its year/));

it("knows which dates read two ways, and what settles them", () => {
  expect(read("03/04/2027").days).toEqual({ dmy: "2027-04-03", mdy: "2027-03-04" });
  expect(["03/04/2027", "3.3.27", "25/03/2027"].map(read).map(hasTwoMeanings)).toEqual([true, false, false]);
  const orderOf = (...texts) => settledDateOrder(texts.map(read));
  expect(orderOf("03/04/2027", "2027-03-25")).toBe(null);
  expect(orderOf("03/04/2027", "25/03/2027")).toBe("dmy");
  expect(orderOf("03/04/2027", "3/25/2027")).toBe("mdy");
  expect(orderOf("25/03/2027", "3/25/2027")).toBe(null);
});
