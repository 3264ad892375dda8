import { expect, test } from "vitest";

import { realApp, sees, seriousViolations } from "./support/browser.js";

const app = realApp();
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

const ORDERS = `Footpath programme
Work order,Item,Where,Cost,Rate,Start
007,Footpath,1 High St,"$1,317.92",95,03/04/2027
008,Kerb ramp,2 High St,TBC,80,
009,Driveway,3 High St,950,70,
Total,,,2267.92,,
`;

test("an owner corrects a list, imports it once though the reply is lost, and undoes it", async () => {
  const owner = await app.newCompany();
  const page = await app.open(owner);
  await button(page, "Import a spreadsheet").click();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose a file").click(),
  ]);
  await chooser.setFiles({ name: "orders.csv", mimeType: "text/csv", buffer: Buffer.from(ORDERS) });

  await page.getByLabel("Client for every row", { exact: true }).fill("Northside Council");
  await button(page, /^What day is 03\/04\/2027/).click();
  await button(page, "Day first: Sat 3 Apr 2027").click();
  await button(page, /^Where → Added to notes/).click();
  await button(page, "Address").click();
  await sees(page, "2 drafts worth $2,267.92");
  await sees(page, /^Row 4, Cost: "TBC"/);
  await sees(page, "Rate → Left out");
  expect(await seriousViolations(page)).toEqual([]);

  await page.getByRole("checkbox", { name: "Leave out 1 row with a problem" }).click();
  await page.route("**/jobs/import", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Import 2 jobs").click();
  await sees(page, "Not confirmed");
  await button(page, "Import 2 jobs").click();
  await sees(page, "Imported 2 drafts worth $2,267.92");
  expect((await owner.get("/jobs")).items).toMatchObject([
    { clientRef: "009", address: "3 High St" },
    { clientRef: "007", client: "Northside Council", startAt: "2027-04-02T20:00:00.000Z", notes: "" },
  ]);

  await button(page, /^Undo the import/).click();
  await button(page, "Remove drafts").click();
  await sees(page, "Removed 2 drafts.");
  await button(page, "Done").click();
  await sees(page, "No jobs yet");
});
