import { DAY_MS, type Invite } from "@concrete/domain";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { Account, openTab, PASSWORD, realApp, sees, seriousViolations, SIZES } from "./support/browser.js";
import { fill, press } from "./support/forms.js";

const app = realApp();

async function join(code: string, email: string): Promise<Page> {
  const page = await app.open();
  await press(page, "Join with a code");
  await fill(page, { "Invite code": code, "Your name": "Crew A", Email: email, Password: PASSWORD });
  await press(page, "Join company");
  return page;
}

test("check 1: a new company's manager sees 'No jobs yet' with a create button", async () => {
  const page = await app.open();
  await press(page, "Create a company");
  await press(page, "Create company");
  await sees(page, "A company name is needed.");
  expect(await seriousViolations(page)).toEqual([]);

  await fill(page, {
    "Company name": "Ōtaki Kerbs",
    "Your name": "Owner",
    Email: " Owner@Example.com ",
    Password: PASSWORD,
  });
  await press(page, "Time zone: Australia/Sydney");
  await fill(page, { Search: "auck" });
  await press(page, "Pacific/Auckland");
  await press(page, "Create company");

  await sees(page, "No jobs yet");
  const owner = await Account.signIn(app.url, "owner@example.com");
  expect(await owner.get("/company")).toMatchObject({ name: "Ōtaki Kerbs", timeZone: "Pacific/Auckland" });
  await press(page, /^Create a job/);
  await page.getByRole("heading", { name: "New job" }).waitFor();
});

test("a code made under Team lets one person join as crew", async () => {
  const owner = await app.open(await app.newCompany());
  await openTab(owner, "More");
  await press(owner, /^Team/);
  await press(owner, "Create invite code");
  const code = await owner
    .getByText(/^[2-9A-Z]{4}-[2-9A-Z]{4}$/)
    .first()
    .innerText();
  expect(await seriousViolations(owner)).toEqual([]);

  const crew = await join(code.toLowerCase(), "joiner@example.com");
  await sees(crew, "Nothing assigned");
  expect(await crew.getByRole("tab").allInnerTexts()).toEqual(["Jobs", "Calculator", "Alerts", "Settings"]);
  await press(owner, "Refresh");
  await sees(owner, "Crew · joiner@example.com");
});

test("a deactivated member is signed out at their next request, and the last manager stays", async () => {
  const manager = await app.newCompany();
  const crew = await app.open(await manager.hire("Crew B"));
  const owner = await app.open(manager, { viewport: SIZES.landscape });
  await openTab(owner, "Team");
  await press(owner, /^Crew B/);
  await press(owner, /^Deactivate/);
  await press(owner, "Deactivate");
  await sees(owner, "Deactivated (1)");

  await sees(crew, "You were signed out");
  expect(await crew.getByRole("tab").count()).toBe(0);

  await press(owner, /^Owner \(you\)/);
  await press(owner, /^Make crew/);
  await press(owner, "Make crew");
  expect(await owner.getByRole("dialog").getByRole("alert").innerText()).toMatch(/manager/);
});

test("Reports follows the photo stages and the time zone chosen in Settings", async () => {
  const manager = await app.newCompany();
  // 1 March in Sydney, and still February in Perth.
  const startAt = "2027-02-28T13:30:00Z";
  await manager.addJob({
    status: "completed",
    startAt,
    signedAt: startAt,
    assigneeIds: [manager.id],
    quotedPrice: "4321.00",
  });
  const page = await app.open(manager, { viewport: SIZES.landscape });
  await openTab(page, "Reports");
  await sees(page, "0 of 1");

  await openTab(page, "Settings");
  expect(await seriousViolations(page)).toEqual([]);
  for (const name of ["Boxing", "Pour"]) {
    await page.getByRole("checkbox", { name }).click();
    await page.getByRole("checkbox", { name, checked: false }).waitFor();
  }
  await openTab(page, "Reports");
  await sees(page, "100%");

  await openTab(page, "Settings");
  await press(page, /^Time zone/);
  await press(page, "Australia/Perth");
  await page.getByRole("button", { name: /^Time zone.*Perth/ }).waitFor();
  await openTab(page, "Reports");
  await sees(page, "February: $4,321");
});

test("a changed password is the one that signs in, and a wrong current one loses nothing", async () => {
  const manager = await app.newCompany();
  const page = await app.open(manager, { viewport: SIZES.portrait });
  await openTab(page, "Settings");
  await press(page, "Change password");
  await fill(page, { "Current password": "a wrong guess", "New password": "broom finish" });
  await press(page, "Save");
  await page.getByRole("dialog").getByRole("alert").waitFor();
  await fill(page, { "Current password": PASSWORD });
  await press(page, "Save");
  await sees(page, "Password saved.");

  await press(page, "Sign out");
  await fill(page, { Email: manager.email, Password: "broom finish" });
  await press(page, "Sign in");
  await sees(page, "No jobs yet");
});

test("leaving a form with typed text asks first", async () => {
  const page = await app.open(await app.newCompany());
  await press(page, "New job");
  await fill(page, { "Site address": "1 Ray Road" });
  await press(page, "Back");
  await press(page, "Keep editing");
  expect(await page.getByRole("textbox", { name: "Site address" }).inputValue()).toBe("1 Ray Road");
  await press(page, "Back");
  await press(page, "Discard");
  await sees(page, "No jobs yet");
});

test("a date can be typed key by key, and a half-typed one is pointed out", async () => {
  const page = await app.open(await app.newCompany());
  await press(page, "New job");
  const start = page.getByLabel("Start", { exact: true });
  await start.pressSequentially("04042027");
  await start.blur();
  await sees(page, "Finish the date and time");
  await press(page, "Save draft");
  await expect.poll(() => start.getAttribute("aria-invalid")).toBe("true");

  await start.fill("2026-04-04T07:00");
  await start.pressSequentially("05052027");
  expect(await start.inputValue()).toBe("2027-05-05T07:00");
});

test("a half-typed date blocks the save until it is finished or cleared", async () => {
  const owner = await app.newCompany();
  const job = await owner.addJob({ startAt: "2027-04-04T07:00:00+10:00" });
  const page = await app.open(owner);
  await press(page, new RegExp(`^${job.ref}`));
  await press(page, "Edit job");
  const start = page.getByLabel("Start", { exact: true });
  await start.press("Backspace");
  await press(page, "Save draft");
  await sees(page, "Finish the date and time, or clear it.");
  expect(await start.getAttribute("aria-invalid")).toBe("true");
  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject({ startAt: job.startAt });

  await start.focus();
  for (let part = 0; part < 5; part += 1) {
    await page.keyboard.press("ArrowRight");
    await page.keyboard.press("Backspace");
  }
  await press(page, "Save draft");
  await expect.poll(() => owner.get(`/jobs/${job.id}`)).toMatchObject({ startAt: null });
});

test("check 11: an invite code older than 7 days is reported as expired", async () => {
  const { code } = await (await app.newCompany()).post<Invite>("/invites");
  app.advance(7 * DAY_MS + 60_000);
  const page = await join(code, "late@example.com");
  await sees(page, "This code has expired");
  expect(await page.getByRole("textbox", { name: "Email" }).inputValue()).toBe("late@example.com");
});
