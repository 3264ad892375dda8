import { jobs } from "@concrete/database";
import { parse } from "csv-parse/sync";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { alertsAbout, photoForm, textsAbout, useFirm } from "./jobs/fixtures.js";
import { at, days } from "./support/job-book.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();
const firm = useFirm(api);
const iso = (time) => new Date(at(time)).toISOString();
const dayOf = async (day?) => (await firm.owner.get(day ? `/today?day=2027-${day}` : "/today")).jobs;
const entry = async (job, day?) => (await dayOf(day)).find(({ id }) => id === job.id);
const start = (job, time?, who = firm.cam) =>
  who.post(`/jobs/${job.id}/start`, { startedAt: time && at(time) });
const shoot = (job, stage, time, more = {}) =>
  firm.cam.post(`/jobs/${job.id}/photos`, photoForm({ stage, takenAt: at(time), ...more }));

beforeEach(() => api.clock.set(at("01-14 16:00")));

describe("the day on site", () => {
  it("says who started and signed off, and when they tapped, on each day as it stood", async () => {
    const job = await firm.scheduled(days("01-11", "01-15"));
    await start(job, "01-12 06:55");
    await start(job, "01-12 07:30", firm.dee);
    await firm.finish(job, { signedAt: at("01-14 14:10"), checklist: { Joints: false, Clean: true } });

    const started = { by: firm.cam.id, at: iso("01-12 06:55") };
    expect(await entry(job, "01-11")).toMatchObject({ state: "not_started", started: null, signedOff: null });
    expect(await entry(job, "01-13")).toMatchObject({ state: "under_way", started, signedOff: null });
    expect(await entry(job)).toMatchObject({
      state: "signed_off",
      started,
      signedOff: { by: firm.cam.id, at: iso("01-14 14:10"), untickedCount: 1 },
    });
    expect(await entry(job, "01-15")).toBeUndefined();
  });

  it.each([
    ["no time", undefined],
    ["a time in the future", "2027-01-15T07:00:00+11:00"],
    ["a clock that was reset", "2010-01-01T00:00:00Z"],
  ])("stamps a start with %s as it arrives", async (_, startedAt) => {
    const job = await firm.scheduled(days("01-14"));
    await firm.cam.send("POST", `/jobs/${job.id}/start`, startedAt && { startedAt });
    expect((await entry(job)).started).toEqual({ by: firm.cam.id, at: iso("01-14 16:00") });
  });

  it("lists work off the plan, and neither drafts, cancelled jobs nor another company's", async () => {
    const early = await firm.scheduled(days("01-19"));
    await start(early, "01-13 09:00");
    const visited = await firm.scheduled(days("01-20"));
    await shoot(visited, "before", "01-13 00:00");
    const over = await firm.scheduled(days("01-11"));
    await start(over, "01-11 07:00");
    const draft = await firm.draft(days("01-13"));
    const cancelled = await firm.started(days("01-13"));
    await shoot(cancelled, "before", "01-13 08:00");
    await firm.owner.post(`/jobs/${cancelled.id}/cancel`);

    const states = async (day?) => {
      const listed = await dayOf(day);
      return [early, visited, over, draft, cancelled].map(
        (job) => listed.find(({ id }) => id === job.id)?.state,
      );
    };
    expect(await states("01-12")).toEqual(Array(5).fill(undefined));
    expect(await states("01-13")).toEqual(["under_way", "not_started", undefined, undefined, undefined]);
    expect(await states()).toEqual([undefined, undefined, "under_way", undefined, undefined]);
    expect((await (await api.newOwner()).get("/today?day=2027-01-13")).jobs).toEqual([]);
  });

  it("shows a rained-out job on the day that it lost", async () => {
    const job = await firm.scheduled(days("01-14"));
    await firm.owner.post("/schedule/changes", { changes: [{ jobId: job.id, loseDay: "2027-01-14" }] });
    expect((await entry(job)).state).toBe("rained_out");
    expect((await entry(job, "01-15")).state).toBe("not_started");
  });

  it("counts as under way a job whose start has no stamp, and an old job entered later", async () => {
    const unstamped = await firm.started(days("01-12", "01-14"));
    await api.db.update(jobs).set({ startedAt: null, startedBy: null }).where(eq(jobs.id, unstamped.id));
    expect(await entry(unstamped, "01-12")).toMatchObject({ state: "under_way", started: null });

    const old = await firm.started(days("01-05", "01-06"));
    await firm.finish(old, { signedAt: at("01-06 15:00") });
    expect(await entry(old, "01-05")).toMatchObject({ state: "under_way", started: null });
    expect(await entry(old)).toBeUndefined();
  });

  it("puts the newest photo first, and keeps a defect in view behind many others", async () => {
    const job = await firm.started(days("01-14"));
    await shoot(job, "before", "01-13 23:59");
    const defect = await shoot(job, "defect", "01-14 08:00");
    for (let minute = 25; minute > 10; minute -= 1) await shoot(job, "pour", `01-14 15:${minute}`);

    const [first] = await dayOf();
    expect(first).toMatchObject({ id: job.id, photoCount: 16, defectCount: 1 });
    expect(first.photos).toHaveLength(13);
    expect([first.photos[0].takenAt, first.photos[12]]).toEqual([iso("01-14 15:25"), defect]);
  });
});

