import { measurements } from "@concrete/database";
import {
  DEFAULT_BULKING,
  isClosed,
  type Measurement,
  measurementProblems,
  type Patched,
  type Shape,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { type DeleteQuery, reportReplacedEdits, requireNoUnseenEdit } from "../jobs/core/edit-conflicts.js";
import { requireValid } from "../../common/errors.js";
import { toMeasurementRecord } from "../jobs/core/mappers.js";
import { addItem, findItem, removeItem, saveChanges } from "../jobs/core/items.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { JobTransactionService } from "../jobs/core/job-transaction.service.js";
import type { MeasurementPatchDto, NewMeasurementDto } from "./dto/measurement.dto.js";

/** The bulking when none is sent. */
function impliedBulking(shape: Shape, current: number | null): number | null {
  return shape === "excavation" ? (current ?? DEFAULT_BULKING) : null;
}

@Injectable()
export class MeasurementsService {
  constructor(private readonly writes: JobTransactionService) {}

  create(writer: WriteRequest, jobId: string, { savedAt, ...dto }: NewMeasurementDto): Promise<Measurement> {
    return this.writes.addEvidence(
      writer,
      jobId,
      { what: "measurement", savedAt },
      async (write, job, late) => {
        const bulking = dto.bulking ?? impliedBulking(dto.shape, null);
        const fields = {
          wastePct: write.caller.defaultWastePct,
          ...dto,
          bulking,
          late,
          uncounted: isClosed(job.status),
        };
        requireValid(measurementProblems(fields));
        return toMeasurementRecord(await addItem(write, measurements, jobId, fields));
      },
    );
  }

  update(
    writer: WriteRequest,
    jobId: string,
    id: string,
    { changes, updatedAt }: MeasurementPatchDto,
  ): Promise<Patched<Measurement>> {
    return this.writes.toEditableJob(writer, jobId, async (write, job) => {
      const part = await findItem(write.tx, measurements, jobId, id);
      const merged = { ...part, ...changes };
      merged.bulking = changes.bulking ?? impliedBulking(merged.shape, merged.bulking);
      requireValid(measurementProblems(merged));
      const saved = await saveChanges(write, measurements, part, merged);
      const edit = { before: part, after: saved, seenAt: updatedAt };
      return { ...toMeasurementRecord(saved), editedBy: await reportReplacedEdits(write, job, edit) };
    });
  }

  remove(writer: WriteRequest, jobId: string, id: string, seen: DeleteQuery): Promise<void> {
    return this.writes.toEditableJob(writer, jobId, async (write) => {
      const part = await findItem(write.tx, measurements, jobId, id);
      await requireNoUnseenEdit(write, part, seen.updatedAt);
      await removeItem(write, measurements, part);
    });
  }
}
