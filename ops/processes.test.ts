import { once } from "node:events";
import { request } from "node:http";
import { expect, it } from "vitest";

import { Account, PASSWORD } from "../scripts/sample/client.js";
import { command, emptyStores, serve } from "./processes.js";

it("refuses a second server on one DATA_DIR, and the first goes on", async () => {
  const env = await emptyStores("embedded");
  const first = await serve(env);
  expect(await command(env, "serve")).toEqual({ code: 1, output: expect.stringContaining("Another server") });
  expect((await (await Account.register(first.url)).addJob()).ref).toBe("J-0001");
});

it("names a bad setting and stops", async () => {
  expect(await command({ PORT: "eighty" }, "serve")).toEqual({
    code: 1,
    output: expect.stringContaining("PORT"),
  });
});

it("finishes a request under way on SIGTERM", async () => {
  const server = await serve(await emptyStores("embedded"));
  const { token } = await Account.register(server.url);
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const slow = request(`${server.url}/jobs`, { method: "POST", headers });
  await once(slow, "continue");
  const ended = server.stop("SIGTERM");
  const isServing = () =>
    fetch(`${server.url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  await expect.poll(isServing, { timeout: 30_000 }).toBe(false);
  slow.end(JSON.stringify({ jobType: "Footpath", client: "Council", address: "1 Sample Street" }));
  const [response] = await once(slow, "response");
  expect(response.resume().statusCode).toBe(201);
  expect((await ended).code).toBe(0);
});

it("keeps refs, invites, sign-offs and reminders single with two servers on one database", async () => {
  const env = await emptyStores("servers");
  const [first, second] = [await serve(env), await serve(env)];
  const owner = await Account.register(first.url);
  const race = async (count, act) => {
    const results = await Promise.allSettled(
      Array.from({ length: count }, (_, n) => act(n % 2 ? owner.at(second.url) : owner, n)),
    );
    return results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
  };

  expect(new Set((await race(40, (who) => who.addJob())).map((job) => job.ref)).size).toBe(40);

  const { code } = await owner.post("/invites");
  expect(
    await race(4, (who, n) =>
      who.post("/invites/redeem", { code, name: "Crew", email: `crew${n}@example.com`, password: PASSWORD }),
    ),
  ).toHaveLength(1);

  const job = await owner.addJob({
    status: "in_progress",
    startAt: new Date().toISOString(),
    assigneeIds: [owner.id],
    photos: ["before", "finish"],
  });
  expect(await race(10, (who) => who.post(`/jobs/${job.id}/sign-off`, { checklist: {} }))).toHaveLength(1);

  const crew = await owner.hire("Crew A");
  const deliveryAt = new Date(Date.now() + 24 * 3_600_000 + 10_000).toISOString();
  const materials = [{ supplier: "Readymix", material: "Concrete", unit: "m3", quantity: 3, deliveryAt }];
  await owner.addJob({ startAt: deliveryAt, assigneeIds: [crew.id], materials });
  const reminders = async () => (await crew.get("/alerts")).items.filter((alert) => alert.reminderForOrderId);
  await expect.poll(reminders, { timeout: 60_000, interval: 500 }).not.toHaveLength(0);
  // A server looks for due reminders before it says that it is ready.
  await serve(env);
  expect(await reminders()).toHaveLength(1);
});
