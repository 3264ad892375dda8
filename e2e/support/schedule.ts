import { HOUR_MS, instantAt } from "@concrete/domain";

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
