/** Sends one Outbox in order, one item at a time. It knows nothing of React or the device. */
import { isNewPhoto, type SavedRecord } from "../../api/changes";
import { ApiError, errorMessage, hasStatus } from "../../api/http";
import { dropReplaced } from "./corrections";
import type { Outbox, SendResult } from "./outbox";
import { type Flag, isRecordGone, type OutboxItem, sendableItems } from "./outbox-item";

export const MAX_RETRIES = 5;
/** The items that are sent within this time, up to this many, leave the Outbox together. */
const BATCH = { ms: 2000, items: 50 };

export interface SenderDependencies {
  outbox: Outbox;
  deliver(item: OutboxItem, onProgress: (fraction: number) => void): Promise<SavedRecord>;
  isOnline(): boolean;
  /** Runs before the item leaves the Outbox, so that its record never drops off the screen. */
  onSent(item: OutboxItem, savedRecord: SavedRecord): Promise<void>;
  /** Runs once after a run of items, if the server took or refused any of them. */
  onServerResponded(): void;
  onUnauthorised(): void;
  /** Told of a disk failure. The item stays, and the next `send` tries it again. */
  onError(error: unknown): void;
  retryDelayMs?(attempts: number): number;
  batchMs?: number;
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

function flagFor(error: unknown, attempts: number): Flag | null {
  if (error instanceof ApiError && error.status < 500 && !hasStatus(error, ...TRY_LATER)) {
    return { kind: "refused", status: error.status, message: error.message, problems: error.problems };
  }
  return attempts > MAX_RETRIES ? { kind: "unsent", message: errorMessage(error), problems: [] } : null;
}

export function createSender(dependencies: SenderDependencies): Sender {
  const { outbox, retryDelayMs = doublingDelay, batchMs = BATCH.ms } = dependencies;
  const listeners = new Map<string, (result: SendResult) => void>();
  let running: Promise<void> | null = null;
  let isRerunRequested = false;
  let backOff: ReturnType<typeof setTimeout> | null = null;
  let stopped = false;
  let hasResponded = false;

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

  async function deliver(item: OutboxItem): Promise<SavedRecord> {
    const showProgress = (progress: number): void =>
      outbox.store.setState({ sending: { id: item.id, progress } });
    showProgress(0);
    try {
      return await dependencies.deliver(item, showProgress);
    } catch (error) {
      // A delete whose record is already gone has what it wanted.
      const isGone = error instanceof ApiError && isRecordGone(item.change, error);
      if (item.change.op === "delete" && isGone) return null;
      throw error;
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

  function nextItem(sent: SentItem[] = []): OutboxItem | undefined {
    if (stopped || backOff || !dependencies.isOnline()) return undefined;
    const sentIds = new Set(sent.map(({ item }) => item.id));
    return sendableItems(outbox.store.getState().items).find(({ id }) => !sentIds.has(id));
  }

  /** Writing to the disk after each item would cost more than sending it. A photo is slow, so it goes alone. */
  async function sendBatch(first: OutboxItem): Promise<void> {
    const sent: SentItem[] = [];
    const endsAt = Date.now() + batchMs;
    let item: OutboxItem | undefined = first;
    do {
      try {
        sent.push({ item, savedRecord: await deliver(item) });
      } catch (error) {
        await recordSent(sent);
        return recordFailure(item, error);
      }
      const isFull = sent.length === BATCH.items || Date.now() >= endsAt;
      const isAwaited: boolean = listeners.has(item.id);
      item = isFull || isAwaited || isNewPhoto(first.change) ? undefined : nextItem(sent);
    } while (item && !isNewPhoto(item.change));
    await recordSent(sent);
  }

  async function drain(): Promise<void> {
    try {
      do {
        isRerunRequested = false;
        await outbox.load();
        await dropReplaced(outbox);
        for (let item = nextItem(); item; item = nextItem()) await sendBatch(item);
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
