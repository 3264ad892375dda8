import type { Day } from "@concrete/domain";

import { DayField, FlagField, OPTIONAL, TextField } from "../../../common/fields.js";

export class RecordQuery {
  @FlagField() prices?: boolean;
}

export class PackQuery extends RecordQuery {
  @DayField(OPTIONAL) from?: Day;
  @DayField(OPTIONAL) to?: Day;
  /** The service asks for it, in words that say why. */
  @TextField(OPTIONAL) client?: string;
}
