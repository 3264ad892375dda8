import { HOUR_MS, instantAt } from "@concrete/domain";
import { expect, test } from "vitest";

import { openTab, realApp, sees, ZONE } from "./support/browser.js";

/** Today is Wednesday 17 March 2027. */
const app = realApp();

const at = (date, hour) => instantAt(`2027-03-${date}`, hour * HOUR_MS, ZONE);
const days = (first, last = first) => ({ startAt: at(first, 7), endAt: at(last, 15) });
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

/** The server carries out the next such request, and the app hears nothing. */
function loseNextReply(page, path) {
  const lose = async (route) => {
    await route.fetch();
    await route.abort();
  };
  return page.route(`**${path}`, lose, { times: 1 });
}

async function ownerWithJob(details, tab) {
  const owner = await app.newCompany();
  const crew = await owner.hire("Crew A");
  const job = await owner.addJob({ ...details, assigneeIds: [crew.id] });
  const page = await app.open(owner);
  await openTab(page, tab);
  return { owner, crew, job, page };
}

test("after a move's reply is lost, another day can be confirmed, and that day is saved", async () => {
  const { owner, job, page } = await ownerWithJob(days(18), "Schedule");
  await button(page, /^Crew A, Thu 18 Mar/).click();
  await button(page, /^Move Start/).click();
  await sees(page, "Alerts go to 1 person.");
  await loseNextReply(page, "/schedule/changes");
  await button(page, "Move and tell crew").click();
  await page.getByRole("alert").waitFor();
  const notice = await page.getByRole("alert").innerText();

  await page.getByRole("dialog").getByText("Tue 23", { exact: true }).click();
  await sees(page, "→ Tue 23 Mar");
  await button(page, "Move and tell crew").click();
  await sees(page, "J-0001 now starts");
  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject(days(23));
  expect(notice).toMatch(/^Not confirmed.*may or may not/s);
});

test("a rained-out day that may have been saved cannot be sent again with other jobs", async () => {
  const { page } = await ownerWithJob({ ...days(15, 17), status: "in_progress" }, "Schedule");
  await button(page, "Today 17 March").click();
  await button(page, "Rained out").click();
  await sees(page, "Alerts go to 1 person.");
  await loseNextReply(page, "/schedule/changes");
  await button(page, "Move 1 job and tell crew").click();
  await page.getByRole("alert").waitFor();
  expect(await page.getByRole("checkbox", { name: /J-0001/ }).isDisabled()).toBe(true);
});

test("Ask for photos claims nothing when its reply is lost, and a second try sends no second alert", async () => {
  const { crew, page } = await ownerWithJob({ ...days(15, 16), status: "in_progress" }, "Reports");
  const requests = async () =>
    (await crew.get("/alerts")).items.filter(({ text }) => text.includes("asks for photos"));
  await loseNextReply(page, "/photo-request");
  await button(page, "Ask for photos: J-0001").click();
  await sees(page, "Check your connection");
  const claim = await page.getByText("Check your connection").innerText();

  await button(page, "Ask for photos: J-0001").click();
  await sees(page, "Asked Crew A for J-0001 photos");
  expect(await requests()).toHaveLength(1);
  expect(claim).toMatch(/^Not confirmed/);

  await button(page, "Ask again: J-0001").click();
  await expect.poll(requests, { timeout: 30_000 }).toHaveLength(2);
});
