import { type DynamicModule, Module } from "@nestjs/common";
import { APP_GUARD, Reflector } from "@nestjs/core";
import { JwtModule } from "@nestjs/jwt";
import { AudienceGuard } from "../../common/audience.guard.js";
import { Clock } from "../../common/clock.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { Settings } from "../../settings.js";
import { AuthController } from "./auth.controller.js";
import { AuthService } from "./auth.service.js";
import { GuessLimiter } from "./guess-limiter.js";
import { InvitesController } from "./invites.controller.js";
import { InvitesService } from "./invites.service.js";
import { MeController } from "./me.controller.js";
import { MeService } from "./me.service.js";
import { ResetCodesController } from "./reset-codes.controller.js";
import { ResetCodesService } from "./reset-codes.service.js";
import { SignInsService } from "./sign-ins.service.js";
import { SignUpGate } from "./sign-up-gate.js";
import { createTokenGuard } from "./token-guard.js";
import { loadTokenSecret, TOKEN_ALGORITHM } from "./token-secret.js";

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [DatabaseService],
      useFactory: async (database: DatabaseService) => ({
        secret: await loadTokenSecret(database),
        signOptions: { algorithm: TOKEN_ALGORITHM },
      }),
    }),
  ],
  controllers: [AuthController, InvitesController, MeController, ResetCodesController],
  providers: [
    AuthService,
    GuessLimiter,
    InvitesService,
    MeService,
    ResetCodesService,
    SignInsService,
    {
      provide: APP_GUARD,
      inject: [Reflector, DatabaseService, SignInsService],
      useFactory: async (reflector: Reflector, database: DatabaseService, signIns: SignInsService) =>
        new AudienceGuard(reflector, createTokenGuard(await loadTokenSecret(database), signIns)),
    },
  ],
})
export class AuthModule {
  static using({ openSignUp }: Settings): DynamicModule {
    const gate = {
      provide: SignUpGate,
      inject: [DatabaseService, Clock],
      useFactory: (database: DatabaseService, clock: Clock) => new SignUpGate(openSignUp, database, clock),
    };
    return { module: AuthModule, providers: [gate] };
  }
}
