import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import { networkStore } from "../../src/session/state";
import { ReportJobsScreen } from "../../src/screens/reports/ReportJobsScreen";
import { ReportsScreen } from "../../src/screens/reports/ReportsScreen";
import { disk } from "../support/device/file-system";
import { startClockAt } from "../support/clock";
import { type Rendered, renderScreen, settle } from "../support/render";
import { type Responses, Refusal } from "../support/stand-in";
import { BUSY, busyReport, emptyReport, FIXABLE, NOW, pageOf } from "./sample";

const MARCH = { from: "2027-03-01", to: "2027-03-31" };
const PATIENTLY = { timeout: 20_000 };

beforeEach(() => {
  startClockAt(NOW);
  jest.mocked(shareAsync).mockClear();
});

function openTab(responses?: Responses): Promise<Rendered> {
  return renderScreen(<ReportsScreen />, { size: "tallPhone", responses: { ...BUSY, ...responses } });
}

async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }, PATIENTLY));
  await settle();
}

async function sees(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text, {}, PATIENTLY)).toBeOnTheScreen();
}

test("the tiles stand against the previous range, with a trend only once the range is over", async () => {
  await openTab();
  expect(await screen.findByLabelText("Completed jobs: 3. February: 5", {}, PATIENTLY)).toBeOnTheScreen();
  expect(screen.getByLabelText("QA coverage: 66%. 2 of 3 jobs")).toBeOnTheScreen();

  await press("Range: This month");
  await press(/^Last month/);
  expect(
    await screen.findByLabelText("Completed jobs: 3. January: 5. Down on that", {}, PATIENTLY),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Completed value: $6,000.50. January: $4,000. Up on that")).toBeOnTheScreen();
  expect(screen.getByLabelText("Concrete poured: 9.5 m³. January: 9.5 m³")).toBeOnTheScreen();
});

test.each([
  [
    "$6k, 3 jobs, 1–7 Mar. In full, 1–7 Mar: 3 jobs, $6,000.50, 9.5 m³",
    { from: "2027-03-01", to: "2027-03-07", status: "completed" },
  ],
  ["Still to finish: $2,999.50", { ...MARCH, status: "open" }],
  ["Slab area: 135 m²", { ...MARCH, shape: "slab" }],
  ["Kerb length: 12.345 m", { ...MARCH, shape: "kerb" }],
  ["Under way today: 1 job quoted at $2,999.50. $1,499.75 worked", { to: "2027-03-17", underWay: true }],
  ["Boxing: 2 of 3 photographed", { ...MARCH, stage: "boxing", photo: "present" }],
  ["Boxing: 1 missing", { ...MARCH, stage: "boxing", photo: "missing" }],
  ["Completed jobs in February: 5", { from: "2027-02-01", to: "2027-02-28", status: "completed" }],
  ["Jobs with status Cancelled: 0, $0 in all", { ...MARCH, status: "cancelled" }],
])("“%s” opens its jobs", async (label, filter) => {
  const { currentRoute } = await openTab();
  await press(label);
  expect(currentRoute()).toMatchObject({ name: "ReportJobs", params: { filter } });
});

test("a year by week is read out one period at a time", async () => {
  await openTab();
  await press("Range: This month");
  await press(/^Last financial year/);
  await press("Group by: Months");
  await press("Weeks");
  await sees("3 jobs, $6,000.50, 9.5 m³");
  fireEvent.press(screen.getAllByLabelText("Next period")[0]!);
  expect(screen.getByLabelText("7–13 Jul 2025: 0 jobs, $0, 0.0 m³")).toBeOnTheScreen();
});

test("Ask for photos names who was told, and a refusal can be tried again", async () => {
  const route = "POST /jobs/job/photo-request";
  const { responses, callsTo } = await openTab({ [route]: new Refusal(409, "This job is not in progress.") });
  await press("Ask for photos: J-0007");
  await sees("Nobody was asked. This job is not in progress.");

  responses[route] = { id: "job", missingStages: ["boxing", "finish"], alertedUserIds: ["crew"] };
  await press("Ask for photos: J-0007");
  await sees("Asked Crew A for J-0007 photos: boxing, finish.");
  expect(callsTo(route)).toHaveLength(2);
});

test.each(["Jobs", "Summary"])(
  "Share writes the %s file for the filters on screen and opens the share sheet",
  async (title) => {
    const kind = title.toLowerCase();
    const csv = "\uFEFFClient\r\nŌtaki\r\n";
    const { callsTo } = await openTab({ [`GET /reports/${kind}.csv`]: csv });
    await press("Client: All clients");
    await press("Ōtaki / Kāpiti Council");
    await press("Share");
    await press(new RegExp(`^${title} CSV`));

    const uri = `file:///cache/${kind}-otaki-kapiti-council-2027-03-01-to-2027-03-31.csv`;
    await waitFor(
      () => expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: "text/csv" })),
      PATIENTLY,
    );
    expect(Buffer.from(disk.get(uri)!).toString()).toBe(csv);
    expect(callsTo(`GET /reports/${kind}.csv`).map(({ query }) => query)).toEqual([
      { ...MARCH, client: "Ōtaki / Kāpiti Council", groupBy: "week" },
    ]);
  },
);

