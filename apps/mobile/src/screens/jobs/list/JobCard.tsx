import { jobPlace, plannedSpan, showDay, showDayRange } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, StatusPill, Tappable } from "../../../components";
import type { ShownJob } from "../../../hooks/useJobs";
import { colors, radii, space, statusTones, tones } from "../../../theme";
import { layout } from "../layout";
import { SyncBadge } from "../SyncBadge";
import { jobHeading } from "../wording";

interface JobCardProps {
  job: ShownJob;
  zone: string;
  today: string;
  unread: boolean;
  selected: boolean;
  onOpen: (jobId: string) => void;
}

function scheduledDays({ job: { startAt, endAt }, zone, today }: JobCardProps): string {
  if (!startAt || !endAt) return "No date yet";
  const { firstDay, lastDay } = plannedSpan(startAt, endAt, zone);
  return firstDay === lastDay ? showDay(firstDay, today) : showDayRange(firstDay, lastDay, today);
}

export const JobCard = memo(function JobCard(props: JobCardProps): ReactElement {
  const { job, unread, selected, onOpen } = props;
  return (
    <Tappable
      aria-current={selected}
      onPress={() => onOpen(job.id)}
      style={[
        styles.card,
        { borderLeftColor: tones[statusTones[job.status]].solid },
        selected && styles.selected,
      ]}
    >
      <View style={layout.line}>
        <AppText variant="row" numberOfLines={2} style={layout.fill}>
          {jobHeading(job)}
        </AppText>
        {unread && <View role="img" aria-label="Unread alert" style={styles.dot} />}
      </View>
      <AppText variant="supporting" numberOfLines={2}>
        {jobPlace(job)} · {job.client}
      </AppText>
      <View style={layout.wrap}>
        <AppText variant="supporting" weight="600" style={styles.date}>
          {scheduledDays(props)}
        </AppText>
        <SyncBadge sync={job.sync} />
        <StatusPill status={job.status} />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 3,
    marginBottom: 8,
    padding: space.card,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.selected },
  date: { flexGrow: 1 },
  dot: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.badge },
});
