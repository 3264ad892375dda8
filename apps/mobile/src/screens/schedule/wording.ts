/** The phrases that several parts of the tab share. */
import {
  addDays,
  type Day,
  dayOfMonth,
  daysBetween,
  type JobSummary,
  monthName,
  showDay,
  showSite,
  weekdayName,
} from "@concrete/domain";

export type NameOf = (userId: string) => string;

export function jobTitle(job: Pick<JobSummary, "ref" | "jobType">): string {
  return `${job.ref} ${job.jobType}`;
}

/** "12 King St, Ryde · WO-77": what an owner knows a job by. */
export function jobSite({
  address,
  place,
  clientRef,
}: Pick<JobSummary, "address" | "place" | "clientRef">): string {
  return dotted(showSite({ address, suburb: place === address ? "" : place }), clientRef);
}

/** Names the overdue jobs that a person has not finished, if there are any. */
export function stillOn(overdueRefs: readonly string[]): string | false {
  return overdueRefs.length > 0 && `Still on ${listOf(overdueRefs)} (overdue)`;
}

/** "Ana is", "Ana and Ben are". */
export function whoIs(names: readonly string[]): string {
  return `${listOf(names)} ${names.length === 1 ? "is" : "are"}`;
}

/** "Thu 18" */
export function shortDay(day: Day): string {
  return `${weekdayName(day)} ${dayOfMonth(day)}`;
}

const NEAR_DAYS: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** "today", "tomorrow" or "Mon 22 Mar". */
export function nearDay(day: Day, today: Day): string {
  return NEAR_DAYS[daysBetween(today, day)] ?? showDay(day, today);
}

/** "Ana", "Ana and Ben", "Ana, Ben and 4 more". */
export function listOf(words: readonly string[], most = 3): string {
  const shown =
    words.length > most ? [...words.slice(0, most - 1), `${words.length - most + 1} more`] : words;
  return shown.length < 2 ? shown.join("") : `${shown.slice(0, -1).join(", ")} and ${shown.at(-1)}`;
}

/** Joins the phrases that apply with a middle dot. */
export function dotted(...phrases: (string | false | undefined)[]): string {
  return phrases.filter(Boolean).join(" · ");
}

/** "This week", "Next week", "In 3 weeks", "2 weeks ago". */
export function weekFromNow(weekStart: Day, today: Day): string {
  const weeks = Math.ceil(daysBetween(today, weekStart) / 7);
  if (weeks === 0) return "This week";
  if (Math.abs(weeks) === 1) return weeks > 0 ? "Next week" : "Last week";
  return weeks > 0 ? `In ${weeks} weeks` : `${-weeks} weeks ago`;
}

/** "15–21 Mar" or "28 Dec–3 Jan", for a week near enough that its year goes without saying. */
export function weekDates(weekStart: Day): string {
  const end = addDays(weekStart, 6);
  const startMonth = monthName(weekStart) === monthName(end) ? "" : ` ${monthName(weekStart)}`;
  return `${dayOfMonth(weekStart)}${startMonth}–${dayOfMonth(end)} ${monthName(end)}`;
}

/** "Thursday 18 March" */
export function longDay(day: Day): string {
  return `${weekdayName(day, "long")} ${dayOfMonth(day)} ${monthName(day, "long")}`;
}
