import { buffer } from "node:stream/consumers";

import { expect, it } from "vitest";

import { fileDownload } from "../src/common/file-download.js";
import { at, days, enterJob } from "./support/job-book.js";
import { useTestApi } from "./support/test-api.js";

const NOW = at("03-15 08:00");
const RANGE = "from=2027-01-01&to=2027-01-31";
const api = useTestApi({ now: NOW });

it.each(["br", "gzip", "identity"])(
  "states each file's size in bytes when it is sent as %s",
  async (encoding) => {
    const owner = await api.newOwner();
    await enterJob(owner, { ...days("01-20"), client: "Ōtaki" });

    for (const path of [`/reports/jobs.csv?${RANGE}`, `/reports/summary.csv?${RANGE}`, "/forecast.csv"]) {
      const { status, bytes, headers } = await owner.send("GET", path, undefined, {
        "accept-encoding": encoding,
      });
      expect([status, headers.get("x-file-size")]).toEqual([200, String(bytes.length)]);
    }
  },
);

it("lets an app on another origin read the size, and the server's time", async () => {
  const owner = await api.newOwner();
  const { headers } = await owner.send("GET", "/forecast.csv", undefined, {
    origin: "https://app.example.com",
  });
  expect(headers.get("access-control-expose-headers")?.split(", ")).toEqual(
    expect.arrayContaining(["Date", "X-File-Size"]),
  );
  expect(headers.get("date")).toBe(new Date(NOW).toUTCString());
});

it("a file that is too large to hold in memory comes whole and in order", async () => {
  const pieces = [1, 2, 3, 4].map((fill) => Buffer.alloc(1.5e6, fill));
  async function* content() {
    yield* pieces;
    yield "Ō";
  }
  const file = await fileDownload("large.pdf", "application/pdf", content());
  const whole = Buffer.concat([...pieces, Buffer.from("Ō")]);
  expect(file.getHeaders().length).toBe(whole.length);
  expect((await buffer(file.getStream())).equals(whole)).toBe(true);
});
