import type { Problem } from "@concrete/domain";
import {
  type ArgumentMetadata,
  createParamDecorator,
  type PipeTransform,
  type Type as Class,
} from "@nestjs/common";
import { plainToInstance } from "class-transformer";
import { validateSync, type ValidationError } from "class-validator";
import { refuse, refuseField, requireValid } from "./errors.js";
import { isPlainObject } from "./fields.js";

const MOST_DEPTH = 8;
/** Of one object. class-transformer's time grows with their square. */
const MOST_FIELDS = 100;
/** Of a whole body. The largest valid request has 2,500. */
const MOST_VALUES = 5000;
const MOST_PROBLEMS = 20;
/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const RESERVED_KEYS = new Set(Object.getOwnPropertyNames(Object.prototype));

/** Refuses what could not be stored, and what would take long to check. It runs before any other work on a body. */
export function requireStorable(body: unknown): void {
  let valuesLeft = MOST_VALUES;
  function visit(value: unknown, field: string, depth: number): void {
    if (typeof value === "string" && UNSTORABLE.test(value)) {
      refuseField(400, field, `${field} holds a character that cannot be stored.`);
    }
    if (typeof value !== "object" || value === null) return;
    if (depth > MOST_DEPTH) refuse(400, "The request is nested too deeply.");
    const count = Object.keys(value).length;
    valuesLeft -= count;
    if (valuesLeft < 0 || (count > MOST_FIELDS && !Array.isArray(value))) {
      refuse(400, "The request has too many fields.");
    }
    for (const [key, inner] of Object.entries(value)) {
      if (UNSTORABLE.test(key) || RESERVED_KEYS.has(key))
        refuse(400, "A field has a name that cannot be used.");
      visit(inner, Array.isArray(value) ? field : key, depth + 1);
    }
  }
  visit(body, "", 0);
}

/** A problem inside `changes` names the field itself, as a form knows it. */
function toProblems({ property: field, constraints, children = [] }: ValidationError): Problem[] {
  if (!constraints) return children.flatMap(toProblems);
  const message = constraints.whitelistValidation
    ? `${field} cannot be set here.`
    : (constraints.shape ?? Object.values(constraints).join(" "));
  return [{ field, message }];
}

/** A class declares its absent fields as undefined, which a spread would copy over real values. */
function dropAbsentFields(value: unknown): void {
  if (typeof value !== "object" || value === null) return;
  for (const [key, inner] of Object.entries(value)) {
    if (inner === undefined) Reflect.deleteProperty(value, key);
    else dropAbsentFields(inner);
  }
}

/** Checks what was sent against a DTO, and refuses with 400. The result has no undefined keys. */
export function readDto<T extends object>(
  dto: Class<T>,
  sent: unknown,
  unknownFields: "refuse" | "ignore" = "refuse",
): T {
  if (!isPlainObject(sent)) refuse(400, "Send a JSON object.");
  requireStorable(sent);
  const value = plainToInstance(dto, { ...sent });
  const errors = validateSync(value, { whitelist: true, forbidNonWhitelisted: unknownFields === "refuse" });
  requireValid(errors.flatMap(toProblems).slice(0, MOST_PROBLEMS));
  dropAbsentFields(value);
  return value;
}

/** A `@Body()` whose DTO class is a variable, which type metadata cannot name. */
export const BodyAs = createParamDecorator((dto: Class<object>, context) =>
  readDto(dto, context.switchToHttp().getRequest<{ body?: unknown }>().body ?? {}),
);

/** Reads every whole `@Body()` and `@Query()` through its DTO class. */
export class DtoPipe implements PipeTransform {
  transform(value: unknown, { type, metatype, data }: ArgumentMetadata): unknown {
    if (type !== "body" && type !== "query") return value;
    if (data !== undefined || !metatype || metatype === Object) {
      throw new Error("A @Body() or @Query() parameter needs a DTO class, imported as a value.");
    }
    return readDto(metatype as Class<object>, value ?? {}, type === "body" ? "refuse" : "ignore");
  }
}
