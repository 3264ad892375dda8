import type { Task } from "@concrete/domain";
import { expect, it } from "vitest";
import type { Client } from "../support/client.js";
import { useTestApi } from "../support/test-api.js";
import { addPhoto, TRUCK, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

const tagsOf = (client: Client, through = "2027-12-31") =>
  client.get<Record<string, string>>(`/jobs/sheet-tags?through=${through}`);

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
    const before = await tagsOf(cam);
    await change();
    const after = await tagsOf(cam);
    expect(after[job.id], String(change)).not.toBe(before[job.id]);
    expect(after[other.id]).toBe(before[other.id]);
  }
});

it("lists the caller's own jobs, and for a manager those that start in time", async () => {
  const { id } = await firm.scheduled();
  expect(await tagsOf(firm.cam, "2027-01-13")).toHaveProperty(id);
  expect(await tagsOf(firm.owner, "2027-01-13")).not.toHaveProperty(id);
  expect(await tagsOf(firm.owner, "2027-01-14")).toHaveProperty(id);
  expect(await tagsOf(firm.idle)).toEqual({});
});
