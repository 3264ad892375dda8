import { HOUR_MS, instantAt } from "@concrete/domain";
import { expect, test } from "vitest";

import { realApp, sees, ZONE } from "./support/browser.js";

const app = realApp();

const at = (hour) => instantAt("2027-03-17", hour * HOUR_MS, ZONE);
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

async function openJobs(contextOptions?) {
  const owner = await app.newCompany();
  await owner.addJob({ startAt: at(7), endAt: at(15), assigneeIds: [owner.id], photos: ["before"] });
  return app.open(owner, contextOptions);
}

test("a photo that fails to load says so, and Retry loads it and its thumbnail", async () => {
  const page = await openJobs();
  const files = /\/photos\/.*\/file/;
  await page.route(files, (route) => route.abort());
  await button(page, /J-0001/).click();
  await button(page, /^Not loaded/).click();
  await sees(page, "Could not load this photo.");
  await page.unroute(files);
  await button(page, "Retry").click();
  await page.getByRole("dialog").getByRole("img", { name: "Before photo" }).waitFor();
  expect(await page.getByText("Not loaded").count()).toBe(0);
});

test("a 600 × 960 tablet gives the job sheet the whole screen", async () => {
  const page = await openJobs({ viewport: { width: 600, height: 960 } });
  await button(page, /J-0001/).click();
  expect((await button(page, "Start job").boundingBox()).width).toBeGreaterThan(400);
});
