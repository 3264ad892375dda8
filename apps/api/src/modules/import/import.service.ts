import { createHash, randomUUID } from "node:crypto";
import {
  centsToMoney,
  type ImportPreview,
  type ImportResult,
  moneyToCents,
  showImportProblem,
  showCount,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { bodyHash } from "../jobs/core/body-hash.js";
import { refuse } from "../../common/errors.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { takeJobNumbers } from "../jobs/core/new-drafts.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { showHiddenDrafts } from "./hidden-drafts.js";
import { ImportStepsService } from "./import-steps.service.js";
import type { ImportUpload } from "./import-upload.js";
import { insertDrafts } from "./insert-drafts.js";
import { findNewJobs, readComparable } from "./new-jobs.js";
import { type FileContents, type JobInFile, readJobs } from "./read-jobs.js";
import { readSheets } from "./read-sheets.js";

const JOBS_PREVIEWED = 5;

/** The message leads with what the whole file leaves unsettled, because leaving out rows will not mend that. */
function refuseProblems({ problems, badRows, questions, ambiguousDate }: FileContents): void {
  const isDateUnsettled = ambiguousDate !== null && questions[0] === "dateOrder";
  const first =
    problems.find(({ message }) => isDateUnsettled && message.includes(ambiguousDate)) ?? problems[0];
  if (!first) return;
  const count = questions.length > 0 ? "" : ` ${showCount(badRows, "row has", "rows have")} a problem.`;
  refuse(400, `Nothing was imported.${count} ${showImportProblem(first)}`, problems);
}

function toResult(
  { jobs, problems, badRows }: FileContents,
  fresh: JobInFile[],
  importId: string | null,
): ImportResult {
  const alreadyThere = jobs.length - fresh.length;
  return {
    importId,
    created: fresh.length,
    skipped: alreadyThere + badRows,
    alreadyThere,
    badRows,
    totalValue: centsToMoney(fresh.reduce((sum, { job }) => sum + moneyToCents(job.quotedPrice), 0)),
    problems,
  };
}

function toPreview(contents: FileContents, fresh: JobInFile[]): ImportPreview {
  const { questions, ambiguousDate, columns, sheets, ignoredRows } = contents;
  return {
    ...toResult(contents, fresh, null),
    ...{ questions, ambiguousDate, columns, sheets, ignoredRows },
    firstJobs: fresh.slice(0, JOBS_PREVIEWED).map(({ place, job }) => ({ ...place, ...job })),
    unpricedCount: fresh.filter(({ job }) => moneyToCents(job.quotedPrice) === 0).length,
  };
}

/** Makes drafts from a spreadsheet. The file is read and checked before anything is written. */
@Injectable()
export class ImportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly steps: ImportStepsService,
  ) {}

  async import(sent: WriteRequest, { fields, bytes }: ImportUpload): Promise<ImportResult> {
    const { company } = sent.caller;
    const contents = await readJobs(await readSheets(bytes), fields, company.timeZone);
    const isUnsettled = contents.questions.length > 0 && !fields.dryRun;
    if (!fields.skipBadRows || isUnsettled) refuseProblems(contents);
    if (fields.dryRun) {
      const stored = await readComparable(this.database.db, company.id, contents.jobs);
      return toPreview(contents, await findNewJobs(contents.jobs, stored));
    }

    const file = createHash("sha256").update(bytes).digest("base64url");
    const request = { ...sent, bodyHash: bodyHash({ ...fields, file }) };
    return this.steps.run(request, async (steps) => {
      const stored = await steps.unseen(async (context) => {
        // This locks the company's counter, so that two people who import one file take turns.
        await takeJobNumbers(context, 0);
        return readComparable(context.tx, company.id, contents.jobs);
      });
      const fresh = await findNewJobs(contents.jobs, stored);
      const importId = fresh.length > 0 ? randomUUID() : null;
      if (importId)
        await insertDrafts(
          steps,
          importId,
          fresh.map(({ job }) => job),
        );
      return steps.decisive(async ({ tx }) => {
        await showHiddenDrafts(tx, company.id);
        return toResult(contents, fresh, importId);
      });
    });
  }
}
