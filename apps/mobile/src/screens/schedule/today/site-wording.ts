import {
  type Day,
  dayOf,
  type Instant,
  showCount,
  showDayAndTime,
  showTime,
  SITE_STATES,
  type SiteJob,
  type SiteState,
} from "@concrete/domain";

import type { IconName } from "../../../components";
import type { Tone } from "../../../theme";
import { dotted, listOf, type NameOf } from "../wording";

export const SITE_LOOKS: Record<SiteState, { words: string; tone: Tone; icon: IconName }> = {
  under_way: { words: "under way", tone: "warning", icon: "hammer" },
  not_started: { words: "not started", tone: "info", icon: "clock" },
  signed_off: { words: "signed off", tone: "good", icon: "check" },
  rained_out: { words: "rained out", tone: "neutral", icon: "cloud-rain" },
};

/** "3 under way · 1 not started · 2 signed off" */
export function daySummary(jobs: readonly SiteJob[]): string {
  const counts = SITE_STATES.map((state) => {
    const { length } = jobs.filter((job) => job.state === state);
    return length > 0 && `${length} ${SITE_LOOKS[state].words}`;
  });
  return dotted(...counts) || "No jobs on site";
}

export function showDefects(count: number): string {
  return showCount(count, "defect photo");
}

export interface SiteSetting {
  day: Day;
  zone: string;
  nameOf: NameOf;
}

/** Who did what, and when. A time on another day has its date. */
export function eventLines(job: SiteJob, { day, zone, nameOf }: SiteSetting): string[] {
  const { state, started, signedOff } = job;
  const when = (at: Instant): string =>
    dayOf(at, zone) === day ? showTime(at, zone) : showDayAndTime(at, zone, day);
  const crew = listOf(job.assigneeIds.map(nameOf));
  const opening = started
    ? `Started by ${nameOf(started.by)}, ${when(started.at)}`
    : dotted(crew, state === "not_started" && `due to start ${when(job.startAt)}`);
  return signedOff ? [opening, `Signed off by ${nameOf(signedOff.by)}, ${when(signedOff.at)}`] : [opening];
}
