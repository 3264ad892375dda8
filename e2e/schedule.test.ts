import { describe, expect, test } from "vitest";

import {
  fillSampleCompany,
  openTab,
  realApp,
  scrollTo,
  sees,
  seriousViolations,
  signIn,
  SIZES,
  tapCounter,
  ZONE,
} from "./support/browser.js";
import { button } from "./support/jobs.js";
import { at, companyOf, concrete, days, openSchedule } from "./support/schedule.js";

/** Today is Wednesday 17 March 2027. */
const app = realApp();

/** 10 × 3 × 0.1 with 10% waste needs 3.4 m³. */
const SLAB = { label: "Path", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1, wastePct: 10 };

const alertsOf = async (account) => (await account.get("/alerts")).items;

describe("what an owner does, in taps from the open tab", () => {
  test("0 taps: the next 4 weeks' value and m³, and whether anything needs them", async () => {
    const [owner, ana] = await companyOf(app, "Ana");
    const assigneeIds = [ana.id];
    await owner.addJob({ ...days(15, 16), assigneeIds, quotedPrice: "900", measurements: [SLAB] });
    await owner.addJob({ ...days(29, 30), assigneeIds, quotedPrice: "12000.50", measurements: [SLAB] });
    await owner.addJob({ ...days(31), assigneeIds, quotedPrice: "3000", measurements: [SLAB] });
    await owner.addJob({ ...days(31), quotedPrice: "777" });
    const page = await openSchedule(app, owner);

    for (const text of ["$15,001", "6.8 m³", "1 overdue · 1 needs concrete"]) {
      const box = await page.getByText(text, { exact: true }).first().boundingBox();
      expect(box.y + box.height, text).toBeLessThan(SIZES.phone.height / 2);
    }
  });

  test("3 taps: a rained-out day of five jobs moves, and the crew is told", async () => {
    const [owner, ...crew] = await companyOf(app, "Ana", "Ben", "Cal", "Dee", "Eli");
    const plans = [
      { ...days(15, 18), status: "in_progress" },
      { ...days(17, 19), status: "in_progress" },
      { ...days(18), measurements: [SLAB], materials: [concrete(3.4, at(18, 7.5))] },
      days(18, 19),
      days(18),
    ];
    const jobs = [];
    for (const [n, plan] of plans.entries())
      jobs.push(await owner.addJob({ ...plan, assigneeIds: [crew[n].id] }));
    const before = await Promise.all(crew.map(alertsOf));
    const page = await openSchedule(app, owner);

    const taps = tapCounter();
    await taps.on(button(page, "Thu 18 March"));
    await taps.on(button(page, "Rained out"));
    await sees(page, "Starts Thu 18 → Fri 19, ends Mon 22 Mar");
    await sees(page, "Thu 18 Mar, 7:30 am → Fri 19 Mar, 7:30 am");
    await sees(page, "Alerts go to 5 people.");
    await taps.on(button(page, "Move 5 jobs and tell crew"));
    await sees(page, "5 jobs lost Thu 18 Mar.");

    expect(taps.count).toBeLessThanOrEqual(3);
    const saved = await Promise.all(jobs.map((job) => owner.get(`/jobs/${job.id}`)));
    expect(saved).toMatchObject([days(15, 19), days(17, 22), days(19), days(19, 22), days(19)]);
    expect(saved[2].materials).toMatchObject([{ deliveryAt: at(19, 7.5), status: "ordered" }]);
    for (const [n, member] of crew.entries()) {
      const fresh = (await alertsOf(member)).filter(({ id }) => !before[n].some((old) => old.id === id));
      expect(fresh).toMatchObject([{ kind: "assignment", jobId: jobs[n].id }]);
    }
    await button(page, "Cal, Thu 18 Mar: Rained out").waitFor();
  });

  test("5 taps: a sick worker's job goes to someone who is shown as free", async () => {
    const [owner, ana, ben, cal, dee] = await companyOf(app, "Ana", "Ben", "Cal", "Dee");
    const tasks = [{ title: "Set out", assigneeId: ben.id }];
    const job = await owner.addJob({ ...days(18), assigneeIds: [ana.id, ben.id], tasks });
    await owner.addJob({ ...days(18), assigneeIds: [cal.id] });
    const page = await openSchedule(app, owner);

    const taps = tapCounter();
    await taps.on(button(page, /^Ben, Thu 18 Mar/));
    await taps.on(button(page, /^Change crew/));
    await button(page, "Cal Busy on J-0002").waitFor();
    await taps.on(button(page, "Dee Free"));
    await taps.on(button(page, "Swap and tell crew"));
    await sees(page, "J-0001 is now with Ana and Dee.");

    expect(taps.count).toBeLessThanOrEqual(5);
    expect(await owner.get(`/jobs/${job.id}`)).toMatchObject({
      assigneeIds: [ana.id, dee.id],
      tasks: [{ assigneeId: dee.id }],
    });
    expect(await alertsOf(dee)).toMatchObject([{ kind: "assignment", jobId: job.id }]);
  });

  test("4 taps: the concrete that a job is short of is ordered", async () => {
    const [owner, ana] = await companyOf(app, "Ana");
    const job = await owner.addJob({
      ...days(22),
      assigneeIds: [ana.id],
      measurements: [SLAB],
      materials: [concrete(2, at(22, 9))],
    });
    const page = await openSchedule(app, owner);

    const taps = tapCounter();
    await taps.on(button(page, /^Needs attention/));
    await sees(page, "1.4 m³ short, starts Mon 22 Mar");
    await taps.on(button(page, "Order: J-0001"));
    await taps.on(button(page, /^Save/));
    await sees(page, "Nothing needs your attention");

    expect(taps.count).toBeLessThanOrEqual(4);
    expect((await owner.get(`/jobs/${job.id}`)).materials).toContainEqual(
      expect.objectContaining({
        supplier: "Sample Readymix",
        quantity: 1.4,
        unit: "m3",
        isConcrete: true,
        deliveryAt: at(22, 7),
      }),
    );
  });
});

