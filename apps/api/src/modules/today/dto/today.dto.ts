import type { Day } from "@concrete/domain";

import { DayField, OPTIONAL } from "../../../common/fields.js";

export class TodayQuery {
  @DayField(OPTIONAL) day?: Day;
}
