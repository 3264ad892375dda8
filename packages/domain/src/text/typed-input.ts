/** Reads text as people really type it. What could mean two things gets a message, never a guess. */
import { centsToMoney } from "../measures/amounts.js";
import { showMoney } from "./format.js";
import { LIMITS } from "../limits.js";
import type { Money } from "../records.js";

export type Reading<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

/** Digits and capitals without 0, 1, I and O, which are easily mistaken. */
export const INVITE_SYMBOLS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
export const INVITE_CODE_LENGTH = 8;

const UNGROUPED = /^(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
const GROUPED =
  /^(?<whole>[1-9]\d{0,2}(?<mark>[., ])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<fraction>\d*))?$/;

/** A comma or point before the last three digits may be a decimal mark or a thousands mark. */
function twoMeanings(text: string): Reading<never> {
  const asDecimal = Number(text.replace(",", "."));
  return {
    error: `"${text}" could mean ${asDecimal} or ${text.replace(/[.,]/, "")}. Type the one you mean.`,
  };
}

function tooManyDecimals(decimals: number): string {
  return decimals === 0
    ? "Use a whole number."
    : `Use at most ${decimals} decimal place${decimals === 1 ? "" : "s"}.`;
}

export function decimalsError(value: number, decimals: number): string | null {
  return Number(value.toFixed(decimals)) === value ? null : tooManyDecimals(decimals);
}

/** "0,1", " 0.1 " and "1,200.5" are all understood. */
export function readNumber(typed: string, decimals: number): Reading<number> {
  const text = typed.trim().replace(/\s+/g, " ");
  if (text === "") return { error: "Enter a number." };
  const unsigned = text.replace(/^[-−+] ?/, "");
  if (/^[1-9]\d{0,2},\d{3}$/.test(unsigned)) return twoMeanings(unsigned);
  const groups = (UNGROUPED.exec(unsigned) ?? GROUPED.exec(unsigned))?.groups;
  if (!groups || !/\d/.test(unsigned)) return { error: "Enter a number in digits, such as 2.5." };
  const fraction = (groups.fraction ?? "").replace(/0+$/, "");
  if (fraction.length > decimals) return { error: tooManyDecimals(decimals) };
  const value = Number(`0${(groups.whole ?? "").replace(/\D/g, "")}.${fraction}0`);
  return { value: /^[-−]/.test(text) && value > 0 ? -value : value };
}

const CURRENCY = "(?:(?:AU?|NZ|CA?|US|SG?)?[$£€]|AUD|NZD|CAD|USD|SGD|GBP|EUR|ZAR)";
/** Before the number, after any minus sign, or behind it. Other words, such as "per m2", change its meaning. */
const CURRENCY_AROUND = new RegExp(`^([-−+]?)(?:\\s*${CURRENCY}){1,2}|(?:${CURRENCY}\\s*){1,2}$`, "gi");

/** "$1,317.92 CAD" is understood. Money has no third decimal, so "1,200" is twelve hundred dollars. */
export function readMoney(typed: string): Reading<Money> {
  if (typed.trim().length > 40) return { error: "That is too long to be a price." };
  const text = typed.trim().replace(CURRENCY_AROUND, "$1").trim();
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return twoMeanings(text);
  const { value, error } = readNumber(text.replace(/^([-−+]?[1-9]\d{0,2}),(\d{3})$/, "$1$2"), 2);
  if (error !== undefined) return { error };
  if (value < 0) return { error: "The price cannot be below $0." };
  const cents = Math.round(value * 100);
  if (cents > LIMITS.priceCents)
    return { error: `The price cannot be above ${showMoney(centsToMoney(LIMITS.priceCents))}.` };
  return { value: centsToMoney(cents) };
}

/** A code is read in any case, with or without spaces or dashes. */
export function bareCode(typed: string): string {
  return typed.replace(/[\s\-–—]/g, "").toUpperCase();
}

export function readInviteCode(typed: string): Reading<string> {
  const value = bareCode(typed);
  return value.length === INVITE_CODE_LENGTH
    ? { value }
    : { error: `An invite code has ${INVITE_CODE_LENGTH} letters and digits.` };
}

export function readEmail(typed: string): Reading<string> {
  const value = typed.trim().toLowerCase();
  return value.length <= 254 && /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value)
    ? { value }
    : { error: "Enter an email address, such as name@example.com." };
}
