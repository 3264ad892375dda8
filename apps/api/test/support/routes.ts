/** A valid call to every route, and who may make it. access.test.ts fails when a route is missing here. */
import type { JobStatus } from "@concrete/domain";
import { randomUUID } from "node:crypto";
import { importForm } from "../import/files.js";
import type { Answer, Client } from "./client.js";
import { at, days } from "./job-book.js";
import { photoForm, RESET_CODE, type Scene } from "./scene.js";
import { newEmail, PASSWORD } from "./test-api.js";

export type Fields = Record<string, unknown>;

export interface Route {
  /** "crew" is the job's crew and any manager; "recipient" is the one person whom the record is for. */
  who: "anyone" | "member" | "manager" | "crew" | "recipient";
  /** The query of a GET, the changes of a PATCH, or else the body. */
  fields?: (scene: Scene) => Fields;
  /** Its fields name one of the company's records. */
  namesRecord?: true;
  /** What another company gets for naming it, if not 404. */
  outsiderStatus?: number;
  jobStatus?: JobStatus;
}

const ORDERS = "Type,Where,Start\nFootpath,1 High St,03/04/2027";
const PLACE = { lat: -33.87, lng: 151.21 };
const RANGE = { from: "2027-01-01", to: "2027-01-31", client: "", groupBy: "week" };
const DAYS_OFF = { from: "2027-12-23", to: "2027-12-24" };
const REGION = { country: "AU", state: "NSW" };
const PAGE = { limit: 200, cursor: "" };
const PART = {
  label: "Pit",
  shape: "excavation",
  lengthM: 5,
  widthM: 1,
  depthM: 0.5,
  wastePct: 5,
  bulking: 1.3,
};
const ORDER = {
  supplier: "Boral",
  material: "N32",
  quantity: 2,
  unit: "m3",
  status: "ordered",
  isConcrete: true,
};

const account = (): Fields => ({ name: "Pat", email: newEmail(), password: PASSWORD });
const order = (): Fields => ({ ...ORDER, deliveryAt: at("01-12 07:00") });
const task = ({ assigned }: Scene): Fields => ({
  title: "Strip forms",
  assigneeId: assigned.id,
  dueAt: at("01-12 15:00"),
  done: false,
});
const job = ({ assigned }: Scene): Fields => ({
  ...{ jobType: "Footpath", client: "Council", clientRef: "PO 1", address: "2 High St", suburb: "Picton" },
  ...{ quotedPrice: "100.00", notes: "Gate code 1", assigneeIds: [assigned.id] },
  ...days("01-13"),
  ...PLACE,
});
const withId =
  (fields: (scene: Scene) => Fields) =>
  (scene: Scene): Fields => ({ id: randomUUID(), ...fields(scene) });

