import { resetCodes, signIns, users, type UserRow } from "@concrete/database";
import {
  accountProblems,
  LIMITS,
  passwordProblems,
  wasteProblems,
  type Patched,
  type Profile,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, eq, ne } from "drizzle-orm";
import { toProfile } from "../../common/account-mappers.js";
import type { Caller, SignedCaller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuseField, requireValid } from "../../common/errors.js";
import { onlyRow } from "../../common/only-row.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { NewPasswordDto, ProfileChangesDto } from "./dto/me.dto.js";
import { GuessLimiter, hasFreshPassword } from "./guess-limiter.js";
import { hashPassword, passwordMatches } from "./passwords.js";

@Injectable()
export class MeService {
  constructor(
    private readonly database: DatabaseService,
    private readonly limiter: GuessLimiter,
    private readonly clock: Clock,
  ) {}

  async profile(caller: Caller): Promise<Profile> {
    return toProfile(await this.load(caller));
  }

  async update(caller: Caller, changes: ProfileChangesDto): Promise<Patched<Profile>> {
    requireValid([...accountProblems(changes), ...wasteProblems(changes.defaultWastePct)]);
    if ((changes.pushToken ?? "").length > LIMITS.textLength) {
      refuseField(400, "pushToken", `A push token can have at most ${LIMITS.textLength} characters.`);
    }
    if (Object.keys(changes).length > 0) {
      await this.database.db
        .update(users)
        .set({ ...changes })
        .where(eq(users.id, caller.id));
    }
    return { ...(await this.profile(caller)), editedBy: null };
  }

  /**
   * A wrong current password is 400: as a 401 it would sign the user out.
   * Just after a change, the same request succeeds again, because the first reply may have been lost.
   */
  async changePassword(
    caller: SignedCaller,
    { current, next }: NewPasswordDto,
    address: string,
  ): Promise<void> {
    requireValid(passwordProblems(next, "next"));
    const user = await this.load(caller);
    const isFresh = hasFreshPassword(user, this.clock.now());
    const matches = (typed: string): Promise<boolean> => passwordMatches(user.passwordHash, typed);
    const passwordHash = await this.limiter.tryPassword(user.email, user, address, async () => {
      if (await matches(current)) return hashPassword(next);
      return isFresh && (await matches(next)) ? user.passwordHash : undefined;
    });
    if (!passwordHash) {
      const hint = isFresh ? " It was changed in the last few minutes, so enter the one chosen then." : "";
      refuseField(400, "current", `That is not your current password.${hint}`);
    }
    await this.database.transaction(async (tx) => {
      await tx
        .update(users)
        .set({ passwordHash, passwordChangedAt: this.clock.now() })
        .where(eq(users.id, caller.id));
      await tx.delete(signIns).where(and(eq(signIns.userId, caller.id), ne(signIns.id, caller.tokenId)));
      await tx.delete(resetCodes).where(and(eq(resetCodes.userId, caller.id), eq(resetCodes.kind, "reset")));
    });
  }

  private async load({ id }: Caller): Promise<UserRow> {
    return onlyRow(await this.database.db.select().from(users).where(eq(users.id, id)));
  }
}
