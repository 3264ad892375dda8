import { jobs, materialOrders } from "@concrete/database";
import { distinctNames, LIMITS, type Suggestions } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, desc, lt, max, type SQL, sql, type SQLWrapper } from "drizzle-orm";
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
  private async clients(caller: Caller): Promise<{ name: string }[]> {
    const found = await this.someClients(caller, LIMITS.suggestions + 1);
    return found.length > LIMITS.suggestions ? this.latestClients(caller) : found;
  }

  /** Hops along the index from one client to the next, so the number of their jobs costs nothing. */
  private async someClients(caller: Caller, limit: number): Promise<{ name: string }[]> {
    const { db } = this.database;
    const { clientKey, number, client } = jobs;
    const next = (past?: SQL): SQLWrapper =>
      db
        .select({ clientKey, number, client })
        .from(jobs)
        .where(and(visibleTo(caller), past))
        .orderBy(desc(clientKey), desc(number))
        .limit(1);
    const { rows } = await db.execute<{ name: string }>(sql`
      with recursive hop as (
        ${next()} union all select found.* from hop, lateral ${next(lt(clientKey, sql`hop.client_key`))} found
      )
      select client as name from (select * from hop limit ${limit}) reached order by number desc`);
    return rows;
  }

  /** Reads an index entry for every job, which is quicker than hopping through thousands of clients. */
  private latestClients(caller: Caller): Promise<{ name: string }[]> {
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
    const recentJobs = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(visibleTo(caller))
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
