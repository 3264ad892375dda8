import { closedDaysProblems, type Day, LIMITS, showCount, showDayRange } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { FieldFrame, TextBox } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { DayRangeButtons } from "./DayButton";
import { PlanSheet } from "./PlanSheet";
import { usePlan } from "./usePlan";

const USUAL_NAME = "Day off";

export function CloseDaysSheet({ day, onClose }: { day: Day; onClose: () => void }): ReactElement {
  const today = useToday();
  const [range, setRange] = useState({ from: day, to: day });
  const [name, setName] = useState("");
  const closure = { ...range, name: USUAL_NAME };
  const [problem] = closedDaysProblems(closure);
  const plan = usePlan(problem ? null : { close: [closure], pushLater: true }, {
    savedWith: { close: [{ ...range, name: name.trim() || USUAL_NAME }] },
    describe: () => `Closed on ${showDayRange(range.from, range.to, today)}.`,
    onSaved: onClose,
  });
  const count = plan.preview?.jobs.length;
  return (
    <PlanSheet
      icon="lock"
      title={range.from === range.to ? "Close this day" : "Close these days"}
      subtitle="Ticked jobs make up the time afterwards."
      plan={plan}
      confirmLabel={count ? `Close and move ${showCount(count, "job")}` : "Save as closed"}
      prompt="Choose the days to close."
      onClose={onClose}
    >
      <FieldFrame label="Name">
        <TextBox
          aria-label="Name"
          placeholder={USUAL_NAME}
          maxLength={LIMITS.textLength}
          editable={!plan.locked}
          value={name}
          onChangeText={setName}
        />
      </FieldFrame>
      <DayRangeButtons range={range} error={problem?.message} onChange={setRange} />
    </PlanSheet>
  );
}
