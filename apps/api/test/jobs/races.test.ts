/** These bite hardest with TEST_DATABASE_URL set, because the embedded database runs one transaction at a time. */
import { jobs } from "@concrete/database";
import type { Job } from "@concrete/domain";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { useTestApi } from "../support/test-api.js";
import { addPhoto, FOOTPATH, sheetOf, SLAB, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);
const ROUNDS = [1, 2, 3, 4, 5, 6];

describe("writes that arrive together", () => {
  it("never complete a job that has lost its finish photo", async () => {
    for (const round of ROUNDS) {
      const job = await firm.started();
      await addPhoto(firm.cam, job, "before");
      const photo = await addPhoto(firm.cam, job, "finish");
      const [signed, deleted] = await Promise.all([
        firm.dee.send("POST", `/jobs/${job.id}/sign-off`, { checklist: {} }),
        firm.cam.send("DELETE", `/jobs/${job.id}/photos/${photo.id}`),
      ]);
      const { status, photos } = await sheetOf(firm.owner, job);
      const outcome = `${signed.status} ${deleted.status} ${status} ${photos.length}`;
      expect(["201 409 completed 2", "409 204 in_progress 1"], `round ${round}`).toContain(outcome);
    }
  });

  it("lose no field and no measurement", async () => {
    const job = await firm.started();
    const changes = { notes: "Gate code 4", suburb: "Enmore", clientRef: "PO 7", quotedPrice: "1.00" };
    await Promise.all([
      ...Object.entries(changes).map(([field, value]) =>
        firm.owner.patch(`/jobs/${job.id}`, { [field]: value }),
      ),
      ...ROUNDS.map(() => firm.cam.post(`/jobs/${job.id}/measurements`, SLAB)),
    ]);
    expect(await sheetOf(firm.owner, job)).toMatchObject(changes);
    expect(await api.db.select().from(jobs).where(eq(jobs.id, job.id))).toMatchObject([
      { measuredLitres: 18_000 },
    ]);
  });

  it("leave no job with days from the company's old time zone", async () => {
    const owner = await api.newOwner();
    const create = (): Promise<Job> => owner.post("/jobs", FOOTPATH);
    await Promise.all([
      ...ROUNDS.map(create),
      owner.patch("/company", { timeZone: "America/Chicago" }),
      ...ROUNDS.map(create),
    ]);
    const rows = await api.db.select().from(jobs).where(eq(jobs.companyId, owner.company.id));
    expect(rows.map((row) => row.firstDay)).toEqual(Array(12).fill("2027-01-13"));
  });

  it("do not deadlock on the same jobs in opposite orders", async () => {
    const changes = [await firm.scheduled(), await firm.scheduled()].map(({ id }) => ({
      jobId: id,
      moveTo: "2027-02-01",
    }));
    const plans = ROUNDS.map((round) => ({ changes: round % 2 ? changes : changes.toReversed() }));
    const answers = await Promise.all(
      plans.map((plan) => firm.owner.send("POST", "/schedule/changes", plan)),
    );
    expect(answers.map((answer) => answer.status)).toEqual(ROUNDS.map(() => 200));
  });
});
