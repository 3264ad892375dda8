import { companies, signIns, users, type Tx, type UserRow } from "@concrete/database";
import { DAY_MS, type SignedIn } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { JwtService } from "@nestjs/jwt";
import { and, eq, gt } from "drizzle-orm";
import { toCompany, toProfile } from "../../common/account-records.js";
import type { SignedCaller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { onlyRow } from "../../common/only-row.js";
import { DatabaseService } from "../../infra/database/database.service.js";

const LIFETIME_MS = 365 * DAY_MS;

/** A token only names its row. The row decides whether it works, so ending a sign-in acts at once. */
@Injectable()
export class SignInsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly jwt: JwtService,
    private readonly clock: Clock,
  ) {}

  async begin(tx: Tx, user: UserRow): Promise<SignedIn> {
    const { id } = onlyRow(
      await tx.insert(signIns).values({ userId: user.id, createdAt: this.clock.now() }).returning(),
    );
    const company = onlyRow(await tx.select().from(companies).where(eq(companies.id, user.companyId)));
    const token = this.jwt.sign({}, { subject: user.id, jwtid: id });
    return { token, user: toProfile(user), company: toCompany(company) };
  }

  async findCaller(tokenId: string): Promise<SignedCaller | null> {
    const oldest = new Date(this.clock.now().getTime() - LIFETIME_MS);
    const { id, name, role, companyId, defaultWastePct } = users;
    const [found] = await this.database.db
      .select({ user: { id, name, role, companyId, defaultWastePct }, company: companies })
      .from(signIns)
      .innerJoin(users, eq(users.id, signIns.userId))
      .innerJoin(companies, eq(companies.id, users.companyId))
      .where(and(eq(signIns.id, tokenId), gt(signIns.createdAt, oldest), eq(users.active, true)));
    return found ? { ...found.user, company: toCompany(found.company), tokenId } : null;
  }

  async end({ tokenId }: SignedCaller): Promise<void> {
    await this.database.db.delete(signIns).where(eq(signIns.id, tokenId));
  }
}
