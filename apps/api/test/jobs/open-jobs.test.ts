import {
  applyAttentionUpdate,
  applyUnclosedJobsUpdate,
  type AttentionUpdate,
  type Job,
  type UnclosedJobsUpdate,
  type Page,
} from "@concrete/domain";
import { expect, it } from "vitest";
import type { Client } from "../support/client.js";
import { useTestApi } from "../support/test-api.js";
import { useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

/** A device's list. Each refresh must leave it equal to the whole list, and answers with what was sent. */
function listHeldBy(client: Client) {
  let held: UnclosedJobsUpdate | null = null;
  return async () => {
    const update = await client.get<UnclosedJobsUpdate>(`/jobs/open?held=${held?.tags.join(".") ?? ""}`);
    held = applyUnclosedJobsUpdate(held, update);
    expect(held.items).toEqual((await client.get<Page<Job>>("/jobs?status=open&limit=200")).items);
    return update.items;
  };
}

it("keeps a held list whole through edits, deletions and sign-offs, and sends only what differs", async () => {
  const refresh = listHeldBy(firm.owner);
  const drafts = await Promise.all(Array.from({ length: 30 }, () => firm.draft()));
  const started = await firm.started();
  expect((await refresh()).length).toBeGreaterThan(30);
  expect(await refresh()).toEqual([]);

  await firm.owner.patch(`/jobs/${started.id}`, { notes: "Gate code 4" });
  const sent = await refresh();
  expect(sent.map((job) => job.id)).toContain(started.id);
  expect(sent.length).toBeLessThan(20);

  await firm.owner.delete(`/jobs/${drafts[0]?.id}`);
  await firm.finish(started);
  await refresh();
  expect(await refresh()).toEqual([]);
});

it("gives crew their own jobs without prices, and takes away one that they leave", async () => {
  const refresh = listHeldBy(firm.cam);
  const job = await firm.started();
  expect((await refresh()).find(({ id }) => id === job.id)).not.toHaveProperty("quotedPrice");
  await firm.owner.patch(`/jobs/${job.id}`, { assigneeIds: [firm.owner.id] });
  expect((await refresh()).map(({ id }) => id)).not.toContain(job.id);
});

it("sends everything when the held tags are garbled", async () => {
  await firm.draft();
  expect(await firm.owner.get("/jobs/open?held=x..-")).toEqual(await firm.owner.get("/jobs/open"));
});

it("keeps a held list of what needs attention whole and in order, and sends only what differs", async () => {
  const { owner } = firm;
  const jobs = await Promise.all(Array.from({ length: 20 }, () => firm.scheduled()));
  let held = await owner.get<AttentionUpdate>("/attention");
  const refresh = async () => {
    const update = await owner.get<AttentionUpdate>(`/attention?held=${held.tags.join(".")}`);
    held = applyAttentionUpdate(held, update);
    expect(held).toEqual(await owner.get("/attention"));
    return update.items.length;
  };
  expect(new Set(held.items.map(({ kind }) => kind)).size).toBeGreaterThan(1);
  expect(await refresh()).toBe(0);

  await owner.patch(`/jobs/${jobs[9]?.id}`, { suburb: "Ryde" });
  const sent = await refresh();
  expect(sent).toBeGreaterThan(0);
  expect(sent).toBeLessThan(held.items.length / 2);

  await owner.post(`/jobs/${jobs[0]?.id}/cancel`);
  await firm.scheduled();
  await refresh();
  expect(await refresh()).toBe(0);
});
