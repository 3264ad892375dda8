/** The app-wide stores that hooks read. */
import type { Company, Profile } from "@concrete/domain";
import { createStore } from "zustand/vanilla";

import type { Connection } from "../api/http";
import type { KeptWork } from "./kept-work";
import type { Outbox } from "../offline/outbox/outbox";
import type { ReadCache } from "../offline/cache/read-cache";
import type { Sender } from "../offline/outbox/sender";

/** What belongs to one user on one server, for as long as they are signed in. */
export interface Workspace {
  /** The key of its rows on the device. */
  owner: string;
  connection: Connection;
  cache: ReadCache;
  outbox: Outbox;
  sender: Sender;
  /** What other people left unsent on this device. */
  keptForOthers: KeptWork[];
}

export interface Account {
  user: Profile;
  company: Company;
  workspace: Workspace;
}

export interface SessionState {
  status: "starting" | "signedOut" | "signedIn";
  serverUrl: string;
  /** Outlives sign-out, for the screens that render once more on their way out. */
  account: Account | null;
  /** For the sign-in screen: why the user was signed out, and what is still unsent. */
  signOutNotice: string | null;
  /** The tab to reopen on. With none, as after a sign-in, the app opens on Jobs. */
  lastTab: string | null;
}

export const sessionStore = createStore<SessionState>(() => ({
  status: "starting",
  serverUrl: "",
  account: null,
  signOutNotice: null,
  lastTab: null,
}));

export const networkStore = createStore<{ online: boolean }>(() => ({ online: true }));

export function signedInAccount(): Account | null {
  const { status, account } = sessionStore.getState();
  return status === "signedIn" ? account : null;
}

export function requireAccount(): Account {
  const account = signedInAccount();
  if (!account) throw new Error("Sign in first.");
  return account;
}