test("overdue jobs get a move or a new end, in the company's days while the phone is abroad", async () => {
  const [owner, ana, ben] = await companyOf(app, "Ana", "Ben");
  const started = await owner.addJob({ ...days(15, 16), assigneeIds: [ana.id], status: "in_progress" });
  const waiting = await owner.addJob({ ...days(15, 16), assigneeIds: [ben.id] });
  const page = await openSchedule(app, owner, { timezoneId: "America/Los_Angeles" });
  await button(page, /^Needs attention/).click();

  await button(page, "New end: J-0001").click();
  await button(page, "Save and tell crew").click();
  await sees(page, "J-0001 now ends Wed 17 Mar.");
  await button(page, "Move: J-0002").click();
  await page.getByRole("radio", { name: "Fri 19" }).click();
  await sees(page, "→ Mon 22 Mar, 3:00 pm");
  await button(page, "Move and tell crew").click();
  await sees(page, "J-0002 now starts Fri 19 Mar.");

  expect(await owner.get(`/jobs/${started.id}`)).toMatchObject(days(15, 17));
  expect(await owner.get(`/jobs/${waiting.id}`)).toMatchObject(days(19, 22));
});

test("a rained-out day whose response is lost moves once when it is tried again", async () => {
  const [owner, ana] = await companyOf(app, "Ana");
  const job = await owner.addJob({ ...days(15, 17), assigneeIds: [ana.id], status: "in_progress" });
  const page = await openSchedule(app, owner);
  await button(page, "Today 17 March").click();
  await button(page, "Rained out").click();
  await sees(page, "Alerts go to 1 person.");
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route("**/schedule/changes", loseAnswer, { times: 1 });

  await button(page, "Move 1 job and tell crew").click();
  await sees(page, "Not confirmed");
  await button(page, "Move 1 job and tell crew").click();
  await sees(page, "1 job lost Wed 17 Mar.");
  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject(days(15, 18));
});

