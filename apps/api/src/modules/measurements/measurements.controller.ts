import { Controller } from "@nestjs/common";
import { ItemRoutes } from "../jobs/core/item-routes.js";
import { NewMeasurementDto, MeasurementPatchDto } from "./dto/measurement.dto.js";
import { MeasurementsService } from "./measurements.service.js";

@Controller("jobs/:jobId")
export class MeasurementsController extends ItemRoutes(
  "measurement",
  NewMeasurementDto,
  MeasurementPatchDto,
) {
  constructor(measurements: MeasurementsService) {
    super(measurements);
  }
}
