import type { Job, Task } from "@concrete/domain";
import { expect, it } from "vitest";
import type { Client } from "../support/client.js";
import { useTestApi } from "../support/test-api.js";
import { addPhoto, TRUCK, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

const tagsOf = (client: Client, ...jobs: Job[]) =>
  client.get<Record<string, string>>(`/jobs/sheet-tags?refs=${jobs.map(({ ref }) => ref).join(".")}`);

it("changes a job's tag with anything on its sheet, and no other job's", async () => {
  const { owner, cam } = firm;
  const [job, other] = [await firm.scheduled(), await firm.scheduled()];
  const path = `/jobs/${job.id}`;
  const task = await owner.post<Task>(`${path}/tasks`, { title: "Box up", assigneeId: cam.id });
  const slab = { label: "Path", shape: "slab", lengthM: 5, widthM: 1, depthM: 0.1, wastePct: 0 };
  const changes = [
    () => owner.patch(path, { notes: "Gate code 4" }),
    () => owner.patch(`${path}/tasks/${task.id}`, { done: true }),
    () => owner.send("DELETE", `${path}/tasks/${task.id}`),
    () => owner.post(`${path}/measurements`, slab),
    () => owner.post(`${path}/materials`, TRUCK),
    () => addPhoto(cam, job, "before"),
    () => owner.post(`${path}/start`),
  ];
  for (const change of changes) {
    const before = await tagsOf(cam, job, other);
    await change();
    const after = await tagsOf(cam, job, other);
    expect(after[job.ref], String(change)).not.toBe(before[job.ref]);
    expect(after[other.ref]).toBe(before[other.ref]);
  }
});

it("gives only the tags that are asked for, of jobs that the caller may see", async () => {
  const [job] = [await firm.scheduled(), await firm.scheduled()];
  for (const client of [firm.owner, firm.cam])
    expect(Object.keys(await tagsOf(client, job))).toEqual([job.ref]);
  expect(await tagsOf(firm.idle, job)).toEqual({});
});

it.each(["", "refs=", "refs=12", "refs=J-1&refs=J-2", `refs=${Array(501).fill("J-1").join(".")}`])(
  "refuses what is not a short list of refs (%#)",
  async (query) => {
    expect((await firm.owner.send("GET", `/jobs/sheet-tags?${query}`)).status).toBe(400);
  },
);
