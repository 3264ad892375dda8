import type { PlanRequest, PlanResult } from "@concrete/domain";
import { useEffect, useState } from "react";

import { applyPlan, isOutdatedPreview, previewPlan } from "../../../api/schedule";
import { confirm, errorText, toast, useDoubleTapGuard } from "../../../components";
import { type AttemptFailure, useAttempt } from "../../../hooks/useAttempt";
import { useOnline } from "../../../hooks/useConnection";
import { useToday } from "../../../hooks/useSession";
import { refreshIdentity } from "../../../session/session";
import { followUps, pastLine } from "./plan-wording";

/** What a sheet asks for. The ticks are added to it. */
export type PlanAsk = Pick<PlanRequest, "changes" | "rainedOut" | "close" | "pushLater">;

interface PlanOptions {
  /** Words the confirmation. */
  describe: (result: PlanResult) => string;
  onSaved: () => void;
  /** Laid over the request on saving: what is typed, and has no bearing on the preview. */
  savedWith?: PlanAsk;
}

export interface Plan {
  online: boolean;
  /** The last preview. It stays while the next one is fetched, so that the sheet does not jump. */
  preview: PlanResult | undefined;
  checking: boolean;
  previewError: string | undefined;
  checkAgain: () => void;
  /** The jobs changed between the preview and the save, so this preview is a fresh one. */
  outdated: boolean;
  leftJobIds: string[];
  setJobMoves: (jobId: string, moves: boolean) => void;
  leftOrderIds: string[];
  setOrderMoves: (orderId: string, moves: boolean) => void;
  /** The preview on screen is of these very changes, and there is something to save. */
  ready: boolean;
  saving: boolean;
  /** These changes are being saved, or may have been. A variant of them could move the same work twice. */
  locked: boolean;
  lastSave: AttemptFailure;
  save: () => Promise<void>;
}

interface PreviewResult {
  asked: string;
  attempt: number;
  result?: PlanResult;
  error?: string;
}

function useUnticked(): [string[], (id: string, ticked: boolean) => void] {
  const [ids, setIds] = useState<string[]>([]);
  return [
    ids,
    (id, ticked) => setIds((held) => [...held.filter((other) => other !== id), ...(ticked ? [] : [id])]),
  ];
}

/** In the preview `moves` says whether a delivery can move, so that an unticked one can be ticked again. */
async function fetchPreview(request: PlanRequest): Promise<PlanResult> {
  const result = await previewPlan(request);
  const deliveries = result.deliveries.map((delivery) =>
    request.leaveOrderIds?.includes(delivery.id) ? { ...delivery, moves: true } : delivery,
  );
  return { ...result, deliveries };
}

/** Previews changes as they are edited, and saves them whole, as they were previewed. */
export function usePlan(ask: PlanAsk | null, { describe, onSaved, savedWith }: PlanOptions): Plan {
  const online = useOnline();
  const today = useToday();
  const { busy: saving, run, ...lastSave } = useAttempt();
  const [fetched, setFetched] = useState<PreviewResult>();
  const [attempt, setAttempt] = useState(0);
  const [leftJobIds, setJobMoves] = useUnticked();
  const [leftOrderIds, setOrderMoves] = useUnticked();
  const [sent, setSent] = useState<string>();
  const [outdated, setOutdated] = useState(false);
  useDoubleTapGuard(attempt);

  const request = { ...ask, leaveJobIds: leftJobIds, leaveOrderIds: leftOrderIds };
  const asked = JSON.stringify(request);
  const current = ask && fetched?.asked === asked && fetched.attempt === attempt ? fetched : undefined;
  const checking = online && ask !== null && !current;
  const shown = current?.result;

  useEffect(() => {
    if (!checking) return undefined;
    let isWanted = true;
    void fetchPreview(JSON.parse(asked) as PlanRequest)
      .then(
        (result) => ({ result }),
        (error: unknown) => ({ error: errorText(error) }),
      )
      .then(
        (outcome) => isWanted && setFetched((last) => ({ result: last?.result, asked, attempt, ...outcome })),
      );
    return () => {
      isWanted = false;
    };
  }, [asked, attempt, checking]);

  async function save(): Promise<void> {
    if (!shown) return;
    const past = shown.warnings.find(({ kind }) => kind === "past");
    const question = past && { title: "Use a day in the past?", message: pastLine(past, today) };
    if (question && !(await confirm({ ...question, confirmLabel: "Use that day" }))) return;
    const whole = { ...request, ...savedWith, previewTag: shown.tag };
    setSent(asked);
    setOutdated(false);
    await run(
      async (idempotencyKey) => {
        try {
          const result = await applyPlan(whole, idempotencyKey);
          // The session's company holds the calendar. If this fails, the next poll brings it.
          if (whole.close) refreshIdentity().catch(() => undefined);
          toast([describe(result), ...followUps(result)].join(" "));
          onSaved();
        } catch (error) {
          if (!isOutdatedPreview(error)) throw error;
          setOutdated(true);
          setAttempt(attempt + 1);
        }
      },
      { request: whole },
    );
  }

  const hasEffect = shown !== undefined && (shown.jobs.length > 0 || ask?.close !== undefined);
  return {
    online,
    preview: ask ? fetched?.result : undefined,
    checking,
    previewError: current?.error,
    checkAgain: () => setAttempt(attempt + 1),
    outdated,
    leftJobIds,
    setJobMoves,
    leftOrderIds,
    setOrderMoves,
    ready: online && hasEffect && !current?.error,
    saving,
    locked: saving || (lastSave.unconfirmed && sent === asked),
    lastSave,
    save,
  };
}
