export interface Deadline {
  /** Aborts when the time is up. */
  signal: AbortSignal;
  /** Rejects when the time is up, whether or not `work` heeds the signal. */
  race: <T>(work: Promise<T>) => Promise<T>;
  restart: () => void;
  clear: () => void;
}

/**
 * A signal alone is not enough: on iOS, reading a body that was cut or aborted never settles
 * (expo/expo#48124). `cancel` ends the time early.
 */
export function startDeadline(timeoutMs: number, cancel?: AbortSignal): Deadline {
  const controller = new AbortController();
  const { signal } = controller;
  const expire = (): void => controller.abort();
  let timer = setTimeout(expire, timeoutMs);
  if (cancel?.aborted) expire();
  cancel?.addEventListener("abort", expire);
  return {
    signal,
    race: (work) =>
      new Promise((resolve, reject) => {
        const giveUp = (): void => reject(new Error("The time is up."));
        if (signal.aborted) giveUp();
        signal.addEventListener("abort", giveUp);
        work.then(resolve, reject);
      }),
    restart() {
      clearTimeout(timer);
      timer = setTimeout(expire, timeoutMs);
    },
    clear() {
      clearTimeout(timer);
      cancel?.removeEventListener("abort", expire);
    },
  };
}
