import type { Job, Page, Report, Suggestions } from "@concrete/domain";
import { beforeAll, describe, expect, it } from "vitest";

import { addOrder, at, days, enterJob, readCsv } from "./support/job-book.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("01-10 08:00") });

async function found(owner: Person, q: string): Promise<string[]> {
  const { items } = await owner.get<Page<Job>>(`/jobs?${new URLSearchParams({ q })}`);
  return items.map((job) => job.ref);
}

describe("search", () => {
  let owner: Person;
  beforeAll(async () => {
    owner = await api.newOwner();
    for (const fields of [
      { jobType: "Footpath", client: "O’Brien Homes", address: "12 King St", suburb: "Ryde" },
      { jobType: "Driveway", client: "Otaki Council", address: "4 King St", suburb: "Newtown" },
      { jobType: "Slab", client: "Ward 9", clientRef: "PO–77", address: "5 Rue Éloïse", suburb: "Ryde" },
    ])
      await enterJob(owner, { status: "draft", ...fields });
  });

  it.each([
    ["footpath", ["J-0001"]],
    ["king ryde", ["J-0001"]],
    ["12 King St, Ryde", ["J-0001"]],
    ["12  King", ["J-0001"]],
    ["King St. - Newtown", ["J-0002"]],
    ["j1", ["J-0001"]],
    ["J-3 ryde", ["J-0003"]],
    ["o'brien", ["J-0001"]],
    ["obrien", ["J-0001"]],
    ["Ōtaki driveway", ["J-0002"]],
    ["eloise po-77", ["J-0003"]],
  ])("finds every word of “%s”", async (q, refs) => {
    expect(await found(owner, q)).toEqual(refs);
  });

  it.each(["king slab", "j4", "_", "\\"])("finds nothing for “%s”", async (q) => {
    expect(await found(owner, q)).toEqual([]);
  });

  it("follows an edit", async () => {
    const other = await api.newOwner();
    const job = await enterJob(other, { status: "draft" });
    await other.patch(`/jobs/${job.id}`, { jobType: "Kerb ramp" });
    expect([await found(other, "ramp"), await found(other, "footpath")]).toEqual([["J-0001"], []]);
  });
});

it.each([
  ["O'Brien Homes", "O’Brien Homes"],
  ["Otaki", "Ōtaki"],
])("takes %s and %s for one client and one supplier", async (first, latest) => {
  const owner = await api.newOwner();
  for (const name of [first, latest]) {
    const job = await enterJob(owner, { ...days("01-12"), client: name, quotedPrice: "100.00" });
    await addOrder(owner, job, { supplier: name, quantity: 1 });
  }
  expect(await owner.get<Suggestions>("/suggestions")).toEqual({ clients: [latest], suppliers: [latest] });
  for (const client of [first, latest]) {
    const query = new URLSearchParams({ from: "2027-01-01", to: "2027-01-31", client });
    expect((await owner.get<Report>(`/reports?${query}`)).totals.quotedValue).toBe("200.00");
    expect(await readCsv(owner, `/reports/jobs.csv?${query}`)).toHaveLength(2);
  }
});
