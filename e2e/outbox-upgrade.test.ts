/** What release 0.1.0 left in a browser opens with the server away. */
import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { realApp, sees } from "./support/browser.js";
import { button, openJob, section } from "./support/jobs.js";

const app = realApp();
/** Made by that release, with a manager's edit unsent. Never edit it: every later version must open it. */
const ROWS = readFileSync(new URL("../apps/mobile/test/offline/device-0.1.0.json", import.meta.url), "utf8");

function inDatabase(work) {
  return `(async () => {
    const db = await new Promise((resolve) => {
      indexedDB.open("concrete-jobs").onsuccess = ({ target }) => resolve(target.result);
    });
    const transaction = db.transaction(["settings", "unsent", "answers"], "readwrite");
    const store = (name) => transaction.objectStore(name);
    const request = (() => { ${work} })();
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return request?.result;
  })()`;
}

test("the job sheet and the unsent edit open, and the old figures are dropped", async () => {
  const page = await app.open();
  await button(page, "Sign in").waitFor();
  await page.context().route(
    (url) => url.protocol === "http:" && !url.pathname.startsWith("/app/"),
    (route) => route.abort(),
  );
  await page.evaluate(
    inDatabase(`
      const { settings, unsent, answers } = ${ROWS};
      for (const [name, value] of Object.entries(settings)) store("settings").put(value, name);
      for (const row of unsent) store("unsent").add(row);
      for (const row of answers) store("answers").add(row);`),
  );
  await page.reload();
  await page.getByRole("tab", { name: "Jobs" }).click();
  await openJob(page, { ref: "J-0001" });
  await sees(section(page, "Tasks"), "Strip boxing");
  await sees(section(page, "Measurements"), /12 × 3/);
  await sees(section(page, "Materials"), /Quarry Mix/);
  await button(page, /1 unsent change/)
    .filter({ visible: true })
    .click();
  await sees(page, "Length: 12 m");

  const keys = await page.evaluate(inDatabase(`return store("answers").getAllKeys();`));
  expect(ROWS).toContain('"/reports');
  expect(keys.filter(([, path]) => /^\/(reports|schedule)/.test(path))).toEqual([]);
});
