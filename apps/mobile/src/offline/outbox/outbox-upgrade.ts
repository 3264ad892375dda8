import { isEvidence } from "../../api/changes";
import type { Outbox } from "./outbox";
import { OUTBOX_FORMAT } from "./outbox-item";

const JOB_CLOSED_OR_LEFT = [409, 404];

/** Release 0.1.0 did not say when evidence was saved, so the server refused any that came late. It gets one more try. */
export async function resendLateEvidence(outbox: Outbox): Promise<void> {
  for (const { id, change, flag, format } of outbox.store.getState().items) {
    if (!format && isEvidence(change) && JOB_CLOSED_OR_LEFT.includes(flag?.status ?? 0))
      await outbox.amend(id, { format: OUTBOX_FORMAT, attempts: 0, flag: null });
  }
}
