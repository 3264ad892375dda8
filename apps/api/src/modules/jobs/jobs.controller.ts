import type {
  Job,
  JobSheet,
  UnclosedJobsUpdate,
  Page,
  Patched,
  SignOff,
  Suggestions,
} from "@concrete/domain";
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { DraftDeleteQuery } from "./core/unseen-items.js";
import { IdParam } from "../../common/id-param.js";
import { CurrentWriteRequest, type WriteRequest } from "./core/write-request.js";
import { HeldBucketsQuery } from "./core/job-buckets.js";
import { JobListQuery, JobPatchDto, NewJobDto } from "./dto/job.dto.js";
import { SignOffDto } from "./dto/sign-off.dto.js";
import { StartDto } from "./dto/start.dto.js";
import { JobLookupService } from "./job-lookup.service.js";
import { JobStatusService } from "./job-status.service.js";
import { JobsService } from "./jobs.service.js";
import { SuggestionsService } from "./suggestions.service.js";

@Controller()
export class JobsController {
  constructor(
    private readonly jobs: JobsService,
    private readonly lookup: JobLookupService,
    private readonly status: JobStatusService,
    private readonly suggested: SuggestionsService,
  ) {}

  @Get("jobs")
  @Allow("member")
  list(@CurrentCaller() caller: Caller, @Query() query: JobListQuery): Promise<Page<Job>> {
    return this.lookup.list(caller, query);
  }

  @Get("jobs/open")
  @Allow("member")
  unclosed(@CurrentCaller() caller: Caller, @Query() query: HeldBucketsQuery): Promise<UnclosedJobsUpdate> {
    return this.lookup.unclosed(caller, query);
  }

  @Get("jobs/:id")
  @Allow("member")
  sheet(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<JobSheet> {
    return this.lookup.sheet(caller, id);
  }

  @Get("suggestions")
  @Allow("manager")
  suggestions(@CurrentCaller() caller: Caller): Promise<Suggestions> {
    return this.suggested.names(caller);
  }

  @Post("jobs")
  @Allow("manager")
  create(@CurrentWriteRequest() request: WriteRequest, @Body() dto: NewJobDto): Promise<Job> {
    return this.jobs.create(request, dto);
  }

  @Patch("jobs/:id")
  @Allow("manager")
  update(
    @CurrentWriteRequest() request: WriteRequest,
    @IdParam() id: string,
    @Body() dto: JobPatchDto,
  ): Promise<Patched<Job>> {
    return this.jobs.update(request, id, dto);
  }

  @Delete("jobs/:id")
  @Allow("manager")
  @HttpCode(204)
  remove(
    @CurrentWriteRequest() request: WriteRequest,
    @IdParam() id: string,
    @Query() seen: DraftDeleteQuery,
  ): Promise<void> {
    return this.jobs.remove(request, id, seen);
  }

  @Post("jobs/:id/schedule")
  @Allow("manager")
  @HttpCode(200)
  schedule(@CurrentWriteRequest() request: WriteRequest, @IdParam() id: string): Promise<Job> {
    return this.status.schedule(request, id);
  }

  @Post("jobs/:id/start")
  @Allow("member")
  @HttpCode(200)
  start(
    @CurrentWriteRequest() request: WriteRequest,
    @IdParam() id: string,
    @Body() dto: StartDto,
  ): Promise<Job> {
    return this.status.start(request, id, dto);
  }

  @Post("jobs/:id/cancel")
  @Allow("manager")
  @HttpCode(200)
  cancel(@CurrentWriteRequest() request: WriteRequest, @IdParam() id: string): Promise<Job> {
    return this.status.cancel(request, id);
  }

  @Post("jobs/:id/sign-off")
  @Allow("member")
  signOff(
    @CurrentWriteRequest() request: WriteRequest,
    @IdParam() id: string,
    @Body() dto: SignOffDto,
  ): Promise<SignOff> {
    return this.status.signOff(request, id, dto);
  }
}
