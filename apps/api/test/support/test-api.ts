import type { Db } from "@concrete/database";
import type { Company, Instant, Invite, Profile, SignedIn } from "@concrete/domain";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { SchedulerRegistry } from "@nestjs/schedule";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { DatabaseService } from "../../src/infra/database/database.service.js";
import { DeliveryReminders } from "../../src/modules/materials/delivery-reminders.js";
import { startServer, type RunningServer } from "../../src/server.js";
import type { Environment } from "../../src/settings.js";
import { Client } from "./client.js";
import { listPhotoStore, makeScratchStores, type ScratchStores } from "./scratch-stores.js";

export const PASSWORD = "correct horse";
/** Monday 11 January 2027, 08:00 in Sydney. */
export const START_TIME = "2027-01-10T21:00:00.000Z";

/** Stands still until it is moved. */
export class TestClock {
  private ms = Date.parse(START_TIME);

  now(): Date {
    return new Date(this.ms);
  }

  set(when: Instant): void {
    this.ms = Date.parse(when);
  }

  advance(ms: number): void {
    this.ms += ms;
  }
}

export class Person extends Client {
  readonly id: string;
  readonly user: Profile;
  readonly company: Company;

  constructor(server: { url: string }, { token, user, company }: SignedIn) {
    super(server, token);
    this.id = user.id;
    this.user = user;
    this.company = company;
  }
}

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** The real server, in this process, on scratch stores. */
export class TestApi {
  readonly clock = new TestClock();
  readonly nobody = new Client(this);
  /** Off unless a test restarts with it on, so that no reminder lands among the alerts that a test counts. */
  hasReminderTimer = false;
  private stores!: ScratchStores;
  private server!: RunningServer;

  constructor(private readonly env: Environment = {}) {}

  storedFiles(): Promise<string[]> {
    return listPhotoStore(this.stores.env);
  }

  get url(): string {
    return this.server.url;
  }

  /** For reaching a provider: `api.app.get(SomeService)`. */
  get app(): NestFastifyApplication {
    return this.server.app;
  }

  get db(): Db {
    return this.app.get(DatabaseService).db;
  }

  get dataDir(): string {
    return this.stores.env.DATA_DIR;
  }

  async start(stores?: ScratchStores): Promise<void> {
    this.stores = stores ?? (await makeScratchStores());
    await this.boot();
  }

  /** Keeps the stores, and everyone's tokens. */
  async restart(): Promise<void> {
    await this.server.close();
    await this.boot();
  }

  async stop(): Promise<void> {
    await this.server.close();
    await this.stores.remove();
  }

  /** The manager of a new, empty company. */
  async newOwner(fields: { name?: string; companyName?: string; timeZone?: string } = {}): Promise<Person> {
    const account = {
      companyName: "Level Concrete",
      name: "Olive Owner",
      timeZone: "Australia/Sydney",
      ...fields,
    };
    return this.enter("/auth/register", { ...account, email: newEmail(), password: PASSWORD });
  }

  async newCrew(owner: Client, name = "Cam Crew"): Promise<Person> {
    const { code } = await owner.post<Invite>("/invites");
    return this.enter("/invites/redeem", { code, name, email: newEmail(), password: PASSWORD });
  }

  signIn(email: string, password = PASSWORD): Promise<Person> {
    return this.enter("/auth/login", { email, password });
  }

  private async enter(path: string, body: object): Promise<Person> {
    return new Person(this, await this.nobody.post<SignedIn>(path, body));
  }

  private async boot(): Promise<void> {
    this.server = await startServer({
      env: { ...this.stores.env, ...this.env },
      now: () => this.clock.now(),
    });
    if (!this.hasReminderTimer) this.app.get(SchedulerRegistry).deleteInterval(DeliveryReminders.name);
  }
}

/** One server for the calling test file. The clock is put back to `now` before each test. */
export function useTestApi({ now = START_TIME, env }: { now?: Instant; env?: Environment } = {}): TestApi {
  const api = new TestApi(env);
  api.clock.set(now);
  beforeAll(() => api.start());
  beforeEach(() => api.clock.set(now));
  afterAll(() => api.stop());
  return api;
}
