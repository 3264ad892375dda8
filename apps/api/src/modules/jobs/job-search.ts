import { jobs } from "@concrete/database";
import { searchTerms } from "@concrete/domain";
import { and, like, or, type SQL } from "drizzle-orm";

/** The user's own % and _ are plain characters. */
function contains(spelling: string): SQL {
  return like(jobs.searchText, `%${spelling.replace(/[\\%_]/g, "\\$&")}%`);
}

/** The domain's `searchMatcher`, as a condition that the trigram index can serve. */
export function matchesSearch(typed: string): SQL | undefined {
  return and(...searchTerms(typed).map((spellings) => or(...spellings.map(contains))));
}
