import { addDays, HOUR_MS, instantAt } from "@concrete/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { copyJob } from "./support/copy-job.js";
import { databaseContents } from "./support/database-contents.js";
import { addOrder, at, days, enterJob } from "./support/job-book.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();

const jan = (...dates) => dates.map((date) => `2027-01-${date}`);
const plan = (owner, request) => owner.post("/schedule/changes", request);
const refusal = async (owner, request) => (await owner.send("POST", "/schedule/changes", request)).body;
const alertTexts = async (person) => (await person.get("/alerts")).items.map(({ text }) => text);
const spans = (jobs) =>
  jobs.map(({ ref, cause, firstDay, lastDay }) => `${ref} ${cause} ${firstDay.slice(5)} ${lastDay.slice(5)}`);

describe("rain", () => {
  const WET_TUESDAY = { rainedOut: "2027-01-12", pushLater: true };

  async function fullWeek() {
    const owner = await api.newOwner();
    const [a, b, c] = [
      await api.newCrew(owner, "A"),
      await api.newCrew(owner, "B"),
      await api.newCrew(owner, "C"),
    ];
    const book = (crew, first, last, status) =>
      enterJob(owner, { ...days(first, last), status, assigneeIds: crew.map(({ id }) => id) });
    const jobs = [
      await book([a, b], "01-11", "01-12", "in_progress"),
      await book([a], "01-13"),
      await book([a, c], "01-14"),
      await book([c], "01-15"),
      await book([c], "01-20"),
    ];
    return { owner, a, c, jobs };
  }

  it("is cleared in one step, with later jobs and their deliveries pushed, and each person told once a job", async () => {
    const { owner, a, jobs } = await fullWeek();
    await addOrder(owner, jobs[0], { deliveryAt: at("01-12 08:00") });
    await addOrder(owner, jobs[1], { deliveryAt: at("01-13 09:00") });
    const known = (await alertTexts(a)).length;

    const result = await plan(owner, WET_TUESDAY);

    expect(spans(result.jobs)).toEqual([
      "J-0001 lost_day 01-11 01-13",
      "J-0002 pushed 01-14 01-14",
      "J-0003 pushed 01-15 01-15",
      "J-0004 pushed 01-18 01-18",
    ]);
    expect(result).toMatchObject({ clashes: [], warnings: [], stayed: [] });
    expect((await alertTexts(a)).slice(0, -known).reverse()).toEqual([
      "Rained out: no work on Tue 12 Jan. J-0001 Footpath, 1 King St now runs from Mon 11 Jan, 7:00 am to Wed 13 Jan, 3:00 pm. " +
        "Working days: Mon 11 Jan, Wed 13 Jan. Delivery moved: 1.0 m³ N25 from Boral, Wed 13 Jan, 8:00 am.",
      "Pushed back after rain. J-0002 Footpath, 1 King St is now on Thu 14 Jan, 7:00 am to 3:00 pm. " +
        "Delivery moved: 1.0 m³ N25 from Boral, Thu 14 Jan, 9:00 am.",
      "Pushed back after rain. J-0003 Footpath, 1 King St is now on Fri 15 Jan, 7:00 am to 3:00 pm.",
    ]);
    expect((await a.get(`/jobs/${jobs[0].id}`)).skippedDays).toEqual(jan(12));
    expect(await owner.get("/schedule")).toMatchObject({
      clashes: [],
      lostDays: [{ id: jobs[0].id, day: "2027-01-12" }],
    });
  });

  it("leaves unticked jobs, and shows their clashes", async () => {
    const { owner, jobs } = await fullWeek();
    const leaving = (job) => plan(owner, { ...WET_TUESDAY, dryRun: true, leaveJobIds: [job.id] });

    const { jobs: changed, stayed, clashes } = await leaving(jobs[2]);

    expect(changed.map(({ ref }) => ref)).toEqual(["J-0001", "J-0002"]);
    expect(spans(stayed)).toEqual(["J-0003 pushed 01-14 01-14"]);
    expect(clashes).toMatchObject([{ days: jan(14), isNew: true }]);
    expect(await leaving(jobs[0])).toMatchObject({
      jobs: [],
      stayed: [{ ref: "J-0001", cause: "lost_day" }],
    });
  });

  it("takes a day once, keeps a Saturday, and leaves the shares of earlier weeks", async () => {
    const owner = await api.newOwner();
    const job = await enterJob(owner, {
      ...days("01-04", "01-16"),
      status: "in_progress",
      quotedPrice: "1100",
    });
    const request = { changes: [{ jobId: job.id, loseDay: "2027-01-14" }] };

    await plan(owner, request);

    expect(await refusal(owner, request)).toMatchObject({
      statusCode: 409,
      message: "J-0001 has already lost Thu 14 Jan 2027.",
    });
    expect((await plan(owner, { rainedOut: "2027-01-14" })).jobs).toEqual([]);
    expect((await owner.get("/schedule")).jobs[0].workingDays).toEqual(jan(11, 12, 13, 15, 16));
    const { weeks } = await owner.get("/forecast?from=2027-01-04");
    expect(weeks.slice(0, 3).map((week) => week.quotedValue)).toEqual(["500.00", "500.00", "100.00"]);
  });

  it("stays on record after the job has left the week, until the job is moved back", async () => {
    const owner = await api.newOwner();
    const job = await enterJob(owner, days("01-15"));
    await plan(owner, { rainedOut: "2027-01-15" });
    expect(await owner.get("/schedule")).toMatchObject({
      jobs: [],
      lostDays: [{ day: "2027-01-15", assigneeIds: [owner.id] }],
    });
    await owner.patch(`/jobs/${job.id}`, days("01-15"));
    expect((await owner.get("/schedule")).lostDays).toEqual([]);
  });

  it("saves nothing unseen when a job was added since the preview", async () => {
    const owner = await api.newOwner();
    await enterJob(owner, days("01-12"));
    const shown = await plan(owner, { ...WET_TUESDAY, dryRun: true });
    await enterJob(owner, days("01-12"));
    const before = await databaseContents(api.db);

    const refused = await refusal(owner, { ...WET_TUESDAY, previewTag: shown.tag });

    expect(refused).toMatchObject({ statusCode: 409, problems: [{ field: "previewTag" }] });
    expect(await databaseContents(api.db)).toEqual(before);
    const fresh = await plan(owner, { ...WET_TUESDAY, dryRun: true });
    expect((await plan(owner, { ...WET_TUESDAY, previewTag: fresh.tag })).jobs).toHaveLength(2);
  });

  it("refuses to push more than 500 jobs", async () => {
    const owner = await api.newOwner();
    const wet = await enterJob(owner, days("01-12"));
    await copyJob(
      api.db,
      (await enterJob(owner, days("01-13"))).id,
      Array.from({ length: 500 }, (_, n) => ({ number: 100 + n })),
    );
    expect(await refusal(owner, WET_TUESDAY)).toMatchObject({
      statusCode: 400,
      message: expect.stringMatching(/more than 500 jobs/),
    });
    expect(await owner.get(`/jobs/${wet.id}`)).toMatchObject(days("01-12"));
  });
});

