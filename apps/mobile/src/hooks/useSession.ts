import { type Company, type Day, dayOf, type Profile } from "@concrete/domain";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { type Account, type SessionState, sessionStore, type Workspace } from "../session/state";

const DAY_CHECK_MS = 30_000;

/** For the app's root and the sign-in screens. */
export function useSessionStatus(): Omit<SessionState, "account"> {
  return useStore(sessionStore);
}

function useAccount(): Account {
  const account = useStore(sessionStore, (state) => state.account);
  if (!account) throw new Error("This screen needs a signed-in user.");
  return account;
}

export function useSession(): { user: Profile; company: Company; serverUrl: string } {
  const { user, company, workspace } = useAccount();
  return { user, company, serverUrl: workspace.connection.serverUrl };
}

export function useWorkspace(): Workspace {
  return useAccount().workspace;
}

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, DAY_CHECK_MS);
  return () => clearInterval(timer);
}

/** Today in the company's time zone, wherever the phone is. */
export function useToday(): Day {
  const { timeZone } = useAccount().company;
  return useSyncExternalStore(watchClock, () => dayOf(Date.now(), timeZone));
}
