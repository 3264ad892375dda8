/** The rules for columns and rows, on cells that have already been read. */
import { describe, expect, it } from "vitest";
import { readJobs } from "../../src/modules/import/read-jobs.js";

const WHOLE_FILE = { client: "Council", jobType: "Footpath" };

function sheetOf(lines, name = "") {
  return { name, rows: lines.map((line, at) => ({ number: at + 1, cells: line.split("|") })) };
}
const read = (lines, choices = {}) =>
  readJobs([sheetOf(lines)], { ...WHOLE_FILE, ...choices }, "Australia/Sydney");
const jobsIn = async (...given) => (await read(...given)).jobs.map(({ job }) => job);
const usesIn = async (...given) =>
  Object.fromEntries(
    (await read(...given)).columns.map(({ heading, field, inNotes }) => [heading, field ?? inNotes]),
  );

describe("columns", () => {
  it("guesses the usual headings, and prefers the closest", async () => {
    const headings =
      "No|Ref|WORK ORDER #|Works_Type|Site Address|Locality|Cost (inc GST)|Cost ex. GST|Start Date|Finish|Comments";
    expect(await usesIn([headings, "1|a|b|c|d|e|11|10|||f"])).toEqual({
      No: true,
      Ref: true,
      "WORK ORDER #": "clientRef",
      Works_Type: "jobType",
      "Site Address": "address",
      Locality: "suburb",
      "Cost (inc GST)": false,
      "Cost ex. GST": "quotedPrice",
      "Start Date": "startAt",
      Finish: "endAt",
      Comments: "notes",
    });
  });

  it("keeps other columns in the notes, but for money", async () => {
    const lines = [
      "Address|Notes|Ward|Total area m2|Cost centre|Unit rate|Extra|Variation|End|Ward",
      "1 High St|Ring first|3|12.50|4410|95|$40|120.00|4 Mar 2027|North",
    ];
    expect((await jobsIn(lines))[0].notes).toBe(
      "Ring first\nWard: 3\nTotal area m2: 12.50\nCost centre: 4410\nEnd: 4 Mar 2027\nWard (Column J): North",
    );
    const inNotes = {
      "Total area m2": false,
      "Cost centre": false,
      End: false,
      "Ward (Column J)": false,
      Extra: true,
    };
    expect((await jobsIn(lines, { inNotes }))[0].notes).toBe("Ring first\nWard: 3\nExtra: $40");
  });

  it("takes the owner's corrections, and keeps a displaced price out of the notes", async () => {
    const lines = ["Where|Location|Cost|Agreed", "1 High St|North side|100|90"];
    expect(await jobsIn(lines, { columns: { address: "where", quotedPrice: "Agreed" } })).toMatchObject([
      { address: "1 High St", quotedPrice: "90.00", notes: "Location: North side" },
    ]);
    await expect(read(lines, { columns: { address: "Street" } })).rejects.toThrow(
      /no column headed "Street"/,
    );
  });

  it("asks once for what no column gives, and fills only the rows without it", async () => {
    const { questions, problems } = await read(["Address", "1 High St", "2 High St"], {
      client: "",
      jobType: "",
    });
    expect(questions).toEqual(["client", "jobType"]);
    expect(problems).toMatchObject([
      { row: 2, field: "client" },
      { row: 2, field: "jobType" },
    ]);
    const jobs = await jobsIn(["Address|Client", "1 High St|", "2 High St|Builder"]);
    expect(jobs.map(({ client }) => client)).toEqual(["Council", "Builder"]);
  });
});

