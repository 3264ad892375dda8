import { Module, type DynamicModule } from "@nestjs/common";
import { APP_FILTER, APP_PIPE } from "@nestjs/core";
import { Clock } from "./clock.js";
import { ErrorFilter } from "./error.filter.js";
import { DtoPipe } from "./read-dto.js";

@Module({})
export class CommonModule {
  static timedBy(clock: Clock): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      providers: [
        { provide: Clock, useValue: clock },
        { provide: APP_PIPE, useClass: DtoPipe },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: [Clock],
    };
  }
}
