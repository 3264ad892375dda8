import { requireAccount } from "../../src/session/state";
import { enterAs, runApp, server, settle } from "./running-app";

const PATH = "/forecast";
const cache = () => requireAccount().workspace.cache;
const entry = () => cache().store.getState().entries[PATH];

runApp();

async function statusOfRefresh(): Promise<number | undefined> {
  await cache().refresh(PATH);
  return server.calls.findLast(({ route }) => route === `GET ${PATH}`)?.status;
}

beforeEach(async () => {
  server.replies.set(`GET ${PATH}`, { value: "100.00" });
  await enterAs("owner", "manager");
  await cache().refresh(PATH);
});

test("an unchanged response is not downloaded again, and counts as fresh", async () => {
  const before = entry();
  await settle(1000);
  expect(await statusOfRefresh()).toBe(304);
  expect(entry()?.data).toBe(before?.data);
  expect(Date.parse(entry()?.fetchedAt ?? "") - Date.parse(before?.fetchedAt ?? "")).toBe(1000);

  server.replies.set(`GET ${PATH}`, { value: "250.00" });
  expect(await statusOfRefresh()).toBe(200);
  expect(entry()?.data).toMatchObject({ value: "250.00" });
});

test("a copy that was edited here is replaced, even if the server's response is as it was", async () => {
  await cache().edit<object>(PATH, (cached) => ({ ...cached, value: "999.00" }));
  expect(await statusOfRefresh()).toBe(200);
  expect(entry()?.data).toMatchObject({ value: "100.00" });
});
