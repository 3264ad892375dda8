import type { Day, WeekView } from "@concrete/domain";
import { memo, type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { InViewFirst } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { useToday } from "../../../hooks/useSession";
import { colors } from "../../../theme";
import { CrewRow } from "./CrewRow";
import { DayHeadings } from "./DayHeadings";
import { gridMetrics } from "./grid-metrics";
import { type LaidOutRow, layOutWeek, type WeekCell } from "./week-layout";

/** A long grid repeats its days this often, so that they are never a screen away. */
const ROWS_PER_HEADING = 10;
/** The rows that are drawn or put off together. It divides the number above. */
const ROWS_PER_BAND = 2;

export interface GridRowsProps {
  week: WeekView;
  /** The top is as many rows as fill the window: all that can be in view beside the week's controls. */
  part: "top" | "rest";
  drawnAhead?: boolean;
  width: number;
  day: Day;
  personId?: string;
  onPressDay: (day: Day) => void;
  onPressCell: (row: LaidOutRow, cell: WeekCell) => void;
}

export const GridRows = memo(function GridRows(props: GridRowsProps): ReactNode {
  const { week, part, drawnAhead, width, day, personId, onPressDay, onPressCell } = props;
  const today = useToday();
  const { isTablet, height } = useLayout();
  const { fontScale } = useWindowDimensions();
  const rows = useMemo(() => layOutWeek(week, today), [week, today]);
  const metrics = useMemo(
    () => gridMetrics(week, width, isTablet, fontScale),
    [week, width, isTablet, fontScale],
  );
  const shared = { metrics, today, selectedDay: day };
  const leastHeight = (some: LaidOutRow[]): number =>
    some.reduce((sum, row) => sum + row.laneCount * metrics.laneHeight, 0);

  return rows.map((_, start) => {
    const belongsTo = leastHeight(rows.slice(0, start)) < height ? "top" : "rest";
    if (start % ROWS_PER_BAND !== 0 || belongsTo !== part) return null;
    const band = rows.slice(start, start + ROWS_PER_BAND);
    return (
      <InViewFirst key={start} subject={week.weekStart} atOnce={drawnAhead} leastHeight={leastHeight(band)}>
        {start % ROWS_PER_HEADING === 0 && (
          <View style={start > 0 && styles.divided}>
            <DayHeadings {...shared} days={week.days} onPressDay={onPressDay} />
          </View>
        )}
        {band.map((row) => (
          <CrewRow
            key={row.userId}
            {...shared}
            row={row}
            selected={row.userId === personId}
            onPressCell={onPressCell}
          />
        ))}
      </InViewFirst>
    );
  });
});

const styles = StyleSheet.create({ divided: { borderTopWidth: 1, borderTopColor: colors.divider } });
