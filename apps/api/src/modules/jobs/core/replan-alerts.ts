/** The one alert that each person gets when a job is scheduled, or its days, crew or site change. */
import type { JobRow, OrderRow, TaskRow } from "@concrete/database";
import { dayOf, plannedSpan, showJobTimes, showLoad, showSite, showUnevenDays } from "@concrete/domain";
import { alertPeople, alertTime, jobTitle, taskText } from "./alerts.js";
import { changedFields } from "./items.js";
import { toWorkedSpan } from "./mappers.js";
import type { WriteContext } from "./write-context.js";
import { type PendingItems, readPendingItems } from "./pending-items.js";

const MOST_LISTED = 4;

type Sentence = string | false | null;

export interface PersonAlert {
  userId: string;
  text: string;
}

/** Its orders and tasks are as they stand afterwards. */
interface JobChange extends PendingItems {
  before: JobRow;
  after: JobRow;
  reasons: readonly string[];
  /** The orders that moved, and the tasks with a new due date or a new assignee. */
  changedIds: readonly string[];
}

/** "Your tasks: Box up; Saw cuts." */
function listing(one: string, many: string, items: string[]): Sentence {
  const unlisted = items.length - MOST_LISTED;
  const shown = unlisted > 0 ? [...items.slice(0, MOST_LISTED), `and ${unlisted} more`] : items;
  return items.length > 0 && `${items.length === 1 ? one : many}: ${shown.join("; ")}.`;
}

function deliveriesToCome({ company, now }: WriteContext, orders: readonly OrderRow[]): string[] {
  return orders
    .filter((order) => order.deliveryAt >= now)
    .map((order) => `${showLoad(order)}, ${alertTime(order.deliveryAt, company.timeZone, now)}`);
}

function unevenDays({ company, now }: WriteContext, job: JobRow): Sentence {
  const span = toWorkedSpan(job, company.timeZone);
  const days = span && showUnevenDays(span, company, dayOf(now, company.timeZone));
  return days && `Working days: ${days}.`;
}

/** Gives each person the sentences about the job, followed by those of these tasks that are theirs. */
function alertsForEach(
  context: WriteContext,
  userIds: readonly string[],
  sentences: (hasTasks: boolean) => Sentence[],
  undoneTasks: readonly TaskRow[],
): PersonAlert[] {
  return userIds.flatMap((userId) => {
    const theirs = undoneTasks
      .filter((task) => task.assigneeId === userId)
      .map((task) => taskText(context, task));
    const text = [...sentences(theirs.length > 0), listing("Your task", "Your tasks", theirs)]
      .filter(Boolean)
      .join(" ");
    return text ? { userId, text } : [];
  });
}

/** Tells people who are new to a job what they missed: when it starts, its deliveries and their tasks. */
function newCrewAlerts(
  context: WriteContext,
  job: JobRow,
  userIds: string[],
  items: PendingItems,
): PersonAlert[] {
  const starts = job.status === "in_progress" ? "is under way, from" : "starts";
  const sentences = (): Sentence[] => [
    `You are on ${jobTitle(job)}.`,
    job.startAt && `It ${starts} ${alertTime(job.startAt, context.company.timeZone, context.now)}.`,
    unevenDays(context, job),
    listing("Delivery", "Deliveries", deliveriesToCome(context, items.orders)),
  ];
  return alertsForEach(context, userIds, sentences, items.tasks);
}

export async function alertNewCrew(context: WriteContext, job: JobRow, userIds: string[]): Promise<void> {
  const itemsOf = await readPendingItems(context.tx, [job.id]);
  for (const { userId, text } of newCrewAlerts(context, job, userIds, itemsOf(job.id))) {
    await alertPeople(context, job, "assignment", text, [userId]);
  }
}

function retimedText({ company, now }: WriteContext, { startAt, endAt }: JobRow): Sentence {
  if (!startAt || !endAt) return null;
  const zone = company.timeZone;
  const span = plannedSpan(startAt, endAt, zone);
  const times = showJobTimes({ startAt, endAt }, zone, dayOf(now, zone));
  return span.firstDay === span.lastDay ? `is now on ${times}` : `now runs from ${times}`;
}

function stayingCrewAlerts(context: WriteContext, change: JobChange, userIds: string[]): PersonAlert[] {
  const { before, after, reasons, changedIds } = change;
  const changed = changedFields(before, after);
  const has = (...fields: (keyof JobRow)[]): boolean => fields.some((field) => changed.includes(field));
  const hasNewDays = has("startAt", "endAt", "skippedDays", "extraDays");
  const changes = [
    hasNewDays && retimedText(context, after),
    has("address", "suburb") && `is now at ${showSite(after)}`,
    has("lat", "lng") && after.lat !== null && "has a new map pin",
  ].filter(Boolean);
  const orders = hasNewDays ? change.orders : [];
  const deliveries = (moved: boolean): string[] =>
    deliveriesToCome(
      context,
      orders.filter(({ id }) => changedIds.includes(id) === moved),
    );
  // As its crew has known it until now.
  const title = jobTitle(before);
  const forAll = [
    ...reasons,
    changes.length > 0 && `${title} ${changes.join(", and ")}.`,
    hasNewDays && unevenDays(context, after),
    listing("Delivery moved", "Deliveries moved", deliveries(true)),
    listing("Delivery not moved", "Deliveries not moved", deliveries(false)),
  ];
  const sentences = (hasTasks: boolean): Sentence[] =>
    changes.length > 0 ? forAll : [hasTasks && `You take over from someone who has left ${title}.`];
  return alertsForEach(
    context,
    userIds,
    sentences,
    change.tasks.filter(({ id }) => changedIds.includes(id)),
  );
}

export function replanAlerts(context: WriteContext, change: JobChange): PersonAlert[] {
  const { before, after } = change;
  // Nobody knew of a draft.
  const knew = before.status === "draft" ? [] : before.assigneeIds;
  const joined = after.assigneeIds.filter((id) => !knew.includes(id));
  const stayed = after.assigneeIds.filter((id) => knew.includes(id));
  const left = knew.filter((id) => !after.assigneeIds.includes(id));
  return [
    ...newCrewAlerts(context, after, joined, change),
    ...left.map((userId) => ({ userId, text: `You are no longer on ${jobTitle(before)}.` })),
    ...stayingCrewAlerts(context, change, stayed),
  ];
}
