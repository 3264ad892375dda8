import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { DoubleTapGuard } from "../src/components/buttons/DoubleTapGuard";
import { ReportsScreen } from "../src/screens/reports/ReportsScreen";
import { ScheduleScreen } from "../src/screens/schedule/ScheduleScreen";
import { BUSY, NOW } from "./reports/sample";
import { forecastOf, job, TODAY, weekWith } from "./schedule/fixtures";
import { presentations } from "./support/device/modal";
import { startClockAt } from "./support/clock";
import { renderScreen, settle } from "./support/render";

/** Android has no report to wait for. */
const GONE = Platform.OS === "ios" ? ["dismiss", "dismissed"] : ["dismiss"];
const PATIENTLY = { timeout: 20_000 };

beforeEach(() => {
  startClockAt(NOW);
  presentations.length = 0;
});

const find = (name: string | RegExp) => screen.findByRole("button", { name }, PATIENTLY);

async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await find(name));
  await settle();
}

test("the share sheet opens only once the sheet that asked for it has gone", async () => {
  jest.mocked(shareAsync).mockImplementationOnce(async () => void presentations.push("share"));
  await renderScreen(<ReportsScreen />, { responses: { ...BUSY, "GET /reports/jobs.csv": "\uFEFFRef\r\n" } });
  await press("Share");
  await press(/^Jobs CSV/);
  await waitFor(() => expect(presentations).toContain("share"), PATIENTLY);
  expect(presentations).toEqual(["present", ...GONE, "share"]);
});

test("a choice that opens another sheet waits for its own to go", async () => {
  await renderScreen(<ReportsScreen />, { responses: BUSY });
  await press("Range: This month");
  await press(/^Custom range/);
  expect(await find("Show report")).toBeOnTheScreen();
  expect(presentations).toEqual(["present", ...GONE, "present"]);
});

test("each of the Schedule tab's sheets waits for the one before", async () => {
  const responses = {
    "GET /attention": { today: TODAY, items: [] },
    "GET /forecast": forecastOf(3),
    "GET /team": { items: [{ id: "ana", name: "Ana", role: "crew", active: true }], nextCursor: null },
    "GET /schedule": weekWith([job(1, 18, 18), job(2, 18, 18)]),
  };
  await renderScreen(<ScheduleScreen />, { responses, size: "tablet" });
  await press(/^Ana, Thu 18 Mar/);
  await press(/^J-0001 Footpath/);
  await press(/^Move/);
  expect(screen.getByText("New first day")).toBeOnTheScreen();
  expect(presentations).toEqual(["present", ...GONE, "present", ...GONE, "present"]);
});

test("a sheet covers the spot of the touch that opened it, and soon uncovers it", async () => {
  await renderScreen(
    <DoubleTapGuard>
      <ReportsScreen />
    </DoubleTapGuard>,
    { responses: BUSY },
  );
  const patches = () => screen.queryAllByTestId("double-tap-patch", { includeHiddenElements: true });
  const button = await find("Share");
  jest.useFakeTimers();
  fireEvent(button, "touchEndCapture", { nativeEvent: { pageX: 100, pageY: 200 } });
  expect(patches()).toEqual([]);
  fireEvent.press(button);
  act(() => jest.advanceTimersByTime(800));
  expect(patches()).toHaveLength(2);
  for (const patch of patches()) expect(patch).toHaveStyle({ left: 72, top: 172, width: 56, height: 56 });
  act(() => jest.advanceTimersByTime(200));
  expect(patches()).toEqual([]);
  jest.useRealTimers();
});
