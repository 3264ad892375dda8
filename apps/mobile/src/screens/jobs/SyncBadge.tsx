import type { ReactElement } from "react";

import { Pill } from "../../components";
import type { SyncMark } from "../../hooks/useJobs";

/** Nothing shows once the server has the record. */
export function SyncBadge({ sync }: Pick<SyncMark, "sync">): ReactElement | null {
  if (!sync) return null;
  return sync === "queued" ? (
    <Pill label="Queued" tone="warning" icon="cloud-upload" />
  ) : (
    <Pill label="Not sent" tone="error" icon="triangle-alert" />
  );
}
