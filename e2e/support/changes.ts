/** Valid changes, as the app's forms would hand them to the Outbox. */
import { randomUUID } from "node:crypto";

import { DAY_MS, type JobFields, type PhotoStage, toInstant } from "@concrete/domain";

import type { Change } from "../../apps/mobile/src/api/changes.js";

type NewItem = Change & { id: string };

const NO_PLACE = { lat: null, lng: null };

function creating(jobId: string): { op: "create"; jobId: string; id: string } {
  return { op: "create", jobId, id: randomUUID() };
}

function inDays(days: number): string {
  return toInstant(Date.now() + days * DAY_MS);
}

export function jobFields(assigneeIds: string[]): JobFields {
  const site = { address: "4 Kiln Road", suburb: "Ōtaki", ...NO_PLACE };
  const terms = { client: "Northside Council", clientRef: "", quotedPrice: "1200.50", notes: "" };
  return { jobType: "Footpath", ...site, ...terms, startAt: inDays(1), endAt: inDays(2), assigneeIds };
}

export function start(jobId: string): Change {
  return { entity: "job", op: "command", jobId, command: "start" };
}

export function newMeasurement(jobId: string, lengthM = 10): NewItem {
  const size = { lengthM, widthM: 3, depthM: 0.1, wastePct: 10, bulking: null };
  return { ...creating(jobId), entity: "measurement", fields: { label: "Bay", shape: "slab", ...size } };
}

export function newTask(jobId: string, assigneeId: string): NewItem {
  return { ...creating(jobId), entity: "task", fields: { title: "Strip boxing", assigneeId, dueAt: null } };
}

export function newOrder(jobId: string): NewItem {
  const load = { material: "25 MPa", quantity: 3.4, unit: "m3", isConcrete: true } as const;
  const fields = { supplier: "Quarry Mix", ...load, deliveryAt: inDays(3), status: "ordered" } as const;
  return { ...creating(jobId), entity: "material", fields };
}

export function newPhoto(jobId: string, stage: PhotoStage): NewItem {
  const fields = { stage, caption: "North end", takenAt: inDays(-1), lat: -33.87, lng: 151.21 };
  return { ...creating(jobId), entity: "photo", fields };
}

export function newSignOff(jobId: string): NewItem {
  const fields = { checklist: { "Joints done": true }, signedAt: inDays(-1), ...NO_PLACE };
  return { ...creating(jobId), entity: "signOff", fields };
}
