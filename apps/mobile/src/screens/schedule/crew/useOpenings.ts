import { addDays, type Day, HOUR_MS, type Openings, wallTime } from "@concrete/domain";
import { useState } from "react";

import { openingsPath } from "../../../api/schedule";
import { useCached } from "../../../hooks/useCached";
import { useSession } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";

/** From then on, today is too far gone to offer. */
const NOON_MS = 12 * HOUR_MS;

interface Wanted {
  jobId: string;
  assigneeIds: readonly string[];
  dayCount: number | null;
}

/** The earliest first days on which the active members of a crew are all free for so many days. */
export function useOpenings({ jobId, assigneeIds, dayCount }: Wanted): { days?: Day[]; searching: boolean } {
  const zone = useSession().company.timeZone;
  const [from] = useState(() => {
    const { day, clockMs } = wallTime(Date.now(), zone);
    return clockMs < NOON_MS ? day : addDays(day, 1);
  });
  const activeIds = useTeam()
    .members.filter(({ id, active }) => active && assigneeIds.includes(id))
    .map(({ id }) => id);
  const { data, loading } = useCached<Openings>(
    activeIds.length > 0 && dayCount ? openingsPath({ jobId, assigneeIds: activeIds, dayCount, from }) : null,
  );
  return { days: data?.items.map(({ firstDay }) => firstDay), searching: loading && !data };
}