test("a forecast week opens its shares, and the forecast downloads as CSV", async () => {
  const [owner, ana] = await companyOf(app, "Ana");
  await owner.addJob({ ...days(18, 22), assigneeIds: [ana.id], quotedPrice: "100" });
  const page = await openSchedule(app, owner);

  await button(page, /^Share the forecast/).click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /^Forecast CSV/).click(),
  ]);
  expect(download.suggestedFilename()).toBe("forecast-2027-03-15-to-2027-04-18.csv");
  const csv = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
  expect(csv).toContain("2027-03-15,1,66.66,");

  await button(page, /^22 Mar \$33 /).click();
  await button(page, /^Ana, Mon 22 Mar: J-0001/).waitFor();
  await button(page, /^See jobs/).click();
  await button(page, /^J-0001 Footpath.*1 of 3 days of \$100 \$33\.34 Unmeasured/).waitFor();
});

test("offline, the figures and next week stay, and moving says that it needs a connection", async () => {
  const [owner, ana] = await companyOf(app, "Ana");
  await owner.addJob({ ...days(22), assigneeIds: [ana.id], quotedPrice: "4200" });
  const page = await app.open();
  const nextWeek = page.waitForResponse(/\/schedule\?week=2027-03-22/);
  await signIn(page, owner);
  await openTab(page, "Schedule");
  await (await nextWeek).finished();
  await sees(page, "$4,200");

  await page.context().setOffline(true);
  await sees(page, /Offline\. Figures are from 8:\d\d am today/);
  await button(page, "Next week").click();
  await button(page, /^Ana, Mon 22 Mar: J-0001/).waitFor();
  await button(page, "Mon 22 March").click();
  await button(page, "Rained out").click();
  await sees(page, "This needs a connection");
  expect(await button(page, "Move and tell crew").isDisabled()).toBe(true);

  await page.context().setOffline(false);
  await sees(page, "Alerts go to 1 person.");
});

test("40 members, 15 jobs on one day, a long address and the largest price fit 320 wide", async () => {
  const [owner, ana] = await companyOf(
    app,
    "Ana",
    ...Array.from({ length: 38 }, (_, n) => `Member ${n + 1}`),
  );
  for (let n = 0; n < 15; n += 1) {
    await owner.addJob({
      ...days(18),
      assigneeIds: [ana.id],
      address: "Long".repeat(75),
      quotedPrice: "999999999.99",
    });
  }
  const page = await openSchedule(app, owner, { viewport: SIZES.small });
  const pastRightEdge = () =>
    page.evaluate(
      `[...document.querySelectorAll("div, button")].filter((node) => node.getBoundingClientRect().right > 321).length`,
    );

  await sees(page, "$15,000,000,000");
  await expect.poll(() => button(page, /, Thu 18 Mar: /).count()).toBeLessThan(40);
  await button(page, /^Needs attention/).click();
  await expect.poll(pastRightEdge).toBe(0);
  await scrollTo(page, button(page, /^Owner, Thu 18 Mar/));

  await button(page, /^Ana, Thu 18 Mar: 15 jobs/).click();
  await button(page.getByRole("dialog"), /^J-0015/).click();
  await button(page.getByRole("dialog"), /^Move/).click();
  await sees(page, "No clashes");
  await expect.poll(pastRightEdge).toBe(0);
});

test("axe finds nothing serious on the tab or its sheets, on a phone or a tablet", async () => {
  const owner = await app.newCompany();
  await fillSampleCompany(owner, ZONE, app.now());
  const page = await openSchedule(app, owner);
  const check = async () => expect(await seriousViolations(page)).toEqual([]);
  const checkSheet = async (opener, text) => {
    await button(page, opener).first().click();
    await sees(page, text);
    await check();
    await button(page, "Close").click();
  };

  await check();
  for (const group of [/^Needs attention/, /fully booked/]) await button(page, group).click();
  await check();
  await checkSheet("Thu 18 March", "Close this day");
  await checkSheet(/^Crew C, Thu 18 Mar/, "Book leave");
  await checkSheet(/^New end: /, /^Alerts go to/);
  await checkSheet(/^Change crew: /, "Busy");
  await checkSheet(/^See jobs/, /^Total of/);
  await page.setViewportSize(SIZES.landscape);
  await button(page, "Rained out today").waitFor();
  await check();
});
