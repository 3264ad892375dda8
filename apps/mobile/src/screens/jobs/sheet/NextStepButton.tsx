import { type Job, nextCommand, schedulingProblems } from "@concrete/domain";
import type { ReactElement } from "react";

import { ActionButton, AppText, useDoubleTapGuard } from "../../../components";
import { useSession } from "../../../hooks/useSession";
import { useAppNavigation } from "../../../navigation/routes";
import { submitChange } from "../../../session/writes";
import { showSavedToast, attempt } from "../feedback";

/** The one action that takes the job forward. */
export function NextStepButton({ job }: { job: Job }): ReactElement | null {
  const navigation = useAppNavigation();
  const step = nextCommand(job.status, useSession().user.role);
  useDoubleTapGuard(step);
  const jobId = job.id;
  const run = (command: "schedule" | "start", words: string): Promise<boolean> =>
    attempt(async () =>
      showSavedToast(words, await submitChange({ entity: "job", op: "command", jobId, command })),
    );

  switch (step) {
    case null:
      return null;
    case "start":
      return <ActionButton icon="hammer" label="Start job" onPress={() => run(step, "Job started")} />;
    case "sign-off":
      return (
        <ActionButton
          icon="check"
          label="Sign off"
          onPress={() => navigation.navigate("SignOff", { jobId })}
        />
      );
    case "schedule": {
      const lacks = schedulingProblems(job).map(({ message }) => message);
      const schedule = (): unknown =>
        lacks.length > 0 ? navigation.navigate("JobEditor", { jobId }) : run(step, "Job scheduled");
      return (
        <>
          {lacks.length > 0 && <AppText variant="supporting">{lacks.join(" ")}</AppText>}
          <ActionButton icon="calendar" label="Schedule" onPress={schedule} />
        </>
      );
    }
  }
}
