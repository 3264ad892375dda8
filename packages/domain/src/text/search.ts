/** How typed text is compared: one rule for the server's search, the app's, and every list of names. */
import deburr from "lodash/deburr.js";

import { readJobRef } from "../jobs/job-ref.js";
import type { Job } from "../records.js";

const BEYOND_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /[`\u00b4\u02bb\u02bc\u2018-\u201b\u2032]/g;
const QUOTES = /[\u00ab\u00bb\u201c-\u201f\u2033]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Soft hyphens, zero-width spaces and direction marks, which come with pasted text. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060]/g;
const PUNCTUATION_AROUND = /^[-.:#(]+|[-.:)]+$/g;

/**
 * Equal for names that differ only in letter case, spacing, accents or the style of apostrophes, quotes and
 * dashes. Jobs store it, so raise `FIGURES_VERSION` when it changes.
 */
export function nameKey(name: string): string {
  const unaccented = BEYOND_ASCII.test(name) ? deburr(name.normalize("NFD")).normalize("NFC") : name;
  return unaccented
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .replace(DASHES, "-")
    .replace(INVISIBLE, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Each name once, in the first of its spellings. */
export function distinctNames(names: readonly string[]): string[] {
  const keys = names.map(nameKey);
  return names.filter((name, index) => keys.indexOf(nameKey(name)) === index);
}

/** What a search looks in. It has no apostrophes, so "obrien" finds O'Brien, and a space ends every word. */
export function searchText(text: string): string {
  return `${nameKey(text).replace(/['"]/g, "")} `;
}

export type SearchedFields = Pick<Job, "jobType" | "client" | "clientRef" | "address" | "suburb">;

export function jobSearchText(ref: string, job: SearchedFields): string {
  return searchText([ref, job.jobType, job.client, job.clientRef, job.address, job.suburb].join(" "));
}

/** For each word typed, its spellings. A text matches when it contains a spelling of every word. */
export function searchTerms(typed: string): string[][] {
  const words = searchText(typed)
    .split(/[ ,;]/)
    .map((word) => word.replace(PUNCTUATION_AROUND, ""));
  return [...new Set(words)].filter(Boolean).map((word) => {
    const ref = readJobRef(word);
    return ref ? [word, searchText(ref)] : [word];
  });
}

/** A test for the results of `searchText` and `jobSearchText`. */
export function searchMatcher(typed: string): (text: string) => boolean {
  const terms = searchTerms(typed);
  return (text) => terms.every((spellings) => spellings.some((spelling) => text.includes(spelling)));
}
