import { type Instant, showDayAndTime } from "@concrete/domain";

import { useSession, useToday } from "../../hooks/useSession";

export function useExpiryText(): (code: { expiresAt: Instant }) => string {
  const { timeZone } = useSession().company;
  const today = useToday();
  return ({ expiresAt }) => `Expires ${showDayAndTime(expiresAt, timeZone, today)}.`;
}
