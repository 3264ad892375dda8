import { jobs } from "@concrete/database";
import { jobNumber, jobRef } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, inArray, sql } from "drizzle-orm";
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

  async list(caller: Caller, { refs }: SheetTagsQuery): Promise<Record<string, string>> {
    const rows = await this.database.db
      .select({ number: jobs.number, tag: TAG })
      .from(jobs)
      .where(and(visibleTo(caller), inArray(jobs.number, refs.map(jobNumber))));
    return Object.fromEntries(rows.map(({ number, tag }) => [jobRef(number), tag]));
  }
}