export const ROUTES: Record<string, Route> = {
  "GET /health": { who: "anyone" },
  "GET /health/deps": { who: "anyone" },
  "POST /auth/register": {
    who: "anyone",
    fields: () => ({ ...account(), companyName: "New", timeZone: "UTC" }),
  },
  "POST /auth/login": {
    who: "anyone",
    fields: ({ owner }) => ({ email: owner.user.email, password: PASSWORD }),
  },
  "POST /invites/redeem": { who: "anyone", fields: ({ inviteCode }) => ({ ...account(), code: inviteCode }) },
  "POST /auth/logout": { who: "member" },
  "POST /auth/reset": {
    who: "anyone",
    fields: ({ forgetful }) => ({ email: forgetful.user.email, code: RESET_CODE, password: PASSWORD }),
  },
  "POST /invites": { who: "manager" },
  "GET /invites": { who: "manager" },
  "DELETE /invites/:id": { who: "manager" },
  "POST /team/:id/reset-code": { who: "manager" },
  "GET /me/recovery-code": { who: "manager" },
  "POST /me/recovery-code": { who: "manager", fields: () => ({ password: PASSWORD }) },
  "GET /me": { who: "member" },
  "PATCH /me": { who: "member", fields: () => ({ name: "Pat", defaultWastePct: 5, pushToken: "device" }) },
  "POST /me/password": { who: "member", fields: () => ({ current: PASSWORD, next: PASSWORD }) },
  "GET /company": { who: "member" },
  "PATCH /company": {
    who: "manager",
    fields: ({ owner: { company } }) => ({
      name: company.name,
      timeZone: company.timeZone,
      financialYearStartMonth: 7,
      qaStages: company.qaStages,
      addQaStages: ["pour"],
      removeQaStages: [],
      workWeek: company.workWeek,
    }),
  },
  "GET /team": { who: "member", fields: () => PAGE },
  "PATCH /team/:id": { who: "manager", fields: () => ({ role: "crew", active: true }) },
  "GET /alerts": { who: "member", fields: () => PAGE },
  "POST /alerts/read": {
    who: "recipient",
    fields: ({ alertId }) => ({ throughId: alertId }),
    namesRecord: true,
  },
  "POST /alerts/:id/read": { who: "recipient" },
  "GET /suggestions": { who: "manager" },

  "GET /jobs": { who: "member", fields: () => ({ ...PAGE, status: "open", q: "", mine: false }) },
  "POST /batch": {
    who: "member",
    fields: () => ({
      requests: [{ method: "DELETE", path: `/jobs/${randomUUID()}`, idempotencyKey: "key" }],
    }),
  },
  "GET /jobs/sheet-tags": { who: "member", fields: () => ({ refs: "J-0001" }) },
  "GET /jobs/open": { who: "member", fields: () => ({ held: "" }) },
  "POST /jobs": { who: "manager", fields: withId(job) },
  "GET /jobs/:id": { who: "crew" },
  "PATCH /jobs/:id": { who: "manager", fields: job },
  "DELETE /jobs/:id": { who: "manager", jobStatus: "draft" },
  "POST /jobs/:id/schedule": { who: "manager", jobStatus: "draft" },
  "POST /jobs/:id/start": {
    who: "crew",
    jobStatus: "scheduled",
    fields: () => ({ startedAt: at("01-11 07:05") }),
  },
  "POST /jobs/:id/cancel": { who: "manager" },
  "POST /jobs/:id/sign-off": {
    who: "crew",
    fields: withId(() => ({ checklist: { "Joints done": true }, signedAt: at("01-11 07:30"), ...PLACE })),
  },
  "POST /jobs/:id/review": {
    who: "manager",
    jobStatus: "completed",
    fields: () => ({ outcome: "rework", note: "Cracked", seenDefectCount: 0 }),
  },
  "POST /jobs/:id/photo-request": { who: "manager" },
  "POST /jobs/:id/tasks": { who: "crew", fields: withId(task) },
  "PATCH /jobs/:id/tasks/:id": { who: "crew", fields: task },
  "DELETE /jobs/:id/tasks/:id": { who: "crew" },
  "POST /jobs/:id/measurements": { who: "crew", fields: withId(() => PART) },
  "PATCH /jobs/:id/measurements/:id": { who: "crew", fields: () => PART },
  "DELETE /jobs/:id/measurements/:id": { who: "crew" },
  "POST /jobs/:id/materials": { who: "manager", fields: withId(order) },
  "PATCH /jobs/:id/materials/:id": { who: "manager", fields: order },
  "DELETE /jobs/:id/materials/:id": { who: "manager" },
  "POST /jobs/:id/photos": {
    who: "crew",
    fields: withId(() => ({ stage: "pour", takenAt: at("01-11 07:30"), caption: "Bay 1", ...PLACE })),
  },
  "GET /jobs/:id/photos/:id/file": { who: "crew", fields: () => ({ size: "thumb" }) },
  "PATCH /jobs/:id/photos/:id": { who: "crew", fields: () => ({ stage: "defect", caption: "Crack" }) },
  "DELETE /jobs/:id/photos/:id": { who: "crew" },

  "POST /jobs/import": {
    who: "manager",
    fields: () => ({ client: "Council", dateOrder: "dmy", columns: { address: "Where" } }),
  },
  "GET /jobs/imports": { who: "manager" },
  "POST /jobs/imports/:id/undo": { who: "manager" },

  "GET /schedule": { who: "manager", fields: () => ({ week: "2027-01-11" }) },
  "GET /schedule/availability": {
    who: "manager",
    namesRecord: true,
    fields: (scene) => ({ jobId: scene.job.id, firstDay: undefined, dayCount: 2, startAt: undefined }),
  },
  "GET /schedule/openings": {
    who: "manager",
    namesRecord: true,
    fields: ({ assigned, job }) => ({
      assigneeIds: assigned.id,
      dayCount: 3,
      from: "2027-01-11",
      jobId: job.id,
    }),
  },
  "GET /schedule/drafts": { who: "manager", fields: () => ({ ...PAGE, q: "" }) },
  "POST /closed-days": { who: "manager", fields: () => ({ ...DAYS_OFF, name: "Shutdown" }) },
  "DELETE /closed-days/:id": { who: "manager" },
  "GET /holidays": { who: "manager", fields: () => REGION },
  "POST /closed-days/holidays": { who: "manager", fields: () => REGION },
  "GET /leave": { who: "manager" },
  "POST /leave": {
    who: "manager",
    namesRecord: true,
    fields: ({ assigned }) => ({ ...DAYS_OFF, userId: assigned.id }),
  },
  "DELETE /leave/:id": { who: "manager" },
  "POST /schedule/changes": {
    who: "manager",
    namesRecord: true,
    jobStatus: "scheduled",
    fields: (scene) => ({
      dryRun: false,
      leaveOrderIds: [],
      pushLater: true,
      leaveJobIds: [],
      rainedOut: "2027-01-05",
      close: [{ ...DAYS_OFF, name: "Shutdown" }],
      changes: [{ jobId: scene.job.id, moveTo: "2027-01-18" }],
    }),
  },
  "GET /attention": { who: "manager", fields: () => ({ held: "" }) },
  "GET /forecast": { who: "manager", fields: () => ({ from: "2027-01-11" }) },
  "GET /forecast.csv": { who: "manager", fields: () => ({ from: "2027-01-11" }) },
  "GET /programme.csv": { who: "manager", fields: () => ({ from: "2027-01-11", client: "" }) },
  "GET /today": { who: "manager", fields: () => ({ day: "2027-01-11" }) },
  "GET /forecast/jobs": { who: "manager", fields: () => ({ week: "2027-01-11" }) },
  "GET /reports": { who: "manager", fields: () => RANGE },
  "GET /reports/jobs": {
    who: "manager",
    fields: () => ({ ...RANGE, ...PAGE, status: "open", qa: undefined, stage: undefined, overrun: false }),
  },
  "GET /reports/jobs.csv": { who: "manager", fields: () => RANGE },
  "GET /reports/summary.csv": { who: "manager", fields: () => RANGE },
  "GET /reports/quantities.csv": { who: "manager", fields: () => RANGE },
  "GET /reports/workbook.xlsx": { who: "manager", fields: () => RANGE },
  "GET /reports/records.pdf": {
    who: "manager",
    namesRecord: true,
    outsiderStatus: 400,
    jobStatus: "completed",
    fields: (scene) => ({ from: RANGE.from, to: RANGE.to, client: scene.job.client, prices: true }),
  },
  "GET /jobs/:id/record.pdf": { who: "manager", fields: () => ({ prices: true }) },
};

