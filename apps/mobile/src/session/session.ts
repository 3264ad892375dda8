/** Who is signed in, and on which server. */
import { type CompanyChanges, DEFAULT_CALENDAR, type SignedIn } from "@concrete/domain";

import {
  COMPANY_PATH,
  type Credentials,
  type Joining,
  ME_PATH,
  patchCompany,
  patchProfile,
  postJoining,
  postLogin,
  postRegistration,
  postReset,
  type ProfileChanges,
  type Registration,
  type Reset,
} from "../api/accounts";
import { type ClientHost, get, setClientHost } from "../api/client";
import { hasStatus, NetworkError } from "../api/http";
import { reportCrash } from "../platform/crash-reports";
import { defaultServerUrl } from "../platform/default-server";
import { recheckNetwork } from "../platform/network";
import { forgetViewedPhotos } from "../platform/photo-cache";
import { openDeviceStore } from "../platform/storage/device-store";
import { readToken, writeToken } from "../platform/storage/token";
import { describeKeptWork, readKeptWork, rememberName } from "./kept-work";
import { launchPaths } from "./needed-paths";
import { queueSignOut, sendPendingSignOuts } from "./pending-sign-outs";
import { readServerUrl } from "./server-address";
import { networkStore, requireAccount, sessionStore, signedInAccount, type Workspace } from "./state";
import { openWorkspace } from "./workspace";

type Identity = Omit<SignedIn, "token">;

const SERVER_SETTING = "server";
const IDENTITY_SETTING = "identity";
const TAB_SETTING = "last tab";

function isCurrent(workspace: Workspace): boolean {
  return signedInAccount()?.workspace === workspace;
}

async function storeIdentity(identity: Identity | null): Promise<void> {
  await (await openDeviceStore()).writeSetting(IDENTITY_SETTING, identity);
}

function unsentNotice({ outbox, keptForOthers }: Workspace): string | null {
  const { id: userId, name } = requireAccount().user;
  return describeKeptWork([{ userId, name, items: outbox.store.getState().items }, ...keptForOthers]);
}

/** The cache goes. The Outbox stays on disk, for this user's next sign-in. */
async function closeSession(workspace: Workspace, reason: string | null): Promise<void> {
  if (!isCurrent(workspace)) return;
  const { user } = requireAccount();
  workspace.sender.stop();
  const signOutNotice = [reason, unsentNotice(workspace)].filter(Boolean).join(" ") || null;
  sessionStore.setState({ status: "signedOut", signOutNotice });
  await Promise.all([writeToken(null), storeIdentity(null), workspace.cache.clear(), rememberName(user)]);
  forgetViewedPhotos().catch(reportCrash);
}

function onRejectedToken(workspace: Workspace): void {
  closeSession(workspace, "You were signed out. Sign in again, or ask your manager.").catch(reportCrash);
}

const host: ClientHost = {
  async run(call) {
    const { workspace } = requireAccount();
    try {
      const result = await call(workspace.connection);
      if (!networkStore.getState().online) recheckNetwork();
      return result;
    } catch (error) {
      if (hasStatus(error, 401)) onRejectedToken(workspace);
      if (error instanceof NetworkError && networkStore.getState().online) recheckNetwork();
      throw error;
    }
  },
  afterWrite: () => signedInAccount()?.workspace.cache.invalidate(),
};

async function activateWorkspace(
  { token, user, company }: SignedIn,
  lastTab: string | null = null,
): Promise<void> {
  const { serverUrl } = sessionStore.getState();
  const workspace: Workspace = await openWorkspace({ serverUrl, token }, user.id, () =>
    onRejectedToken(workspace),
  );
  const account = { user, company, workspace };
  await workspace.cache.load(launchPaths(account, lastTab === null));
  signedInAccount()?.workspace.sender.stop();
  setClientHost(host);
  sessionStore.setState({ status: "signedIn", account, signOutNotice: null, lastTab });
}

