import type { Problem } from "@concrete/domain";
import type { FieldErrors, FieldPath, FieldValues, Resolver, UseFormReturn } from "react-hook-form";

import { errorText } from "../feedback/error-text";

/** What a field holds while its date is half typed. Like an empty one it is falsy, but it cannot be saved. */
export const UNFINISHED_DATE = NaN;

export function isUnfinishedDate(value: unknown): boolean {
  return Object.is(value, UNFINISHED_DATE);
}

/** Lets the domain's own checks validate a form. The first problem of each field shows beside it. */
export function resolverOf<Values extends FieldValues>(
  check: (values: Values) => Problem[],
): Resolver<Values> {
  return (values) => {
    const unfinished = Object.keys(values).filter((field) => isUnfinishedDate(values[field]));
    const readable = { ...values, ...Object.fromEntries(unfinished.map((field) => [field, null])) };
    const problems = [
      ...unfinished.map((field) => ({ field, message: "Finish the date." })),
      ...check(readable),
    ];
    const entries = problems.map(({ field, message }) => [field, { type: "validate", message }]);
    if (entries.length === 0) return { values, errors: {} };
    return { values: {}, errors: Object.fromEntries(entries.reverse()) as FieldErrors<Values> };
  };
}

function problemsOf(failure: unknown): Problem[] {
  const problems = failure instanceof Object && "problems" in failure && failure.problems;
  return Array.isArray(problems) ? (problems as Problem[]) : [];
}

/** Puts a failed save's problems beside their fields, and anything else above the form's buttons. */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "setError" | "getValues">,
  failure: unknown,
): void {
  const problems = problemsOf(failure);
  const placed = problems.filter(({ field }) => field in form.getValues());
  for (const { field, message } of placed) form.setError(field as FieldPath<Values>, { message });
  if (placed.length === 0 || placed.length < problems.length)
    form.setError("root", { message: errorText(failure) });
}
