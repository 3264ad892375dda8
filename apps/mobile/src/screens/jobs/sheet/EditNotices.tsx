import type { ReactElement } from "react";

import { ActionButton, Notice } from "../../../components";
import { useAlerts } from "../../../hooks/useAlerts";

/** The job's "edited by" alerts. Each stays until its reader dismisses it, here or under Alerts. */
export function EditNotices({ jobId }: { jobId: string }): ReactElement[] {
  const { items, markRead } = useAlerts();
  return items
    .filter((alert) => alert.isEditNotice && !alert.read && alert.jobId === jobId)
    .map(({ id, text }) => (
      <Notice key={id} tone="info" title="Two edits clashed" lines={[text]}>
        <ActionButton variant="link" label="Dismiss" onPress={() => markRead(id)} />
      </Notice>
    ));
}
