import { useState } from "react";

import { errorMessage } from "../api/http";

export interface Attempt {
  busy: boolean;
  /** Why the last try failed. */
  failure: string | null;
  run: (action: () => Promise<unknown>) => Promise<void>;
}

/** The state of a one-tap action that needs the server. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<Omit<Attempt, "run">>({ busy: false, failure: null });
  const run = async (action: () => Promise<unknown>): Promise<void> => {
    setState({ busy: true, failure: null });
    try {
      await action();
      setState({ busy: false, failure: null });
    } catch (error) {
      setState({ busy: false, failure: errorMessage(error) });
    }
  };
  return { ...state, run };
}
