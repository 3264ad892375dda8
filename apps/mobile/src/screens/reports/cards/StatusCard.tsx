import { showCount, showMoney, STATUS_LABELS } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Panel, StatusPill, Tappable } from "../../../components";
import { colors, statusTones, textStyles, tones } from "../../../theme";
import { Meter } from "../charts/Meter";
import { HOW_COUNTED } from "../counting";
import { rowStyles } from "../lists/row-styles";
import { useWidth } from "../useWidth";
import { showWhole } from "../wording";
import type { CardProps } from "./card-props";

/** A generous width for one character of a figure, so that the five rows line up. */
const CHARACTER_WIDTH = 9;
const PILL_WIDTH = 104;
/** A row's padding, gaps and chevron. */
const FRAME_WIDTH = 64;
/** Of a figure's width, when large ones go into smaller type to stay on one line. */
const TIGHT_SHARE = 0.87;
/** What the padding, gaps and chevron leave over must be this wide for a bar to be worth drawing. */
const ROOM_FOR_BARS = 120;

export function StatusCard({ report: { byStatus }, showJobs }: CardProps): ReactElement {
  const [width, onLayout] = useWidth();
  const counts = byStatus.map(({ count }) => count);
  const most = Math.max(...counts);
  const countWidth = showWhole(most).length * CHARACTER_WIDTH;
  const valueWidth = Math.max(...byStatus.map(({ value }) => showMoney(value).length)) * CHARACTER_WIDTH;
  const hasBars = width - PILL_WIDTH - countWidth - valueWidth >= ROOM_FOR_BARS;
  const isTight = PILL_WIDTH + countWidth + valueWidth + FRAME_WIDTH > width;
  const total = counts.reduce((sum, count) => sum + count, 0);
  return (
    <Panel
      flush
      title="Jobs by status"
      explanation={HOW_COUNTED.status}
      onLayout={onLayout}
      aside={
        <Tappable onPress={() => showJobs("All jobs", "count", {})} style={styles.total}>
          <AppText variant="caption">{showCount(total, "job")}</AppText>
        </Tappable>
      }
    >
      {byStatus.map(({ status, count, value }) => (
        <Tappable
          key={status}
          aria-label={`Jobs with status ${STATUS_LABELS[status]}: ${showWhole(count)}, ${showMoney(value)} in all`}
          onPress={() => showJobs(`${STATUS_LABELS[status]} jobs`, "count", { status })}
          style={rowStyles.row}
        >
          <View style={[styles.figures, isTight && styles.tightFigures]}>
            <View style={[styles.pill, isTight && styles.tightPill]}>
              <StatusPill status={status} />
            </View>
            <AppText
              variant="section"
              align="right"
              style={
                isTight ? [styles.small, { minWidth: countWidth * TIGHT_SHARE }] : { minWidth: countWidth }
              }
            >
              {showWhole(count)}
            </AppText>
            {hasBars && (
              <View style={styles.bar}>
                <Meter part={count} whole={most} color={tones[statusTones[status]].solid} />
              </View>
            )}
            <AppText
              variant="row"
              align="right"
              style={[styles.value, isTight && styles.small, hasBars && { minWidth: valueWidth }]}
            >
              {showMoney(value)}
            </AppText>
          </View>
          <Icon name="chevron-right" size={16} color={colors.secondary} />
        </Tappable>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: 44, alignItems: "flex-end", justifyContent: "center" },
  figures: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 2 },
  pill: { minWidth: PILL_WIDTH, alignItems: "flex-start" },
  tightFigures: { columnGap: 4 },
  tightPill: { minWidth: 98 },
  small: { fontSize: textStyles.supporting.fontSize },
  bar: { flex: 1 },
  value: { marginLeft: "auto", maxWidth: "100%" },
});
