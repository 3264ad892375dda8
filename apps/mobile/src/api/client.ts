/** Calls as the signed-in user. The session registers itself here, so that imports run one way. */
import { LIMITS, type Page } from "@concrete/domain";

import { downloadFile, type DownloadOptions, type SaveChunk } from "./download";
import {
  type Call,
  type Connection,
  exchange,
  isRecord,
  rawResponse,
  parseResponse,
  request,
  requireSuccess,
  withQuery,
} from "./http";
import { requireReply } from "./unconfirmed";

export interface ClientHost {
  /** Runs a call with the current sign-in, and reacts to how it ends. */
  run<T>(call: (connection: Connection) => Promise<T>): Promise<T>;
  afterWrite(): void;
}

let host: ClientHost | null = null;

export function setClientHost(next: ClientHost): void {
  host = next;
}

function currentHost(): ClientHost {
  if (!host) throw new Error("Sign in first.");
  return host;
}

/** A call that changes nothing, or that is repeated until it gets a response. */
export async function callApi<T>(call: Call): Promise<T> {
  return currentHost().run((connection) => request<T>(connection, call));
}

export function get<T>(path: string): Promise<T> {
  return callApi<T>({ method: "GET", path });
}

/** A response with its ETag, which it keeps for as long as it is exactly what the server sent. */
export interface Tagged {
  etag?: string;
}

/** Gives `cached` itself, and downloads nothing, if the server's response is still the same. */
export async function getIfChanged(path: string, cached: Tagged | undefined): Promise<Tagged> {
  return currentHost().run((connection) =>
    exchange(connection, { method: "GET", path, cachedEtag: cached?.etag }, async (response) => {
      if (cached && response.status === 304) return cached;
      return {
        ...parseResponse(await rawResponse(response)),
        etag: response.headers.get("ETag") ?? undefined,
      };
    }),
  );
}

export function untagged<T>(response: T): T {
  return isRecord(response) && response.etag ? { ...response, etag: undefined } : response;
}

/** Follows a list's cursors to its end. */
export async function getAllPages<T extends { id: string }>(path: string): Promise<Page<T>> {
  const items = new Map<string, T>();
  let cursor: string | null = null;
  do {
    const page: Page<T> = await get(withQuery(path, { limit: LIMITS.pageSize, cursor }));
    for (const item of page.items) items.set(item.id, item);
    cursor = page.nextCursor;
  } while (cursor);
  return { items: [...items.values()], nextCursor: null };
}

/** For a picture in a browser. A file to keep or share goes through `download`, which checks it. */
export async function getBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  return currentHost().run((connection) =>
    exchange(connection, { method: "GET", path }, async (response) => {
      if (!response.ok) requireSuccess(await rawResponse(response));
      return new Uint8Array(await response.arrayBuffer());
    }),
  );
}

export function download(path: string, save: SaveChunk, options?: DownloadOptions): Promise<void> {
  return currentHost().run((connection) => downloadFile(connection, path, save, options));
}

/** A change that needs a connection. Screens refresh even if it fails, as only its reply may be lost. */
export async function write<T>(call: Call): Promise<T> {
  try {
    return await requireReply(callApi<T>(call));
  } finally {
    host?.afterWrite();
  }
}
