import { showCount } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { createHash } from "node:crypto";
import { Clock } from "../../common/clock.js";
import { refuse } from "../../common/errors.js";

const MINUTE_MS = 60_000;
const WINDOW_MS = 15 * MINUTE_MS;
const MOST_TALLIES = 100_000;

/** How many wrong guesses one key may make in a window. */
export interface Allowance {
  key: string;
  most: number;
}

/**
 * A whole crew may share one address, and a stranger should not easily lock an owner out,
 * so only the pair of account and address is held tightly.
 */
export function passwordAllowances(email: string, address: string): Allowance[] {
  const account = createHash("sha256").update(email).digest("base64url");
  return [
    { key: `password ${account} ${address}`, most: 10 },
    { key: `password ${address}`, most: 50 },
    { key: `password ${account}`, most: 100 },
  ];
}

export function inviteAllowances(address: string): Allowance[] {
  return [{ key: `invite ${address}`, most: 10 }];
}

/** Slows wrong guesses at passwords and invite codes. Right ones are never counted. */
@Injectable()
export class GuessLimiter {
  /** Oldest first. */
  private readonly tallies = new Map<string, { wrong: number; endsAt: number }>();

  constructor(private readonly clock: Clock) {}

  /** Runs `guess`, which gives undefined when it is wrong, or refuses with 429. */
  async attempt<T>(allowances: Allowance[], guess: () => Promise<T | undefined>): Promise<T | undefined> {
    this.requireRoom(allowances);
    const result = await guess();
    // Guesses sent all at once pass the first check together, so they are judged again as each ends.
    this.requireRoom(allowances);
    if (result === undefined) allowances.forEach(({ key }) => this.countWrong(key));
    return result;
  }

  private requireRoom(allowances: Allowance[]): void {
    const now = this.clock.now().getTime();
    const waits = allowances.map(({ key, most }) => {
      const tally = this.tallies.get(key);
      return tally && tally.wrong >= most ? tally.endsAt - now : 0;
    });
    const minutes = Math.ceil(Math.max(...waits) / MINUTE_MS);
    if (minutes > 0) refuse(429, `Too many wrong tries. Try again in ${showCount(minutes, "minute")}.`);
  }

  private countWrong(key: string): void {
    const now = this.clock.now().getTime();
    for (const [oldest, { endsAt }] of this.tallies) {
      if (endsAt > now && this.tallies.size < MOST_TALLIES) break;
      this.tallies.delete(oldest);
    }
    const tally = this.tallies.get(key);
    if (tally && tally.endsAt > now) tally.wrong += 1;
    else this.tallies.set(key, { wrong: 1, endsAt: now + WINDOW_MS });
  }
}
