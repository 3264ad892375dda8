import type { BookedLeave, ClosedDays, Holidays, Leave } from "@concrete/domain";
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { IdParam } from "../../common/id-param.js";
import { ClosedDaysService } from "./closed-days.service.js";
import { ClosedDaysDto, LeaveDto, RegionDto } from "./dto/calendar.dto.js";
import { LeaveService } from "./leave.service.js";

@Allow("manager")
@Controller()
export class CalendarController {
  constructor(
    private readonly closedDays: ClosedDaysService,
    private readonly leave: LeaveService,
  ) {}

  @Post("closed-days")
  close(@CurrentCaller() caller: Caller, @Body() body: ClosedDaysDto): Promise<ClosedDays> {
    return this.closedDays.add(caller, body);
  }

  @Delete("closed-days/:id")
  @HttpCode(204)
  reopen(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.closedDays.remove(caller, id);
  }

  @Get("holidays")
  holidays(@CurrentCaller() caller: Caller, @Query() query: RegionDto): Promise<Holidays> {
    return this.closedDays.holidays(caller, query);
  }

  @Post("closed-days/holidays")
  closeHolidays(@CurrentCaller() caller: Caller, @Body() body: RegionDto): Promise<{ items: ClosedDays[] }> {
    return this.closedDays.addHolidays(caller, body);
  }

  @Get("leave")
  listLeave(@CurrentCaller() caller: Caller): Promise<{ items: Leave[] }> {
    return this.leave.list(caller);
  }

  @Post("leave")
  bookLeave(@CurrentCaller() caller: Caller, @Body() body: LeaveDto): Promise<BookedLeave> {
    return this.leave.add(caller, body);
  }

  @Delete("leave/:id")
  @HttpCode(204)
  removeLeave(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.leave.remove(caller, id);
  }
}
