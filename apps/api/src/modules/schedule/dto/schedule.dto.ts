import type { Day, Instant } from "@concrete/domain";

import {
  DayField,
  IdField,
  IdListTextField,
  InstantField,
  NumberTextField,
  OPTIONAL,
  TextField,
} from "../../../common/fields.js";
import { PageQuery } from "../../../common/paging.js";

export class WeekQuery {
  @DayField(OPTIONAL) week?: Day;
}

export class ForecastQuery {
  @DayField(OPTIONAL) from?: Day;
}

export class ProgrammeQuery extends ForecastQuery {
  @TextField(OPTIONAL) client?: string;
}

export class AvailabilityQuery {
  @IdField(OPTIONAL) jobId?: string;
  @DayField(OPTIONAL) firstDay?: Day;
  @NumberTextField(OPTIONAL) dayCount?: number;
  @InstantField(OPTIONAL) startAt?: Instant;
  @InstantField(OPTIONAL) endAt?: Instant;
}

export class OpeningsQuery {
  @IdListTextField() assigneeIds!: string[];
  @NumberTextField(OPTIONAL) dayCount?: number;
  @DayField(OPTIONAL) from?: Day;
  @IdField(OPTIONAL) jobId?: string;
}

export class DraftsQuery extends PageQuery {
  @TextField(OPTIONAL) q?: string;
}
