import type { ReactElement } from "react";

import type { AttemptFailure } from "../../hooks/useAttempt";
import { Notice } from "./Notice";

interface AttemptNoticeProps {
  attempt: AttemptFailure;
  /** Shown only when the action is known to have failed. */
  title?: string;
}

export function AttemptNotice({ attempt, title = "Not saved" }: AttemptNoticeProps): ReactElement | null {
  const { failure, unconfirmed } = attempt;
  if (!failure) return null;
  return <Notice tone="error" title={unconfirmed ? "Not confirmed" : title} lines={[failure]} />;
}
