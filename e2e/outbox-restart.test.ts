/** The web build's own storage: IndexedDB holds the sign-in, the sheet and an unsent photo across a reload. */
import { expect, test } from "vitest";

import { realApp, sees } from "./support/browser.js";
import { addPhoto, crewedJob, openJob, section } from "./support/jobs.js";

const app = realApp();

test("a queued photo outlasts a reload with the server away, and arrives once from two tabs", async () => {
  const { crew, job, stored } = await crewedJob(app);
  const page = await app.open(crew);
  const context = page.context();
  await openJob(page, job);

  // A browser that is really offline could not load the page again, so only the API is cut off.
  await context.route(
    (url) => url.protocol === "http:" && !url.pathname.startsWith("/app/"),
    (route) => route.abort(),
  );
  await addPhoto(page, "before");
  await page.close();

  const tabs = [await context.newPage(), await context.newPage()];
  for (const tab of tabs) {
    await tab.goto(`${app.url}/app/`);
    await openJob(tab, job);
    await sees(section(tab, "Photos"), "Queued");
    const picture = section(tab, "Photos").locator("img").first();
    await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  }
  expect((await stored()).photos).toEqual([]);

  await context.unrouteAll();
  for (const tab of tabs) {
    await section(tab, "Photos").getByText("Queued").waitFor({ state: "detached" });
    await expect
      .poll(() =>
        tab
          .getByText(/unsent|not sent/i)
          .filter({ visible: true })
          .count(),
      )
      .toBe(0);
    await expect.poll(() => section(tab, "Photos").locator("img").count()).toBe(1);
  }
  expect((await stored()).photos).toMatchObject([{ stage: "before" }]);
});
