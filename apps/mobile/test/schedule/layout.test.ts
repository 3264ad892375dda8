import {
  attentionEntry,
  attentionSummary,
  withoutMirroredClashes,
} from "../../src/screens/schedule/attention/attention-entries";
import { weekConcrete } from "../../src/screens/schedule/concrete/week-concrete";
import { listOf, weekDates, weekFromNow } from "../../src/screens/schedule/wording";
import { job, march, TODAY, trouble } from "./fixtures";

test("two jobs that name each other are one clash, under the job not yet started", () => {
  const [started, waiting, third] = [
    job(2, 18, 18, { status: "in_progress" }),
    job(1, 17, 18),
    job(3, 18, 18),
  ];
  const items = [
    trouble("clash", started, waiting),
    trouble("clash", waiting, started),
    trouble("clash", third, started),
    trouble("unmeasured", third),
  ];
  const listed = withoutMirroredClashes(items);
  const entries = listed.map((item) => attentionEntry(item, TODAY, () => "Ana", "Australia/Sydney"));
  expect(entries.map((entry) => [entry.job.ref, entry.detail])).toEqual([
    ["J-0001", "Ana is also on J-0002, tomorrow"],
    ["J-0003", "Ana is also on J-0002, tomorrow"],
    ["J-0003", "Starts tomorrow"],
  ]);
  expect(entries[0]).toMatchObject({ fix: "move", otherFix: "changeCrew" });
  expect(attentionSummary(listed)).toMatch(/^2\sclashes · 1\sunmeasured$/);
});

test("the week's concrete leaves out finished jobs and excavation, and adds up exactly", () => {
  const jobs = [
    job(1, 15, 15, { status: "completed", toOrderM3: 1 }),
    job(2, 18, 18, { needM3: 0, bookedM3: 0 }),
    job(3, 18, 18, { needM3: 0.2, bookedM3: 0.2 }),
    job(4, 18, 18, { needM3: 0.4, bookedM3: 0.4 }),
  ];
  expect(weekConcrete(jobs)).toEqual({ short: [], unmeasured: [], booked: jobs.slice(2), bookedM3: 0.6 });
});

test("weeks are named from Monday to Sunday", () => {
  expect([march(15), march(22), "2027-03-08"].map((monday) => weekFromNow(monday, march(21)))).toEqual([
    "This week",
    "Next week",
    "Last week",
  ]);
  expect(weekDates("2026-12-28")).toBe("28 Dec–3 Jan");
});

test("a long list of names is cut with a count", () => {
  expect(listOf(["Ana", "Ben", "Cal"])).toBe("Ana, Ben and Cal");
  expect(listOf(["Ana", "Ben", "Cal", "Dee"])).toBe("Ana, Ben and 2 more");
});
