/** The one alert that each person gets when a job is scheduled, or its days, crew or site change. */
import { type JobRow, materialOrders, type OrderRow, type TaskRow, tasks } from "@concrete/database";
import {
  AWAITED_ORDER_STATUSES,
  dayOf,
  isOneOf,
  plannedSpan,
  showJobTimes,
  showLoad,
  showSite,
} from "@concrete/domain";
import { alertPeople, alertTime, jobTitle, taskText } from "./alerts.js";
import { changedFields, listItems } from "./items.js";
import type { WriteContext } from "./write-context.js";

const MOST_LISTED = 4;

type Sentence = string | false | null;

interface Carried {
  movedOrderIds: readonly string[];
  /** Those with a new due date or a new assignee. */
  changedTasks: readonly TaskRow[];
}

/** "Your tasks: Box up; Saw cuts." */
function listing(one: string, many: string, items: string[]): Sentence {
  const unlisted = items.length - MOST_LISTED;
  const shown = unlisted > 0 ? [...items.slice(0, MOST_LISTED), `and ${unlisted} more`] : items;
  return items.length > 0 && `${items.length === 1 ? one : many}: ${shown.join("; ")}.`;
}

function deliveryText({ company, now }: WriteContext, order: OrderRow): string {
  return `${showLoad(order)}, ${alertTime(order.deliveryAt, company.timeZone, now)}`;
}

async function awaitedOrders({ tx, now }: WriteContext, job: JobRow): Promise<OrderRow[]> {
  const orders = await listItems(tx, materialOrders, job.id);
  return orders.filter((order) => isOneOf(AWAITED_ORDER_STATUSES, order.status) && order.deliveryAt >= now);
}

/** Sends each person one alert about the job, followed by those of these tasks that are theirs. */
async function alertEach(
  context: WriteContext,
  job: JobRow,
  userIds: readonly string[],
  sentences: (theirTasks: string[]) => Sentence[],
  undoneTasks: readonly TaskRow[],
): Promise<string[]> {
  const alertedIds: string[] = [];
  for (const userId of userIds) {
    const theirs = undoneTasks.filter((task) => task.assigneeId === userId);
    const text = sentences(theirs.map((task) => taskText(context, task)))
      .filter(Boolean)
      .join(" ");
    if (text) alertedIds.push(...(await alertPeople(context, job, "assignment", text, [userId])));
  }
  return alertedIds;
}

/** Tells people who are new to a job what they missed: when it starts, its deliveries and their tasks. */
export async function alertNewCrew(context: WriteContext, job: JobRow, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const { tx, company, now } = context;
  const awaited = (await awaitedOrders(context, job)).map((order) => deliveryText(context, order));
  const starts = job.status === "in_progress" ? "is under way, from" : "starts";
  const sentences = (theirTasks: string[]): Sentence[] => [
    `You are on ${jobTitle(job)}.`,
    job.startAt && `It ${starts} ${alertTime(job.startAt, company.timeZone, now)}.`,
    listing("Delivery", "Deliveries", awaited),
    listing("Your task", "Your tasks", theirTasks),
  ];
  const undone = (await listItems(tx, tasks, job.id)).filter((task) => !task.done);
  return alertEach(context, job, userIds, sentences, undone);
}

/** What changed for all of the crew, each as the end of a sentence about the job. */
function jobChanges({ company, now }: WriteContext, before: JobRow, after: JobRow): string[] {
  const changed = changedFields(before, after);
  const has = (...fields: (keyof JobRow)[]): boolean => fields.some((field) => changed.includes(field));
  const { startAt, endAt } = after;
  const zone = company.timeZone;
  const changes: string[] = [];
  if (has("startAt", "endAt") && startAt && endAt) {
    const { firstDay, lastDay } = plannedSpan(startAt, endAt, zone);
    const times = showJobTimes({ startAt, endAt }, zone, dayOf(now, zone));
    changes.push(firstDay === lastDay ? `is now on ${times}` : `now runs from ${times}`);
  }
  if (has("address", "suburb")) changes.push(`is now at ${showSite(after)}`);
  if (has("lat", "lng") && after.lat !== null) changes.push("has a new map pin");
  return changes;
}

/** Returns the ids of those alerted. */
export async function alertJobChange(
  context: WriteContext,
  before: JobRow,
  after: JobRow,
  { movedOrderIds, changedTasks }: Carried,
): Promise<string[]> {
  const joined = after.assigneeIds.filter((id) => !before.assigneeIds.includes(id));
  const stayed = after.assigneeIds.filter((id) => before.assigneeIds.includes(id));
  const left = before.assigneeIds.filter((id) => !after.assigneeIds.includes(id));
  // As its crew has known it until now.
  const title = jobTitle(before);
  const changes = jobChanges(context, before, after).join(", and ");
  const isRetimed = changedFields(before, after).some((field) => field === "startAt" || field === "endAt");
  const awaited = isRetimed ? await awaitedOrders(context, after) : [];
  const deliveries = (moved: boolean): string[] =>
    awaited
      .filter(({ id }) => movedOrderIds.includes(id) === moved)
      .map((order) => deliveryText(context, order));
  const sentences = (theirTasks: string[]): Sentence[] => [
    changes
      ? `${title} ${changes}.`
      : theirTasks.length > 0 && `You take over from someone who has left ${title}.`,
    listing("Delivery moved", "Deliveries moved", deliveries(true)),
    listing("Delivery not moved", "Deliveries not moved", deliveries(false)),
    listing("Your task", "Your tasks", theirTasks),
  ];
  return [
    ...(await alertNewCrew(context, after, joined)),
    ...(await alertPeople(context, after, "assignment", `You are no longer on ${title}.`, left)),
    ...(await alertEach(context, after, stayed, sentences, changedTasks)),
  ];
}
