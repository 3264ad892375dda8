/** Files as they are really saved, through the route. */
import { centsToMoney, dayFromNumber, endOfDay, HOUR_MS, instantAt, LIMITS } from "@concrete/domain";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import sharp from "sharp";
import { beforeAll, expect, it } from "vitest";
import { useTestApi } from "../support/test-api.js";
import { csvOf, importForm, workbookOf } from "./files.js";

const ZONE = "Australia/Sydney";
const api = useTestApi();
let owner;
beforeAll(async () => {
  owner = await api.newOwner();
});

const preview = (file, fields) =>
  owner.send("POST", "/jobs/import", importForm(file, { dryRun: true, ...fields }));

const HEADER = ["Work order", "Job type", "Client", "Location", "Cost", "Start"];
const rowsWith = (first, second) => [
  HEADER,
  ["00123", "Footpath", "Council", "12 Café St, rear", first, "25/03/2027"],
  ["00124", '4" kerb', "Council", "8 O’Brien Rd", second, ""],
];
const ROWS = rowsWith("1317.92", "950");
const JOBS = [
  {
    clientRef: "00123",
    address: "12 Café St, rear",
    quotedPrice: "1317.92",
    startAt: "2027-03-24T20:00:00.000Z",
  },
  { clientRef: "00124", jobType: '4" kerb', address: "8 O’Brien Rd", quotedPrice: "950.00", startAt: null },
];
const encoded = (encoding, options) => iconv.encode(csvOf(ROWS, options).toString(), encoding);

it.each([
  ["Windows text", () => encoded("windows-1252", { record_delimiter: "\r\n" })],
  ["UTF-16 with tabs", () => encoded("utf-16", { delimiter: "\t" })],
  ["a byte-order mark and old Mac line ends", () => csvOf(ROWS, { bom: true, record_delimiter: "\r" })],
  [
    "a title, semicolons and decimal commas",
    () => csvOf([["Orders, March"], [], ...rowsWith("1.317,92", "950,00")], { delimiter: ";" }),
  ],
  [
    "a line that names the separator",
    () => `sep=;\n${csvOf(rowsWith("1317,92", "950,0"), { delimiter: ";" })}`,
  ],
  ["prices with their currency", () => csvOf(rowsWith("$1,317.92 CAD", "CAD 950"))],
  [
    "a workbook with a cover sheet, formats and a calculated price",
    () =>
      workbookOf({
        Cover: [["Prices are ex GST"]],
        Orders: [
          HEADER,
          [
            { value: 123, format: "00000" },
            ...ROWS[1].slice(1, 4),
            { value: 1317.9151, format: "$#,##0" },
            new Date("2027-03-25"),
          ],
          [],
          [...ROWS[2].slice(0, 4), 950],
        ],
      }),
  ],
])("reads %s", async (_, save) => {
  const { body } = await preview(await save());
  expect(body).toMatchObject({ created: 2, totalValue: "2267.92", problems: [], firstJobs: JOBS });
});

it("numbers rows as a spreadsheet does", async () => {
  const file = 'Client,Type,Address,Notes\n\nA,B,1 High St,"two\nlines"\n,,,\n  \nA,B,,x\n';
  expect((await preview(file)).body.problems).toMatchObject([
    { row: 6, field: "address", column: "Address" },
  ]);
});

const tooMany = [HEADER, ...Array(LIMITS.importRows + 1).fill(ROWS[2])];
/** A workbook whose sheet is this row, over and over. */
async function repeating(row, bytes) {
  const sheet = `<worksheet><sheetData>${row.repeat(bytes / row.length)}</sheetData></worksheet>`;
  const parts = unzipSync(await workbookOf({ Orders: ROWS }));
  return zipSync({ ...parts, "xl/worksheets/sheet1.xml": Buffer.from(sheet) }, { level: 1 });
}
const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: "grey" } });

it.each([
  ["a picture", () => picture.jpeg().toBuffer(), 400, /a picture/],
  ["a PDF", () => "%PDF-1.7\n1 0 obj", 400, /a PDF/],
  ["an .xls", () => Buffer.concat([Buffer.from("d0cf11e0a1b11ae1", "hex")], 600), 400, /older .xls/],
  ["half a workbook", async () => (await workbookOf({ Orders: ROWS })).subarray(0, 900), 400, /damaged/],
  ["a zip of something else", () => zipSync({ "a.txt": new Uint8Array(9) }), 400, /not a spreadsheet/],
  ["an open quotation", () => 'Client,Address\nA,"1 High St\nB,2 High St', 400, /quotation mark/],
  ["an empty file", () => "", 400, /no jobs/],
  ["headings alone", () => csvOf([HEADER]), 400, /no jobs/],
  ["one row too many", () => csvOf(tooMany), 413, /10,000 rows/],
  ["a workbook of 500,000 rows", () => repeating("<row><c><v>12345</v></c></row>", 17e6), 413, /10,000 rows/],
  [
    "a workbook that unzips too large",
    () => repeating("<row/>", LIMITS.importUnzippedBytes),
    413,
    /100 MB unzipped/,
  ],
  ["one byte too many", () => Buffer.alloc(LIMITS.importBytes + 1, "a"), 413, /10 MB/],
])("refuses %s, and says why", async (_, save, statusCode, message) => {
  expect((await preview(await save())).body).toMatchObject({
    statusCode,
    message: expect.stringMatching(message),
  });
});

const text = (unit) =>
  fc
    .string({ unit: fc.constantFrom(...unit), minLength: 1, maxLength: 12 })
    .map((each) => each.trim())
    .filter(Boolean);
const LINE = [..."aZ09 ,;\"'=-<&éŌ漢😀"];
const anyJob = fc.record({
  clientRef: fc.stringMatching(/^0{0,3}[0-9]{1,6}$/),
  jobType: text(LINE),
  client: text(LINE),
  address: text(LINE).map((name) => `1 ${name}`),
  suburb: text(LINE),
  notes: text([...LINE, "\n"]),
  cents: fc.integer({ min: 0, max: LIMITS.priceCents }),
  first: fc.integer({ min: 11_000, max: 47_000 }),
  length: fc.integer({ min: 0, max: 400 }),
});

it("reads back random jobs from both formats", async () => {
  // A leading apostrophe before a formula's sign is the one thing that CSV cannot carry.
  const jobs = fc
    .sample(anyJob, { seed: 15, numRuns: 200 })
    .filter((job) => !Object.values(job).some((value) => /^('[=-]|=")/.test(value)));
  const header = ["Client ref", "Job type", "Client", "Address", "Suburb", "Notes", "Price", "Start", "End"];
  const rows = (price, date) => [
    header,
    ...jobs.map(({ cents, first, length, ...words }) => [
      ...Object.values(words),
      price(centsToMoney(cents)),
      ...[first, first + length].map((day) => date(dayFromNumber(day))),
    ]),
  ];
  const expected = jobs.map(({ cents, first, length, ...words }) => ({
    ...words,
    quotedPrice: centsToMoney(cents),
    startAt: instantAt(dayFromNumber(first), 7 * HOUR_MS, ZONE),
    endAt: endOfDay(dayFromNumber(first + length), ZONE),
  }));
  for (const file of [
    csvOf(rows(String, String), { escape_formulas: true }),
    await workbookOf({ Jobs: rows(Number, (day) => new Date(day)) }),
  ]) {
    const company = await api.newOwner();
    await company.post("/jobs/import", importForm(file));
    expect((await company.get("/jobs?limit=200")).items.reverse()).toMatchObject(expected);
  }
});
