import { type Job, jobRef, jobSearchText, nameKey, type Page, type Suggestions } from "@concrete/domain";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { copyJob } from "../support/copy-job.js";
import { days, enterJob } from "../support/job-book.js";
import { useTestApi } from "../support/test-api.js";

const api = useTestApi();

/** Jobs J-9001 to J-12000 take the clients in turn. */
async function ownerWithClients(count: number) {
  const owner = await api.newOwner();
  const job = await enterJob(owner, { ...days("01-12"), client: "Ward 0" });
  const copies = Array.from({ length: 3000 }, (_, n) => {
    const client = `Ward ${n % count}`;
    const [number, address] = [9001 + n, `${n} Ōtaki Road`];
    const searchText = jobSearchText(jobRef(number), { ...job, client, address });
    return { number, client, clientKey: nameKey(client), address, searchText };
  });
  await copyJob(api.db, job.id, copies);
  await api.db.execute(sql`vacuum analyze jobs`);
  return owner;
}

it.each([12, 500, 600])("suggests the latest 500 of %i clients", async (count) => {
  const owner = await ownerWithClients(count);
  const latestFirst = Array.from({ length: count }, (_, n) => `Ward ${count - 1 - n}`);
  expect((await owner.get<Suggestions>("/suggestions")).clients).toEqual(latestFirst.slice(0, 500));
});

it("finds one job among thousands, by a ref of any length or by part of its address", async () => {
  const owner = await ownerWithClients(12);
  const found = { "J-0001": "J-0001", "j-9999": "J-9999", "11234": "J-11234", "2998 ōTAKI r": "J-11999" };
  for (const [q, ref] of Object.entries(found)) {
    const { items } = await owner.get<Page<Job>>(`/jobs?${new URLSearchParams({ q })}`);
    expect(items.map((job) => job.ref)).toEqual([ref]);
  }
});

it("still suggests a supplier after thousands of jobs with no order", async () => {
  const owner = await ownerWithClients(12);
  const { items } = await owner.get<Page<Job>>("/jobs?q=J-0001");
  const order = { supplier: "Boral", material: "N32", quantity: 2, unit: "m3" };
  await owner.post(`/jobs/${items[0]?.id}/materials`, { ...order, deliveryAt: "2027-01-12T00:00:00Z" });
  expect((await owner.get<Suggestions>("/suggestions")).suppliers).toEqual(["Boral"]);
});
