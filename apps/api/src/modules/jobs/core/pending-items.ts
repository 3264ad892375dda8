import { materialOrders, type OrderRow, type Queryable, type TaskRow, tasks } from "@concrete/database";
import { AWAITED_ORDER_STATUSES } from "@concrete/domain";
import { and, eq, inArray } from "drizzle-orm";

/** A job's awaited orders and undone tasks, in the order in which they arrived. */
export interface PendingItems {
  orders: OrderRow[];
  tasks: TaskRow[];
}

/** Reads those of many jobs at once. */
export async function readPendingItems(
  db: Queryable,
  jobIds: string[],
): Promise<(jobId: string) => PendingItems> {
  const awaited = await db
    .select()
    .from(materialOrders)
    .where(and(inArray(materialOrders.jobId, jobIds), inArray(materialOrders.status, AWAITED_ORDER_STATUSES)))
    .orderBy(materialOrders.seq);
  const undone = await db
    .select()
    .from(tasks)
    .where(and(inArray(tasks.jobId, jobIds), eq(tasks.done, false)))
    .orderBy(tasks.seq);
  return (jobId) => ({
    orders: awaited.filter((order) => order.jobId === jobId),
    tasks: undone.filter((task) => task.jobId === jobId),
  });
}
