import { type PhotoRow, photos } from "@concrete/database";
import {
  bitsToStages,
  companyStageBits,
  isAuthorOrManager,
  type Patched,
  type Photo,
  photoProblems,
  type PhotoRequestResult,
  photoTime,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import pLimit from "p-limit";
import { bodyHash } from "../jobs/core/body-hash.js";
import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { type DeleteQuery, reportReplacedEdits, requireNoUnseenEdit } from "../jobs/core/edit-conflicts.js";
import { Refusal, refuse, requireValid } from "../../common/errors.js";
import { companyJobsFor, findJob, findVisibleJob } from "../jobs/core/access.js";
import { alertPeople, jobTitle } from "../jobs/core/alerts.js";
import { toPhotoRecord } from "../jobs/core/mappers.js";
import { findSavedResponse } from "../jobs/core/idempotency.js";
import { addItem, findItem, removeItem, saveChanges } from "../jobs/core/items.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { JobTransactionService } from "../jobs/core/job-transaction.service.js";
import type { WriteContext } from "../jobs/core/write-context.js";
import { admitEvidence } from "../jobs/core/late-evidence.js";
import { readMemberName } from "../jobs/core/roster.js";
import { alertDefect } from "../jobs/core/site-alerts.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { NewPhotoDto, PhotoPatchDto, PhotoSize } from "./dto/photo.dto.js";
import { PhotoFiles } from "./photo-files.js";
import type { PhotoUpload } from "./photo-upload.js";
import { preparePicture } from "./picture.js";

function requireAuthor({ caller }: WriteContext, photo: PhotoRow, action: "change" | "delete"): void {
  if (!isAuthorOrManager(caller, photo)) {
    refuse(403, `Only the person who took this photo, or a manager, can ${action} it.`);
  }
}

@Injectable()
export class PhotosService {
  /** So the memory that photos take is that of one, however many arrive. */
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly database: DatabaseService,
    private readonly transactions: JobTransactionService,
    private readonly files: PhotoFiles,
    private readonly clock: Clock,
  ) {}

  /** The files are whole in the store before the row commits, and no transaction waits for them. */
  async create(sent: WriteRequest, jobId: string, { fields, file }: PhotoUpload): Promise<Photo> {
    const request = { ...sent, bodyHash: bodyHash({ ...fields, file: file.digest() }) };
    const { db } = this.database;
    // These checks only spare the image work. The write decides again, under its lock.
    const first = await findSavedResponse<Photo>(db, request);
    if (first) return first.value;
    const job = await findJob(db, companyJobsFor(request.caller), jobId);
    const now = this.clock.now();
    const savedAt = fields.savedAt ?? photoTime(fields.takenAt, now).toISOString();
    await admitEvidence(db, request.caller, job, { savedAt, now });
    requireValid(photoProblems(fields));

    const storagePath = await this.oneAtATime(async () =>
      this.files.save(request.caller.companyId, await preparePicture(await file.read())),
    );
    try {
      const photo = await this.record(request, jobId, { ...fields, savedAt }, storagePath);
      if (photo.storagePath !== storagePath) await this.files.discard(storagePath);
      return photo;
    } catch (error) {
      // After any other failure the row may have committed, so its files must stay.
      if (error instanceof Refusal) await this.files.discard(storagePath);
      throw error;
    }
  }

  async file(caller: Caller, jobId: string, id: string, size: PhotoSize = "full"): Promise<Buffer> {
    const { db } = this.database;
    await findVisibleJob(db, caller, jobId);
    const { storagePath } = await findItem(db, photos, jobId, id);
    return (
      (await this.files.read(storagePath, size)) ??
      refuse(404, "That photo's file is missing from the store.")
    );
  }

  update(
    request: WriteRequest,
    jobId: string,
    id: string,
    { changes, updatedAt }: PhotoPatchDto,
  ): Promise<Patched<Photo>> {
    return this.transactions.withEditableJob(request, jobId, async (context, job) => {
      const photo = await findItem(context.tx, photos, jobId, id);
      requireAuthor(context, photo, "change");
      requireValid(photoProblems(changes));
      const caption = changes.caption === "" ? null : changes.caption;
      const saved = await saveChanges(context, photos, photo, { ...changes, caption });
      if (photo.stage !== "defect") await alertDefect(context, job, saved);
      const edit = { before: photo, after: saved, seenAt: updatedAt };
      return { ...toPhotoRecord(saved), editedBy: await reportReplacedEdits(context, job, edit) };
    });
  }

  async remove(request: WriteRequest, jobId: string, id: string, seen: DeleteQuery): Promise<void> {
    const storagePath = await this.transactions.withEditableJob(request, jobId, async (context) => {
      const photo = await findItem(context.tx, photos, jobId, id);
      requireAuthor(context, photo, "delete");
      await requireNoUnseenEdit(context, photo, seen.updatedAt);
      await removeItem(context, photos, photo);
      return photo.storagePath;
    });
    await this.files.discard(storagePath);
  }

  /** An alert and not a task, because a task would hold up sign-off. */
  askForMissing(request: WriteRequest, jobId: string): Promise<PhotoRequestResult> {
    return this.transactions.withEditableJob(request, jobId, async (context, job) => {
      if (job.status === "draft") refuse(409, "Schedule this job first. Its crew cannot see a draft.");
      const { qaStages } = context.caller.company;
      const missingStages = bitsToStages(job.missingStageBits & companyStageBits(qaStages));
      if (missingStages.length === 0) refuse(409, "This job has every photo that is needed so far.");
      const author = await readMemberName(context.tx, context.caller);
      const text = `${author} asks for photos of ${jobTitle(job)}: ${missingStages.join(", ")}.`;
      return { id: jobId, missingStages, alertedUserIds: await alertPeople(context, job, "task", text) };
    });
  }

  private record(
    request: WriteRequest,
    jobId: string,
    { savedAt, ...fields }: NewPhotoDto,
    storagePath: string,
  ): Promise<Photo> {
    return this.transactions.addEvidence(
      request,
      jobId,
      { kind: fields.stage === "defect" ? "defect photo" : "photo", savedAt },
      async (context, job, late) => {
        const takenAt = photoTime(fields.takenAt, context.now);
        const caption = fields.caption || null;
        const photo = await addItem(context, photos, jobId, {
          ...fields,
          takenAt,
          caption,
          storagePath,
          late,
        });
        await alertDefect(context, job, photo, late);
        return toPhotoRecord(photo);
      },
    );
  }
}
