import { companies, type CompanyRow, signIns, users, type Tx, type UserRow } from "@concrete/database";
import { DAY_MS, type SignedIn, toInstant } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { JwtService } from "@nestjs/jwt";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { type StoredCompany, toCompany, toProfile } from "../../common/account-mappers.js";
import type { Caller, SignedCaller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { jsonObject } from "../../common/json-object.js";
import { JsonQuery } from "../../common/json-query.js";
import { onlyRow } from "../../common/only-row.js";
import { prepareQuery } from "../../common/prepared-query.js";
import { DatabaseService } from "../../infra/database/database.service.js";

const LIFETIME_MS = 365 * DAY_MS;

type CallerFields = Omit<Caller, "company">;

const USER_FIELDS = ["id", "name", "role", "companyId", "defaultWastePct"] as const;
const COMPANY_FIELDS = Object.keys(getTableColumns(companies)) as (keyof CompanyRow)[];

const readCaller = prepareQuery(["tokenId", "oldest"], ({ tokenId, oldest }) =>
  JsonQuery.of<[CallerFields, StoredCompany] | null>(sql`
    select json_build_array(${jsonObject(users, USER_FIELDS)}, ${jsonObject(companies, COMPANY_FIELDS)})
    from ${signIns}
    join ${users} on ${users.id} = ${signIns.userId}
    join ${companies} on ${companies.id} = ${users.companyId}
    where ${signIns.id} = ${tokenId} and ${signIns.createdAt} > ${oldest} and ${users.active}`),
);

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
    const oldest = toInstant(this.clock.now().getTime() - LIFETIME_MS);
    const found = await readCaller(this.database, { tokenId, oldest });
    return found && { tokenId, company: toCompany(found[1]), ...found[0] };
  }

  async end({ tokenId }: SignedCaller): Promise<void> {
    await this.database.db.delete(signIns).where(eq(signIns.id, tokenId));
  }
}
