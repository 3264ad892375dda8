import { IdField, OPTIONAL } from "../../../common/fields.js";

export class ReadAlertsDto {
  /** The newest alert that the reader has seen. Later ones stay unread. */
  @IdField() throughId!: string;
  @IdField(OPTIONAL) jobId?: string;
}
