import fc from "fast-check";
import { expect, it } from "vitest";

import { centsToMoney, readEmail, readInviteCode, readMoney, readNumber, showMoney } from "../src/index.js";

it.each([
  ["0,1", 0.1],
  [" 0.1 ", 0.1],
  [",5", 0.5],
  ["0,125", 0.125],
  ["1.200", 1.2],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["1 200", 1200],
  ["-33,8", -33.8],
  ["3.", 3],
])("reads the number %j", (text, value) => expect(readNumber(text, 3)).toEqual({ value }));

it.each([
  ["1,200", /1\.2 or 1200/],
  ["0.1234", /3 decimal places/],
  ["", /Enter a number/],
  [".", /digits/],
  ["1e3", /digits/],
  ["1 2", /digits/],
  ["1,2,3", /digits/],
])("says what is wrong with the number %j", (text, message) =>
  expect(readNumber(text, 3).error).toMatch(message),
);

it.each([
  ["$1,200.50", "1200.50"],
  ["1,200", "1200.00"],
  ["$1,317.92 CAD", "1317.92"],
  ["AUD $1,200", "1200.00"],
  ["nz$ 950", "950.00"],
  ["1 317,92 €", "1317.92"],
  ["1.200,50", "1200.50"],
  ["12,5", "12.50"],
  ["0", "0.00"],
  ["999,999,999.99", "999999999.99"],
])("reads the price %j", (text, value) => expect(readMoney(text)).toEqual({ value }));

it.each([
  ["1.200", /1\.2 or 1200/],
  ["-5", /below/],
  ["-$5", /below/],
  ["1$2", /digits/],
  ["$95 per m2", /digits/],
  ["500 GST", /digits/],
  ["1000000000", /above/],
  ["0.005", /2 decimal places/],
])("says what is wrong with the price %j", (text, message) => expect(readMoney(text).error).toMatch(message));

it("reads back every price as it is shown", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), (cents) => {
      expect(readMoney(showMoney(centsToMoney(cents))).value).toBe(centsToMoney(cents));
    }),
    { seed: 3 },
  );
});

it("ignores case and spacing in codes and emails", () => {
  expect(readInviteCode(" abcd-ef 23 ").value).toBe("ABCDEF23");
  expect(readInviteCode("abc").error).toMatch(/8/);
  expect(readEmail(" Owner@Example.COM ").value).toBe("owner@example.com");
  expect(readEmail("owner").error).toMatch(/email/);
});
