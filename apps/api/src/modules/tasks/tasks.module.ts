import { Module } from "@nestjs/common";
import { JobWritesModule } from "../../common/job-writes.module.js";
import { TasksController } from "./tasks.controller.js";
import { TasksService } from "./tasks.service.js";

@Module({ imports: [JobWritesModule], controllers: [TasksController], providers: [TasksService] })
export class TasksModule {}
