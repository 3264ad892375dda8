import type { ListedMember, Member, Page, Patched } from "@concrete/domain";
import { Body, Controller, Get, Patch, Query } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { CurrentCaller, type Caller } from "../../common/caller.js";
import { IdParam } from "../../common/id-param.js";
import { MemberPatchDto, TeamQuery } from "./dto/team.dto.js";
import { TeamService } from "./team.service.js";

@Controller("team")
export class TeamController {
  constructor(private readonly team: TeamService) {}

  @Get()
  @Allow("member")
  list(@CurrentCaller() caller: Caller, @Query() query: TeamQuery): Promise<Page<ListedMember>> {
    return this.team.list(caller, query);
  }

  @Patch(":memberId")
  @Allow("manager")
  update(
    @CurrentCaller() caller: Caller,
    @IdParam("memberId") memberId: string,
    @Body() patch: MemberPatchDto,
  ): Promise<Patched<Member>> {
    return this.team.update(caller, memberId, patch.changes);
  }
}
