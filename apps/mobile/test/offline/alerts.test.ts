import type { Alert, MaterialOrder } from "@concrete/domain";

import { signOut } from "../../src/session/session";
import { POLL_INTERVAL_MS, startApp } from "../../src/session/start";
import { requireAccount } from "../../src/session/state";
import { pushService } from "../../src/platform/push";
import { setOnline } from "../support/device/netinfo";
import {
  getDevicePushTokenAsync,
  requestPermissionsAsync,
  scheduled,
  shown,
  tapNotification,
} from "../support/device/notifications";
import { alert, order, sheet, signedInAs } from "./fixtures";
import { enterAs, runApp, server, settle } from "./running-app";

const FRIDAY_7AM = "2027-03-18T20:00:00.000Z";
const THURSDAY_7AM = "2027-03-17T20:00:00.000Z";

runApp();

function serveAlerts(...items: Alert[]): void {
  server.replies.set("GET /alerts", { items, nextCursor: null, unreadCount: items.length, unreadJobIds: [] });
}

function serveJob(userId: string, ...materials: MaterialOrder[]): void {
  const job = sheet({ assigneeIds: [userId], materials });
  server.replies.set("GET /jobs/open", { items: [job], tags: [] });
  server.replies.set("GET /jobs/job", job);
}

function reminderTimes(): string[] {
  return [...scheduled.values()].map(({ trigger }) => new Date(trigger?.timestamp ?? NaN).toISOString());
}

test("a new alert is raised once, within 30 seconds, and earlier ones never", async () => {
  const received = jest.fn();
  const stop = pushService.onReceive(received);
  serveAlerts(alert("old"));
  await enterAs("polled");
  serveAlerts(alert("new"), alert("old"));
  await settle(30_000);
  await startApp();
  await settle(30_000);
  stop();
  expect(shown.map(({ content }) => content.body)).toEqual(["Alert new"]);
  expect(received.mock.calls).toEqual([[expect.objectContaining({ id: "new", jobId: "job" })]]);
});

test("a worker's sheets are fetched ahead, and open after a restart with no signal", async () => {
  serveJob("ahead");
  await enterAs("ahead");
  setOnline(false);
  server.replies.set("GET /jobs/job", () => Promise.reject(new TypeError("Network request failed")));
  await startApp();
  await settle();
  expect(requireAccount().workspace.cache.peek("/jobs/job")).toMatchObject({ ref: "J-0001" });
});

test("a reminder is set 24 hours ahead, follows a move, and is withdrawn with its order", async () => {
  serveJob("reminded", order({ deliveryAt: FRIDAY_7AM }), order({ id: "soon", deliveryAt: THURSDAY_7AM }));
  await enterAs("reminded");
  expect(reminderTimes()).toEqual([THURSDAY_7AM]);

  serveJob("reminded", order({ deliveryAt: "2027-03-19T20:00:00.000Z" }));
  serveAlerts(alert("moved"));
  await settle(POLL_INTERVAL_MS);
  expect(reminderTimes()).toEqual([FRIDAY_7AM]);

  serveJob("reminded", order({ deliveryAt: FRIDAY_7AM, status: "cancelled" }));
  serveAlerts(alert("cancelled"), alert("moved"));
  await settle(POLL_INTERVAL_MS);
  expect(reminderTimes()).toEqual([]);
});

test("the server's reminder is not raised on top of the device's own", async () => {
  serveJob("twice", order({ deliveryAt: FRIDAY_7AM }));
  await enterAs("twice");
  jest.setSystemTime(new Date(THURSDAY_7AM));
  await settle(POLL_INTERVAL_MS);
  serveAlerts(
    alert("known", { reminderForOrderId: "order", sentAt: THURSDAY_7AM }),
    alert("unknown", { reminderForOrderId: "another", sentAt: THURSDAY_7AM }),
  );
  await settle(POLL_INTERVAL_MS);
  expect(shown.map(({ identifier }) => identifier)).toEqual(["unknown"]);
});

test("signing out withdraws the reminders", async () => {
  serveJob("leaving", order({ deliveryAt: FRIDAY_7AM }));
  await enterAs("leaving");
  expect(scheduled.size).toBe(1);
  await signOut();
  await settle();
  expect(scheduled.size).toBe(0);
});

test("the device's token is sent to the server", async () => {
  getDevicePushTokenAsync.mockResolvedValueOnce("device-1");
  server.replies.set("PATCH /me", { ...signedInAs("token").user, pushToken: "device-1" });
  await enterAs("token");
  expect(server.calls.find(({ route }) => route === "PATCH /me")?.body).toEqual({
    changes: { pushToken: "device-1" },
  });
});

test("with notifications refused, the list of alerts still fills", async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await enterAs("refused");
  serveAlerts(alert("a"));
  await settle(POLL_INTERVAL_MS);
  expect(requireAccount().workspace.cache.peek("/alerts")).toMatchObject({ items: [{ id: "a" }] });
  expect(server.calls.map(({ route }) => route)).not.toContain("PATCH /me");
});

test("the tap that started the app opens its job, once", async () => {
  const open = jest.fn();
  await pushService.schedule(alert("a"));
  tapNotification("a");
  for (let times = 0; times < 2; times += 1) pushService.onOpen(open)();
  expect(open.mock.calls).toEqual([["job"]]);
});
