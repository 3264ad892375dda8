import { isAuthorOrManager, isClosed, type Task } from "@concrete/domain";
import { memo, type ReactElement } from "react";

import { TickRow } from "../../components";
import type { ShownSheet } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import { useTeam } from "../../hooks/useTeam";
import { useAppNavigation } from "../../navigation/routes";
import { saveChange } from "../../session/writes";
import { tapFeedback } from "../../platform/haptics";
import { attempt, confirmAndDelete } from "../jobs/feedback";
import { useShowWhen } from "../jobs/wording";
import { ItemRow, SheetSection } from "../jobs/sheet/SheetSection";

function tick({ id, jobId, updatedAt }: Task, done: boolean): Promise<boolean> {
  tapFeedback();
  return attempt(() => saveChange({ entity: "task", op: "update", jobId, id, changes: { done }, updatedAt }));
}

export const TasksSection = memo(function TasksSection({ job }: { job: ShownSheet }): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { nameOf } = useTeam();
  const showWhen = useShowWhen();
  const canEdit = !isClosed(job.status);
  const hasCrew = job.assigneeIds.length > 0;
  const open = (taskId?: string): void => navigation.navigate("TaskForm", { jobId: job.id, taskId });
  return (
    <SheetSection
      title="Tasks"
      empty={canEdit && !hasCrew ? "Give the job a crew, and you can delegate tasks to them." : "No tasks."}
      add={canEdit && hasCrew && { label: "Add task", onPress: () => open() }}
    >
      {job.tasks.map((task) => (
        <ItemRow
          key={task.id}
          name={task.title}
          mark={task}
          actions={
            canEdit && {
              onEdit: () => open(task.id),
              onDelete: isAuthorOrManager(user, task)
                ? () => confirmAndDelete("task", task, task.title)
                : undefined,
            }
          }
        >
          <TickRow
            label={task.title}
            detail={nameOf(task.assigneeId) + (task.dueAt ? ` · due ${showWhen(task.dueAt)}` : "")}
            checked={task.done}
            disabled={!canEdit}
            onChange={(done) => tick(task, done)}
          />
        </ItemRow>
      ))}
    </SheetSection>
  );
});
