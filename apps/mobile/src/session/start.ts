/** Starts the data layer, and runs its background work for as long as someone is signed in. */
import { AppState } from "react-native";

import { reportCrash, startCrashReports } from "../platform/crash-reports";
import { defaultServerUrl } from "../platform/default-server";
import { watchNetwork } from "../platform/network";
import { pushService } from "../platform/push";
import { createPoller } from "./polling";
import { restoreSession, updateProfile } from "./session";
import { type Account, networkStore, sessionStore, signedInAccount, type Workspace } from "./state";

/** With the time that a poll takes, an open app shows an alert within 30 seconds. */
export const POLL_INTERVAL_MS = 15_000;

async function registerForPush({ user, workspace }: Account): Promise<void> {
  const pushToken = await pushService.register();
  if (!pushToken || pushToken === user.pushToken || signedInAccount()?.workspace !== workspace) return;
  // With no connection, the next start tries again.
  await updateProfile({ pushToken }).catch(() => undefined);
}

function runInBackground(account: Account): () => void {
  const { connection, cache, sender } = account.workspace;
  const poller = createPoller(account.workspace, account.user.id);
  const pollNow = (): void => void poller.then((poll) => poll()).catch(reportCrash);

  function resume(): void {
    sender.reconnected().catch(reportCrash);
    pollNow();
  }

  function catchUp(): void {
    cache.invalidate();
    resume();
  }

  networkStore.setState({ online: true });
  const stopWatching = watchNetwork(connection.serverUrl, (online) => {
    if (online === networkStore.getState().online) return;
    networkStore.setState({ online });
    if (online) catchUp();
  });
  const foreground = AppState.addEventListener("change", (state) => state === "active" && catchUp());
  const timer = setInterval(() => {
    void sender.send();
    pollNow();
  }, POLL_INTERVAL_MS);
  registerForPush(account).catch(reportCrash);
  resume();

  return () => {
    clearInterval(timer);
    foreground.remove();
    stopWatching();
    pushService.clear().catch(reportCrash);
  };
}

let isFollowing = false;

function followSession(): void {
  let running: { workspace: Workspace; stop(): void } | null = null;
  isFollowing = true;
  sessionStore.subscribe(() => {
    const account = signedInAccount();
    if (account?.workspace === running?.workspace) return;
    running?.stop();
    running = account && { workspace: account.workspace, stop: runInBackground(account) };
  });
}

/** Call it once, at launch. It never rejects, and `useSessionStatus` leaves "starting" when it is done. */
export async function startApp(): Promise<void> {
  if (!isFollowing) {
    startCrashReports();
    followSession();
  }
  try {
    await restoreSession();
  } catch (error) {
    reportCrash(error);
    sessionStore.setState({
      status: "signedOut",
      serverUrl: defaultServerUrl(),
      signOutNotice: "The app cannot open its storage. Free some space on this device, and start it again.",
    });
  }
}
