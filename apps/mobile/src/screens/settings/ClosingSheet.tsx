import { type ClosedDaysFields, showCount } from "@concrete/domain";
import type { ReactElement, ReactNode } from "react";

import { PlanSheet } from "../schedule/changes/PlanSheet";
import { usePlan } from "../schedule/changes/usePlan";

interface ClosingSheetProps {
  title: string;
  /** Empty while there is nothing to close. */
  closures: ClosedDaysFields[];
  prompt: string;
  /** The button's words, given those for the jobs that move, if any do. */
  confirmLabel: (jobs: string | null) => string;
  savedText: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Closes days through Schedule's preview, so that work on them is seen and moved. */
export function ClosingSheet({
  closures,
  confirmLabel,
  savedText,
  ...sheet
}: ClosingSheetProps): ReactElement {
  const ask =
    closures.length > 0
      ? { close: closures.map(({ from, to, name }) => ({ from, to, name })), pushLater: true }
      : null;
  const plan = usePlan(ask, { describe: () => savedText, onSaved: sheet.onClose });
  const moved = plan.preview?.jobs.length ?? 0;
  return (
    <PlanSheet
      {...sheet}
      icon="calendar"
      subtitle="Jobs on closed days are listed before you save. Ticked jobs keep their number of working days."
      plan={plan}
      confirmLabel={confirmLabel(moved > 0 ? showCount(moved, "job") : null)}
    />
  );
}
