import type { Tx } from "@concrete/database";
import type { Company, ZonedCalendar } from "@concrete/domain";
import type { Caller } from "../../../common/caller.js";

export type FigureSettings = Pick<Company, "id" | "timeZone">;

/** What a change works with, inside its transaction. */
export interface WriteContext {
  tx: Tx;
  caller: Caller;
  /** As they stand under the lock, which may be newer than `caller.company`. */
  company: FigureSettings & ZonedCalendar;
  now: Date;
}
