import { Readable } from "node:stream";

import { jobs, type PhotoRow, photos } from "@concrete/database";
import { dayOf, jobRef, LIMITS, showCount, showDay, showDayRange } from "@concrete/domain";
import { Injectable, type StreamableFile } from "@nestjs/common";
import { and, eq, inArray } from "drizzle-orm";
import pLimit from "p-limit";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuse, refuseField } from "../../common/errors.js";
import { fileDownload } from "../../common/file-download.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { refuseUnseenJob, visibleTo } from "../jobs/core/access.js";
import { readRoster } from "../jobs/core/roster.js";
import { PhotoFiles } from "../photos/photo-files.js";
import { matchingJobs, readRange } from "../reports/report-filter.js";
import type { PackQuery, RecordQuery } from "./dto/record.dto.js";
import {
  type JobRecord,
  readJobRecord,
  readRecordedJobs,
  type RecordedJob,
  type RecordOptions,
} from "./job-record.js";
import { addJobPages } from "./pdf/job-pages.js";
import { text } from "./pdf/layout.js";
import { addPackTable, type Pack } from "./pdf/pack-table.js";
import type { PrintedPhoto } from "./pdf/photo-grid.js";
import { RecordDocument } from "./pdf/record-document.js";
import { pictureAllowance, printPicture } from "./print-picture.js";

/** Half of Node's thread pool, which files, compression and password hashing need too. */
const PICTURES_AT_ONCE = 2;

interface PdfRequest {
  fileName: string;
  title: string;
  jobs: RecordedJob[];
  /** Given for a pack, which opens with its table. */
  pack?: Pack;
  prices: boolean;
  allowance: number;
  signal: AbortSignal;
}

@Injectable()
export class RecordsService {
  /** Together they would be no quicker, and each would hold its pages in memory for longer. */
  private readonly onePackAtATime = pLimit(1);
  private readonly limitPictures = pLimit(PICTURES_AT_ONCE);

  constructor(
    private readonly database: DatabaseService,
    private readonly files: PhotoFiles,
    private readonly clock: Clock,
  ) {}

  async jobRecord(
    caller: Caller,
    id: string,
    { prices = false }: RecordQuery,
    signal: AbortSignal,
  ): Promise<StreamableFile> {
    const found = await readRecordedJobs(this.database.db, {
      where: and(visibleTo(caller), eq(jobs.id, id)),
    });
    const ref = jobRef((found[0] ?? refuseUnseenJob()).number);
    const allowance = await this.allowanceFor(found, "Share its photos from the job instead.");
    const names = { fileName: `record-${ref}.pdf`, title: `Job record ${ref}` };
    return this.write(caller, { ...names, jobs: found, prices, allowance, signal });
  }

  async clientPack(caller: Caller, query: PackQuery, signal: AbortSignal): Promise<StreamableFile> {
    const { client, prices = false } = query;
    if (!client) refuseField(400, "client", "Choose a client. A pack holds one client's jobs only.");
    const range = readRange(query, this.clock.today(caller.company));
    const days = showDayRange(range.from, range.to);
    const found = await readRecordedJobs(this.database.db, {
      where: matchingJobs(caller.company, { ...range, client, status: "completed" }),
      orderBy: [jobs.reportDay, jobs.number],
      limit: LIMITS.packJobs + 1,
    });
    const latest =
      found.at(-1) ??
      refuse(400, `No job for ${client} was signed off in ${days}. Choose another range or client.`);
    const advice = "Choose a shorter range, and send the pack in parts.";
    if (found.length > LIMITS.packJobs)
      refuse(400, `A PDF holds up to ${LIMITS.packJobs} jobs, and ${client} has more in ${days}. ${advice}`);
    const request = {
      fileName: `records-${range.from}-to-${range.to}.pdf`,
      title: `Job records, ${latest.client}, ${days}`,
      jobs: found,
      pack: { client: latest.client, range, jobs: found },
      allowance: await this.allowanceFor(found, advice),
    };
    return this.onePackAtATime(() => this.write(caller, { ...request, prices, signal }));
  }

  private async allowanceFor(found: RecordedJob[], advice: string): Promise<number> {
    const ids = found.map(({ id }) => id);
    const count = await this.database.db.$count(photos, inArray(photos.jobId, ids));
    if (count <= LIMITS.packPhotos) return pictureAllowance(count);
    const most = showCount(LIMITS.packPhotos, "photo");
    return refuse(
      400,
      `A PDF holds up to ${most}, and this one would have ${showCount(count, "photo")}. ${advice}`,
    );
  }

  private async write({ company }: Caller, request: PdfRequest): Promise<StreamableFile> {
    const { timeZone } = company;
    const madeAt = this.clock.now();
    const names = new Map((await readRoster(this.database.db, company.id)).map(({ id, name }) => [id, name]));
    const options = { prices: request.prices, timeZone, nameOf: (id: string) => names.get(id) ?? "" };
    const document = await RecordDocument.open({
      companyName: company.name,
      title: request.title,
      footnote: `Prepared ${showDay(dayOf(madeAt, timeZone))}. Times are in ${timeZone.replaceAll("_", " ")} time.`,
      madeAt,
    });
    return fileDownload(request.fileName, "application/pdf", this.fill(document, request, options));
  }

  /** Gives up the file's bytes after each job, so that a pack is never held whole. */
  private async *fill(
    document: RecordDocument,
    request: PdfRequest,
    options: RecordOptions,
  ): AsyncGenerator<string | Buffer> {
    const pageCells = request.pack ? await addPackTable(document, request.pack, options) : [];
    // The next job's pictures are reduced while this one's pages are written.
    const prepared: AsyncIterable<[JobRecord, PrintedPhoto[]]> = Readable.from(request.jobs).map(
      (job: RecordedJob) => this.prepare(job, request),
      { concurrency: 2 },
    );
    for await (const [record, printed] of prepared) {
      const firstPage = String(document.pageNumber + 1);
      await addJobPages(document, record, printed, options);
      const cell = pageCells.shift();
      if (cell) document.amend(cell.pageNumber, () => document.draw([text(firstPage)], cell));
      yield document.pdf.read() ?? "";
    }
    await document.finish();
    yield* document.pdf;
  }

  private async prepare(job: RecordedJob, request: PdfRequest): Promise<[JobRecord, PrintedPhoto[]]> {
    request.signal.throwIfAborted();
    const record = await readJobRecord(this.database.db, job);
    return [record, await Promise.all(record.photos.map((photo) => this.print(photo, request)))];
  }

  /** A store that is down fails the request. Only a file that is gone or unreadable is called missing. */
  private print(photo: PhotoRow, { allowance, signal }: PdfRequest): Promise<PrintedPhoto> {
    return this.limitPictures(async () => {
      signal.throwIfAborted();
      const stored = await this.files.read(photo.storagePath, "full");
      return { photo, picture: stored && (await printPicture(stored, allowance).catch(() => null)) };
    });
  }
}
