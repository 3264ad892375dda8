/** The one fetch wrapper. It holds no state, so the Outbox can use it for any user on any server. */
import type { ErrorBody, Problem } from "@concrete/domain";

import { startDeadline } from "./deadline";

export interface Connection {
  serverUrl: string;
  token: string | null;
  /** Is told, with each successful response, how far this device's clock is ahead of the server's. Good to a second or two. */
  onClockOffset?: (aheadMs: number) => void;
}

export interface Call {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  path: string;
  /** Sent as JSON, unless it is a `FormData`. */
  body?: unknown;
  idempotencyKey?: string;
  /** The ETag of a response that need not be sent again. */
  cachedEtag?: string;
  timeoutMs?: number;
  /** Ends the call at once. */
  signal?: AbortSignal;
}

export interface RawResponse {
  status: number;
  text: string;
}

/** Our server responded, and said no. */
export class ApiError extends Error {
  readonly status: number;
  readonly problems: Problem[];

  constructor({ statusCode, message, problems = [] }: ErrorBody) {
    super(message);
    this.name = "ApiError";
    this.status = statusCode;
    this.problems = problems;
  }
}

/** No response came, or it came from something else, such as a Wi-Fi portal. */
export class NetworkError extends Error {
  constructor(message = "Can't reach the server. Check your connection and try again.") {
    super(message);
    this.name = "NetworkError";
  }
}

const RESPONSE_TIMEOUT_MS = 30_000;
/** How Android and iOS word their refusal of plain HTTP. */
const CLEARTEXT_REFUSAL = /CLEARTEXT communication|App Transport Security/;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

export function errorMessage(error: unknown): string {
  return error instanceof Error && error.message ? error.message : "Something went wrong. Try again.";
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return isRecord(body) && typeof body.statusCode === "number" && typeof body.message === "string";
}

/** Throws unless the status is a success. Only an error in our own shape counts as the server's word. */
export function requireSuccess({ status, text }: RawResponse): void {
  if (status >= 200 && status < 300) return;
  const body = parseJson(text);
  throw isErrorBody(body) ? new ApiError(body) : new NetworkError();
}

/** The response's JSON, or null for a 204. */
export function parseResponse(response: RawResponse): Record<string, unknown> | null {
  requireSuccess(response);
  if (response.status === 204) return null;
  const body = parseJson(response.text);
  if (!isRecord(body)) throw new NetworkError();
  return body;
}

export function headersFor({ token }: Connection, idempotencyKey?: string): Record<string, string> {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
  };
}

function asCallError(error: unknown): Error {
  if (error instanceof ApiError) return error;
  return CLEARTEXT_REFUSAL.test(errorMessage(error))
    ? new NetworkError(
        "This phone refuses addresses that are not encrypted. Use the server's https:// address.",
      )
    : new NetworkError();
}

function send(connection: Connection, call: Call, signal: AbortSignal): Promise<Response> {
  const form = call.body instanceof FormData ? call.body : undefined;
  const isJson = !form && call.body !== undefined;
  return fetch(connection.serverUrl + call.path, {
    method: call.method,
    headers: {
      ...headersFor(connection, call.idempotencyKey),
      ...(call.cachedEtag && { "If-None-Match": call.cachedEtag }),
      ...(isJson && { "Content-Type": "application/json" }),
    },
    body: isJson ? JSON.stringify(call.body) : form,
    signal,
  });
}

/** Null where the date may be old: a cache may have kept the response, or the app was suspended mid-call. */
function clockOffset({ headers }: Response, sentMs: number): number | null {
  const nowMs = Date.now();
  const isFresh = !headers.get("Cache-Control")?.includes("max-age") && nowMs - sentMs <= RESPONSE_TIMEOUT_MS;
  const serverMs = Date.parse(headers.get("Date") ?? "");
  return isFresh && serverMs ? nowMs - serverMs : null;
}

/**
 * Makes the call and reads its response, both within the time limit. `read` throws if the response is not ours,
 * and may restart the limit as a long response arrives.
 */
export async function exchange<T>(
  connection: Connection,
  call: Call,
  read: (response: Response, restartDeadline: () => void) => Promise<T>,
): Promise<T> {
  const deadline = startDeadline(call.timeoutMs ?? RESPONSE_TIMEOUT_MS, call.signal);
  const sentMs = Date.now();
  try {
    const response = await deadline.race(send(connection, call, deadline.signal));
    const aheadMs = clockOffset(response, sentMs);
    const result = await deadline.race(read(response, deadline.restart));
    if (aheadMs !== null) connection.onClockOffset?.(aheadMs);
    return result;
  } catch (error) {
    throw asCallError(error);
  } finally {
    deadline.clear();
  }
}

export async function rawResponse(response: Response): Promise<RawResponse> {
  return { status: response.status, text: await response.text() };
}

export function request<T>(connection: Connection, call: Call): Promise<T> {
  return exchange(connection, call, async (response) => parseResponse(await rawResponse(response)) as T);
}

/** Leaves out empty values and sorts the rest, so that one query is always one cache key. */
export function withQuery(path: string, query: object): string {
  const pairs = (Object.entries(query) as [string, string | number | boolean | null | undefined][])
    .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
    .sort();
  return pairs.length === 0 ? path : `${path}${path.includes("?") ? "&" : "?"}${pairs.join("&")}`;
}
