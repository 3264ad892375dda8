import { type PlanChange, type PlanResult, showCount } from "@concrete/domain";
import { useEffect, useState } from "react";

import { applyPlan, previewPlan } from "../../../api/schedule";
import { errorText, toast } from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import { newId } from "../../../services/ids";

export interface Plan {
  online: boolean;
  /** The last preview. It stays while the next one is fetched, so that the sheet does not jump. */
  preview: PlanResult | undefined;
  checking: boolean;
  previewError: string | undefined;
  checkAgain: () => void;
  leftOrderIds: string[];
  setOrderMoves: (orderId: string, moves: boolean) => void;
  /** The preview on screen is of these very changes. */
  ready: boolean;
  saving: boolean;
  saveError: string | undefined;
  save: () => Promise<void>;
}

interface Answer {
  asked: string;
  attempt: number;
  result?: PlanResult;
  error?: string;
}

/** Previews changes as they are edited, and saves them whole. `describe` words the confirmation. */
export function usePlan(
  changes: PlanChange[],
  describe: (result: PlanResult) => string,
  onSaved: () => void,
): Plan {
  const online = useOnline();
  // One key for the life of the sheet: if an answer is lost, no second try can move the jobs again.
  const [idempotencyKey] = useState(newId);
  const [answer, setAnswer] = useState<Answer>();
  const [attempt, setAttempt] = useState(0);
  const [leftOrderIds, setLeftOrderIds] = useState<string[]>([]);
  const [saving, setSaving] = useState(false);
  const [saveError, setSaveError] = useState<string>();

  const asked = JSON.stringify(changes);
  const isEmpty = changes.length === 0;
  const current = answer?.asked === asked && answer.attempt === attempt ? answer : undefined;
  const checking = online && !isEmpty && !current;

  useEffect(() => {
    if (!checking) return undefined;
    let isWanted = true;
    void previewPlan({ changes: JSON.parse(asked) as PlanChange[] })
      .then(
        (result) => ({ result }),
        (error: unknown) => ({ error: errorText(error) }),
      )
      .then((outcome) => isWanted && setAnswer({ asked, attempt, ...outcome }));
    return () => {
      isWanted = false;
    };
  }, [asked, attempt, checking]);

  async function save(): Promise<void> {
    const listed = new Set(current?.result?.deliveries.map(({ id }) => id));
    setSaving(true);
    setSaveError(undefined);
    try {
      const result = await applyPlan(
        { changes, leaveOrderIds: leftOrderIds.filter((id) => listed.has(id)) },
        idempotencyKey,
      );
      const told = result.alertedUserIds.length;
      const moved = result.deliveries.filter(({ moves }) => moves).length;
      const sentences = [
        describe(result),
        told > 0 && `${showCount(told, "person", "people")} told.`,
        moved > 0 && `Ring the supplier about ${showCount(moved, "delivery", "deliveries")}.`,
      ];
      toast(sentences.filter(Boolean).join(" "));
      onSaved();
    } catch (error) {
      setSaveError(errorText(error));
      setSaving(false);
    }
  }

  return {
    online,
    preview: isEmpty ? undefined : answer?.result,
    checking,
    previewError: current?.error,
    checkAgain: () => setAttempt(attempt + 1),
    leftOrderIds,
    setOrderMoves: (orderId, moves) =>
      setLeftOrderIds((ids) => (moves ? ids.filter((id) => id !== orderId) : [...ids, orderId])),
    ready: online && current?.result !== undefined,
    saving,
    saveError,
    save,
  };
}
