import type { MemberAvailability, PlanRequest } from "@concrete/domain";
import { fireEvent, screen } from "@testing-library/react-native";

import { answerDialogsWith } from "../support/render";
import { Refusal } from "../support/stand-in";
import { changed, DELIVERY, draft, draftsPage, job, march, resultWith, weekWith } from "./fixtures";
import { CHANGES, pickDay, saved, show, tap } from "./tab";

const WET = resultWith(
  [changed(job(2, 18, 18), 19, 19, "lost_day"), changed(job(7, 19, 19), 22, 22, "pushed")],
  { deliveries: [DELIVERY] },
);

function person(userId: string, more: Partial<MemberAvailability> = {}): MemberAvailability {
  return {
    userId,
    name: userId,
    role: "crew",
    state: "free",
    busyRefs: [],
    awayDays: [],
    overdueRefs: [],
    ...more,
  };
}

test("a wet day takes three taps, and saves the plan that was shown", async () => {
  const app = await show({ [CHANGES]: WET });
  await tap("Thu 18 March");
  await tap("Rained out");
  expect(await screen.findByText("1 later job is pushed")).toBeOnTheScreen();
  expect(screen.getByText("Ring Sample Readymix")).toBeOnTheScreen();
  await tap("Move 2 jobs and tell crew");
  expect(saved(app)).toEqual([
    { rainedOut: march(18), pushLater: true, leaveJobIds: [], leaveOrderIds: [], previewTag: WET.tag },
  ]);
  expect(screen.queryByText("Rained out: Thu 18 Mar")).toBeNull();
});

test("unticked jobs and deliveries stay, and a delivery can be ticked again", async () => {
  const app = await show({
    [CHANGES]: ({ body }) => ({
      ...WET,
      deliveries: [{ ...DELIVERY, moves: (body as PlanRequest).leaveOrderIds?.length === 0 }],
    }),
  });
  await tap("Thu 18 March");
  await tap("Rained out");
  await tap(/J-0007 Footpath/, "checkbox");
  for (let taps = 0; taps < 3; taps += 1) await tap(/Concrete for J-0002/, "checkbox");
  await tap(/and tell crew/);
  expect(saved(app)).toMatchObject([{ leaveJobIds: ["job7"], leaveOrderIds: ["order"] }]);
});

test("when the jobs changed since the preview, a fresh one is shown and nothing is claimed", async () => {
  let tag = "first";
  const stale = new Refusal(409, "The jobs changed.", [
    { field: "previewTag", message: "The jobs changed." },
  ]);
  const app = await show({
    [CHANGES]: ({ body }) => {
      const { dryRun, previewTag } = body as PlanRequest;
      return dryRun || previewTag === tag ? { ...WET, tag } : stale;
    },
  });
  await tap("Thu 18 March");
  await tap("Rained out");
  await screen.findByText("No clashes");
  tag = "second";
  await tap(/and tell crew/);
  expect(await screen.findByText("The jobs changed meanwhile")).toBeOnTheScreen();
  await tap(/and tell crew/);
  expect(saved(app).map(({ previewTag }) => previewTag)).toEqual(["first", "second"]);
  expect(await screen.findByText(/^1 job lost Thu 18 Mar/)).toBeOnTheScreen();
});

test("a move into the past asks first", async () => {
  const warning = { kind: "past" as const, jobId: "job2", ref: "J-0002", userIds: [], days: [march(10)] };
  const app = await show({
    [CHANGES]: resultWith([changed(job(2, 18, 18), 10, 10)], { warnings: [warning] }),
  });
  await tap(/^Ana, Thu 18 Mar/);
  await tap(/^Move/);
  await pickDay(/^New first day/, 10);
  const dialog = answerDialogsWith("Cancel");
  await tap("Move and tell crew");
  expect(dialog.mock.calls[0][1]).toBe("J-0002 is planned for Wed 10 Mar, which has passed.");
  expect(saved(app)).toEqual([]);
  answerDialogsWith("Use that day");
  await tap("Move and tell crew");
  expect(saved(app)).toMatchObject([{ changes: [{ moveTo: march(10) }], pushLater: true }]);
});

