/** What goes with a job when it is moved: the deliveries still to come, and the undone tasks' due dates. */
import { materialOrders, tasks } from "@concrete/database";
import {
  AWAITED_ORDER_STATUSES,
  isOneOf,
  orderProblems,
  type ShiftedDelivery,
  toInstant,
} from "@concrete/domain";

import { listItems, saveChanges } from "../../common/job-rows.js";
import type { JobWrite } from "../../common/job-writes.js";
import type { JobPlan } from "./job-plan.js";

/** A moved order returns to "ordered", because the supplier has not confirmed the new time. */
export async function carryDeliveries(
  write: JobWrite,
  { after: job, carry }: JobPlan,
  leaveOrderIds: readonly string[],
): Promise<ShiftedDelivery[]> {
  const shifted: ShiftedDelivery[] = [];
  for (const order of await listItems(write.tx, materialOrders, job.id)) {
    const wasAt = toInstant(order.deliveryAt);
    const deliveryAt = carry(wasAt);
    if (!isOneOf(AWAITED_ORDER_STATUSES, order.status) || deliveryAt === wasAt) continue;
    const { id, jobId, supplier, material, quantity, unit } = order;
    const moves = !leaveOrderIds.includes(id) && orderProblems({ deliveryAt }, write.now).length === 0;
    shifted.push({ id, jobId, ref: job.ref, supplier, material, quantity, unit, wasAt, deliveryAt, moves });
    if (moves) {
      await saveChanges(write, materialOrders, order, {
        deliveryAt: new Date(deliveryAt),
        status: "ordered",
      });
    }
  }
  return shifted;
}

export async function carryDueDates(write: JobWrite, { after: job, carry }: JobPlan): Promise<void> {
  for (const task of await listItems(write.tx, tasks, job.id)) {
    if (!task.done && task.dueAt)
      await saveChanges(write, tasks, task, { dueAt: new Date(carry(task.dueAt)) });
  }
}
