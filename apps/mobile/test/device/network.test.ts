import { Platform } from "react-native";

import { request } from "../../src/api/http";
import { setServerUrl, signIn } from "../../src/session/session";
import { networkStore } from "../../src/session/state";
import { saveChange } from "../../src/session/writes";
import { AT, newMeasurement, SERVER } from "../offline/fixtures";
import { enterAs, runApp, server, settle, unsent, writesSeen } from "../offline/running-app";
import { cutShort, serveOnNetwork } from "../support/device/fetch";
import { setOnline } from "../support/device/netinfo";

runApp();

const isOnline = (): boolean => networkStore.getState().online;

test("a reply that is cut mid-body does not freeze the Outbox", async () => {
  await enterAs("cut");
  const route = "POST /jobs/job/measurements";
  server.replies.set(route, ({ body }) => {
    server.replies.delete(route);
    return cutShort(new Response(JSON.stringify(body)));
  });
  await saveChange(newMeasurement("first"));
  await saveChange(newMeasurement("second"));
  await settle(60_000);
  expect(writesSeen().map(({ body }) => body.id)).toEqual(["first", "first", "second"]);
  expect(unsent()).toEqual([]);
});

test("on Wi-Fi with no internet, the app is online while our server responds", async () => {
  await enterAs("yard");
  setOnline(true, { hasInternet: false });
  await saveChange(newMeasurement("in the yard"));
  await settle(120_000);
  expect([isOnline(), unsent()]).toEqual([true, []]);
});

test("behind a Wi-Fi portal the app is offline, and notices when it is let through", async () => {
  server.replies.set("GET /health", () => new Response("<html>Sign in to Wi-Fi</html>"));
  await enterAs("portal");
  expect(isOnline()).toBe(false);
  server.replies.delete("GET /health");
  await settle(5000);
  expect(isOnline()).toBe(true);
});

test("only our own server is ever probed", async () => {
  await enterAs("private");
  await settle(120_000);
  expect(server.calls.filter(({ route }) => !/^[A-Z]+ \//.test(route))).toEqual([]);
  expect(server.calls.map(({ route }) => route)).toContain("GET /health");
});

test("a phone's refusal of plain HTTP is named", async () => {
  const refusal = Platform.select({
    android:
      "java.net.UnknownServiceException: CLEARTEXT communication to 192.168.1.20 not permitted by network security policy",
    ios: "The resource could not be loaded because the App Transport Security policy requires the use of a secure connection.",
  });
  serveOnNetwork(() => Promise.reject(new Error(refusal)));
  setServerUrl("192.168.1.20:8000");
  await expect(signIn({ email: "owner@example.com", password: "a long password" })).rejects.toThrow(
    "Use the server's https:// address.",
  );
});

test("only a fresh response from our server tells how far this clock is off", async () => {
  const onClockOffset = jest.fn();
  const headers = { Date: new Date(Date.parse(AT) - 3_600_000).toUTCString() };
  const replies = {
    fresh: () => new Response("{}", { headers }),
    portal: () => new Response("<html></html>", { headers }),
    cached: () => new Response("{}", { headers: { ...headers, "Cache-Control": "private, max-age=600" } }),
    suspended() {
      jest.setSystemTime(Date.now() + 600_000);
      return new Response("{}", { headers });
    },
  };
  for (const reply of Object.values(replies)) {
    serveOnNetwork(async () => reply());
    await request({ serverUrl: SERVER, token: null, onClockOffset }, { method: "GET", path: "/me" }).catch(
      () => null,
    );
  }
  expect(onClockOffset.mock.calls).toEqual([[3_600_000]]);
});
