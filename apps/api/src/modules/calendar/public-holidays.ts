/** Public holidays, from date-holidays. Its data is CC BY-SA, and is credited in the README. */
import {
  addDays,
  type ClosedDaysFields,
  closedOn,
  countryOfZone,
  type Day,
  DAY_MS,
  eachDay,
  type Holidays,
  type Region,
  type ZonedCalendar,
} from "@concrete/domain";
import type { HolidaysTypes } from "date-holidays";
import { refuseField } from "../../common/errors.js";
import type { RegionDto } from "./dto/calendar.dto.js";

const LANGUAGE = "en";
const DEFAULT_COUNTRY = "AU";

/** The library returns nothing for a country that has no states. */
function toRegions(names: Record<string, string> = {}): Region[] {
  return Object.entries(names)
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

function findRegion(regions: Region[], code: string | null): string | undefined {
  return regions.find((region) => region.code.toLowerCase() === code?.toLowerCase())?.code;
}

/** A holiday that takes only an evening or an afternoon closes no day. */
function toClosedDays({ type, date, start, end, name }: HolidaysTypes.Holiday): ClosedDaysFields[] {
  const dayCount = Math.round((end.getTime() - start.getTime()) / DAY_MS);
  const from = date.slice(0, 10);
  const isWhole = dayCount > 0 && date.slice(11, 16) === "00:00";
  return type === "public" && isWhole ? [{ from, to: addDays(from, dayCount - 1), name }] : [];
}

export async function findHolidays(asked: RegionDto, calendar: ZonedCalendar, today: Day): Promise<Holidays> {
  // Loaded on first use, because it holds every country's rules.
  const { default: HolidayRules } = await import("date-holidays");
  const rules = new HolidayRules();
  const countries = toRegions(rules.getCountries(LANGUAGE));
  const country = asked.country
    ? (findRegion(countries, asked.country) ??
      refuseField(400, "country", "Give a country's code, such as AU."))
    : (findRegion(countries, countryOfZone(calendar.timeZone)) ?? DEFAULT_COUNTRY);
  const states = toRegions(rules.getStates(country, LANGUAGE));
  const state = asked.state
    ? (findRegion(states, asked.state) ??
      refuseField(400, "state", "That is not the code of a state in that country."))
    : null;
  const local = new HolidayRules({ country, state: state ?? undefined });
  const thisYear = Number(today.slice(0, 4));
  const items = [thisYear, thisYear + 1]
    .flatMap((year) => local.getHolidays(year, LANGUAGE))
    .flatMap(toClosedDays)
    .filter(({ from, to }) => to >= today && eachDay(from, to).some((day) => !closedOn(day, calendar)));
  return { country, state, countries, states, items };
}
