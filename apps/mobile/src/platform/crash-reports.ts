import type * as Sentry from "./sentry";

let sentry: typeof Sentry | undefined;

/** Without a DSN nothing leaves the device, and Metro leaves Sentry's JavaScript out of the bundle. */
export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would always be bundled.
    sentry = require("./sentry") as typeof Sentry;
    sentry.startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN);
  }
}

export function reportCrash(error: unknown): void {
  sentry?.captureException(error);
}
