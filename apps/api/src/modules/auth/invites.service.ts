import { invites, type InviteRow, type Queryable } from "@concrete/database";
import {
  accountProblems,
  DAY_MS,
  INVITE_CODE_LENGTH,
  INVITE_SYMBOLS,
  LIMITS,
  readInviteCode,
  toInstant,
  type Invite,
  type SignedIn,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, eq, isNull } from "drizzle-orm";
import { randomInt } from "node:crypto";
import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuse, refuseField, requireValid } from "../../common/errors.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { addUser } from "./add-user.js";
import type { RedeemDto } from "./dto/auth.dto.js";
import { GuessLimiter, inviteAllowances } from "./guess-limiter.js";
import { hashPassword } from "./passwords.js";
import { SignInsService } from "./sign-ins.service.js";

function newCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_SYMBOLS[randomInt(INVITE_SYMBOLS.length)],
  ).join("");
}

async function findUnused(db: Queryable, code: string): Promise<InviteRow | undefined> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(and(eq(invites.code, code), isNull(invites.usedBy)))
    .for("update");
  return invite;
}

function refuseUnknown(): never {
  refuseField(404, "code", "That code is not known, or has been used. Check it, or ask for a new one.");
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly signIns: SignInsService,
    private readonly limiter: GuessLimiter,
    private readonly clock: Clock,
  ) {}

  async create(caller: Caller): Promise<Invite> {
    const expiresAt = new Date(this.clock.now().getTime() + LIMITS.inviteDays * DAY_MS);
    const [invite] = await this.database.db
      .insert(invites)
      .values({ code: newCode(), companyId: caller.companyId, expiresAt })
      .onConflictDoNothing()
      .returning();
    return invite ? { code: invite.code, expiresAt: toInstant(expiresAt) } : this.create(caller);
  }

  async redeem(form: RedeemDto, address: string): Promise<SignedIn> {
    requireValid(accountProblems(form));
    const { code, companyId, role } = await this.requireUsable(form.code, address);
    const passwordHash = await hashPassword(form.password);
    const account = { companyId, role, name: form.name, email: form.email, passwordHash };
    return this.database.transaction(async (tx) => {
      if (!(await findUnused(tx, code))) refuseUnknown();
      const user = await addUser(tx, { ...account, createdAt: this.clock.now() });
      await tx.update(invites).set({ usedBy: user.id }).where(eq(invites.code, code));
      return this.signIns.begin(tx, user);
    });
  }

  private async requireUsable(typed: string, address: string): Promise<InviteRow> {
    const code = readInviteCode(typed);
    if (code.error !== undefined) refuseField(404, "code", code.error);
    const invite = await this.limiter.attempt(inviteAllowances(address), () =>
      findUnused(this.database.db, code.value),
    );
    if (!invite) refuseUnknown();
    if (invite.expiresAt < this.clock.now()) {
      const message = "This code has expired. Ask your manager for a new one.";
      refuse(410, "code expired", [{ field: "code", message }]);
    }
    return invite;
  }
}
