import {
  addDays,
  type Attention,
  type Day,
  type Forecast,
  type Instant,
  type WeekView,
} from "@concrete/domain";
import { useEffect, useMemo } from "react";

import { ATTENTION_PATH, forecastPath, weekPath } from "../../api/schedule";
import { type Cached, type LoadStatus, prefetch, useCached } from "../../hooks/useCached";
import { useScreenFocus } from "../../hooks/useInView";
import { type ShownJob, useOpenJobs } from "../../hooks/useJobs";
import { useTeam } from "../../hooks/useTeam";
import type { NameOf } from "./wording";

export interface ScheduleData extends LoadStatus {
  attention: Cached<Attention>;
  forecast: Cached<Forecast>;
  week: Cached<WeekView>;
  drafts: ShownJob[];
  nameOf: NameOf;
}

function oldest(times: (Instant | undefined)[]): Instant | undefined {
  return times.filter((time) => time !== undefined).sort()[0];
}

/** All that the tab shows. Its age is that of its oldest figure. */
export function useScheduleData(weekStart: Day): ScheduleData {
  const attention = useCached<Attention>(ATTENTION_PATH);
  const forecast = useCached<Forecast>(forecastPath());
  const week = useCached<WeekView>(weekPath(weekStart));
  const jobs = useOpenJobs();
  const team = useTeam();
  const figures = [attention, forecast, week];
  const drafts = useMemo(() => jobs.data?.filter((job) => job.status === "draft") ?? [], [jobs.data]);
  const { isInView } = useScreenFocus();

  useEffect(() => {
    if (week.fetchedAt && isInView())
      for (const days of [7, -7]) prefetch(weekPath(addDays(weekStart, days)));
  }, [weekStart, week.fetchedAt, isInView]);

  return {
    attention,
    forecast,
    week,
    drafts,
    nameOf: team.nameOf,
    fetchedAt: oldest(figures.map((part) => part.fetchedAt)),
    loading: figures.some((part) => part.loading),
    error: figures.find((part) => part.error)?.error ?? null,
    refresh: async () => {
      await Promise.all([...figures, jobs, team].map((part) => part.refresh()));
    },
  };
}
