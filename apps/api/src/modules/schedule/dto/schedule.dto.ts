import type { Day } from "@concrete/domain";

import { DayField, IdField, OPTIONAL } from "../../../common/fields.js";

export class WeekQuery {
  @DayField(OPTIONAL) week?: Day;
}

export class ForecastQuery {
  @DayField(OPTIONAL) from?: Day;
}

export class AvailabilityQuery {
  @IdField() jobId!: string;
}
