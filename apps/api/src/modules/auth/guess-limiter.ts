import type { UserRow } from "@concrete/database";
import { Injectable, Logger } from "@nestjs/common";
import { createHash } from "node:crypto";
import { Clock } from "../../common/clock.js";
import { KeyedQueue } from "./keyed-queue.js";
import { type Allowance, Tallies, WINDOW_MS } from "./tallies.js";

const LOCKED_OUT =
  "Too many wrong passwords or codes: more tries are refused for up to 15 minutes. Behind a proxy, " +
  "TRUST_PROXY must name it, or everyone counts as one address and anyone's guesses lock others out.";

/** Gives undefined when it is wrong. */
type Guess<T> = () => Promise<T | undefined>;

export function hasFreshPassword({ passwordChangedAt }: UserRow, now: Date): boolean {
  return passwordChangedAt !== null && now.getTime() - passwordChangedAt.getTime() < WINDOW_MS;
}

/** Refuses wrong guesses at passwords and codes with 429, before any hashing. Right ones are never counted. */
@Injectable()
export class GuessLimiter {
  private readonly logger = new Logger("SignIn");
  private readonly byAddress = new KeyedQueue();
  private readonly wrong: Tallies;

  constructor(private readonly clock: Clock) {
    this.wrong = new Tallies(clock, "Too many wrong tries.");
  }

  /**
   * A whole crew may share one address, and a stranger should not easily lock an owner out,
   * so only the pair of account and address is limited tightly.
   * A new password starts with a clean slate, whichever process set it, so a reset unlocks the account.
   */
  tryPassword<T>(
    email: string,
    user: UserRow | undefined,
    address: string,
    guess: Guess<T>,
  ): Promise<T | undefined> {
    const account = createHash("sha256").update(`${email} ${user?.passwordHash}`).digest("base64url");
    const allowances = [
      { key: `password ${account} ${address}`, most: 10 },
      { key: `password ${account}`, most: 100 },
    ];
    const isFresh = user && hasFreshPassword(user, this.clock.now());
    if (!isFresh) allowances.push({ key: `password ${address}`, most: 50 });
    return this.attempt(address, allowances, guess);
  }

  /** Invite, reset and recovery codes share one allowance. */
  tryCode<T>(address: string, guess: Guess<T>): Promise<T | undefined> {
    return this.attempt(address, [{ key: `code ${address}`, most: 10 }], guess);
  }

  /** An address makes one guess at a time, so a rush from it waits on itself and delays nobody else. */
  private attempt<T>(address: string, allowances: Allowance[], guess: Guess<T>): Promise<T | undefined> {
    return this.byAddress.run(address, async () => {
      this.wrong.requireRoom(allowances);
      const result = await guess();
      // Guesses at one account from many addresses pass the first check together.
      this.wrong.requireRoom(allowances);
      if (result !== undefined) return result;
      if (allowances.map((each) => this.wrong.count(each)).includes(0)) this.logger.warn(LOCKED_OUT);
      return undefined;
    });
  }
}
