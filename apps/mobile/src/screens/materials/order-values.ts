import {
  type Instant,
  type Job,
  nextWorkingMorning,
  type OrderFields,
  orderProblems,
  plannedSpan,
  type When,
  type ZonedCalendar,
} from "@concrete/domain";

import { FormReader, type FormReading, typedNumber } from "../jobs/forms/form-reader";

export interface TypedOrder extends Omit<OrderFields, "quantity" | "deliveryAt"> {
  quantity: string;
  deliveryAt: Instant | null;
}

/** Given a new time, the order goes back to "ordered", because the supplier has not confirmed that one. */
export function typedOrder(order: OrderFields, newDeliveryAt?: Instant): TypedOrder {
  const { supplier, material, unit, isConcrete } = order;
  const deliveryAt = newDeliveryAt ?? order.deliveryAt;
  const status = newDeliveryAt ? "ordered" : order.status;
  return { supplier, material, quantity: typedNumber(order.quantity), unit, deliveryAt, status, isConcrete };
}

/** The job's next working morning. A job with no dates is timed from its creation. */
export function usualDelivery(job: Job, now: When, calendar: ZonedCalendar): Instant {
  const start = job.startAt ?? job.createdAt;
  return nextWorkingMorning(
    { ...job, ...plannedSpan(start, job.endAt ?? start, calendar.timeZone), startAt: start },
    now,
    calendar,
  );
}

/** Given a quantity, the order is for that much concrete. */
export function blankOrder(supplier: string, deliveryAt: Instant, quantity?: number): TypedOrder {
  return {
    supplier,
    material: quantity === undefined ? "" : "Concrete",
    quantity: typedNumber(quantity),
    unit: "m3",
    deliveryAt,
    status: "ordered",
    isConcrete: true,
  };
}

/** A delivery time that is left as it was saved may lie in the past. */
export function readOrder(
  typed: TypedOrder,
  now: When,
  savedDeliveryAt?: Instant | null,
): FormReading<OrderFields> {
  const reader = new FormReader();
  const delivery = typed.deliveryAt
    ? { value: typed.deliveryAt }
    : { error: "A delivery date and time is needed." };
  const fields: OrderFields = {
    ...typed,
    supplier: typed.supplier.trim(),
    material: typed.material.trim(),
    quantity: reader.number("quantity", typed.quantity, 3),
    deliveryAt: reader.take("deliveryAt", delivery, ""),
    isConcrete: typed.isConcrete && typed.unit === "m3",
  };
  return reader.finish(fields, orderProblems(fields, typed.deliveryAt === savedDeliveryAt ? undefined : now));
}