test("a day closes under its typed name, and the company's calendar is fetched again", async () => {
  const app = await show({ [CHANGES]: resultWith([]) });
  await tap("Fri 19 March");
  await tap("Close this day");
  fireEvent.changeText(screen.getByLabelText("Name"), " Show Day ");
  const fetches = app.callsTo("GET /company").length;
  await tap("Save as closed");
  expect(saved(app)).toMatchObject([{ close: [{ from: march(19), to: march(19), name: "Show Day" }] }]);
  expect(app.callsTo("GET /company").length).toBeGreaterThan(fetches);
});

test("leave that ends before it starts is refused in words, and a day's leave is booked", async () => {
  const app = await show({ "GET /leave": { items: [] }, "POST /leave": { id: "leave", jobRefs: [] } });
  await tap(/^Ben, Fri 19 Mar: Free/);
  await tap(/^Book leave/);
  await pickDay(/^Last day/, 18);
  expect(screen.getByText(/before/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save leave" })).toBeDisabled();
  await pickDay(/^Last day/, 19);
  await tap("Save leave");
  expect(app.callsTo("POST /leave")).toMatchObject([
    { body: { userId: "ben", from: march(19), to: march(19) } },
  ]);
});

test("a three-day draft goes to a usual crew, on the first days that it is free", async () => {
  const app = await show({
    "GET /schedule/drafts": draftsPage([draft(5)]),
    "GET /schedule/availability": {
      days: [],
      items: [
        person("ana", { overdueRefs: ["J-0001"] }),
        person("cal", { state: "away", awayDays: [march(23)] }),
      ],
    },
    "GET /schedule/openings": { items: [{ firstDay: march(23), lastDay: march(25) }] },
    [CHANGES]: resultWith([changed(job(5, 23, 25), 23, 25)]),
  });
  await tap("Place: J-0005");
  await tap("3", "radio");
  await tap("Ana and Ben", "radio");
  expect(await screen.findByText("Free · Still on J-0001 (overdue)")).toBeOnTheScreen();
  expect(screen.getByText("Away Tue 23 Mar")).toBeOnTheScreen();
  await tap("Schedule 23–25 Mar");
  expect(app.callsTo("GET /schedule/openings")[0]?.query).toMatchObject({
    assigneeIds: "ana,ben",
    dayCount: "3",
  });
  expect(saved(app)).toMatchObject([
    {
      changes: [{ jobId: "job5", place: { firstDay: march(23), dayCount: 3, assigneeIds: ["ana", "ben"] } }],
    },
  ]);
});

test("a Free cell offers the drafts for that person and day, and mounts few of a long list", async () => {
  const drafts = Array.from({ length: 50 }, (_, n) => draft(100 + n));
  const app = await show({
    "GET /schedule/drafts": ({ query }) => draftsPage(query.limit ? [] : drafts),
    [CHANGES]: resultWith([changed(job(100, 19, 19), 19, 19)]),
  });
  await tap(/^Ben, Fri 19 Mar: Free/);
  await tap(/^Place a draft/);
  expect((await screen.findAllByRole("button", { name: /^Place: / })).length).toBeLessThan(25);
  await tap("Place: J-0100");
  await tap("Schedule 19 Mar");
  expect(saved(app)).toMatchObject([
    { changes: [{ place: { firstDay: march(19), dayCount: 1, assigneeIds: ["ben"] } }] },
  ]);
});

test("of 60 people, only the first rows are mounted", async () => {
  const week = weekWith([]);
  const rows = Array.from({ length: 60 }, (_, n) => ({
    ...week.rows[0],
    userId: `m${n}`,
    name: `Crew ${n}`,
  }));
  await show({ "GET /schedule": { ...week, rows } });
  expect((await screen.findAllByLabelText(/, Thu 18 Mar: /)).length).toBeLessThan(30);
});
