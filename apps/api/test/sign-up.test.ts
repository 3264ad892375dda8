import { companies } from "@concrete/database";
import { describe, expect, it } from "vitest";
import { readSettings } from "../src/settings.js";
import type { RequestHeaders } from "./support/client.js";
import { newEmail, PASSWORD, type TestApi, useTestApi } from "./support/test-api.js";

function register(api: TestApi, headers: RequestHeaders = {}) {
  const form = { companyName: "New", name: "Owner", email: newEmail(), password: PASSWORD, timeZone: "UTC" };
  return api.nobody.send("POST", "/auth/register", form, headers);
}

const from = (address: string): RequestHeaders => ({ "x-forwarded-for": address });

describe("by default", () => {
  const api = useTestApi({ env: { TRUST_PROXY: "loopback" } });

  it("lets in one first company from elsewhere, however many ask together, and tells the rest what to do", async () => {
    const answers = await Promise.all([1, 2, 3].map((host) => register(api, from(`192.0.2.${host}`))));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 403, 403]);
    expect((await register(api, from("192.0.2.4"))).body.message).toMatch(/invite code, or sign in/);
    expect(await api.db.$count(companies)).toBe(1);
  });

  it.each([
    ["x-forwarded-for", "127.0.0.1"],
    ["x-forwarded-proto", "https"],
    ["x-real-ip", "192.0.2.1"],
    ["forwarded", "for=192.0.2.1"],
    ["via", "1.1 proxy"],
  ])("takes another from its own machine, but not with %s", async (name, value) => {
    expect((await register(api)).status).toBe(201);
    expect((await register(api, { [name]: value })).status).toBe(403);
  });
});

describe("with OPEN_SIGN_UP", () => {
  const api = useTestApi({ env: { OPEN_SIGN_UP: "true", TRUST_PROXY: "loopback" } });

  it("lets an address create 10 companies in 15 minutes", async () => {
    for (let made = 0; made < 10; made += 1)
      expect((await register(api, from("192.0.2.1"))).status).toBe(201);
    expect((await register(api, from("192.0.2.1"))).status).toBe(429);
    expect((await register(api, from("192.0.2.2"))).status).toBe(201);
    api.clock.advance(15 * 60_000);
    expect((await register(api, from("192.0.2.1"))).status).toBe(201);
  });

  it("does not guess at a value that is neither true nor false", () => {
    expect(() => readSettings({ OPEN_SIGN_UP: "maybe" })).toThrow(/OPEN_SIGN_UP must be true or false/);
  });
});
