import { type JobRow, jobs, photos, signOffs, tasks } from "@concrete/database";
import {
  commandRefusal,
  type Job,
  JOB_COMMANDS,
  type JobCommand,
  jobEventTime,
  placeProblems,
  schedulingProblems,
  type SignOff,
  signOffProblems,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { refuse, requireValid } from "../../common/errors.js";
import { alertPeople, jobTitle } from "./core/alerts.js";
import { alertNewCrew } from "./core/replan-alerts.js";
import { toJobRecord, toSignOffRecord } from "./core/mappers.js";
import { insertedRow, listItems, saveChanges } from "./core/items.js";
import { alertSignOff } from "./core/site-alerts.js";
import type { WriteRequest } from "./core/write-request.js";
import { JobTransactionService } from "./core/job-transaction.service.js";
import type { WriteContext } from "./core/write-context.js";
import type { SignOffDto } from "./dto/sign-off.dto.js";
import type { StartDto } from "./dto/start.dto.js";

function moveStatus(
  context: WriteContext,
  job: JobRow,
  command: JobCommand,
  stamp: Partial<JobRow> = {},
): Promise<JobRow> {
  const refusal = commandRefusal(command, job.status);
  if (refusal) refuse(409, refusal);
  const cancelledAsDraft = command === "cancel" && job.status === "draft";
  return saveChanges(context, jobs, job, { status: JOB_COMMANDS[command].to, cancelledAsDraft, ...stamp });
}

/** The commands that move a job from one status to the next. */
@Injectable()
export class JobStatusService {
  constructor(private readonly transactions: JobTransactionService) {}

  schedule(request: WriteRequest, id: string): Promise<Job> {
    return this.command(request, id, "schedule", async (context, job) => {
      const scheduled = await moveStatus(context, job, "schedule");
      requireValid(schedulingProblems(scheduled), 409);
      await alertNewCrew(context, scheduled, scheduled.assigneeIds);
      return scheduled;
    });
  }

  start(request: WriteRequest, id: string, { startedAt }: StartDto): Promise<Job> {
    return this.command(request, id, "start", (context, job) =>
      moveStatus(context, job, "start", {
        startedBy: context.caller.id,
        startedAt: jobEventTime(startedAt, job, context.now),
      }),
    );
  }

  cancel(request: WriteRequest, id: string): Promise<Job> {
    return this.command(request, id, "cancel", async (context, job) => {
      const cancelled = await moveStatus(context, job, "cancel");
      await alertPeople(context, cancelled, "assignment", `${jobTitle(job)} is cancelled.`);
      return cancelled;
    });
  }

  signOff(
    request: WriteRequest,
    jobId: string,
    { checklist = {}, signedAt, ...sent }: SignOffDto,
  ): Promise<SignOff> {
    return this.transactions.withJob(request, jobId, async (context, job) => {
      const { tx, caller, now } = context;
      await moveStatus(context, job, "sign-off");
      requireValid(placeProblems(sent));
      const items = { tasks: await listItems(tx, tasks, jobId), photos: await listItems(tx, photos, jobId) };
      requireValid(signOffProblems(items), 409);
      const stamp = { signedBy: caller.id, signedAt: jobEventTime(signedAt, job, now), receivedAt: now };
      const rows = await tx
        .insert(signOffs)
        .values({ ...sent, ...stamp, jobId, checklist })
        .onConflictDoNothing()
        .returning();
      const signOff = insertedRow(rows);
      await alertSignOff(context, job, signOff);
      return toSignOffRecord(signOff);
    });
  }

  /** Succeeds and changes nothing when the job already has the command's status: two workers may both tap Start. */
  private command(
    request: WriteRequest,
    id: string,
    command: JobCommand,
    move: (context: WriteContext, job: JobRow) => Promise<JobRow>,
  ): Promise<Job> {
    return this.transactions.withJob(request, id, async (context, job) => {
      const isDone = job.status === JOB_COMMANDS[command].to;
      return toJobRecord(isDone ? job : await move(context, job), context.caller.role);
    });
  }
}
