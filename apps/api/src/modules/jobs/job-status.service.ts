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
import { alertNewCrew } from "./core/job-news.js";
import { toJobRecord, toSignOffRecord } from "./core/mappers.js";
import { insertedRow, listItems, saveChanges } from "./core/items.js";
import type { WriteRequest } from "./core/write-request.js";
import { type WriteContext, JobTransactionService } from "./core/job-transaction.service.js";
import type { SignOffDto } from "./dto/sign-off.dto.js";

function moveStatus(write: WriteContext, job: JobRow, command: JobCommand): Promise<JobRow> {
  const refusal = commandRefusal(command, job.status);
  if (refusal) refuse(409, refusal);
  const cancelledAsDraft = command === "cancel" && job.status === "draft";
  return saveChanges(write, jobs, job, { status: JOB_COMMANDS[command].to, cancelledAsDraft });
}

/** The commands that move a job from one status to the next. */
@Injectable()
export class JobStatusService {
  constructor(private readonly writes: JobTransactionService) {}

  schedule(writer: WriteRequest, id: string): Promise<Job> {
    return this.command(writer, id, "schedule", async (write, job) => {
      const scheduled = await moveStatus(write, job, "schedule");
      requireValid(schedulingProblems(scheduled), 409);
      await alertNewCrew(write, scheduled, scheduled.assigneeIds);
      return scheduled;
    });
  }

  start(writer: WriteRequest, id: string): Promise<Job> {
    return this.command(writer, id, "start", (write, job) => moveStatus(write, job, "start"));
  }

  cancel(writer: WriteRequest, id: string): Promise<Job> {
    return this.command(writer, id, "cancel", async (write, job) => {
      const cancelled = await moveStatus(write, job, "cancel");
      await alertPeople(write, cancelled, "assignment", `${jobTitle(job)} is cancelled.`);
      return cancelled;
    });
  }

  signOff(
    writer: WriteRequest,
    jobId: string,
    { checklist = {}, signedAt, ...sent }: SignOffDto,
  ): Promise<SignOff> {
    return this.writes.toJob(writer, jobId, async (write, job) => {
      const { tx, caller, now } = write;
      await moveStatus(write, job, "sign-off");
      requireValid(placeProblems(sent));
      const held = { tasks: await listItems(tx, tasks, jobId), photos: await listItems(tx, photos, jobId) };
      requireValid(signOffProblems(held), 409);
      const stamp = { signedBy: caller.id, signedAt: jobEventTime(signedAt, job, now), receivedAt: now };
      const rows = await tx
        .insert(signOffs)
        .values({ ...sent, ...stamp, jobId, checklist })
        .onConflictDoNothing()
        .returning();
      return toSignOffRecord(insertedRow(rows));
    });
  }

  /** Succeeds and changes nothing when the job already has the command's status: two workers may both tap Start. */
  private command(
    writer: WriteRequest,
    id: string,
    command: JobCommand,
    move: (write: WriteContext, job: JobRow) => Promise<JobRow>,
  ): Promise<Job> {
    return this.writes.toJob(writer, id, async (write, job) => {
      const isDone = job.status === JOB_COMMANDS[command].to;
      return toJobRecord(isDone ? job : await move(write, job), write.caller.role);
    });
  }
}
