import type { Instant } from "@concrete/domain";
import type { Type as Class } from "@nestjs/common";
import { InstantField, OPTIONAL_OR_NULL } from "./fields.js";
import { ObjectField } from "./nested.js";

export interface Patch<T> {
  changes: T;
  updatedAt?: Instant | null;
}

/** The body of a PATCH: `class TaskPatchDto extends PatchOf(TaskChangesDto) {}`. */
export function PatchOf<T>(changesDto: Class<T>): Class<Patch<T>> {
  class PatchDto implements Patch<T> {
    @ObjectField(changesDto) changes!: T;
    @InstantField(OPTIONAL_OR_NULL) updatedAt?: Instant | null;
  }
  return PatchDto;
}
