/** Sends one Outbox in order, one item at a time. It knows nothing of React or the device. */
import type { SavedRecord } from "../../api/changes";
import { ApiError, errorMessage, hasStatus } from "../../api/http";
import { dropReplaced } from "./corrections";
import type { Outbox, SendResult } from "./outbox";
import { type Flag, isRecordGone, type OutboxItem, sendableItems } from "./outbox-item";

export const MAX_RETRIES = 5;

export interface SenderDependencies {
  outbox: Outbox;
  deliver(item: OutboxItem, onProgress: (fraction: number) => void): Promise<SavedRecord>;
  isOnline(): boolean;
  /** Runs before the item leaves the Outbox, so that its record never drops off the screen. */
  onSent(item: OutboxItem, receipt: SavedRecord): Promise<void>;
  /** Runs once after a run of items, if the server took or refused any of them. */
  onAnswered(): void;
  onUnauthorised(): void;
  /** Told of a disk failure. The item stays, and the next `send` tries it again. */
  onFault(error: unknown): void;
  retryDelayMs?(attempts: number): number;
}

export interface Sender {
  /** Resolves when nothing more can go for now. */
  send(): Promise<void>;
  /** Gives the items that ran out of retries a fresh set, and sends without waiting. */
  reconnected(): Promise<void>;
  retry(id: string): Promise<void>;
  /** Sends, and tells what became of this item: "queued" if it has to wait, or takes longer than `waitMs`. */
  verdict(id: string, waitMs: number): Promise<SendResult>;
  stop(): void;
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

export function createSender(parts: SenderDependencies): Sender {
  const { outbox, retryDelayMs = doublingDelay } = parts;
  const listeners = new Map<string, (verdict: SendResult) => void>();
  let running: Promise<void> | null = null;
  let askedAgain = false;
  let backOff: ReturnType<typeof setTimeout> | null = null;
  let stopped = false;
  let wasAnswered = false;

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
      return parts.onUnauthorised();
    }
    if (!(error instanceof ApiError) && !parts.isOnline()) return;
    const attempts = item.attempts + 1;
    const flag = flagFor(error, attempts);
    await outbox.amend(item.id, { attempts, flag });
    if (flag?.kind === "refused") {
      await dropReplaced(outbox);
      listeners.get(item.id)?.({ outcome: "refused", flag });
      wasAnswered = true;
    } else if (!flag && !stopped) {
      backOff = setTimeout(() => void sendNow(), retryDelayMs(attempts));
    }
  }

  async function attempt(item: OutboxItem): Promise<void> {
    const showProgress = (progress: number): void =>
      outbox.store.setState({ sending: { id: item.id, progress } });
    let receipt: SavedRecord;
    showProgress(0);
    try {
      receipt = await parts.deliver(item, showProgress);
    } catch (error) {
      // A delete whose record is already gone has what it wanted.
      const isGone = error instanceof ApiError && isRecordGone(item.change, error);
      if (item.change.op !== "delete" || !isGone) return recordFailure(item, error);
      receipt = null;
    }
    if (stopped) return;
    await parts.onSent(item, receipt);
    await outbox.settle(item.id);
    wasAnswered = true;
    listeners.get(item.id)?.({ outcome: "sent", receipt });
  }

  function nextItem(): OutboxItem | undefined {
    return stopped || backOff || !parts.isOnline()
      ? undefined
      : sendableItems(outbox.store.getState().items)[0];
  }

  async function drain(): Promise<void> {
    try {
      do {
        askedAgain = false;
        await outbox.load();
        await dropReplaced(outbox);
        for (let item = nextItem(); item; item = nextItem()) await attempt(item);
      } while (askedAgain);
    } catch (error) {
      parts.onFault(error);
    } finally {
      running = null;
      if (outbox.store.getState().sending) outbox.store.setState({ sending: null });
      if (wasAnswered && !stopped) parts.onAnswered();
      wasAnswered = false;
    }
  }

  function send(): Promise<void> {
    askedAgain = true;
    running ??= drain();
    return running;
  }

  function sendNow(): Promise<void> {
    endBackOff();
    return send();
  }

  async function rearm(ids: string[]): Promise<void> {
    for (const id of ids) await outbox.amend(id, { attempts: 0, flag: null });
    await sendNow();
  }

  return {
    send,
    stop,
    retry: (id) => rearm([id]),
    reconnected: () => {
      const failed = outbox.store.getState().items.filter((item) => item.attempts > 0);
      return rearm(failed.filter((item) => item.flag?.kind !== "refused").map((item) => item.id));
    },
    verdict: (id, waitMs) =>
      new Promise((resolve) => {
        const answer = (verdict: SendResult): void => {
          clearTimeout(timer);
          listeners.delete(id);
          resolve(verdict);
        };
        const timer = setTimeout(() => answer({ outcome: "queued" }), waitMs);
        listeners.set(id, answer);
        void send().then(() => answer({ outcome: "queued" }));
      }),
  };
}
