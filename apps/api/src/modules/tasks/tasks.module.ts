import { Module } from "@nestjs/common";
import { JobCoreModule } from "../jobs/core/job-core.module.js";
import { TasksController } from "./tasks.controller.js";
import { TasksService } from "./tasks.service.js";

@Module({ imports: [JobCoreModule], controllers: [TasksController], providers: [TasksService] })
export class TasksModule {}