test("a file that cannot be fetched is not shared, and the sheet says why", async () => {
  await openTab({ "GET /reports/jobs.csv": new Refusal(500, "The server had a problem.") });
  await press("Share");
  await press(/^Jobs CSV/);
  await sees("The file was not shared");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("an empty company gets a dash for coverage and a way to start", async () => {
  const { currentRoute } = await openTab({ "GET /reports": emptyReport });
  await sees("Nothing to report yet");
  expect(screen.getByLabelText("QA coverage: –. No completed jobs")).toBeOnTheScreen();
  await press("Create a job");
  expect(currentRoute()?.name).toBe("JobEditor");
});

test("a failed load offers Retry; offline keeps the figures and turns Share off", async () => {
  const { responses } = await openTab({ "GET /reports": new Refusal(500, "The server had a problem.") });
  await sees("Could not load the report");
  responses["GET /reports"] = busyReport;
  await press("Retry");
  await sees("Completed per week");

  act(() => networkStore.setState({ online: false }));
  await sees(/^Offline\. Figures are from 8:1\d am today\.$/);
  expect(screen.getByText("Completed per week")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});

test("2,000 jobs behind a figure show their total, and only the first rows are drawn", async () => {
  const jobs = Array.from({ length: 100 }, (_, n) => ({ ...FIXABLE, id: `job ${n}`, ref: `J-${n}` }));
  const { currentRoute } = await renderScreen(
    <ReportJobsScreen title="Quoted value" figure="value" filter={MARCH} />,
    {
      responses: { "GET /reports/jobs": pageOf(jobs, { count: 2000, value: "5999000.00" }, "next") },
    },
  );
  expect(
    await screen.findByLabelText("Total: $5,999,000 ex. tax, from 2,000 jobs", {}, PATIENTLY),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/Kerb ramp$/).length).toBeLessThan(50);
  fireEvent.press(screen.getByText("J-1 Kerb ramp"));
  expect(currentRoute()).toMatchObject({ name: "JobSheet", params: { jobId: "job 1" } });
});

test("a client from before the latest 500 is chosen by typing the name", async () => {
  const clients = Array.from({ length: 500 }, (_, n) => `Ward ${n}`);
  const { callsTo } = await openTab({ "GET /suggestions": { clients, suppliers: [] } });
  await press("Client: All clients");
  fireEvent.changeText(screen.getByLabelText("Search"), "ward 499");
  expect(screen.getAllByRole("button", { name: /^ward 499/i })).toHaveLength(1);

  fireEvent.changeText(screen.getByLabelText("Search"), " Old Shire ");
  await press(/^Old Shire/);
  expect(callsTo("GET /reports").at(-1)?.query).toEqual({ ...MARCH, client: "Old Shire" });
});
