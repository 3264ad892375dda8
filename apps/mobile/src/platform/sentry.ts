import { type ErrorEvent, init } from "@sentry/react-native";

export { captureException } from "@sentry/react-native";

/** Keeps where it broke and on what. Messages are dropped too, as they may quote what a user typed. */
function withoutUserContent(event: ErrorEvent): ErrorEvent {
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

export function startSentry(dsn: string): void {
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
