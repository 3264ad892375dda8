import { closedOn, type Day, isOpen, showCount, showTime, type WeekView } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, ButtonRow, Notice, Sheet, StatusPill, Tappable } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { colors, radii, space, statusTones, tones } from "../../../theme";
import { Capped } from "../Capped";
import { Flag } from "../Flag";
import type { JobActions } from "../useJobActions";
import { dotted, jobSite, jobTitle, listOf, longDay, type NameOf } from "../wording";
import { type DayJob, dayNotes, jobsOfDay } from "./day-summary";
import { isOverdue } from "./week-layout";

interface DayProps {
  week: WeekView;
  day: Day;
  actions: JobActions;
}

function hasOpenJob(week: WeekView, day: Day): boolean {
  return week.jobs.some((job) => isOpen(job.status) && job.workingDays.includes(day));
}

/** Absent on a day with no open job to hold up. */
export function RainedOutButton({
  week,
  day,
  label,
  actions,
}: DayProps & { label: string }): ReactElement | null {
  if (!hasOpenJob(week, day)) return null;
  return (
    <ActionButton icon="cloud-rain" label={label} onPress={() => actions.show({ kind: "rainedOut", day })} />
  );
}

function DayJobCard(props: DayJob & Omit<DayProps, "week"> & { nameOf: NameOf }): ReactElement {
  const { job, clash, day, nameOf, actions } = props;
  const today = useToday();
  const zone = useSession().company.timeZone;
  const open = isOpen(job.status);
  return (
    <Tappable
      accessibilityHint={open ? "Offers Open, Move, Change crew and Days" : "Opens the job"}
      onPress={() => actions.act(open ? "choose" : "open", job)}
      style={[styles.card, { borderLeftColor: tones[statusTones[job.status]].solid }]}
    >
      <View style={styles.titleLine}>
        <AppText variant="row" numberOfLines={2} style={styles.title}>
          {jobTitle(job)}
        </AppText>
        <StatusPill status={job.status} />
      </View>
      <AppText variant="supporting" numberOfLines={1}>
        {dotted(job.firstDay === day && open && showTime(job.startAt, zone), jobSite(job))}
      </AppText>
      <View style={styles.crewLine}>
        <AppText variant="supporting" numberOfLines={2} style={styles.crew}>
          {listOf(job.assigneeIds.map(nameOf))}
        </AppText>
        {clash && <Flag icon="triangle-alert" label="Clash" tone="error" />}
        {isOverdue(job, today) && <Flag icon="alarm-clock" label="Overdue" tone="error" />}
      </View>
    </Tappable>
  );
}

/** A day's jobs and people, and what can be done to the whole day. */
export function DaySheet({ week, day, actions, onClose }: DayProps & { onClose: () => void }): ReactElement {
  const today = useToday();
  const { nameOf } = useTeam();
  const jobs = jobsOfDay(week, day);
  const closure = closedOn(day, week);
  const canRainOut = hasOpenJob(week, day);
  const canClose = week.businessDays.includes(day);
  const buttons = (
    <ButtonRow>
      {canClose && (
        <ActionButton
          variant="outline"
          icon="lock"
          label="Close this day"
          onPress={() => actions.show({ kind: "close", day })}
        />
      )}
      {canRainOut && <RainedOutButton week={week} day={day} label="Rained out" actions={actions} />}
    </ButtonRow>
  );
  return (
    <Sheet
      title={longDay(day)}
      subtitle={jobs.length === 0 ? "No jobs" : showCount(jobs.length, "job")}
      footer={(canClose || canRainOut) && buttons}
      onClose={onClose}
    >
      {closure && (
        <Notice
          tone="neutral"
          icon="lock"
          title={`Closed: ${closure.name}`}
          lines={["To open it again, remove it from the closed days in Settings."]}
        />
      )}
      {dayNotes(week, day, today).map((note) => (
        <AppText key={note} variant="supporting">
          {note}
        </AppText>
      ))}
      <Capped items={jobs} first={15} what="jobs">
        {(entry) => <DayJobCard key={entry.job.id} {...entry} day={day} nameOf={nameOf} actions={actions} />}
      </Capped>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 1,
    paddingHorizontal: space.card,
    paddingVertical: 8,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flex: 1 },
  crewLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  crew: { flexShrink: 1 },
});
