import type { ErrorBody, Problem } from "@concrete/domain";
import { HttpException } from "@nestjs/common";

/** An error response that the API gives on purpose, in words meant for the user. */
export class Refusal extends HttpException {
  readonly body: ErrorBody;

  constructor(statusCode: number, message: string, problems?: Problem[]) {
    super(message, statusCode);
    this.body = problems?.length ? { statusCode, message, problems } : { statusCode, message };
  }
}

/** Throws. It rolls back the transaction that it is called in. */
export function refuse(status: number, message: string, problems?: Problem[]): never {
  throw new Refusal(status, message, problems);
}

/** Refuses when there are problems, with a message that reads them all out. */
export function requireValid(problems: Problem[], status = 400): void {
  if (problems.length === 0) return;
  refuse(status, [...new Set(problems.map((problem) => problem.message))].join(" "), problems);
}

/** Refuses over one field, so that a form can show the message beside it. */
export function refuseField(status: number, field: string, message: string): never {
  refuse(status, message, [{ field, message }]);
}
