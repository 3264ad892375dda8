import { type Day, type PlannedJob, weekdayName } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, type IconName, STATUS_ICONS, tints } from "../../../components";
import { statusTones, tones } from "../../../theme";
import { Flag } from "../Flag";
import { jobSite, jobTitle } from "../wording";
import { type GridMetrics, spanShare, spanWidth } from "./grid-metrics";
import { isOverdue, type PlacedBar } from "./week-layout";

/** Below these widths a bar drops to its number alone, and to its ref and street. */
const REF_WIDTH = 70;
const TITLE_WIDTH = 130;

interface WeekBarProps {
  bar: PlacedBar;
  metrics: GridMetrics;
  today: Day;
}

function troubleOf(job: PlannedJob, clashDays: Day[], today: Day): { icon: IconName; label: string } | null {
  const [day] = clashDays;
  if (day)
    return { icon: "triangle-alert", label: clashDays.length > 1 ? "Clash" : `Clash ${weekdayName(day)}` };
  return isOverdue(job, today) ? { icon: "alarm-clock", label: "Overdue" } : null;
}

/** Drawing only: the cells underneath take the taps and carry the labels. */
export function WeekBar({ bar, metrics, today }: WeekBarProps): ReactElement {
  const { job, column, span, lane, clashDays } = bar;
  const tone = job ? statusTones[job.status] : "neutral";
  const width = spanWidth(metrics, column, column + span);
  const trouble = job && troubleOf(job, clashDays, today);
  const isTiny = width < REF_WIDTH;
  const isFull = width >= TITLE_WIDTH;
  const icon = (
    <Icon
      name={trouble?.icon ?? (job ? STATUS_ICONS[job.status] : "user-x")}
      size={12}
      color={tones[trouble ? "error" : tone].text}
      strokeWidth={2.4}
    />
  );
  const text = (words: string, variant: "label" | "caption" = "label"): ReactElement => (
    <AppText variant={variant} tone={tone} numberOfLines={1} style={styles.text}>
      {words}
    </AppText>
  );

  return (
    <View
      style={[
        styles.slot,
        {
          left: spanShare(metrics, 0, column),
          width: spanShare(metrics, column, column + span),
          top: lane * metrics.laneHeight,
          height: metrics.laneHeight,
        },
      ]}
    >
      <View style={[styles.bar, isTiny && styles.tiny, tints[tone], clashDays.length > 0 && styles.clash]}>
        <View style={isTiny ? styles.stack : styles.line}>
          {icon}
          {text(!job ? "Leave" : isTiny ? job.ref.replace("J-", "") : isFull ? jobTitle(job) : job.ref)}
        </View>
        {job && !isTiny && (
          <View style={[styles.line, styles.spread]}>
            {text(isFull ? jobSite(job) : job.address, "caption")}
            {trouble && isFull && metrics.roomy && <Flag {...trouble} tone="error" />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: "absolute", paddingHorizontal: 2, paddingVertical: 3 },
  bar: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: 6,
    overflow: "hidden",
  },
  clash: { borderColor: tones.error.solid },
  tiny: { paddingHorizontal: 0 },
  stack: { alignItems: "center", gap: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: 3 },
  spread: { justifyContent: "space-between" },
  text: { flexShrink: 1, lineHeight: 15 },
});
