/** The app's real Outbox, sender and SQL, on a phone whose signal, power and sign-in a test controls. */
import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import type { SignedIn } from "@concrete/domain";
import initSqlJs from "sql.js";

import { type Change, isNewPhoto, photoFileOf, type SavedChange } from "../../apps/mobile/src/api/changes.js";
import { type RawResponse, rawResponse } from "../../apps/mobile/src/api/http.js";
import { createTransport, type Upload } from "../../apps/mobile/src/api/transport.js";
import { type OutboxItem, sendableItems } from "../../apps/mobile/src/offline/outbox/outbox-item.js";
import { createOutbox, type Outbox } from "../../apps/mobile/src/offline/outbox/outbox.js";
import { createSender, type Sender } from "../../apps/mobile/src/offline/outbox/sender.js";
import { createSqlStore, type SqlDatabase } from "../../apps/mobile/src/platform/storage/sql-store.js";
import { openMemoryDatabase } from "../../apps/mobile/test/support/device/sqlite.js";
import { type Account, PASSWORD } from "../../scripts/sample/client.js";
import { sitePicture } from "../../scripts/sample/picture.js";

export const FAULTS = [
  "lost request",
  "lost reply",
  "cut reply",
  "short reply",
  "lost signal",
  "503",
  "500 after saving",
  "portal",
  "crash",
] as const;
export type Fault = (typeof FAULTS)[number];

const nameOf = ({ change }: SavedChange): string => `${change.op} ${change.entity}`;
const PICTURE = new Uint8Array(await sitePicture("pour"));
const NEVER = new Promise<never>(() => undefined);
const realFetch = globalThis.fetch;
const phonesByToken = new Map<string, SimulatedPhone>();

/** Stub the global `fetch` with this. Only the Outbox's calls meet faults. */
export const unreliableFetch: typeof fetch = (url, init) => {
  const headers = new Headers(init?.headers);
  const isOutbox = headers.has("idempotency-key") || String(url).endsWith("/batch");
  const phone = isOutbox && phonesByToken.get(headers.get("authorization") ?? "");
  return phone ? phone.carry(() => realFetch(url, init)) : realFetch(url, init);
};

/** The first half of a response, which then breaks off with an error, or ends as if it were whole. */
function halfOf(body: ArrayBuffer, status: number, breaksOff: boolean): Response {
  const stream = new ReadableStream<Uint8Array>({
    start: (controller) => controller.enqueue(new Uint8Array(body, 0, body.byteLength >> 1)),
    pull: (controller) => (breaksOff ? controller.error(new TypeError("terminated")) : controller.close()),
  });
  return new Response(stream, { status });
}

export class SimulatedPhone {
  online = true;
  signedIn = false;
  nextFault: () => Fault | null = () => null;
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  readonly editedBy: string[] = [];
  /** Each try at sending, and each fault and 401, in order. */
  readonly log: string[] = [];
  private token = "";
  private booting?: Promise<void>;
  private life?: { outbox: Outbox; sender: Sender; end(): void; isWaking: boolean };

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
    this.signedIn = true;
    await this.restart();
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
    await this.booting;
    this.online = true;
    this.wake();
    await this.settle();
  }

  /** Resolves when the phone can do no more by itself. Acting only then keeps a run the same for the same faults. */
  async settle(): Promise<void> {
    for (;;) {
      const { booting } = this;
      await booting;
      const canSend = this.online && this.signedIn && sendableItems(this.items).length > 0;
      const isBusy = this.life?.isWaking || this.life?.outbox.store.getState().sending;
      if (booting === this.booting && !canSend && !isBusy) return;
      await pause(1);
    }
  }

  async switchOff(): Promise<void> {
    await this.booting;
    this.life?.end();
  }

  async carry(call: () => Promise<Response>): Promise<Response> {
    const fault = this.online ? this.nextFault() : "lost request";
    if (fault) this.log.push(fault);
    if (fault === "lost request") throw new TypeError("Network request failed");
    if (fault === "portal") return new Response("<html>Welcome to Cafe Wi-Fi</html>");
    if (fault === "503") return Response.json({ statusCode: 503, message: "Busy." }, { status: 503 });
    const responding = call();
    if (fault === "crash") void this.restart();
    const response = await responding;
    if (fault === null && this.online) return response;
    const body = await response.arrayBuffer();
    if (fault === "lost signal") this.online = false;
    if ((fault === "cut reply" || fault === "short reply") && body.byteLength > 0)
      return halfOf(body, response.status, fault === "cut reply");
    if (fault === "500 after saving")
      return Response.json({ statusCode: 500, message: "Failed." }, { status: 500 });
    throw new TypeError("Network request failed");
  }

  private wake(): void {
    const { life } = this;
    if (!life) return;
    life.isWaking = true;
    void life.sender.reconnected().then(() => (life.isWaking = false));
  }

  private async upload({ url, headers, fields, file }: Upload): Promise<RawResponse> {
    const bytes = this.files.get(file);
    if (!bytes) throw new Error("The photo's file is gone.");
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.set(name, value);
    body.set("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
    return rawResponse(await fetch(url, { method: "POST", headers, body }));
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
    const connection = { serverUrl: this.account.url, token: this.token };
    const transport = createTransport(connection, (upload) => this.upload(upload));
    const sender = createSender({
      outbox,
      transport: {
        send: (item, onProgress) => (this.log.push(nameOf(item)), transport.send(item, onProgress)),
        sendBatch: (items) => (this.log.push("batch", ...items.map(nameOf)), transport.sendBatch(items)),
      },
      isOnline: () => this.online,
      onSent: async (_item, savedRecord) =>
        void (savedRecord?.editedBy && this.editedBy.push(savedRecord.editedBy)),
      onServerResponded: () => undefined,
      onUnauthorised: () => {
        this.log.push("401");
        this.signedIn = false;
      },
      onError: (error) => {
        throw error;
      },
      retryDelayMs: () => 1,
    });
    await outbox.load();
    const end = (): void => {
      isAlive = false;
      sender.stop();
    };
    this.life = { outbox, sender, end, isWaking: false };
    this.wake();
  }
}
