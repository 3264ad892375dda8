import { REVIEW_OUTCOMES, type ReviewOutcome, type ReviewRequest } from "@concrete/domain";
import { ChoiceField, Field, OPTIONAL, OPTIONAL_OR_NULL, TextField } from "../../../common/fields.js";
import { isCount } from "../../../common/paging.js";

export class ReviewDto implements ReviewRequest {
  @ChoiceField(REVIEW_OUTCOMES) outcome!: ReviewOutcome;
  @TextField(OPTIONAL_OR_NULL) note?: string | null;
  @Field({ expected: "a whole number, 0 or more", accepts: isCount }, OPTIONAL) seenDefectCount?: number;
}
