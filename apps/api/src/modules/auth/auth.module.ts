import { Module } from "@nestjs/common";
import { APP_GUARD, Reflector } from "@nestjs/core";
import { JwtModule } from "@nestjs/jwt";
import { AudienceGuard } from "../../common/audience.guard.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { AuthController } from "./auth.controller.js";
import { AuthService } from "./auth.service.js";
import { GuessLimiter } from "./guess-limiter.js";
import { InvitesController } from "./invites.controller.js";
import { InvitesService } from "./invites.service.js";
import { MeController } from "./me.controller.js";
import { MeService } from "./me.service.js";
import { SignInsService } from "./sign-ins.service.js";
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
  controllers: [AuthController, InvitesController, MeController],
  providers: [
    AuthService,
    GuessLimiter,
    InvitesService,
    MeService,
    SignInsService,
    {
      provide: APP_GUARD,
      inject: [Reflector, DatabaseService, SignInsService],
      useFactory: async (reflector: Reflector, database: DatabaseService, signIns: SignInsService) =>
        new AudienceGuard(reflector, createTokenGuard(await loadTokenSecret(database), signIns)),
    },
  ],
})
export class AuthModule {}
