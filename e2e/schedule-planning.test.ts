/** A real week on the Schedule tab: rain, closed days, leave and drafts. */
import { describe, expect, test } from "vitest";

import { realApp, sees, seriousViolations, SIZES, tapCounter } from "./support/browser.js";
import { button, fill, openJob } from "./support/jobs.js";
import { at, companyOf, concrete, days, march, openSchedule } from "./support/schedule.js";

const app = realApp();

const tick = (page, name) => page.getByRole("checkbox", { name });
const stored = (owner, jobs) => Promise.all(jobs.map(({ id }) => owner.get(`/jobs/${id}`)));

describe("three fully booked crews", () => {
  /** Each crew is on site until tomorrow, has a job on Friday, and another on Monday and Tuesday. */
  async function bookedOut() {
    const [owner, ...people] = await companyOf(app, "Ana", "Ben", "Cal", "Dee", "Eli", "Fay");
    const jobs = [];
    for (const n of [0, 1, 2]) {
      const assigneeIds = [people[n].id, people[n + 3].id];
      const materials = n === 0 ? [concrete(3.4, at(19, 8))] : [];
      for (const plan of [
        { ...days(15, 18), status: "in_progress" },
        { ...days(19), materials },
        days(22, 23),
      ])
        jobs.push(await owner.addJob({ ...plan, assigneeIds, quotedPrice: "123456.78" }));
    }
    return { owner, people, jobs };
  }

  test("3 taps clear a wet day, with no clash left, and the day is drawn as lost", async () => {
    const { owner, jobs } = await bookedOut();
    const page = await openSchedule(app, owner);
    const rows = await button(page, /, Thu 18 Mar: /).evaluateAll((cells) =>
      cells.map((cell) => cell.ariaLabel),
    );
    expect(rows.map((label) => label.split(",")[0]).join(" ")).toBe("Ana Dee Ben Eli Cal Fay Owner");

    const taps = tapCounter();
    await taps.on(button(page, "Thu 18 March"));
    await taps.on(button(page, "Rained out"));
    for (const text of [
      "3 jobs are held up",
      "6 later jobs are pushed",
      "No clashes",
      "Ring Sample Readymix",
    ])
      await sees(page, text);
    expect(await seriousViolations(page)).toEqual([]);
    await taps.on(button(page, "Move 9 jobs and tell crew"));
    await sees(page, "3 jobs lost Thu 18 Mar. 6 later jobs pushed. 6 people told. Ring Sample Readymix");

    expect(taps.count).toBeLessThanOrEqual(3);
    const saved = await stored(owner, jobs);
    expect(saved).toMatchObject([0, 1, 2].flatMap(() => [days(15, 19), days(22), days(23, 24)]));
    expect(saved[1].materials).toMatchObject([{ deliveryAt: at(22, 8), status: "ordered" }]);
    expect((await owner.get("/attention")).items.filter(({ kind }) => kind === "clash")).toEqual([]);
    await button(page, "Ana, Thu 18 Mar: Rained out").waitFor();
    await button(page, "Thu 18 March").click();
    await sees(page, "Rained out: J-0001, J-0004 and J-0007");
    expect(await button(page, "Rained out").count()).toBe(0);
  });

  test("an unticked job stays, and a job added since the preview brings a fresh one", async () => {
    const { owner, jobs } = await bookedOut();
    const page = await openSchedule(app, owner);
    await button(page, "Thu 18 March").click();
    await button(page, "Rained out").click();
    await tick(page, /^J-0002/).click();
    await sees(page, "Ana and Dee: J-0001 and J-0002, Fri 19 Mar");
    await tick(page, /^J-0001/).click();
    await button(page, "Move 6 jobs and tell crew").click({ trial: true });

    const late = await owner.addJob({ ...days(18), assigneeIds: [owner.id] });
    await button(page, "Move 6 jobs and tell crew").click();
    await sees(page, "The jobs changed meanwhile");
    await tick(page, /^J-0010/).waitFor();
    expect(await stored(owner, [jobs[3], late])).toMatchObject([days(15, 18), days(18)]);
    await button(page, "Move 7 jobs and tell crew").click();
    await sees(page, "3 jobs lost Thu 18 Mar.");
    expect(await stored(owner, [jobs[0], jobs[1], jobs[3], late])).toMatchObject([
      days(15, 18),
      days(19),
      days(15, 19),
      days(19),
    ]);
  });
});

