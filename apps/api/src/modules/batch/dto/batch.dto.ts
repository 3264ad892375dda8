import { BATCH_METHODS, type BatchedRequest, MOST_BATCHED } from "@concrete/domain";
import { ArrayMaxSize } from "class-validator";
import { ChoiceField, Field, type FieldKind, isPlainObject, OPTIONAL } from "../../../common/fields.js";
import { ObjectListField } from "../../../common/nested.js";

const ID = "[0-9a-f-]{36}";
/** Nothing else may be batched: a batched request does not come from its caller's address, which sign-up and sign-in check. */
const JOB_PATH = new RegExp(`^/jobs(/${ID}(/[a-z-]+(/${ID})?)?)?(\\?[\\w=&%.:-]*)?$`, "i");

function matching(pattern: RegExp, expected: string): FieldKind {
  return { expected, accepts: (value) => typeof value === "string" && pattern.test(value) };
}

class BatchedRequestDto implements BatchedRequest {
  @ChoiceField(BATCH_METHODS) method!: BatchedRequest["method"];
  @Field(matching(JOB_PATH, "/jobs, or the path of a job or of one of its items")) path!: string;
  @Field(matching(/^[!-~]+$/, "text with no spaces or accents")) idempotencyKey!: string;
  @Field({ expected: "an object", accepts: isPlainObject }, OPTIONAL) body?: object;
}

export class BatchDto {
  @ArrayMaxSize(MOST_BATCHED, { message: `requests must be a list of at most ${MOST_BATCHED}.` })
  @ObjectListField(BatchedRequestDto)
  requests!: BatchedRequestDto[];
}
