import { fireEvent, screen } from "@testing-library/react-native";

import { CalendarPanel } from "../../src/screens/settings/CalendarPanel";
import { answerDialogsWith, renderScreen } from "../support/render";
import { COMPANY } from "../support/stand-in";
import { changed, job, resultWith } from "./fixtures";
import { CHANGES, saved, tap } from "./tab";

const HOLIDAY = { from: "2027-03-26", to: "2027-03-26", name: "Good Friday" };

test("an empty work week is refused, and a six-day one is saved", async () => {
  // A tick animates by the clock, and would never finish on a stopped one.
  jest.spyOn(Date, "now").mockRestore();
  const app = await renderScreen(<CalendarPanel />, {
    responses: { "PATCH /company": { ...COMPANY, workWeek: [1, 2, 3, 4, 5, 6] } },
  });
  const weekdays = ["Friday", "Monday", "Tuesday", "Wednesday", "Thursday"];
  await tap(/^Work week/);
  for (const day of weekdays) fireEvent.press(screen.getByText(day));
  await tap("Save");
  expect(await screen.findByText(/at least one/i)).toBeOnTheScreen();
  for (const day of ["Saturday", ...weekdays]) fireEvent.press(screen.getByText(day));
  await tap("Save");
  expect(await screen.findByText("Mon, Tue, Wed, Thu, Fri, Sat")).toBeOnTheScreen();
  expect(app.callsTo("PATCH /company").map(({ body }) => body)).toEqual([
    { changes: { workWeek: [1, 2, 3, 4, 5, 6] } },
  ]);
});

test("a state's holidays are added through the preview of the work on them, and one can be removed", async () => {
  const app = await renderScreen(<CalendarPanel />, {
    responses: {
      "GET /holidays": ({ query }) => ({
        country: "AU",
        state: query.state ?? null,
        countries: [{ code: "AU", name: "Australia" }],
        states: [{ code: "NSW", name: "New South Wales" }],
        items: query.state ? [HOLIDAY] : [],
      }),
      [CHANGES]: resultWith([changed(job(1, 26, 26), 29, 29, "lost_day")]),
      "GET /company": { ...COMPANY, closedDays: [{ id: "easter", ...HOLIDAY }] },
      "DELETE /closed-days/easter": null,
    },
  });
  for (const button of [/^Add public holidays/, /^State or region/, "New South Wales", "Add and move 1 job"])
    await tap(button);
  expect(saved(app)).toMatchObject([{ close: [HOLIDAY], pushLater: true, previewTag: "tag" }]);

  await screen.findByText("Good Friday");
  app.responses["GET /company"] = COMPANY;
  answerDialogsWith("Remove");
  await tap(/^Remove Good Friday/);
  expect(app.callsTo("DELETE /closed-days/easter")).toHaveLength(1);
  expect(screen.queryByText("Good Friday")).toBeNull();
});
