import { Module } from "@nestjs/common";
import { JobCoreModule } from "../jobs/core/job-core.module.js";
import { DeliveryReminders } from "./delivery-reminders.js";
import { MaterialsController } from "./materials.controller.js";
import { MaterialsService } from "./materials.service.js";

@Module({
  imports: [JobCoreModule],
  controllers: [MaterialsController],
  providers: [MaterialsService, DeliveryReminders],
})
export class MaterialsModule {}
