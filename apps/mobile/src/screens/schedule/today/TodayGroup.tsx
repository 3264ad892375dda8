import { addDays, capitalise, type Day, showDay } from "@concrete/domain";
import { memo, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, GroupHeader, IconAction, Panel } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { dotted, nearDay } from "../wording";
import { daySummary, showDefects } from "./site-wording";
import { SiteDayList } from "./SiteDayList";
import { useSiteDay } from "./useSiteDay";

/** What is happening on site: one line, which opens into the day's jobs. Closed, it is always of today. */
export const TodayGroup = memo(function TodayGroup({
  onOpenJob,
}: {
  onOpenJob: (jobId: string) => void;
}): ReactElement {
  const today = useToday();
  const [open, setOpen] = useState(false);
  const [earlier, setEarlier] = useState<Day | null>(null);
  const day = earlier ?? today;
  const loaded = useSiteDay(day);
  const jobs = loaded.data?.jobs;
  const summary = jobs ? daySummary(jobs) : loaded.error ? "Not loaded" : "Loading…";
  const defects = jobs?.reduce((sum, job) => sum + job.defectCount, 0) ?? 0;

  const step = (days: number): void => {
    const next = addDays(day, days);
    setEarlier(next < today ? next : null);
  };
  const toggle = (): void => {
    setEarlier(null);
    setOpen(!open);
  };

  return (
    <Panel flush>
      <GroupHeader
        title={dotted(capitalise(nearDay(day, today)), defects > 0 && showDefects(defects))}
        tone="info"
        icon={defects > 0 ? "triangle-alert" : "hammer"}
        summary={summary}
        open={open}
        onToggle={toggle}
      />
      {open && (
        <>
          <View style={styles.stepper}>
            <IconAction icon="chevron-left" label="Previous day" onPress={() => step(-1)} />
            <AppText aria-live="polite" variant="row" align="center" style={styles.day}>
              {showDay(day, today)}
            </AppText>
            <IconAction
              icon="chevron-right"
              label="Next day"
              disabled={day === today}
              onPress={() => step(1)}
            />
          </View>
          <AppText variant="supporting" align="center" style={styles.summary}>
            {summary}
          </AppText>
          <SiteDayList key={day} day={day} loaded={loaded} onOpenJob={onOpenJob} />
        </>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  summary: { marginTop: -8, paddingHorizontal: 8, paddingBottom: 8, pointerEvents: "none" },
  day: { flex: 1 },
});
