import type { CanActivate } from "@nestjs/common";
import { AuthGuard, PassportStrategy } from "@nestjs/passport";
import { createSecretKey, randomUUID } from "node:crypto";
import { ExtractJwt, Strategy } from "passport-jwt";
import type { SignedCaller } from "../../common/caller.js";
import { refuse } from "../../common/errors.js";
import type { SignInsService } from "./sign-ins.service.js";
import { TOKEN_ALGORITHM } from "./token-secret.js";

/** Puts the bearer token's caller on the request, or refuses with 401. */
export function createTokenGuard(secret: string, signIns: SignInsService): CanActivate {
  // Passport keeps one list of strategies for the whole process, which may hold several servers.
  const name = `jwt-${randomUUID()}`;

  class TokenStrategy extends PassportStrategy(Strategy, name) {
    validate({ jti }: { jti: string }): Promise<SignedCaller | null> {
      return signIns.findCaller(jti);
    }
  }

  class TokenGuard extends AuthGuard(name) {
    /** A database fault stays a fault. As a 401 it would sign every phone out. */
    override handleRequest<User>(error: Error | null, user: User | false | null): User {
      if (error) throw error;
      return user || refuse(401, "You are signed out. Sign in again.");
    }
  }

  // A strategy adds itself to that list as it is made.
  void new TokenStrategy({
    jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
    // Given text, jsonwebtoken first tries it as a public key, which costs a millisecond on every request.
    // passport-jwt hands the key on untouched, although its types know only text and buffers.
    secretOrKey: createSecretKey(secret, "utf8") as unknown as Buffer,
    algorithms: [TOKEN_ALGORITHM],
  });
  return new TokenGuard();
}
