import {
  addDays,
  businessDaysAfter,
  type Day,
  type Instant,
  laterDay,
  type PlannedJob,
  showDay,
  showDayAndTime,
  showEnd,
  type WorkCalendar,
} from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChoiceChips, DayPickerSheet, PickerButton } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { jobTitle, shortDay } from "../wording";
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

/** The five business days after the day being replaced, none of them in the past. */
function likelyDays(current: Day, today: Day, calendar: WorkCalendar): Day[] {
  const from = laterDay(current, addDays(today, -1));
  return businessDaysAfter(from, 5, calendar);
}

export function NewDaySheet({ mode, job, onClose }: NewDaySheetProps): ReactElement {
  const { edge, verb, heading, done, confirm } = MODES[mode];
  const today = useToday();
  const { company } = useSession();
  const zone = company.timeZone;
  const likely = likelyDays(job[edge], today, company);
  const [day, setDay] = useState(likely[0] ?? today);
  const [picking, setPicking] = useState(false);
  const change = mode === "move" ? { jobId: job.id, moveTo: day } : { jobId: job.id, endOn: day };
  const plan = usePlan(
    day === job[edge] ? [] : [change],
    ({ jobs }) => `${job.ref} ${done} ${showDay(jobs[0]?.[edge] ?? day, today)}.`,
    onClose,
  );
  const after = plan.preview?.jobs[0];
  const shown = (time: Instant): string => showDayAndTime(time, zone, today);

  return (
    <PlanSheet
      icon="calendar-days"
      title={`${verb} ${jobTitle(job)}`}
      subtitle={job.place}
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
      <PickerButton
        icon="calendar"
        label={showDay(day, today)}
        aria-label={`${showDay(day, today)}. Choose another day`}
        onPress={() => setPicking(true)}
      />
      <View style={styles.times}>
        <Shift from={`Starts ${shown(job.startAt)}`} to={mode === "move" && after && shown(after.startAt)} />
        <Shift from={`Ends ${showEnd(job, zone, today)}`} to={after && showEnd(after, zone, today)} />
      </View>
      <DayPickerSheet
        visible={picking}
        title={heading}
        value={day}
        onPick={setDay}
        onClose={() => setPicking(false)}
      />
    </PlanSheet>
  );
}

const styles = StyleSheet.create({ times: { gap: 4 } });