describe("managers' alerts", () => {
  const title = (job) => `${job.ref} Footpath, Newtown`;

  it("tell of a sign-off once, with its time and any unticked item", async () => {
    const job = await firm.started();
    await firm.finish(job, { signedAt: at("01-14 14:10"), checklist: { Joints: false } });
    await firm.dee.send("POST", `/jobs/${job.id}/sign-off`, {});
    expect(await alertsAbout(firm.owner, job)).toMatchObject([
      {
        kind: "task",
        text: `Cam signed off ${title(job)}, on Thu 14 Jan, 2:10 pm. 1 checklist item not ticked.`,
      },
    ]);
    expect((await textsAbout(firm.dee, job)).join()).not.toContain("signed off");
  });

  it("tell of each defect photo once, however it is relabelled", async () => {
    const job = await firm.started();
    const relabel = (photo, stage) => firm.cam.patch(`/jobs/${job.id}/photos/${photo.id}`, { stage });
    const cracked = await shoot(job, "defect", "01-14 09:00", { caption: "Crack in bay 2" });
    const poured = await shoot(job, "pour", "01-14 10:00");
    for (const stage of ["defect", "pour", "defect"])
      for (const photo of [cracked, poured]) await relabel(photo, stage);
    await firm.owner.post(`/jobs/${job.id}/photos`, photoForm({ stage: "defect" }));
    expect(await alertsAbout(firm.owner, job)).toMatchObject([
      { kind: "task", text: `Cam reports a defect on ${title(job)}: “Crack in bay 2”` },
      { kind: "task", text: `Cam reports a defect on ${title(job)}.` },
    ]);
  });

  it("tell of a late defect photo once, as a defect", async () => {
    const job = await firm.started();
    await firm.finish(job);
    await shoot(job, "defect", "01-14 09:00");
    expect((await textsAbout(firm.owner, job)).slice(1)).toEqual([
      `Late defect photo on ${title(job)}: it arrived from Cam after sign-off.`,
    ]);
  });
});

describe("the programme", () => {
  it("lists one client's open jobs in the forecast's weeks, by first day, with no price", async () => {
    const client = "O’Brien Homes";
    const add = (fields) =>
      firm.scheduled({ client, clientRef: "=PO 7", quotedPrice: "48213.57", ...fields });
    const later = await add(days("02-12", "02-16"));
    const first = await add(days("01-08", "01-11"));
    await start(first);
    await add(days("02-15"));
    await firm.draft({ client });
    const done = await add({});
    await start(done);
    await firm.finish(done);

    const read = async (query) => (await firm.owner.send("GET", `/programme.csv${query}`)).bytes.toString();
    const text = await read("?client=o'brien%20%20homes");
    const site = [client, "'=PO 7", "Footpath", "1 King St", "Newtown"];
    expect(parse(text, { bom: true })).toEqual([
      "Ref,Client,Client ref,Job type,Address,Suburb,Start date,End date,Working days,Status".split(","),
      [first.ref, ...site, "2027-01-08", "2027-01-11", "2", "in_progress"],
      [later.ref, ...site, "2027-02-12", "2027-02-16", "3", "scheduled"],
    ]);
    const other = await firm.scheduled();
    expect(await read("")).toContain(other.ref);
    expect(await read("?from=2027-02-15")).not.toContain(first.ref);
  });
});
