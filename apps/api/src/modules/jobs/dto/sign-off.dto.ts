import { type Instant, LIMITS } from "@concrete/domain";
import {
  DeviceTimeField,
  Field,
  IdField,
  isPlainObject,
  NumberField,
  OPTIONAL,
  OPTIONAL_OR_NULL,
} from "../../../common/fields.js";

const MOST_CHECKLIST_ITEMS = 50;

function isChecklist(value: unknown): boolean {
  if (!isPlainObject(value)) return false;
  const items = Object.entries(value);
  return (
    items.length <= MOST_CHECKLIST_ITEMS &&
    items.every(([item, ticked]) => item.length <= LIMITS.textLength && typeof ticked === "boolean")
  );
}

export class SignOffDto {
  @IdField(OPTIONAL) id?: string;

  @Field(
    { expected: `at most ${MOST_CHECKLIST_ITEMS} short items, each true or false`, accepts: isChecklist },
    OPTIONAL,
  )
  checklist?: Record<string, boolean>;

  @DeviceTimeField(OPTIONAL_OR_NULL) signedAt?: Instant | null;
  @NumberField(OPTIONAL_OR_NULL) lat?: number | null;
  @NumberField(OPTIONAL_OR_NULL) lng?: number | null;
}
