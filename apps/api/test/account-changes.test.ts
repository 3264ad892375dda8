import type { Company, Member, Page, WeekView } from "@concrete/domain";
import { expect, it } from "vitest";
import { days, enterJob } from "./support/job-book.js";
import { PASSWORD, useTestApi } from "./support/test-api.js";

const api = useTestApi();

it("takes a repeated password change as done, and explains a repeat with another new password", async () => {
  const owner = await api.newOwner();
  const change = (next: string) => owner.send("POST", "/me/password", { current: PASSWORD, next });
  expect((await change("broom finish")).status).toBe(204);
  expect((await change("broom finish")).status).toBe(204);
  expect((await change("steel trowel")).body.message).toMatch(/changed in the last few minutes/);
  expect((await api.signIn(owner.user.email, "broom finish")).id).toBe(owner.id);
});

it("keeps both of two changes to different photo stages", async () => {
  const owner = await api.newOwner();
  await owner.patch("/company", { qaStages: ["before", "boxing", "finish"] });
  await Promise.all([
    owner.patch("/company", { removeQaStages: ["boxing"] }),
    owner.patch("/company", { addQaStages: ["pour"] }),
  ]);
  await expect(owner.patch("/company", { removeQaStages: ["finish"] })).rejects.toThrow(/400/);
  expect((await owner.get<Company>("/company")).qaStages).toEqual(["before", "pour", "finish"]);
});

it("tells members with one name apart in the same way in Team, the week and the CSV", async () => {
  const owner = await api.newOwner({ name: "Owner" });
  const first = await api.newCrew(owner, "Crew A");
  api.clock.advance(1000);
  const second = await api.newCrew(owner, "Crew A");
  await enterJob(owner, { ...days("01-11"), status: "scheduled", assigneeIds: [first.id, second.id] });
  await owner.patch(`/team/${first.id}`, { active: false });

  const { rows } = await owner.get<WeekView>("/schedule?week=2027-01-11");
  expect(rows.map(({ userId, name }) => [userId, name])).toEqual([
    [first.id, "Crew A (1)"],
    [second.id, "Crew A (2)"],
    [owner.id, "Owner"],
  ]);
  const { items } = await second.get<Page<Member>>("/team");
  expect(items.map(({ id, name, distinctName }) => [id, name, distinctName])).toEqual([
    [first.id, "Crew A", "Crew A (1)"],
    [second.id, "Crew A", "Crew A (2)"],
    [owner.id, "Owner", undefined],
  ]);
  const csv = await owner.send("GET", "/reports/jobs.csv?from=2027-01-01&to=2027-01-31");
  expect(csv.bytes.toString()).toContain("Crew A (1); Crew A (2)");
});
