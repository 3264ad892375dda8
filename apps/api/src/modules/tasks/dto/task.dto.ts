import type { Instant } from "@concrete/domain";
import {
  BooleanField,
  IdField,
  InstantField,
  OPTIONAL,
  OPTIONAL_OR_NULL,
  TextField,
} from "../../../common/fields.js";
import { PatchOf } from "../../../common/patch.js";

export class NewTaskDto {
  @IdField(OPTIONAL) id?: string;
  @TextField() title!: string;
  @IdField() assigneeId!: string;
  @InstantField(OPTIONAL_OR_NULL) dueAt?: Instant | null;
  @BooleanField(OPTIONAL) done?: boolean;
}

class TaskChangesDto {
  @TextField(OPTIONAL) title?: string;
  @IdField(OPTIONAL) assigneeId?: string;
  @InstantField(OPTIONAL_OR_NULL) dueAt?: Instant | null;
  @BooleanField(OPTIONAL) done?: boolean;
}

export class TaskPatchDto extends PatchOf(TaskChangesDto) {}
