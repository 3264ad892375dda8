import { Module, type DynamicModule } from "@nestjs/common";
import { ScheduleModule as TimersModule } from "@nestjs/schedule";
import type { Clock } from "./common/clock.js";
import { CommonModule } from "./common/common.module.js";
import { InfraModule } from "./infra/infra.module.js";
import type { Stores } from "./infra/stores.js";
import { AlertsModule } from "./modules/alerts/alerts.module.js";
import { AuthModule } from "./modules/auth/auth.module.js";
import { BatchModule } from "./modules/batch/batch.module.js";
import { CalendarModule } from "./modules/calendar/calendar.module.js";
import { CompanyModule } from "./modules/company/company.module.js";
import { HealthModule } from "./modules/health/health.module.js";
import { ImportModule } from "./modules/import/import.module.js";
import { JobsModule } from "./modules/jobs/jobs.module.js";
import { MaterialsModule } from "./modules/materials/materials.module.js";
import { MeasurementsModule } from "./modules/measurements/measurements.module.js";
import { PhotosModule } from "./modules/photos/photos.module.js";
import { RecordsModule } from "./modules/records/records.module.js";
import { ReportsModule } from "./modules/reports/reports.module.js";
import { ReviewsModule } from "./modules/reviews/reviews.module.js";
import { ScheduleModule } from "./modules/schedule/schedule.module.js";
import { TasksModule } from "./modules/tasks/tasks.module.js";
import { TeamModule } from "./modules/team/team.module.js";
import { TodayModule } from "./modules/today/today.module.js";
import type { Settings } from "./settings.js";

@Module({
  imports: [
    TimersModule.forRoot(),
    HealthModule,
    CompanyModule,
    TeamModule,
    JobsModule,
    ImportModule,
    TasksModule,
    MeasurementsModule,
    MaterialsModule,
    PhotosModule,
    BatchModule,
    AlertsModule,
    CalendarModule,
    ScheduleModule,
    TodayModule,
    ReportsModule,
    ReviewsModule,
    RecordsModule,
  ],
})
export class AppModule {
  static using(stores: Stores, clock: Clock, settings: Settings): DynamicModule {
    return {
      module: AppModule,
      imports: [InfraModule.over(stores), CommonModule.timedBy(clock), AuthModule.using(settings)],
    };
  }
}
