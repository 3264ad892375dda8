import { killAndRelaunch, runPhone, signIn, tap, ui } from "../support/phone";
import { JOB } from "./site";

runPhone();

function isOn(name: string): boolean {
  return ui().screen.queryAllByRole("tab", { name, selected: true }).length === 1;
}

test("the app reopens on Schedule or Reports if it was left there, and otherwise on Jobs", async () => {
  await signIn("manager", JOB);
  for (const [left, reopened] of [
    ["Reports", "Reports"],
    ["Calculator", "Jobs"],
    ["Schedule", "Schedule"],
  ] as const) {
    await tap(left, "tab");
    await killAndRelaunch();
    expect([left, isOn(reopened)]).toEqual([left, true]);
  }
});

test("a sign-in leads to Jobs, wherever the last user was, and so does the launch after it", async () => {
  await signIn("manager", JOB);
  expect(isOn("Jobs")).toBe(true);
  await killAndRelaunch();
  expect(isOn("Jobs")).toBe(true);
});

test("a launch fetches ahead only the sheets whose tags have changed", async () => {
  const server = await signIn("crew", JOB, {
    "GET /jobs/open": ({ query }) => ({ tags: ["same"], items: query.held ? [] : [JOB] }),
    "GET /jobs/sheet-tags": { [JOB.ref]: "first" },
  });
  const fetches = (): number => server.callsTo("GET /jobs/job").length;
  expect(fetches()).toBe(1);
  await killAndRelaunch();
  expect(fetches()).toBe(1);
  server.responses["GET /jobs/sheet-tags"] = { [JOB.ref]: "second" };
  await killAndRelaunch();
  expect(fetches()).toBe(2);
});
