import type { ClosedDaysFields, Day, LeaveFields } from "@concrete/domain";
import { DayField, IdField, OPTIONAL, TextField } from "../../../common/fields.js";

export class ClosedDaysDto implements ClosedDaysFields {
  @DayField() from!: Day;
  @DayField() to!: Day;
  @TextField() name!: string;
}

export class LeaveDto implements LeaveFields {
  @IdField() userId!: string;
  @DayField() from!: Day;
  @DayField() to!: Day;
}

export class RegionDto {
  @TextField(OPTIONAL) country?: string;
  @TextField(OPTIONAL) state?: string;
}
