import { request } from "node:http";
import { expect, it } from "vitest";
import { useFirm } from "./jobs/fixtures.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();
const firm = useFirm(api);

function postAsCrew(path, headers, body = "") {
  return new Promise((resolve, reject) => {
    const options = { method: "POST", headers: { authorization: `Bearer ${firm.cam.token}`, ...headers } };
    request(api.url + path, options, (response) => resolve(response.resume().statusCode))
      .on("error", reject)
      .end(body);
  });
}

const CHUNKED = { "transfer-encoding": "chunked" };
const FORM = { "content-type": "application/x-www-form-urlencoded" };

it.each([
  ["chunked", CHUNKED],
  ["form-typed", FORM],
  ["chunked and form-typed", { ...CHUNKED, ...FORM }],
  ["plain text", { "content-type": "text/plain" }],
])("takes an empty %s command, and refuses one with a body", async (_, headers) => {
  const path = `/jobs/${(await firm.scheduled()).id}/start`;
  expect(await postAsCrew(path, headers, "a=1")).toBe(415);
  expect(await postAsCrew(path, headers)).toBeLessThan(300);
});

const fields = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [`_${at.toString(36)}`, 0]));

it.each([
  ["in the body", fields(25_000)],
  ["inside a field", { email: fields(25_000) }],
  ["spread over a list", { email: Array(60_000).fill({}) }],
])("refuses a host of unknown fields %s before it checks any", async (_, body) => {
  const answer = await api.nobody.send("POST", "/auth/login", body);
  expect(answer.body).toEqual({ statusCode: 400, message: "The request has too many fields." });
});

it("refuses a deeply nested body on a route that reads none", async () => {
  const path = `/jobs/${(await firm.scheduled()).id}/start`;
  const nested = `${'{"a":'.repeat(40_000)}0${"}".repeat(40_000)}`;
  expect(await postAsCrew(path, { "content-type": "application/json" }, nested)).toBe(400);
});
