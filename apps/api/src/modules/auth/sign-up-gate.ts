import { companies, type Queryable, type Tx } from "@concrete/database";
import { sql } from "drizzle-orm";
import type { Clock } from "../../common/clock.js";
import { refuse } from "../../common/errors.js";
import type { DatabaseService } from "../../infra/database/database.service.js";
import { KeyedQueue } from "./keyed-queue.js";
import type { RequestSource } from "./request-source.js";
import { Tallies } from "./tallies.js";

/** From one address: at once, and also in a window unless it is the server's own machine. */
const MOST_SIGN_UPS = 10;
const TOO_MANY = "Too many companies are being created from here.";

async function requireNoCompany(db: Queryable): Promise<void> {
  if ((await db.$count(companies)) === 0) return;
  refuse(
    403,
    "This server already has its company. Ask your manager for an invite code, or sign in if you created it.",
  );
}

/** Who may create a company, and how often. A server is one business's unless OPEN_SIGN_UP says otherwise. */
export class SignUpGate {
  private readonly byAddress = new KeyedQueue();
  private readonly tries: Tallies;

  constructor(
    private readonly allowsAnyone: boolean,
    private readonly database: DatabaseService,
    clock: Clock,
  ) {
    this.tries = new Tallies(clock, TOO_MANY);
  }

  /** Runs `signUp` in its address's turn, or refuses before it can hash anything. */
  async admit<T>(source: RequestSource, signUp: () => Promise<T>): Promise<T> {
    const { address, isLocal } = source;
    if (this.mustBeFirst(source)) await requireNoCompany(this.database.db);
    if (this.byAddress.length(address) >= MOST_SIGN_UPS) refuse(429, `${TOO_MANY} Try again shortly.`);
    if (!isLocal) {
      const allowance = { key: address, most: MOST_SIGN_UPS };
      this.tries.requireRoom([allowance]);
      this.tries.count(allowance);
    }
    return this.byAddress.run(address, signUp);
  }

  /** For the transaction that makes the company: of two sign-ups that were admitted together, one is first. */
  async confirm(tx: Tx, source: RequestSource): Promise<void> {
    if (!this.mustBeFirst(source)) return;
    await tx.execute(sql`lock table ${companies} in share row exclusive mode`);
    await requireNoCompany(tx);
  }

  private mustBeFirst({ isLocal }: RequestSource): boolean {
    return !this.allowsAnyone && !isLocal;
  }
}
