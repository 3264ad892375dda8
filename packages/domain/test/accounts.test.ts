import { expect, it } from "vitest";

import { numberNamesakes } from "../src/index.js";

function shown(...names: string[]): string[] {
  const members = names.map((name, index) => ({ id: `${9 - index}`, name, createdAt: new Date(index) }));
  const distinct = numberNamesakes(members);
  return members.map(({ id, name }) => distinct.get(id) ?? name);
}

it("numbers names that look alike, in the order of joining", () => {
  expect(shown("Crew O'A", "Owner", "crew  O’A")).toEqual(["Crew O'A (1)", "Owner", "crew  O’A (2)"]);
});

it("skips a number that someone typed into their own name", () => {
  expect(shown("Crew A", "Crew A", "Crew A (2)")).toEqual(["Crew A (1)", "Crew A (3)", "Crew A (2)"]);
});
