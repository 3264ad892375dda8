import fc from "fast-check";
import { expect, it, onTestFinished } from "vitest";
import type { Answer } from "./support/client.js";
import { call, pathIn, ROUTES, type Fields, type Route } from "./support/routes.js";
import { gatherCast, setScene, type Scene } from "./support/scene.js";
import { useTestApi } from "./support/test-api.js";

const SEED = Number(process.env.TEST_SEED ?? 2027);
const MIXES_PER_ROUTE = 15;

const cursor = (key: unknown): string => Buffer.from(JSON.stringify(key)).toString("base64url");
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

const WRONG_TYPES = [undefined, null, true, -1, "", "a\0b", [null], { a: { b: 1 } }];
const ODD_TEXT = [
  " ",
  "x".repeat(10_001),
  "\ud83d",
  "%_\\",
  "'\"; --",
  "😀\u202e",
  "constructor",
  UNKNOWN_ID,
];
const ODD_NUMBERS = [0, 1e-9, 0.1 + 0.2, 1000, 2 ** 31, 1e308, "1e999", "NaN", "1,200", "999999999999.99"];
const ODD_DAYS = ["2027-02-30", "2027-13-01", "0000-01-01", "9999-12-31", "2000-01-01", "2100-12-31"];
const ODD_INSTANTS = [
  ...ODD_DAYS.map((day) => `${day}T23:59:59Z`),
  ...[
    "2027-01-11T07:00",
    "2027-01-11T07:00:00+99:99",
    "1900-01-01T00:00:00+14:00",
    "2999-12-31T23:59:59-12:00",
  ],
];
const ODD_CURSORS = [
  [-1],
  [1e300],
  [2 ** 53],
  ["\0"],
  ["0000-01-01", 1],
  ["2027-01-11", 1e300],
  [UNKNOWN_ID],
  {},
];
const ODD_LISTS = [[], [[]], [{}], [UNKNOWN_ID], ["x"], Array.from({ length: 2000 }, () => UNKNOWN_ID)];

/** The values most likely to trouble a field that normally holds `good`. */
function oddValuesFor(field: string, good: unknown): unknown[] {
  if (field === "cursor") return ["!", ...ODD_CURSORS.map(cursor)];
  if (Array.isArray(good)) return ODD_LISTS;
  if (typeof good === "number" || field === "quotedPrice") return ODD_NUMBERS;
  if (typeof good !== "string") return [];
  if (/^\d{4}-\d\d-\d\d/.test(good)) return good.includes("T") ? ODD_INSTANTS : ODD_DAYS;
  return ODD_TEXT;
}

/** Changes that each spoil one value of `fields`, at any depth. */
function spoilers(fields: Fields): Fields[] {
  return Object.entries(fields).flatMap(([field, good]) => {
    const [first] = Array.isArray(good) ? (good as unknown[]) : [];
    const inner =
      typeof first === "object" && first
        ? spoilers({ ...first }).map((change) => [{ ...first, ...change }])
        : [];
    return [...WRONG_TYPES, ...oddValuesFor(field, good), ...inner].map((odd) => ({ [field]: odd }));
  });
}

/** Seeded changes that spoil several fields at once. */
function mixes(fields: Fields): Fields[] {
  const anything = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }), fc.double());
  const odd = Object.entries(fields).map(([field, good]) => {
    return [field, fc.oneof(fc.constantFrom(undefined, ...oddValuesFor(field, good)), anything)] as const;
  });
  const change = fc.record(Object.fromEntries(odd), { requiredKeys: [] });
  return fc.sample(change, { seed: SEED, numRuns: MIXES_PER_ROUTE });
}

function isWellAnswered({ status, body }: Answer<unknown>): boolean {
  if (status < 300) return true;
  const { statusCode, message } = (body ?? {}) as Fields;
  return status < 500 && statusCode === status && typeof message === "string" && message !== "";
}

const api = useTestApi();

/** A success on these routes uses up the scene, and would hide what later input does. */
const ONE_SHOT = new Set(["POST /jobs/:id/sign-off", "POST /invites/redeem"]);

type Trial = [sent: unknown, answer: Answer<unknown>];

async function* badRequests(name: string, scene: Scene): AsyncGenerator<Trial> {
  const [method = ""] = name.split(" ");
  const path = pathIn(scene, name);
  if (name.includes(":id")) {
    for (const id of ["7", "%00", "%E0%A4%A", UNKNOWN_ID, "x".repeat(300)]) {
      const odd = path.replace(/[\da-f-]{36}(?!.*[\da-f-]{36})/, id);
      yield [odd, await call(scene.owner, name, odd, ROUTES[name]?.fields?.(scene))];
    }
  }
  const repeated = "?limit=1&limit=2&from=a&from=b&q=a&q=b&constructor=1";
  if (method === "GET") yield [repeated, await scene.owner.send(method, path + repeated)];
  else {
    for (const text of [
      "{",
      "null",
      "[]",
      '"text"',
      "{}",
      '{"changes":[]}',
      '{"changes":{},"updatedAt":7}',
    ]) {
      yield [text, await scene.owner.send(method, path, Buffer.from(text))];
    }
    for (const type of ["text/plain", "multipart/form-data", "multipart/form-data; boundary=cut"]) {
      yield [
        type,
        await scene.owner.send(method, path, Buffer.from("--cut\r\nhalf"), { "content-type": type }),
      ];
    }
  }
}

async function* badFields(name: string, route: Route, first: Scene): AsyncGenerator<Trial> {
  const sample = route.fields?.(first);
  if (!sample) return;
  let scene = first;
  for (const change of [...spoilers(sample), ...mixes(sample)]) {
    const answer = await call(scene.owner, name, pathIn(scene, name), {
      ...route.fields?.(scene),
      ...change,
    });
    yield [change, answer];
    if (answer.status < 300 && ONE_SHOT.has(name)) scene = await setScene(api, scene, route.jobStatus);
    // Waits out the limit on wrong guesses.
    if (answer.status === 429) api.clock.advance(15 * 60_000);
  }
}

/** Odd input that was accepted must not break the views that later read it. */
async function* laterReads({ owner }: Scene): AsyncGenerator<Trial> {
  const range = "?from=2020-01-01&to=2039-12-31";
  for (const path of [
    "/jobs",
    "/schedule",
    "/attention",
    "/forecast",
    `/reports${range}`,
    `/reports/jobs.csv${range}`,
  ]) {
    yield [`GET ${path} afterwards`, await owner.send("GET", path)];
  }
}

it.each(Object.entries(ROUTES))(
  "%s answers bad input in the error shape, never with 500",
  async (name, route) => {
    // Wrong codes use up this address's allowance, which the next route's cast needs to join. A restart clears it.
    if (name === "POST /auth/reset") onTestFinished(() => api.restart());
    const scene = await setScene(api, await gatherCast(api), route.jobStatus);
    const faults: string[] = [];
    for (const trials of [badFields(name, route, scene), badRequests(name, scene), laterReads(scene)]) {
      for await (const [sent, answer] of trials) {
        if (!isWellAnswered(answer))
          faults.push(`${answer.status} for ${JSON.stringify(sent).slice(0, 300)}`);
      }
    }
    expect(faults).toEqual([]);
  },
);