test("closing a day keeps its jobs whole, names it, and takes it out of the days on offer", async () => {
  const [owner, ana] = await companyOf(app, "Ana", "Ben");
  const jobs = [];
  for (const plan of [days(18, 19), days(22)])
    jobs.push(await owner.addJob({ ...plan, assigneeIds: [ana.id] }));
  const page = await openSchedule(app, owner);
  await button(page, "Fri 19 March").click();
  await button(page, "Close this day").click();
  await fill(page, { Name: "Show Day" });
  await button(page, "Close and move 2 jobs").click();
  await button(page, "Ben, Fri 19 Mar: Closed: Show Day").waitFor();
  await sees(page, "19 Mar: Show Day");
  expect(await stored(owner, jobs)).toMatchObject([days(18, 22), days(23)]);

  await button(page, /^Ana, Thu 18 Mar/).click();
  await button(page, /^Move/).click();
  await page.getByRole("radio", { name: "Mon 22", checked: true }).waitFor();
});

test("4 taps book a day's leave, which flags the job, and it can be removed", async () => {
  const [owner, ana] = await companyOf(app, "Ana");
  await owner.addJob({ ...days(18, 19), assigneeIds: [ana.id] });
  const page = await openSchedule(app, owner);

  const taps = tapCounter();
  await taps.on(button(page, /^Ana, Fri 19 Mar/));
  await taps.on(button(page, /^Book leave/));
  expect(await seriousViolations(page)).toEqual([]);
  await taps.on(button(page, "Save leave"));
  await sees(page, "Ana is on leave 19 Mar. J-0001 is short of crew");
  expect(taps.count).toBeLessThanOrEqual(4);
  expect((await owner.get("/leave")).items).toMatchObject([
    { userId: ana.id, from: march(19), to: march(19) },
  ]);

  await button(page, /^Needs attention/).click();
  await sees(page, "Ana is on leave Fri 19 Mar");
  await button(page, "Move: J-0001").waitFor();
  await button(page, /^Ana, Fri 19 Mar: J-0001.*On leave/).click();
  await button(page, /^Remove leave/).click();
  await button(page, "Remove this leave").click();
  await sees(page, "Ana is no longer on leave 19 Mar.");
  expect((await owner.get("/leave")).items).toEqual([]);
});

test("6 taps place a three-day draft, found by search, on the first days that its crew is free", async () => {
  const [owner, ana, ben, cal] = await companyOf(app, "Ana", "Ben", "Cal");
  await owner.addJob({ ...days(15, 18), assigneeIds: [ana.id] });
  await owner.post("/leave", { userId: ben.id, from: march(18), to: march(22) });
  await owner.addJob({ ...days(15, 16), assigneeIds: [cal.id], status: "in_progress" });
  for (let n = 1; n <= 5; n += 1) await owner.addJob({ address: `${n} Queen St` });
  const draft = await owner.addJob({ address: "12 King St", clientRef: "WO-77", quotedPrice: "9000" });
  const page = await openSchedule(app, owner);
  await button(page, /^Cal, Wed 17 Mar: J-0002 Footpath, Overdue/).waitFor();

  const taps = tapCounter();
  const sheet = page.getByRole("dialog");
  await taps.on(button(page, "Search all 6 drafts"));
  await page.getByRole("textbox", { name: "Search drafts" }).fill("king wo-77");
  await sees(sheet, "1 draft, $9,000");
  await taps.on(button(sheet, `Place: ${draft.ref}`));
  await taps.on(page.getByRole("radio", { name: "3", exact: true }));
  await tick(page, /^Cal Free · Still on J-0002/).waitFor();
  await taps.on(tick(page, /^Ana Busy on J-0001/));
  await taps.on(tick(page, /^Ben Away/));
  await button(page, "Schedule 23–25 Mar").click({ trial: true });
  expect(await seriousViolations(page)).toEqual([]);
  await taps.on(button(page, "Schedule 23–25 Mar"));
  await sees(page, `${draft.ref} is scheduled for 23–25 Mar.`);

  expect(taps.count).toBeLessThanOrEqual(6);
  const [saved] = await stored(owner, [draft]);
  expect(saved).toMatchObject({ ...days(23, 25), status: "scheduled" });
  expect(saved.assigneeIds.sort()).toEqual([ana.id, ben.id].sort());
});

