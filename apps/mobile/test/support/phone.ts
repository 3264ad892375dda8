/**
 * The whole app, launched as index.ts does it, against the stand-in server and fake timers. A relaunch loads
 * every module afresh, so that only what is on the device outlives it.
 */
import type { JobSheet, Role } from "@concrete/domain";
import type * as Testing from "@testing-library/react-native/pure";
import type * as React from "react";
import type * as ReactNative from "react-native";

import type * as Root from "../../App";
import type * as Session from "../../src/session/session";
import type * as Start from "../../src/session/start";
import type * as State from "../../src/session/state";
import type * as DeviceStore from "../../src/platform/storage/device-store";
import { AT } from "../offline/fixtures";
import { serveOnNetwork } from "./device/fetch";
import { setOnline } from "./device/netinfo";
import {
  type Responses,
  type SeenCall,
  SERVER_URL,
  serveStandIn,
  signedInAs,
  type StandIn,
} from "./stand-in";

/** With no cache, every screen must first be compiled. */
const FIRST_LOAD_MS = 300_000;
const WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };

/** The testing library, as loaded with the running app. */
export function ui(): typeof Testing {
  return require("@testing-library/react-native/pure") as typeof Testing;
}

export function pass(ms = 500): Promise<void> {
  return ui().act(() => jest.advanceTimersByTimeAsync(ms));
}

async function launch(now: number): Promise<void> {
  // Loading the testing library resets the fake clock, so it goes first.
  ui();
  jest.useFakeTimers({ now });
  (require("react-native") as typeof ReactNative).Dimensions.set({ window: WINDOW, screen: WINDOW });
  const { createElement } = require("react") as typeof React;
  await (require("../../src/session/start") as typeof Start).startApp();
  ui().render(createElement((require("../../App") as typeof Root).App));
  await pass();
}

/** Jest lays nothing out, so a list never gets past its first screen. This makes that screen hold a whole page. */
export async function stretchScreen(): Promise<void> {
  const window = { ...WINDOW, height: 8000 };
  const { Dimensions } = require("react-native") as typeof ReactNative;
  await ui().act(async () => Dimensions.set({ window, screen: window }));
}

/** The system ends the app without warning, and the user opens it again. */
export async function killAndRelaunch(): Promise<void> {
  await ui().cleanupAsync();
  jest.clearAllTimers();
  jest.resetModules();
  await launch(Date.now());
}

export async function loseSignal(): Promise<void> {
  serveOnNetwork(() => Promise.reject(new Error("The network is unreachable.")));
  await ui().act(async () => setOnline(false));
}

/** Accepts a new record as it was sent. */
export function accepted({ body }: SeenCall): object {
  return { jobId: "job", createdBy: "crew", createdAt: AT, updatedAt: AT, ...(body as object) };
}

/** Gives the phone a connection to a server that has this job. */
export async function connect(role: Role, job: JobSheet, responses: Responses = {}): Promise<StandIn> {
  const server = serveStandIn(role, {
    "POST /auth/login": signedInAs(role),
    "GET /jobs/open": { tags: [], items: [job] },
    [`GET /jobs/${job.id}`]: job,
    ...responses,
  });
  await ui().act(async () => setOnline(true));
  await pass(1000);
  return server;
}

/** Of several with this name, the last is on top. */
export async function tap(name: string | RegExp, role = "button"): Promise<void> {
  const { fireEvent, screen } = ui();
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await pass();
}

export async function type(label: string, text: string): Promise<void> {
  const { fireEvent, screen } = ui();
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

export function shows(text: string | RegExp): boolean {
  return ui().screen.queryAllByText(text).length > 0;
}

export async function signIn(role: Role, job: JobSheet, responses?: Responses): Promise<StandIn> {
  const server = await connect(role, job, responses);
  await type("Email", `${role}@example.com`);
  await type("Password", "a long password");
  await tap("Sign in");
  await pass(1000);
  return server;
}

/** Makes the phone's dialogs answer with the button of this label. */
export function answerDialogsWith(label: string): void {
  jest
    .spyOn((require("react-native") as typeof ReactNative).Alert, "alert")
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === label)?.onPress?.(),
    );
}

/** Call once at the top of a test file. Each test starts at the sign-in screen, and must leave nothing unsent. */
export function runPhone(): void {
  process.env.EXPO_PUBLIC_API_URL = SERVER_URL;
  beforeAll(() => void require("../../App"), FIRST_LOAD_MS);
  // SQLite is compiled on real timers.
  beforeAll(() =>
    (require("../../src/platform/storage/device-store") as typeof DeviceStore).openDeviceStore(),
  );
  beforeEach(() => launch(Date.parse(AT)));
  afterEach(async () => {
    await ui().cleanupAsync();
    setOnline(true);
    const isSignedIn = (require("../../src/session/state") as typeof State).signedInAccount();
    if (isSignedIn) await (require("../../src/session/session") as typeof Session).signOut();
    await pass();
    jest.useRealTimers();
  });
}
