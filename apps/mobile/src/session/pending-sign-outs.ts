/** Tokens that this device has signed out of, kept until their server has heard. They are used for nothing else. */
import { postLogout } from "../api/accounts";
import { type Connection, hasStatus } from "../api/http";
import { reportCrash } from "../platform/crash-reports";
import { readToken, writeToken } from "../platform/storage/token";

const STORAGE_KEY = "pending-sign-outs";
export const SIGN_OUT_RETRY_MS = 10_000;

let lastChange: Promise<unknown> = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

async function readPending(): Promise<Connection[]> {
  return JSON.parse((await readToken(STORAGE_KEY)) ?? "[]") as Connection[];
}

/** One change at a time, so that none is made to a list that another has replaced. */
function changePending(change: (pending: Connection[]) => Connection[]): Promise<void> {
  const changed = lastChange.then(async () => {
    const pending = change(await readPending());
    await writeToken(pending.length > 0 ? JSON.stringify(pending) : null, STORAGE_KEY);
  });
  lastChange = changed.catch(() => undefined);
  return changed;
}

/** A 401 says that the token has ended already. */
function tellServer(connection: Connection): Promise<boolean> {
  return postLogout(connection).then(
    () => true,
    (error: unknown) => hasStatus(error, 401),
  );
}

async function sendEach(): Promise<void> {
  for (const connection of await readPending()) {
    if (await tellServer(connection)) {
      await changePending((pending) => pending.filter(({ token }) => token !== connection.token));
    } else {
      clearTimeout(retry);
      retry = setTimeout(sendPendingSignOuts, SIGN_OUT_RETRY_MS);
    }
  }
}

/** Keeps trying for as long as the app runs, whoever is signed in. */
export function sendPendingSignOuts(): void {
  sendEach().catch(reportCrash);
}

/** Resolves once the sign-out would survive a restart, without waiting for the server. */
export async function queueSignOut({ serverUrl, token }: Connection): Promise<void> {
  try {
    await changePending((pending) => [...pending, { serverUrl, token }]);
    sendPendingSignOuts();
  } catch (error) {
    // A full device must still sign out.
    reportCrash(error);
    void tellServer({ serverUrl, token });
  }
}
