import { Injectable, Logger, type OnApplicationBootstrap } from "@nestjs/common";
import { describeFault } from "../../common/describe-fault.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { findSavedResponse } from "../jobs/core/idempotency.js";
import { JobTransactionService, type WriteSteps } from "../jobs/core/job-transaction.service.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { companiesWithHiddenDrafts, deleteHiddenDrafts } from "./hidden-drafts.js";

/** Runs an import or an undo in short steps, and deletes whatever drafts it leaves hidden. */
@Injectable()
export class ImportStepsService implements OnApplicationBootstrap {
  private readonly logger = new Logger(ImportStepsService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly transactions: JobTransactionService,
  ) {}

  async run<T>(request: WriteRequest, work: (steps: WriteSteps) => Promise<T>): Promise<T> {
    const { companyId } = request.caller;
    try {
      return await this.database.inSteps(async (step) => {
        const saved = await step((tx) => findSavedResponse<T>(tx, request));
        if (saved) return saved.value;
        await deleteHiddenDrafts(step, companyId);
        const response = await work(this.transactions.stepsOf(request, step));
        await deleteHiddenDrafts(step, companyId);
        return response;
      });
    } catch (error) {
      await this.deleteLeftovers();
      throw error;
    }
  }

  onApplicationBootstrap(): Promise<void> {
    return this.deleteLeftovers();
  }

  /** After a failure or a kill, or in a backup that was made meanwhile. They stay hidden if this fails too. */
  private async deleteLeftovers(): Promise<void> {
    try {
      for (const companyId of await companiesWithHiddenDrafts(this.database.db))
        await this.database.inSteps((step) => deleteHiddenDrafts(step, companyId));
    } catch (error) {
      this.logger.error(describeFault(error));
    }
  }
}
