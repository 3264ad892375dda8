import { NetworkError } from "./http";

/** A change was sent and no reply came. The server may have made it, so a screen must claim neither outcome. */
export class UnconfirmedError extends NetworkError {
  constructor() {
    super("No reply came, so this may or may not have gone through. Check your connection and try again.");
    this.name = "UnconfirmedError";
  }
}

/** Wraps any request that changes something on the server. */
export async function requireReply<T>(sent: Promise<T>): Promise<T> {
  try {
    return await sent;
  } catch (error) {
    throw error instanceof NetworkError ? new UnconfirmedError() : error;
  }
}
