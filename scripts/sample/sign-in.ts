import type { Page } from "playwright-core";

import { PASSWORD } from "./client.js";

/** Through the app's own form. */
export async function signIn(page: Page, account: { email: string }): Promise<void> {
  await page.getByLabel("Email", { exact: true }).fill(account.email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("tab", { name: "Jobs" }).waitFor();
}
