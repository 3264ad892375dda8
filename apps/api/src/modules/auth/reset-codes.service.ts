import { resetCodes, type Tx, users } from "@concrete/database";
import {
  DAY_MS,
  passwordProblems,
  readResetCode,
  type RecoveryCode,
  type RecoveryCodeStatus,
  RESET_CODE_LENGTHS,
  type ResetCode,
  type ResetCodeKind,
  type SignedIn,
  toInstant,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, eq, type SQL } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuse, refuseField, requireValid } from "../../common/errors.js";
import { onlyRow } from "../../common/only-row.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { endSignIns, replacePassword, requireStillManager } from "./access-changes.js";
import { newCode, refuseExpiredCode } from "./codes.js";
import type { ResetDto } from "./dto/auth.dto.js";
import { GuessLimiter } from "./guess-limiter.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import { SignInsService } from "./sign-ins.service.js";

function codeOf(userId: string, kind: ResetCodeKind): SQL | undefined {
  return and(eq(resetCodes.userId, userId), eq(resetCodes.kind, kind));
}

/** One response for a wrong code and an unknown email, so that it tells nobody who has an account. */
function refuseUnknown(): never {
  refuseField(
    404,
    "code",
    "That code does not go with this email, or has been used. If you have just used it, sign in with your new password.",
  );
}

/** The ways back into an account. Codes are hashed as passwords are, and a new one replaces the last. */
@Injectable()
export class ResetCodesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly signIns: SignInsService,
    private readonly limiter: GuessLimiter,
    private readonly clock: Clock,
  ) {}

  /**
   * Managers may reset each other, since one who could not would only have to demote the other first.
   * Nobody resets themselves: that would let a borrowed phone change the password without knowing it.
   */
  async issue(caller: Caller, memberId: string): Promise<ResetCode> {
    if (memberId === caller.id) refuse(409, "Change your own password in Settings.");
    const expiresAt = new Date(this.clock.now().getTime() + DAY_MS);
    const code = await this.make(caller, { userId: memberId, kind: "reset", expiresAt }, async (tx) => {
      const inTeam = and(eq(users.id, memberId), eq(users.companyId, caller.companyId));
      const [member] = await tx.select().from(users).where(inTeam).for("no key update");
      if (!member) refuse(404, "That person is not in your team.");
      if (!member.active) refuse(409, "That person is deactivated. Reactivate them first.");
      await endSignIns(tx, memberId);
    });
    return { code, expiresAt: toInstant(expiresAt) };
  }

  async makeRecoveryCode(caller: Caller, password: string, address: string): Promise<RecoveryCode> {
    const user = onlyRow(await this.database.db.select().from(users).where(eq(users.id, caller.id)));
    const proven = await this.limiter.tryPassword(user.email, user, address, async () =>
      (await passwordMatches(user.passwordHash, password)) ? user : undefined,
    );
    if (!proven) refuseField(400, "password", "That is not your password.");
    return { code: await this.make(caller, { userId: caller.id, kind: "recovery", expiresAt: null }) };
  }

  async recoveryStatus(caller: Caller): Promise<RecoveryCodeStatus> {
    const [stored] = await this.database.db.select().from(resetCodes).where(codeOf(caller.id, "recovery"));
    return { createdAt: stored ? toInstant(stored.createdAt) : null };
  }

  async redeem(form: ResetDto, address: string): Promise<SignedIn> {
    requireValid(passwordProblems(form.password));
    const typed = readResetCode(form.code);
    if (typed.error !== undefined) refuseField(404, "code", typed.error);
    const { code, kind } = typed.value;
    const stored = await this.limiter.tryCode(address, async () => {
      const [found] = await this.database.db
        .select({ stored: resetCodes })
        .from(resetCodes)
        .innerJoin(users, eq(users.id, resetCodes.userId))
        .where(and(eq(users.email, form.email.toLowerCase()), eq(resetCodes.kind, kind)));
      return (await passwordMatches(found?.stored.codeHash, code)) ? found?.stored : undefined;
    });
    if (!stored) refuseUnknown();
    if (stored.expiresAt && stored.expiresAt < this.clock.now()) refuseExpiredCode();
    const passwordHash = await hashPassword(form.password);
    return this.database.transaction(async (tx) => {
      const user = onlyRow(
        await tx.select().from(users).where(eq(users.id, stored.userId)).for("no key update"),
      );
      // Read again: it may have been used, replaced or ended while it was being checked.
      const unchanged = and(codeOf(user.id, kind), eq(resetCodes.codeHash, stored.codeHash));
      if ((await tx.$count(resetCodes, unchanged)) === 0) refuseUnknown();
      await replacePassword(tx, user.id, passwordHash, this.clock.now());
      return this.signIns.begin(tx, { ...user, pushToken: null });
    });
  }

  private async make(
    caller: Caller,
    terms: { userId: string; kind: ResetCodeKind; expiresAt: Date | null },
    prepare?: (tx: Tx) => Promise<void>,
  ): Promise<string> {
    const code = newCode(RESET_CODE_LENGTHS[terms.kind]);
    const row = {
      ...terms,
      codeHash: await hashPassword(code),
      createdBy: caller.id,
      createdAt: this.clock.now(),
    };
    await this.database.transaction(async (tx) => {
      await requireStillManager(tx, caller);
      await prepare?.(tx);
      await tx
        .insert(resetCodes)
        .values(row)
        .onConflictDoUpdate({ target: [resetCodes.userId, resetCodes.kind], set: row });
    });
    return code;
  }
}
