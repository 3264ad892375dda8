import { DAY_MS, type RecoveryCode, type ResetCode, showCode } from "@concrete/domain";
import { beforeEach, describe, expect, it } from "vitest";
import { databaseContents } from "./support/database-contents.js";
import { newEmail, PASSWORD, type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi();
const NEW_PASSWORD = "broom finish";
let owner: Person;
let crew: Person;
let testsRun = 0;

beforeEach(async () => {
  // Past the wrong guesses of the tests before.
  api.clock.advance(++testsRun * 10 * DAY_MS);
  owner = await api.newOwner();
  crew = await api.newCrew(owner);
});

async function issue(by: Person, to: Person): Promise<string> {
  return (await by.post<ResetCode>(`/team/${to.id}/reset-code`)).code;
}

async function makeRecoveryCode(manager: Person): Promise<string> {
  return (await manager.post<RecoveryCode>("/me/recovery-code", { password: PASSWORD })).code;
}

function reset(email: string, code: string, password = NEW_PASSWORD) {
  return api.nobody.send("POST", "/auth/reset", { email, code, password });
}

async function newManager(): Promise<Person> {
  const manager = await api.newCrew(owner, "Supervisor");
  await owner.patch(`/team/${manager.id}`, { role: "manager" });
  return manager;
}

describe("a reset code", () => {
  it("ends the member's sign-ins, is not stored, and sets a new password once", async () => {
    const { email } = crew.user;
    const code = await issue(owner, crew);
    expect((await crew.send("GET", "/me")).status).toBe(401);
    expect(JSON.stringify(await databaseContents(api.db))).not.toContain(code);
    const meanwhile = await api.signIn(email);

    expect((await reset(email, code, "short")).status).toBe(400);
    const answer = await reset(` ${email.toUpperCase()}`, showCode(code).toLowerCase());
    expect(answer.body).toMatchObject({ user: { id: crew.id } });
    expect((await meanwhile.send("GET", "/me")).status).toBe(401);
    await expect(api.signIn(email)).rejects.toThrow(/401/);
    await api.signIn(email, NEW_PASSWORD);
    expect((await reset(email, code)).body).toMatchObject({
      statusCode: 404,
      message: expect.stringMatching(/sign in with your new/),
    });
  });

  it("works for only one of two who send it together", async () => {
    const code = await issue(owner, crew);
    const answers = await Promise.all([reset(crew.user.email, code), reset(crew.user.email, code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it("lasts a day, for its own member, until another replaces it", async () => {
    const replaced = await issue(owner, crew);
    const code = await issue(owner, crew);
    expect((await reset(crew.user.email, replaced)).status).toBe(404);
    expect((await reset(owner.user.email, code)).body).toEqual((await reset(newEmail(), code)).body);
    api.clock.advance(DAY_MS + 1);
    expect((await reset(crew.user.email, code)).status).toBe(410);
    api.clock.advance(-1);
    expect((await reset(crew.user.email, code)).status).toBe(200);
  });

  it("allows 10 wrong guesses from an address", async () => {
    const code = await issue(owner, crew);
    for (let guess = 0; guess < 10; guess += 1)
      expect((await reset(crew.user.email, "AAAAAAAA")).status).toBe(404);
    expect((await reset(crew.user.email, code)).status).toBe(429);
  });

  it("is for an active colleague, a manager too, and never for oneself", async () => {
    const manager = await newManager();
    expect((await reset(manager.user.email, await issue(owner, manager))).status).toBe(200);
    await expect(issue(owner, owner)).rejects.toThrow(/409/);
    const code = await issue(owner, crew);
    await owner.patch(`/team/${crew.id}`, { active: false });
    await expect(issue(owner, crew)).rejects.toThrow(/409/);
    await owner.patch(`/team/${crew.id}`, { active: true });
    expect((await reset(crew.user.email, code)).status).toBe(404);
  });

  it("ends when the member changes their password", async () => {
    const code = await issue(owner, crew);
    await (
      await api.signIn(crew.user.email)
    ).post("/me/password", { current: PASSWORD, next: "remembered it" });
    expect((await reset(crew.user.email, code)).status).toBe(404);
  });
});

describe("a recovery code", () => {
  it("needs the password to make, outlasts a change of it, and lets its manager back in once", async () => {
    expect((await owner.send("POST", "/me/recovery-code", { password: "a guess" })).status).toBe(400);
    expect(await owner.get("/me/recovery-code")).toEqual({ createdAt: null });
    const code = await makeRecoveryCode(owner);
    expect(await owner.get("/me/recovery-code")).toEqual({ createdAt: api.clock.now().toISOString() });
    await owner.post("/me/password", { current: PASSWORD, next: "soon forgotten" });
    api.clock.advance(900 * DAY_MS);

    expect((await reset(owner.user.email, showCode(code))).status).toBe(200);
    const again = await api.signIn(owner.user.email, NEW_PASSWORD);
    expect(await again.get("/me/recovery-code")).toEqual({ createdAt: null });
  });

  it("unlocks a manager whom wrong guesses locked out", async () => {
    const { email } = owner.user;
    const code = await makeRecoveryCode(owner);
    for (let guess = 0; guess < 10; guess += 1)
      await expect(api.signIn(email, "wrong")).rejects.toThrow(/401/);
    await expect(api.signIn(email)).rejects.toThrow(/429/);
    await reset(email, code);
    expect((await api.signIn(email, NEW_PASSWORD)).id).toBe(owner.id);
  });
});

it.each([{ active: false }, { role: "crew" }])("a manager's codes end with %o", async (changes) => {
  const manager = await newManager();
  const [issued, own] = [await issue(manager, crew), await makeRecoveryCode(manager)];
  await owner.patch(`/team/${manager.id}`, changes);
  expect((await reset(crew.user.email, issued)).status).toBe(404);
  expect((await reset(manager.user.email, own)).status).toBe(404);
});
