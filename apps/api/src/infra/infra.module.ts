import { Module, type DynamicModule } from "@nestjs/common";
import { DatabaseService } from "./database/database.service.js";
import { PhotoStore } from "./storage/photo-store.js";
import type { Stores } from "./stores.js";

@Module({})
export class InfraModule {
  static over({ database, photos }: Stores): DynamicModule {
    return {
      module: InfraModule,
      global: true,
      providers: [
        { provide: DatabaseService, useValue: new DatabaseService(database) },
        { provide: PhotoStore, useValue: photos },
      ],
      exports: [DatabaseService, PhotoStore],
    };
  }
}
