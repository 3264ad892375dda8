import type { Day } from "@concrete/domain";

import { withQuery } from "./http";

/** Always with its day, so that yesterday's cached response never passes for today's. */
export function siteDayPath(day: Day): string {
  return withQuery("/today", { day });
}
