/**
 * Decorators for DTO fields. They check shape only; limits and rules are `domain` functions.
 * A field is required unless `optional`, and may be null only if `nullable`.
 */
import { isDay, isOneOf, LIMITS, toInstant } from "@concrete/domain";
import { applyDecorators } from "@nestjs/common";
import { Transform } from "class-transformer";
import { ValidateBy } from "class-validator";

export interface FieldOptions {
  optional?: boolean;
  nullable?: boolean;
}

export const OPTIONAL: FieldOptions = { optional: true };
export const OPTIONAL_OR_NULL: FieldOptions = { optional: true, nullable: true };

export interface FieldKind {
  /** Completes the sentence "client must be …". */
  expected: string;
  accepts: (value: unknown) => boolean;
  /** Tidies the value as sent, before it is checked. */
  read?: (value: unknown) => unknown;
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const INSTANT = /^(?<day>(19|2\d)\d\d-\d\d-\d\d)T([01]\d|2[0-3]):\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const FAR_YEAR = /^(?!19|2)(\d{4}|[+-]\d{6})(?=-)/;
const DECIMAL = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

export function isId(value: unknown): value is string {
  return typeof value === "string" && UUID.test(value);
}

export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function isInstant(value: unknown): value is string {
  const day = typeof value === "string" ? INSTANT.exec(value)?.groups?.day : undefined;
  if (day === undefined || Number.isNaN(Date.parse(String(value)))) return false;
  // Date.parse alone takes 30 February for 2 March.
  return isDay(day);
}

const isText = (value: unknown): value is string => typeof value === "string";
const readId = (value: unknown): unknown => (isText(value) ? value.toLowerCase() : value);

/** Builds a field decorator of any other kind. */
export function Field(kind: FieldKind, { optional, nullable }: FieldOptions = {}): PropertyDecorator {
  return applyDecorators(
    Transform(({ obj, key }) => {
      const sent = (obj as Record<string, unknown>)[key];
      return kind.read ? kind.read(sent) : sent;
    }),
    ValidateBy({
      name: "shape",
      validator: {
        validate: (value: unknown): boolean => {
          if (value === undefined) return optional === true;
          return value === null ? nullable === true : kind.accepts(value);
        },
        defaultMessage: (args): string =>
          args?.value === undefined ? "$property is needed." : `$property must be ${kind.expected}.`,
      },
    }),
  );
}

/** Text, trimmed at its ends. */
export function TextField(options?: FieldOptions): PropertyDecorator {
  return Field(
    { expected: "text", accepts: isText, read: (value) => (isText(value) ? value.trim() : value) },
    options,
  );
}

/** Text kept exactly as typed, such as a password. */
export function ExactTextField(options?: FieldOptions): PropertyDecorator {
  return Field({ expected: "text", accepts: isText }, options);
}

export function NumberField(options?: FieldOptions): PropertyDecorator {
  return Field({ expected: "a number", accepts: Number.isFinite }, options);
}

/** A number that arrives as text, in a query string or a multipart form. */
export function NumberTextField(options?: FieldOptions): PropertyDecorator {
  const read = (value: unknown): unknown => (isText(value) && DECIMAL.test(value) ? Number(value) : value);
  return Field({ expected: "a number", accepts: Number.isFinite, read }, options);
}

export function BooleanField(options?: FieldOptions): PropertyDecorator {
  return Field({ expected: "true or false", accepts: (value) => typeof value === "boolean" }, options);
}

/** A boolean in a query string: true, false, 1 or 0. */
export function FlagField(options: FieldOptions = OPTIONAL): PropertyDecorator {
  const read = (value: unknown): unknown =>
    isOneOf(["true", "1", "false", "0"], value) ? value === "true" || value === "1" : value;
  return Field({ expected: "true or false", accepts: (value) => typeof value === "boolean", read }, options);
}

/** A UUID, in lower case. */
export function IdField(options?: FieldOptions): PropertyDecorator {
  return Field({ expected: "an id (a UUID)", accepts: isId, read: readId }, options);
}

const ID_LIST = {
  expected: "a list of ids (UUIDs)",
  accepts: (value: unknown): boolean => Array.isArray(value) && value.every(isId),
  read: (value: unknown): unknown => (Array.isArray(value) ? [...new Set(value.map(readId))] : value),
};

/** A list of UUIDs, in lower case and without repeats. */
export function IdListField(options?: FieldOptions): PropertyDecorator {
  return Field(ID_LIST, options);
}

/** The same in a query string, with commas between them. */
export function IdListTextField(options?: FieldOptions): PropertyDecorator {
  return Field(
    { ...ID_LIST, read: (value) => ID_LIST.read(isText(value) ? value.split(",") : value) },
    options,
  );
}

export function NumberListField(options?: FieldOptions): PropertyDecorator {
  const accepts = (value: unknown): boolean => Array.isArray(value) && value.every(Number.isFinite);
  return Field({ expected: "a list of numbers", accepts }, options);
}

function instantKind(accepts: (value: unknown) => value is string): FieldKind {
  return {
    expected: "a date and time with an offset, such as 2027-01-11T07:00:00+11:00",
    accepts,
    read: (value) => (accepts(value) ? toInstant(value) : value),
  };
}

/** ISO 8601 with an offset, turned into an `Instant` in UTC. */
export function InstantField(options?: FieldOptions): PropertyDecorator {
  return Field(instantKind(isInstant), options);
}

/** The same, in any year: a wrong clock or a blank EXIF date must not cost the record. */
export function DeviceTimeField(options?: FieldOptions): PropertyDecorator {
  const accepts = (value: unknown): value is string =>
    isText(value) && isInstant(value.replace(FAR_YEAR, "2000")) && !Number.isNaN(Date.parse(value));
  return Field(instantKind(accepts), options);
}

function isDayInLimits(value: unknown): boolean {
  return isDay(value) && value >= LIMITS.firstDay && value <= LIMITS.lastDay;
}

export function DayField(options?: FieldOptions): PropertyDecorator {
  return Field({ expected: "a day from 2000 to 2100, such as 2027-01-11", accepts: isDayInLimits }, options);
}

export function DayListField(options?: FieldOptions): PropertyDecorator {
  const accepts = (value: unknown): boolean => Array.isArray(value) && value.every(isDayInLimits);
  return Field({ expected: "a list of days from 2000 to 2100, such as 2027-01-11", accepts }, options);
}

export function ChoiceField(choices: readonly string[], options?: FieldOptions): PropertyDecorator {
  return Field(
    { expected: `one of ${choices.join(", ")}`, accepts: (value) => isOneOf(choices, value) },
    options,
  );
}

export function ChoiceListField(choices: readonly string[], options?: FieldOptions): PropertyDecorator {
  const accepts = (value: unknown): boolean =>
    Array.isArray(value) && value.every((item) => isOneOf(choices, item));
  return Field({ expected: `a list of ${choices.join(", ")}`, accepts }, options);
}

/** A decimal string; a JSON number is turned into one. `readMoney` checks its range. */
export function MoneyField(options?: FieldOptions): PropertyDecorator {
  return Field(
    {
      expected: 'an amount of money, such as "1234.50"',
      accepts: isText,
      read: (value) => (typeof value === "number" ? String(value) : value),
    },
    options,
  );
}
