/** What follows a change of a job's days or crew: its deliveries, and its undone tasks. */
import { addBusinessDays, businessDaysBetween, type ZonedCalendar } from "./calendar.js";
import type { ShiftedDelivery } from "./plan-views.js";
import type { Day, Instant, OrderFields } from "../records.js";
import { nameKey } from "../text/search.js";
import { orderProblems } from "../validation.js";
import { AWAITED_ORDER_STATUSES, isOneOf } from "../vocabulary.js";
import { instantAt, toInstant, wallTime, type When } from "../time/zone.js";

/** Where a delivery or a task's due date at this time goes. */
export type Carry = (when: When, item: "delivery" | "task") => Instant;

export const STAY: Carry = (when) => toInstant(when);

/**
 * Changes the day, and keeps the clock time. Where `carryDay` has no day to give, a delivery stays for the owner
 * to rebook, and a task falls due on the job's last day.
 */
export function carryByDay(carryDay: (day: Day) => Day | undefined, lastDay: Day, zone: string): Carry {
  return (when, item) => {
    const { day, clockMs } = wallTime(when, zone);
    const newDay = carryDay(day) ?? (item === "task" ? lastDay : day);
    return newDay === day ? toInstant(when) : instantAt(newDay, clockMs, zone);
  };
}

/** What falls on one of a job's working days stays on that day of the job. The rest moves by as many business days. */
export function carryToDays(from: readonly Day[], to: readonly Day[], calendar: ZonedCalendar): Carry {
  const [oldFirst, newFirst, lastDay] = [from[0], to[0], to.at(-1)];
  if (!oldFirst || !newFirst || !lastDay) return STAY;
  const carryDay = (day: Day): Day | undefined =>
    from.includes(day)
      ? to[from.indexOf(day)]
      : addBusinessDays(day, businessDaysBetween(oldFirst, newFirst, calendar), calendar);
  return carryByDay(carryDay, lastDay, calendar.timeZone);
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

/** The app contacts no supplier, so the owner rings those whose deliveries move. */
export function suppliersToRing(deliveries: readonly ShiftedDelivery[]): string[] {
  const moving = deliveries.filter(({ moves }) => moves);
  return [...new Map(moving.map(({ supplier }) => [nameKey(supplier), supplier])).values()];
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
 * Who holds an undone task: its assignee while on the crew, else whoever replaced them, else the first of the crew,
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
