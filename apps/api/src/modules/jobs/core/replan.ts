/** The one way in which a job's days or crew change, whether from Schedule, the job editor or the API. */
import { type JobRow, jobs, materialOrders, type TaskRow, tasks } from "@concrete/database";
import {
  type Carry,
  jobRef,
  type Replacements,
  type ShiftedDelivery,
  shiftedDeliveries,
  taskHolder,
} from "@concrete/domain";
import { activeAmong } from "./alerts.js";
import { alertJobChange } from "./replan-alerts.js";
import { listItems, saveChanges } from "./items.js";
import type { WriteContext } from "./write-context.js";

export interface Replan {
  /** The job's new columns. */
  changes: Partial<JobRow>;
  carry: Carry;
  replacements: Replacements;
  leaveOrderIds?: readonly string[];
}

export interface Replanned {
  job: JobRow;
  deliveries: ShiftedDelivery[];
  alertedUserIds: string[];
}

/** A moved order returns to "ordered", because the supplier has not confirmed the new time. */
async function carryDeliveries(
  context: WriteContext,
  job: JobRow,
  { carry, leaveOrderIds }: Replan,
): Promise<ShiftedDelivery[]> {
  const orders = await listItems(context.tx, materialOrders, job.id);
  const label = { id: job.id, ref: jobRef(job.number) };
  const shifted = shiftedDeliveries(label, orders, { carry, leaveOrderIds, now: context.now });
  for (const order of orders) {
    const moved = shifted.find(({ id, moves }) => moves && id === order.id);
    if (!moved) continue;
    await saveChanges(context, materialOrders, order, {
      deliveryAt: new Date(moved.deliveryAt),
      status: "ordered",
    });
  }
  return shifted;
}

/** Moves the undone tasks' due dates, and hands on those of people who have left. Returns those changed. */
async function carryTasks(
  context: WriteContext,
  job: JobRow,
  { carry, replacements }: Replan,
): Promise<TaskRow[]> {
  const undone = (await listItems(context.tx, tasks, job.id)).filter((task) => !task.done);
  if (undone.length === 0) return [];
  const activeIds = await activeAmong(context.tx, job.assigneeIds);
  const changed: TaskRow[] = [];
  for (const task of undone) {
    const assigneeId = taskHolder(task.assigneeId, job.assigneeIds, activeIds, replacements);
    const dueAt = task.dueAt && new Date(carry(task.dueAt, "task"));
    const saved = await saveChanges(context, tasks, task, { assigneeId, dueAt });
    if (saved !== task) changed.push(saved);
  }
  return changed;
}

/** Saves the job, takes its deliveries and undone tasks along, and gives each person affected one alert. */
export async function replanJob(context: WriteContext, before: JobRow, plan: Replan): Promise<Replanned> {
  const job = await saveChanges(context, jobs, before, plan.changes);
  const deliveries = await carryDeliveries(context, job, plan);
  const movedOrderIds = deliveries.filter(({ moves }) => moves).map(({ id }) => id);
  const changedTasks = await carryTasks(context, job, plan);
  const alertedUserIds = await alertJobChange(context, before, job, { movedOrderIds, changedTasks });
  return { job, deliveries, alertedUserIds };
}
