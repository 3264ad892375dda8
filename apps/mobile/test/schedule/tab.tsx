/** The Schedule tab on a stand-in's week. */
import type { PlanRequest } from "@concrete/domain";
import { fireEvent, screen } from "@testing-library/react-native";

import { ScheduleScreen } from "../../src/screens/schedule/ScheduleScreen";
import { startClockAt } from "../support/clock";
import { type Rendered, renderScreen, type Setting, settle } from "../support/render";
import type { Responses } from "../support/stand-in";
import { turnPicker } from "../support/system-picker";
import { draftsPage, forecastOf, job, march, MONDAY, NAMES, NOW, TODAY, trouble, weekWith } from "./fixtures";

export const CHANGES = "POST /schedule/changes";
export const OVERDUE = job(1, 15, 16, { status: "in_progress" });
export const SHORT = job(2, 18, 18, { assigneeIds: ["ana", "ben"], bookedM3: 2, toOrderM3: 1.4 });
const TO_SATURDAY = job(3, 17, 20, { status: "in_progress", assigneeIds: ["cal"] });
const STARTED = job(4, 17, 18, { status: "in_progress", assigneeIds: ["ben"] });

beforeEach(() => startClockAt(NOW));

export function show(responses: Responses = {}, size?: Setting["size"]): Promise<Rendered> {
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
      "GET /schedule/drafts": draftsPage([]),
      "GET /today": { day: TODAY, jobs: [] },
      ...responses,
    },
  });
}

export async function tap(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await settle();
}

export function saved(app: Rendered): PlanRequest[] {
  return app
    .callsTo(CHANGES)
    .map(({ body }) => body as PlanRequest)
    .filter(({ dryRun }) => !dryRun);
}

/** Opens the phone's own picker from this button, and turns it to a date in March. */
export async function pickDay(button: RegExp, date: number): Promise<void> {
  await tap(button);
  await turnPicker(`${march(date)}T12:00`);
  await settle();
}
