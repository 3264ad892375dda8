import type { SignedIn } from "@concrete/domain";
import { Body, Controller, HttpCode, Ip, Post } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { CurrentCaller, type SignedCaller } from "../../common/caller.js";
import { AuthService } from "./auth.service.js";
import { LoginDto, RegisterDto } from "./dto/auth.dto.js";
import { CurrentSource, type RequestSource } from "./request-source.js";
import { SignInsService } from "./sign-ins.service.js";

@Controller("auth")
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly signIns: SignInsService,
  ) {}

  @Post("register")
  @Allow("anyone")
  register(@Body() form: RegisterDto, @CurrentSource() source: RequestSource): Promise<SignedIn> {
    return this.auth.register(form, source);
  }

  @Post("login")
  @Allow("anyone")
  @HttpCode(200)
  login(@Body() form: LoginDto, @Ip() address: string): Promise<SignedIn> {
    return this.auth.login(form, address);
  }

  @Post("logout")
  @Allow("member")
  @HttpCode(204)
  logout(@CurrentCaller() caller: SignedCaller): Promise<void> {
    return this.signIns.end(caller);
  }
}