/** Remembers a sign-in on this device, and enters it. */
export async function openSession({ token, ...identity }: SignedIn): Promise<void> {
  await (await openDeviceStore()).writeSetting(SERVER_SETTING, sessionStore.getState().serverUrl);
  await writeToken(token);
  await storeIdentity(identity);
  await activateWorkspace({ token, ...identity });
}

/** Picks up the last sign-in without asking the server, so that the app opens with no signal. */
export async function restoreSession(): Promise<void> {
  const device = await openDeviceStore();
  const [serverUrl, identity, lastTab, token] = await Promise.all([
    device.readSetting<string>(SERVER_SETTING),
    device.readSetting<Identity>(IDENTITY_SETTING),
    device.readSetting<string>(TAB_SETTING),
    readToken().catch(() => null),
  ]);
  sendPendingSignOuts();
  sessionStore.setState({ serverUrl: serverUrl ?? defaultServerUrl() });
  // A company that an earlier release stored has no calendar.
  if (identity && token)
    await activateWorkspace(
      { ...identity, token, company: { ...DEFAULT_CALENDAR, ...identity.company } },
      lastTab,
    );
  else sessionStore.setState({ status: "signedOut", signOutNotice: describeKeptWork(await readKeptWork()) });
}

/** Null makes the next launch open on Jobs. */
export function rememberTab(name: string | null): void {
  openDeviceStore()
    .then((device) => device.writeSetting(TAB_SETTING, name))
    .catch(reportCrash);
}

function checkedServerUrl(text = sessionStore.getState().serverUrl): string {
  const { value, error } = readServerUrl(text);
  if (value === undefined) throw new Error(error);
  return value;
}

/** For the sign-in screen. The address is remembered once a sign-in succeeds there. */
export function setServerUrl(text: string): void {
  sessionStore.setState({ serverUrl: checkedServerUrl(text) });
}

async function authenticate<Body>(
  post: (serverUrl: string, body: Body) => Promise<SignedIn>,
  body: Body,
): Promise<void> {
  const serverUrl = checkedServerUrl();
  const signedIn = await post(serverUrl, body);
  sessionStore.setState({ serverUrl });
  await openSession(signedIn);
}

export function signIn(credentials: Credentials): Promise<void> {
  return authenticate(postLogin, credentials);
}

export function registerCompany(registration: Registration): Promise<void> {
  return authenticate(postRegistration, registration);
}

export function joinCompany(joining: Joining): Promise<void> {
  return authenticate(postJoining, joining);
}

export function resetPassword(reset: Reset): Promise<void> {
  return authenticate(postReset, reset);
}

/** Works offline too: the server is told once it is in reach. */
export async function signOut(): Promise<void> {
  const { workspace } = requireAccount();
  await queueSignOut(workspace.connection);
  await closeSession(workspace, null);
}

async function updateIdentity(workspace: Workspace, changed: Partial<Identity>): Promise<void> {
  if (!isCurrent(workspace)) return;
  const { user, company } = requireAccount();
  const identity = { user, company, ...changed };
  if (JSON.stringify(identity) === JSON.stringify({ user, company })) return;
  sessionStore.setState({ account: { ...identity, workspace } });
  const stored = storeIdentity(identity);
  if (identity.user.role === user.role) workspace.cache.invalidate();
  else await workspace.cache.clear();
  await stored;
}

/** Learns of a new role or company settings. A response that a write overtook is ignored. */
export async function refreshIdentity(): Promise<void> {
  const { workspace } = requireAccount();
  const { revision } = workspace.cache.store.getState();
  const [user, company] = await Promise.all([
    get<Identity["user"]>(ME_PATH),
    get<Identity["company"]>(COMPANY_PATH),
  ]);
  if (workspace.cache.store.getState().revision === revision)
    await updateIdentity(workspace, { user, company });
}

export async function updateProfile(changes: ProfileChanges): Promise<void> {
  const { workspace } = requireAccount();
  await updateIdentity(workspace, { user: await patchProfile(changes) });
}

export async function updateCompany(changes: CompanyChanges): Promise<void> {
  const { workspace } = requireAccount();
  await updateIdentity(workspace, { company: await patchCompany(changes) });
}
