import type { JobRow, OrderRow } from "@concrete/database";
import { showLoad } from "@concrete/domain";
import { alertTime, jobTitle } from "../jobs/core/alerts.js";

/** "Ordered: 3.4 m³ N25 from Ready Mix, Thu 18 Mar, 7:30 am, for J-0012 Footpath, Newtown." */
export function orderText(heading: string, order: OrderRow, job: JobRow, zone: string, now: Date): string {
  return `${heading}: ${showLoad(order)}, ${alertTime(order.deliveryAt, zone, now)}, for ${jobTitle(job)}.`;
}
