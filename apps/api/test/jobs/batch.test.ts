import type { BatchResult } from "@concrete/domain";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import type { Client } from "../support/client.js";
import { useTestApi } from "../support/test-api.js";
import { sheetOf, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);
const SLAB = { label: "Path", shape: "slab", lengthM: 5, widthM: 1, depthM: 0.1 };

const write = (method: string, path: string, body?: object) => ({
  method,
  path,
  body,
  idempotencyKey: randomUUID(),
});
const send = async (client: Client, requests: object[]) =>
  (await client.post<BatchResult>("/batch", { requests })).responses;

it("makes the writes in order, and a repeat, whole or singly, changes nothing", async () => {
  const job = await firm.started();
  const list = `/jobs/${job.id}/measurements`;
  const [kept, gone] = [randomUUID(), randomUUID()];
  const requests = [
    write("POST", list, { ...SLAB, id: kept }),
    write("PATCH", `${list}/${kept}`, { changes: { lengthM: 12 } }),
    write("POST", list, { ...SLAB, id: gone }),
    write("DELETE", `${list}/${gone}?updatedAt=${encodeURIComponent(job.updatedAt)}`),
  ];
  const expected = [
    { status: 201, body: { id: kept, lengthM: 5 } },
    { status: 200, body: { id: kept, lengthM: 12 } },
    { status: 201, body: { id: gone } },
    { status: 204, body: null },
  ];
  expect(await send(firm.cam, requests)).toMatchObject(expected);
  expect(await send(firm.cam, requests)).toMatchObject(expected);
  const again = await firm.cam.send("POST", list, requests[0].body, {
    "idempotency-key": requests[0].idempotencyKey,
  });
  expect(again).toMatchObject(expected[0]);
  expect((await sheetOf(firm.owner, job)).measurements).toMatchObject([{ id: kept, lengthM: 12 }]);
});

it("keeps the writes before a refusal, and makes none after it", async () => {
  const job = await firm.started();
  const add = (fields: object) => write("POST", `/jobs/${job.id}/measurements`, { ...SLAB, ...fields });
  const responses = await send(firm.cam, [add({}), add({ lengthM: -1 }), add({})]);
  expect(responses).toMatchObject([
    { status: 201 },
    { status: 400, body: { problems: [{ field: "lengthM" }] } },
  ]);
  expect((await sheetOf(firm.owner, job)).measurements).toHaveLength(1);
});

it("allows the caller no more than each route does", async () => {
  const job = await firm.started();
  expect(await send(firm.cam, [write("POST", `/jobs/${job.id}/cancel`)])).toMatchObject([{ status: 403 }]);
  expect(await send(firm.idle, [write("POST", `/jobs/${job.id}/measurements`, SLAB)])).toMatchObject([
    { status: 404 },
  ]);
});

it.each([
  ["sign-up", [write("POST", "/auth/register", {})]],
  ["a path that leaves /jobs", [write("POST", "/jobs/../auth/register", {})]],
  ["another batch", [write("POST", "/batch", { requests: [] })]],
  ["a read", [write("GET", "/jobs")]],
  ["51 requests", Array.from({ length: 51 }, () => write("POST", "/jobs", {}))],
])("refuses %s", async (_name, requests) => {
  expect((await firm.owner.send("POST", "/batch", { requests })).status).toBe(400);
});
