import { expect, it } from "vitest";

import { jobRef, jobSearchText, nameKey, searchMatcher } from "../src/index.js";

it.each([
  ["O'Brien Homes", "O’Brien Homes"],
  ["O'Brien Homes", " o´brien \u00a0HOMES\u200b "],
  ["Otaki", "Ōtaki"],
  ["Ōtaki", "O\u0304taki"],
  ["Nguyen Dang", "Nguyễn Đặng"],
  ["Soren Lukasz Strasse", "Søren Łukasz Straße"],
  ["istanbul", "İSTANBUL"],
  ['Smith - "North"', "Smith – “North”"],
])("takes %s and %s for one name", (plain, typed) => {
  expect(nameKey(typed)).toBe(nameKey(plain));
});

it.each([
  ["Ryde", "Ryde Council"],
  ["Ward 1", "Ward 11"],
  ["建設", "建築"],
  ["ガス", "カス"],
])("keeps %s and %s apart", (one, other) => {
  expect(nameKey(one)).not.toBe(nameKey(other));
});

it("finds a ref without its dash or zeros, and by its first characters as written", () => {
  const job = { jobType: "Slab", client: "Council", clientRef: "", address: "King St", suburb: "" };
  const found = (typed) =>
    [1, 10, 11, 1000, 10000].filter((number) => searchMatcher(typed)(jobSearchText(jobRef(number), job)));
  for (const typed of ["j1", "J01", "J–0001", "#J1"]) expect(found(typed)).toEqual([1]);
  expect(found("j1000")).toEqual([1000]);
  expect(found("J-1")).toEqual([1, 1000, 10000]);
  expect(found("J-001")).toEqual([1, 10, 11]);
});
