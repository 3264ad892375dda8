/** Sends one Outbox in order, one request at a time. It knows nothing of React or the device. */
import type { SavedRecord } from "../../api/changes";
import { ApiError, errorMessage, hasStatus } from "../../api/http";
import type { Delivery, Transport } from "../../api/transport";
import { type Batch, nextBatch } from "./batching";
import { dropReplaced } from "./corrections";
import type { Outbox, SendResult } from "./outbox";
import { type Flag, isRecordGone, type OutboxItem, sendableItems } from "./outbox-item";

export const MAX_RETRIES = 5;

export interface SenderDependencies {
  outbox: Outbox;
  transport: Transport;
  isOnline(): boolean;
  /** Runs before the item leaves the Outbox, so that its record never drops off the screen. */
  onSent(item: OutboxItem, savedRecord: SavedRecord): Promise<void>;
  /** Runs once after a run of items, if the server took or refused any of them. */
  onServerResponded(): void;
  onUnauthorised(): void;
  /** Told of a disk failure. The item stays, and the next `send` tries it again. */
  onError(error: unknown): void;
  retryDelayMs?(attempts: number): number;
}

export interface Sender {
  /** Resolves when nothing more can go for now. */
  send(): Promise<void>;
  /** Gives the items that ran out of retries a fresh set, and sends without waiting. */
  reconnected(): Promise<void>;
  retry(id: string): Promise<void>;
  /** Sends, and tells what became of this item: "queued" if it has to wait, or takes longer than `waitMs`. */
  sendAndWait(id: string, waitMs: number): Promise<SendResult>;
  stop(): void;
}

interface SentItem {
  item: OutboxItem;
  savedRecord: SavedRecord;
}

function doublingDelay(attempts: number): number {
  return 1000 * 2 ** attempts;
}

/** A timeout or "too many requests" says nothing against the item. */
const TRY_LATER = [408, 429];

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !hasStatus(error, ...TRY_LATER);
}

/** A delete whose record is already gone has what it wanted. */
function isAlreadyDeleted({ change }: OutboxItem, error: unknown): boolean {
  return change.op === "delete" && error instanceof ApiError && isRecordGone(change, error);
}

function flagFor(error: unknown, attempts: number): Flag | null {
  if (isRefusal(error)) {
    return { kind: "refused", status: error.status, message: error.message, problems: error.problems };
  }
  return attempts > MAX_RETRIES ? { kind: "unsent", message: errorMessage(error), problems: [] } : null;
}

export function createSender(dependencies: SenderDependencies): Sender {
  const { outbox, transport, retryDelayMs = doublingDelay } = dependencies;
  const listeners = new Map<string, (result: SendResult) => void>();
  let running: Promise<void> | null = null;
  let isRerunRequested = false;
  let backOff: ReturnType<typeof setTimeout> | null = null;
  let stopped = false;
  let hasResponded = false;
  let mayBatch = true;

  function endBackOff(): void {
    if (backOff) clearTimeout(backOff);
    backOff = null;
  }

  function stop(): void {
    stopped = true;
    endBackOff();
  }

  async function recordFailure(item: OutboxItem, error: unknown): Promise<void> {
    if (stopped) return;
    if (hasStatus(error, 401)) {
      stop();
      return dependencies.onUnauthorised();
    }
    if (!(error instanceof ApiError) && !dependencies.isOnline()) return;
    const attempts = item.attempts + 1;
    const flag = flagFor(error, attempts);
    await outbox.amend(item.id, { attempts, flag });
    if (flag?.kind === "refused") {
      await dropReplaced(outbox);
      listeners.get(item.id)?.({ outcome: "refused", flag });
      hasResponded = true;
    } else if (!flag && !stopped) {
      backOff = setTimeout(() => void sendNow(), retryDelayMs(attempts));
    }
  }

  async function deliver(items: Batch): Promise<Delivery[]> {
    const [first] = items;
    const showProgress = (progress: number): void =>
      outbox.store.setState({ sending: { id: first.id, progress } });
    showProgress(0);
    try {
      if (items.length > 1) return await transport.sendBatch(items);
      const savedRecord = await transport.send(first, showProgress);
      return [() => savedRecord];
    } catch (error) {
      // A refusal of the batch itself, as by a proxy, says nothing against its items. They go singly from now on.
      if (items.length > 1 && isRefusal(error)) {
        mayBatch = false;
        return [];
      }
      return [
        () => {
          throw error;
        },
      ];
    }
  }

  /** If the app is killed first, these are sent again, and their keys make that change nothing. */
  async function recordSent(sent: SentItem[]): Promise<void> {
    if (stopped || sent.length === 0) return;
    await Promise.all(sent.map(({ item, savedRecord }) => dependencies.onSent(item, savedRecord)));
    await outbox.remove(...sent.map(({ item }) => item.id));
    hasResponded = true;
    for (const { item, savedRecord } of sent) listeners.get(item.id)?.({ outcome: "sent", savedRecord });
  }

  function nextItems(): Batch | undefined {
    if (stopped || backOff || !dependencies.isOnline()) return undefined;
    const sendable = sendableItems(outbox.store.getState().items);
    return nextBatch(mayBatch ? sendable : sendable.slice(0, 1));
  }

  async function sendItems(items: Batch): Promise<void> {
    const deliveries = await deliver(items);
    const sent: SentItem[] = [];
    for (const [index, item] of items.entries()) {
      const delivery = deliveries[index];
      if (!delivery) break;
      try {
        sent.push({ item, savedRecord: delivery() });
      } catch (error) {
        if (!isAlreadyDeleted(item, error)) return recordSent(sent).then(() => recordFailure(item, error));
        sent.push({ item, savedRecord: null });
      }
    }
    await recordSent(sent);
  }

  async function drain(): Promise<void> {
    try {
      do {
        isRerunRequested = false;
        await outbox.load();
        await dropReplaced(outbox);
        for (let items = nextItems(); items; items = nextItems()) await sendItems(items);
      } while (isRerunRequested);
    } catch (error) {
      dependencies.onError(error);
    } finally {
      running = null;
      if (outbox.store.getState().sending) outbox.store.setState({ sending: null });
      if (hasResponded && !stopped) dependencies.onServerResponded();
      hasResponded = false;
    }
  }

  function send(): Promise<void> {
    isRerunRequested = true;
    running ??= drain();
    return running;
  }

  function sendNow(): Promise<void> {
    endBackOff();
    return send();
  }

  async function resetAndSend(ids: string[]): Promise<void> {
    for (const id of ids) await outbox.amend(id, { attempts: 0, flag: null });
    await sendNow();
  }

  return {
    send,
    stop,
    retry: (id) => resetAndSend([id]),
    reconnected: () => {
      const failed = outbox.store.getState().items.filter((item) => item.attempts > 0);
      return resetAndSend(failed.filter((item) => item.flag?.kind !== "refused").map((item) => item.id));
    },
    sendAndWait: (id, waitMs) =>
      new Promise((resolve) => {
        const finish = (result: SendResult): void => {
          clearTimeout(timer);
          listeners.delete(id);
          resolve(result);
        };
        const timer = setTimeout(() => finish({ outcome: "queued" }), waitMs);
        listeners.set(id, finish);
        void send().then(() => finish({ outcome: "queued" }));
      }),
  };
}
