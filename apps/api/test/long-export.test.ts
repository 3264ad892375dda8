import { jobRef } from "@concrete/domain";
import { afterEach, beforeAll, expect, it, vi } from "vitest";

import { jobPages, readJobLines } from "../src/modules/reports/job-lines.js";
import { copyJob } from "./support/copy-job.js";
import { at, days, enterJob, readCsv } from "./support/job-book.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("03-15 08:00") });

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
const JOBS_FILE = `/reports/jobs.csv?${new URLSearchParams(JANUARY)}`;
/** More than one scan and many pages, and past J-9999, where refs stop sorting as text. */
const COPIES = Array.from({ length: 4500 }, (_, index) => 9500 + index);
const LATER = [1, ...COPIES.filter((number) => number % 2 === 0)];
const IN_ORDER = [...COPIES.filter((number) => number % 2 === 1), ...LATER];

let owner: Person;
let firstId: string;

beforeAll(async () => {
  owner = await api.newOwner();
  firstId = (await enterJob(owner, days("01-12"))).id;
  await copyJob(
    api.db,
    firstId,
    COPIES.map((number) => ({ number, reportDay: number % 2 ? "2027-01-05" : "2027-01-12" })),
  );
});

afterEach(() => vi.restoreAllMocks());

it("writes every job once, by report day and then by ref", async () => {
  expect((await readCsv(owner, JOBS_FILE)).map((row) => row.Ref)).toEqual(IN_ORDER.map(jobRef));
});

it.each([
  ["zstd, br, gzip", "br"],
  ["gzip, deflate, br", "br"],
  ["gzip, deflate", "gzip"],
])("sends the same file to a caller who accepts %s, in %s", async (accepted, chosen) => {
  const plain = await owner.send("GET", JOBS_FILE, undefined, { "accept-encoding": "identity" });
  const packed = await owner.send("GET", JOBS_FILE, undefined, { "accept-encoding": accepted });
  expect(packed.headers.get("content-encoding")).toBe(chosen);
  expect(packed.bytes.equals(plain.bytes)).toBe(true);
});

it.each(["br", "gzip", "identity"])(
  "sends an error, and none of the file, when the database fails part way (%s)",
  async (encoding) => {
    const execute = api.db.execute.bind(api.db);
    let left = 6;
    vi.spyOn(api.db, "execute").mockImplementation((query) =>
      (left -= 1) > 0 ? execute(query) : (Promise.reject(new Error("Connection lost")) as never),
    );
    const { status, headers } = await owner.send("GET", JOBS_FILE, undefined, {
      "accept-encoding": encoding,
    });
    expect([status, headers.get("x-file-size")]).toEqual([500, null]);
    expect(await owner.get("/me")).toMatchObject({ id: owner.id });
  },
);

it("neither misses nor repeats a job that is re-dated meanwhile", async () => {
  const written = [];
  for await (const page of jobPages(api.db, owner.company, JANUARY, readJobLines)) {
    written.push(...page.map((job) => job.number));
    await owner.patch(`/jobs/${firstId}`, days("01-02"));
  }
  expect(written).toEqual(IN_ORDER);
});
