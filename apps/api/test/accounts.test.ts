import { users } from "@concrete/database";
import { DAY_MS, type Invite, type Profile, type SignedIn } from "@concrete/domain";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { Client, type Answer } from "./support/client.js";
import { newEmail, PASSWORD, useTestApi } from "./support/test-api.js";

const api = useTestApi();

function register<T = SignedIn>(fields: object = {}): Promise<Answer<T>> {
  const form = { companyName: "Level", name: "Olive", timeZone: "Australia/Sydney", password: PASSWORD };
  return api.nobody.send("POST", "/auth/register", { ...form, email: newEmail(), ...fields });
}

function redeem(code: string, email = newEmail()): Promise<Answer<SignedIn>> {
  return api.nobody.send("POST", "/invites/redeem", { code, name: "Cam", email, password: PASSWORD });
}

async function statusAs(client: Client): Promise<number> {
  return (await client.send("GET", "/me")).status;
}

describe("creating a company", () => {
  it("makes its manager, and keeps only an argon2id hash of the password", async () => {
    const { status, body, bytes } = await register({
      name: " Ōtaki <b>Joe</b> ",
      timeZone: "australia/perth",
    });
    expect(status).toBe(201);
    expect(body.user).toMatchObject({ name: "Ōtaki <b>Joe</b>", role: "manager", defaultWastePct: 10 });
    expect(body.company).toMatchObject({ timeZone: "Australia/Perth", financialYearStartMonth: 7 });
    expect(bytes.toString()).not.toContain("argon2");
    const [row] = await api.db.select().from(users).where(eq(users.id, body.user.id));
    expect(row?.passwordHash).toMatch(/^\$argon2id\$v=19\$m=33792,t=2,p=1\$/);
  });

  it("names every field that is wrong", async () => {
    const wrong = { companyName: " ", email: "olive", password: "short", timeZone: "Mars/Olympus" };
    const { status, body } = await register<{ problems: { field: string }[] }>(wrong);
    expect(status).toBe(400);
    expect(body.problems.map(({ field }) => field)).toEqual(Object.keys(wrong));
  });

  it("gives an email to one account, in any case, even when both ask at once", async () => {
    const email = newEmail();
    const answers = await Promise.all([register({ email }), register({ email: ` ${email.toUpperCase()} ` })]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe("signing in", () => {
  it("ignores the email's case and spaces, but not the password's", async () => {
    const email = newEmail();
    await register({ email, password: " Caf\u00e9 slab " });
    expect((await api.signIn(` ${email.toUpperCase()}`, " Cafe\u0301 slab ")).user.email).toBe(email);
    await expect(api.signIn(email, "Caf\u00e9 slab")).rejects.toThrow("401");
  });

  it("answers a wrong password and an unknown email alike", async () => {
    const { user } = await api.newOwner();
    const [wrong, unknown] = await Promise.all(
      [user.email, newEmail()].map((email) =>
        api.nobody.send("POST", "/auth/login", { email, password: "nope" }),
      ),
    );
    expect(wrong?.body).toEqual({ statusCode: 401, message: "The email or password is wrong." });
    expect(unknown?.body).toEqual(wrong?.body);
  });

  it("ends only the token that signs out", async () => {
    const phone = await api.newOwner();
    const tablet = await api.signIn(phone.user.email);
    expect((await phone.send("POST", "/auth/logout", Buffer.from(""))).status).toBe(204);
    expect([await statusAs(phone), await statusAs(tablet)]).toEqual([401, 200]);
  });

  it("refuses a token that is damaged or unsigned", async () => {
    const [head, claims] = ((await api.newOwner()).token ?? "").split(".");
    const unsigned = Buffer.from('{"alg":"none"}').toString("base64url");
    for (const token of [
      "nonsense",
      `${head}.${claims}.AAAA`,
      `${unsigned}.${claims}.`,
      `${head}.AAAA.AAAA`,
    ]) {
      expect(await statusAs(new Client(api, token))).toBe(401);
    }
  });

  it("keeps a token across a restart, for a year", async () => {
    const owner = await api.newOwner();
    await api.restart();
    api.clock.advance(364 * DAY_MS);
    expect(await statusAs(owner)).toBe(200);
    api.clock.advance(DAY_MS);
    expect(await statusAs(owner)).toBe(401);
  });
});

describe("invites", () => {
  it("lets one person join as crew, however the code is typed", async () => {
    const owner = await api.newOwner();
    const { code } = await owner.post<Invite>("/invites");
    expect(code).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
    const { body } = await redeem(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
    expect(body).toMatchObject({ user: { role: "crew" }, company: { id: owner.company.id } });
    expect((await redeem(code)).status).toBe(404);
  });

  it("admits one of two people who use a code at once", async () => {
    const { code } = await (await api.newOwner()).post<Invite>("/invites");
    const answers = await Promise.all([redeem(code), redeem(code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 404]);
  });

  it("works for exactly 7 days, and then says that the code expired", async () => {
    const owner = await api.newOwner();
    const [first, second] = [await owner.post<Invite>("/invites"), await owner.post<Invite>("/invites")];
    api.clock.advance(7 * DAY_MS);
    expect(first.expiresAt).toBe(api.clock.now().toISOString());
    expect((await redeem(first.code)).status).toBe(201);
    api.clock.advance(1);
    expect((await redeem(second.code)).body).toMatchObject({ statusCode: 410, message: "code expired" });
  });

  it("is not used up by an email that is taken", async () => {
    const owner = await api.newOwner();
    const { code } = await owner.post<Invite>("/invites");
    expect((await redeem(code, owner.user.email)).status).toBe(409);
    expect((await redeem(code)).status).toBe(201);
  });
});

describe("my profile", () => {
  it("changes only the fields that are sent", async () => {
    const owner = await api.newOwner();
    await owner.patch("/me", { defaultWastePct: 7.5, pushToken: "device-1" });
    await owner.patch("/me", {});
    await owner.patch("/me", { name: "Liv" });
    const changed = { name: "Liv", defaultWastePct: 7.5, pushToken: "device-1" };
    expect(await owner.get<Profile>("/me")).toEqual({ ...owner.user, ...changed });
  });

  it.each([{ role: "manager" }, { defaultWastePct: 31 }, { name: "" }, { name: null }, { name: "a\0b" }])(
    "refuses %j, naming the field",
    async (changes) => {
      const { body } = await (await api.newOwner()).send("PATCH", "/me", { changes });
      expect(body).toMatchObject({ statusCode: 400, problems: [{ field: Object.keys(changes)[0] }] });
    },
  );

  it("ends my other sign-ins when I change my password", async () => {
    const phone = await api.newOwner();
    const lostTablet = await api.signIn(phone.user.email);
    const slip = await phone.send("POST", "/me/password", { current: "not it", next: "fresh concrete" });
    expect(slip.body).toMatchObject({ statusCode: 400, problems: [{ field: "current" }] });
    await phone.post("/me/password", { current: PASSWORD, next: "fresh concrete" });
    expect([await statusAs(phone), await statusAs(lostTablet)]).toEqual([200, 401]);
    await expect(api.signIn(phone.user.email)).rejects.toThrow("401");
    expect((await api.signIn(phone.user.email, "fresh concrete")).id).toBe(phone.id);
  });
});
