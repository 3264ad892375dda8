import { expect, it } from "vitest";
import { useTestApi } from "../support/test-api.js";
import { addPhoto, sheetOf, textsAbout, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

async function addTask(who, job) {
  const task = await who.post(`/jobs/${job.id}/tasks`, {
    title: "Council inspection",
    assigneeId: firm.cam.id,
  });
  return `/jobs/${job.id}/tasks/${task.id}`;
}

it("lets only a task's maker or a manager delete it", async () => {
  const job = await firm.started();
  const paths = [await addTask(firm.owner, job), await addTask(firm.dee, job), await addTask(firm.dee, job)];
  for (const path of paths) expect((await firm.cam.send("DELETE", path)).status).toBe(403);
  await firm.dee.delete(paths[1]);
  await firm.owner.delete(paths[2]);
  expect((await sheetOf(firm.cam, job)).tasks).toMatchObject([{ createdBy: firm.owner.id }]);
});

it("tells a task's maker when crew reword it, but not when they tick it", async () => {
  const job = await firm.started();
  await firm.cam.patch(await addTask(firm.owner, job), { done: true });
  await firm.cam.patch(await addTask(firm.owner, job), { title: "Sweep", done: true });
  expect(await textsAbout(firm.owner, job)).toEqual([
    `Cam reworded your task on ${job.ref} Footpath, Newtown: "Council inspection" is now "Sweep".`,
  ]);
});

it("lets only a photo's author or a manager edit it", async () => {
  const job = await firm.started();
  const path = `/jobs/${job.id}/photos/${(await addPhoto(firm.dee, job, "defect")).id}`;
  expect((await firm.cam.send("PATCH", path, { changes: { stage: "finish" } })).status).toBe(403);
  await firm.dee.patch(path, { caption: "Crack" });
  expect(await firm.owner.patch(path, { caption: "Hairline crack" })).toMatchObject({ stage: "defect" });
});
