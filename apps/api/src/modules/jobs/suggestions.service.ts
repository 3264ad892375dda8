import { jobs, materialOrders } from "@concrete/database";
import { distinctNames, LIMITS, type Suggestions } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, exists, max } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { isAmong } from "../../common/is-among.js";
import { visibleTo } from "./core/access.js";
import { DatabaseService } from "../../infra/database/database.service.js";

const SUPPLIERS_FROM_JOBS = 1000;

/** Each name once, in its latest spelling, most recently used first. */
@Injectable()
export class SuggestionsService {
  constructor(private readonly database: DatabaseService) {}

  async names(caller: Caller): Promise<Suggestions> {
    const [clients, suppliers] = await Promise.all([this.clients(caller), this.suppliers(caller)]);
    return { clients: clients.map(({ name }) => name), suppliers };
  }

  /** From every job, because Reports offers these as its filter. */
  private clients(caller: Caller): Promise<{ name: string }[]> {
    const { db } = this.database;
    const latest = db
      .select({ number: max(jobs.number) })
      .from(jobs)
      .where(visibleTo(caller))
      .groupBy(jobs.clientKey)
      .orderBy(desc(max(jobs.number)))
      .limit(LIMITS.suggestions);
    return db
      .select({ name: jobs.client })
      .from(jobs)
      .where(and(visibleTo(caller), isAmong(jobs.number, latest)))
      .orderBy(desc(jobs.number));
  }

  private async suppliers(caller: Caller): Promise<string[]> {
    const { db } = this.database;
    const { supplier, seq, jobId } = materialOrders;
    // An import's drafts would otherwise crowd out every job that names a supplier.
    const hasOrder = exists(db.select({ jobId }).from(materialOrders).where(eq(jobId, jobs.id)));
    const recentJobs = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(visibleTo(caller), hasOrder))
      .orderBy(desc(jobs.number))
      .limit(SUPPLIERS_FROM_JOBS);
    const spellings = await db
      .select({ name: supplier })
      .from(materialOrders)
      .where(isAmong(jobId, recentJobs))
      .groupBy(supplier)
      .orderBy(desc(max(seq)))
      .limit(LIMITS.suggestions);
    return distinctNames(spellings.map(({ name }) => name));
  }
}
