/** Which of a file's jobs the company does not have yet. */
import { jobs, type JobRow, type Queryable, reviews } from "@concrete/database";
import { listAt, moneyToCents, nameKey } from "@concrete/domain";
import { and, eq, sql } from "drizzle-orm";
import memoize from "lodash/memoize.js";
import { selectJobs } from "../jobs/core/select-jobs.js";
import type { JobInFile } from "./read-jobs.js";

const COMPARED = ["client", "clientRef", "jobType", "address", "priceCents"] as const;
const selectCompared = selectJobs(COMPARED);
/** A rework job has the ref and site of the job that it puts right, but no row of any file stands for it. */
const IS_NOT_REWORK = sql`not exists (select from ${reviews} where ${reviews.reworkJobId} = ${jobs.id})`;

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

export async function findNewJobs(
  db: Queryable,
  companyId: string,
  inFile: JobInFile[],
): Promise<JobInFile[]> {
  const key = memoize(nameKey);
  const clientKeys = [...new Set(inFile.map(({ job }) => key(job.client)))];
  const stored = await selectCompared(db, {
    where: and(
      eq(jobs.companyId, companyId),
      sql`${jobs.clientKey} = any(${sql.param(clientKeys)}::text[])`,
      IS_NOT_REWORK,
    ),
  });
  if (stored.length === 0) return inFile;

  const identify = (
    job: Omit<Pick<JobRow, (typeof COMPARED)[number]>, "priceCents">,
    cents: number,
  ): Identity => ({
    byRef: job.clientRef ? `${key(job.client)}\n${key(job.clientRef)}` : null,
    byDetails: [key(job.client), key(job.jobType), key(job.address), cents].join("\n"),
  });
  const unmatched = new Set(stored.map((job) => identify(job, job.priceCents)));
  let rows = inFile.map((row) => ({ row, identity: identify(row.job, moneyToCents(row.job.quotedPrice)) }));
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
