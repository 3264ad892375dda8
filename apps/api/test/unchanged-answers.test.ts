import { expect, it } from "vitest";
import { useFirm } from "./jobs/fixtures.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();
const firm = useFirm(api);

async function heldByOwner(path: string) {
  const { headers } = await firm.owner.send("GET", path);
  return { "if-none-match": headers.get("etag") ?? "" };
}

it("sends no body to a caller who holds the answer, until it changes", async () => {
  const path = `/jobs/${(await firm.started()).id}`;
  const held = await heldByOwner(path);
  const same = await firm.owner.send("GET", path, undefined, held);
  expect([same.status, same.bytes.length]).toEqual([304, 0]);

  await firm.owner.patch(path, { notes: "Gate code 4" });
  expect(await firm.owner.send("GET", path, undefined, held)).toMatchObject({
    status: 200,
    body: { notes: "Gate code 4" },
  });
});

it("checks access first, and compares with what that caller may see", async () => {
  const path = `/jobs/${(await firm.started()).id}`;
  const held = await heldByOwner(path);
  expect((await api.nobody.send("GET", path, undefined, held)).status).toBe(401);
  const crews = await firm.cam.send("GET", path, undefined, held);
  expect(crews.status).toBe(200);
  expect(crews.body).not.toHaveProperty("quotedPrice");
});
