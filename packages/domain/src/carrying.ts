/** What follows a change of a job's days or crew: its deliveries, and its open tasks. */
import { plannedSpan } from "./job-figures.js";
import { type Carry, carryByDay, carryToDays, STAY } from "./moving.js";
import type { OrderFields } from "./records.js";
import { orderProblems } from "./validation.js";
import type { ShiftedDelivery } from "./views.js";
import { AWAITED_ORDER_STATUSES, isOneOf } from "./vocabulary.js";
import { workingDays } from "./working-days.js";
import { toInstant, type When } from "./zone.js";

interface JobTimes {
  startAt: When | null;
  endAt: When | null;
}

/**
 * For a start and an end that are set directly. What was on a working day that the job no longer has cannot be
 * carried: a delivery stays for the owner to rebook, and a task falls due on the last day.
 */
export function carryForEdit(before: JobTimes, after: JobTimes, zone: string): Carry {
  if (!before.startAt || !before.endAt || !after.startAt || !after.endAt) return STAY;
  const from = plannedSpan(before.startAt, before.endAt, zone);
  const to = plannedSpan(after.startAt, after.endAt, zone);
  if (from.firstDay === to.firstDay) return STAY;
  const days = workingDays(to.firstDay, to.lastDay);
  const carryDay = carryToDays(from, to.firstDay, (index) => days[index]);
  const carries = {
    delivery: carryByDay((day) => carryDay(day) ?? day, zone),
    task: carryByDay((day) => carryDay(day) ?? to.lastDay, zone),
  };
  return (when, item) => carries[item](when, item);
}

export function isAwaitedConcrete({ isConcrete, unit, status }: OrderFields): boolean {
  return isConcrete && unit === "m3" && isOneOf(AWAITED_ORDER_STATUSES, status);
}

type CarriedOrder = Omit<OrderFields, "deliveryAt"> & { id: string; deliveryAt: When };

/** The awaited orders that a change would take along. One whose new time has passed stays, as do those left. */
export function shiftedDeliveries(
  job: { id: string; ref: string },
  orders: readonly CarriedOrder[],
  { carry, leaveOrderIds = [], now }: { carry: Carry; leaveOrderIds?: readonly string[]; now: When },
): ShiftedDelivery[] {
  return orders.flatMap(({ id, supplier, material, quantity, unit, status, deliveryAt: due }) => {
    const wasAt = toInstant(due);
    const deliveryAt = carry(wasAt, "delivery");
    if (!isOneOf(AWAITED_ORDER_STATUSES, status) || deliveryAt === wasAt) return [];
    const moves = !leaveOrderIds.includes(id) && orderProblems({ deliveryAt }, now).length === 0;
    return { id, jobId: job.id, ref: job.ref, supplier, material, quantity, unit, wasAt, deliveryAt, moves };
  });
}

/** Who replaces whom, by the id of the one who leaves. */
export type Replacements = ReadonlyMap<string, string>;

/** When a crew is set as a list, those who leave and those who join are paired in order. */
export function replacementsBetween(before: readonly string[], after: readonly string[]): Replacements {
  const joined = after.filter((id) => !before.includes(id));
  const left = before.filter((id) => !after.includes(id));
  return new Map(left.flatMap((id, index) => (joined[index] ? [[id, joined[index]] as const] : [])));
}

/**
 * Who holds an open task: its assignee while on the crew, else whoever replaced them, else the first of the crew,
 * passing over deactivated members. Only a draft can have no crew, and there the task waits for one.
 */
export function taskHolder(
  assigneeId: string,
  crewIds: readonly string[],
  activeIds: readonly string[],
  replacements?: Replacements,
): string {
  if (crewIds.includes(assigneeId)) return assigneeId;
  const replacement = replacements?.get(assigneeId);
  if (replacement && crewIds.includes(replacement)) return replacement;
  return crewIds.find((id) => activeIds.includes(id)) ?? crewIds[0] ?? assigneeId;
}
