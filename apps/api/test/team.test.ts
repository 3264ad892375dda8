import type { Company, Member, Page } from "@concrete/domain";
import { describe, expect, it } from "vitest";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();

describe("the team", () => {
  it("is listed by name, a page at a time, with emails for managers only", async () => {
    const owner = await api.newOwner({ name: "Olive" });
    const zed = await api.newCrew(owner, "Zed");
    await api.newCrew(owner, "ana");
    await api.newOwner({ name: "Someone else" });
    const first = await owner.get<Page<Member>>("/team?limit=2");
    expect(first.items.map(({ name }) => name)).toEqual(["ana", "Olive"]);
    expect(await owner.get(`/team?limit=2&cursor=${first.nextCursor}`)).toEqual({
      items: [{ id: zed.id, name: "Zed", role: "crew", active: true, email: zed.user.email }],
      nextCursor: null,
    });
    expect((await zed.send("GET", "/team")).bytes.toString()).not.toContain("@");
  });

  it("changes a role at the member's next request", async () => {
    const owner = await api.newOwner();
    const crew = await api.newCrew(owner);
    await owner.patch(`/team/${crew.id}`, { role: "manager" });
    expect((await crew.send("POST", "/invites")).status).toBe(201);
    await owner.patch(`/team/${crew.id}`, { role: "crew" });
    expect((await crew.send("POST", "/invites")).status).toBe(403);
  });

  it("signs a deactivated member out, and lets them sign in again once reactivated", async () => {
    const owner = await api.newOwner();
    const crew = await api.newCrew(owner);
    await owner.patch(`/team/${crew.id}`, { active: false });
    await expect(api.signIn(crew.user.email)).rejects.toThrow(/401.*deactivated/);
    await owner.patch(`/team/${crew.id}`, { active: true });
    expect((await crew.send("GET", "/me")).status).toBe(401);
    expect((await api.signIn(crew.user.email)).user.active).toBe(true);
  });

  it.each([{ role: "crew" }, { active: false }])(
    "refuses %j for the last active manager",
    async (changes) => {
      const owner = await api.newOwner();
      const retired = await api.newCrew(owner);
      await owner.patch(`/team/${retired.id}`, { role: "manager", active: false });
      expect((await owner.send("PATCH", `/team/${owner.id}`, { changes })).status).toBe(409);
    },
  );

  it("keeps a manager when two demote each other at once", async () => {
    const owner = await api.newOwner();
    const partner = await api.newCrew(owner);
    await owner.patch(`/team/${partner.id}`, { role: "manager" });
    const demotion = { changes: { role: "crew" } };
    await Promise.all([
      owner.send("PATCH", `/team/${partner.id}`, demotion),
      partner.send("PATCH", `/team/${owner.id}`, demotion),
    ]);
    const { items } = await owner.get<Page<Member>>("/team");
    expect(items.map(({ role }) => role).sort()).toEqual(["crew", "manager"]);
  });
});

describe("company settings", () => {
  it("are tidied, and reach the crew at once", async () => {
    const owner = await api.newOwner();
    const crew = await api.newCrew(owner);
    await owner.patch("/company", { timeZone: "pacific/auckland", qaStages: ["finish", "before", "finish"] });
    await owner.patch("/company", { financialYearStartMonth: 4 });
    expect(await crew.get<Company>("/company")).toEqual({
      ...owner.company,
      timeZone: "Pacific/Auckland",
      qaStages: ["before", "finish"],
      financialYearStartMonth: 4,
    });
  });

  it.each([{ timeZone: "Sydney" }, { financialYearStartMonth: 6.5 }, { qaStages: ["pour"] }, { name: " " }])(
    "refuse %j, naming the field",
    async (changes) => {
      const { body } = await (await api.newOwner()).send("PATCH", "/company", { changes });
      expect(body).toMatchObject({ statusCode: 400, problems: [{ field: Object.keys(changes)[0] }] });
    },
  );
});
