import axe from "axe-core";
import { chromium } from "playwright-core";
import { afterAll, afterEach, beforeAll, expect } from "vitest";

import { findChromium } from "../../scripts/chromium.mjs";
import { Account, PASSWORD } from "../../scripts/sample/client.js";
import { startScratchServer } from "../../scripts/sample/server.js";
import { signIn } from "../../scripts/sample/sign-in.js";

export { fillSampleCompany } from "../../scripts/sample/company.js";
export { sitePicture } from "../../scripts/sample/picture.js";
export { Account, PASSWORD, signIn };

export const ZONE = "Australia/Sydney";
/** Wednesday 17 March 2027, 8:15 am in Sydney. */
export const WEDNESDAY = "2027-03-16T21:15:00Z";
export const SIZES = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

/**
 * Call once at the top of a test file: it runs the real server and Chromium for that file.
 * The server's clock and each new page's clock start at `startAt`, and tick on from there.
 * A test fails if one of its pages throws.
 */
export function realApp(startAt = WEDNESDAY) {
  let offset = Date.parse(startAt) - Date.now();
  let server, browser;
  const errors = [];
  const now = () => new Date(Date.now() + offset);

  beforeAll(async () => {
    server = await startScratchServer({ now });
    browser = await chromium.launch({
      executablePath: findChromium(),
      args: ["--disable-gpu", "--disable-quic"],
    });
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(errors.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await server?.close();
  });

  /** A page in a browser context of its own, signed in through the form if an account is given. */
  async function open(account?, contextOptions = {}) {
    const context = await browser.newContext({
      viewport: SIZES.phone,
      timezoneId: ZONE,
      locale: "en-AU",
      ...contextOptions,
    });
    context.setDefaultTimeout(30_000);
    await context.clock.setSystemTime(now());
    const page = await context.newPage();
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    await page.goto(`${server.url}/app/`);
    if (account) await signIn(page, account);
    return page;
  }

  return {
    get url() {
      return server.url;
    },
    now,
    /** Moves the server's clock, and that of pages opened later. */
    advance: (ms) => void (offset += ms),
    newCompany: (details?) => Account.register(server.url, details),
    open,
  };
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name }).click();
}

/** Waits until the text is on screen; screens in the background do not count. */
export async function sees(scope, text) {
  await scope.getByText(text).filter({ visible: true }).first().waitFor();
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

/** `await taps.on(locator)` clicks and counts. */
export function tapCounter() {
  const taps = {
    count: 0,
    async on(locator) {
      taps.count += 1;
      await locator.click();
    },
  };
  return taps;
}

/** What axe-core rates serious or critical on the page as it stands. */
export async function seriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run()");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(" | ")}`);
}
