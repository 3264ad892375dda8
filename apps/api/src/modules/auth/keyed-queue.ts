/** Runs one piece of work at a time for each key, in order of arrival. */
export class KeyedQueue {
  private readonly lines = new Map<string, { length: number; last: Promise<unknown> }>();

  /** How many are running or waiting. */
  length(key: string): number {
    return this.lines.get(key)?.length ?? 0;
  }

  run<T>(key: string, work: () => Promise<T>): Promise<T> {
    const line = this.lines.get(key) ?? { length: 0, last: Promise.resolve() };
    this.lines.set(key, line);
    line.length += 1;
    const result = line.last.then(work).finally(() => {
      line.length -= 1;
      if (line.length === 0) this.lines.delete(key);
    });
    line.last = result.catch(() => undefined);
    return result;
  }
}
