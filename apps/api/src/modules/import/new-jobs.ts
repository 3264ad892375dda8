/** Which of a file's jobs the company does not have yet. */
import { jobs, type JobRow, type Queryable, reviews } from "@concrete/database";
import { listAt, moneyToCents, nameKey } from "@concrete/domain";
import { and, sql } from "drizzle-orm";
import memoize from "lodash/memoize.js";
import { mapInTurns } from "../../common/map-in-turns.js";
import { jobsOf } from "../jobs/core/company-jobs.js";
import { selectJobs } from "../jobs/core/select-jobs.js";
import type { JobInFile } from "./read-jobs.js";

const COMPARED = ["client", "clientRef", "jobType", "address", "priceCents"] as const;
const selectCompared = selectJobs(COMPARED);
/** A rework job has the ref and site of the job that it puts right, but no row of any file stands for it. */
const IS_NOT_REWORK = sql`not exists (select from ${reviews} where ${reviews.reworkJobId} = ${jobs.id})`;

type Compared = Pick<JobRow, (typeof COMPARED)[number]>;

interface Identity {
  /** Null when it has no client ref. */
  byRef: string | null;
  byDetails: string;
}

/** Each stored job accounts for one row. Where rows share a ref, those that also match in detail go first. */
const MATCHES: { stored: (job: Identity) => string | null; row: (job: Identity) => string | null }[] = [
  { stored: exactly, row: exactly },
  { stored: (job) => job.byRef, row: (job) => job.byRef },
  { stored: (job) => job.byDetails, row: (job) => (job.byRef ? null : job.byDetails) },
];

function exactly({ byRef, byDetails }: Identity): string | null {
  return byRef && `${byRef}\n${byDetails}`;
}

/** The company's jobs for the file's clients. */
export function readComparable(db: Queryable, companyId: string, inFile: JobInFile[]): Promise<Compared[]> {
  const clientKeys = [...new Set(inFile.map(({ job }) => job.client))].map(nameKey);
  return selectCompared(db, {
    where: and(
      jobsOf(companyId),
      sql`${jobs.clientKey} = any(${sql.param(clientKeys)}::text[])`,
      IS_NOT_REWORK,
    ),
  });
}

export async function findNewJobs(inFile: JobInFile[], stored: Compared[]): Promise<JobInFile[]> {
  if (stored.length === 0) return inFile;
  const key = memoize(nameKey);
  const identify = (job: Omit<Compared, "priceCents">, cents: number): Identity => ({
    byRef: job.clientRef ? `${key(job.client)}\n${key(job.clientRef)}` : null,
    byDetails: [key(job.client), key(job.jobType), key(job.address), cents].join("\n"),
  });
  const unmatched = new Set(await mapInTurns(stored, (job) => identify(job, job.priceCents)));
  let rows = await mapInTurns(inFile, (row) => ({
    row,
    identity: identify(row.job, moneyToCents(row.job.quotedPrice)),
  }));
  for (const match of MATCHES) {
    const candidates = new Map<string | null, Identity[]>();
    for (const job of unmatched) {
      const name = match.stored(job);
      if (name) listAt(candidates, name).push(job);
    }
    rows = rows.filter(({ identity }) => {
      const twin = candidates.get(match.row(identity))?.pop();
      return !twin || !unmatched.delete(twin);
    });
  }
  return rows.map(({ row }) => row);
}
