/** What the import routes take and return. */
import type { Instant, JobFields, Money, Problem } from "../records.js";
import type { DateOrder } from "../text/typed-date.js";

export const IMPORT_FIELDS = [
  "jobType",
  "client",
  "clientRef",
  "address",
  "suburb",
  "quotedPrice",
  "startAt",
  "endAt",
  "notes",
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export type ImportedJob = Pick<JobFields, ImportField> & { quotedPrice: Money };

/** The owner's choices and corrections. What is not given is worked out from the file. */
export interface ImportChoices {
  /** For rows without one. */
  client?: string;
  jobType?: string;
  dateOrder?: DateOrder;
  /** Each field's heading, or null for none. */
  columns?: Partial<Record<ImportField, string | null>>;
  /** By heading, whether a column that fills no field goes into the notes. */
  inNotes?: Record<string, boolean>;
  sheets?: string[];
  skipBadRows?: boolean;
}

export interface RowPlace {
  /** As the spreadsheet numbers it. */
  row: number;
  /** Given when the workbook has several. */
  sheet?: string;
}

export interface ImportProblem extends Problem, RowPlace {
  /** The heading of the cell at fault. */
  column?: string;
}

/** POST /jobs/import */
export interface ImportResult {
  /** For undoing it. Null when nothing was made. */
  importId: string | null;
  created: number;
  /** `alreadyThere` and `badRows` together. */
  skipped: number;
  alreadyThere: number;
  badRows: number;
  /** Of the jobs created. */
  totalValue: Money;
  /** The first `LIMITS.importProblems`. */
  problems: ImportProblem[];
}

export interface ImportColumn {
  heading: string;
  /** Its first value. */
  example: string;
  field: ImportField | null;
  holdsMoney: boolean;
  inNotes: boolean;
}

/** What must be settled for the whole file. Leaving out rows does not settle it. */
export type ImportQuestion = "address" | "client" | "jobType" | "dateOrder";

/** POST /jobs/import with dryRun */
export interface ImportPreview extends ImportResult {
  questions: ImportQuestion[];
  /** A date in the file that reads two ways, when nothing in the file says which. */
  ambiguousDate: string | null;
  columns: ImportColumn[];
  sheets: { name: string; used: boolean }[];
  firstJobs: (ImportedJob & RowPlace)[];
  unpricedCount: number;
  /** The first few titles, totals and other rows that are not jobs. */
  ignoredRows: (RowPlace & { text: string })[];
}

/** GET /jobs/imports */
export interface RecentImport {
  id: string;
  importedAt: Instant;
  /** The commonest among its drafts. */
  client: string;
  /** Those that nobody has touched. */
  draftCount: number;
}

/** POST /jobs/imports/:id/undo */
export interface UndoneImport {
  removed: number;
  /** Those that someone has worked on. */
  kept: number;
}

/** "Row 12", or "March, row 12". */
export function showRowPlace({ row, sheet }: RowPlace): string {
  return sheet ? `${sheet}, row ${row}` : `Row ${row}`;
}

export function showImportProblem(problem: ImportProblem): string {
  return `${showRowPlace(problem)}${problem.column ? `, ${problem.column}` : ""}: ${problem.message}`;
}
