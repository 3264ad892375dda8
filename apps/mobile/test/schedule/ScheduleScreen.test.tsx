import type { PlanRequest } from "@concrete/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { networkStore } from "../../src/session/state";
import { settle } from "../support/render";
import { Refusal } from "../support/stand-in";
import { at, changed, forecastOf, job, march, resultWith, TODAY, weekWith } from "./fixtures";
import { CHANGES, OVERDUE, pickDay, saved, SHORT, show, tap } from "./tab";

test("opens on the forecast and what needs attention, and fetches the weeks on either side", async () => {
  const app = await show();
  expect(await screen.findByText("$12,000")).toBeOnTheScreen();
  expect(screen.getByText("24.0+ m³")).toBeOnTheScreen();
  expect(screen.getByHintText(/3 unmeasured/)).toBeOnTheScreen();
  expect(screen.getByText("1 overdue · 1 needs concrete")).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.callsTo("GET /schedule").map(({ query }) => query.week)).toEqual(
      expect.arrayContaining(["2027-03-08", march(22)]),
    ),
  );
});

test("an empty company is told how to start", async () => {
  const app = await show({
    "GET /attention": { today: TODAY, items: [] },
    "GET /forecast": forecastOf(0),
    "GET /schedule": weekWith([]),
  });
  await tap("Schedule a job");
  expect(app.currentRoute()?.name).toBe("JobEditor");
});

test("work that lies beyond the forecast is not called no work", async () => {
  await show({
    "GET /attention": { today: TODAY, items: [] },
    "GET /forecast": { ...forecastOf(0), laterCount: 1 },
  });
  expect(await screen.findByText("Nothing needs your attention")).toBeOnTheScreen();
  expect(screen.queryByText("No work booked")).toBeNull();
});

test("a failed load is shown as a failure, and Retry recovers", async () => {
  const down = new Refusal(503, "The server is busy.");
  const app = await show({ "GET /attention": down, "GET /forecast": down, "GET /schedule": down });
  expect(await screen.findByText("Could not load the schedule")).toBeOnTheScreen();
  app.responses["GET /forecast"] = forecastOf(3);
  await tap("Retry");
  expect(await screen.findByText("$12,000")).toBeOnTheScreen();
  expect(screen.getByText("Could not load what needs attention")).toBeOnTheScreen();
});

test("a late response for another week does not replace the one on screen", async () => {
  let release = (): void => undefined;
  const late = new Promise<void>((resolve) => (release = resolve));
  await show({
    "GET /schedule": async ({ query }) => {
      if (query.week === march(22)) await late;
      return weekWith([], query.week);
    },
  });
  fireEvent.press(await screen.findByLabelText("Next week"));
  fireEvent.press(await screen.findByLabelText("Next week"));
  release();
  await settle();
  expect(screen.getByRole("button", { name: "Mon 29 March" })).toBeOnTheScreen();
});

test("a free cell starts a job for that person and day", async () => {
  const app = await show();
  await tap(/^Ben, Fri 19 Mar: Free/);
  await tap("Enter one for this day");
  expect(app.currentRoute()).toMatchObject({
    name: "JobEditor",
    params: { day: march(19), assigneeId: "ben" },
  });
});

test("Order opens the form with the shortfall and the job's first morning", async () => {
  const app = await show();
  await tap("Order: J-0002");
  expect(app.currentRoute()).toMatchObject({
    name: "OrderForm",
    params: { jobId: SHORT.id, quantity: 1.4, deliveryAt: at(18, 7) },
  });
});

test("Move takes a day from the phone's own picker, and shows a new clash before saving", async () => {
  const clash = { jobs: [SHORT, job(9, 25, 25)] as const, userIds: ["ben"], days: [march(25)], isNew: true };
  const app = await show(
    { [CHANGES]: { ...resultWith([changed(SHORT, 25, 25)]), clashes: [clash] } },
    "tablet",
  );
  await tap(/^Ana, Thu 18 Mar/);
  await tap(/^Move/);
  await pickDay(/Choose another day/, 25);
  expect(await screen.findByText("Ben: J-0002 and J-0009, Thu 25 Mar")).toBeOnTheScreen();
  await tap("Move and tell crew");
  expect(saved(app)).toMatchObject([{ changes: [{ jobId: SHORT.id, moveTo: march(25) }] }]);
});

test("an overdue job in progress gets a new end, and a refusal keeps the sheet open", async () => {
  const refusal = new Refusal(409, "J-0001 was signed off.");
  const app = await show(
    {
      [CHANGES]: ({ body }) =>
        (body as PlanRequest).dryRun ? resultWith([changed(OVERDUE, 15, 17)]) : refusal,
    },
    "tablet",
  );
  await tap("New end: J-0001");
  await tap("Save and tell crew");
  expect(saved(app)).toMatchObject([{ changes: [{ jobId: OVERDUE.id, endOn: TODAY }] }]);
  expect(screen.getByText("J-0001 was signed off.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save and tell crew" })).toBeEnabled();
});

test("Change crew swaps the person whose cell was tapped for one who is free", async () => {
  const items = [
    { userId: "cal", name: "Cal", state: "busy", busyRefs: ["J-0003"], overdueRefs: [] },
    { userId: "dee", name: "Dee", state: "free", busyRefs: [], overdueRefs: [] },
  ];
  const app = await show({
    "GET /schedule/availability": { items },
    [CHANGES]: resultWith([changed(SHORT, 18, 18)]),
  });
  await tap(/^Ben, Thu 18 Mar/);
  await tap(/^Scheduled · 4 Kiln Road/);
  await tap(/^Change crew/);
  expect(await screen.findByText("Busy on J-0003")).toBeOnTheScreen();
  await tap(/Dee/);
  await tap("Swap and tell crew");
  expect(saved(app)).toMatchObject([{ changes: [{ jobId: SHORT.id, swap: { from: "ben", to: "dee" } }] }]);
});

test("offline, the figures stay and a change cannot be confirmed", async () => {
  const app = await show();
  await screen.findByText("$12,000");
  act(() => networkStore.setState({ online: false }));
  expect(screen.getByText("Offline. Figures are from 8:15 am today.")).toBeOnTheScreen();
  await tap("Today 17 March");
  await tap("Rained out");
  expect(screen.getByText("This needs a connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /and tell crew/ })).toBeDisabled();
  expect(app.callsTo(CHANGES)).toEqual([]);
});
