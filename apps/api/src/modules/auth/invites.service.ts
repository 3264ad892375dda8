import { invites, type InviteRow, type Queryable, users } from "@concrete/database";
import {
  accountProblems,
  DAY_MS,
  INVITE_CODE_LENGTH,
  LIMITS,
  readInviteCode,
  toInstant,
  type Invite,
  type LiveInvite,
  type SignedIn,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, gte, isNull } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuse, refuseField, requireValid } from "../../common/errors.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { requireStillManager, WITHDRAWN } from "./access-changes.js";
import { addUser } from "./add-user.js";
import { newCode, refuseExpiredCode } from "./codes.js";
import type { RedeemDto } from "./dto/auth.dto.js";
import { GuessLimiter } from "./guess-limiter.js";
import { hashPassword } from "./passwords.js";
import { SignInsService } from "./sign-ins.service.js";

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
    const { id: createdBy, companyId } = caller;
    const [invite] = await this.database.transaction(async (tx) => {
      await requireStillManager(tx, caller);
      return tx
        .insert(invites)
        .values({ code: newCode(INVITE_CODE_LENGTH), companyId, createdBy, expiresAt })
        .onConflictDoNothing()
        .returning();
    });
    return invite ? { code: invite.code, expiresAt: toInstant(expiresAt) } : this.create(caller);
  }

  /** Those that would still let someone join, newest first. */
  async list({ companyId }: Caller): Promise<{ items: LiveInvite[] }> {
    const live = await this.database.db
      .select()
      .from(invites)
      .where(
        and(
          eq(invites.companyId, companyId),
          isNull(invites.usedBy),
          gte(invites.expiresAt, this.clock.now()),
        ),
      )
      .orderBy(desc(invites.expiresAt), invites.code);
    return {
      items: live.map(({ code, createdBy, expiresAt }) => ({
        code,
        createdBy,
        expiresAt: toInstant(expiresAt),
      })),
    };
  }

  async withdraw({ companyId }: Caller, typed: string): Promise<void> {
    const code = readInviteCode(typed).value ?? "";
    const [invite] = await this.database.db
      .update(invites)
      .set(WITHDRAWN)
      .where(and(eq(invites.code, code), eq(invites.companyId, companyId)))
      .returning();
    if (!invite) refuse(404, "That invite was not found.");
    if (invite.usedBy)
      refuse(409, "Someone has already joined with that code. Deactivate them to end their access.");
  }

  async redeem(form: RedeemDto, address: string): Promise<SignedIn> {
    requireValid(accountProblems(form));
    const code = readInviteCode(form.code);
    if (code.error !== undefined) refuseField(404, "code", code.error);
    const signedIn = await this.limiter.tryCode(address, () => this.join(code.value, form));
    return signedIn ?? this.refuseUnknown(code.value, form.email);
  }

  private async join(code: string, { name, email, password }: RedeemDto): Promise<SignedIn | undefined> {
    if (!(await this.findUsable(this.database.db, code))) return undefined;
    const passwordHash = await hashPassword(password);
    return this.database.transaction(async (tx) => {
      const invite = await this.findUsable(tx, code);
      if (!invite) return undefined;
      const { companyId, role } = invite;
      const user = await addUser(tx, {
        companyId,
        role,
        name,
        email,
        passwordHash,
        createdAt: this.clock.now(),
      });
      await tx.update(invites).set({ usedBy: user.id }).where(eq(invites.code, code));
      return this.signIns.begin(tx, user);
    });
  }

  private async findUsable(db: Queryable, code: string): Promise<InviteRow | undefined> {
    const [invite] = await db
      .select()
      .from(invites)
      .where(and(eq(invites.code, code), isNull(invites.usedBy)))
      .for("update");
    if (invite && invite.expiresAt < this.clock.now()) refuseExpiredCode();
    return invite;
  }

  /** The one who used it may be trying again because the reply was lost. */
  private async refuseUnknown(code: string, email: string): Promise<never> {
    const [joined] = await this.database.db
      .select({ id: users.id })
      .from(invites)
      .innerJoin(users, eq(users.id, invites.usedBy))
      .where(and(eq(invites.code, code), eq(users.email, email.toLowerCase())));
    const message = joined
      ? "You have already joined with this code. Sign in with your email and password."
      : "That code is not known, or has been used. Check it, or ask for a new one.";
    refuseField(404, "code", message);
  }
}
