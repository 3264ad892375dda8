import pg from "pg";
import { expect, it, onTestFinished } from "vitest";

import { Relay } from "../apps/api/test/support/relay.js";
import { Account } from "../scripts/sample/client.js";
import { emptyStores, serve } from "./processes.js";

const HEALTHY = { database: "ok", photos: "ok" };

it("reports a silent PostgreSQL before its queries time out", async () => {
  const env = await emptyStores("servers");
  const relay = await new Relay(new URL(env.DATABASE_URL)).open();
  onTestFinished(() => relay.close());
  const owner = await Account.register((await serve({ ...env, DATABASE_URL: relay.url })).url);
  await relay.silenceDuring(async () => {
    const health = await fetch(`${owner.url}/health/deps`, { signal: AbortSignal.timeout(30_000) });
    expect(await health.json()).toMatchObject({ statusCode: 503, problems: [{ field: "database" }] });
  });
  expect(await owner.get("/health/deps")).toEqual(HEALTHY);
});

it("gives 503 for writes and health while PostgreSQL is read-only, and recovers", async () => {
  const env = await emptyStores("servers");
  const owner = await Account.register((await serve(env)).url);
  const admin = new pg.Client(env.DATABASE_URL);
  await admin.connect();
  onTestFinished(() => admin.end());
  const setReadOnly = (on) =>
    admin.query(`alter database ${admin.database} set default_transaction_read_only = ${on}`);

  await setReadOnly(true);
  await admin.query(`select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await expect.poll(() => owner.get("/jobs"), { timeout: 30_000 }).toMatchObject({ items: [] });
  await expect(owner.addJob()).rejects.toThrow(/503.*read-only/);
  await expect(owner.get("/health/deps")).rejects.toThrow(/503.*read-only/);

  await setReadOnly(false);
  await expect.poll(async () => (await owner.addJob()).ref, { timeout: 30_000 }).toBe("J-0001");
});
