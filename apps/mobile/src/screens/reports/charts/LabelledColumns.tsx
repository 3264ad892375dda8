import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";

import { AppText, Tappable } from "../../../components";
import { colors } from "../../../theme";
import { Bar } from "./Bar";
import { barHeight, type ChartProps, type Column, heightOf, tallest } from "./columns";

const WIDEST_BAR = 56;
const LABELS_HEIGHT = 36;

/** What is on show comes first, so that voice control can name the column. */
function spoken({ figure, note, axis, name, reading }: Column): string {
  return `${[figure, note, axis.join(" ")].filter(Boolean).join(", ")}. In full, ${name}: ${reading}`;
}

/** Each column is a button that reads out its exact figures and opens its jobs. */
export function LabelledColumns({ columns, plotHeight, width, onOpen }: ChartProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scale = scaleLinear([0, tallest(columns) || 1], [0, plotHeight]);
  const barWidth = Math.min(WIDEST_BAR, Math.round((width / columns.length) * 0.6));
  return (
    <View style={styles.chart}>
      {columns.map((column) => {
        const height = barHeight(heightOf(column), scale) + 1;
        return (
          <Tappable
            key={column.from}
            aria-label={spoken(column)}
            onPress={() => onOpen(column)}
            style={styles.column}
          >
            <View style={[styles.plot, { height: plotHeight + LABELS_HEIGHT * fontScale }]}>
              <AppText
                variant="label"
                color={column.value > 0 ? colors.navy : colors.secondary}
                numberOfLines={1}
                style={styles.label}
              >
                {column.figure}
              </AppText>
              {column.note && (
                <AppText variant="caption" numberOfLines={1} style={styles.label}>
                  {column.note}
                </AppText>
              )}
              <Svg width={barWidth} height={height} style={styles.bar}>
                <Bar column={column} scale={scale} x={0} width={barWidth} base={height} />
              </Svg>
            </View>
            {column.axis.map((line) => (
              <AppText
                key={line}
                variant={column.current ? "label" : "caption"}
                color={column.current ? colors.navy : undefined}
                numberOfLines={1}
                style={styles.label}
              >
                {line}
              </AppText>
            ))}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
  plot: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "flex-end",
    marginBottom: 5,
    borderBottomWidth: 1,
    borderBottomColor: colors.axis,
  },
  /** A long label may lean into its neighbours' margins. */
  label: { width: "130%", maxWidth: "130%", textAlign: "center" },
  bar: { marginTop: 3 },
});
