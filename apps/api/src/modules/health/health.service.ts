import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { requireValid } from "../../common/errors.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { PhotoStore } from "../../infra/storage/photo-store.js";

export interface StoreHealth {
  database: "ok";
  photos: "ok";
}

@Injectable()
export class HealthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly photos: PhotoStore,
  ) {}

  /** Refuses with 503, naming each store that is down. */
  async checkStores(): Promise<StoreHealth> {
    const [database, photos] = await Promise.allSettled([
      this.database.db.execute(sql`select 1`),
      this.photos.check(),
    ]);
    const stores = [
      { status: database.status, field: "database", message: "The database cannot be reached." },
      { status: photos.status, field: "photos", message: "The photo store cannot be reached." },
    ];
    const down = stores.filter(({ status }) => status === "rejected");
    requireValid(
      down.map(({ field, message }) => ({ field, message })),
      503,
    );
    return { database: "ok", photos: "ok" };
  }
}