it("closes days, and keeps each job whole and each person's jobs in order", async () => {
  const owner = await api.newOwner();
  const cam = await api.newCrew(owner);
  for (const [first, last] of [["01-21", "01-26"], ["01-27"], ["01-28", "01-29"], ["02-01"]]) {
    await enterJob(owner, { ...days(first, last), assigneeIds: [cam.id] });
  }
  const request = { close: [{ from: "2027-01-26", to: "2027-01-28", name: "Shutdown" }], pushLater: true };

  const preview = await plan(owner, { ...request, dryRun: true });

  expect((await owner.get("/company")).closedDays).toEqual([]);
  expect(spans(preview.jobs)).toEqual([
    "J-0001 lost_day 01-21 01-29",
    "J-0002 lost_day 02-01 02-01",
    "J-0003 lost_day 02-02 02-03",
    "J-0004 pushed 02-04 02-04",
  ]);
  expect(preview.jobs.map(({ dayCount, was }) => dayCount - was.dayCount)).toEqual([0, 0, 0, 0]);
  expect(await plan(owner, { ...request, previewTag: preview.tag })).toEqual(preview);
  expect(await owner.get("/schedule?week=2027-01-25")).toMatchObject({
    closedDays: request.close,
    lostDays: [],
    clashes: [],
  });
  expect((await alertTexts(cam))[3]).toMatch(/^Shutdown: no work on Tue 26 Jan\. J-0001 /);
});

it("tells the crew of new days that leave the dates as they were", async () => {
  const owner = await api.newOwner();
  const cam = await api.newCrew(owner);
  const job = await enterJob(owner, { ...days("01-15", "01-18"), assigneeIds: [cam.id] });
  await plan(owner, { changes: [{ jobId: job.id, days: jan(15, 16, 18) }] });
  expect((await alertTexts(cam))[0]).toMatch(/Working days: Fri 15 – Sat 16 Jan, Mon 18 Jan\.$/);
  expect(await owner.patch(`/jobs/${job.id}`, { notes: "Gate code 7" })).toMatchObject({
    extraDays: jan(16),
  });
});

