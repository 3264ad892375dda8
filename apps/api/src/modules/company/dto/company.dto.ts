import { QA_STAGES, type QaStage } from "@concrete/domain";
import {
  ChoiceListField,
  NumberField,
  NumberListField,
  OPTIONAL,
  TextField,
} from "../../../common/fields.js";
import { PatchOf } from "../../../common/patch.js";

export class CompanyChangesDto {
  @TextField(OPTIONAL) name?: string;
  @TextField(OPTIONAL) timeZone?: string;
  @NumberField(OPTIONAL) financialYearStartMonth?: number;
  @NumberListField(OPTIONAL) workWeek?: number[];
  @ChoiceListField(QA_STAGES, OPTIONAL) qaStages?: QaStage[];
  @ChoiceListField(QA_STAGES, OPTIONAL) addQaStages?: QaStage[];
  @ChoiceListField(QA_STAGES, OPTIONAL) removeQaStages?: QaStage[];
}

export class CompanyPatchDto extends PatchOf(CompanyChangesDto) {}
