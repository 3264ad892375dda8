import type { Invite, LiveInvite, SignedIn } from "@concrete/domain";
import { Body, Controller, Delete, Get, HttpCode, Ip, Param, Post } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { CurrentCaller, type Caller } from "../../common/caller.js";
import { RedeemDto } from "./dto/auth.dto.js";
import { InvitesService } from "./invites.service.js";

@Controller("invites")
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Post()
  @Allow("manager")
  create(@CurrentCaller() caller: Caller): Promise<Invite> {
    return this.invites.create(caller);
  }

  @Get()
  @Allow("manager")
  list(@CurrentCaller() caller: Caller): Promise<{ items: LiveInvite[] }> {
    return this.invites.list(caller);
  }

  @Delete(":code")
  @Allow("manager")
  @HttpCode(204)
  withdraw(@CurrentCaller() caller: Caller, @Param("code") code: string): Promise<void> {
    return this.invites.withdraw(caller, code);
  }

  @Post("redeem")
  @Allow("anyone")
  redeem(@Body() form: RedeemDto, @Ip() address: string): Promise<SignedIn> {
    return this.invites.redeem(form, address);
  }
}
