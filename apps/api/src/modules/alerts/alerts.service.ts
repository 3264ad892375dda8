import { type AlertRow, alerts } from "@concrete/database";
import { type Alert, type AlertPage, toInstant } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, count, desc, eq, lt, lte, not } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { refuse } from "../../common/errors.js";
import { isCount, type PageQuery, readCursor, toPage } from "../../common/paging.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { ReadAlertsDto } from "./dto/read-alerts.dto.js";

function toAlertRecord(row: AlertRow): Alert {
  const { id, userId, jobId, kind, text, sentAt, read, reminderForOrderId, isEditNotice } = row;
  return { id, userId, jobId, kind, text, sentAt: toInstant(sentAt), read, reminderForOrderId, isEditNotice };
}

function refuseUnknownAlert(): never {
  return refuse(404, "That alert was not found.");
}

@Injectable()
export class AlertsService {
  constructor(private readonly database: DatabaseService) {}

  /** Newest first. The unread figures cover every page. */
  async list(caller: Caller, { cursor, limit }: PageQuery): Promise<AlertPage> {
    const { db } = this.database;
    const after = readCursor(cursor, isCount);
    const own = eq(alerts.userId, caller.id);
    const rows = await db
      .select()
      .from(alerts)
      .where(and(own, after ? lt(alerts.seq, after[0]) : undefined))
      .orderBy(desc(alerts.seq))
      .limit(limit + 1);
    const unread = await db
      .select({ jobId: alerts.jobId, total: count() })
      .from(alerts)
      .where(and(own, not(alerts.read)))
      .groupBy(alerts.jobId);
    return {
      ...toPage(rows, limit, (row) => [row.seq], toAlertRecord),
      unreadCount: unread.reduce((sum, { total }) => sum + total, 0),
      unreadJobIds: unread.flatMap(({ jobId }) => jobId ?? []),
    };
  }

  async markReadThrough(caller: Caller, { throughId, jobId }: ReadAlertsDto): Promise<void> {
    const { db } = this.database;
    const own = eq(alerts.userId, caller.id);
    const [newest] = await db
      .select({ seq: alerts.seq })
      .from(alerts)
      .where(and(own, eq(alerts.id, throughId)));
    const { seq } = newest ?? refuseUnknownAlert();
    // Opening a job does not show that anyone read its edit notices.
    const ofJob = jobId ? and(eq(alerts.jobId, jobId), not(alerts.isEditNotice)) : undefined;
    await db
      .update(alerts)
      .set({ read: true })
      .where(and(own, not(alerts.read), lte(alerts.seq, seq), ofJob));
  }

  async markRead(caller: Caller, id: string): Promise<Alert> {
    const [alert] = await this.database.db
      .update(alerts)
      .set({ read: true })
      .where(and(eq(alerts.id, id), eq(alerts.userId, caller.id)))
      .returning();
    return toAlertRecord(alert ?? refuseUnknownAlert());
  }
}
