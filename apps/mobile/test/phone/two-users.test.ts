import { alert, order, sheet } from "../offline/fixtures";
import { scheduled, tapNotification, tray } from "../support/device/notifications";
import {
  accepted,
  answerDialogsWith,
  loseSignal,
  pass,
  runPhone,
  shows,
  signIn,
  tap,
  ui,
} from "../support/phone";
import { Refusal, type StandIn } from "../support/stand-in";
import { JOB, PHOTOS, takePhoto } from "./site";

const OTHER_JOB = sheet({
  id: "other",
  ref: "J-0002",
  address: "9 Mill Lane",
  suburb: "",
  client: "Harbour Homes",
});

runPhone();

async function raiseAlerts(server: StandIn, ...ids: string[]): Promise<void> {
  const items = ids.map((id) => alert(id));
  server.responses["GET /alerts"] = {
    items,
    nextCursor: null,
    unreadCount: items.length,
    unreadJobIds: ["job"],
  };
  await pass(30_000);
}

test("the next user sees none of the last one's jobs or notifications, and does not send their photo", async () => {
  const withDelivery = { ...JOB, materials: [order({ deliveryAt: "2027-03-19T20:00:00.000Z" })] };
  await raiseAlerts(await signIn("crew", withDelivery), "opened", "left");
  await ui().act(async () => tapNotification("opened"));
  await pass();
  await loseSignal();
  await takePhoto("Before");
  expect([[...tray.keys()], scheduled.size]).toEqual([["left"], 1]);

  await tap("Back");
  await tap("Settings", "tab");
  answerDialogsWith("Sign out");
  await tap("Sign out");
  expect([tray.size, scheduled.size]).toEqual([0, 0]);

  const second = await signIn("manager", OTHER_JOB, { [PHOTOS]: accepted });
  await pass(30_000);
  expect([shows(/Harbour Homes/), shows(/Kiln Road|Ōtaki/), second.callsTo(PHOTOS)]).toEqual([
    true,
    false,
    [],
  ]);
  await tap("More", "tab");
  await tap(/^Settings/);
  await tap("Sign out");

  const first = await signIn("crew", JOB, { [PHOTOS]: accepted });
  expect(first.callsTo(PHOTOS)).toHaveLength(1);
});

test("a user whom the server signs out leaves nothing in the tray", async () => {
  const server = await signIn("crew", JOB);
  await raiseAlerts(server, "unread");
  expect(tray.size).toBe(1);
  server.responses["GET /alerts"] = new Refusal(401, "Sign in again.");
  await pass(30_000);
  expect([shows(/You were signed out/), tray.size]).toEqual([true, 0]);
});
