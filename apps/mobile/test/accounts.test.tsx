import type { Alert } from "@concrete/domain";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { App } from "../App";
import { networkStore, signedInAccount } from "../src/session/state";
import { restoreSession, setServerUrl } from "../src/session/session";
import { saveChange } from "../src/session/writes";
import { AlertsScreen } from "../src/screens/alerts/AlertsScreen";
import { SettingsScreen } from "../src/screens/settings/SettingsScreen";
import { TeamScreen } from "../src/screens/team/TeamScreen";
import { answerDialogsWith, renderScreen, type Setting, settle, signInToStandIn } from "./support/render";
import { profileOf, Refusal, SERVER_URL, serveStandIn, signedInAs } from "./support/stand-in";

const ALERT: Alert = {
  id: "alert",
  userId: "crew",
  jobId: "job",
  kind: "material",
  text: "Concrete for J-0001 comes tomorrow.",
  sentAt: "2027-03-16T21:15:00.000Z",
  read: false,
  reminderForOrderId: null,
};
const ONE_UNREAD = { items: [ALERT], nextCursor: null, unreadCount: 1, unreadJobIds: ["job"] };

function press(name: string | RegExp): void {
  fireEvent.press(screen.getByRole("button", { name }));
}

test("a refused sign-in says why and keeps the email; the next one opens Jobs", async () => {
  const { responses } = serveStandIn("manager", {
    "POST /auth/login": new Refusal(401, "Wrong email or password."),
  });
  await restoreSession();
  setServerUrl(SERVER_URL);
  render(<App />);
  fireEvent.changeText(screen.getByLabelText("Email"), "manager@example.com");
  fireEvent.changeText(screen.getByLabelText("Password"), "a guess");
  press("Sign in");
  await screen.findByText("Wrong email or password.");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("manager@example.com");

  responses["POST /auth/login"] = signedInAs("manager");
  press("Sign in");
  expect(await screen.findByText("No jobs yet", {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test.each<[Setting["role"], Setting["size"], string[]]>([
  ["manager", "phone", ["Jobs", "Schedule", "Reports", "Calculator", "More, 1 unread"]],
  [
    "manager",
    "tablet",
    ["Jobs", "Schedule", "Reports", "Calculator", "Alerts, 1 unread", "Team", "Settings"],
  ],
  ["crew", "phone", ["Jobs", "Calculator", "Alerts, 1 unread", "Settings"]],
])("a %s on a %s gets their own tabs", async (role, size, names) => {
  await signInToStandIn({ role, size, responses: { "GET /alerts": ONE_UNREAD } });
  render(<App />);
  await screen.findByRole("tab", { name: /1 unread/ }, { timeout: 20_000 });
  expect(screen.getAllByRole("tab")).toEqual(names.map((name) => screen.getByRole("tab", { name })));
});

test("an alert opens its job and is marked read", async () => {
  const responses = { "GET /alerts": ONE_UNREAD, "POST /alerts/alert/read": null };
  const { currentRoute, callsTo } = await renderScreen(<AlertsScreen />, { role: "crew", responses });
  fireEvent.press(await screen.findByText(ALERT.text));
  await settle();
  expect(currentRoute()).toMatchObject({ name: "JobSheet", params: { jobId: "job" } });
  expect(callsTo("POST /alerts/alert/read")).toHaveLength(1);
});

test("an invite code goes to the share sheet with the server's address", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const responses = { "POST /invites": { code: "ABCD2345", expiresAt: "2027-03-23T21:15:00.000Z" } };
  await renderScreen(<TeamScreen />, { responses });
  press("Create invite code");
  await screen.findByText("ABCD-2345");
  await settle();
  press("Share code");
  await settle();
  expect(share.mock.calls[0]?.[0].message).toContain(`${SERVER_URL} with the invite code ABCD-2345`);
});

test("default waste is checked before it is sent, and read as people type it", async () => {
  const responses = { "PATCH /me": { ...profileOf("crew"), defaultWastePct: 7.5 } };
  const { callsTo } = await renderScreen(<SettingsScreen />, { role: "crew", responses });
  expect(screen.queryByText("Time zone")).toBeNull();
  press(/Default waste/);
  fireEvent.changeText(screen.getByDisplayValue("10"), "31");
  press("Save");
  await screen.findByText("Waste must be from 0 to 30.");

  fireEvent.changeText(screen.getByDisplayValue("31"), " 7,5 ");
  await settle();
  press("Save");
  await screen.findByText("7.5%");
  expect(callsTo("PATCH /me").map(({ body }) => body)).toEqual([{ changes: { defaultWastePct: 7.5 } }]);
});

test("signing out says how many items are unsent", async () => {
  await renderScreen(<SettingsScreen />, { role: "crew" });
  await act(async () => {
    networkStore.setState({ online: false });
    await saveChange({ entity: "job", jobId: "job", op: "command", command: "start" });
  });
  const dialogs = answerDialogsWith("Sign out");
  press("Sign out");
  await waitFor(() => expect(signedInAccount()).toBeNull());
  expect(dialogs).toHaveBeenCalledWith(
    "Sign out?",
    expect.stringContaining("1 unsent item"),
    expect.anything(),
    expect.anything(),
  );
});
