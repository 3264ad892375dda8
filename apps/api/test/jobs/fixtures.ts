import type {
  Alert,
  AlertPage,
  ErrorBody,
  Job,
  JobSheet,
  Photo,
  PhotoStage,
  SignOff,
} from "@concrete/domain";
import sharp, { type Sharp } from "sharp";
import { beforeAll } from "vitest";
import type { Answer, Client } from "../support/client.js";
import { type Person, START_TIME, type TestApi } from "../support/test-api.js";

export const FOOTPATH = {
  jobType: "Footpath",
  client: "Inner West Council",
  address: "1 King St",
  suburb: "Newtown",
  startAt: "2027-01-14T07:00:00+11:00",
  endAt: "2027-01-15T15:00:00+11:00",
  quotedPrice: "10000.00",
};
export const SLAB = { label: "Bay 1", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1 };
export const TRUCK = {
  supplier: "Ready Mix",
  material: "N25",
  quantity: 3.4,
  unit: "m3",
  deliveryAt: "2027-01-14T08:00:00+11:00",
};

export function blankPicture(width = 8, height = 8): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "grey" } });
}

export const SMALL_PNG = await blankPicture().png().toBuffer();

/** The file comes first, and always claims to be a JPEG. */
export function photoForm(fields: Record<string, string> = {}, bytes: Buffer = SMALL_PNG): FormData {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "site.jpg");
  for (const [name, value] of Object.entries({ stage: "before", takenAt: START_TIME, ...fields })) {
    form.append(name, value);
  }
  return form;
}

export function addPhoto(who: Client, job: Job, stage: PhotoStage = "before"): Promise<Photo> {
  return who.post(`/jobs/${job.id}/photos`, photoForm({ stage }));
}

export function sheetOf(who: Client, job: Job): Promise<JobSheet> {
  return who.get(`/jobs/${job.id}`);
}

/** Oldest first. */
export async function alertsAbout(who: Client, job: Job): Promise<Alert[]> {
  const { items } = await who.get<AlertPage>("/alerts?limit=200");
  return items.filter((alert) => alert.jobId === job.id).reverse();
}

export async function textsAbout(who: Client, job: Job): Promise<string[]> {
  return (await alertsAbout(who, job)).map((alert) => alert.text);
}

/** The status, then each field that a problem names. */
export function verdict({ status, body }: Answer<ErrorBody>): (number | string)[] {
  return [status, ...(body?.problems ?? []).map((problem) => problem.field)];
}

export async function storedPictures(api: TestApi): Promise<string[]> {
  return (await api.storedFiles()).filter((name) => name.endsWith(".jpg")).sort();
}

/** A company with an owner, two crew who are put on its jobs, and one who is not. */
export class Firm {
  owner!: Person;
  cam!: Person;
  dee!: Person;
  idle!: Person;

  draft(fields: object = {}): Promise<Job> {
    return this.owner.post("/jobs", { ...FOOTPATH, assigneeIds: [this.cam.id, this.dee.id], ...fields });
  }

  async scheduled(fields: object = {}): Promise<Job> {
    return this.owner.post(`/jobs/${(await this.draft(fields)).id}/schedule`);
  }

  async started(fields: object = {}): Promise<Job> {
    return this.owner.post(`/jobs/${(await this.scheduled(fields)).id}/start`);
  }

  /** Adds the photos that sign-off demands, then signs. */
  async finish(job: Job, fields: object = {}): Promise<SignOff> {
    await addPhoto(this.cam, job, "before");
    await addPhoto(this.cam, job, "finish");
    return this.cam.post(`/jobs/${job.id}/sign-off`, { checklist: {}, ...fields });
  }
}

export function useFirm(api: TestApi): Firm {
  const firm = new Firm();
  beforeAll(async () => {
    firm.owner = await api.newOwner();
    firm.cam = await api.newCrew(firm.owner, "Cam");
    firm.dee = await api.newCrew(firm.owner, "Dee");
    firm.idle = await api.newCrew(firm.owner, "Ida");
  });
  return firm;
}
