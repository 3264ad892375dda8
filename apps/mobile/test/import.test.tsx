import { type ImportPreview, LIMITS } from "@concrete/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ImportScreen } from "../src/screens/import/ImportScreen";
import { documents } from "./support/device/document-picker";
import { type Rendered, renderScreen } from "./support/render";
import { type Responses, Refusal, type SeenCall } from "./support/stand-in";

const CSV = "Location,Cost\n12 Café St,100\n,5\n";
const PREVIEW: ImportPreview = {
  importId: null,
  created: 1,
  skipped: 1,
  alreadyThere: 0,
  badRows: 1,
  totalValue: "100.00",
  problems: [{ row: 3, field: "address", column: "Location", message: "An address is needed." }],
  questions: [],
  ambiguousDate: null,
  columns: [
    { heading: "Location", example: "12 Café St", field: "address", holdsMoney: false, inNotes: false },
  ],
  sheets: [],
  firstJobs: [],
  unpricedCount: 0,
  ignoredRows: [],
};

async function pick(next: typeof documents.next, response: Responses[string] = PREVIEW): Promise<Rendered> {
  const responses = { "GET /jobs/imports": { items: [], nextCursor: null }, "POST /jobs/import": response };
  const rendered = await renderScreen(<ImportScreen />, { responses });
  documents.next = next;
  fireEvent.press(screen.getByRole("button", { name: "Choose a file" }));
  return rendered;
}

const orders = (bytes: Uint8Array = Buffer.from(CSV)): typeof documents.next => ({
  name: "Orders.csv",
  bytes,
});

test("a picked file goes whole to the preview, and again with the owner's answers", async () => {
  const needsClient = ({ body }: SeenCall): ImportPreview =>
    (body as { client: string }).client ? PREVIEW : { ...PREVIEW, questions: ["client"] };
  const { callsTo } = await pick(orders(), needsClient);
  fireEvent.changeText(await screen.findByLabelText("Client for every row"), "Council");
  await screen.findByText("Row 3, Location: An address is needed.");
  const button = (): ReturnType<typeof screen.getByRole> =>
    screen.getByRole("button", { name: "Import 1 job" });
  expect(button()).toBeDisabled();
  fireEvent.press(screen.getByRole("checkbox", { name: /Leave out 1 row/ }));
  await waitFor(() => expect(button()).toBeEnabled());
  fireEvent.press(button());
  await screen.findByText("Imported 1 draft worth $100");
  expect(callsTo("POST /jobs/import").map(({ body }) => body)).toEqual([
    { file: CSV, client: "", jobType: "", skipBadRows: "true", dryRun: "true" },
    { file: CSV, client: "Council", jobType: "", skipBadRows: "true", dryRun: "true" },
    { file: CSV, client: "Council", jobType: "", skipBadRows: "true" },
  ]);
});

test.each([
  ["backing out", null, /Choose a CSV/],
  [
    "a file that cannot be read",
    new Error("It is not downloaded."),
    /could not be opened. It is not downloaded/,
  ],
  ["a file over the limit", orders(new Uint8Array(LIMITS.importBytes + 1)), /over 10 MB/],
])("%s sends nothing", async (_name, next, words) => {
  const { callsTo } = await pick(next);
  await screen.findByText(words);
  expect(callsTo("POST /jobs/import")).toEqual([]);
});

test("a refused file shows the reason, and one that got no reply can be tried again", async () => {
  const { responses } = await pick(orders(), () => Promise.reject(new Error("No signal")));
  const retry = await screen.findByRole("button", { name: "Retry" });
  responses["POST /jobs/import"] = new Refusal(400, "That is a PDF.");
  fireEvent.press(retry);
  await screen.findByText("That is a PDF.");
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  expect(screen.getByRole("button", { name: "Import jobs" })).toBeDisabled();
});
