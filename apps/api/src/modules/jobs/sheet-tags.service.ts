import { jobs } from "@concrete/database";
import { CLOSED_STATUSES, endOfDay } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, arrayContains, lte, notInArray, or, sql } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { visibleTo } from "./core/access.js";
import { ITEM_TABLES } from "./core/items.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { SheetTagsQuery } from "./dto/sheet-tags.dto.js";

const ITEMS_AS_TEXT = Object.values(ITEM_TABLES).map(
  (table) =>
    sql`(select string_agg(item::text, '' order by item.id) from ${table} item where item.job_id = ${jobs}.id)`,
);
/** Of the job's own row only its time and status count, so that a tag says nothing of the price. */
const TAG = sql<string>`left(md5(concat(${jobs.updatedAt}, ${jobs.status}, ${sql.join(ITEMS_AS_TEXT, sql`, `)})), 16)`;

/** Lets a device that keeps many job sheets fetch only those that changed. */
@Injectable()
export class SheetTagsService {
  constructor(private readonly database: DatabaseService) {}

  async list(caller: Caller, { through }: SheetTagsQuery): Promise<Record<string, string>> {
    const isSoon = lte(jobs.startAt, new Date(endOfDay(through, caller.company.timeZone)));
    const rows = await this.database.db
      .select({ id: jobs.id, tag: TAG })
      .from(jobs)
      .where(
        and(
          visibleTo(caller),
          notInArray(jobs.status, [...CLOSED_STATUSES]),
          or(isSoon, arrayContains(jobs.assigneeIds, [caller.id])),
        ),
      );
    return Object.fromEntries(rows.map(({ id, tag }) => [id, tag]));
  }
}
