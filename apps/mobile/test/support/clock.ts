/** The clock runs on from `when`, because an animation never ends on one that stands still. */
export function startClockAt(when: number | string): void {
  const started = performance.now();
  const startMs = new Date(when).getTime();
  jest.spyOn(Date, "now").mockImplementation(() => startMs + Math.round(performance.now() - started));
}
