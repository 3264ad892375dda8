import { DayField } from "../../../common/fields.js";

export class SheetTagsQuery {
  /** Jobs that start after this day are left out, unless the caller is on them. */
  @DayField() through!: string;
}
