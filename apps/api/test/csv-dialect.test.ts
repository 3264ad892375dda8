import { buffer } from "node:stream/consumers";
import { stringify } from "csv-stringify/sync";
import fc from "fast-check";
import { expect, it } from "vitest";

import { csvDownload } from "../src/common/csv-download.js";
import { tableOf } from "../src/common/table-cells.js";

type Row = [string | number | null, string | number | null];

const awkwardText = fc.string({ unit: fc.constantFrom(...`a1Ō ,;"'\r\n\t=+-@|＝＋－＠`), maxLength: 5 });
const cell = fc.oneof(awkwardText, fc.integer(), fc.constant(null));

it("quotes and defuses any text exactly as csv-stringify does", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.array(fc.tuple(cell, cell))), async (pages) => {
      const table = tableOf<Row>({ A: ([a]) => a, B: ([, b]) => b }, pages);
      const file = await csvDownload("any", { from: "2027-01-01", to: "2027-01-31" }, table);
      expect(String(await buffer(file.getStream()))).toBe(
        stringify([["A", "B"], ...pages.flat()], {
          bom: true,
          record_delimiter: "\r\n",
          quote_record_delimiter: true,
          escape_formulas: true,
        }),
      );
    }),
  ));
