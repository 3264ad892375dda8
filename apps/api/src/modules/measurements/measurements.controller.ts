import type { Measurement, Patched } from "@concrete/domain";
import { Body, Controller, Delete, HttpCode, Patch, Post, Query } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { DeleteQuery } from "../jobs/core/edit-conflicts.js";
import { IdParam } from "../../common/id-param.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { NewMeasurementDto, MeasurementPatchDto } from "./dto/measurement.dto.js";
import { MeasurementsService } from "./measurements.service.js";

@Controller("jobs/:jobId/measurements")
@Allow("member")
export class MeasurementsController {
  constructor(private readonly measurements: MeasurementsService) {}

  @Post()
  create(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @Body() dto: NewMeasurementDto,
  ): Promise<Measurement> {
    return this.measurements.create(writer, jobId, dto);
  }

  @Patch(":id")
  update(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Body() dto: MeasurementPatchDto,
  ): Promise<Patched<Measurement>> {
    return this.measurements.update(writer, jobId, id, dto);
  }

  @Delete(":id")
  @HttpCode(204)
  remove(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Query() seen: DeleteQuery,
  ): Promise<void> {
    return this.measurements.remove(writer, jobId, id, seen);
  }
}
