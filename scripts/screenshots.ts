// Retakes the README's pictures from the sample company.
import { join } from "node:path";

import { chromium } from "playwright-core";

import { findChromium } from "./chromium.mjs";
import { Account } from "./sample/client.js";
import { fillSampleCompany } from "./sample/company.js";
import { addReviews } from "./sample/reviews.js";
import { startScratchServer } from "./sample/server.js";
import { signIn } from "./sample/sign-in.js";

const zone = "Australia/Sydney";
const now = new Date("2027-03-17T08:15:00+11:00");
const sizes = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
const lastToLoad = { Schedule: "Needs attention", Reports: "fully photographed" };

const server = await startScratchServer({ now: () => now });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const owner = await Account.register(server.url, { timeZone: zone });
  await addReviews(owner, await fillSampleCompany(owner, zone, now), zone, now);
  for (const [device, viewport] of Object.entries(sizes)) {
    const page = await browser.newPage({ viewport, deviceScaleFactor: 1.5, timezoneId: zone });
    await page.clock.setSystemTime(now);
    await page.goto(server.url);
    await signIn(page, owner);
    for (const [tab, text] of Object.entries(lastToLoad)) {
      await page.getByRole("tab", { name: tab }).click();
      await page.getByText(text).first().waitFor();
      await page.waitForTimeout(1500);
      await page.screenshot({
        path: join(import.meta.dirname, `../docs/images/${tab.toLowerCase()}-${device}.png`),
      });
    }
  }
} finally {
  await browser.close();
  await server.close();
}
