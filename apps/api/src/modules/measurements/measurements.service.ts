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
  constructor(private readonly transactions: JobTransactionService) {}

  create(request: WriteRequest, jobId: string, { savedAt, ...dto }: NewMeasurementDto): Promise<Measurement> {
    return this.transactions.addEvidence(
      request,
      jobId,
      { kind: "measurement", savedAt },
      async (context, job, late) => {
        const bulking = dto.bulking ?? impliedBulking(dto.shape, null);
        const fields = {
          wastePct: context.caller.defaultWastePct,
          ...dto,
          bulking,
          late,
          uncounted: isClosed(job.status),
        };
        requireValid(measurementProblems(fields));
        return toMeasurementRecord(await addItem(context, measurements, jobId, fields));
      },
    );
  }

  update(
    request: WriteRequest,
    jobId: string,
    id: string,
    { changes, updatedAt }: MeasurementPatchDto,
  ): Promise<Patched<Measurement>> {
    return this.transactions.withEditableJob(request, jobId, async (context, job) => {
      const measurement = await findItem(context.tx, measurements, jobId, id);
      const merged = { ...measurement, ...changes };
      merged.bulking = changes.bulking ?? impliedBulking(merged.shape, merged.bulking);
      requireValid(measurementProblems(merged));
      const saved = await saveChanges(context, measurements, measurement, merged);
      const edit = { before: measurement, after: saved, seenAt: updatedAt };
      return { ...toMeasurementRecord(saved), editedBy: await reportReplacedEdits(context, job, edit) };
    });
  }

  remove(request: WriteRequest, jobId: string, id: string, seen: DeleteQuery): Promise<void> {
    return this.transactions.withEditableJob(request, jobId, async (context) => {
      const measurement = await findItem(context.tx, measurements, jobId, id);
      await requireNoUnseenEdit(context, measurement, seen.updatedAt);
      await removeItem(context, measurements, measurement);
    });
  }
}
