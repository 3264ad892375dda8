import { type Company, type Day, dayOf } from "@concrete/domain";

/** The only source of the current time, so that tests can move it. */
export class Clock {
  constructor(private readonly read: () => Date | number) {}

  now(): Date {
    return new Date(this.read());
  }

  today({ timeZone }: Company): Day {
    return dayOf(this.now(), timeZone);
  }
}
