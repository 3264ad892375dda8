import { Module } from "@nestjs/common";
import { JobWritesModule } from "../../common/job-writes.module.js";
import { DeliveryReminders } from "./delivery-reminders.js";
import { MaterialsController } from "./materials.controller.js";
import { MaterialsService } from "./materials.service.js";

@Module({
  imports: [JobWritesModule],
  controllers: [MaterialsController],
  providers: [MaterialsService, DeliveryReminders],
})
export class MaterialsModule {}
