/** The stand-in for the server: a fixed token, a user with a role, and responses that a test supplies. */
import type { AlertPage, Company, ErrorBody, Problem, Profile, Role, SignedIn } from "@concrete/domain";

import { fileResponse, serveOnNetwork } from "./device/fetch";

export const SERVER_URL = "https://stand-in.test";
export const TOKEN = "fixed-token";

export const COMPANY: Company = {
  id: "company",
  name: "Demo Concreting",
  timeZone: "Australia/Sydney",
  financialYearStartMonth: 7,
  qaStages: ["before", "boxing", "pour", "finish"],
  workWeek: [1, 2, 3, 4, 5],
  closedDays: [],
  createdAt: "2027-01-01T00:00:00.000Z",
};

const NO_ALERTS: AlertPage = { items: [], nextCursor: null, unreadCount: 0, unreadJobIds: [] };

export function profileOf(role: Role): Profile {
  const name = role === "manager" ? "Owner" : "Crew A";
  return {
    id: role,
    companyId: COMPANY.id,
    name,
    email: `${role}@example.com`,
    role,
    active: true,
    defaultWastePct: 10,
    pushToken: null,
  };
}

export function signedInAs(role: Role): SignedIn {
  return { token: TOKEN, user: profileOf(role), company: COMPANY };
}

export interface SeenCall {
  method: string;
  /** Without the query. */
  path: string;
  query: Record<string, string>;
  body: unknown;
}

export class Refusal {
  readonly body: ErrorBody;

  constructor(statusCode: number, message: string, problems?: Problem[]) {
    this.body = { statusCode, message, problems };
  }
}

/** An object is sent as JSON, a string as a file, a Response as it is, and null as 204. A function that throws is a lost connection. */
type ScriptedResponse = object | string | null;
/** Keyed like "GET /team". */
export type Responses = Record<
  string,
  ScriptedResponse | ((call: SeenCall) => ScriptedResponse | Promise<ScriptedResponse>)
>;

export interface StandIn {
  /** A test may change these while it runs. */
  responses: Responses;
  callsTo: (route: string) => SeenCall[];
}

function responseTo(response: ScriptedResponse): Response {
  if (response === null) return new Response(null, { status: 204 });
  if (response instanceof Refusal)
    return new Response(JSON.stringify(response.body), { status: response.body.statusCode });
  if (response instanceof Response) return response;
  return typeof response === "string" ? fileResponse(response) : new Response(JSON.stringify(response));
}

/** JSON, or the parts of a multipart form by name. */
function readBody(body: string): unknown {
  if (!body.startsWith("--")) return JSON.parse(body);
  const parts = body.matchAll(/; name="(\w+)".*?\r\n\r\n(.*?)\r\n--/gs);
  return Object.fromEntries([...parts].map(([, name = "", value]) => [name, value]));
}

export function serveStandIn(role: Role, given: Responses = {}): StandIn {
  const calls: SeenCall[] = [];
  const responses: Responses = {
    "GET /health": { status: "ok" },
    "GET /me": profileOf(role),
    "GET /company": COMPANY,
    "GET /team": { items: [profileOf("manager"), profileOf("crew")], nextCursor: null },
    "GET /alerts": NO_ALERTS,
    "GET /jobs": { items: [], nextCursor: null },
    "GET /jobs/open": { tags: [], items: [] },
    "GET /suggestions": { clients: [], suppliers: [] },
    "POST /auth/logout": null,
    ...given,
  };
  serveOnNetwork(async (url, { method, body }) => {
    const { pathname: path, searchParams } = new URL(url);
    const call: SeenCall = {
      method,
      path,
      query: Object.fromEntries(searchParams),
      body: body && readBody(body),
    };
    calls.push(call);
    const response = responses[`${method} ${path}`];
    if (response === undefined) return responseTo(new Refusal(404, `The stand-in has no ${method} ${path}.`));
    return responseTo(
      typeof response === "function"
        ? await (response as (call: SeenCall) => ScriptedResponse)(call)
        : response,
    );
  });
  return { responses, callsTo: (route) => calls.filter(({ method, path }) => `${method} ${path}` === route) };
}
