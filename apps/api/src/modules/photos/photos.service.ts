import { photos } from "@concrete/database";
import {
  bitsToStages,
  companyStageBits,
  type Instant,
  type Patched,
  type Photo,
  photoProblems,
  type PhotoRequestResult,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { Refusal, refuse, requireValid } from "../../common/errors.js";
import { companyJobsFor, findJob, findVisibleJob } from "../../common/job-access.js";
import { alertPeople, jobTitle } from "../../common/job-alerts.js";
import { toPhotoRecord } from "../../common/job-records.js";
import { findFirstAnswer } from "../../common/job-repeats.js";
import { addItem, findItem, overwrittenEditor, removeItem, saveChanges } from "../../common/job-rows.js";
import { deviceTime } from "../../common/job-times.js";
import type { Writer } from "../../common/job-writer.js";
import { JobWrites } from "../../common/job-writes.js";
import { admitEvidence } from "../../common/late-evidence.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { NewPhotoDto, PhotoPatchDto, PhotoSize } from "./dto/photo.dto.js";
import { PhotoFiles } from "./photo-files.js";
import type { PhotoUpload } from "./photo-upload.js";
import { preparePicture } from "./picture.js";

function savedTime({ savedAt, takenAt }: NewPhotoDto): Instant {
  return savedAt ?? takenAt;
}

@Injectable()
export class PhotosService {
  constructor(
    private readonly database: DatabaseService,
    private readonly writes: JobWrites,
    private readonly files: PhotoFiles,
    private readonly clock: Clock,
  ) {}

  /** The files are whole in the store before the row commits, and no transaction waits for them. */
  async create(writer: Writer, jobId: string, { fields, bytes }: PhotoUpload): Promise<Photo> {
    const { db } = this.database;
    // These two only spare the image work. The write decides again, under its lock.
    const first = await findFirstAnswer<Photo>(db, writer);
    if (first) return first.value;
    const job = await findJob(db, companyJobsFor(writer.caller), jobId);
    await admitEvidence(db, writer.caller, job, { savedAt: savedTime(fields), now: this.clock.now() });
    requireValid(photoProblems(fields));

    const storagePath = await this.files.keep(writer.caller.companyId, await preparePicture(bytes));
    try {
      const photo = await this.record(writer, jobId, fields, storagePath);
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
    writer: Writer,
    jobId: string,
    id: string,
    { changes, updatedAt }: PhotoPatchDto,
  ): Promise<Patched<Photo>> {
    return this.writes.toEditableJob(writer, jobId, async (write) => {
      const photo = await findItem(write.tx, photos, jobId, id);
      requireValid(photoProblems(changes));
      const caption = changes.caption === "" ? null : changes.caption;
      const saved = await saveChanges(write, photos, photo, { ...changes, caption });
      return { ...toPhotoRecord(saved), editedBy: await overwrittenEditor(write, photo, changes, updatedAt) };
    });
  }

  async remove(writer: Writer, jobId: string, id: string): Promise<void> {
    const storagePath = await this.writes.toEditableJob(writer, jobId, async (write) => {
      const photo = await findItem(write.tx, photos, jobId, id);
      if (photo.createdBy !== write.caller.id && write.caller.role !== "manager") {
        refuse(403, "Only the person who took this photo, or a manager, can delete it.");
      }
      await removeItem(write, photos, photo);
      return photo.storagePath;
    });
    await this.files.discard(storagePath);
  }

  /** An alert and not a task, because a task would hold up sign-off. */
  askForMissing(writer: Writer, jobId: string): Promise<PhotoRequestResult> {
    return this.writes.toEditableJob(writer, jobId, async (write, job) => {
      if (job.status === "draft") refuse(409, "Schedule this job first. Its crew cannot see a draft.");
      const { qaStages } = write.caller.company;
      const missingStages = bitsToStages(job.missingStageBits & companyStageBits(qaStages));
      if (missingStages.length === 0) refuse(409, "This job already has a photo of every required stage.");
      const text = `${write.caller.name} asks for photos of ${jobTitle(job)}: ${missingStages.join(", ")}.`;
      return { id: jobId, missingStages, alertedUserIds: await alertPeople(write, job, "task", text) };
    });
  }

  private record(writer: Writer, jobId: string, fields: NewPhotoDto, storagePath: string): Promise<Photo> {
    const evidence = { what: "photo", savedAt: savedTime(fields) } as const;
    return this.writes.addEvidence(writer, jobId, evidence, async (write, _, late) => {
      const takenAt = deviceTime(fields.takenAt, write.now);
      const caption = fields.caption || null;
      return toPhotoRecord(
        await addItem(write, photos, jobId, { ...fields, takenAt, caption, storagePath, late }),
      );
    });
  }
}
