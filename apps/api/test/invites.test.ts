import { invites } from "@concrete/database";
import { DAY_MS, type Invite } from "@concrete/domain";
import { expect, it } from "vitest";
import { newEmail, PASSWORD, type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi();

function join({ code }: { code: string }, email = newEmail()) {
  return api.nobody.send("POST", "/invites/redeem", { code, name: "Crew A", email, password: PASSWORD });
}

const invite = (manager: Person): Promise<Invite> => manager.post("/invites");

it("lists the invites that still work, and withdraws one", async () => {
  const owner = await api.newOwner();
  await invite(owner);
  api.clock.advance(8 * DAY_MS);
  const [used, withdrawn, live] = [await invite(owner), await invite(owner), await invite(owner)];
  await join(used);
  await owner.delete(`/invites/${withdrawn.code}`);
  await owner.delete(`/invites/${withdrawn.code}`);

  expect(await owner.get("/invites")).toEqual({ items: [{ ...live, createdBy: owner.id }] });
  expect((await join(withdrawn)).status).toBe(410);
  expect((await owner.send("DELETE", `/invites/${used.code}`)).status).toBe(409);
});

it.each([
  [{ active: false }, "UNKNWNAA"],
  [{ role: "crew" }, "UNKNWNBB"],
])("ends a manager's invites, and those with no known maker, on %o", async (changes, code) => {
  const owner = await api.newOwner();
  const [manager, crew] = [await api.newCrew(owner), await api.newCrew(owner)];
  await owner.patch(`/team/${manager.id}`, { role: "manager" });
  const [theirs, owners] = [await invite(manager), await invite(owner)];
  await api.db
    .insert(invites)
    .values({ code, companyId: owner.company.id, expiresAt: new Date(owners.expiresAt) });
  await owner.patch(`/team/${crew.id}`, { active: false });
  await owner.patch(`/team/${manager.id}`, changes);
  await owner.patch(`/team/${manager.id}`, { role: "manager", active: true });

  const answers = [await join(theirs), await join({ code }), await join(owners)];
  expect(answers.map(({ status }) => status)).toEqual([410, 410, 201]);
});

it("tells someone who has joined to sign in, and anyone else to ask for a new code", async () => {
  const made = await invite(await api.newOwner());
  const email = newEmail();
  await join(made, email);
  expect((await join(made, email)).body.message).toMatch(/already joined.*Sign in/);
  expect((await join(made)).body.message).toMatch(/ask for a new one/);
});
