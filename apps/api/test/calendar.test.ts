import { jobs } from "@concrete/database";
import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { at, days, enterJob, readCsv } from "./support/job-book.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();

const jan = (...dates) => dates.map((date) => `2027-01-${date}`);
const AUSTRALIA_DAY = { from: "2027-01-26", to: "2027-01-26", name: "Australia Day" };

describe("the company's calendar", () => {
  it("changes the working days and shares of a job without rewriting it, and reaches the crew", async () => {
    const owner = await api.newOwner();
    const cam = await api.newCrew(owner);
    await enterJob(owner, { ...days("01-22", "01-27"), quotedPrice: "400" });
    const rowVersions = () =>
      api.db
        .select({ version: sql`xmin::text` })
        .from(jobs)
        .orderBy(jobs.id);
    const values = async () =>
      (await owner.get("/forecast")).weeks.slice(1, 3).map((week) => week.quotedValue);
    const before = await rowVersions();
    expect(await values()).toEqual(["100.00", "300.00"]);

    await owner.patch("/company", { workWeek: [6, 1, 2, 3, 4, 5, 5] });
    const closed = await owner.post("/closed-days", AUSTRALIA_DAY);

    expect(await owner.post("/closed-days", AUSTRALIA_DAY)).toEqual(closed);
    expect(await cam.get("/company")).toMatchObject({ workWeek: [1, 2, 3, 4, 5, 6], closedDays: [closed] });
    expect(await values()).toEqual(["200.00", "200.00"]);
    expect(await owner.get("/schedule?week=2027-01-25")).toMatchObject({
      businessDays: jan(25, 27, 28, 29, 30),
      closedDays: [closed],
      jobs: [{ workingDays: jan(25, 27) }],
    });
    await owner.delete(`/closed-days/${closed.id}`);
    expect(await values()).toEqual(["160.00", "240.00"]);
    expect(await rowVersions()).toEqual(before);
  });

  it("adds a state's whole-day public holidays, from today, once", async () => {
    const owner = await api.newOwner({ timeZone: "Australia/Brisbane" });
    const offer = await owner.get("/holidays");
    expect(offer).toMatchObject({ country: "AU", state: null });
    expect(offer.states).toContainEqual({ code: "QLD", name: "Queensland" });

    const { items } = await owner.post("/closed-days/holidays", { state: "qld" });

    const firstDays = items.map(({ from }) => from);
    expect(items[0]).toMatchObject(AUSTRALIA_DAY);
    expect(firstDays).toEqual(expect.arrayContaining(["2027-05-03", "2027-12-28", "2028-12-25"]));
    // Mother's Day, and the evening of Christmas Eve.
    expect(firstDays.filter((day) => ["2027-05-09", "2027-12-24"].includes(day))).toEqual([]);
    expect(await owner.post("/closed-days/holidays", { state: "QLD" })).toEqual({ items: [] });
    expect((await owner.get("/company")).closedDays).toEqual(items);
  });

  it("refuses bad input by its cause, and changes nothing", async () => {
    const owner = await api.newOwner();
    const backwards = { from: "2027-01-14", to: "2027-01-13" };
    for (const [method, path, body, message] of [
      ["PATCH", "/company", { changes: { workWeek: [] } }, "The work week needs at least one day."],
      ["PATCH", "/company", { changes: { workWeek: [0, 1] } }, /from 1 \(Monday\) to 7/],
      ["POST", "/leave", { ...backwards, userId: owner.id }, "Leave cannot end before it starts."],
      ["POST", "/closed-days", { ...backwards, name: "Shutdown" }, "A closure cannot end before it starts."],
      ["POST", "/closed-days", { ...AUSTRALIA_DAY, to: "2072-01-26" }, /at most 2 years/],
      ["POST", "/closed-days", { ...AUSTRALIA_DAY, name: " " }, "A name is needed."],
      ["POST", "/closed-days/holidays", { state: "Narnia" }, /not the code of a state/],
    ]) {
      expect((await owner.send(method, path, body)).body).toMatchObject({
        statusCode: 400,
        message: expect.stringMatching(message),
      });
    }
    expect(await owner.get("/company")).toEqual(owner.company);
    expect(await owner.get("/leave")).toEqual({ items: [] });
  });
});

