import { setImmediate } from "node:timers/promises";

let latest = Promise.resolve();

/**
 * Lets waiting requests go first. The embedded database runs on the server's thread, so long work calls this
 * between its steps. Each caller gets a turn of its own, so that the steps of two tasks never run back to back.
 */
export function nextTurn(): Promise<void> {
  // Twice, because an immediate that is set while a request is handled runs before any other request is read.
  latest = latest.then(() => setImmediate()).then(() => setImmediate());
  return latest;
}
