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
import type { WriteContext } from "./job-transaction.service.js";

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

/** Gives each person the news of the job, followed by those of these tasks that are theirs. */
async function tellEach(
  write: WriteContext,
  job: JobRow,
  userIds: readonly string[],
  news: (theirTasks: string[]) => Sentence[],
  openTasks: readonly TaskRow[],
): Promise<string[]> {
  const told: string[] = [];
  for (const userId of userIds) {
    const theirs = openTasks.filter((task) => task.assigneeId === userId);
    const text = news(theirs.map((task) => taskText(write, task)))
      .filter(Boolean)
      .join(" ");
    if (text) told.push(...(await alertPeople(write, job, "assignment", text, [userId])));
  }
  return told;
}

/** Tells people who are new to a job what they missed: when it starts, its deliveries and their tasks. */
export async function alertNewCrew(write: WriteContext, job: JobRow, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const { tx, company, now } = write;
  const awaited = (await awaitedOrders(write, job)).map((order) => deliveryText(write, order));
  const starts = job.status === "in_progress" ? "is under way, from" : "starts";
  const news = (theirTasks: string[]): Sentence[] => [
    `You are on ${jobTitle(job)}.`,
    job.startAt && `It ${starts} ${alertTime(job.startAt, company.timeZone, now)}.`,
    listing("Delivery", "Deliveries", awaited),
    listing("Your task", "Your tasks", theirTasks),
  ];
  const open = (await listItems(tx, tasks, job.id)).filter((task) => !task.done);
  return tellEach(write, job, userIds, news, open);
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

/** Answers with who was told. */
export async function alertJobChange(
  write: WriteContext,
  before: JobRow,
  after: JobRow,
  { movedOrderIds, changedTasks }: Carried,
): Promise<string[]> {
  const joined = after.assigneeIds.filter((id) => !before.assigneeIds.includes(id));
  const stayed = after.assigneeIds.filter((id) => before.assigneeIds.includes(id));
  const left = before.assigneeIds.filter((id) => !after.assigneeIds.includes(id));
  // As its crew has known it until now.
  const title = jobTitle(before);
  const changes = jobChanges(write, before, after).join(", and ");
  const isRetimed = changedFields(before, after).some((field) => field === "startAt" || field === "endAt");
  const awaited = isRetimed ? await awaitedOrders(write, after) : [];
  const deliveries = (moved: boolean): string[] =>
    awaited
      .filter(({ id }) => movedOrderIds.includes(id) === moved)
      .map((order) => deliveryText(write, order));
  const news = (theirTasks: string[]): Sentence[] => [
    changes
      ? `${title} ${changes}.`
      : theirTasks.length > 0 && `You take over from someone who has left ${title}.`,
    listing("Delivery moved", "Deliveries moved", deliveries(true)),
    listing("Delivery not moved", "Deliveries not moved", deliveries(false)),
    listing("Your task", "Your tasks", theirTasks),
  ];
  return [
    ...(await alertNewCrew(write, after, joined)),
    ...(await alertPeople(write, after, "assignment", `You are no longer on ${title}.`, left)),
    ...(await tellEach(write, after, stayed, news, changedTasks)),
  ];
}
