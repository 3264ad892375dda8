import type { RecoveryCode, RecoveryCodeStatus, ResetCode, SignedIn } from "@concrete/domain";
import { Body, Controller, Get, HttpCode, Ip, Post } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { IdParam } from "../../common/id-param.js";
import { ResetDto } from "./dto/auth.dto.js";
import { OwnPasswordDto } from "./dto/me.dto.js";
import { ResetCodesService } from "./reset-codes.service.js";

@Controller()
export class ResetCodesController {
  constructor(private readonly codes: ResetCodesService) {}

  @Post("team/:memberId/reset-code")
  @Allow("manager")
  issue(@CurrentCaller() caller: Caller, @IdParam("memberId") memberId: string): Promise<ResetCode> {
    return this.codes.issue(caller, memberId);
  }

  @Get("me/recovery-code")
  @Allow("manager")
  recoveryStatus(@CurrentCaller() caller: Caller): Promise<RecoveryCodeStatus> {
    return this.codes.recoveryStatus(caller);
  }

  @Post("me/recovery-code")
  @Allow("manager")
  makeRecoveryCode(
    @CurrentCaller() caller: Caller,
    @Body() form: OwnPasswordDto,
    @Ip() address: string,
  ): Promise<RecoveryCode> {
    return this.codes.makeRecoveryCode(caller, form.password, address);
  }

  @Post("auth/reset")
  @Allow("anyone")
  @HttpCode(200)
  redeem(@Body() form: ResetDto, @Ip() address: string): Promise<SignedIn> {
    return this.codes.redeem(form, address);
  }
}
