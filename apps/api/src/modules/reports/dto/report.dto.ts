import {
  CONCRETE_SHAPES,
  type ConcreteShape,
  type Day,
  type Grouping,
  GROUPINGS,
  JOB_STATUSES,
  QA_LISTS,
  QA_STAGES,
  type QaStage,
  type ReportJobsFilter,
} from "@concrete/domain";

import { ChoiceField, DayField, FlagField, OPTIONAL, TextField } from "../../../common/fields.js";
import { PageQuery } from "../../../common/paging.js";

export class ReportQuery {
  @DayField(OPTIONAL) from?: Day;
  @DayField(OPTIONAL) to?: Day;
  @TextField(OPTIONAL) client?: string;
  @ChoiceField(GROUPINGS, OPTIONAL) groupBy?: Grouping;
}

export class ReportJobsQuery extends PageQuery implements Partial<ReportJobsFilter> {
  @DayField(OPTIONAL) from?: Day;
  @DayField(OPTIONAL) to?: Day;
  @TextField(OPTIONAL) client?: string;
  @ChoiceField([...JOB_STATUSES, "open", "live"], OPTIONAL) status?: ReportJobsFilter["status"];
  @ChoiceField(QA_LISTS, OPTIONAL) qa?: ReportJobsFilter["qa"];
  @ChoiceField(QA_STAGES, OPTIONAL) stage?: QaStage;
  @ChoiceField(["present", "missing"], OPTIONAL) photo?: ReportJobsFilter["photo"];
  @FlagField() overrun?: boolean;
  @FlagField() unmeasured?: boolean;
  @FlagField() underWay?: boolean;
  @ChoiceField(CONCRETE_SHAPES, OPTIONAL) shape?: ConcreteShape;
}
