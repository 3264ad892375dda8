import { jobProblems } from "@concrete/domain";
import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";

import { FieldFrame, Panel } from "../../../components";
import { isUnfinishedDate } from "../../../components/form/problems";
import { useSession } from "../../../hooks/useSession";
import { CrewTicks } from "../../schedule/crew/CrewTicks";
import { readTimes, type TypedJob } from "./job-values";

/** Once the job has times, each person is marked free, busy or away for them. */
export function CrewField({ control, jobId }: { control: Control<TypedJob>; jobId?: string }): ReactElement {
  const zone = useSession().company.timeZone;
  const { field, fieldState } = useController({ control, name: "assigneeIds" });
  const typed = useWatch({ control, name: ["startAt", "endAt"] });
  const { startAt, endAt } = typed.some(isUnfinishedDate)
    ? {}
    : readTimes({ startAt: typed[0], endAt: typed[1] }, zone);
  const hasTimes = startAt && endAt && jobProblems({ startAt, endAt }, zone).length === 0;
  return (
    <FieldFrame label="Crew" error={fieldState.error?.message}>
      <Panel>
        <CrewTicks
          chosen={field.value}
          when={hasTimes ? { jobId, startAt, endAt } : null}
          onChange={field.onChange}
        />
      </Panel>
    </FieldFrame>
  );
}
