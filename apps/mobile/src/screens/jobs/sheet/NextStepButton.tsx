import { type Job, nextCommand, schedulingProblems } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { ActionButton, AppText, useDoubleTapGuard } from "../../../components";
import { useSession } from "../../../hooks/useSession";
import { useAppNavigation } from "../../../navigation/routes";
import { submitChange } from "../../../session/writes";
import { useSchedulingCheck } from "../../schedule/changes/useSchedulingCheck";
import { showSavedToast, attempt } from "../feedback";

/** The one action that takes the job forward. */
export function NextStepButton({ job }: { job: Job }): ReactElement | null {
  const navigation = useAppNavigation();
  const step = nextCommand(job.status, useSession().user.role);
  useDoubleTapGuard(step);
  const checkScheduling = useSchedulingCheck();
  const [checking, setChecking] = useState(false);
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
      const schedule = async (): Promise<void> => {
        if (lacks.length > 0) return navigation.navigate("JobEditor", { jobId });
        setChecking(true);
        const agreed = await checkScheduling(jobId);
        setChecking(false);
        if (agreed) await run(step, "Job scheduled");
      };
      return (
        <>
          {lacks.length > 0 && <AppText variant="supporting">{lacks.join(" ")}</AppText>}
          <ActionButton icon="calendar" label="Schedule" busy={checking} onPress={schedule} />
        </>
      );
    }
  }
}
