import { companies } from "@concrete/database";
import type { Problem } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { requireValid } from "../../common/errors.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { PhotoStore } from "../../infra/storage/photo-store.js";
import { describeRefusedWrite } from "../../infra/store-failures.js";
import { withTimeout } from "../../infra/with-timeout.js";

export interface StoreHealth {
  database: "ok";
  photos: "ok";
}

const CHECK_TIMEOUT_MS = 4000;

function problemsOf(field: keyof StoreHealth, name: string, check: Promise<unknown>): Promise<Problem[]> {
  return withTimeout(CHECK_TIMEOUT_MS, check).then(
    () => [],
    (error: unknown) => [{ field, message: describeRefusedWrite(error) ?? `${name} cannot be reached.` }],
  );
}

@Injectable()
export class HealthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly photos: PhotoStore,
  ) {}

  /** Refuses with 503, naming each store that is down or takes no writes. */
  async checkStores(): Promise<StoreHealth> {
    const emptyWrite = sql`update ${companies} set name = name where false`;
    const problems = await Promise.all([
      problemsOf("database", "The database", this.database.db.execute(emptyWrite)),
      problemsOf("photos", "The photo store", this.photos.check()),
    ]);
    requireValid(problems.flat(), 503);
    return { database: "ok", photos: "ok" };
  }
}
