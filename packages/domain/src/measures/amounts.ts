/** Money is whole cents and volume is whole litres (0.001 m³), so that sums are exact. */
import type { Money } from "../records.js";

/** Takes text too, because a SQL sum of cents can outgrow a double. */
export function centsToMoney(cents: number | bigint | string): Money {
  const value = BigInt(cents);
  const digits = (value < 0n ? -value : value).toString().padStart(3, "0");
  return `${value < 0n ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** For money in the API's own form. What people type goes through `readMoney`. */
export function moneyToCents(money: Money): number {
  return Number(money.replace(".", ""));
}

export function sumAsMoney(cents: readonly (number | string)[]): Money {
  return centsToMoney(cents.reduce<bigint>((sum, amount) => sum + BigInt(amount), 0n));
}

export function subtractMoney(a: Money, b: Money): Money {
  return centsToMoney(BigInt(a.replace(".", "")) - BigInt(b.replace(".", "")));
}

export function litresToM3(litres: number): number {
  return litres / 1000;
}

export function m3ToLitres(m3: number): number {
  return Math.round(m3 * 1000);
}
