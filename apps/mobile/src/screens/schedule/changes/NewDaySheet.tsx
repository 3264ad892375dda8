import {
  addDays,
  businessDaysAfter,
  type Instant,
  laterDay,
  type PlannedJob,
  showDay,
  showDayAndTime,
  showEnd,
  workingDays,
} from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, ChoiceChips } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { useOpenings } from "../crew/useOpenings";
import { jobSite, jobTitle, shortDay } from "../wording";
import { DayButton } from "./DayButton";
import { Shift, Subheading } from "./plan-layout";
import { PlanSheet } from "./PlanSheet";
import { usePlan } from "./usePlan";

const MODES = {
  move: {
    edge: "firstDay",
    verb: "Move",
    heading: "New first day",
    done: "now starts",
    confirm: "Move and tell crew",
  },
  newEnd: {
    edge: "lastDay",
    verb: "New end for",
    heading: "New last day",
    done: "now ends",
    confirm: "Save and tell crew",
  },
} as const;

interface NewDaySheetProps {
  /** Move shifts the whole job. A new end keeps its start. */
  mode: keyof typeof MODES;
  job: PlannedJob;
  onClose: () => void;
}

export function NewDaySheet({ mode, job, onClose }: NewDaySheetProps): ReactElement {
  const { edge, verb, heading, done, confirm } = MODES[mode];
  const today = useToday();
  const { company } = useSession();
  const zone = company.timeZone;
  // The business days after the one being replaced, none of them in the past.
  const likely = businessDaysAfter(laterDay(job[edge], addDays(today, -1)), 4, company);
  const [day, setDay] = useState(likely[0] ?? today);
  const change = mode === "move" ? { jobId: job.id, moveTo: day } : { jobId: job.id, endOn: day };
  const plan = usePlan(day === job[edge] ? null : { changes: [change], pushLater: true }, {
    describe: ({ jobs }) => `${job.ref} ${done} ${showDay(jobs[0]?.[edge] ?? day, today)}.`,
    onSaved: onClose,
  });
  const opening = useOpenings({
    jobId: job.id,
    assigneeIds: mode === "move" ? job.assigneeIds : [],
    dayCount: workingDays(job, company).length,
  }).days?.find((first) => first !== job.firstDay);
  const after = plan.previewError ? undefined : plan.preview?.jobs.find(({ id }) => id === job.id);
  const shown = (time: Instant): string => showDayAndTime(time, zone, today);

  return (
    <PlanSheet
      icon="calendar-days"
      title={`${verb} ${jobTitle(job)}`}
      subtitle={jobSite(job)}
      plan={plan}
      confirmLabel={confirm}
      prompt="Choose a different day."
      onClose={onClose}
    >
      <Subheading>{heading}</Subheading>
      <ChoiceChips
        label={heading}
        choices={likely.map((value) => ({ value, label: value === today ? "Today" : shortDay(value) }))}
        chosen={day}
        onChoose={setDay}
      />
      <DayButton label={heading} day={day} onPick={setDay} />
      {opening && (
        <ActionButton
          variant="link"
          icon="users"
          label={`Its crew is free from ${showDay(opening, today)}`}
          onPress={() => setDay(opening)}
        />
      )}
      <View style={styles.times}>
        <Shift from={`Starts ${shown(job.startAt)}`} to={mode === "move" && after && shown(after.startAt)} />
        <Shift from={`Ends ${showEnd(job, zone, today)}`} to={after && showEnd(after, zone, today)} />
      </View>
    </PlanSheet>
  );
}

const styles = StyleSheet.create({ times: { gap: 4 } });
