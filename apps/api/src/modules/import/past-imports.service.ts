import { jobs } from "@concrete/database";
import { type Page, type RecentImport, toInstant, type UndoneImport } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, count, desc, eq, isNotNull, max, type SQL, sql } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { refuse } from "../../common/errors.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { visibleTo } from "../jobs/core/access.js";
import { ITEM_TABLES } from "../jobs/core/items.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { hideDrafts } from "./hidden-drafts.js";
import { ImportStepsService } from "./import-steps.service.js";

const IMPORTS_LISTED = 5;

const IS_UNTOUCHED = and(
  eq(jobs.status, "draft"),
  eq(jobs.updatedAt, jobs.createdAt),
  ...Object.values(ITEM_TABLES).map(
    (table) => sql`not exists (select from ${table} where ${table.jobId} = ${jobs}.id)`,
  ),
);

/** Lists and undoes imports. */
@Injectable()
export class PastImportsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly steps: ImportStepsService,
  ) {}

  /** The latest of those that still have something to undo. */
  async recent(caller: Caller): Promise<Page<RecentImport>> {
    const rows = await this.database.db
      .select({
        id: sql<string>`${jobs.importId}`,
        createdAt: jobs.createdAt,
        client: sql<string>`mode() within group (order by ${jobs.client})`,
        draftCount: count(),
      })
      .from(jobs)
      .where(and(visibleTo(caller), isNotNull(jobs.importId), IS_UNTOUCHED))
      .groupBy(jobs.importId, jobs.createdAt)
      .orderBy(desc(max(jobs.number)))
      .limit(IMPORTS_LISTED);
    const items = rows.map(({ createdAt, ...row }) => ({ ...row, importedAt: toInstant(createdAt) }));
    return { items, nextCursor: null };
  }

  undo(request: WriteRequest, importId: string): Promise<UndoneImport> {
    return this.steps.run(request, (steps) =>
      steps.decisive(async ({ tx, caller }) => {
        const ofImport = and(visibleTo(caller), eq(jobs.importId, importId));
        const numbers = (which: SQL | undefined): SQL =>
          sql`select ${jobs.number} from ${jobs} where ${which}`;
        // A statement of its own, so that the next sees what any write that it waited for has added.
        const locked = await tx.$count(sql`(${numbers(ofImport)} order by ${jobs.id} for update) locked`);
        if (locked === 0)
          refuse(404, "None of that import's jobs are left. It may have been undone already.");
        const removed = await hideDrafts(tx, caller.companyId, numbers(and(ofImport, IS_UNTOUCHED)));
        return { removed, kept: locked - removed };
      }),
    );
  }
}
