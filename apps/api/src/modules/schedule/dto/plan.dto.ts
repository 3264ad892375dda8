import type { Day, PlanChange, PlanRequest } from "@concrete/domain";
import { ValidateIf } from "class-validator";

import { refuse } from "../../../common/errors.js";
import { BooleanField, DayField, IdField, IdListField, OPTIONAL } from "../../../common/fields.js";
import { ObjectField, ObjectListField } from "../../../common/nested.js";

class SwapDto {
  @IdField() from!: string;
  @IdField() to!: string;
}

class PlanChangeDto {
  @IdField() jobId!: string;
  @DayField(OPTIONAL) moveTo?: Day;
  @DayField(OPTIONAL) loseDay?: Day;
  @DayField(OPTIONAL) endOn?: Day;
  @IdField(OPTIONAL) drop?: string;

  @ValidateIf((_, value) => value !== undefined)
  @ObjectField(SwapDto)
  swap?: SwapDto;
}

export class PlanDto implements Omit<PlanRequest, "changes"> {
  @BooleanField(OPTIONAL) dryRun?: boolean;
  @IdListField(OPTIONAL) leaveOrderIds?: string[];
  @ObjectListField(PlanChangeDto) changes!: PlanChangeDto[];
}

function hasOneAction(change: PlanChangeDto): change is PlanChange {
  return [change.moveTo, change.loseDay, change.endOn, change.swap, change.drop].filter(Boolean).length === 1;
}

export function readChanges({ changes }: PlanDto): PlanChange[] {
  if (changes.length === 0) refuseChanges("Choose at least one job to change.");
  return changes.every(hasOneAction)
    ? changes
    : refuseChanges("Each change needs exactly one of moveTo, loseDay, endOn, swap and drop.");
}

function refuseChanges(message: string): never {
  return refuse(400, message, [{ field: "changes", message }]);
}
