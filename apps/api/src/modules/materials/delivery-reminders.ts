import { alerts, companies, jobs, materialOrders, type OrderRow, type Tx, users } from "@concrete/database";
import { AWAITED_ORDER_STATUSES, HOUR_MS, OPEN_STATUSES } from "@concrete/domain";
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { and, eq, gt, inArray, isNull, lte, sql } from "drizzle-orm";
import { Clock } from "../../common/clock.js";
import { describeFault } from "../../common/describe-fault.js";
import { editsOf } from "../jobs/core/items.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { orderText } from "./order-text.js";

const NOTICE_MS = 24 * HOUR_MS;
const SWEEP_EVERY_MS = 5000;
const ALERTS_PER_INSERT = 500;

type NewAlert = typeof alerts.$inferInsert;

/** A time that was set under 24 hours ahead has just been announced, so it needs no reminder. */
function hadFullNotice(order: OrderRow): boolean {
  const setAtMs = editsOf(order, ["deliveryAt"])[0]?.atMs ?? order.createdAt.getTime();
  return order.deliveryAt.getTime() - setAtMs >= NOTICE_MS;
}

/** One for each active crew member who has not yet had it, for each delivery in the next 24 hours. */
async function dueReminders(tx: Tx, now: Date): Promise<NewAlert[]> {
  const rows = await tx
    .select({ order: materialOrders, job: jobs, userId: users.id, zone: companies.timeZone })
    .from(materialOrders)
    .innerJoin(jobs, eq(jobs.id, materialOrders.jobId))
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .innerJoin(users, and(sql`${users.id} = any(${jobs.assigneeIds})`, eq(users.active, true)))
    .leftJoin(
      alerts,
      and(
        eq(alerts.reminderForOrderId, materialOrders.id),
        eq(alerts.reminderForDeliveryAt, materialOrders.deliveryAt),
        eq(alerts.userId, users.id),
      ),
    )
    .where(
      and(
        gt(materialOrders.deliveryAt, now),
        lte(materialOrders.deliveryAt, new Date(now.getTime() + NOTICE_MS)),
        inArray(materialOrders.status, AWAITED_ORDER_STATUSES),
        inArray(jobs.status, OPEN_STATUSES),
        isNull(alerts.id),
      ),
    );
  return rows
    .filter(({ order }) => hadFullNotice(order))
    .map(({ order, job, userId, zone }) => ({
      userId,
      jobId: job.id,
      kind: "material",
      text: orderText("Delivery reminder", order, job, zone, now),
      sentAt: now,
      reminderForOrderId: order.id,
      reminderForDeliveryAt: order.deliveryAt,
    }));
}

/**
 * Writes the alert 24 hours before a delivery. It keeps no state of its own: a unique index on order,
 * time and person stops a second one, after a restart or from a second server.
 */
@Injectable()
export class DeliveryReminders implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(DeliveryReminders.name);
  private sweeping: Promise<void> | null = null;
  private stopped = false;

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Catches up on what fell due while the server was down. */
  onApplicationBootstrap(): Promise<void> {
    return this.sweep();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopped = true;
    await this.sweeping;
  }

  sendDue(): Promise<void> {
    return this.database.transaction(async (tx) => {
      const due = await dueReminders(tx, this.clock.now());
      for (let at = 0; at < due.length; at += ALERTS_PER_INSERT) {
        await tx
          .insert(alerts)
          .values(due.slice(at, at + ALERTS_PER_INSERT))
          .onConflictDoNothing();
      }
    });
  }

  @Interval(DeliveryReminders.name, SWEEP_EVERY_MS)
  async sweep(): Promise<void> {
    if (this.stopped || this.sweeping) return;
    this.sweeping = this.sendDue().catch((error: unknown) => this.logger.error(describeFault(error)));
    await this.sweeping;
    this.sweeping = null;
  }
}
