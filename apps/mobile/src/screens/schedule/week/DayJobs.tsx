import { type Day, isOpen, isWeekend, showCount, showTime, type WeekView } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, Icon, StatusPill, Tappable } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { colors, radii, space, statusTones, tones } from "../../../theme";
import { Capped } from "../Capped";
import { Flag } from "../Flag";
import type { JobActions } from "../useJobActions";
import { dotted, jobTitle, listOf, type NameOf } from "../wording";
import { type DayJob, freePeople, isOverdue, jobsOfDay, openJobsOfDay } from "./week-layout";
import type { DaySelection } from "./WeekGrid";

export interface DayJobsProps extends DaySelection {
  week: WeekView;
  nameOf: NameOf;
  actions: JobActions;
}

/** "5 jobs · Ana is free", or for one person "Ana · 2 jobs". */
export function daySummary({ week, day, personId, nameOf }: DayJobsProps): string {
  const count = jobsOfDay(week, day, personId).length;
  const jobs = count === 0 ? "No jobs" : showCount(count, "job");
  if (personId) return dotted(nameOf(personId), jobs);
  const free = count === 0 || isWeekend(day) ? [] : freePeople(week, day).map((row) => row.name);
  const who = free.length > 2 ? `${free.length} people` : listOf(free);
  return dotted(jobs, free.length > 0 && `${who} ${free.length === 1 ? "is" : "are"} free`);
}

interface RainedOutButtonProps {
  week: WeekView;
  day: Day;
  label?: string;
  actions: JobActions;
}

/** Absent on a day with no open job to hold up. */
export function RainedOutButton({
  week,
  day,
  label = "Rained out",
  actions,
}: RainedOutButtonProps): ReactElement | null {
  const jobs = openJobsOfDay(week, day);
  if (jobs.length === 0) return null;
  return (
    <ActionButton
      icon="cloud-rain"
      label={label}
      onPress={() => actions.show({ kind: "rainedOut", day, jobs })}
    />
  );
}

function DayJobCard({ job, clash, day, personId, nameOf, actions }: DayJob & DayJobsProps): ReactElement {
  const today = useToday();
  const zone = useSession().company.timeZone;
  const open = isOpen(job.status);
  return (
    <Tappable
      accessibilityHint={open ? "Offers Open, Move and Change crew" : "Opens the job"}
      onPress={() => actions.act(open ? "choose" : "open", job, personId)}
      style={[styles.card, { borderLeftColor: tones[statusTones[job.status]].solid }]}
    >
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <AppText variant="row" numberOfLines={2} style={styles.title}>
            {jobTitle(job)}
          </AppText>
          <StatusPill status={job.status} />
        </View>
        <AppText variant="supporting" numberOfLines={1}>
          {dotted(job.firstDay === day && open && showTime(job.startAt, zone), job.place)}
        </AppText>
        <View style={styles.crewLine}>
          <AppText variant="supporting" numberOfLines={2} style={styles.crew}>
            {listOf(job.assigneeIds.map(nameOf))}
          </AppText>
          {clash && <Flag icon="triangle-alert" label="Clash" tone="error" />}
          {isOverdue(job, today) && <Flag icon="alarm-clock" label="Overdue" tone="error" />}
        </View>
      </View>
      <Icon name={open ? "ellipsis-vertical" : "chevron-right"} color={colors.secondary} />
    </Tappable>
  );
}

export function DayJobs(props: DayJobsProps): ReactElement {
  const { week, day, personId } = props;
  return (
    <Capped key={`${day} ${personId}`} items={jobsOfDay(week, day, personId)} first={15} what="jobs">
      {(entry) => <DayJobCard key={entry.job.id} {...props} {...entry} />}
    </Capped>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: space.card,
    paddingRight: 6,
    paddingVertical: 8,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
  words: { flex: 1, gap: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flex: 1 },
  crewLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  crew: { flexShrink: 1 },
});
