import { jobs } from "@concrete/database";
import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { days, enterJob, slab } from "../support/job-book.js";
import { useTestApi } from "../support/test-api.js";
import { csvOf, importForm } from "./files.js";

const api = useTestApi();

const HEADER = ["Order", "Type", "Client", "Address", "Cost"];
const order = (ref, address, cost = "100") => [ref, "Footpath", "Ōtaki Council", address, cost];
const formOf = (rows, fields) => importForm(csvOf([HEADER, ...rows]), fields);
const bring = (owner, rows, fields, headers) => owner.post("/jobs/import", formOf(rows, fields), headers);
const listed = async (owner, query = "") => (await owner.get(`/jobs${query}`)).items.reverse();

it("stores a row just as the editor's job is stored", async () => {
  const [typist, importer] = [await api.newOwner(), await api.newOwner()];
  const typed = { jobType: "Footpath", client: "Ōtaki Council", clientRef: "007", address: "1 High St" };
  await typist.post("/jobs", { ...typed, quotedPrice: "12.50", startAt: "2027-03-04T07:00:00+11:00" });
  const file = csvOf([
    [...HEADER, "Start"],
    [...order("007", "1 High St", "12.5"), "4 Mar 2027"],
  ]);
  await importer.post("/jobs/import", importForm(file));
  const stored = async ({ company }) => {
    const [row] = await api.db.select().from(jobs).where(eq(jobs.companyId, company.id));
    return { ...row, id: null, companyId: null, createdBy: null, importId: null };
  };
  expect(await stored(importer)).toEqual(await stored(typist));
  expect((await importer.post("/jobs", typed)).ref).toBe("J-0002");
});

it("is all or nothing, unless the rows with problems are left out", async () => {
  const owner = await api.newOwner();
  const rows = [order("1", "1 High St"), order("2", "2 High St", "TBC")];
  const problems = [{ row: 3, field: "quotedPrice", column: "Cost" }];
  expect((await owner.send("POST", "/jobs/import", formOf(rows))).body).toMatchObject({
    statusCode: 400,
    problems,
  });
  const outcome = { created: 1, skipped: 1, totalValue: "100.00", problems };
  expect(await bring(owner, rows, { skipBadRows: true, dryRun: true })).toMatchObject(outcome);
  expect(await listed(owner)).toEqual([]);
  expect(await bring(owner, rows, { skipBadRows: true })).toMatchObject(outcome);
  expect(await listed(owner)).toMatchObject([{ ref: "J-0001", status: "draft" }]);
});

it("does not take leaving rows out for an answer about dates", async () => {
  const owner = await api.newOwner();
  const file = csvOf([
    [...HEADER, "Start"],
    order("1", "1 High St"),
    [...order("2", "2 High St"), "03/04/2027"],
  ]);
  const { body } = await owner.send("POST", "/jobs/import", importForm(file, { skipBadRows: true }));
  expect(body).toMatchObject({ statusCode: 400, problems: [{ row: 3, field: "startAt" }] });
  expect(body.message).toContain("Sat 3 Apr 2027 or Thu 4 Mar 2027");
});

it("adds only what is new, counting rows that are alike", async () => {
  const owner = await api.newOwner();
  const twin = order("", "2 High St");
  const rows = [order("A1", "1 High St"), twin, twin, order("B2", "3 High St")];
  expect(await bring(owner, rows)).toMatchObject({ created: 4, skipped: 0 });
  expect(await bring(owner, rows)).toMatchObject({
    created: 0,
    skipped: 4,
    totalValue: "0.00",
    importId: null,
  });

  const repriced = ["a1", "Kerb", "OTAKI  council", "1 High Street", "999"];
  const longer = [
    repriced,
    twin,
    twin,
    twin,
    order("B2", "4 High St"),
    order("B2", "3 High St"),
    order("", "3 High St"),
  ];
  expect(await bring(owner, longer)).toMatchObject({ created: 3, skipped: 4 });
  const added = (await listed(owner)).slice(4).map(({ clientRef, address }) => `${clientRef} ${address}`);
  expect(added).toEqual([" 2 High St", "B2 4 High St", " 3 High St"]);
});

it("makes one set of drafts when a reply is lost, or two people import at once", async () => {
  const owner = await api.newOwner();
  const key = { "idempotency-key": "once" };
  const first = await bring(owner, [order("", "1 High St")], {}, key);
  expect(await bring(owner, [order("", "1 High St")], {}, key)).toEqual(first);
  expect((await owner.send("POST", "/jobs/import", formOf([order("", "9 High St")]), key)).status).toBe(409);
  const both = await Promise.all([1, 2].map(() => bring(owner, [order("", "2 High St")])));
  expect(both.map(({ created }) => created).sort()).toEqual([0, 1]);
  expect(await listed(owner)).toHaveLength(2);
});

it("undoes only that import's untouched drafts", async () => {
  const owner = await api.newOwner();
  await bring(owner, [order("0", "Earlier")]);
  const { importId } = await bring(
    owner,
    ["Edited", "Measured", "Cancelled", "Untouched"].map((name) => order("", name)),
  );
  const [, edited, measured, cancelled] = await listed(owner);
  await owner.patch(`/jobs/${edited.id}`, { notes: "Ring first" });
  await owner.post(`/jobs/${measured.id}/measurements`, { label: "Path", ...slab(3) });
  await owner.post(`/jobs/${cancelled.id}/cancel`);
  expect((await owner.get("/jobs/imports")).items).toMatchObject([
    { id: importId, client: "Ōtaki Council", draftCount: 1, importedAt: api.clock.now().toISOString() },
    { draftCount: 1 },
  ]);
  expect(await owner.post(`/jobs/imports/${importId}/undo`)).toEqual({ removed: 1, kept: 3 });
  expect((await listed(owner)).map(({ address }) => address)).toEqual([
    "Earlier",
    "Edited",
    "Measured",
    "Cancelled",
  ]);
  expect((await owner.get("/jobs/imports")).items).toHaveLength(1);
});

it("imports the jobs file of Reports, and keeps its money from the crew", async () => {
  const [owner, other] = [await api.newOwner(), await api.newOwner()];
  const details = { clientRef: "007", address: "-rear of 1 High St", suburb: "Ryde", quotedPrice: "4321.50" };
  await enterJob(owner, { ...details, ...days("01-04", "01-05"), status: "completed", parts: [slab(3)] });
  const { bytes } = await owner.send("GET", "/reports/jobs.csv?from=2027-01-01&to=2027-01-31");
  expect(await owner.post("/jobs/import", importForm(bytes))).toMatchObject({ created: 0, skipped: 1 });
  await other.post("/jobs/import", importForm(bytes));
  const [copy] = await listed(other);
  expect(copy).toMatchObject({
    ...details,
    startAt: "2027-01-03T20:00:00.000Z",
    endAt: "2027-01-05T13:00:00.000Z",
  });
  expect(copy.notes).toMatch(/Ref: J-0001\nStatus: completed.*Poured m3: 3.000/s);
  expect(copy.notes).not.toContain("4321");
});
