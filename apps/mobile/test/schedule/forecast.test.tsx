import { screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import { forecastOf, MONDAY } from "./fixtures";
import { startClockAt } from "../support/clock";
import { show, tap } from "./tab";

test("the forecast is rounded, and gives free days, drafts and later work", async () => {
  const forecast = { ...forecastOf(3), drafts: { count: 2, value: "13400.00" }, laterCount: 1 };
  const busy = { quotedValue: "149100.50", concreteM3: 61.05, freeDays: 7 };
  forecast.weeks = forecast.weeks.map((week, at) => (at === 1 ? { ...week, ...busy } : week));
  await show({ "GET /forecast": forecast });

  expect(await screen.findByHintText("Next week · 3 unmeasured · 7 free days")).toBeOnTheScreen();
  for (const words of [
    "Booked work, next 4 weeks",
    "$149,101",
    "61.1+ m³",
    "7 free",
    "Not yet scheduled: 2 jobs, $13,400 · 1 job booked later",
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
});

test("last week's forecast does not call this week one of the next 4", async () => {
  startClockAt("2027-03-22T07:00:00+11:00");
  await show();
  expect(await screen.findByText("Booked work, 22 Mar–18 Apr")).toBeOnTheScreen();
  expect(screen.getByHintText("Last week")).toBeOnTheScreen();
});

test.each([
  ["forecast", [/^Forecast CSV/], {}, "forecast"],
  [
    "programme",
    [/^Client's programme/, "Ryde Council"],
    { client: "Ryde Council" },
    "programme-ryde-council",
  ],
])("Share hands over the %s", async (route, choices, query, name) => {
  jest.mocked(shareAsync).mockClear();
  const app = await show({
    [`GET /${route}.csv`]: "a,b\r\n",
    "GET /suggestions": { clients: ["Ryde Council"], suppliers: [] },
  });
  for (const button of [/^Share the forecast/, ...choices]) await tap(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringContaining(`/${name}-2027-03-15-to-2027-04-18.csv`),
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect(app.callsTo(`GET /${route}.csv`)[0]?.query).toEqual({ from: MONDAY, ...query });
});
