/** What a manager is asked before changing a member's access. */
import { type Job, jobPlace, type Member, showCount } from "@concrete/domain";

import type { Question } from "../../components/dialogs/confirm";

const MAX_JOBS_NAMED = 6;
const CODES_END = "Invite and reset codes that they made stop working.";

function jobsLeftBehind(memberId: string, unclosedJobs: Job[] | undefined): string | false {
  if (!unclosedJobs) return "Their jobs could not be loaded, so check Schedule afterwards.";
  const theirs = unclosedJobs.filter(({ assigneeIds }) => assigneeIds.includes(memberId));
  const unnamed = theirs.length - MAX_JOBS_NAMED;
  return (
    theirs.length > 0 &&
    [
      `They stay on ${showCount(theirs.length, "unfinished job")}, with their tasks, until you change the crew:`,
      ...theirs.slice(0, MAX_JOBS_NAMED).map((job) => `${job.ref} ${job.jobType}, ${jobPlace(job)}`),
      ...(unnamed > 0 ? [`and ${unnamed} more`] : []),
    ].join("\n")
  );
}

export function deactivateQuestion({ id, name, role }: Member, unclosedJobs: Job[] | undefined): Question {
  return {
    title: `Deactivate ${name}?`,
    message: [
      "They are signed out at once. You can reactivate them later.",
      role === "manager" && CODES_END,
      jobsLeftBehind(id, unclosedJobs),
    ]
      .filter(Boolean)
      .join("\n\n"),
    confirmLabel: "Deactivate",
    destructive: true,
  };
}

export function reactivateQuestion({ name, role }: Member): Question {
  return {
    title: `Reactivate ${name}?`,
    message: `They can sign in again with their old password, as ${role === "manager" ? "a manager" : "crew"}.`,
    confirmLabel: "Reactivate",
  };
}

export function promoteQuestion({ name }: Member): Question {
  return {
    title: `Make ${name} a manager?`,
    message: "They will see every job and price, and can change anyone's access, including yours.",
    confirmLabel: "Make manager",
  };
}

export function demoteQuestion({ name }: Member): Question {
  return {
    title: `Make ${name} crew?`,
    message: `Only a manager can undo this. ${CODES_END}`,
    confirmLabel: "Make crew",
  };
}

export function resetQuestion({ name }: Member): Question {
  return {
    title: `Issue a reset code for ${name}?`,
    message: "They are signed out on every device. Whoever has the code can choose their new password.",
    confirmLabel: "Issue code",
  };
}