/** Fills in each `:id` by the word before it. */
export function pathIn(
  { job, forgetful, alertId, inviteCode, closedDaysId, leaveId }: Scene,
  route: string,
): string {
  const ids: Record<string, string | undefined> = {
    jobs: job.id,
    imports: job.id,
    team: forgetful.id,
    invites: inviteCode,
    alerts: alertId,
    days: closedDaysId,
    leave: leaveId,
    tasks: job.tasks[0]?.id,
    measurements: job.measurements[0]?.id,
    materials: job.materials[0]?.id,
    photos: job.photos[0]?.id,
  };
  return route.replace(/^\w+ /, "").replace(/(\w+)\/:id/g, (_, kind: string) => `${kind}/${ids[kind]}`);
}

function asText(fields: Fields): Record<string, string> {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    given.map(([name, value]) => [name, typeof value === "string" ? value : JSON.stringify(value)]),
  );
}

/** Sends `fields` in the way that the route takes them. */
export async function call(
  client: Client,
  route: string,
  path: string,
  fields?: Fields,
): Promise<Answer<unknown>> {
  const [method = ""] = route.split(" ");
  if (!fields) return client.send(method, path);
  if (method === "GET")
    return client.send(method, `${path}?${new URLSearchParams(asText(fields)).toString()}`);
  if (route === "POST /jobs/import") return client.send(method, path, importForm(ORDERS, asText(fields)));
  if (route === "POST /jobs/:id/photos") return client.send(method, path, await photoForm(asText(fields)));
  return client.send(method, path, method === "PATCH" ? { changes: fields } : fields);
}
