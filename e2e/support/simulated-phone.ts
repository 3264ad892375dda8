/** The app's real Outbox, sender and SQL, on a phone whose signal, power and sign-in a test controls. */
import { randomUUID } from "node:crypto";

import type { SignedIn } from "@concrete/domain";
import initSqlJs from "sql.js";

import {
  type Change,
  createCourier,
  isNewPhoto,
  photoFileOf,
  type Upload,
} from "../../apps/mobile/src/api/changes.js";
import { type RawAnswer, rawAnswer } from "../../apps/mobile/src/api/http.js";
import type { OutboxItem } from "../../apps/mobile/src/offline/outbox-item.js";
import { createOutbox, type Outbox } from "../../apps/mobile/src/offline/outbox.js";
import { createSender, type Sender } from "../../apps/mobile/src/offline/sender.js";
import { createSqlStore, type SqlDatabase } from "../../apps/mobile/src/storage/sql-store.js";
import { openMemoryDatabase } from "../../apps/mobile/test/support/device/sqlite.js";
import { type Account, PASSWORD } from "../../scripts/sample/client.js";
import { sitePicture } from "../../scripts/sample/picture.js";

export type Fault = "lost request" | "lost reply" | "503" | "500 after saving" | "portal" | "crash";

const PICTURE = new Uint8Array(await sitePicture("pour"));
const NEVER = new Promise<never>(() => undefined);
const realFetch = globalThis.fetch;
const phonesByToken = new Map<string, SimulatedPhone>();

/** Stub the global `fetch` with this. Only the Outbox's calls, which carry a key, meet faults. */
export const unreliableFetch: typeof fetch = (url, init) => {
  const headers = new Headers(init?.headers);
  const phone = headers.has("idempotency-key") && phonesByToken.get(headers.get("authorization") ?? "");
  return phone ? phone.carry(() => realFetch(url, init)) : realFetch(url, init);
};

export class SimulatedPhone {
  online = true;
  signedIn = false;
  nextFault: () => Fault | null = () => null;
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  readonly editedBy: string[] = [];
  /** How often each fault, and each 401, was met. */
  readonly met = new Map<Fault | "401", number>();
  private token = "";
  private booting?: Promise<void>;
  private life?: { outbox: Outbox; sender: Sender; end(): void };

  private constructor(
    readonly account: Account,
    private readonly disk: SqlDatabase,
  ) {}

  static async of(account: Account): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(account, await openMemoryDatabase(initSqlJs));
    await phone.signIn();
    return phone;
  }

  get items(): OutboxItem[] {
    return this.life?.outbox.store.getState().items ?? [];
  }

  async signIn(): Promise<void> {
    const { token } = await this.account.post<SignedIn>("/auth/login", {
      email: this.account.email,
      password: PASSWORD,
    });
    this.token = token;
    phonesByToken.set(`Bearer ${token}`, this);
    await this.restart();
    this.signedIn = true;
  }

  /** Ends the sign-in on the server, without telling the phone. */
  async revokeToken(): Promise<void> {
    await realFetch(`${this.account.url}/auth/logout`, {
      method: "POST",
      headers: { authorization: `Bearer ${this.token}` },
    });
  }

  /** Kills the app wherever it is, and starts it from what the disk holds. */
  restart(): Promise<void> {
    this.booting = Promise.resolve(this.booting).then(() => this.boot());
    return this.booting;
  }

  async save(change: Change): Promise<void> {
    if (isNewPhoto(change)) this.files.set(photoFileOf(change.id), PICTURE);
    // A save takes its turn with the restarts: one that a crash cut short never reported success.
    this.booting = Promise.resolve(this.booting).then(
      async () => void (await this.life?.outbox.add(change, "Job")),
    );
    await this.booting;
    void this.life?.sender.send();
  }

  async reconnect(): Promise<void> {
    this.online = true;
    await this.booting;
    await Promise.race([this.life?.sender.reconnected(), new Promise((resolve) => setTimeout(resolve, 200))]);
  }

  async switchOff(): Promise<void> {
    await this.booting;
    this.life?.end();
  }

  async carry(call: () => Promise<Response>): Promise<Response> {
    const fault = this.online ? this.nextFault() : "lost request";
    if (fault) this.count(fault);
    if (fault === "lost request") throw new TypeError("Network request failed");
    if (fault === "portal") return new Response("<html>Welcome to Cafe Wi-Fi</html>");
    if (fault === "503") return Response.json({ statusCode: 503, message: "Busy." }, { status: 503 });
    const answering = call();
    if (fault === "crash") void this.restart();
    const response = await answering;
    if (fault === null && this.online) return response;
    await response.arrayBuffer();
    if (fault === "500 after saving")
      return Response.json({ statusCode: 500, message: "Failed." }, { status: 500 });
    throw new TypeError("Network request failed");
  }

  private count(event: Fault | "401"): void {
    this.met.set(event, (this.met.get(event) ?? 0) + 1);
  }

  private async upload({ url, headers, fields, file }: Upload): Promise<RawAnswer> {
    const bytes = this.files.get(file);
    if (!bytes) throw new Error("The photo's file is gone.");
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.set(name, value);
    body.set("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
    return rawAnswer(await fetch(url, { method: "POST", headers, body }));
  }

  private async boot(): Promise<void> {
    this.life?.end();
    let isAlive = true;
    const store = await createSqlStore({
      ...this.disk,
      runAsync: (sql, params) => (isAlive ? this.disk.runAsync(sql, params) : NEVER),
    });
    const outbox = createOutbox({
      storage: store.outboxOf(this.account.id),
      removeFile: async (path) => void this.files.delete(path),
      newId: randomUUID,
    });
    const sender = createSender({
      outbox,
      deliver: createCourier({ serverUrl: this.account.url, token: this.token }, (upload) =>
        this.upload(upload),
      ),
      isOnline: () => this.online,
      onSent: async (_item, receipt) => void (receipt?.editedBy && this.editedBy.push(receipt.editedBy)),
      onAnswered: () => undefined,
      onUnauthorised: () => {
        this.count("401");
        this.signedIn = false;
      },
      onFault: (error) => {
        throw error;
      },
      retryDelayMs: () => 1,
    });
    await outbox.load();
    const end = (): void => {
      isAlive = false;
      sender.stop();
    };
    this.life = { outbox, sender, end };
    void sender.reconnected();
  }
}
