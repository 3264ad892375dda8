import type { Task, Patched } from "@concrete/domain";
import { Body, Controller, Delete, HttpCode, Patch, Post, Query } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { DeleteQuery } from "../jobs/core/edit-conflicts.js";
import { IdParam } from "../../common/id-param.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { NewTaskDto, TaskPatchDto } from "./dto/task.dto.js";
import { TasksService } from "./tasks.service.js";

@Controller("jobs/:jobId/tasks")
@Allow("member")
export class TasksController {
  constructor(private readonly tasks: TasksService) {}

  @Post()
  create(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @Body() dto: NewTaskDto,
  ): Promise<Task> {
    return this.tasks.create(writer, jobId, dto);
  }

  @Patch(":id")
  update(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Body() dto: TaskPatchDto,
  ): Promise<Patched<Task>> {
    return this.tasks.update(writer, jobId, id, dto);
  }

  @Delete(":id")
  @HttpCode(204)
  remove(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Query() seen: DeleteQuery,
  ): Promise<void> {
    return this.tasks.remove(writer, jobId, id, seen);
  }
}
