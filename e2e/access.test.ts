import type { Invite, ResetCode } from "@concrete/domain";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { Account, openTab, PASSWORD, realApp, sees, seriousViolations, SIZES } from "./support/browser.js";
import { fill, press } from "./support/forms.js";

const app = realApp();
const TABLET = { viewport: SIZES.landscape };
const NEW_PASSWORD = "broom finish";

function shownCode(page: Page): Promise<string> {
  return page
    .getByRole("dialog")
    .getByText(/^[2-9A-Z]{4}(-[2-9A-Z]{4})+$/)
    .innerText();
}

async function resetPassword(page: Page, email: string, code: string): Promise<void> {
  await press(page, "Forgot password?");
  await fill(page, { "Reset or recovery code": code, Email: email, "New password": NEW_PASSWORD });
  await press(page, "Set password");
}

/** The server gets the next call to this path, and its reply never arrives. */
async function loseNextReply(page: Page, path: string): Promise<void> {
  await page.route(
    app.url + path,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test("a reset code from Team signs the member out, and lets them choose a new password", async () => {
  const manager = await app.newCompany();
  const member = await manager.hire("Crew A");
  const [crew, owner] = [await app.open(member), await app.open(manager, TABLET)];
  await openTab(owner, "Team");
  await press(owner, /^Crew A/);
  await press(owner, /^Issue reset code/);
  await press(owner, "Issue code");
  const code = await shownCode(owner);
  expect(await seriousViolations(owner)).toEqual([]);

  await sees(crew, "You were signed out");
  await resetPassword(crew, member.email, code);
  await sees(crew, "Nothing assigned");
});

test("a manager gets back in with their own recovery code, and is told to make another", async () => {
  const manager = await app.newCompany();
  const page = await app.open(manager, TABLET);
  await openTab(page, "Settings");
  await press(page, /^Recovery code.*None yet/);
  await fill(page, { "Your password": PASSWORD });
  await press(page, "Make code");
  const code = await shownCode(page);
  await press(page, "Close");
  await press(page, "Sign out");
  await resetPassword(page, manager.email, code);
  await sees(page, "Make a new one in Settings");
});

test("Team lists an unused invite, and withdraws it", async () => {
  const manager = await app.newCompany();
  await manager.post("/invites");
  const page = await app.open(manager, TABLET);
  await openTab(page, "Team");
  await sees(page, "Made by Owner");
  await press(page, /^Withdraw /);
  await press(page, "Withdraw");
  await sees(page, "is withdrawn");
  expect(await manager.get("/invites")).toEqual({ items: [] });
});

test("deactivating one of two namesakes names their jobs, marks them, and stops offering them tasks", async () => {
  const manager = await app.newCompany();
  const assigneeIds = [(await manager.hire("Crew A")).id, (await manager.hire("Crew A")).id];
  const job = await manager.addJob({
    status: "scheduled",
    startAt: "2027-03-18T07:00:00+11:00",
    assigneeIds,
  });
  const page = await app.open(manager, TABLET);
  await sees(page, job.ref);
  await openTab(page, "Team");
  await press(page, /^Crew A \(1\)/);
  await press(page, /^Deactivate/);
  await sees(page, new RegExp(`1 unfinished job.*\\s${job.ref}`));
  await press(page, "Deactivate");
  await sees(page, "Deactivated (1)");

  await openTab(page, "Jobs");
  await press(page, new RegExp(`^${job.ref}`));
  await sees(page, "Crew A (1) (deactivated), Crew A (2)");
  await press(page, "Add task");
  await press(page, "Assignee: Crew A (2)");
  expect(await page.getByRole("dialog").innerText()).not.toContain("Crew A (1)");
});

test("after a lost reply, trying again gets in: creating a company, joining and resetting", async () => {
  const enterTwice = async (path: string, link: string, submit: string, fields: Record<string, string>) => {
    const page = await app.open();
    await loseNextReply(page, path);
    await press(page, link);
    await fill(page, fields);
    await press(page, submit);
    await page.getByRole("alert").waitFor();
    await press(page, submit);
    await page.getByRole("tab", { name: "Jobs" }).waitFor();
    await page.close();
  };
  const account = (Email: string) => ({ "Your name": "Owner", Email, Password: PASSWORD });
  await enterTwice("/auth/register", "Create a company", "Create company", {
    "Company name": "Level Concrete",
    ...account("first@example.com"),
  });
  const manager = await Account.signIn(app.url, "first@example.com");
  await enterTwice("/invites/redeem", "Join with a code", "Join company", {
    "Invite code": (await manager.post<Invite>("/invites")).code,
    ...account("second@example.com"),
  });
  const { id } = await Account.signIn(app.url, "second@example.com");
  await enterTwice("/auth/reset", "Forgot password?", "Set password", {
    "Reset or recovery code": (await manager.post<ResetCode>(`/team/${id}/reset-code`)).code,
    Email: "second@example.com",
    "New password": NEW_PASSWORD,
  });
});

test("a password change whose reply was lost is saved at the second try", async () => {
  const page = await app.open(await app.newCompany(), TABLET);
  await loseNextReply(page, "/me/password");
  await openTab(page, "Settings");
  await press(page, "Change password");
  await fill(page, { "Current password": PASSWORD, "New password": NEW_PASSWORD });
  await press(page, "Save");
  await sees(page, "may or may not have gone through");
  await press(page, "Save");
  await sees(page, "Password saved.");
});

test("a sign-out that the server missed ends the token after a restart", async () => {
  const page = await app.open(await app.newCompany(), TABLET);
  await page.route("**/auth/logout", (route) => route.abort());
  await openTab(page, "Settings");
  const [missed] = await Promise.all([
    page.waitForEvent("requestfailed", (call) => call.url().endsWith("/logout")),
    press(page, "Sign out"),
  ]);
  const headers = { authorization: missed.headers().authorization ?? "" };
  const status = async (): Promise<number> => (await fetch(`${app.url}/me`, { headers })).status;
  expect(await status()).toBe(200);

  await page.goto("about:blank");
  await page.unrouteAll();
  await page.goto(`${app.url}/app/`);
  await expect.poll(status).toBe(401);
});

test("unticking a photo stage keeps another manager's change that this device has not seen", async () => {
  const manager = await app.newCompany();
  const page = await app.open(manager, TABLET);
  await openTab(page, "Settings");
  await page.route(`${app.url}/company`, (route) =>
    route.request().method() === "GET" ? route.abort() : route.continue(),
  );
  await manager.patch("/company", { qaStages: ["before", "pour", "finish"] });
  await page.getByRole("checkbox", { name: "Pour" }).click();
  await page.getByRole("checkbox", { name: "Pour", checked: false }).waitFor();
  expect(await manager.get("/company")).toMatchObject({ qaStages: ["before", "finish"] });
});
