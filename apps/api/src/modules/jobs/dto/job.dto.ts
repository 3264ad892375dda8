import { type Instant, JOB_STATUSES, type JobStatus, type Money } from "@concrete/domain";
import {
  ChoiceField,
  FlagField,
  IdField,
  IdListField,
  InstantField,
  MoneyField,
  NumberField,
  OPTIONAL,
  OPTIONAL_OR_NULL,
  TextField,
} from "../../../common/fields.js";
import { PageQuery } from "../../../common/paging.js";
import { PatchOf } from "../../../common/patch.js";

class JobDetailsDto {
  @TextField(OPTIONAL) suburb?: string;
  @TextField(OPTIONAL) clientRef?: string;
  @NumberField(OPTIONAL_OR_NULL) lat?: number | null;
  @NumberField(OPTIONAL_OR_NULL) lng?: number | null;
  @InstantField(OPTIONAL_OR_NULL) startAt?: Instant | null;
  @InstantField(OPTIONAL_OR_NULL) endAt?: Instant | null;
  @MoneyField(OPTIONAL) quotedPrice?: Money;
  @TextField(OPTIONAL) notes?: string;
  @IdListField(OPTIONAL) assigneeIds?: string[];
}

export class NewJobDto extends JobDetailsDto {
  @IdField(OPTIONAL) id?: string;
  @TextField() jobType!: string;
  @TextField() client!: string;
  @TextField() address!: string;
}

export class JobChangesDto extends JobDetailsDto {
  @TextField(OPTIONAL) jobType?: string;
  @TextField(OPTIONAL) client?: string;
  @TextField(OPTIONAL) address?: string;
}

export class JobPatchDto extends PatchOf(JobChangesDto) {
  /** Orders that stay where they are when the start changes. */
  @IdListField(OPTIONAL) leaveOrderIds?: string[];
}

export class JobListQuery extends PageQuery {
  @ChoiceField(["open", "closed", ...JOB_STATUSES], OPTIONAL) status?: JobStatus | "open" | "closed";
  @TextField(OPTIONAL) q?: string;
  @FlagField() mine?: boolean;
}
