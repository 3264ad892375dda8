import type { Patched, Profile } from "@concrete/domain";
import { Body, Controller, Get, HttpCode, Ip, Patch, Post } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { CurrentCaller, type Caller, type SignedCaller } from "../../common/caller.js";
import { NewPasswordDto, ProfilePatchDto } from "./dto/me.dto.js";
import { MeService } from "./me.service.js";

@Controller("me")
@Allow("member")
export class MeController {
  constructor(private readonly me: MeService) {}

  @Get()
  profile(@CurrentCaller() caller: Caller): Promise<Profile> {
    return this.me.profile(caller);
  }

  @Patch()
  update(@CurrentCaller() caller: Caller, @Body() patch: ProfilePatchDto): Promise<Patched<Profile>> {
    return this.me.update(caller, patch.changes);
  }

  @Post("password")
  @HttpCode(204)
  changePassword(
    @CurrentCaller() caller: SignedCaller,
    @Body() form: NewPasswordDto,
    @Ip() address: string,
  ): Promise<void> {
    return this.me.changePassword(caller, form, address);
  }
}
