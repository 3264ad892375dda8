import { companies, nextTurn } from "@concrete/database";
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { gt } from "drizzle-orm";
import { describeFault } from "../../common/describe-fault.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { refreshSomeStaleDays } from "../jobs/core/company-figures.js";

const SWEEP_EVERY_MS = 60_000;

/** Moves jobs' days to a new time zone in short transactions, so that other requests are served in between. */
@Injectable()
export class ZoneChanges implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(ZoneChanges.name);
  private sweeping: Promise<void> | null = null;

  constructor(private readonly database: DatabaseService) {}

  async finish(companyId: string): Promise<void> {
    // The embedded database runs on this thread, so other requests need a turn.
    do await nextTurn();
    while (await this.database.transaction((tx) => refreshSomeStaleDays(tx, companyId)));
  }

  onApplicationBootstrap(): Promise<void> {
    return this.sweep();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.sweeping;
  }

  /** Finishes the changes that a kill or a failure cut short, on this server or another. */
  @Interval(SWEEP_EVERY_MS)
  sweep(): Promise<void> {
    this.sweeping ??= this.finishAll()
      .catch((error: unknown) => this.logger.error(describeFault(error)))
      .finally(() => (this.sweeping = null));
    return this.sweeping;
  }

  private async finishAll(): Promise<void> {
    const isUnfinished = gt(companies.staleDaysThrough, 0);
    const unfinished = await this.database.db
      .select({ id: companies.id })
      .from(companies)
      .where(isUnfinished);
    for (const { id } of unfinished) await this.finish(id);
  }
}
