import {
  addDays,
  closedOn,
  type Day,
  eachDay,
  earlierDay,
  isBusinessDay,
  laterDay,
  mondayOf,
  type PlannedJob,
  showCount,
  showDay,
  showDays,
  workingDays,
} from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, IconAction, TickRow } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { jobSite, jobTitle, weekDates } from "../wording";
import { planStyles } from "./plan-layout";
import { PlanSheet } from "./PlanSheet";
import { usePlan } from "./usePlan";

/** Ticks for the days that a job works, a week at a time. */
export function DaysSheet({ job, onClose }: { job: PlannedJob; onClose: () => void }): ReactElement {
  const today = useToday();
  const { company } = useSession();
  const [planned] = useState(() => workingDays(job, company));
  const [days, setDays] = useState(planned);
  const [weekStart, setWeekStart] = useState(
    mondayOf(earlierDay(laterDay(today, job.firstDay), job.lastDay)),
  );
  const isChange = days.length > 0 && days.join() !== planned.join();
  const plan = usePlan(isChange ? { changes: [{ jobId: job.id, days }], pushLater: true } : null, {
    describe: () => `${job.ref} now works ${showDays(days, today)}.`,
    onSaved: onClose,
  });
  const tick = (day: Day, works: boolean): void =>
    setDays(works ? [...days, day].sort() : days.filter((other) => other !== day));
  const labelOf = (day: Day): string => {
    const why = closedOn(day, company)?.name ?? (isBusinessDay(day, company) ? null : "not a work day");
    return why ? `${showDay(day, today)} (${why})` : showDay(day, today);
  };

  return (
    <PlanSheet
      icon="list-checks"
      title={`Days of ${jobTitle(job)}`}
      subtitle={jobSite(job)}
      plan={plan}
      confirmLabel="Save and tell crew"
      prompt={days.length === 0 ? "A job needs at least one day." : "Tick or untick a day."}
      onClose={onClose}
    >
      <View>
        <View style={styles.pager}>
          <IconAction
            outlined
            icon="chevron-left"
            label="Earlier days"
            onPress={() => setWeekStart(addDays(weekStart, -7))}
          />
          <AppText variant="section" aria-live="polite">
            {weekDates(weekStart)}
          </AppText>
          <IconAction
            outlined
            icon="chevron-right"
            label="Later days"
            onPress={() => setWeekStart(addDays(weekStart, 7))}
          />
        </View>
        {eachDay(weekStart, addDays(weekStart, 6)).map((day) => (
          <TickRow
            key={day}
            label={labelOf(day)}
            checked={days.includes(day)}
            disabled={plan.locked}
            onChange={(works) => tick(day, works)}
            style={planStyles.divided}
          />
        ))}
      </View>
      {days.length > 0 && (
        <AppText variant="supporting" numberOfLines={4}>
          {showCount(days.length, "working day")}
          {days.length !== planned.length && `, was ${planned.length}`}: {showDays(days, today)}
        </AppText>
      )}
    </PlanSheet>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
