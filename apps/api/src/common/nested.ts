import { applyDecorators, type Type as Class } from "@nestjs/common";
import { Type } from "class-transformer";
import { ValidateBy, ValidateNested } from "class-validator";
import { isPlainObject } from "./fields.js";

function nested(dto: Class, expected: string, validate: (value: unknown) => boolean): PropertyDecorator {
  return applyDecorators(
    Type(() => dto),
    ValidateBy({
      name: "shape",
      validator: { validate, defaultMessage: () => `$property must be ${expected}.` },
    }),
    ValidateNested(),
  );
}

/** A required object that another DTO describes. */
export function ObjectField(dto: Class): PropertyDecorator {
  return nested(dto, "an object", isPlainObject);
}

/** A required list of objects that another DTO describes. */
export function ObjectListField(dto: Class): PropertyDecorator {
  return nested(dto, "a list of objects", (value) => Array.isArray(value) && value.every(isPlainObject));
}
