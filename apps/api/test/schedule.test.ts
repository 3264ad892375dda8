import type { Attention, Availability, Forecast, WeekShares, WeekView } from "@concrete/domain";
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";

import { at, days, enterJob, slab, TRENCH } from "./support/job-book.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();

describe("GET /schedule", () => {
  it("shows a job that began before the week, under each of its crew, and an idle member too", async () => {
    const owner = await api.newOwner();
    const [ann, bob] = [await api.newCrew(owner, "ann"), await api.newCrew(owner, "Bob")];
    const job = await enterJob(owner, {
      ...days("01-08", "01-19"),
      assigneeIds: [ann.id, bob.id],
      parts: [slab(3, 10)],
      booked: [2],
    });
    await enterJob(owner, { ...days("01-12"), status: "draft" });
    await enterJob(owner, { ...days("01-12"), status: "cancelled" });

    const week = await owner.get<WeekView>("/schedule");

    expect(week).toMatchObject({ today: "2027-01-11", weekStart: "2027-01-11", clashes: [] });
    expect(week.jobs).toMatchObject([
      {
        id: job.id,
        place: "1 King St",
        needM3: 3.4,
        bookedM3: 2,
        toOrderM3: 1.4,
        workingDays: week.days.slice(0, 5),
      },
    ]);
    expect(week.rows.map((row) => [row.name, row.jobIds])).toEqual([
      ["ann", [job.id]],
      ["Bob", [job.id]],
      ["Olive Owner", []],
    ]);
  });

  it("stops a completed job at its sign-off", async () => {
    const owner = await api.newOwner();
    await enterJob(owner, { ...days("01-13", "01-22"), signedAt: at("01-08 12:00") });
    expect((await owner.get<WeekView>("/schedule")).jobs).toEqual([]);
    expect((await owner.get<WeekView>("/schedule?week=2027-01-10")).jobs).toMatchObject([
      { workingDays: ["2027-01-08"] },
    ]);
  });

  it("gives a deactivated member a row, with their clashes, only where they have a job", async () => {
    const owner = await api.newOwner();
    const cam = await api.newCrew(owner);
    const first = await enterJob(owner, { ...days("01-12", "01-14"), assigneeIds: [cam.id, owner.id] });
    const second = await enterJob(owner, { ...days("01-14", "01-15"), assigneeIds: [cam.id] });
    await owner.patch(`/team/${cam.id}`, { active: false });

    const week = await owner.get<WeekView>("/schedule");

    expect(week.rows).toMatchObject([
      { userId: cam.id, active: false, clashDays: ["2027-01-14"] },
      { userId: owner.id, clashDays: [] },
    ]);
    expect(week.clashes).toEqual(
      [first, second].map(({ id }) => ({ jobId: id, userId: cam.id, days: ["2027-01-14"] })),
    );
    expect((await owner.get<WeekView>("/schedule?week=2027-01-18")).rows).toHaveLength(1);
  });

  it("takes today from the company's zone", async () => {
    const owner = await api.newOwner({ timeZone: "America/Chicago" });
    expect(await owner.get("/schedule")).toMatchObject({ today: "2027-01-10", weekStart: "2027-01-04" });
  });
});

describe("GET /forecast", () => {
  it("counts a job once, however many people are on it, and lists each job's share", async () => {
    const owner = await api.newOwner();
    const assigneeIds = [owner.id];
    for (const name of ["Ann", "Bob", "Cy"]) assigneeIds.push((await api.newCrew(owner, name)).id);
    await enterJob(owner, {
      ...days("06-07", "06-25"),
      assigneeIds,
      quotedPrice: "45000.00",
      parts: [slab(30), TRENCH],
    });
    await enterJob(owner, { ...days("06-17", "06-21"), quotedPrice: "100.00" });
    await enterJob(owner, { ...days("06-15"), quotedPrice: "7.00", status: "draft" });
    await enterJob(owner, { ...days("06-15"), quotedPrice: "7.00", status: "cancelled" });

    const { weeks, ahead } = await owner.get<Forecast>("/forecast?from=2027-06-09");
    const shares = await owner.get<WeekShares>("/forecast/jobs?week=2027-06-16");

    expect(weeks.map((week) => week.quotedValue)).toEqual([
      "15000.00",
      "15066.66",
      "15033.34",
      "0.00",
      "0.00",
    ]);
    expect(ahead).toEqual({ from: "2027-06-14", to: "2027-07-11", quotedValue: "30100.00", concreteM3: 20 });
    expect(shares.week).toEqual(weeks[1]);
    expect(shares.items).toMatchObject([
      { ref: "J-0001", daysInWeek: 5, daysInAll: 15, value: "15000.00", concreteM3: 10, unmeasured: false },
      { ref: "J-0002", daysInWeek: 2, daysInAll: 3, value: "66.66", concreteM3: 0, unmeasured: true },
    ]);
  });

  it("shares a job that began before this week over all three of its weeks", async () => {
    const owner = await api.newOwner();
    await enterJob(owner, { ...days("01-08", "01-19"), quotedPrice: "1000.01" });
    const values = async (query: string): Promise<string[]> =>
      (await owner.get<Forecast>(`/forecast${query}`)).weeks.slice(0, 3).map((week) => week.quotedValue);
    expect(await values("?from=2027-01-04")).toEqual(["125.00", "625.00", "250.01"]);
    expect(await values("")).toEqual(["625.00", "250.01", "0.00"]);
  });
});

