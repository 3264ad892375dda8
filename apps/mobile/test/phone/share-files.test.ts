import { shareAsync } from "expo-sharing";

import { BUSY } from "../reports/sample";
import { cutShort, fileResponse, inPieces } from "../support/device/fetch";
import { disk } from "../support/device/file-system";
import { pass, runPhone, shows, signIn, tap } from "../support/phone";
import { type Responses, Refusal, type StandIn } from "../support/stand-in";
import { JOB, openJob, SLAB } from "./site";

const COUNCIL = "Ōtaki / Kāpiti Council";
const PACK = "GET /reports/records.pdf";
const PACK_URI = "file:///cache/records-otaki-kapiti-council-2027-02-01-to-2027-02-28.pdf";
const FILE = "%PDF-1.3 of even length.";

runPhone();
beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  disk.delete(PACK_URI);
});

async function askForLastMonth(responses: Responses): Promise<StandIn> {
  const server = await signIn("manager", JOB, { ...BUSY, ...responses });
  await tap("Reports", "tab");
  for (const name of [/^Range:/, /^Last month/, "Share", /^Job records PDF/, COUNCIL]) await tap(name);
  return server;
}

test("six taps from any tab send a council last month's PDF, without prices", async () => {
  const server = await askForLastMonth({ [PACK]: FILE });
  expect(server.callsTo(PACK).map(({ query }) => query)).toEqual([
    { from: "2027-02-01", to: "2027-02-28", client: COUNCIL },
  ]);
  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    [PACK_URI, expect.objectContaining({ mimeType: "application/pdf", UTI: "com.adobe.pdf" })],
  ]);
  expect(Buffer.from(disk.get(PACK_URI)!).toString()).toBe(FILE);
});

test("a slow pack shows its progress, and Cancel leaves nothing", async () => {
  const slowly = (): Response =>
    inPieces(fileResponse(FILE), async function* () {
      yield Buffer.from(FILE.slice(0, FILE.length / 2));
      await new Promise(() => undefined);
    });
  await askForLastMonth({
    [PACK]: () => new Promise((resolve) => setTimeout(() => resolve(slowly()), 90_000)),
  });
  expect(shows("Making the file…")).toBe(true);
  await pass(90_000);
  expect(shows("Downloading, 50%")).toBe(true);
  await tap("Cancel sharing");
  expect([shows(/Downloading|not shared/), disk.has(PACK_URI)]).toEqual([false, false]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a refused or cut pack is not shared, and can be tried again", async () => {
  const { responses } = await askForLastMonth({ [PACK]: new Refusal(400, "Choose a shorter range.") });
  expect(shows("Choose a shorter range.")).toBe(true);
  responses[PACK] = () => cutShort(fileResponse(FILE));
  await tap("Try again");
  expect([shows(/Can't reach the server/), disk.has(PACK_URI)]).toEqual([true, false]);
  expect(shareAsync).not.toHaveBeenCalled();
  responses[PACK] = FILE;
  await tap("Try again");
  expect([shows("The file was not shared"), jest.mocked(shareAsync).mock.calls.length]).toEqual([false, 1]);
});

test("a job's sheet shows its quantities, and its record has the price only while that is ticked", async () => {
  const record = "GET /jobs/job/record.pdf";
  const late = { ...SLAB, id: "late", late: true, uncounted: true };
  const server = await signIn(
    "manager",
    { ...JOB, status: "in_progress", measurements: [SLAB, late] },
    { [record]: FILE },
  );
  await openJob();
  expect([shows("30 m²"), shows("Kerb length")]).toEqual([true, false]);
  await tap("Share record");
  await tap("Show the price", "checkbox");
  await tap("Share PDF");
  await tap("Share record");
  await tap("Share PDF");
  expect(server.callsTo(record).map(({ query }) => query.prices)).toEqual(["true", undefined]);
  expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/record-J-0001.pdf", expect.anything());
});
