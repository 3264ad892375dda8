import type { PlanRequest } from "@concrete/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import { networkStore } from "../../src/session/state";
import { ScheduleScreen } from "../../src/screens/schedule/ScheduleScreen";
import { type Rendered, renderScreen, type Setting, settle } from "../support/render";
import { type Responses, Refusal } from "../support/stand-in";
import { turnPicker } from "../support/system-picker";
import {
  at,
  forecastOf,
  job,
  march,
  MONDAY,
  NAMES,
  NOW,
  resultWith,
  TODAY,
  trouble,
  weekWith,
} from "./fixtures";

const CHANGES = "POST /schedule/changes";
const OVERDUE = job(1, 15, 16, { status: "in_progress" });
const SHORT = job(2, 18, 18, { assigneeIds: ["ana", "ben"], bookedM3: 2, toOrderM3: 1.4 });
const TO_SATURDAY = job(3, 17, 20, { status: "in_progress", assigneeIds: ["cal"] });
const STARTED = job(4, 17, 18, { status: "in_progress", assigneeIds: ["ben"] });
const DELIVERY = {
  id: "order",
  jobId: SHORT.id,
  ref: SHORT.ref,
  supplier: "Sample Readymix",
  material: "Concrete",
  quantity: 2,
  unit: "m3",
  wasAt: at(18, 8),
  deliveryAt: at(19, 8),
  moves: true,
} as const;

beforeEach(() => void jest.spyOn(Date, "now").mockReturnValue(Date.parse(NOW)));

function show(responses: Responses = {}, size?: Setting["size"]): Promise<Rendered> {
  return renderScreen(<ScheduleScreen />, {
    size,
    responses: {
      "GET /team": {
        items: Object.entries(NAMES).map(([id, name]) => ({ id, name, role: "crew", active: true })),
        nextCursor: null,
      },
      "GET /attention": {
        today: TODAY,
        items: [trouble("overdue", OVERDUE), trouble("concrete_short", SHORT)],
      },
      "GET /forecast": forecastOf(3),
      "GET /schedule": ({ query }) =>
        weekWith(query.week === MONDAY ? [OVERDUE, SHORT, TO_SATURDAY, STARTED] : [], query.week),
      [CHANGES]: resultWith([job(2, 19, 19)], { deliveries: [DELIVERY] }),
      ...responses,
    },
  });
}

async function tap(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await settle();
}

function saved(app: Rendered): PlanRequest[] {
  return app
    .callsTo(CHANGES)
    .map(({ body }) => body as PlanRequest)
    .filter(({ dryRun }) => !dryRun);
}

test("opens on the forecast and what needs attention, and fetches the weeks on either side", async () => {
  const app = await show();
  expect(await screen.findByText("$12,000")).toBeOnTheScreen();
  expect(screen.getByText("24.0 m³")).toBeOnTheScreen();
  expect(screen.getByText("3 unmeasured")).toBeOnTheScreen();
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

test("Share CSV opens the share sheet on the forecast's file", async () => {
  await show({ "GET /forecast.csv": "Week start,Jobs\r\n" });
  await tap("Share CSV");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringContaining("2027-03-15-to-2027-04-18.csv"),
      expect.objectContaining({ mimeType: "text/csv" }),
    ),
  );
});

test("Rained out saves only what stays ticked, and lists a weekend job apart", async () => {
  const app = await show();
  await tap("Thu 18 March");
  await tap("Rained out");
  expect(screen.getByRole("button", { name: "Move: J-0003" })).toBeOnTheScreen();
  await tap(/J-0004 Footpath/, "checkbox");
  await tap(/2.0 m³ Concrete for J-0002/, "checkbox");
  expect(saved(app)).toEqual([]);
  await tap("Move 1 job and tell crew");
  expect(saved(app)).toEqual([
    { changes: [{ jobId: SHORT.id, loseDay: march(18) }], leaveOrderIds: ["order"] },
  ]);
  expect(screen.queryByText("Rained out: Thu 18 Mar")).toBeNull();
});

test("Move takes a day from the phone's own picker, and shows a new clash before saving", async () => {
  const clash = { jobs: [SHORT, job(9, 25, 25)] as const, userIds: ["ben"], days: [march(25)], isNew: true };
  const app = await show({ [CHANGES]: { ...resultWith([job(2, 25, 25)]), clashes: [clash] } }, "tablet");
  await tap(/^Ana, Thu 18 Mar/);
  await tap(/^Move/);
  await tap(/Choose another day/);
  await turnPicker("2027-03-25T12:00");
  await settle();
  expect(await screen.findByText("Ben: J-0002 and J-0009, Thu 25 Mar (new)")).toBeOnTheScreen();
  await tap("Move and tell crew");
  expect(saved(app)).toMatchObject([{ changes: [{ jobId: SHORT.id, moveTo: march(25) }] }]);
});

test("an overdue job in progress gets a new end, and a refusal keeps the sheet open", async () => {
  const refusal = new Refusal(409, "J-0001 was signed off.");
  const app = await show(
    { [CHANGES]: ({ body }) => ((body as PlanRequest).dryRun ? resultWith([job(1, 15, 17)]) : refusal) },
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
    { userId: "cal", name: "Cal", busyRefs: ["J-0003"] },
    { userId: "dee", name: "Dee", busyRefs: [] },
  ];
  const app = await show({ "GET /schedule/availability": { items } });
  await tap(/^Ben, Thu 18 Mar/);
  await tap(/7:00 am · Epping/);
  await tap(/^Change crew/);
  expect(await screen.findByText("On J-0003 at the same time")).toBeOnTheScreen();
  await tap(/Dee/);
  await tap("Swap and tell crew");
  expect(saved(app)).toMatchObject([{ changes: [{ jobId: SHORT.id, swap: { from: "ben", to: "dee" } }] }]);
});

test("offline, the figures stay and a change cannot be confirmed", async () => {
  const app = await show();
  await screen.findByText("$12,000");
  act(() => networkStore.setState({ online: false }));
  expect(screen.getByText("Offline. Figures are from 8:15 am today.")).toBeOnTheScreen();
  await tap("Rained out");
  expect(screen.getByText("This needs a connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /and tell crew/ })).toBeDisabled();
  expect(app.callsTo(CHANGES)).toEqual([]);
});

test("a ready draft is scheduled on the spot, and one without crew opens its form", async () => {
  const draft = { ...job(5, 22, 22, { status: "draft" }), address: "1 Sample Street", suburb: "" };
  const app = await show({
    "GET /jobs/open": {
      items: [draft, { ...draft, id: "job6", ref: "J-0006", assigneeIds: [] }],
      tags: [],
    },
    "POST /jobs/job5/schedule": { ...draft, status: "scheduled" },
  });
  await tap(/Drafts to schedule/);
  await tap("Schedule: J-0005");
  expect(await screen.findByText("J-0005 is scheduled.")).toBeOnTheScreen();
  await tap("Schedule: J-0006");
  expect(app.currentRoute()).toMatchObject({ name: "JobEditor", params: { jobId: "job6" } });
});
