import { WEEKDAY_NAMES, workWeekProblems } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";

import { FieldFrame, ListRow, resolverOf, TickRow } from "../../components";
import { useSession } from "../../hooks/useSession";
import { updateCompany } from "../../session/session";
import { FormSheet } from "./FormSheet";

const WEEKDAYS = WEEKDAY_NAMES.map((name, index) => ({ name, weekday: index + 1 }));

export function WorkWeekRow(): ReactElement {
  const { workWeek } = useSession().company;
  const [open, setOpen] = useState(false);
  const worked = WEEKDAYS.filter(({ weekday }) => workWeek.includes(weekday));
  return (
    <>
      <ListRow
        icon="calendar-days"
        title="Work week"
        detail={worked.map(({ name }) => name.slice(0, 3)).join(", ")}
        onPress={() => setOpen(true)}
      />
      {open && <WorkWeekSheet workWeek={workWeek} onClose={() => setOpen(false)} />}
    </>
  );
}

function WorkWeekSheet({ workWeek, onClose }: { workWeek: number[]; onClose: () => void }): ReactElement {
  const form = useForm<{ workWeek: number[] }>({
    defaultValues: { workWeek },
    resolver: resolverOf((values) => workWeekProblems(values.workWeek)),
  });
  const { field, fieldState } = useController({ control: form.control, name: "workWeek" });
  const tick = (weekday: number, isWorked: boolean): void =>
    field.onChange(
      isWorked ? [...field.value, weekday].sort() : field.value.filter((day) => day !== weekday),
    );
  return (
    <FormSheet
      title="Work week"
      subtitle="Jobs keep their start and end. The days that they work in between follow this, in past weeks too."
      form={form}
      onSave={updateCompany}
      onClose={onClose}
    >
      <FieldFrame error={fieldState.error?.message}>
        {WEEKDAYS.map(({ name, weekday }) => (
          <TickRow
            key={weekday}
            label={name}
            checked={field.value.includes(weekday)}
            onChange={(isWorked) => tick(weekday, isWorked)}
          />
        ))}
      </FieldFrame>
    </FormSheet>
  );
}
