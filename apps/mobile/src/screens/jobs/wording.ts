import { type Instant, type Job, jobPlace, showDayAndTime } from "@concrete/domain";

import { useSession, useToday } from "../../hooks/useSession";

export function jobHeading(job: Job): string {
  return `${job.ref} · ${job.jobType}`;
}

export function jobLine(job: Job): string {
  return `${jobHeading(job)} · ${jobPlace(job)}`;
}

/** Shows an instant in the company's time zone. */
export function useShowWhen(): (when: Instant) => string {
  const { timeZone } = useSession().company;
  const today = useToday();
  return (when) => showDayAndTime(when, timeZone, today);
}
