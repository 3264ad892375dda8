import type { Job, Measurement } from "@concrete/domain";
import { describe, expect, it } from "vitest";
import { useTestApi } from "../support/test-api.js";
import { addPhoto, alertsAbout, sheetOf, SLAB, TRUCK, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

async function noticesOf(who: Parameters<typeof alertsAbout>[0], job: Job): Promise<string[]> {
  return (await alertsAbout(who, job)).filter(({ isEditNotice }) => isEditNotice).map(({ text }) => text);
}

async function measuredJob(): Promise<{ job: Job; path: string; seenAt: string }> {
  const job = await firm.started();
  const part = await firm.cam.post<Measurement>(`/jobs/${job.id}/measurements`, {
    ...SLAB,
    label: "North bay",
  });
  return { job, path: `/jobs/${job.id}/measurements/${part.id}`, seenAt: part.updatedAt };
}

describe("an edit that replaces one that its sender had not seen", () => {
  it("tells both people the record, the field and the replaced value, once", async () => {
    const { cam, dee } = firm;
    const { job, path, seenAt } = await measuredJob();
    await dee.patch(path, { lengthM: 12, widthM: 4 }, seenAt);
    await cam.patch(path, { lengthM: 14, widthM: 4 }, seenAt);
    await cam.patch(path, { lengthM: 15 }, seenAt);
    expect(await noticesOf(cam, job)).toEqual([
      expect.stringContaining(
        "“North bay” was also edited by Dee. You replaced their length 12 m with 14 m.",
      ),
    ]);
    expect(await noticesOf(dee, job)).toEqual([
      expect.stringContaining(
        "“North bay” was also edited by Cam. They replaced your length 12 m with 14 m.",
      ),
    ]);
  });

  it("raises nothing for an equal value", async () => {
    const { job, path, seenAt } = await measuredJob();
    await firm.dee.patch(path, { lengthM: 12 }, seenAt);
    expect(await firm.cam.patch(path, { lengthM: 12 }, seenAt)).toMatchObject({ editedBy: null });
    expect([await noticesOf(firm.cam, job), await noticesOf(firm.dee, job)]).toEqual([[], []]);
  });

  it("quotes nothing to someone who has left the crew, and no price to someone who is now crew", async () => {
    const { owner, cam, dee } = firm;
    const { job, path, seenAt } = await measuredJob();
    await dee.patch(path, { lengthM: 12 }, seenAt);
    await owner.patch(`/team/${cam.id}`, { role: "manager" });
    await cam.patch(`/jobs/${job.id}`, { quotedPrice: "5" });
    await owner.patch(`/team/${cam.id}`, { role: "crew" });
    await owner.patch(`/jobs/${job.id}`, { assigneeIds: [cam.id], quotedPrice: "6" }, job.updatedAt);
    await owner.patch(path, { lengthM: 14 }, seenAt);
    expect(await noticesOf(owner, job)).toHaveLength(2);
    expect([await noticesOf(cam, job), await noticesOf(dee, job)]).toEqual([[], []]);
  });

  it("takes its notice, which may quote a price, from a manager who is made crew", async () => {
    const { owner } = firm;
    const other = await api.newCrew(owner, "Max");
    await owner.patch(`/team/${other.id}`, { role: "manager" });
    const job = await firm.started();
    await other.patch(`/jobs/${job.id}`, { quotedPrice: "5" });
    await owner.patch(`/jobs/${job.id}`, { quotedPrice: "6" }, job.updatedAt);
    expect(await noticesOf(other, job)).toEqual([expect.stringContaining("$6")]);

    await owner.patch(`/team/${other.id}`, { role: "crew" });

    expect(await noticesOf(other, job)).toEqual([]);
    expect(await noticesOf(owner, job)).toHaveLength(1);
  });
});

describe("a delete that names the version that its sender saw", () => {
  it("is refused after a colleague's edit, and says what they set", async () => {
    const { job, path, seenAt } = await measuredJob();
    const { updatedAt } = await firm.owner.patch<Measurement>(path, { lengthM: 12 });
    expect(await firm.cam.send("DELETE", `${path}?updatedAt=${seenAt}`)).toMatchObject({
      status: 409,
      body: { message: expect.stringMatching(/edited by .+ \(length 12 m\)/) },
    });
    expect((await sheetOf(firm.owner, job)).measurements).toHaveLength(1);
    expect((await firm.cam.send("DELETE", `${path}?updatedAt=${updatedAt}`)).status).toBe(204);
  });

  it("goes ahead after the sender's own edit", async () => {
    const { path, seenAt } = await measuredJob();
    await firm.cam.patch(path, { lengthM: 12 });
    expect((await firm.cam.send("DELETE", `${path}?updatedAt=${seenAt}`)).status).toBe(204);
  });

  it("keeps a draft to which a colleague has added what the sender did not see", async () => {
    const { owner } = firm;
    const other = await api.newCrew(owner, "Max");
    await owner.patch(`/team/${other.id}`, { role: "manager" });
    const draft = await firm.draft();
    api.clock.advance(1000);
    const { createdAt } = await addPhoto(other, draft);
    await owner.post(`/jobs/${draft.id}/materials`, TRUCK);
    expect(await owner.send("DELETE", `/jobs/${draft.id}?itemsSeenTo=${draft.createdAt}`)).toMatchObject({
      status: 409,
      body: { message: "Not deleted, because a colleague has since added 1 photo." },
    });
    expect((await sheetOf(owner, draft)).photos).toHaveLength(1);
    expect((await owner.send("DELETE", `/jobs/${draft.id}?itemsSeenTo=${createdAt}`)).status).toBe(204);
  });

  it("guards tasks, orders, photos and drafts too", async () => {
    const { owner, cam } = firm;
    const other = await api.newCrew(owner, "Max");
    await owner.patch(`/team/${other.id}`, { role: "manager" });
    const [job, draft] = [await firm.started(), await firm.draft()];
    const at = `/jobs/${job.id}`;
    const cases: [string, { id: string; updatedAt: string }, object][] = [
      [
        `${at}/tasks`,
        await owner.post(`${at}/tasks`, { title: "Strip", assigneeId: cam.id }),
        { done: true },
      ],
      [`${at}/materials`, await owner.post(`${at}/materials`, TRUCK), { quantity: 9 }],
      [`${at}/photos`, await addPhoto(owner, job), { caption: "Crack" }],
      ["/jobs", draft, { notes: "Ring first" }],
    ];
    for (const [list, { id, updatedAt }, changes] of cases) {
      await other.patch(`${list}/${id}`, changes);
      expect((await owner.send("DELETE", `${list}/${id}?updatedAt=${updatedAt}`)).status, list).toBe(409);
    }
  });
});
