/** Turns a file's sheets into jobs and problems. It touches no database. */
import { nextTurn } from "@concrete/database";
import {
  type DateOrder,
  dayOf,
  endOfDay,
  hasTwoMeanings,
  IMPORT_FIELDS,
  type ImportChoices,
  type ImportColumn,
  type ImportedJob,
  type ImportField,
  type ImportPreview,
  type ImportProblem,
  type ImportQuestion,
  jobProblems,
  LIMITS,
  type Problem,
  readDate,
  type Reading,
  type RowPlace,
  settledDateOrder,
} from "@concrete/domain";
import { refuseField } from "../../common/errors.js";
import { mapInTurns } from "../../common/map-in-turns.js";
import { hasDecimalComma, readPrice, readRef, readText, readTimes } from "./cell-values.js";
import { holdsMoney } from "./headings.js";
import { splitRows } from "./job-rows.js";
import { refuseFile } from "./read-sheets.js";
import { type Sheet, textOf } from "./reader/sheet.js";
import { cellOf, findTable, type Table, type TableRow } from "./table.js";

export interface JobInFile {
  place: RowPlace;
  job: ImportedJob;
}

export interface FileContents extends Pick<
  ImportPreview,
  "problems" | "badRows" | "questions" | "ambiguousDate" | "columns" | "sheets" | "ignoredRows"
> {
  /** The rows without a problem. */
  jobs: JobInFile[];
}

/** What holds for every row of one file. */
interface FileRules {
  table: Table;
  columns: ImportColumn[];
  choices: ImportChoices;
  dateOrder: DateOrder | null;
  decimalCommas: boolean;
  zone: string;
}

const IGNORED_ROWS_SHOWN = 20;
const MISSING_COLUMNS = {
  address: "No column of addresses was found. Say which column holds them.",
  client:
    "No column of clients was found. Give one client for the whole file, or say which column holds them.",
  jobType:
    "No column of job types was found. Give one type for the whole file, or say which column holds them.",
} as const;
const OVERFLOW = {
  field: "file",
  message:
    "This row has more cells than there are headings. Put quotation marks around any value with a comma in it.",
};

function excerpt(text: string): string {
  return text.length > 60 ? `${[...text.slice(0, 120)].slice(0, 59).join("")}…` : text;
}

function describeColumns(
  { headings, fields }: Table,
  rows: TableRow[],
  choices: ImportChoices,
): ImportColumn[] {
  const chosen = new Map(Object.entries(choices.inNotes ?? {}));
  return headings.map((heading, at) => {
    const values = rows.map(({ cells }) => textOf(cells[at])).filter(Boolean);
    const field = IMPORT_FIELDS.find((name) => fields[name] === at) ?? null;
    const isMoney = holdsMoney(heading, values);
    const inNotes = field === null && (chosen.get(heading) ?? !isMoney);
    return { heading, example: excerpt(values[0] ?? ""), field, holdsMoney: isMoney, inNotes };
  });
}

/** A date such as 25/03/2027, in any column, settles the order for the whole file. */
function findDateOrder(
  table: Table,
  rows: TableRow[],
): { settled: DateOrder | null; ambiguous: string | null } {
  const texts = new Set(rows.flatMap(({ cells }) => cells.filter((cell) => typeof cell === "string")));
  const numeric = [...texts].filter((text) =>
    /^\D{0,11}\d\d?[-/.]\d\d?[-/.]\d{4}|^\D{0,11}\d\d?\/\d\d?\//.test(text),
  );
  const own = new Set(
    rows.flatMap((row) =>
      [cellOf(table, row, "startAt"), cellOf(table, row, "endAt")].map((cell) => textOf(cell)),
    ),
  );
  const settled = settledDateOrder(
    [...new Set([...own, ...numeric])].flatMap((text) => readDate(text).value ?? []),
  );
  const isAmbiguous = (text: string): boolean =>
    [readDate(text).value].some((date) => date && hasTwoMeanings(date));
  return { settled, ambiguous: settled ? null : ([...own].find(isAmbiguous) ?? null) };
}

function notesOf({ table, columns }: FileRules, row: TableRow): string {
  const others = columns.map(({ heading, inNotes }, at) => {
    const text = textOf(row.cells[at]);
    return inNotes && text && `${heading}: ${text}`;
  });
  return [textOf(cellOf(table, row, "notes")), ...others].filter(Boolean).join("\n");
}

