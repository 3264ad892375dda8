import { captureException, type ErrorEvent, init } from "@sentry/react-native";

/** Keeps where it broke and on what. Messages are dropped too, as they may quote what a user typed. */
export function withoutUserContent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    mechanism: exception.mechanism && {
      type: exception.mechanism.type,
      handled: exception.mechanism.handled,
    },
    stacktrace: {
      frames: exception.stacktrace?.frames?.map(({ filename, function: name, lineno, colno, in_app }) => ({
        filename,
        function: name,
        lineno,
        colno,
        in_app,
      })),
    },
  }));
  const os = event.contexts?.os;
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    exception: { values },
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: event.contexts?.device?.model },
    },
  };
}

/** Without a DSN, Sentry is never started and nothing leaves the device. */
export function startCrashReports(dsn: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: withoutUserContent,
  });
}

export function reportCrash(error: unknown): void {
  captureException(error);
}
