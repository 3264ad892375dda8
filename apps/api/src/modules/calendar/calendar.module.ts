import { Module } from "@nestjs/common";
import { CalendarController } from "./calendar.controller.js";
import { ClosedDaysService } from "./closed-days.service.js";
import { LeaveService } from "./leave.service.js";

@Module({ controllers: [CalendarController], providers: [ClosedDaysService, LeaveService] })
export class CalendarModule {}