describe("placing a draft", () => {
  it("schedules it on business days, and tells its crew", async () => {
    const owner = await api.newOwner();
    const cam = await api.newCrew(owner);
    await owner.post("/closed-days", { from: "2027-01-26", to: "2027-01-26", name: "Australia Day" });
    const { id: jobId } = await enterJob(owner, { status: "draft", assigneeIds: [] });
    const place = { firstDay: "2027-01-22", dayCount: 3 };
    expect((await refusal(owner, { changes: [{ jobId, place }] })).message).toMatch(/crew member is needed/);

    const { jobs } = await plan(owner, { changes: [{ jobId, place: { ...place, assigneeIds: [cam.id] } }] });

    expect(jobs).toMatchObject([{ dayCount: 3, was: null }]);
    expect(await cam.get(`/jobs/${jobId}`)).toMatchObject({ status: "scheduled", ...days("01-22", "01-27") });
    expect(await alertTexts(cam)).toEqual([
      "You are on J-0001 Footpath, 1 King St. It starts Fri 22 Jan, 7:00 am. Working days: Fri 22 Jan, Mon 25 Jan, Wed 27 Jan.",
    ]);
  });

  it("first warns of a clash, the past, leave and a crew that has gone", async () => {
    const owner = await api.newOwner();
    const gus = await api.newCrew(owner, "Gus");
    await enterJob(owner, days("01-12"));
    await owner.post("/leave", { userId: owner.id, from: "2027-01-13", to: "2027-01-20" });
    const { id: jobId } = await enterJob(owner, {
      ...days("01-08", "01-13"),
      status: "draft",
      assigneeIds: [gus.id],
    });
    await owner.patch(`/team/${gus.id}`, { active: false });
    const preview = (place) => plan(owner, { dryRun: true, changes: [{ jobId, place }] });

    expect((await preview({})).warnings).toMatchObject([
      { kind: "past", days: ["2027-01-08"] },
      { kind: "no_crew", userIds: [gus.id] },
    ]);
    expect(await preview({ firstDay: "2027-01-11", assigneeIds: [owner.id] })).toMatchObject({
      clashes: [{ days: jan(12), isNew: true }],
      warnings: [{ kind: "away", userIds: [owner.id], days: jan(13, 14) }],
    });
    expect((await owner.get(`/jobs/${jobId}`)).status).toBe("draft");
  });
});

it("saves exactly what it previewed, whatever the calendar and the zone", async () => {
  const owner = await api.newOwner();
  const crew = [owner.id, (await api.newCrew(owner)).id];
  const anyDay = fc.nat(9).map((n) => addDays("2027-03-26", n));
  const anyRound = fc.record({
    settings: fc.record({
      timeZone: fc.constantFrom("Australia/Sydney", "Europe/London", "America/Santiago"),
      workWeek: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 3 }),
    }),
    added: fc.array(fc.tuple(anyDay, fc.nat(3), fc.subarray(crew, { minLength: 1 })), {
      minLength: 3,
      maxLength: 3,
    }),
    kind: fc.constantFrom("rain", "close", "move", "days"),
    day: anyDay,
  });
  let pushed = 0;
  for (const { settings, added, kind, day } of fc.sample(anyRound, { seed: 2027, numRuns: 12 })) {
    await owner.patch("/company", settings);
    const on = (someDay, hour) => instantAt(someDay, hour * HOUR_MS, settings.timeZone);
    let jobId;
    for (const [first, more, assigneeIds] of added) {
      const job = await enterJob(owner, {
        startAt: on(first, 7),
        endAt: on(addDays(first, more), 15),
        assigneeIds,
      });
      await addOrder(owner, job, { deliveryAt: on(first, 9) });
      jobId = job.id;
    }
    const change = {
      rain: { rainedOut: day },
      close: { close: [{ from: day, to: day, name: "Closed" }] },
      move: { changes: [{ jobId, moveTo: day }] },
      days: { changes: [{ jobId, days: [day, addDays(day, 3)] }] },
    }[kind];

    const preview = await plan(owner, { ...change, pushLater: true, dryRun: true });

    expect(await plan(owner, { ...change, pushLater: true })).toEqual(preview);
    for (const { id, startAt, endAt, skippedDays, extraDays, cause } of preview.jobs) {
      const moved = preview.deliveries.find((delivery) => delivery.jobId === id);
      const materials = [moved ? { deliveryAt: moved.deliveryAt } : {}];
      expect(await owner.get(`/jobs/${id}`)).toMatchObject({
        startAt,
        endAt,
        skippedDays,
        extraDays,
        materials,
      });
      pushed += Number(cause === "pushed");
    }
  }
  expect(pushed).toBeGreaterThan(0);
});
