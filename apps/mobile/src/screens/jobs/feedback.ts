import type { ItemChange } from "../../api/changes";
import { confirm, errorText, toast } from "../../components";
import { errorFeedback, successFeedback } from "../../platform/haptics";
import { describeBlocker, ENTITY_NAMES } from "../../offline/outbox/describe";
import { type SaveOutcome, submitChange } from "../../session/writes";

export function showSavedToast(words: string, outcome: SaveOutcome): void {
  if (typeof outcome === "object") {
    errorFeedback();
    return toast(
      `Kept on this device, but not sent. ${describeBlocker(outcome.blockedBy)} See Unsent items.`,
    );
  }
  successFeedback();
  toast(
    outcome === "sent" ? `${words}.` : `${words} on this device, to be sent when the server is in reach.`,
  );
}

/** For a button with no form to show a failure in. Resolves to whether the action worked. */
export async function attempt(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (failure) {
    errorFeedback();
    toast(errorText(failure));
    return false;
  }
}

export async function confirmAndDelete(
  entity: ItemChange["entity"],
  { id, jobId }: { id: string; jobId: string },
  name: string,
): Promise<boolean> {
  const agreed = await confirm({
    title: `Delete this ${ENTITY_NAMES[entity]}?`,
    message: name,
    confirmLabel: "Delete",
    destructive: true,
  });
  return agreed && attempt(() => submitChange({ entity, op: "delete", jobId, id }));
}
