import { sitePicture } from "./browser.js";

export const TODAY_7AM = "2027-03-17T07:00:00+11:00";

/** A company with a manager, one crew member, and one job of theirs for today. */
export async function crewedJob(app, plan = {}) {
  const manager = await app.newCompany();
  const crew = await manager.hire("Sam Reid");
  const job = await manager.addJob({
    suburb: "Epping",
    startAt: TODAY_7AM,
    assigneeIds: [crew.id],
    ...(typeof plan === "function" ? plan(crew) : plan),
  });
  return { manager, crew, job, stored: () => manager.get(`/jobs/${job.id}`) };
}

export function button(scope, name) {
  return scope.getByRole("button", { name, exact: typeof name === "string" });
}

export function input(page, label) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator("input, textarea"))
    .filter({ visible: true });
}

export function section(page, name) {
  return page.getByRole("region", { name, exact: true });
}

export async function fill(page, values) {
  for (const [label, text] of Object.entries(values)) await input(page, label).fill(text);
}

export async function choose(page, label, choice) {
  await button(page, new RegExp(`^${label}: `)).click();
  await page.getByRole("dialog").getByRole("button", { name: choice }).click();
}

export async function openJob(page, job) {
  await button(page, new RegExp(`^${job.ref}`)).click();
  await section(page, "Tasks").waitFor();
}

export async function addPhoto(page, stage, from = "From gallery") {
  await button(page, "Add photo").click();
  const picker = page.waitForEvent("filechooser");
  await button(page, from).click();
  const buffer = await sitePicture(stage);
  await (await picker).setFiles({ name: "site.jpg", mimeType: "image/jpeg", buffer });
  await page.getByRole("img", { name: "The photo to save" }).waitFor();
  await choose(page, "Stage", stage);
  await button(page, "Save photo").click();
  await button(page, "Save photo").waitFor({ state: "detached" });
}