function readJob(rules: FileRules, row: TableRow): { job: ImportedJob; problems: Problem[] } {
  const { table, choices, zone } = rules;
  const text = (field: ImportField): string => textOf(cellOf(table, row, field));
  const unread: Problem[] = [];
  const take = <T>(field: ImportField, { value, error }: Reading<T>, otherwise: T): T => {
    if (error === undefined) return value;
    unread.push({ field, message: `"${excerpt(text(field))}": ${error}` });
    return otherwise;
  };
  const times = readTimes(cellOf(table, row, "startAt"), cellOf(table, row, "endAt"), rules.dateOrder, zone);
  const job: ImportedJob = {
    jobType: take("jobType", readText(text("jobType") || (choices.jobType ?? "")), "?"),
    client: take("client", readText(text("client") || (choices.client ?? "")), "?"),
    clientRef: take("clientRef", readRef(text("clientRef")), ""),
    address: take("address", readText(text("address")), "?"),
    suburb: take("suburb", readText(text("suburb")), ""),
    quotedPrice: take(
      "quotedPrice",
      readPrice(cellOf(table, row, "quotedPrice"), rules.decimalCommas),
      "0.00",
    ),
    startAt: take("startAt", times.startAt, null),
    endAt: take("endAt", times.endAt, null),
    notes: notesOf(rules, row),
  };
  if (times.startAt.error !== undefined) job.endAt = null;
  const problems = row.overflows ? [OVERFLOW] : [...unread, ...jobProblems(job, zone)];
  if (job.startAt) job.endAt ??= endOfDay(dayOf(job.startAt, zone), zone);
  return { job, problems };
}

export async function readJobs(sheets: Sheet[], choices: ImportChoices, zone: string): Promise<FileContents> {
  const table = findTable(sheets, choices);
  await nextTurn();
  const { jobs: rows, others } = splitRows(table);
  const [firstRow] = rows;
  if (!firstRow)
    refuseField(
      400,
      "file",
      "That file has no jobs in it. It needs a row of headings, then a row for each job.",
    );
  if (rows.length > LIMITS.importRows) refuseFile("tooLarge");

  await nextTurn();
  const dates = findDateOrder(table, rows);
  await nextTurn();
  const rules: FileRules = {
    table,
    columns: describeColumns(table, rows, choices),
    choices,
    dateOrder: choices.dateOrder ?? dates.settled,
    decimalCommas: rows.some((row) => hasDecimalComma(cellOf(table, row, "quotedPrice"))),
    zone,
  };
  const missing = (["address", "client", "jobType"] as const).filter(
    (field) => table.fields[field] === undefined && (field === "address" || !choices[field]),
  );
  const isMissing = new Set<string>(missing);
  const problems: ImportProblem[] = missing.map((field) => ({
    ...firstRow.place,
    field,
    message: MISSING_COLUMNS[field],
  }));
  const headings = new Map<string, string | undefined>(
    IMPORT_FIELDS.map((field) => [field, table.headings[table.fields[field] ?? -1]]),
  );
  const jobs: JobInFile[] = [];
  for (const [row, read] of await mapInTurns(rows, (row) => [row, readJob(rules, row)] as const)) {
    if (read.problems.length === 0) jobs.push({ place: row.place, job: read.job });
    for (const { field, message } of read.problems) {
      if (isMissing.has(field) || problems.length >= LIMITS.importProblems) continue;
      problems.push({ ...row.place, field, column: headings.get(field), message });
    }
  }
  const questions: ImportQuestion[] =
    dates.ambiguous && !choices.dateOrder ? [...missing, "dateOrder"] : missing;
  return {
    jobs,
    problems,
    badRows: rows.length - jobs.length,
    questions,
    ambiguousDate: dates.ambiguous,
    columns: rules.columns.filter(({ example, field }) => example !== "" || field !== null),
    sheets: table.sheets,
    ignoredRows: [...table.above, ...others].slice(0, IGNORED_ROWS_SHOWN).map(({ place, cells }) => ({
      ...place,
      text: excerpt(
        cells
          .map((cell) => textOf(cell))
          .filter(Boolean)
          .join(" · "),
      ),
    })),
  };
}
