import { readJobRef } from "@concrete/domain";
import { Field, type FieldKind } from "../../../common/fields.js";

const MOST_REFS = 500;

const REF_LIST: FieldKind = {
  expected: `up to ${MOST_REFS} refs joined with dots, such as J-0001.J-0002`,
  accepts: (value) => Array.isArray(value) && value.length <= MOST_REFS && value.every(Boolean),
  read: (value) => (typeof value === "string" ? value.split(".").map(readJobRef) : value && null),
};

export class SheetTagsQuery {
  @Field(REF_LIST) refs!: string[];
}
