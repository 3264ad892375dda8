import { useRef, useState } from "react";

import { errorMessage } from "../api/http";
import { UnconfirmedError } from "../api/unconfirmed";
import { newId } from "../platform/ids";

export interface AttemptFailure {
  /** Why the last try failed. */
  failure: string | null;
  /** A try of this request got no reply, so the server may have carried it out. */
  unconfirmed: boolean;
}

interface RunOptions {
  /** The request, if it can differ between tries. */
  request?: unknown;
  onFailure?: (outcome: AttemptFailure) => void;
}

export interface Attempt extends AttemptFailure {
  busy: boolean;
  /** The key stays the same while an unconfirmed request is tried again, so that it cannot be done twice. */
  run: (action: (idempotencyKey: string) => Promise<unknown>, options?: RunOptions) => Promise<void>;
}

const NO_FAILURE: AttemptFailure = { failure: null, unconfirmed: false };

/** The state of an action that needs the server. */
export function useAttempt(): Attempt {
  const [state, setState] = useState({ busy: false, ...NO_FAILURE });
  const unconfirmedRequest = useRef<{ requestJson: string; key: string } | null>(null);

  const run: Attempt["run"] = async (action, { request = null, onFailure } = {}) => {
    const requestJson = JSON.stringify(request);
    const earlier =
      unconfirmedRequest.current?.requestJson === requestJson ? unconfirmedRequest.current : null;
    const key = earlier?.key ?? newId();
    setState({ busy: true, ...NO_FAILURE });
    try {
      await action(key);
      unconfirmedRequest.current = null;
      setState({ busy: false, ...NO_FAILURE });
    } catch (error) {
      // A refusal of this try says nothing about an earlier one.
      const unconfirmed = earlier !== null || error instanceof UnconfirmedError;
      if (unconfirmed) unconfirmedRequest.current = { requestJson, key };
      const outcome = { failure: errorMessage(error), unconfirmed };
      setState({ busy: false, ...outcome });
      onFailure?.(outcome);
    }
  };
  return { ...state, run };
}
