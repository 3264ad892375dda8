import { previewPlan } from "../../../api/schedule";
import { confirm } from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import { useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { clashLines, warningLines } from "./plan-wording";

/** On a weak signal the check gives way sooner than other calls do. */
const PATIENCE_MS = 8000;

/**
 * Gives a function that resolves to whether a saved draft should be scheduled as it stands. It asks first
 * if the draft would clash, is in the past or lacks its crew. Scheduling works offline, so a check that
 * cannot be made stops nothing: Needs attention shows the same trouble once the job is sent.
 */
export function useSchedulingCheck(): (jobId: string) => Promise<boolean> {
  const online = useOnline();
  const today = useToday();
  const { nameOf } = useTeam();
  return async (jobId) => {
    const preview =
      online && (await previewPlan({ changes: [{ jobId, place: {} }] }, PATIENCE_MS).catch(() => null));
    if (!preview) return true;
    const lines = [
      ...clashLines(preview.clashes, today, nameOf).map((line) => `Clash for ${line}.`),
      ...warningLines(preview.warnings, today, nameOf),
    ];
    return (
      lines.length === 0 ||
      confirm({
        title: "Schedule it anyway?",
        message: lines.join("\n"),
        confirmLabel: "Schedule anyway",
        cancelLabel: "Keep as draft",
      })
    );
  };
}
