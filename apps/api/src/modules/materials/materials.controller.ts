import type { MaterialOrder, Patched } from "@concrete/domain";
import { Body, Controller, Delete, HttpCode, Patch, Post, Query } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { DeleteQuery } from "../jobs/core/edit-conflicts.js";
import { IdParam } from "../../common/id-param.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { NewOrderDto, OrderPatchDto } from "./dto/order.dto.js";
import { MaterialsService } from "./materials.service.js";

@Controller("jobs/:jobId/materials")
@Allow("manager")
export class MaterialsController {
  constructor(private readonly materials: MaterialsService) {}

  @Post()
  create(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @Body() dto: NewOrderDto,
  ): Promise<MaterialOrder> {
    return this.materials.create(writer, jobId, dto);
  }

  @Patch(":id")
  update(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Body() dto: OrderPatchDto,
  ): Promise<Patched<MaterialOrder>> {
    return this.materials.update(writer, jobId, id, dto);
  }

  @Delete(":id")
  @HttpCode(204)
  remove(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Query() seen: DeleteQuery,
  ): Promise<void> {
    return this.materials.remove(writer, jobId, id, seen);
  }
}
