import { DATE_ORDERS, type DateOrder, IMPORT_FIELDS, type ImportChoices, isOneOf } from "@concrete/domain";
import { ChoiceField, Field, FlagField, isPlainObject, OPTIONAL, TextField } from "../../../common/fields.js";

/** A form's parts are text, so a list or an object comes as JSON. */
function JsonField(expected: string, accepts: (value: unknown) => boolean): PropertyDecorator {
  const read = (value: unknown): unknown => {
    try {
      return typeof value === "string" ? JSON.parse(value) : value;
    } catch {
      return value;
    }
  };
  return Field({ expected: `JSON ${expected}`, accepts, read }, OPTIONAL);
}

function isColumnChoice([field, heading]: [string, unknown]): boolean {
  return isOneOf(IMPORT_FIELDS, field) && (heading === null || typeof heading === "string");
}

export class ImportDto implements ImportChoices {
  @TextField(OPTIONAL) client?: string;
  @TextField(OPTIONAL) jobType?: string;
  @ChoiceField(DATE_ORDERS, OPTIONAL) dateOrder?: DateOrder;
  @FlagField() dryRun?: boolean;
  @FlagField() skipBadRows?: boolean;

  @JsonField(
    `that gives a heading for any of ${IMPORT_FIELDS.join(", ")}`,
    (value) => isPlainObject(value) && Object.entries(value).every(isColumnChoice),
  )
  columns?: ImportChoices["columns"];

  @JsonField(
    "that gives true or false for each heading",
    (value) => isPlainObject(value) && Object.values(value).every((each) => typeof each === "boolean"),
  )
  inNotes?: ImportChoices["inNotes"];

  @JsonField(
    "that lists the names of sheets",
    (value) => Array.isArray(value) && value.every((name) => typeof name === "string"),
  )
  sheets?: string[];
}