describe("GET /attention", () => {
  it("lists every kind in order, with what each fix needs", async () => {
    const owner = await api.newOwner();
    const gone = await api.newCrew(owner);
    // Booked concrete comes on 31 December, which is not a day of any of these jobs.
    const ready = { parts: [slab(2)], booked: [2] };
    await enterJob(owner, { ...days("03-01"), assigneeIds: [gone.id] });
    await enterJob(owner, { ...days("01-18"), assigneeIds: [owner.id, gone.id] });
    await enterJob(owner, { ...days("01-15"), parts: [slab(3, 10)], booked: [2.5] });
    await enterJob(owner, { ...days("01-08", "01-12"), ...ready });
    await enterJob(owner, { ...days("01-12"), ...ready });
    await enterJob(owner, { ...days("01-05"), ...ready, status: "in_progress" });
    await enterJob(owner, { ...days("01-05"), signedAt: at("01-05 15:00") });
    await owner.patch(`/team/${gone.id}`, { active: false });

    expect((await owner.get<Attention>("/attention")).items).toMatchObject([
      { kind: "overdue", ref: "J-0006", job: { status: "in_progress" } },
      { kind: "delivery_astray", ref: "J-0006" },
      { kind: "not_started", ref: "J-0004" },
      { kind: "clash", ref: "J-0004", clash: { day: "2027-01-12", userIds: [owner.id], otherRef: "J-0005" } },
      { kind: "delivery_astray", ref: "J-0004" },
      { kind: "clash", ref: "J-0005" },
      { kind: "delivery_astray", ref: "J-0005" },
      { kind: "concrete_short", ref: "J-0003", toOrderM3: 1 },
      { kind: "delivery_astray", ref: "J-0003", delivery: { supplier: "Boral", quantity: 2.5 } },
      { kind: "unmeasured", ref: "J-0002" },
      { kind: "short_crew", ref: "J-0002", absentIds: [gone.id] },
      { kind: "no_crew", ref: "J-0001" },
    ]);
  });
});

describe("GET /schedule/availability", () => {
  it("names the other jobs that keep each member busy", async () => {
    const owner = await api.newOwner();
    const [ann, bob] = [await api.newCrew(owner, "Ann"), await api.newCrew(owner, "Bob")];
    const job = await enterJob(owner, days("01-12"));
    await enterJob(owner, { ...days("01-11", "01-13"), assigneeIds: [ann.id] });
    await enterJob(owner, { startAt: at("01-12 15:00"), endAt: at("01-12 18:00"), assigneeIds: [bob.id] });
    const undated = await enterJob(owner, { status: "draft" });
    const busy = async (jobId: string): Promise<string[][]> =>
      (await owner.get<Availability>(`/schedule/availability?jobId=${jobId}`)).items.map(
        (item) => item.busyRefs,
      );

    expect(await busy(job.id)).toEqual([["J-0002"], [], []]);
    expect(await busy(undated.id)).toEqual([[], [], []]);
    expect((await (await api.newOwner()).send("GET", `/schedule/availability?jobId=${job.id}`)).status).toBe(
      404,
    );
  });
});

describe("the owner's views", () => {
  const paths = [
    "/schedule",
    "/attention",
    "/forecast",
    "/forecast/jobs",
    "/forecast.csv",
    "/reports",
    "/reports/jobs",
    "/reports/jobs.csv",
    "/reports/summary.csv",
  ];

  it("are for managers only", async () => {
    const crew = await api.newCrew(await api.newOwner());
    for (const path of [...paths, `/schedule/availability?jobId=${randomUUID()}`]) {
      expect([path, (await crew.send("GET", path)).status]).toEqual([path, 403]);
    }
    expect((await crew.send("POST", "/schedule/changes", { changes: [] })).status).toBe(403);
  });

  it("do not change when another company enters a job", async () => {
    const owner = await api.newOwner();
    const readAll = (): Promise<string[]> =>
      Promise.all(paths.map(async (path) => (await owner.send("GET", path)).bytes.toString()));
    const before = await readAll();
    await enterJob(await api.newOwner(), { ...days("01-11"), quotedPrice: "5.00", status: "in_progress" });
    expect(await readAll()).toEqual(before);
  });

  it.each([
    ["/schedule?week=2027-02-30", "week"],
    ["/forecast?from=tomorrow", "from"],
    ["/schedule/availability?jobId=1", "jobId"],
    ["/reports?from=2027-02-01&to=2027-01-01", "to"],
    ["/reports/jobs.csv?from=2000-01-01&to=2100-01-01", "to"],
    ["/reports?groupBy=day", "groupBy"],
    ["/reports/jobs?qa=all", "qa"],
    ["/reports/jobs?cursor=stale", "cursor"],
  ])("refuse %s, and name the field", async (path, field) => {
    const { body } = await (await api.newOwner()).send("GET", path);
    expect(body).toMatchObject({ statusCode: 400, problems: [{ field }] });
  });
});
