import { HOUR_MS, instantAt } from "@concrete/domain";
import { expect } from "vitest";

import { openTab, ZONE } from "./browser.js";
import { button } from "./jobs.js";

/** Dates are those of March 2027, whose 17th is today, a Wednesday. */
export const march = (date) => `2027-03-${date}`;
export const at = (date, hour) => instantAt(march(date), hour * HOUR_MS, ZONE);
export const days = (first, last = first) => ({ startAt: at(first, 7), endAt: at(last, 15) });

export const concrete = (quantity, deliveryAt, supplier = "Sample Readymix") => ({
  supplier,
  material: "Concrete",
  unit: "m3",
  quantity,
  deliveryAt,
  status: "confirmed",
});

/** The owner, and then the crew. */
export async function companyOf(app, ...names) {
  const owner = await app.newCompany();
  const crew = await Promise.all(names.map((name) => owner.hire(name)));
  return [owner, ...crew];
}

export async function openSchedule(app, owner, options?) {
  const page = await app.open(owner, options);
  await openTab(page, "Schedule");
  await button(page, "Today 17 March").waitFor();
  await button(page, /^See jobs/).waitFor();
  return page;
}

/** Turns the wheel until a row that is mounted only near the view is on the screen. */
export async function scrollTo(page, row) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  // One step in the page, because the list may unmount a row between finding it and scrolling to it.
  const reach = ([found]) => (found?.scrollIntoView({ block: "center" }), found !== undefined);
  const isReached = async () => (await row.evaluateAll(reach)) || (await page.mouse.wheel(0, 400), false);
  await expect.poll(isReached, { timeout: 30_000, interval: 100 }).toBe(true);
}
