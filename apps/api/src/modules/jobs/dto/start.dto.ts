import type { Instant } from "@concrete/domain";
import { DeviceTimeField, OPTIONAL_OR_NULL } from "../../../common/fields.js";

export class StartDto {
  @DeviceTimeField(OPTIONAL_OR_NULL) startedAt?: Instant | null;
}
