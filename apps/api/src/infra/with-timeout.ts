/** Rejects if `work` has not settled in time. The work itself goes on. */
export function withTimeout<T>(limitMs: number, work: Promise<T>): Promise<T> {
  let timer: NodeJS.Timeout;
  const late = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error("The store did not answer in time.")), limitMs);
  });
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
