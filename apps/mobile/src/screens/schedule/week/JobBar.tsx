import { weekdayName } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, STATUS_ICONS, tints } from "../../../components";
import { isEqualData } from "../../../offline/cache/structural-sharing";
import { statusTones, tones } from "../../../theme";
import { Flag } from "../Flag";
import { dotted, jobTitle } from "../wording";
import { type GridMetrics, spanShare, spanWidth } from "./grid-metrics";
import type { PlacedBar } from "./week-layout";

/** Below these widths a bar drops to its number alone, and to one fact a line. */
const REF_WIDTH = 70;
const TITLE_WIDTH = 140;

function troubleOf({
  clashDays,
  overdue,
}: PlacedBar): { icon: "triangle-alert" | "alarm-clock"; label: string } | null {
  const [day] = clashDays;
  if (day)
    return { icon: "triangle-alert", label: clashDays.length > 1 ? "Clash" : `Clash ${weekdayName(day)}` };
  return overdue ? { icon: "alarm-clock", label: "Overdue" } : null;
}

/** Drawing only: the cells underneath take the taps and carry the labels. */
export const JobBar = memo(function JobBar({
  bar,
  metrics,
}: {
  bar: PlacedBar;
  metrics: GridMetrics;
}): ReactElement {
  const { job, column, span, lane } = bar;
  const tone = statusTones[job.status];
  const width = spanWidth(metrics, column, column + span);
  const trouble = troubleOf(bar);
  const isTiny = width < REF_WIDTH;
  const isFull = metrics.roomy && width >= TITLE_WIDTH;
  const statusIcon = (
    <Icon name={STATUS_ICONS[job.status]} size={12} color={tones[tone].text} strokeWidth={2.4} />
  );
  const troubleIcon = trouble && (
    <Icon name={trouble.icon} size={12} color={tones.error.text} strokeWidth={2.4} />
  );
  const text = (words: string, bold = false): ReactElement => (
    <AppText
      variant={bold ? "label" : "caption"}
      tone={tone}
      numberOfLines={1}
      style={[styles.text, isFull && bold && styles.title]}
    >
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
      <View
        style={[
          styles.bar,
          isTiny && styles.tiny,
          isFull && styles.full,
          tints[tone],
          bar.clashDays.length > 0 && styles.clash,
        ]}
      >
        {isTiny ? (
          <>
            {troubleIcon ?? statusIcon}
            {text(job.ref.replace("J-", ""), true)}
          </>
        ) : isFull ? (
          <>
            <View style={styles.line}>
              {statusIcon}
              {text(jobTitle(job), true)}
            </View>
            <View style={[styles.line, styles.spread]}>
              {text(dotted(job.place, span > 2 && job.client))}
              {trouble && <Flag {...trouble} tone="error" />}
            </View>
          </>
        ) : (
          <>
            <View style={styles.line}>
              {troubleIcon ?? statusIcon}
              {text(job.ref, true)}
            </View>
            {text(job.jobType)}
            {metrics.roomy && text(job.place)}
          </>
        )}
      </View>
    </View>
  );
}, isEqualData);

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
  tiny: { alignItems: "center", gap: 1, paddingHorizontal: 0 },
  full: { gap: 2, paddingHorizontal: 7 },
  line: { flexDirection: "row", alignItems: "center", gap: 3 },
  spread: { justifyContent: "space-between" },
  text: { flexShrink: 1, lineHeight: 15 },
  title: { fontSize: 13, lineHeight: 17 },
});
