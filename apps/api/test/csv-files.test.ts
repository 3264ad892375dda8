import { expect, it } from "vitest";

import { at, days, enterJob, slab } from "./support/job-book.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("03-15 08:00") });

const JOBS_FILE = "/reports/jobs.csv?from=2027-01-01&to=2027-01-31";
const JOBS_HEADER =
  "\uFEFFRef,Job type,Client,Client ref,Address,Suburb,Status,Report date,Start date,End date,Signed off by,Crew," +
  "Quoted value,Completed value,Poured m3,Booked m3,Spoil m3,Missing photos,Slab m2,Kerb m,Footing m,Defect photos,Review\r\n";

it("writes the jobs file byte for byte, with each amount only where the report counts it", async () => {
  const owner = await api.newOwner();
  const cam = await api.newCrew(owner);
  const concrete = { parts: [slab(3)], booked: [3.4] };
  await enterJob(owner, {
    ...days("01-20"),
    ...concrete,
    quotedPrice: "200.00",
    status: "in_progress",
    stages: ["pour"],
  });
  await enterJob(owner, { ...days("01-20"), quotedPrice: "9.00", status: "cancelled" });
  await enterJob(owner, {
    ...days("01-11", "01-15"),
    ...concrete,
    client: "Ōtaki",
    clientRef: "PO 7",
    address: '1 "King" St, rear',
    suburb: "Newtown",
    assigneeIds: [owner.id, cam.id],
    quotedPrice: "12345.50",
    signedAt: at("01-13 12:00"),
  });

  const { bytes, headers } = await owner.send("GET", JOBS_FILE);

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(headers.get("content-disposition")).toBe('attachment; filename="jobs-2027-01-01-to-2027-01-31.csv"');
  expect(bytes.toString()).toBe(
    JOBS_HEADER +
      'J-0003,Footpath,Ōtaki,PO 7,"1 ""King"" St, rear",Newtown,completed,2027-01-13,2027-01-11,2027-01-15,Olive Owner,Olive Owner; Cam Crew,12345.50,12345.50,3.000,3.400,0.000,,3.00,0.000,0.000,0,\r\n' +
      "J-0001,Footpath,Inner West Council,,1 King St,,in_progress,2027-01-20,2027-01-20,2027-01-20,,Olive Owner,200.00,,,,,before; boxing,,,,0,\r\n" +
      "J-0002,Footpath,Inner West Council,,1 King St,,cancelled,2027-01-20,2027-01-20,2027-01-20,,Olive Owner,,,,,,,,,,,\r\n",
  );
});

it("writes only the header for a range without jobs", async () => {
  const { bytes } = await (await api.newOwner()).send("GET", JOBS_FILE);
  expect(bytes.toString()).toBe(JOBS_HEADER);
});

it("defuses text that a spreadsheet would run, and quotes a line break", async () => {
  const owner = await api.newOwner({ name: "@owner" });
  await enterJob(owner, {
    ...days("01-12"),
    jobType: "=1+1",
    client: "+61",
    clientRef: "-2",
    address: "Lot 1\nKing St",
  });
  const { bytes } = await owner.send("GET", JOBS_FILE);
  expect(bytes.toString()).toContain(
    `J-0001,'=1+1,'+61,'-2,"Lot 1\nKing St",,scheduled,2027-01-12,2027-01-12,2027-01-12,,'@owner,`,
  );
});

it("writes the summary and the forecast with no totals row", async () => {
  const owner = await api.newOwner();
  await enterJob(owner, {
    ...days("03-01"),
    quotedPrice: "100.00",
    parts: [slab(3, 10)],
    signedAt: at("03-01 15:00"),
  });
  await enterJob(owner, { ...days("03-09"), quotedPrice: "200.00" });
  const lines = async (path: string): Promise<string[]> =>
    (await owner.send("GET", path)).bytes.toString().split("\r\n");

  expect(await lines("/reports/summary.csv?from=2027-03-01&to=2027-03-10")).toEqual([
    "\uFEFFFrom,To,Completed jobs,Quoted value,Completed value,Poured m3,Booked m3,Spoil m3,Fully photographed jobs,Slab m2,Kerb m,Footing m",
    "2027-03-01,2027-03-07,1,100.00,100.00,3.000,0.000,0.000,1,3.00,0.000,0.000",
    "2027-03-08,2027-03-10,0,200.00,0.00,0.000,0.000,0.000,0,0.00,0.000,0.000",
    "",
  ]);
  expect(await lines("/forecast.csv?from=2027-03-03")).toEqual([
    "\uFEFFWeek start,Jobs,Quoted value,Concrete m3,Unmeasured jobs,Free days",
    "2027-03-01,1,100.00,3.400,0,0",
    "2027-03-08,1,200.00,0.000,1,0",
    ...["03-15", "03-22", "03-29"].map((day) => `2027-${day},0,0.00,0.000,0,0`),
    "",
  ]);
});
