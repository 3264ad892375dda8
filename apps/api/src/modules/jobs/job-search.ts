import { jobs, searchedTexts } from "@concrete/database";
import { clientKey } from "@concrete/domain";
import { like, or, type SQL, sql } from "drizzle-orm";

const { details, ref } = searchedTexts(jobs);

/** A LIKE pattern in which the user's own % and _ are plain characters. */
function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

/** Text too short for the trigram index is tried on every job, so the ref is left out unless it could match. */
export function matchesSearch(text: string): SQL | undefined {
  const pattern = sql`lower(${containing(text)})`;
  const couldBeRef = /^j?-?\d*$/i.test(text);
  return or(
    like(jobs.clientKey, containing(clientKey(text))),
    like(details, pattern),
    couldBeRef ? like(ref, pattern) : undefined,
  );
}
