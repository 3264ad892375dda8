import {
  addDays,
  type Attention,
  type Day,
  type DraftsPage,
  type Forecast,
  type Instant,
  type WeekView,
} from "@concrete/domain";
import { useCallback, useEffect } from "react";

import { ATTENTION_PATH, FIRST_DRAFTS_PATH, forecastPath, siteDayPath, weekPath } from "../../api/schedule";
import { TEAM_PATH } from "../../api/team";
import {
  type LoadResult,
  toLoadResult,
  type LoadStatus,
  prefetch,
  useCached,
  useCachedData,
} from "../../hooks/useCached";
import { useScreenFocus } from "../../hooks/useInView";
import { useToday, useWorkspace } from "../../hooks/useSession";
import { useTeam } from "../../hooks/useTeam";
import type { NameOf } from "./wording";

export interface ScheduleData extends Pick<LoadStatus, "refresh"> {
  attention: LoadResult<Attention>;
  forecast: LoadResult<Forecast>;
  week: LoadResult<WeekView>;
  drafts: LoadResult<DraftsPage>;
  nameOf: NameOf;
}

function oldest(times: (Instant | undefined)[]): Instant | undefined {
  return times.filter((time) => time !== undefined).sort()[0];
}

/** All that the tab shows. Its age is that of its oldest figure. */
export function useScheduleData(weekStart: Day): ScheduleData & LoadStatus {
  const attention = useCached<Attention>(ATTENTION_PATH);
  const forecast = useCached<Forecast>(forecastPath());
  const week = useCached<WeekView>(weekPath(weekStart));
  const drafts = useCachedData<DraftsPage>(FIRST_DRAFTS_PATH);
  const team = useTeam();
  const figures = [attention, forecast, week];
  const { isInView } = useScreenFocus();
  const loading = figures.some((result) => result.loading);

  // The neighbouring weeks wait for what is on show, which would otherwise share a weak signal with them.
  useEffect(() => {
    if (week.requestId !== undefined && !loading && isInView())
      for (const days of [7, -7]) prefetch(weekPath(addDays(weekStart, days)));
  }, [weekStart, week.requestId, loading, isInView]);

  const today = useToday();
  const { cache } = useWorkspace();
  const refresh = useCallback(async () => {
    const paths = [
      ATTENTION_PATH,
      forecastPath(),
      weekPath(weekStart),
      FIRST_DRAFTS_PATH,
      TEAM_PATH,
      siteDayPath(today),
    ];
    await Promise.all(paths.map((path) => cache.refresh(path)));
  }, [cache, weekStart, today]);

  return {
    attention: toLoadResult(attention),
    forecast: toLoadResult(forecast),
    week: toLoadResult(week),
    drafts,
    nameOf: team.nameOf,
    fetchedAt: oldest(figures.map((result) => result.fetchedAt)),
    loading,
    error: figures.find((result) => result.error)?.error ?? null,
    refresh,
  };
}
