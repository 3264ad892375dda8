/** Reads the errors of both engines, which Drizzle wraps as `cause`. */

const NETWORK_CODE =
  /^(ECONN(REFUSED|RESET|ABORTED)|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
/** SQLSTATE classes: connection, resources such as disk space, shutdown, and input or output. */
const OUTAGE_STATE = /^(08...|53...|57P0.|58...)$/;
/** `pg` gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* not queryable)/;

/** An error and each error that caused it. */
export function causeChain(error: unknown): NodeJS.ErrnoException[] {
  return error instanceof Error ? [error, ...causeChain(error.cause)] : [];
}

/** PostgreSQL is a standby or was set so; the embedded engine's disk is nearly full. */
export function isReadOnly(error: unknown): boolean {
  return causeChain(error).some(({ code }) => code === "25006");
}

export function isDatabaseDown(error: unknown): boolean {
  return causeChain(error).some(
    ({ code = "", message }) =>
      NETWORK_CODE.test(code) || OUTAGE_STATE.test(code) || LOST_CONNECTION.test(message),
  );
}
