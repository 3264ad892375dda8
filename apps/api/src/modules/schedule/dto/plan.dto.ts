import {
  type Day,
  dayCountProblems,
  LIMITS,
  type Placing,
  type PlanChange,
  type PlanRequest,
} from "@concrete/domain";
import { ValidateIf } from "class-validator";

import { refuseField, requireValid } from "../../../common/errors.js";
import {
  BooleanField,
  DayField,
  DayListField,
  IdField,
  IdListField,
  NumberField,
  OPTIONAL,
  TextField,
} from "../../../common/fields.js";
import { ObjectField, ObjectListField } from "../../../common/nested.js";
import { ClosedDaysDto } from "../../calendar/dto/calendar.dto.js";

const ACTIONS = ["moveTo", "loseDay", "endOn", "days", "place", "swap", "drop"] as const;

const IfSent = (): PropertyDecorator => ValidateIf((_, value) => value !== undefined);

class SwapDto {
  @IdField() from!: string;
  @IdField() to!: string;
}

class PlacingDto implements Placing {
  @DayField(OPTIONAL) firstDay?: Day;
  @NumberField(OPTIONAL) dayCount?: number;
  @IdListField(OPTIONAL) assigneeIds?: string[];
}

class PlanChangeDto {
  @IdField() jobId!: string;
  @DayField(OPTIONAL) moveTo?: Day;
  @DayField(OPTIONAL) loseDay?: Day;
  @DayField(OPTIONAL) endOn?: Day;
  @DayListField(OPTIONAL) days?: Day[];
  @IdField(OPTIONAL) drop?: string;
  @IfSent() @ObjectField(PlacingDto) place?: PlacingDto;
  @IfSent() @ObjectField(SwapDto) swap?: SwapDto;
}

export class PlanDto implements Omit<PlanRequest, "changes"> {
  @BooleanField(OPTIONAL) dryRun?: boolean;
  @DayField(OPTIONAL) rainedOut?: Day;
  @BooleanField(OPTIONAL) pushLater?: boolean;
  @IdListField(OPTIONAL) leaveJobIds?: string[];
  @IdListField(OPTIONAL) leaveOrderIds?: string[];
  @TextField(OPTIONAL) previewTag?: string;
  @IfSent() @ObjectListField(PlanChangeDto) changes?: PlanChangeDto[];
  @IfSent() @ObjectListField(ClosedDaysDto) close?: ClosedDaysDto[];
}

function refuseChanges(message: string): never {
  return refuseField(400, "changes", message);
}

export function requireFewJobs(count: number): void {
  if (count <= LIMITS.changedJobs) return;
  refuseChanges(
    `This would change more than ${LIMITS.changedJobs} jobs, which is too many for one step. Change fewer jobs, or push fewer.`,
  );
}

function hasOneAction(change: PlanChangeDto): change is PlanChange {
  return ACTIONS.filter((action) => change[action]).length === 1;
}

function readChange(change: PlanChangeDto): PlanChange {
  if (change.days?.length === 0) refuseChanges("Tick at least one day for the job to work.");
  requireValid(dayCountProblems(change.place?.dayCount));
  return hasOneAction(change)
    ? change
    : refuseChanges(`Each change needs exactly one of ${ACTIONS.join(", ")}.`);
}

export function readPlanRequest({ changes = [], ...rest }: PlanDto): PlanRequest {
  if (changes.length === 0 && !rest.rainedOut && !rest.close?.length)
    refuseChanges("Choose at least one job to change.");
  requireFewJobs(new Set(changes.map(({ jobId }) => jobId)).size);
  return { ...rest, changes: changes.map(readChange) };
}
