import { jobs, materialOrders } from "@concrete/database";
import type { Suggestions } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, desc, inArray, max, sql } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { visibleTo } from "../../common/job-access.js";
import { DatabaseService } from "../../infra/database/database.service.js";

const MOST_SUGGESTIONS = 500;
const SUPPLIERS_FROM_JOBS = 1000;

/** Each name once, in its latest spelling, most recently used first. */
@Injectable()
export class SuggestionsService {
  constructor(private readonly database: DatabaseService) {}

  async names(caller: Caller): Promise<Suggestions> {
    const [clients, suppliers] = await Promise.all([this.clients(caller), this.suppliers(caller)]);
    return { clients: clients.map(({ name }) => name), suppliers: suppliers.map(({ name }) => name) };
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
      .limit(MOST_SUGGESTIONS);
    return db
      .select({ name: jobs.client })
      .from(jobs)
      .where(and(visibleTo(caller), sql`${jobs.number} = any(array${latest})`))
      .orderBy(desc(jobs.number));
  }

  private suppliers(caller: Caller): Promise<{ name: string }[]> {
    const { db } = this.database;
    const { supplier, seq, jobId } = materialOrders;
    const recentJobs = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(visibleTo(caller))
      .orderBy(desc(jobs.number))
      .limit(SUPPLIERS_FROM_JOBS);
    return db
      .select({ name: sql<string>`(array_agg(${supplier} order by ${seq} desc))[1]` })
      .from(materialOrders)
      .where(inArray(jobId, recentJobs))
      .groupBy(sql`lower(${supplier})`)
      .orderBy(desc(max(seq)))
      .limit(MOST_SUGGESTIONS);
  }
}