describe("rows", () => {
  it("skips titles, units, repeated headers and totals, and lists them", async () => {
    const { jobs, ignoredRows, problems } = await read([
      "Footpath programme",
      "Client|Council",
      "Order|Client|Address|Cost",
      "|||$",
      "1|Total Concrete|1 High St|100",
      "Ward 3 total|||100",
      "Order|Client|Address|Cost",
      "2||Total service station, High St|50",
      "|||150",
      "||Total (ex GST)|150",
      "-----|-----|-----|-----",
    ]);
    expect(problems).toEqual([]);
    expect(jobs.map(({ place }) => place.row)).toEqual([5, 8]);
    expect(ignoredRows.map(({ row }) => row)).toEqual([1, 2, 4, 6, 7, 9, 10, 11]);
  });

  it("names each problem by row and column", async () => {
    const { problems, badRows } = await read([
      "Order|Address|Cost|Start|End",
      "1||TBC||",
      "1.23457E+11|#REF!|-5||",
      "3|1 High St|1|5 Mar 2027|4 Mar 2027",
      "4|1 High St|1|soon|4 Mar 2027",
      "5|1 High St|1|317.92||",
      "6|Total replacement||1 Jan 1999|",
    ]);
    expect(problems.map(({ row, column }) => `${row} ${column}`)).toEqual([
      ...[
        "2 Cost",
        "2 Address",
        "3 Order",
        "3 Address",
        "3 Cost",
        "4 End",
        "5 Start",
        "6 undefined",
        "7 Start",
      ],
    ]);
    expect(badRows).toBe(6);
  });

  it("takes every sheet with the same headings, unless told which", async () => {
    const sheets = [
      sheetOf(["Read me", "Prices are ex GST"], "Cover"),
      sheetOf(["Address|Cost", "1 High St|1"], "March"),
      sheetOf(["COST|Address|Ward", "2|2 High St|3"], "April"),
    ];
    const from = (choices) => readJobs(sheets, { ...WHOLE_FILE, ...choices }, "UTC");
    expect((await from({})).jobs).toMatchObject([
      { place: { sheet: "March", row: 2 }, job: { address: "1 High St", quotedPrice: "1.00" } },
      {
        place: { sheet: "April", row: 2 },
        job: { address: "2 High St", quotedPrice: "2.00", notes: "Ward: 3" },
      },
    ]);
    expect((await from({})).sheets.map(({ used }) => used)).toEqual([false, true, true]);
    expect((await from({ sheets: ["April"] })).jobs).toHaveLength(1);
  });
});

describe("values", () => {
  const pricesIn = (...prices) => read(["Address|Cost", ...prices.map((price) => `1 High St|${price}`)]);

  it("lets the file's other prices settle 1.200, and otherwise asks", async () => {
    const prices = await pricesIn("1.200", "1.317,92 €", "$ -", "1.5E+03");
    expect(prices.jobs.map(({ job }) => job.quotedPrice)).toEqual(["1200.00", "1317.92", "0.00", "1500.00"]);
    expect((await pricesIn("1.200", "5")).problems).toMatchObject([
      { row: 2, message: expect.stringMatching(/1.2 or 1200/) },
    ]);
  });

  it("rounds a price that a program left unrounded, but not one that may be mistyped", async () => {
    const { jobs, problems } = await pricesIn(
      "1317.9199999999998",
      "$1,317.9200000000001",
      "33,333333333",
      "10.005",
    );
    expect(jobs.map(({ job }) => job.quotedPrice)).toEqual(["1317.92", "1317.92", "33.33"]);
    expect(problems).toMatchObject([{ row: 5, field: "quotedPrice" }]);
  });

  it.each([
    ["4 Mar 2027|", "2027-03-03T20:00", "2027-03-04T13:00"],
    ["3 Apr 2027|5 Apr 2027", "2027-04-02T20:00", "2027-04-05T14:00"],
    ["2027-03-04 00:00:00|2027-03-05 00:00:00", "2027-03-03T20:00", "2027-03-05T13:00"],
    ["2027-03-04 20:00|2027-03-05 00:00", "2027-03-04T09:00", "2027-03-04T13:00"],
    ["2027-03-04T07:00+08:00|", "2027-03-03T23:00", "2027-03-04T13:00"],
  ])("gives %j its times in the company's zone", async (cells, start, end) => {
    expect(await jobsIn(["Address|Start|End", `1 High St|${cells}`])).toMatchObject([
      { startAt: `${start}:00.000Z`, endAt: `${end}:00.000Z` },
    ]);
  });

  it("asks which way round the dates are, unless a date in the file says", async () => {
    const lines = (raised) => ["Address|Start|Raised", `1 High St|03/04/2027 12:00|${raised}`];
    const dayIn = async (...given) => (await jobsIn(...given))[0].startAt.slice(0, 10);
    expect(await read(lines("01/02/2027"))).toMatchObject({ questions: ["dateOrder"], jobs: [] });
    expect(await dayIn(lines("01/02/2027"), { dateOrder: "mdy" })).toBe("2027-03-04");
    expect(await dayIn(lines("25/02/2027"))).toBe("2027-04-03");
    expect(await dayIn(lines("2/25/27"))).toBe("2027-03-04");
  });
});
