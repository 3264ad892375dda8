/** Turns what a form holds as typed into a record's fields, and into an error beside each bad input. */
import { type Problem, type Reading, readNumber } from "@concrete/domain";

/** The fields may be saved only when there are no problems. */
export interface FormReading<Fields> {
  fields: Fields;
  problems: Problem[];
}

export class FormReader {
  private readonly unreadable: Problem[] = [];

  take<T>(field: string, reading: Reading<T>, fallback: T): T {
    if (reading.error === undefined) return reading.value;
    this.unreadable.push({ field, message: reading.error });
    return fallback;
  }

  number(field: string, typed: string, decimals: number): number {
    return this.take(field, readNumber(typed, decimals), NaN);
  }

  optionalNumber(field: string, typed: string, decimals: number): number | null {
    return typed.trim() === "" ? null : this.number(field, typed, decimals);
  }

  /** Unreadable text comes first, because a field shows only its first problem. */
  finish<Fields>(fields: Fields, ruleProblems: Problem[]): FormReading<Fields> {
    return { fields, problems: [...this.unreadable, ...ruleProblems] };
  }
}

export function typedNumber(value: number | null | undefined): string {
  return value === null || value === undefined ? "" : String(value);
}