describe("room for more work", () => {
  async function threeCrew() {
    const owner = await api.newOwner();
    return [
      owner,
      await api.newCrew(owner, "Ann"),
      await api.newCrew(owner, "Bob"),
      await api.newCrew(owner, "Cy"),
    ];
  }

  it("counts the crew's free days, and shows who is free, busy or away", async () => {
    const [owner, ann, bob, cy] = await threeCrew();
    await owner.post("/closed-days", AUSTRALIA_DAY);
    const leave = await owner.post("/leave", { userId: bob.id, from: "2027-01-28", to: "2027-01-29" });
    await enterJob(owner, { ...days("01-25", "01-28"), assigneeIds: [ann.id] });
    api.clock.set(at("01-13 08:00"));

    expect((await owner.get("/forecast")).weeks.map((week) => week.freeDays)).toEqual([9, 15, 7, 15, 15]);
    expect((await owner.get("/forecast/jobs?week=2027-01-25")).week.freeDays).toBe(7);
    expect((await readCsv(owner, "/forecast.csv"))[2]["Free days"]).toBe("7");
    expect((await owner.get("/schedule?week=2027-01-25")).rows.slice(0, 2)).toMatchObject([
      { freeDays: jan(29), leave: [] },
      { freeDays: jan(25, 27), leave: [{ id: leave.id }] },
    ]);
    expect(await owner.get("/schedule/availability?firstDay=2027-01-25&dayCount=3")).toMatchObject({
      days: jan(25, 27, 28),
      items: [
        { state: "busy", busyRefs: ["J-0001"] },
        { state: "away", awayDays: jan(28) },
        { state: "free" },
        { role: "manager" },
      ],
    });
    const evening = new URLSearchParams({ startAt: at("01-28 15:00"), endAt: at("01-28 19:00") });
    expect((await owner.get(`/schedule/availability?${evening}`)).items[0].state).toBe("free");
    const crew = [ann, bob, cy].map(({ id }) => id).join();
    expect(
      (await owner.get(`/schedule/openings?assigneeIds=${crew}&dayCount=3&from=2027-01-19`)).items,
    ).toEqual([
      { firstDay: "2027-01-19", lastDay: "2027-01-21" },
      { firstDay: "2027-02-01", lastDay: "2027-02-03" },
      { firstDay: "2027-02-04", lastDay: "2027-02-08" },
    ]);
  });

  it("offers no run of days that takes in a rained-out one, though that day still counts as free", async () => {
    const owner = await api.newOwner();
    const [ann, bob] = [await api.newCrew(owner, "Ann"), await api.newCrew(owner, "Bob")];
    await enterJob(owner, { ...days("01-12"), assigneeIds: [ann.id] });
    await owner.post("/schedule/changes", { rainedOut: "2027-01-12" });
    const firstDays = async ({ id }, dayCount) =>
      (await owner.get(`/schedule/openings?assigneeIds=${id}&dayCount=${dayCount}`)).items.map(
        ({ firstDay }) => firstDay,
      );

    expect(await firstDays(ann, 1)).toEqual(jan(11, 14, 15));
    expect(await firstDays(bob, 2)).toEqual(jan(13, 15, 19));
    expect((await owner.get("/forecast")).weeks[0].freeDays).toBe(9);
  });

  it("does not call someone on an overdue job free today, and names the job for later days", async () => {
    const owner = await api.newOwner();
    const job = await enterJob(owner, { ...days("01-07", "01-08"), status: "in_progress" });
    const on = async (day) => (await owner.get(`/schedule/availability?firstDay=2027-01-${day}`)).items;

    expect(await owner.get("/schedule")).toMatchObject({
      overdue: [{ id: job.id }],
      rows: [{ freeDays: jan(12, 13, 14, 15), overdueJobIds: [job.id] }],
    });
    expect(await on(11)).toMatchObject([{ state: "busy", busyRefs: [job.ref] }]);
    expect(await on(12)).toMatchObject([{ state: "free", overdueRefs: [job.ref] }]);
  });

  it("flags a job while one of its crew has leave on one of its days", async () => {
    const [owner, ann, bob] = await threeCrew();
    const job = await enterJob(owner, { ...days("02-01", "02-03"), assigneeIds: [ann.id, bob.id] });
    const fields = { userId: bob.id, from: "2027-02-03", to: "2027-02-05" };

    const leave = await owner.post("/leave", fields);

    expect(leave.jobRefs).toEqual([job.ref]);
    expect(await owner.post("/leave", fields)).toEqual(leave);
    expect((await owner.get("/attention")).items).toMatchObject([
      { kind: "short_crew", absentIds: [bob.id], away: [{ userId: bob.id, days: ["2027-02-03"] }] },
    ]);
    await owner.delete(`/leave/${leave.id}`);
    expect((await owner.get("/attention")).items).toEqual([]);
  });

  it("lists the drafts by the page, with a total that the forecast repeats", async () => {
    const owner = await api.newOwner();
    await enterJob(owner, { status: "draft", quotedPrice: "100.50", clientRef: "PO 7" });
    await enterJob(owner, {
      status: "draft",
      quotedPrice: "200",
      address: "9 Bay Rd",
      ...days("01-15", "01-18"),
    });
    await enterJob(owner, { ...days("02-15"), quotedPrice: "400" });
    const sum = { count: 2, value: "300.50" };

    const first = await owner.get("/schedule/drafts?limit=1");

    expect(first).toMatchObject({
      sum,
      items: [{ clientRef: "PO 7", address: "1 King St", dayCount: null }],
    });
    expect(await owner.get(`/schedule/drafts?limit=1&cursor=${first.nextCursor}`)).toMatchObject({
      nextCursor: null,
      items: [{ quotedPrice: "200.00", firstDay: "2027-01-15", dayCount: 2 }],
    });
    expect((await owner.get("/schedule/drafts?q=bay")).sum).toEqual({ count: 1, value: "200.00" });
    expect(await owner.get("/forecast")).toMatchObject({ drafts: sum, laterCount: 1 });
  });
});
