/**
 * All time zone arithmetic. moment-timezone carries its own zone data, so the results are the same
 * on the server and on phones, whose `Intl` varies by operating system.
 */
import moment from "moment-timezone";

import { DAY_MS, dayFromNumber, dayNumber } from "./days.js";
import type { Day, Instant } from "../records.js";

export type When = Instant | Date | number;

/** A day, and the milliseconds since its midnight as a wall clock shows them. */
export interface WallTime {
  day: Day;
  clockMs: number;
}

export const HOUR_MS = 3_600_000;

export function epochMs(when: When): number {
  return new Date(when).getTime();
}

export function toInstant(when: When): Instant {
  return new Date(when).toISOString();
}

/** The IANA name as it is properly spelt, or null if there is no such zone. */
export function findZone(name: string): string | null {
  const wanted = name.trim().toLowerCase().replaceAll(" ", "_");
  return zoneNames().find((known) => known.toLowerCase() === wanted) ?? null;
}

export function zoneNames(): string[] {
  return moment.tz.names();
}

/** Kept, because moment respells the name at every look-up. */
const rulesByZone = new Map<string, moment.MomentZone>();

function rulesOf(zone: string): moment.MomentZone {
  const rules = rulesByZone.get(zone) ?? moment.tz.zone(zone);
  if (!rules) throw new RangeError(`Unknown time zone: ${zone}`);
  rulesByZone.set(zone, rules);
  return rules;
}

/** The ISO code of a country that uses the zone. */
export function countryOfZone(zone: string): string | null {
  return rulesOf(zone).countries()[0] ?? null;
}

export function wallTime(when: When, zone: string): WallTime {
  const utc = epochMs(when);
  const local = utc - rulesOf(zone).utcOffset(utc) * 60_000;
  const number = Math.floor(local / DAY_MS);
  return { day: dayFromNumber(number), clockMs: local - number * DAY_MS };
}

export function dayOf(when: When, zone: string): Day {
  return wallTime(when, zone).day;
}

/** A clock time that the zone skips moves forward; one that it repeats means the first. */
export function instantAt(day: Day, clockMs: number, zone: string): Instant {
  const local = dayNumber(day) * DAY_MS + clockMs;
  return toInstant(local + rulesOf(zone).parse(local) * 60_000);
}

/** The midnight that ends this day. */
export function endOfDay(day: Day, zone: string): Instant {
  return instantAt(day, DAY_MS, zone);
}
