import { showCount } from "@concrete/domain";
import type { Clock } from "../../common/clock.js";
import { refuse } from "../../common/errors.js";

export const MINUTE_MS = 60_000;
export const WINDOW_MS = 15 * MINUTE_MS;
const MOST_TALLIES = 100_000;

/** How many times one key may be counted in a window. */
export interface Allowance {
  key: string;
  most: number;
}

/** Counts for each key, which lapse a window after the key was first counted. */
export class Tallies {
  /** Oldest first. */
  private readonly tallies = new Map<string, { count: number; endsAt: number }>();

  constructor(
    private readonly clock: Clock,
    private readonly refusal: string,
  ) {}

  /** Refuses with 429 if any of the allowances is used up. */
  requireRoom(allowances: Allowance[]): void {
    const now = this.clock.now().getTime();
    const waits = allowances.map(({ key, most }) => {
      const tally = this.tallies.get(key);
      return tally && tally.count >= most ? tally.endsAt - now : 0;
    });
    const minutes = Math.ceil(Math.max(...waits) / MINUTE_MS);
    if (minutes > 0) refuse(429, `${this.refusal} Try again in ${showCount(minutes, "minute")}.`);
  }

  /** Gives what is left of the allowance. */
  count({ key, most }: Allowance): number {
    const now = this.clock.now().getTime();
    for (const [oldest, { endsAt }] of this.tallies) {
      if (endsAt > now && this.tallies.size < MOST_TALLIES) break;
      this.tallies.delete(oldest);
    }
    const current = this.tallies.get(key);
    const tally = current && current.endsAt > now ? current : { count: 0, endsAt: now + WINDOW_MS };
    tally.count += 1;
    this.tallies.set(key, tally);
    return most - tally.count;
  }
}
