import { expect, test } from "vitest";

import { fillSampleCompany, openTab, realApp, seriousViolations, SIZES, ZONE } from "./support/browser.js";
import { press } from "./support/forms.js";

const app = realApp();

test("at 320 wide, chips say which is chosen, and a sheet keeps the focus until it is dismissed", async () => {
  const owner = await app.newCompany({ timeZone: ZONE });
  await fillSampleCompany(owner, ZONE, app.now());
  const page = await app.open(owner, { viewport: SIZES.small });
  await openTab(page, "Reports");

  const chips = page.getByRole("radiogroup", { name: "Figure to chart" });
  await chips.getByRole("radio", { name: "m³" }).click();
  await chips.getByRole("radio", { name: "m³", checked: true }).waitFor();
  expect(await chips.getByRole("radio", { checked: false }).count()).toBe(2);
  for (const chip of await chips.getByRole("radio").all()) {
    const { width, height } = await chip.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }

  await press(page, /^Range:/);
  const sheet = page.getByRole("dialog");
  await sheet.waitFor();
  for (let step = 0; step < 14; step += 1) {
    await page.keyboard.press("Tab");
    expect(await sheet.locator(":focus").count()).toBe(1);
  }
  expect(await seriousViolations(page)).toEqual([]);
  await sheet.getByRole("button", { name: "Dismiss" }).click({ position: { x: 5, y: 5 } });
  await sheet.waitFor({ state: "detached" });
});
