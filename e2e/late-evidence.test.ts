import { expect, test } from "vitest";

import { openTab, realApp, sees, seriousViolations } from "./support/browser.js";
import { button, crewedJob, openJob, section } from "./support/jobs.js";

const app = realApp();
const SLAB = { label: "North bay", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1 };

test("late records are marked in Reports and on the job sheet, whose sums leave a late measurement out", async () => {
  const savedAt = app.now().toISOString();
  const { manager, crew, job } = await crewedJob(app, { status: "completed", measurements: [SLAB] });
  await crew.addPhoto(job.id, "pour", savedAt);
  await crew.post(`/jobs/${job.id}/measurements`, { ...SLAB, label: "South bay", savedAt });

  const page = await app.open(manager);
  await openTab(page, "Reports");
  await button(page, "1 completed with gaps").click();
  await button(page, new RegExp(`^${job.ref}`)).click();
  await button(page, /^Pour photo by .*Late\.$/).waitFor();
  await button(page, "Open job sheet").click();
  await sees(section(page, "Measurements"), "Late · not counted");
  await section(page, "Photos").getByText("Late", { exact: true }).waitFor();
  expect(await section(page, "Materials").innerText()).toContain("3.4");
  expect(await seriousViolations(page)).toEqual([]);
});

test("crew are offered Delete only on the tasks that they made", async () => {
  const { crew, job } = await crewedJob(app, ({ id }) => ({
    tasks: [{ title: "Inspection", assigneeId: id }],
  }));
  await crew.post(`/jobs/${job.id}/tasks`, { title: "Sweep", assigneeId: crew.id });
  const page = await app.open(crew);
  await openJob(page, job);
  await button(page, "Delete Sweep").waitFor();
  expect(await button(page, "Delete Inspection").count()).toBe(0);
});
