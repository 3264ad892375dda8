import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { FieldFrame, LoadState, Panel, TickRow } from "../../../components";
import { useTeam } from "../../../hooks/useTeam";
import type { TypedJob } from "./job-values";

/** A deactivated member is listed only if the job has them, so that they can be taken off it. */
export function CrewField({ control }: { control: Control<TypedJob> }): ReactElement {
  const { field, fieldState, formState } = useController({ control, name: "assigneeIds" });
  const team = useTeam();
  const offered = team.members.filter(
    ({ id, active }) => active || formState.defaultValues?.assigneeIds?.includes(id),
  );
  const tick = (id: string, checked: boolean): void =>
    field.onChange(checked ? [...field.value, id] : field.value.filter((other) => other !== id));
  return (
    <FieldFrame label="Crew" error={fieldState.error?.message}>
      <Panel>
        {!team.data && <LoadState what="the team" error={team.error} onRetry={team.refresh} />}
        {offered.map(({ id, name, active }) => (
          <TickRow
            key={id}
            label={name}
            detail={active ? undefined : "Deactivated"}
            checked={field.value.includes(id)}
            onChange={(checked) => tick(id, checked)}
          />
        ))}
      </Panel>
    </FieldFrame>
  );
}
