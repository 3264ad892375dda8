/** The whole data layer, started as at launch, against a scripted server and fake timers. */
import type { Role } from "@concrete/domain";
import { createHash } from "node:crypto";

import type { OutboxItem } from "../../src/offline/outbox/outbox-item";
import { openSession, setServerUrl, signOut } from "../../src/session/session";
import { startApp } from "../../src/session/start";
import { requireAccount, signedInAccount } from "../../src/session/state";
import { openDeviceStore } from "../../src/platform/storage/device-store";
import { type SentRequest, serveOnNetwork } from "../support/device/fetch";
import { setOnline } from "../support/device/netinfo";
import { scheduled, shown } from "../support/device/notifications";
import { AT, SERVER, signedInAs } from "./fixtures";

export interface SeenCall {
  /** Such as "POST /jobs". */
  route: string;
  token: string | undefined;
  body: Record<string, unknown>;
  /** Of its response, once there is one. */
  status?: number;
}

/** A JSON body or a Response, or a function that gives one. A body with a `statusCode` is an error. */
type Reply = object | ((call: SeenCall) => object | Promise<object>);

export const server = { calls: [] as SeenCall[], replies: new Map<string, Reply>() };

function usualReply({ route, body }: SeenCall): object {
  if (route.startsWith("GET /jobs/open")) return { items: [], tags: [] };
  if (route.startsWith("GET")) return { items: [], nextCursor: null };
  return { id: route.split("/").at(-1), ...body, ...(body.changes as object) };
}

async function scriptedServer(url: string, init: SentRequest): Promise<Response> {
  const call: SeenCall = {
    route: `${init.method} ${url.replace(SERVER, "")}`,
    token: init.headers.Authorization?.replace("Bearer ", ""),
    body: JSON.parse(init.body ?? "{}") as SeenCall["body"],
  };
  server.calls.push(call);
  const reply = server.replies.get(call.route) ?? usualReply;
  const body = typeof reply === "function" ? ((await reply(call)) as object) : reply;
  if (body instanceof Response) return body;
  const text = JSON.stringify(body);
  const etag = `"${createHash("sha1").update(text).digest("hex")}"`;
  const isCached = init.headers["If-None-Match"] === etag;
  call.status = "statusCode" in body ? Number(body.statusCode) : isCached ? 304 : 200;
  return new Response(call.status === 304 ? null : text, { status: call.status, headers: { etag } });
}

export function settle(ms = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(ms);
}

export function writesSeen(): SeenCall[] {
  return server.calls.filter(({ route }) => route.includes("/jobs") && !route.startsWith("GET"));
}

export function unsent(): OutboxItem[] {
  return requireAccount().workspace.outbox.store.getState().items;
}

export async function enterAs(id: string, role?: Role): Promise<void> {
  const signedIn = signedInAs(id, role);
  server.replies.set("GET /me", signedIn.user).set("GET /company", signedIn.company);
  setServerUrl(SERVER);
  await openSession(signedIn);
  await settle();
}

/** Call once at the top of a test file. Outboxes outlive a test, so each test needs a user of its own. */
export function runApp(): void {
  beforeAll(openDeviceStore);
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(AT) });
    serveOnNetwork(scriptedServer);
    server.calls = [];
    server.replies.clear();
    scheduled.clear();
    shown.length = 0;
    setOnline(true);
    await startApp();
  });
  afterEach(async () => {
    if (signedInAccount()) await signOut();
    await settle();
    jest.useRealTimers();
  });
}
