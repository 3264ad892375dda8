import { isEqualData, shareEqualValues } from "../../src/offline/cache/structural-sharing";

const list = (...items: object[]): { items: object[] } => ({ items });

test("an equal response is the one already cached", () => {
  const cached = list({ id: "a", crew: ["x"], end: null });
  expect(shareEqualValues(cached, list({ id: "a", crew: ["x"], end: null }))).toBe(cached);
});

test("records that only moved are kept, and a changed one is replaced", () => {
  const cached = list({ id: "a", n: 1 }, { id: "b", n: 1 });
  const next = list({ id: "c", n: 1 }, { id: "a", n: 1 }, { id: "b", n: 2 });
  const merged = shareEqualValues(cached, next);
  expect(merged).toEqual(next);
  expect(merged.items[1]).toBe(cached.items[0]);
});

test.each<[unknown, unknown]>([
  [{ a: 1, b: 2 }, { a: 1 }],
  [{ a: undefined }, { b: undefined }],
  [[1, 2], [1]],
  [[], {}],
  [{ a: null }, { a: {} }],
  [list({ id: "a" }, { id: "b" }), list({ id: "b" }, { id: "a" })],
  [{ press: () => 1 }, { press: () => 1 }],
])("%j differs from %j, either way round", (a, b) => {
  expect([isEqualData(a, b), isEqualData(b, a)]).toEqual([false, false]);
  expect(shareEqualValues(a, b)).toStrictEqual(b);
});
