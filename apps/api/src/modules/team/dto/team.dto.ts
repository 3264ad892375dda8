import { LIMITS, ROLES, type Role } from "@concrete/domain";
import { BooleanField, ChoiceField, OPTIONAL } from "../../../common/fields.js";
import { PageQuery } from "../../../common/paging.js";
import { PatchOf } from "../../../common/patch.js";

export class TeamQuery extends PageQuery {
  override limit: number = LIMITS.pageSize;
}

export class MemberChangesDto {
  @ChoiceField(ROLES, OPTIONAL) role?: Role;
  @BooleanField(OPTIONAL) active?: boolean;
}

export class MemberPatchDto extends PatchOf(MemberChangesDto) {}
