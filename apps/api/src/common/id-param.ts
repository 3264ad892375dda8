import { Param } from "@nestjs/common";
import { refuse } from "./errors.js";
import { isId } from "./fields.js";

/** An id in the path. One that is not a UUID names nothing, so it is 404. */
export function IdParam(name = "id"): ParameterDecorator {
  return Param(name, {
    transform: (value: unknown): string =>
      isId(value) ? value.toLowerCase() : refuse(404, "That record was not found."),
  });
}
