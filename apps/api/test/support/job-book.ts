/** Enters whole jobs through the API, for the tests of the owner's views. */
import {
  HOUR_MS,
  type Instant,
  instantAt,
  type Job,
  type JobFields,
  type JobStatus,
  type MaterialOrder,
  type MeasurementFields,
  type OrderFields,
  type PhotoStage,
  QA_STAGES,
} from "@concrete/domain";
import { parse } from "csv-parse/sync";
import sharp from "sharp";

import type { Person } from "./test-api.js";

const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: "grey" } })
  .jpeg()
  .toBuffer();

/** "01-11 07:00" is that time in Sydney in 2027. */
export function at(time: string): Instant {
  const clockMs = Number(time.slice(6, 8)) * HOUR_MS + Number(time.slice(9)) * 60_000;
  return instantAt(`2027-${time.slice(0, 5)}`, clockMs, "Australia/Sydney");
}

/** 7 am on the first day to 3 pm on the last, each as "01-11". */
export function days(first: string, last = first): Pick<JobFields, "startAt" | "endAt"> {
  return { startAt: at(`${first} 07:00`), endAt: at(`${last} 15:00`) };
}

type Part = Omit<MeasurementFields, "label" | "bulking">;

export function slab(m3: number, wastePct = 0): Part {
  return { shape: "slab", lengthM: m3, widthM: 1, depthM: 1, wastePct };
}

/** 3.125 m³ of spoil. */
export const TRENCH: Part = { shape: "excavation", lengthM: 5, widthM: 1, depthM: 0.5, wastePct: 10 };

export interface JobEntry extends Partial<JobFields> {
  /** Scheduled unless given, or completed if `signedAt` is. */
  status?: JobStatus;
  parts?: Part[];
  /** Cubic metres of concrete, one order each. */
  booked?: number[];
  /** A completed job has every QA stage unless given. */
  stages?: readonly PhotoStage[];
  signedAt?: Instant;
}

export function addOrder(owner: Person, job: Job, fields: Partial<OrderFields>): Promise<MaterialOrder> {
  const order = {
    supplier: "Boral",
    material: "N25",
    quantity: 1,
    unit: "m3",
    deliveryAt: at("12-31 07:00"),
  };
  return owner.post(`/jobs/${job.id}/materials`, { ...order, ...fields });
}

async function addPhoto(owner: Person, job: Job, stage: PhotoStage): Promise<void> {
  const form = new FormData();
  form.set("stage", stage);
  form.set("takenAt", at("01-01 07:00"));
  form.set("file", new Blob([new Uint8Array(PICTURE)], { type: "image/jpeg" }), "site.jpg");
  await owner.post(`/jobs/${job.id}/photos`, form);
}

const COMMANDS: Record<JobStatus, string[]> = {
  draft: [],
  scheduled: ["schedule"],
  in_progress: ["schedule", "start"],
  completed: ["schedule", "start"],
  cancelled: ["cancel"],
};

/** The owner is its crew unless others are given. */
export async function enterJob(owner: Person, entry: JobEntry): Promise<Job> {
  const { signedAt, status = signedAt ? "completed" : "scheduled", parts = [], booked = [], ...rest } = entry;
  const { stages = status === "completed" ? QA_STAGES : [], ...fields } = rest;
  const defaults = {
    jobType: "Footpath",
    client: "Inner West Council",
    address: "1 King St",
    assigneeIds: [owner.id],
  };
  const job = await owner.post<Job>("/jobs", { ...defaults, ...fields });
  for (const part of parts) await owner.post(`/jobs/${job.id}/measurements`, { label: "Bay", ...part });
  for (const quantity of booked) await addOrder(owner, job, { quantity });
  for (const command of COMMANDS[status]) await owner.post(`/jobs/${job.id}/${command}`);
  for (const stage of stages) await addPhoto(owner, job, stage);
  if (status === "completed") await owner.post(`/jobs/${job.id}/sign-off`, { checklist: {}, signedAt });
  return job;
}

export async function readCsv(owner: Person, path: string): Promise<Record<string, string>[]> {
  const { status, bytes } = await owner.send("GET", path);
  if (status !== 200) throw new Error(`GET ${path} gave ${status}: ${bytes.toString()}`);
  return parse<Record<string, string>>(bytes, { bom: true, columns: true });
}
