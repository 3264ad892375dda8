import { companies, type Db, signIns, users, type Tx, type UserRow } from "@concrete/database";
import { DAY_MS, type SignedIn } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { JwtService } from "@nestjs/jwt";
import { and, eq, gt, sql } from "drizzle-orm";
import { toCompany, toProfile } from "../../common/account-mappers.js";
import type { SignedCaller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { onlyRow } from "../../common/only-row.js";
import { DatabaseService } from "../../infra/database/database.service.js";

const LIFETIME_MS = 365 * DAY_MS;

/** Every request runs this, so its SQL is built once. It has no name, which a connection pooler could lose. */
function callerQuery(db: Db): (tokenId: string, oldest: Date) => Promise<SignedCaller | null> {
  const { id, name, role, companyId, defaultWastePct } = users;
  const query = db
    .select({ user: { id, name, role, companyId, defaultWastePct }, company: companies })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(
      and(
        eq(signIns.id, sql.placeholder("tokenId")),
        gt(signIns.createdAt, sql.placeholder("oldest")),
        eq(users.active, true),
      ),
    )
    .prepare("");
  return async (tokenId, oldest) => {
    const [found] = await query.execute({ tokenId, oldest: oldest.toISOString() });
    return found ? { tokenId, company: toCompany(found.company), ...found.user } : null;
  };
}

/** A token only names its row. The row decides whether it works, so ending a sign-in acts at once. */
@Injectable()
export class SignInsService {
  private readonly readCaller: ReturnType<typeof callerQuery>;

  constructor(
    private readonly database: DatabaseService,
    private readonly jwt: JwtService,
    private readonly clock: Clock,
  ) {
    this.readCaller = callerQuery(database.db);
  }

  async begin(tx: Tx, user: UserRow): Promise<SignedIn> {
    const { id } = onlyRow(
      await tx.insert(signIns).values({ userId: user.id, createdAt: this.clock.now() }).returning(),
    );
    const company = onlyRow(await tx.select().from(companies).where(eq(companies.id, user.companyId)));
    const token = this.jwt.sign({}, { subject: user.id, jwtid: id });
    return { token, user: toProfile(user), company: toCompany(company) };
  }

  findCaller(tokenId: string): Promise<SignedCaller | null> {
    return this.readCaller(tokenId, new Date(this.clock.now().getTime() - LIFETIME_MS));
  }

  async end({ tokenId }: SignedCaller): Promise<void> {
    await this.database.db.delete(signIns).where(eq(signIns.id, tokenId));
  }
}
