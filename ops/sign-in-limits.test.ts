import { expect, test } from "vitest";

import { Client } from "../apps/api/test/support/client.js";
import { newEmail, PASSWORD } from "../apps/api/test/support/test-api.js";
import { command, emptyStores, serve } from "./processes.js";

const RUSH = 150;
const OWNER = "owner@example.com";

function registration(email: string): object {
  return { companyName: "New", name: "Owner", email, password: PASSWORD, timeZone: "UTC" };
}

async function serveCompany(env) {
  const server = await serve(env);
  const nobody = new Client(server);
  await nobody.post("/auth/register", registration(OWNER));
  const login = async (email: string, password: string, from = "127.0.0.1"): Promise<number> =>
    (await nobody.send("POST", "/auth/login", { email, password }, { "x-forwarded-for": from })).status;
  return { server, nobody, login };
}

test("a rush of registrations is mostly refused", async () => {
  const { nobody } = await serveCompany(await emptyStores("embedded"));
  const answers = await Promise.all(
    Array.from({ length: RUSH }, () => nobody.send("POST", "/auth/register", registration(newEmail()))),
  );
  const count = (wanted: number): number => answers.filter(({ status }) => status === wanted).length;
  expect(count(201) + count(429)).toBe(RUSH);
  expect(count(429)).toBeGreaterThan(RUSH / 2);
});

test("someone else signs in ahead of a rush of wrong passwords", async () => {
  const { login } = await serveCompany({ ...(await emptyStores("embedded")), TRUST_PROXY: "loopback" });
  const statuses: number[] = [];
  const rush = Array.from({ length: RUSH }, async () =>
    statuses.push(await login(newEmail(), "wrong", "127.0.0.2")),
  );
  await Promise.race(rush);
  expect(await login(OWNER, PASSWORD, "127.0.0.3")).toBe(200);
  expect(statuses).not.toContain(429);
  await Promise.all(rush);
  expect(statuses.filter((status) => status === 401)).toHaveLength(50);
});

test.each(["embedded", "servers"] as const)(
  "reset-password unlocks an owner whom others' guesses locked out, on %s stores",
  async (kind) => {
    const env = await emptyStores(kind);
    const { server, login } = await serveCompany(env);
    // Enough for the account's allowance and the address's, as everyone behind an unnamed proxy shares them.
    for (let guess = 0; guess < 50; guess += 1) await login(guess < 10 ? OWNER : newEmail(), "wrong");
    expect(await login(OWNER, PASSWORD)).toBe(429);

    const { output } = await command(env, "reset-password", OWNER);
    expect(await login(OWNER, /password is (\w+)/.exec(output)?.[1] ?? "")).toBe(200);
    const log = (await server.stop()).output;
    expect(log).toContain("TRUST_PROXY");
    expect(log).not.toContain(OWNER);
  },
);
