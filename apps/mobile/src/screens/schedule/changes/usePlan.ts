import { type PlanChange, type PlanResult, showCount } from "@concrete/domain";
import { useEffect, useState } from "react";

import { applyPlan, previewPlan } from "../../../api/schedule";
import { errorText, toast } from "../../../components";
import { type AttemptFailure, useAttempt } from "../../../hooks/useAttempt";
import { useOnline } from "../../../hooks/useConnection";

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
  /** These changes are being saved, or may have been. A variant of them could move the same work twice. */
  locked: boolean;
  lastSave: AttemptFailure;
  save: () => Promise<void>;
}

interface PreviewState {
  requestJson: string;
  attempt: number;
  result?: PlanResult;
  error?: string;
}

function followUps({ alertedUserIds, deliveries }: PlanResult): string[] {
  const told = alertedUserIds.length;
  const moved = deliveries.filter(({ moves }) => moves).length;
  return [
    told > 0 && `${showCount(told, "person", "people")} told.`,
    moved > 0 && `Ring the supplier about ${showCount(moved, "delivery", "deliveries")}.`,
  ].filter((sentence) => sentence !== false);
}

/** Previews changes as they are edited, and saves them whole. `describe` words the confirmation. */
export function usePlan(
  changes: PlanChange[],
  describe: (result: PlanResult) => string,
  onSaved: () => void,
): Plan {
  const online = useOnline();
  const { busy: saving, run, ...lastSave } = useAttempt();
  const [latest, setLatest] = useState<PreviewState>();
  const [attempt, setAttempt] = useState(0);
  const [leftOrderIds, setLeftOrderIds] = useState<string[]>([]);
  const [sent, setSent] = useState<string>();

  const requestJson = JSON.stringify(changes);
  const isEmpty = changes.length === 0;
  const current = latest?.requestJson === requestJson && latest.attempt === attempt ? latest : undefined;
  const checking = online && !isEmpty && !current;

  useEffect(() => {
    if (!checking) return undefined;
    let isWanted = true;
    void previewPlan({ changes: JSON.parse(requestJson) as PlanChange[] })
      .then(
        (result) => ({ result }),
        (error: unknown) => ({ error: errorText(error) }),
      )
      .then((outcome) => isWanted && setLatest({ requestJson, attempt, ...outcome }));
    return () => {
      isWanted = false;
    };
  }, [requestJson, attempt, checking]);

  function save(): Promise<void> {
    const listed = new Set(current?.result?.deliveries.map(({ id }) => id));
    const request = { changes, leaveOrderIds: leftOrderIds.filter((id) => listed.has(id)) };
    setSent(requestJson);
    return run(
      async (idempotencyKey) => {
        const result = await applyPlan(request, idempotencyKey);
        toast([describe(result), ...followUps(result)].join(" "));
        onSaved();
      },
      { request },
    );
  }

  return {
    online,
    preview: isEmpty ? undefined : latest?.result,
    checking,
    previewError: current?.error,
    checkAgain: () => setAttempt(attempt + 1),
    leftOrderIds,
    setOrderMoves: (orderId, moves) =>
      setLeftOrderIds((ids) => (moves ? ids.filter((id) => id !== orderId) : [...ids, orderId])),
    ready: online && current?.result !== undefined,
    saving,
    locked: saving || (lastSave.unconfirmed && sent === requestJson),
    lastSave,
    save,
  };
}
