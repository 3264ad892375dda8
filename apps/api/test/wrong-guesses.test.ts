import type { Invite } from "@concrete/domain";
import { describe, expect, it } from "vitest";
import { newEmail, PASSWORD, useTestApi, type TestApi } from "./support/test-api.js";

async function login(api: TestApi, from: string, email: string, password: string): Promise<number> {
  return (await api.nobody.send("POST", "/auth/login", { email, password }, { "x-forwarded-for": from }))
    .status;
}

async function statusCounts(count: number, ask: (index: number) => Promise<number>): Promise<object> {
  const counts: Record<number, number> = {};
  for (const status of await Promise.all(Array.from({ length: count }, (_, index) => ask(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

describe("behind a trusted proxy", () => {
  const api = useTestApi({ env: { TRUST_PROXY: "loopback" } });

  it("never slows right passwords", async () => {
    const { user } = await api.newOwner();
    expect(await statusCounts(25, () => login(api, "192.0.2.1", user.email, PASSWORD))).toEqual({ 200: 25 });
  });

  it("allows 10 wrong passwords for an account from an address, even sent at once, then waits 15 minutes", async () => {
    const owner = await api.newOwner();
    const colleague = await api.newCrew(owner);
    const { email } = owner.user;
    expect(await statusCounts(14, () => login(api, "192.0.2.2", email, "wrong"))).toEqual({
      401: 10,
      429: 4,
    });
    expect(await login(api, "192.0.2.2", email.toUpperCase(), PASSWORD)).toBe(429);

    expect(await login(api, "192.0.2.3", email, PASSWORD)).toBe(200);
    expect(await login(api, "192.0.2.2", colleague.user.email, PASSWORD)).toBe(200);
    expect((await owner.send("GET", "/me", undefined, { "x-forwarded-for": "192.0.2.2" })).status).toBe(200);

    api.clock.advance(15 * 60_000);
    expect(await login(api, "192.0.2.2", email, PASSWORD)).toBe(200);
  });

  it("allows one address 50 wrong passwords over all accounts", async () => {
    expect(await statusCounts(52, () => login(api, "192.0.2.4", newEmail(), "wrong"))).toEqual({
      401: 50,
      429: 2,
    });
  });

  it("allows one account 100 wrong passwords over all addresses", async () => {
    const email = newEmail();
    const counts = await statusCounts(102, (index) => login(api, `198.51.100.${index}`, email, "wrong"));
    expect(counts).toEqual({ 401: 100, 429: 2 });
  });

  it("allows an address 10 unknown invite codes", async () => {
    const { code } = await (await api.newOwner()).post<Invite>("/invites");
    const redeem = async (from: string, typed: string): Promise<number> => {
      const form = { code: typed, name: "Cam", email: newEmail(), password: PASSWORD };
      return (await api.nobody.send("POST", "/invites/redeem", form, { "x-forwarded-for": from })).status;
    };
    expect(await statusCounts(11, () => redeem("192.0.2.5", "AAAAAAAA"))).toEqual({ 404: 10, 429: 1 });
    expect([await redeem("192.0.2.5", code), await redeem("192.0.2.6", code)]).toEqual([429, 201]);
  });
});

describe("with no proxy named", () => {
  const api = useTestApi();

  it("does not believe X-Forwarded-For", async () => {
    const email = newEmail();
    const counts = await statusCounts(11, (index) => login(api, `192.0.2.${index}`, email, "wrong"));
    expect(counts).toEqual({ 401: 10, 429: 1 });
  });
});