test("Days skips a day and adds a Saturday, and the bar breaks where the job does not work", async () => {
  const [owner, ana] = await companyOf(app, "Ana");
  const job = await owner.addJob({ ...days(17, 22), assigneeIds: [ana.id] });
  const page = await openSchedule(app, owner);
  await button(page, /^Ana, Wed 17 Mar/).click();
  await button(page, /^Days/).click();
  await tick(page, "Thu 18 Mar").click();
  await tick(page, "Sat 20 Mar").click();
  await button(page, "Save and tell crew").click();
  await button(page, /^Ana, Sat 20 Mar: J-0001/).waitFor();
  await button(page, "Ana, Thu 18 Mar: Free").waitFor();
  expect(await stored(owner, [job])).toMatchObject([{ ...days(17, 22), extraDays: [march(20)] }]);
});

test("the job sheet and the editor say who is busy before a draft is scheduled", async () => {
  const [owner, ana] = await companyOf(app, "Ana");
  await owner.addJob({ ...days(18), assigneeIds: [ana.id] });
  const draft = await owner.addJob({ ...days(18), assigneeIds: [ana.id], status: "draft" });
  const page = await app.open(owner);
  await openJob(page, draft);
  await button(page, "Schedule").click();
  await sees(page, /Clash for Ana: J-000\d and J-000\d, Thu 18 Mar/);
  await button(page, "Keep as draft").click();

  await button(page, "Edit job").click();
  await tick(page, "Ana Busy on J-0001").waitFor();
  await tick(page, "Owner Free").waitFor();
  expect(await stored(owner, [draft])).toMatchObject([{ status: "draft" }]);
  await button(page, "Schedule").click();
  await button(page, "Schedule anyway").click();
  await sees(page, "Job scheduled.");
});

test("the first screen holds its promises with 12 people and six-figure weeks", async () => {
  const names = Array.from({ length: 11 }, (_, n) => `Crew ${"ABCDEFGHIJK"[n]}`);
  const [owner, ...crew] = await companyOf(app, ...names);
  const assigneeIds = crew.map(({ id }) => id);
  await owner.addJob({ ...days(15, 31), assigneeIds, quotedPrice: "2345678.91" });
  const page = await openSchedule(app, owner);
  const boxOf = (name) => button(page, name).boundingBox();
  const bottomOf = async (name) => (({ y, height }) => y + height)(await boxOf(name));

  const tabBar = await page.getByRole("tab", { name: "Schedule" }).boundingBox();
  expect(await bottomOf(/^Crew B, Mon 15 Mar/)).toBeLessThan(tabBar.y);

  await button(page, /^Crew D, Mon 15 Mar/).evaluate((cell) => cell.scrollIntoView({ block: "start" }));
  await expect
    .poll(async () => (await boxOf(/^Crew A, Mon 15 Mar/)).y)
    .toBeLessThan((await boxOf("Mon 15 March")).y);
  expect((await boxOf("Mon 15 March")).y).toBeGreaterThan(60);

  const tablet = await openSchedule(app, owner, { viewport: SIZES.landscape });
  const eighth = await button(tablet, /^Crew H, Mon 15 Mar/).boundingBox();
  expect(eighth.y + eighth.height).toBeLessThanOrEqual(SIZES.landscape.height);
});
