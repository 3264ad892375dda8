import { AWAITED_ORDER_STATUSES, isClosed, isOneOf, showQuantity } from "@concrete/domain";
import type { ReactElement } from "react";

import { ActionButton, confirm } from "../../../components";
import type { ShownSheet } from "../../../hooks/useJobs";
import { submitChange } from "../../../session/writes";
import { showSavedToast, attempt } from "../feedback";
import { useShowWhen } from "../wording";

/** Deletes a draft. Any other job can only be cancelled, which keeps its evidence. */
export function EndJobButton({
  job,
  onEnded,
}: {
  job: ShownSheet;
  onEnded?: () => void;
}): ReactElement | null {
  const showWhen = useShowWhen();
  if (isClosed(job.status)) return null;
  const isDraft = job.status === "draft";
  const label = isDraft ? "Delete draft" : "Cancel job";
  const liveOrders = job.materials
    .filter(({ status }) => isOneOf(AWAITED_ORDER_STATUSES, status))
    .map(
      (order) =>
        `• ${order.supplier}: ${showQuantity(order.quantity, order.unit)} ${order.material}, ${showWhen(order.deliveryAt)}`,
    );

  const end = async (): Promise<void> => {
    const outcome = isDraft
      ? "The draft and all that it holds are deleted for good."
      : "The job becomes read-only and keeps its evidence. This cannot be undone.";
    const calls =
      liveOrders.length > 0
        ? [
            "",
            `Ring these suppliers, as the app does not contact them${isDraft ? "" : ", and then mark each order cancelled"}:`,
            ...liveOrders,
          ]
        : [];
    const agreed = await confirm({
      title: `${isDraft ? "Delete" : "Cancel"} ${job.ref}?`,
      message: [outcome, ...calls].join("\n"),
      confirmLabel: label,
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (!agreed) return;
    await attempt(async () => {
      const write = isDraft ? ({ op: "delete" } as const) : ({ op: "command", command: "cancel" } as const);
      showSavedToast(
        isDraft ? "Draft deleted" : "Job cancelled",
        await submitChange({ entity: "job", jobId: job.id, ...write }),
      );
      onEnded?.();
    });
  };
  return <ActionButton variant="danger" icon={isDraft ? "trash-2" : "x"} label={label} onPress={end} />;
}
