import { randomUUID } from "node:crypto";

import type { Invite, Job, JobFields, JobStatus, Photo, PhotoStage, SignedIn } from "@concrete/domain";

import { sitePicture } from "./picture.js";

export const PASSWORD = "steel trowel finish";

export interface JobPlan extends Partial<JobFields> {
  status?: JobStatus;
  measurements?: object[];
  materials?: object[];
  tasks?: object[];
  /** A completed job that names none gets a before and a finish photo. */
  photos?: PhotoStage[];
  startedAt?: string;
  signedAt?: string;
}

/** Accepts Brotli as a phone does. Over plain HTTP, Node.js alone would not. */
export function callHeaders(token?: string): Record<string, string> {
  return { "accept-encoding": "br, gzip", ...(token && { authorization: `Bearer ${token}` }) };
}

async function call<T>(url: string, method: string, body?: object, token?: string): Promise<T> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...callHeaders(token),
      ...(isJson && { "content-type": "application/json" }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return (response.headers.get("content-type")?.includes("json") ? JSON.parse(text) : text) as T;
}

function anyEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** One signed-in person, working through the HTTP API. A refusal throws. */
export class Account {
  readonly id: string;
  readonly name: string;
  readonly email: string;
  readonly token: string;
  readonly companyId: string;

  private constructor(
    readonly url: string,
    private readonly signedIn: SignedIn,
  ) {
    const { token, user, company } = signedIn;
    this.id = user.id;
    this.name = user.name;
    this.email = user.email;
    this.token = token;
    this.companyId = company.id;
  }

  /** Creates a company, and returns its manager. */
  static async register(
    url: string,
    details: { companyName?: string; name?: string; email?: string; timeZone?: string } = {},
  ): Promise<Account> {
    const body = {
      companyName: "Demo Concreting",
      name: "Owner",
      email: anyEmail(),
      timeZone: "Australia/Sydney",
      ...details,
    };
    return new Account(url, await call(`${url}/auth/register`, "POST", { ...body, password: PASSWORD }));
  }

  static async signIn(url: string, email: string, password = PASSWORD): Promise<Account> {
    return new Account(url, await call(`${url}/auth/login`, "POST", { email, password }));
  }

  /** The same sign-in, at another address. */
  at(url: string): Account {
    return new Account(url, this.signedIn);
  }

  get<T>(path: string): Promise<T> {
    return call(this.url + path, "GET", undefined, this.token);
  }

  post<T>(path: string, body: object = {}): Promise<T> {
    return call(this.url + path, "POST", body, this.token);
  }

  patch<T>(path: string, changes: object): Promise<T> {
    return call(this.url + path, "PATCH", { changes }, this.token);
  }

  async delete(path: string): Promise<void> {
    await call(this.url + path, "DELETE", undefined, this.token);
  }

  async hire(name: string, email = anyEmail()): Promise<Account> {
    const { code } = await this.post<Invite>("/invites");
    return new Account(
      this.url,
      await call(`${this.url}/invites/redeem`, "POST", { code, name, email, password: PASSWORD }),
    );
  }

  async addPhoto(
    jobId: string,
    stage: PhotoStage,
    takenAt = new Date().toISOString(),
    picture?: Buffer,
  ): Promise<Photo> {
    const form = new FormData();
    form.set("stage", stage);
    form.set("takenAt", takenAt);
    form.set(
      "file",
      new Blob([new Uint8Array(picture ?? (await sitePicture(stage)))], { type: "image/jpeg" }),
      "site.jpg",
    );
    return this.post(`/jobs/${jobId}/photos`, form);
  }

  /** Makes a job and takes it as far as `status`: scheduled if it has a start and crew, else a draft. */
  async addJob(plan: JobPlan = {}): Promise<Job> {
    const {
      status: wanted,
      measurements = [],
      materials = [],
      tasks = [],
      photos,
      startedAt,
      signedAt,
      ...fields
    } = plan;
    const status = wanted ?? (fields.startAt && fields.assigneeIds?.length ? "scheduled" : "draft");
    const job = await this.post<Job>("/jobs", {
      jobType: "Footpath",
      client: "Northside Council",
      address: "1 Sample Street",
      ...fields,
    });
    const path = `/jobs/${job.id}`;
    for (const [kind, items] of Object.entries({ measurements, materials, tasks })) {
      for (const item of items) await this.post(`${path}/${kind}`, item);
    }
    if (status === "cancelled") await this.post(`${path}/cancel`);
    else if (status !== "draft") await this.post(`${path}/schedule`);
    if (status === "in_progress" || status === "completed") await this.post(`${path}/start`, { startedAt });
    for (const stage of photos ?? (status === "completed" ? (["before", "finish"] as const) : [])) {
      await this.addPhoto(job.id, stage, job.startAt ?? undefined);
    }
    if (status === "completed") await this.post(`${path}/sign-off`, { checklist: {}, signedAt });
    return { ...job, status };
  }
}
