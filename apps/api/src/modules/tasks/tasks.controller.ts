import { Controller } from "@nestjs/common";
import { ItemRoutes } from "../jobs/core/item-routes.js";
import { NewTaskDto, TaskPatchDto } from "./dto/task.dto.js";
import { TasksService } from "./tasks.service.js";

@Controller("jobs/:jobId")
export class TasksController extends ItemRoutes("task", NewTaskDto, TaskPatchDto) {
  constructor(tasks: TasksService) {
    super(tasks);
  }
}
